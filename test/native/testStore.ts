import { randomUUID } from "node:crypto";
import type { Professional } from "@rubrica/clinical/accounts";
import type { HttpClient } from "../../apps/mobile/src/api/httpClient";
import { expoServices } from "../../apps/mobile/src/expoServices";
import { startSession } from "../../apps/mobile/src/features/auth/sessionThunks";
import type { DeviceServices } from "../../apps/mobile/src/services/deviceServices";
import { baseApi } from "../../apps/mobile/src/store/baseApi";
import { createStore, type AppStore } from "../../apps/mobile/src/store/createStore";
import { createMemorySecretStore, UNREACHABLE } from "../support/appFakes";
import { buildProfessional } from "../support/people";

const openStores: AppStore[] = [];

// RTK Query's cache timers would keep the Jest worker alive.
afterAll(() => {
  for (const store of openStores) store.dispatch(baseApi.util.resetApiState());
});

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
