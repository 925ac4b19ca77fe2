import { beforeAll, describe, expect, test } from "vitest";
import type { HttpMethod } from "../support/apiClient";
import { mergePatients } from "../support/patientMerges";
import { createPopulatedAccount, type PopulatedAccount } from "../support/populatedAccount";
import { createPatient } from "../support/records";
import { ID_REQUEST_BUILDERS } from "../support/signedInRoutes";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const UNFOLLOWED_ROUTE_STATUSES: Record<string, number> = {
  "GET /patients/{id}/deletion": 404,
  "DELETE /patients/{id}": 404,
  "GET /patients/{id}/merge": 409,
  "POST /patients/{id}/merge": 409,
};

function namesPatient(route: string): boolean {
  const ids = new Proxy({}, { get: (_target, name) => `<${String(name)}>` });
  return JSON.stringify(ID_REQUEST_BUILDERS[route]!(ids as never, "")).includes("<patient>");
}

function sendRequest({ account, ids }: PopulatedAccount, route: string) {
  const { url, body, headers } = ID_REQUEST_BUILDERS[route]!(ids, account.pin);
  return account.request(route.split(" ")[0] as HttpMethod, url, body, headers);
}

describe("a request that names a merged duplicate", () => {
  let unmerged: PopulatedAccount;
  let merged: PopulatedAccount;

  beforeAll(async () => {
    unmerged = await createPopulatedAccount(server, "Unmerged");
    merged = await createPopulatedAccount(server, "Merged");
    const kept = await createPatient(merged.account);
    await mergePatients(merged.account, kept.id, merged.ids.patient);
  });

  test.each(Object.entries(UNFOLLOWED_ROUTE_STATUSES))("%s answers %i", async (route, status) => {
    expect((await sendRequest(merged, route)).status).toBe(status);
  });

  // A merge makes every earlier revision stale, which patientMerge.test.ts covers.
  const followedRoutes = Object.keys(ID_REQUEST_BUILDERS)
    .filter(namesPatient)
    .filter((route) => !(route in UNFOLLOWED_ROUTE_STATUSES) && route !== "PATCH /patients/{id}");

  test.each(followedRoutes)("%s is answered as before the merge", async (route) => {
    const expectedResponse = await sendRequest(unmerged, route);

    const response = await sendRequest(merged, route);

    expect(response.status).toBe(expectedResponse.status);
    expect(response.status).not.toBe(404);
  });
});
