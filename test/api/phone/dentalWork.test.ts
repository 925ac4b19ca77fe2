import { interceptNextWrite, loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { deriveToothStates } from "@rubrica/clinical/dentistry";
import { isVoidEntry, type HistoryPage } from "@rubrica/clinical/history";
import { beforeEach, expect, test } from "vitest";
import "../../../apps/mobile/src/features/dentistry/api";
import {
  mergeToothReferences,
  mergeTreatmentPlans,
} from "../../../apps/mobile/src/features/dentistry/mergeDentalWork";
import {
  markPlan,
  markTeeth,
  tickPlanRow,
  undoPlanTick,
} from "../../../apps/mobile/src/features/dentistry/saveDentalWork";
import { moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { issuePlan, tickRow } from "../../support/dentalRecords";
import { callEndpoint, listChangesSince, listWaitingItems } from "../../support/phoneActions";
import { createPatient } from "../../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const EXTRACTION = { procedure: "Extraction", teeth: "38", fee: "650" };
const CROWN = { procedure: "Crown", teeth: "36", fee: "1900" };

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const issuedPlan = createBeforeEach(() => issuePlan(account, patient.id, [EXTRACTION, CROWN]));
const phone = setUpPhone(server, account);

function listChangedRows(loadedAt: number) {
  return listChangesSince(phone, patient.id, loadedAt).flatMap(({ row }) => row ?? []);
}

/** The plan as the phone shows it. */
async function loadPlan() {
  const { data } = await callEndpoint(phone, "listHistory", { patientId: patient.id });
  const { overview, loadedAt } = data.pages[0];
  return mergeTreatmentPlans(overview.treatmentPlans, listChangedRows(loadedAt))[0]!;
}

async function loadMissingTeeth() {
  const { references, loadedAt } = (await callEndpoint(phone, "getDentalChart", patient.id)).data;
  return deriveToothStates(mergeToothReferences(references, listChangedRows(loadedAt)), [])
    .filter(({ isMissing }) => isMissing)
    .map(({ tooth }) => tooth);
}

async function loadFirstRow() {
  const plan = await loadPlan();
  return { plan, row: plan.rows[0]!, rowIndex: 0 };
}

async function tickFirstRow(noteId: string = randomUUID()) {
  const tick = { noteId, date: "2026-06-01", isExtraction: true };
  phone.dispatch(tickPlanRow(patient, await loadFirstRow(), tick));
}

async function untickFirstRow() {
  const target = await loadFirstRow();
  phone.dispatch(undoPlanTick(patient, target, target.row.tick!));
}

async function listStoredEntries(type: string, patientId = patient.id) {
  return (await account.get<HistoryPage>(`/patients/${patientId}/history?type=${type}`)).items;
}

beforeEach(async () => {
  await Promise.all([loadPlan(), loadMissingTeeth()]);
  await phone.disconnect();
});

/** Leaves the phone offline, with a cache that already has the tick. */
async function syncFirstTick() {
  await tickFirstRow();
  await phone.reconnect();
  await Promise.all([loadPlan(), loadMissingTeeth()]);
  await phone.disconnect();
}

test("an offline tick shows on the plan and the chart, after a restart too", async () => {
  await tickFirstRow();

  await phone.restart();

  expect(await loadPlan()).toMatchObject({ doneCents: 65_000, remainingCents: 190_000 });
  expect(await loadMissingTeeth()).toEqual(["38"]);
});

test("a double tap queues one tick", async () => {
  const noteId = randomUUID();

  await tickFirstRow(noteId);
  await tickFirstRow(noteId);

  expect(listWaitingItems(phone)).toMatchObject([
    { title: "Note: Extraction: tooth 38, 1 Jun 2026", text: "Extraction" },
  ]);
});

test("an offline tick reaches a plan that was corrected meanwhile", async () => {
  await tickFirstRow();
  await issuePlan(account, patient.id, [CROWN, EXTRACTION], { replacesId: issuedPlan.id });

  await phone.reconnect();

  expect((await loadPlan()).rows).toMatchObject([{ tick: null }, { tick: { date: "2026-06-01" } }]);
});

test("an offline tick of a row that another phone ticked leaves one note and no waiting work", async () => {
  await tickFirstRow();
  const otherNote = await tickRow(account, issuedPlan, 0);

  await phone.reconnect();

  expect(await listStoredEntries("note")).toMatchObject([{ id: otherNote.id }]);
  expect(listWaitingItems(phone)).toEqual([]);
});

test("a tick that is undone before it syncs leaves no note", async () => {
  await tickFirstRow();
  await untickFirstRow();

  await phone.reconnect();

  expect(await listStoredEntries("note")).toEqual([]);
});

test("a tick that is undone after its response was lost is withdrawn on the server", async () => {
  await tickFirstRow();
  loseNextResponse(phone);
  await phone.reconnect();
  await untickFirstRow();

  await phone.reconnect();

  expect((await listStoredEntries("note")).map(isVoidEntry)).toEqual([true]);
});

test("undoing a synced tick offline opens the row and restores the tooth", async () => {
  await syncFirstTick();

  await untickFirstRow();

  expect((await loadPlan()).doneCount).toBe(0);
  expect(await loadMissingTeeth()).toEqual([]);
});

test("a new tick stands when the earlier one's undoing is delayed by a server error", async () => {
  await syncFirstTick();
  await untickFirstRow();
  const noteId = randomUUID();
  await tickFirstRow(noteId);
  interceptNextWrite(phone, async () => ({
    error: { status: 500, code: "internal", message: "" },
  }));

  await phone.reconnect();
  await phone.restart();
  await phone.reconnect();

  expect(listWaitingItems(phone)).toEqual([]);
  expect((await loadPlan()).rows[0]?.tick?.noteId).toBe(noteId);
});

test("a plan that is archived offline shows so, after a restart too", async () => {
  phone.dispatch(markPlan(patient, await loadPlan(), true));

  await phone.restart();

  expect((await loadPlan()).isArchived).toBe(true);
});

test("a plan that is archived and restored offline is active on the server", async () => {
  phone.dispatch(markPlan(patient, await loadPlan(), true));
  phone.dispatch(markPlan(patient, await loadPlan(), false));

  await phone.reconnect();

  expect(await listStoredEntries("plan")).toMatchObject([
    { isArchived: false },
    { isArchived: true },
  ]);
  expect((await loadPlan()).isArchived).toBe(false);
});

test("offline marks apply in order, on the phone and then on the server", async () => {
  phone.dispatch(markTeeth(patient, ["18", "28"], true));
  phone.dispatch(markTeeth(patient, ["18"], false));
  expect(await loadMissingTeeth()).toEqual(["28"]);

  await phone.reconnect();

  expect(listWaitingItems(phone)).toEqual([]);
  expect(await loadMissingTeeth()).toEqual(["28"]);
});

test("an unsynced mark can be moved to another patient", async () => {
  const otherPatient = await createPatient(account, { name: "Rui Prado" });
  phone.dispatch(markTeeth(patient, ["18"], true));

  phone.dispatch(moveItem(listWaitingItems(phone)[0]!.item, otherPatient));
  await phone.reconnect();

  expect(await listStoredEntries("tooth")).toEqual([]);
  expect(await listStoredEntries("tooth", otherPatient.id)).toMatchObject([{ teeth: ["18"] }]);
});
