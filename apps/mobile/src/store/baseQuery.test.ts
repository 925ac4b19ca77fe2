import type { BaseQueryApi } from "@reduxjs/toolkit/query/react";
import { createTestStore } from "../../../../test/native/testStore";
import { buildProfessional } from "../../../../test/support/people";
import type { HttpResult } from "../api/httpClient";
import { syncEndpoints } from "../features/sync/api";
import { UNTRACKED } from "./baseApi";
import { sendApiRequest } from "./baseQuery";
import { setOffline } from "./connectivitySlice";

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

describe("a busy API", () => {
  async function readProfileTwice() {
    const professional = buildProfessional();
    const error = { status: 429, code: "busy", message: "Too many requests are waiting." };
    const results: HttpResult[] = [{ data: professional }, { error }];
    const { store } = await createTestStore({ httpClient: async () => results.shift()! });
    const readProfile = () =>
      store.dispatch((dispatch, getState, extra) =>
        sendApiRequest({ url: "/me" }, { dispatch, getState, extra } as BaseQueryApi),
      );
    await readProfile();
    return { store, professional, secondResult: await readProfile() };
  }

  test("leaves a read with its cached response", async () => {
    const { professional, secondResult } = await readProfileTwice();

    expect(secondResult).toMatchObject({
      data: professional,
      meta: { fallbackError: { code: "busy" } },
    });
  });

  test("does not start the offline state", async () => {
    const { store } = await readProfileTwice();

    expect(store.getState().connectivity.isOffline).toBe(false);
  });
});
