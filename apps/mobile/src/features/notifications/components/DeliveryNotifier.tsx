import { use, useEffect, useState } from "react";
import { baseApi } from "../../../api/baseApi";
import { SheetsHiddenContext } from "../../../components/Sheet";
import { useAppDispatch, useIsOffline } from "../../../store/hooks";
import { useGetDeliveryActivityQuery } from "../../delivery/api";
import { createEventReporter } from "../eventReporter";
import { usePushRegistration } from "../hooks/usePushRegistration";

const POLLING_INTERVALS_MS = { whileQueued: 1000, withoutPush: 20_000, withPush: 60_000 };

/** Shows a toast and refreshes the statuses on screen when a delivery changes. */
export function DeliveryNotifier(): null {
  const dispatch = useAppDispatch();
  const push = usePushRegistration();
  const isOffline = useIsOffline();
  // A toast names a patient and would draw above the lock screen.
  const isPaused = use(SheetsHiddenContext) || isOffline;
  const [reporter] = useState(() =>
    createEventReporter(() => dispatch(baseApi.util.invalidateTags(["Documents", "History"]))),
  );

  // Both subscriptions share one request, which RTK Query repeats at the shorter interval.
  const { currentData: activity } = useGetDeliveryActivityQuery(undefined, {
    skip: isPaused,
    pollingInterval: push ? POLLING_INTERVALS_MS.withPush : POLLING_INTERVALS_MS.withoutPush,
  });
  useGetDeliveryActivityQuery(undefined, {
    skip: !activity?.hasQueuedDeliveries,
    pollingInterval: POLLING_INTERVALS_MS.whileQueued,
  });

  useEffect(() => {
    if (activity) reporter.reportPolledEvents(activity.events);
  }, [activity, reporter]);

  useEffect(
    () => (isPaused ? undefined : push?.onMessage(reporter.reportEvent)),
    [isPaused, push, reporter],
  );

  return null;
}
