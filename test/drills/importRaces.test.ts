import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  buildCsv,
  buildNumberedRows,
  DEFAULT_CELLS,
  getRowPatientId,
  importFile,
  importRows,
  listPatientNames,
  undoImport,
} from "../support/patientImports";
import { createPatient } from "../support/records";
import { findFreePort } from "../support/freePort";
import { startReleaseServer } from "../support/releaseServer";
import { createApiClient, createFetchTransport } from "../support/apiClient";
import { setUpCluster, signUp } from "./support/cluster";
import { holdTableLock, waitForBlockedQueries } from "./support/databaseFaults";

const CPF = "529.982.247-25";

const cluster = setUpCluster();

/** Starts each request once the one before it is blocked, and then lets all of them continue. */
async function runBehindTableLock(tableName: string, requests: (() => Promise<unknown>)[]) {
  const releaseLock = await holdTableLock(cluster, tableName);
  const results = [];
  for (const startRequest of requests) {
    results.push(startRequest());
    await waitForBlockedQueries(cluster, results.length);
  }
  releaseLock();
  return Promise.all(results);
}

test("one file on both servers at once adds each patient once", async () => {
  const account = await signUp(cluster);
  const startImport = () => importRows(account, buildNumberedRows(600));

  const reports = await runBehindTableLock("patient_imports", [startImport, startImport]);

  expect(reports).toMatchObject([{ newCount: 600 }, { newCount: 0, existingCount: 600 }]);
});

test("a patient who is saved during an import of their tax ID gets a 409", async () => {
  const account = await signUp(cluster);
  const patient = { ...DEFAULT_CELLS, id: randomUUID(), taxId: CPF };

  const results = await runBehindTableLock("conditions", [
    () => importRows(account, [{ taxId: CPF, conditions: "Gout" }]),
    () => account.request("POST", "/patients", patient),
  ]);

  expect(results).toMatchObject([{ newCount: 1 }, { body: { code: "duplicate_tax_id" } }]);
});

test("an edit during an import that adds an allergy is stale, not lost", async () => {
  const account = await signUp(cluster);
  const { id, revision } = await createPatient(account, DEFAULT_CELLS);

  const results = await runBehindTableLock("patient_imports", [
    () => importRows(account, [{ allergies: "Latex" }], { addAllergies: "true" }),
    () => account.request("PATCH", `/patients/${id}`, { revision, taxId: CPF, allergies: [] }),
  ]);

  expect(results).toMatchObject([
    { newAllergyPatientCount: 1 },
    { body: { code: "stale_revision" } },
  ]);
});

test("an undo keeps a patient whose entry is being saved", async () => {
  const account = await signUp(cluster);
  const report = await importRows(account, [{}]);
  const url = `/patients/${getRowPatientId(report)}/conditions`;

  const results = await runBehindTableLock("conditions", [
    () => account.post(url, { id: randomUUID(), name: "Gout" }),
    () => undoImport(account, report),
  ]);

  expect(results[1]).toEqual({ removedCount: 0, keptCount: 1 });
});

test("a server that is killed during an import stores nobody, and a retry stores all", async () => {
  const account = await signUp(cluster);
  const server = await startReleaseServer(cluster.environment, await findFreePort());
  const client = createApiClient(createFetchTransport(server.url), account.token);
  const [file, query] = [buildCsv([{ conditions: "Gout" }]), { id: randomUUID() }];
  const releaseLock = await holdTableLock(cluster, "conditions");
  const failedImport = expect(importFile(client, file, query)).rejects.toThrow("fetch failed");
  await waitForBlockedQueries(cluster, 1);

  await server.stop("SIGKILL");
  await failedImport;
  releaseLock();

  expect(await listPatientNames(account)).toEqual([]);
  expect((await importFile(account, file, query)).newCount).toBe(1);
});
