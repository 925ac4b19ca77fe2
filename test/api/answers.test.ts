import { randomUUID } from "node:crypto";
import type { HistoryPage } from "@rubrica/clinical/history";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  EXAM_REQUEST_BODY,
  getAnswers,
  REFERRAL_BODY,
  setAnswerExpected,
} from "../support/answerRecords";
import { createAttachment } from "../support/attachments";
import { createCompleteContent } from "../support/generalDocuments";
import { buildNoteRequest, createNote } from "../support/historyRecords";
import { recordValues, strikeValue } from "../support/measurementRecords";
import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const referral = createBeforeEach(() => issueDocument(account, patient.id, REFERRAL_BODY));

async function listAwaitedIds(patientId = patient.id): Promise<string[]> {
  const rows = await server.context.ownerDb
    .selectFrom("answer_requests")
    .select("document_id")
    .where("patient_id", "=", patientId)
    .where("is_awaited", "=", true)
    .execute();
  return rows.map((row) => row.document_id);
}

async function listAnswerIds(documentId: string): Promise<string[]> {
  return (await getAnswers(account, documentId)).answers.map(({ id }) => id);
}

function writeAnswer(answersId: string, patientId = patient.id) {
  return createNote(account, patientId, { category: "answer", text: "Benign.", answersId });
}

function requestAnswer(answersId: unknown, fields: object = {}) {
  const body = buildNoteRequest({ answersId, ...fields });
  return account.request("POST", `/patients/${patient.id}/notes`, body);
}

function markNoteAsError(noteId: string, patientId = patient.id) {
  const amendment = { id: randomUUID(), kind: "error", text: "Another patient's" };
  return account.post(`/patients/${patientId}/notes/${noteId}/amendments`, amendment);
}

function correctReferral(replacesId: string, patientId = patient.id) {
  return issueDocument(account, patientId, { ...REFERRAL_BODY, replacesId });
}

function cancelDocument(id: string) {
  return account.post(`/documents/${id}/cancel`, { reason: "Not needed" });
}

describe("issuing", () => {
  const consultationBody = {
    type: "other",
    kind: "consultation-request",
    fields: createCompleteContent("consultation-request").fields,
  };

  test.each([
    ["a referral", REFERRAL_BODY],
    ["a consultation request", consultationBody],
    ["an exam request", EXAM_REQUEST_BODY],
  ])("%s awaits an answer", async (_name, body) => {
    const { id } = await issueDocument(account, patient.id, body);

    expect(await listAwaitedIds()).toContain(id);
  });

  test("a letter and a draft await none", async () => {
    await issueDocument(account, patient.id, LETTER_BODY);
    await createDraft(account, patient.id, REFERRAL_BODY);

    expect(await listAwaitedIds()).toEqual([referral.id]);
  });
});

