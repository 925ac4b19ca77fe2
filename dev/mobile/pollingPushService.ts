import type { PushService } from "../../apps/mobile/src/services/pushService";
import type { SecretStore } from "../../apps/mobile/src/services/secretStore";

export function createPollingPushService(secretStore: SecretStore): PushService {
  return { secretStore };
}
