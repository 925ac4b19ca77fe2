import { setUpPhone } from "../../support/simulatedPhone";
import { patientFieldsSchema } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import { mergeAnswers } from "../../../apps/mobile/src/features/answers/mergeAnswers";
import { selectUnfinishedNote } from "../../../apps/mobile/src/features/history/unfinishedNote";
import {
  saveVisitRecords,
  toVisitItem,
} from "../../../apps/mobile/src/features/history/visitThunks";
import { moveIntoPatient, moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import type { PatientItem } from "../../../apps/mobile/src/store/outboxItems";
import { getAnswers, REFERRAL_BODY } from "../../support/answerRecords";
import { mergePatients, undoLatestMerge } from "../../support/patientMerges";
import {
  editPatient,
  listChangesSince,
  listWaitingItems,
  loadTimeline,
  typeNote,
} from "../../support/phoneActions";
import { createPatient, issueDocument } from "../../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const phone = setUpPhone(server, account);
const referral = createBeforeEach(() => issueDocument(account, patient.id, REFERRAL_BODY));

function typeAnswer(owner = patient): void {
  const values = [{ code: "ldl", value: "131" }];
  typeNote(phone, owner, "Benign.", { category: "answer", values, answersId: referral.id });
}

async function saveAnswerOffline(owner = patient): Promise<void> {
  await phone.disconnect();
  typeAnswer(owner);
  const item = toVisitItem(selectUnfinishedNote(phone.getState(), owner.id, referral.id)!);
  await phone.dispatch(saveVisitRecords(item, "2025-03-10"));
}

async function listAnswerTypes(documentId: string): Promise<string[]> {
  return (await getAnswers(account, documentId)).answers.map(({ type }) => type).sort();
}

test("an unfinished answer does not open in the visit form", () => {
  typeAnswer();

  expect(selectUnfinishedNote(phone.getState(), patient.id)).toBeUndefined();
});

test("an answer that waits to sync is listed on its request", async () => {
  await saveAnswerOffline();

  const answers = mergeAnswers(referral.id, [], listChangesSince(phone, patient.id, 0));

  expect(answers.map(({ type }) => type).sort()).toEqual(["measurement", "note"]);
});

test("an offline answer keeps its request through a restart", async () => {
  await saveAnswerOffline();
  await phone.restart();

  await phone.reconnect();

  expect(await listAnswerTypes(referral.id)).toEqual(["measurement", "note"]);
});

test("an offline answer reaches a request that was corrected meanwhile", async () => {
  await saveAnswerOffline();
  const body = { ...REFERRAL_BODY, replacesId: referral.id };
  const correction = await issueDocument(account, patient.id, body);

  await phone.reconnect();

  expect(await listAnswerTypes(correction.id)).toEqual(["measurement", "note"]);
});

test("an answer that is moved to another patient syncs without its request", async () => {
  const other = await createPatient(account, { name: "Bruno Outro", email: "b@example.test" });
  await saveAnswerOffline();

  for (const item of Object.values(phone.getState().outbox.items))
    phone.dispatch(moveItem(item, other));
  await phone.reconnect();

  expect(listWaitingItems(phone)).toEqual([]);
  expect(await loadTimeline(phone, other.id)).toHaveLength(2);
});

test("an answer syncs without its request when its patient's work joins another record", async () => {
  const existing = await createPatient(account, { name: "Ana M. Teste", taxId: "111.444.777-35" });
  await saveAnswerOffline();
  await editPatient(phone, patient, { taxId: existing.taxId });
  const duplicateItem = phone.getState().outbox.items[patient.id] as PatientItem;

  await phone.dispatch(
    moveIntoPatient(duplicateItem, existing, patientFieldsSchema.parse(existing)),
  );
  await phone.reconnect();

  expect(listWaitingItems(phone)).toEqual([]);
  expect(await loadTimeline(phone, existing.id)).toHaveLength(2);
});

test("an offline answer reaches its request after its patient is merged", async () => {
  const kept = await createPatient(account, { name: "Ana M. Teste" });
  await saveAnswerOffline();
  await mergePatients(account, kept.id, patient.id);

  await phone.reconnect();

  expect(await listAnswerTypes(referral.id)).toEqual(["measurement", "note"]);
});

test("an offline answer waits with the reason when an undone merge takes its request away", async () => {
  const kept = await createPatient(account, { name: "Ana M. Teste" });
  await mergePatients(account, kept.id, patient.id);
  await saveAnswerOffline(kept);
  await undoLatestMerge(account, kept.id);

  await phone.reconnect();

  const rejection = { message: "That request is another patient's." };
  expect(listWaitingItems(phone)).toMatchObject([{ item: { rejection } }, { item: { rejection } }]);
});
