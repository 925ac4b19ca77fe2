import type { HttpResult } from "../../apps/mobile/src/api/httpClient";
import type { SecretStore } from "../../apps/mobile/src/services/secretStore";

export const UNREACHABLE: HttpResult = {
  error: { status: null, code: "unreachable", message: "Rubrica cannot be reached." },
};

export function createMemorySecretStore(secrets = new Map<string, string>()): SecretStore {
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}
