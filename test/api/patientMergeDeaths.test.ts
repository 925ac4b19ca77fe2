import { isVoidEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import {
  listCurrentDrugs,
  listEntries,
  mergePatients,
  prescribeDrug,
  previewMerge,
  requestMerge,
  undoLatestMerge,
} from "../support/patientMerges";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const DEATH_DATE = "2026-05-01";

const server = setUpTestServer();
const account = setUpAccount(server);
const kept = setUpPatient(account);
const duplicate = setUpPatient(account);

function recordDeath({ id }: Patient, date = DEATH_DATE): Promise<Patient> {
  return account.put(`/patients/${id}/death`, { date });
}

async function mergeDeceasedRecords(): Promise<Patient> {
  await recordDeath(kept);
  await recordDeath(duplicate);
  return mergePatients(account, kept.id, duplicate.id);
}

test("a deceased record is not merged with a living one, and the preview says what to do", async () => {
  await recordDeath(duplicate);

  const { refusal } = await previewMerge(account, kept.id, duplicate.id);

  expect(refusal?.message).toContain("Record it in the other too");
  expect((await requestMerge(account, kept.id, duplicate.id)).body.code).toBe("death_differs");
});

test("records with different dates of death are not merged", async () => {
  await recordDeath(kept);
  await recordDeath(duplicate, "2026-05-02");

  expect((await requestMerge(account, kept.id, duplicate.id)).body.code).toBe("death_differs");
});

test("records with one date of death become one deceased record", async () => {
  expect(await mergeDeceasedRecords()).toMatchObject({ deathDate: DEATH_DATE, archived: true });
});

test("the merged record has one entry of the death", async () => {
  await mergeDeceasedRecords();

  expect(await listEntries(account, kept.id)).toMatchObject([{ type: "death", date: DEATH_DATE }]);
});

test("an undo gives each deceased record its own entry back", async () => {
  await recordDeath(kept);
  await recordDeath(duplicate);
  const listBothHistories = () =>
    Promise.all([kept, duplicate].map(({ id }) => listEntries(account, id)));
  const histories = await listBothHistories();
  await mergePatients(account, kept.id, duplicate.id);

  await undoLatestMerge(account, kept.id);

  expect(await listBothHistories()).toEqual(histories);
});

test("a death that was recorded since the merge stays in the kept record alone", async () => {
  await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });
  await mergePatients(account, kept.id, duplicate.id);
  await recordDeath(kept);

  const undo = await undoLatestMerge(account, kept.id);

  expect(undo).toMatchObject({
    kept: { deathDate: DEATH_DATE, archived: true },
    duplicate: { deathDate: null, archived: false },
    laterEntries: [{ type: "death", side: "kept" }],
    medicineChanges: { duplicate: [{ type: "resumed" }] },
  });
  expect(await listCurrentDrugs(account, duplicate.id)).toEqual(["Losartan"]);
});

test("a duplicate gets back its death and its entry, although the merged record's was undone", async () => {
  await mergeDeceasedRecords();
  await account.delete(`/patients/${kept.id}/death`);

  const undo = await undoLatestMerge(account, kept.id);

  const entries = await listEntries(account, duplicate.id);
  expect([undo.kept.deathDate, undo.duplicate.deathDate]).toEqual([null, DEATH_DATE]);
  expect(entries.filter((entry) => !isVoidEntry(entry))).toMatchObject([{ date: DEATH_DATE }]);
});

test("a duplicate that was archived before its death is archived once that is undone", async () => {
  await account.patch(`/patients/${duplicate.id}`, { revision: 1, archived: true });
  await mergeDeceasedRecords();
  await undoLatestMerge(account, kept.id);

  expect(await account.delete(`/patients/${duplicate.id}/death`)).toMatchObject({ archived: true });
});
