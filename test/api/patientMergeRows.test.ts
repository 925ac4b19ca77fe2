import { expect, test } from "vitest";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { MOVED_TABLE_KEYS, UNMOVED_TABLES } from "../../apps/server/src/patientMerge/patientRows";
import {
  listPatientTables,
  mergePatients,
  readPatientRows,
  undoLatestMerge,
} from "../support/patientMerges";
import { createPopulatedAccount, type PopulatedAccount } from "../support/populatedAccount";
import { createPatient } from "../support/records";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const MOVED_TABLES = Object.keys(MOVED_TABLE_KEYS);

/** `ids.patient` has a value in every field, and a row in every table that a merge moves. */
async function createFullPatient(): Promise<PopulatedAccount> {
  const { account, ids } = await createPopulatedAccount(server, "Marker");
  await account.post(`/worklist/renewals/${ids.renewal}/dismiss`);
  const earlierDuplicate = await createPatient(account, {
    socialName: "Bia Teste",
    taxId: "111.444.777-35",
    phone: "(11) 98765-4321",
    guardianName: "Rita Teste",
    guardianRelationship: "Mother",
    allergies: ["Latex"],
    notes: "Prefers mornings.",
  });
  await mergePatients(account, ids.patient, earlierDuplicate.id);
  return { account, ids };
}

async function readRecord(patientId: string): Promise<object> {
  const { pool } = server.context;
  const { rows } = await pool.query(
    "SELECT to_jsonb(patients) - 'revision' - 'updated_at' FROM patients WHERE id = $1",
    [patientId],
  );
  return { patient: rows, ...(await readPatientRows(pool, patientId)) };
}

test("a merge has a rule for every table with a patient", async () => {
  const tables = await listPatientTables(server.context.pool);

  expect(tables).toEqual([...MOVED_TABLES, ...UNMOVED_TABLES].sort());
});

test("a merge moves the rows of every table, and changes only their patient", async () => {
  const { account, ids } = await createFullPatient();
  const kept = await createPatient(account);
  const rowsBefore = await readPatientRows(server.context.pool, ids.patient);

  await mergePatients(account, kept.id, ids.patient, { choices: { email: "duplicate" } });

  const rowsAfter = await readPatientRows(server.context.pool, kept.id);
  for (const table of MOVED_TABLES) {
    const expectedRows = rowsBefore[table]!.map((row) => ({ ...row, patient_id: kept.id }));
    expect(expectedRows, table).not.toEqual([]);
    expect(rowsAfter[table], table).toEqual(expect.arrayContaining(expectedRows));
  }
});

test("an undo restores every column and row of the duplicate", async () => {
  const { account, ids } = await createFullPatient();
  const recordBefore = await readRecord(ids.patient);
  await mergePatients(account, ids.otherPatient, ids.patient);

  await undoLatestMerge(account, ids.otherPatient);

  expect(await readRecord(ids.patient)).toEqual(recordBefore);
});

test("an undo restores every column and row of the kept record", async () => {
  const { account, ids } = await createFullPatient();
  const recordBefore = await readRecord(ids.patient);
  const choices = { name: "duplicate", socialName: "duplicate", guardian: "duplicate" };
  await mergePatients(account, ids.patient, ids.otherPatient, { choices });

  await undoLatestMerge(account, ids.patient);

  const undoneMerge = expect.objectContaining({ duplicate_id: ids.otherPatient, snapshot: null });
  expect(await readRecord(ids.patient)).toEqual({
    ...recordBefore,
    patient_merges: expect.arrayContaining([undoneMerge]),
  });
});

test.each([
  { table: "documents", idName: "document", message: "immutable" },
  { table: "history_events", idName: "note", message: "append-only" },
] as const)("outside a merge, a row of $table cannot change its patient", async (testCase) => {
  const { account, ids } = await createPopulatedAccount(server, "Marker");
  await mergePatients(account, ids.otherPatient, ids.patient);
  await undoLatestMerge(account, ids.otherPatient);

  const update = runAsProfessional(server.context, account.id, ({ db }) =>
    db
      .updateTable(testCase.table)
      .set({ patient_id: ids.otherPatient })
      .where("id", "=", ids[testCase.idName])
      .execute(),
  );

  await expect(update).rejects.toThrow(testCase.message);
});
