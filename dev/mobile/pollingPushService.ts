import type { DeliveryActivity, DeliveryEvent } from "@rubrica/clinical/deliveries";
import { createHttpClient } from "../../apps/mobile/src/api/httpClient";
import { readStoredSession } from "../../apps/mobile/src/features/auth/storedSession";
import type { PushService } from "../../apps/mobile/src/services/pushService";
import type { SecretStore } from "../../apps/mobile/src/services/secretStore";
import { API_URL } from "./apiUrl";

const POLLING_INTERVAL_MS = 3000;

/** Stands in for a push vendor: each event that is new since the previous poll is a message. */
export function createPollingPushService(secretStore: SecretStore): PushService {
  const httpClient = createHttpClient(API_URL);

  async function fetchEvents(): Promise<DeliveryEvent[] | null> {
    const session = await readStoredSession(secretStore);
    if (!session) return null;
    const result = await httpClient({ url: "/deliveries/activity" }, session.token);
    return result.error ? null : (result.data as DeliveryActivity).events;
  }

  return {
    register: async () => `polling-${Date.now()}`,

    onMessage(handler) {
      let previousIds: Set<string> | null = null;
      let isSubscribed = true;

      async function pollEvents(): Promise<void> {
        const events = await fetchEvents();
        if (!events || !isSubscribed) return;
        for (const event of [...events].reverse()) {
          if (previousIds && !previousIds.has(event.id)) handler(event);
        }
        previousIds = new Set(events.map(({ id }) => id));
      }

      void pollEvents();
      const timer = setInterval(pollEvents, POLLING_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },
  };
}
