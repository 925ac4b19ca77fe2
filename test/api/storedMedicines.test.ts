import { randomUUID } from "node:crypto";
import type { AlertReport } from "@rubrica/clinical/alerts";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { replayAndStoreList } from "../../apps/server/src/medicines/storedLists";
import type { TestAccount } from "../support/apiClient";
import { raceBehindLock } from "../support/lockRaces";
import { listCurrentDrugs, prescribeDrug, stopDrug } from "../support/patientMerges";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const CANCEL_SQL = `
  UPDATE documents SET status = 'cancelled', cancelled_at = now(), cancelled_date = current_date,
    cancel_reason = 'Mistake'
  WHERE patient_id = $1`;

let account: TestAccount;
let patientId: string;

function runSql(text: string): Promise<unknown> {
  return server.context.pool.query(text, [patientId]);
}

/** Renames the drug in the stored list alone, which shows whether a read used that list. */
function markStoredList(): Promise<unknown> {
  return runSql(`
    UPDATE medicine_lists SET limited_list = replace(limited_list, 'Losartan', 'Stored')
    WHERE patient_id = $1`);
}

beforeAll(async () => {
  account = await createAccount(server);
});

beforeEach(async () => {
  server.setTime("2027-03-01T13:00:00Z");
  patientId = (await createPatient(account)).id;
  await prescribeDrug(account, patientId, { drugName: "Losartan" });
});

test("issuing stores the list that the next read returns", async () => {
  await markStoredList();

  expect(await listCurrentDrugs(account, patientId)).toEqual(["Stored"]);
});

test("a stored list serves later days, until a course starts or ends", async () => {
  await markStoredList();
  server.setTime("2027-03-20T13:00:00Z");

  expect(await account.get(`/patients/${patientId}/medications`)).toMatchObject({
    today: "2027-03-20",
    current: [{ drugName: "Stored" }],
  });
});

test("a read stores a list that is missing", async () => {
  await runSql("DELETE FROM medicine_lists WHERE patient_id = $1");

  await listCurrentDrugs(account, patientId);

  await markStoredList();
  expect(await listCurrentDrugs(account, patientId)).toEqual(["Stored"]);
});

test("a list that another build stored is not read", async () => {
  await markStoredList();
  await runSql("UPDATE medicine_lists SET source_hash = 'other' WHERE patient_id = $1");

  expect(await listCurrentDrugs(account, patientId)).toEqual(["Losartan"]);
});

test("a read does not wait for a locked patient, and stores nothing", async () => {
  await runSql("DELETE FROM medicine_lists WHERE patient_id = $1");

  await server.context.ownerDb.transaction().execute(async (db) => {
    await db.selectFrom("patients").where("id", "=", patientId).forNoKeyUpdate().execute();
    expect(await listCurrentDrugs(account, patientId)).toEqual(["Losartan"]);
  });

  expect(await runSql("SELECT FROM medicine_lists WHERE patient_id = $1")).toMatchObject({
    rowCount: 0,
  });
});

test.each([
  ["a cancellation", CANCEL_SQL],
  ["a death", "UPDATE patients SET death_date = '2027-03-01', archived = true WHERE id = $1"],
  ["a deleted prescription", "DELETE FROM documents WHERE patient_id = $1"],
  ["an undone stop", "UPDATE medicine_actions SET undone_at = now() WHERE patient_id = $1"],
  [
    "an outside medicine",
    `INSERT INTO outside_medicines (professional_id, id, patient_id, item, start_date, recorded_date, created_at)
    SELECT professional_id, gen_random_uuid(), patient_id, body -> 'prescriptionItems' -> 0,
      calendar_date, calendar_date, sort_at
    FROM documents WHERE patient_id = $1`,
  ],
])("%s that a writer makes without storing a list still shows", async (_name, text) => {
  await stopDrug(
    account,
    patientId,
    await prescribeDrug(account, patientId, { drugName: "Metformin" }),
  );
  const path = `/patients/${patientId}/medications`;
  const listBefore = await account.get<MedicineList>(path);

  await runSql(text);

  const list = await account.get<MedicineList>(path);
  expect(list).not.toEqual(listBefore);
  expect(list).toEqual(await account.get(`${path}?complete=true`));
});

test("a writer that takes no lock deletes a list that is being stored", async () => {
  await runSql("DELETE FROM medicine_lists WHERE patient_id = $1");

  await raceBehindLock(
    server,
    { professionalId: account.id, acquireLock: (tenant) => replayAndStoreList(tenant, patientId) },
    [() => runSql(CANCEL_SQL)],
  );

  expect(await listCurrentDrugs(account, patientId)).toEqual([]);
});

test("a stopped medicine that the limited list omits still alerts", async () => {
  const path = `/patients/${patientId}/medications`;
  const pastMedicine = { end: "2020", reason: "ineffective" };
  await account.post(`${path}/past`, {
    ...pastMedicine,
    id: randomUUID(),
    drugName: "Enalapril",
    end: "2010",
  });
  for (let index = 0; index < 100; index += 1) {
    const drugName = `Remedy ${index}`;
    await account.post(`${path}/past`, { ...pastMedicine, id: randomUUID(), drugName });
  }

  const { past } = await account.get<MedicineList>(path);
  const { alerts } = await account.post<AlertReport>("/decision-support/check-prescription", {
    patientId,
    items: [{ drugName: "Enalapril" }],
  });

  expect(past.map(({ drugName }) => drugName)).not.toContain("Enalapril");
  expect(alerts.map(({ kind }) => kind)).toContain("stop");
});

test("typed text that looks like the JSON of allergy flags stays text", async () => {
  const instructions = '"allergyAlerts":[] $&';
  await account.patch(`/patients/${patientId}`, { revision: 1, allergies: ["Losartan"] });
  await prescribeDrug(account, patientId, { drugName: "Atenolol", instructions });

  expect(
    (await account.get<MedicineList>(`/patients/${patientId}/medications`)).current,
  ).toMatchObject([
    { drugName: "Atenolol", instructions, allergyAlerts: [] },
    { drugName: "Losartan", allergyAlerts: [{ severity: "major" }] },
  ]);
});
