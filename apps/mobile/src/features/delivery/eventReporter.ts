import { CHANNEL_LABELS, type DeliveryEvent } from "@rubrica/clinical/deliveries";
import { t } from "i18next";
import { showToast } from "../../components/feedback/Toast";

/** A new toast replaces the visible one, so successes are not shown for this long after a problem. */
const PROBLEM_PRIORITY_MS = 3000;

type EventReporter = {
  /** Reports each event once, whether it arrives by push, by polling or by both. */
  reportEvent(event: DeliveryEvent): void;
  /** `events` is newest first. The first call only records what happened before the app opened. */
  reportPolledEvents(events: DeliveryEvent[]): void;
};

function formatEvent({ type, channel, failureReason, patientName }: DeliveryEvent): string {
  const outcome = type === "failed" && failureReason === "unconfirmed" ? "unconfirmed" : type;
  return t(`events.${outcome}`, { ns: "delivery", channel: CHANNEL_LABELS[channel], patientName });
}

type Callbacks = {
  onNewEvents(): void;
  /** When false, only problems are shown. */
  areNotificationsEnabled(): boolean;
};

export function createEventReporter({
  onNewEvents,
  areNotificationsEnabled,
}: Callbacks): EventReporter {
  const seenIds = new Set<string>();
  let hasPolled = false;
  let lastProblemTime = -Infinity;

  function showEventToast(event: DeliveryEvent): void {
    if (event.type === "failed" || event.type === "locked") {
      lastProblemTime = Date.now();
      showToast(formatEvent(event), "error");
    } else if (areNotificationsEnabled() && Date.now() - lastProblemTime > PROBLEM_PRIORITY_MS) {
      showToast(formatEvent(event));
    }
  }

  function takeUnseenEvents(events: DeliveryEvent[]): DeliveryEvent[] {
    const unseenEvents = events.filter(({ id }) => !seenIds.has(id));
    for (const { id } of unseenEvents) seenIds.add(id);
    return unseenEvents;
  }

  function announceEvents(events: DeliveryEvent[]): void {
    events.forEach(showEventToast);
    if (events.length > 0) onNewEvents();
  }

  return {
    reportEvent: (event) => announceEvents(takeUnseenEvents([event])),
    reportPolledEvents(events) {
      const unseenEvents = takeUnseenEvents(events);
      if (hasPolled) announceEvents(unseenEvents.reverse());
      hasPolled = true;
    },
  };
}
