import { createTestStore } from "../../../../test/native/testStore";
import { syncEndpoints, UNTRACKED } from "../features/sync/api";
import { setOffline } from "../store/connectivitySlice";
import type { HttpResult } from "./httpClient";

async function isOfflineAfterProbe(probeResult: HttpResult) {
  const { store } = await createTestStore({ httpClient: async () => probeResult });
  store.dispatch(setOffline(true));
  await store.dispatch(syncEndpoints.probeHealth.initiate(undefined, UNTRACKED));
  return store.getState().connectivity.isOffline;
}

test("a healthy API ends the offline state", async () => {
  expect(await isOfflineAfterProbe({ data: { status: "ok" } })).toBe(false);
});

test("an API whose database is down does not end the offline state", async () => {
  const error = { status: 503, code: "unavailable", message: "The database is unavailable." };

  expect(await isOfflineAfterProbe({ error })).toBe(true);
});
