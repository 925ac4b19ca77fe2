import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createApiClient, createFetchTransport } from "../support/apiClient";
import { findFreePort } from "../support/freePort";
import { createPatient, LETTER_BODY } from "../support/records";
import { startReleaseServer } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import {
  holdPatientLock,
  terminateConnections,
  waitForBlockedQueries,
} from "./support/databaseFaults";

const cluster = setUpCluster(1);

/** Starts a draft creation on `serverUrl` that stays in flight until `releaseLock` is called. */
async function startBlockedRequest(serverUrl: string) {
  const account = await signUp(cluster);
  const patient = await createPatient(account);
  const releaseLock = await holdPatientLock(cluster, patient.id);
  const client = createApiClient(createFetchTransport(serverUrl), account.token);
  const draft = { ...LETTER_BODY, id: randomUUID(), patientId: patient.id };
  const sendRequest = () => client.request("POST", "/documents", draft);
  const response = sendRequest();
  await waitForBlockedQueries(cluster, 1);
  return { response, releaseLock, sendRequest };
}

test.each([
  [{ SMTP_URL: "" }, "SMTP_URL is not set"],
  [{ PUBLIC_URL: "https://clinic.example/rubrica" }, "PUBLIC_URL is invalid"],
  [{ PHONE_REGION: "UK" }, "PHONE_REGION is invalid"],
  [{ APP_SECRET: "x".repeat(32) }, "APP_SECRET is not the secret of this database"],
])("%j stops the start, by name", async (settings, expectedMessage) => {
  const start = startReleaseServer({ ...cluster.environment, ...settings }, await findFreePort());

  await expect(start).rejects.toThrow(expectedMessage);
});

test("SIGTERM lets a request in flight finish, then exits cleanly", async () => {
  const server = await startReleaseServer(cluster.environment, await findFreePort());
  const { response, releaseLock } = await startBlockedRequest(server.url);

  const exitCode = server.stop("SIGTERM");
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  releaseLock();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("a request whose database connection is cut fails, and its retry succeeds", async () => {
  const { response, releaseLock, sendRequest } = await startBlockedRequest(cluster.servers[0].url);

  await terminateConnections(cluster);
  const failedResponse = await response;
  releaseLock();

  expect(failedResponse).toMatchObject({ status: 500, body: { code: "server_error" } });
  await expect.poll(async () => (await sendRequest()).status).toBe(200);
});
