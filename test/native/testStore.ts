import { randomUUID } from "node:crypto";
import type { Professional } from "@rubrica/clinical/accounts";
import type { HttpClient, HttpResult } from "../../apps/mobile/src/api/httpClient";
import { expoServices } from "../../apps/mobile/src/expoServices";
import { startSession } from "../../apps/mobile/src/features/auth/sessionThunks";
import type { DeviceServices } from "../../apps/mobile/src/services/deviceServices";
import type { SecretStore } from "../../apps/mobile/src/services/secretStore";
import { baseApi } from "../../apps/mobile/src/store/baseApi";
import { createStore, type AppStore } from "../../apps/mobile/src/store/createStore";

export const UNREACHABLE: HttpResult = {
  error: { status: null, code: "unreachable", message: "Rubrica cannot be reached." },
};

const openStores: AppStore[] = [];

// RTK Query's cache timers would keep the Jest worker alive.
afterAll(() => {
  for (const store of openStores) store.dispatch(baseApi.util.resetApiState());
});

export function buildProfessional(overrides: Partial<Professional> = {}): Professional {
  return {
    id: randomUUID(),
    email: "marta@example.test",
    name: "Marta Lima",
    profession: "doctor",
    councilNumber: "123456",
    councilState: "SP",
    specialty: null,
    phone: null,
    timeZone: "America/Sao_Paulo",
    documentLanguage: "en",
    letterheadName: null,
    letterheadLine: null,
    logoUrl: null,
    signatureImageUrl: null,
    hasPin: true,
    notificationsEnabled: true,
    createdAt: "2027-01-01T12:00:00.000Z",
    utcOffsetMinutes: -180,
    phoneRegion: "BR",
    smsAvailable: true,
    ...overrides,
  };
}

export function createMemorySecretStore(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

export type TestStoreOptions = {
  /** The API is unreachable by default. */
  httpClient?: HttpClient;
  /** Overrides of the release services. */
  services?: Partial<DeviceServices>;
  /** Null leaves the store in its cold-start state. */
  professional?: Professional | null;
};

export async function createTestStore({
  httpClient = async () => UNREACHABLE,
  professional = buildProfessional(),
  ...options
}: TestStoreOptions = {}) {
  const services = {
    ...expoServices,
    secretStore: createMemorySecretStore(),
    // The native call is synchronous, but jest-expo's mock returns a promise.
    deviceLock: { ...expoServices.deviceLock, hasBiometrics: () => true },
    ...options.services,
  };
  const store = createStore(services, httpClient);
  openStores.push(store);
  if (professional) await store.dispatch(startSession({ token: randomUUID(), professional }));
  return { store, services };
}