describe.each([
  {
    name: "a note",
    record: (answersId: string) => writeAnswer(answersId),
    undo: (id: string) => markNoteAsError(id),
  },
  {
    name: "a value",
    record: (answersId: string) => recordValues(account, patient.id, { hba1c: "7" }, { answersId }),
    undo: (id: string) => strikeValue(account, patient.id, id, 0),
  },
  {
    name: "a photo",
    record: (answersId: string) => createAttachment(account, patient.id, { answersId }),
    undo: (id: string) => account.delete(`/patients/${patient.id}/attachments/${id}`),
  },
])("$name as the answer", ({ record, undo }) => {
  test("closes the request", async () => {
    await record(referral.id);

    expect(await listAwaitedIds()).toEqual([]);
  });

  test("and the request refer to each other", async () => {
    const entry = await record(referral.id);

    expect(entry).toMatchObject({
      answersId: referral.id,
      answeredRequest: { date: referral.date },
    });
    expect((await getAnswers(account, referral.id)).answers).toEqual([entry]);
  });

  test("reopens the request once it is void", async () => {
    await undo((await record(referral.id)).id);

    expect(await listAwaitedIds()).toEqual([referral.id]);
    expect(await listAnswerIds(referral.id)).toEqual([]);
  });

  test("is refused for another patient's request", async () => {
    const other = await createPatient(account, { name: "Bruno Outro", email: "b@example.test" });
    const { id } = await issueDocument(account, other.id, REFERRAL_BODY);

    await expect(record(id)).rejects.toThrow(/422.*another patient's/);
  });
});

test("values stay an answer until the last one is struck out", async () => {
  const texts = { hba1c: "7", creatinine: "1,1" };
  const entry = await recordValues(account, patient.id, texts, { answersId: referral.id });

  await strikeValue(account, patient.id, entry.id, 1);

  expect(await listAwaitedIds()).toEqual([]);
});

describe("answersId", () => {
  test("of a draft is refused", async () => {
    const { id } = await createDraft(account, patient.id, REFERRAL_BODY);

    expect((await requestAnswer(id)).status).toBe(422);
  });

  test("of a letter is refused", async () => {
    const { id } = await issueDocument(account, patient.id, LETTER_BODY);

    expect((await requestAnswer(id)).status).toBe(422);
  });

  test("of another account's request is not found", async () => {
    const other = await createAccount(server);
    const { id } = await issueDocument(other, (await createPatient(other)).id, REFERRAL_BODY);

    expect((await requestAnswer(id)).status).toBe(404);
  });

  test.each([null, ""])("of %j answers nothing", async (answersId) => {
    expect((await requestAnswer(answersId)).status).toBe(200);
    expect(await listAwaitedIds()).toEqual([referral.id]);
  });

  test("in a repeated request stores one answer", async () => {
    const id = randomUUID();

    await Promise.all([requestAnswer(referral.id, { id }), requestAnswer(referral.id, { id })]);

    expect(await listAnswerIds(referral.id)).toEqual([id]);
  });

  test("cannot be added to a stored note", async () => {
    const { id } = await createNote(account, patient.id);

    expect((await requestAnswer(referral.id, { id })).status).toBe(409);
  });
});

test("a result that is dated before its request closes it", async () => {
  const fields = { answersId: referral.id, date: "2025-01-02" };

  await recordValues(account, patient.id, { hba1c: "7" }, fields);

  expect(await listAwaitedIds()).toEqual([]);
});

test("an answer is not the last visit", async () => {
  const visit = await createNote(account, patient.id, { date: "2025-01-02" });
  await writeAnswer(referral.id);

  const url = `/patients/${patient.id}/history?includeOverview=true`;
  expect((await account.get<HistoryPage>(url)).overview?.lastVisit?.id).toBe(visit.id);
});

test("a search for the request finds its answer", async () => {
  const answer = await writeAnswer(referral.id);

  const { items } = await account.get<HistoryPage>(`/patients/${patient.id}/history?q=cardiology`);

  expect(items.map(({ id }) => id)).toEqual([referral.id, answer.id]);
});

describe("No answer expected", () => {
  test("closes the request", async () => {
    await setAnswerExpected(account, referral.id, false);

    expect(await listAwaitedIds()).toEqual([]);
    expect(await getAnswers(account, referral.id)).toEqual({ isExpected: false, answers: [] });
  });

  test("can be undone", async () => {
    await setAnswerExpected(account, referral.id, false);
    await setAnswerExpected(account, referral.id, true);

    expect(await listAwaitedIds()).toEqual([referral.id]);
  });

  test("is refused for a letter", async () => {
    const { id } = await issueDocument(account, patient.id, LETTER_BODY);

    expect((await setAnswerExpected(account, id, true)).status).toBe(409);
  });

  test("cannot be undone once the request is cancelled", async () => {
    await cancelDocument(referral.id);

    expect((await setAnswerExpected(account, referral.id, true)).status).toBe(409);
  });
});

describe("a cancelled request", () => {
  test("awaits no answer", async () => {
    await cancelDocument(referral.id);

    expect(await listAwaitedIds()).toEqual([]);
  });

  test("still takes an answer", async () => {
    await cancelDocument(referral.id);

    const answer = await writeAnswer(referral.id);

    expect(await listAnswerIds(referral.id)).toEqual([answer.id]);
  });
});

describe("a correction", () => {
  test("is awaited in place of its original", async () => {
    const correction = await correctReferral(referral.id);

    expect(await listAwaitedIds()).toEqual([correction.id]);
  });

  test("is closed by a late answer to its original", async () => {
    const correction = await correctReferral(referral.id);

    const answer = await writeAnswer(referral.id);

    expect(await listAwaitedIds()).toEqual([]);
    expect(await listAnswerIds(correction.id)).toEqual([answer.id]);
  });

  test("into a letter awaits no answer", async () => {
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: referral.id });

    expect(await listAwaitedIds()).toEqual([]);
  });

  test("into a letter leaves its original open to a late answer", async () => {
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: referral.id });

    const answer = await writeAnswer(referral.id);

    expect(await listAnswerIds(referral.id)).toEqual([answer.id]);
  });

  test("of a letter into a referral awaits an answer", async () => {
    const letter = await issueDocument(account, patient.id, LETTER_BODY);

    const correction = await correctReferral(letter.id);

    expect(await listAwaitedIds()).toContain(correction.id);
  });

  test("that is still a draft has no answers", async () => {
    await writeAnswer(referral.id);

    const draft = await createDraft(account, patient.id, {
      ...REFERRAL_BODY,
      replacesId: referral.id,
    });

    expect(await listAnswerIds(draft.id)).toEqual([]);
  });
});

test("only the latest version is awaited, while it is expected and no answer stands", async () => {
  const actionArbitrary = fc.record({
    type: fc.constantFrom("answer", "voidAnswer", "correct", "cancel", "dismiss", "restore"),
    index: fc.nat(),
  });

  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 8 }),
    async (actions) => {
      const { id: patientId } = await createPatient(account, { name: randomUUID() });
      let latestId = (await issueDocument(account, patientId, REFERRAL_BODY)).id;
      const versionIds = [latestId];
      const answerIds: string[] = [];
      let isExpected = true;
      let isCancelled = false;

      for (const { type, index } of actions) {
        if (type === "answer") {
          answerIds.push((await writeAnswer(versionIds[index % versionIds.length]!, patientId)).id);
        } else if (type === "voidAnswer") {
          const [answerId] = answerIds.splice(index % answerIds.length, 1);
          if (answerId) await markNoteAsError(answerId, patientId);
        } else if (type === "correct") {
          latestId = (await correctReferral(latestId, patientId)).id;
          versionIds.push(latestId);
          isExpected ||= isCancelled;
          isCancelled = false;
        } else if (type === "cancel") {
          await cancelDocument(latestId);
          isCancelled = true;
        } else if (!isCancelled) {
          isExpected = type === "restore";
          await setAnswerExpected(account, latestId, isExpected);
        }

        const isAwaited = isExpected && !isCancelled && answerIds.length === 0;
        expect(await listAwaitedIds(patientId)).toEqual(isAwaited ? [latestId] : []);
      }
    },
  );

  await fc.assert(property, { numRuns: 20 });
});
