import { use, useEffect, useState } from "react";
import { useStore } from "react-redux";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import { baseApi } from "../../../store/baseApi";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useIsOffline } from "../../../store/hooks";
import { useGetDeliveryActivityQuery } from "../api";
import { createEventReporter } from "../eventReporter";
import { usePushRegistration } from "../hooks/usePushRegistration";

const POLLING_INTERVALS_MS = { whileQueued: 1000, withoutPush: 20_000, withPush: 60_000 };

/** Shows a toast and refreshes the statuses on screen when a delivery changes. */
export function DeliveryNotifier(): null {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const push = usePushRegistration();
  const isOffline = useIsOffline();
  // A locked app shows no toast, so its events wait for the unlock.
  const isPaused = use(SheetsHiddenContext) || isOffline;
  const [reporter] = useState(() =>
    createEventReporter({
      onNewEvents: () => dispatch(baseApi.util.invalidateTags(["Documents", "History"])),
      areNotificationsEnabled: () =>
        store.getState().session.professional?.notificationsEnabled ?? false,
    }),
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
