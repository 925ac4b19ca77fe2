import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient, createFetchTransport } from "../support/apiClient";
import { findFreePort } from "../support/freePort";
import { buildCsv, importFile, listPatientNames, sendImport } from "../support/patientImports";
import { startReleaseServer } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import { holdTableLock, waitForBlockedQueries } from "./support/databaseFaults";

const FILE = buildCsv([{ conditions: "Gout" }]);

const cluster = setUpCluster(1);

/** Starts an import on a server of its own, and holds it between its patients and its conditions. */
async function startBlockedImport(token: string) {
  const server = await startReleaseServer(cluster.environment, await findFreePort());
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  const releaseLock = await holdTableLock(cluster, "conditions");
  const client = createApiClient(createFetchTransport(server.url), token);
  const response = sendImport(client, FILE);
  await waitForBlockedQueries(cluster, 1);
  return { server, response, releaseLock };
}

test("SIGTERM lets a running import finish and answer", async () => {
  const account = await signUp(cluster);
  const { server, response, releaseLock } = await startBlockedImport(account.token);

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => null)).toBeNull();
  releaseLock();

  expect([(await response).body.newCount, await exitCode]).toEqual([1, 0]);
});

test("an import whose reply was lost is stored once, and its retry gets the report", async () => {
  const account = await signUp(cluster);
  const id = randomUUID();
  const controller = new AbortController();
  const releaseLock = await holdTableLock(cluster, "conditions");
  const lostResponse = fetch(`${cluster.servers[0].url}/patients/import?id=${id}`, {
    method: "POST",
    headers: { authorization: `Bearer ${account.token}`, "content-type": "text/csv" },
    body: FILE,
    signal: controller.signal,
  });
  await waitForBlockedQueries(cluster, 1);
  controller.abort();
  await expect(lostResponse).rejects.toThrow("aborted");
  releaseLock();

  expect(await importFile(account, FILE, { id })).toMatchObject({ id, newCount: 1 });
  expect(await listPatientNames(account)).toEqual(["Clara Nunes"]);
});
