import { setUpPhone } from "../../support/simulatedPhone";
import { expect, test } from "vitest";
import { mergeAnswers } from "../../../apps/mobile/src/features/answers/mergeAnswers";
import { selectUnfinishedNote } from "../../../apps/mobile/src/features/history/unfinishedNote";
import {
  saveVisitRecords,
  toVisitItem,
} from "../../../apps/mobile/src/features/history/visitThunks";
import { moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { getAnswers, REFERRAL_BODY } from "../../support/answerRecords";
import {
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

function typeAnswer(): void {
  const values = [{ code: "ldl", value: "131" }];
  typeNote(phone, patient, "Benign.", { category: "answer", values, answersId: referral.id });
}

async function saveAnswerOffline(): Promise<void> {
  await phone.disconnect();
  typeAnswer();
  const item = toVisitItem(selectUnfinishedNote(phone.getState(), patient.id, referral.id)!);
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
