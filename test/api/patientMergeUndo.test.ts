import type { ErrorBody } from "@rubrica/clinical/common";
import type { MergeUndo } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { REFERRAL_BODY } from "../support/answerRecords";
import { changeDigits } from "../support/changeDigits";
import { createCondition, updateCondition } from "../support/conditionRecords";
import { deliverDocument, MINIMAL_PDF } from "../support/deliveries";
import { issuePlan, markPlan, tickRow } from "../support/dentalRecords";
import { getDocument } from "../support/documentRequests";
import { createNote } from "../support/historyRecords";
import {
  getLatestUndoUrl,
  listCurrentDrugs,
  listEntries,
  listEntryIds,
  mergePatients,
  prescribeDrug,
  readPatientRows,
  stopDrug,
  undoLatestMerge,
} from "../support/patientMerges";
import { createDraft, createPatient, issueDocument, issueDraft } from "../support/records";
import { createFile, createReply } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";
import { shareDocuments } from "../support/visitMessages";
import { listWorklistIds } from "../support/worklist";

const CPF = "111.444.777-35";

const server = setUpTestServer();
const account = setUpAccount(server);
const kept = setUpPatient(account, { name: "Ana Souza", allergies: ["Latex"] });
const duplicate = setUpPatient(account, { name: "Ana Sousa", allergies: ["Dipyrone"], taxId: CPF });

const mergeRecords = (fields?: object) => mergePatients(account, kept.id, duplicate.id, fields);
const undoMerge = () => undoLatestMerge(account, kept.id);

async function editKept(changes: object): Promise<void> {
  const { revision } = await account.get<Patient>(`/patients/${kept.id}`);
  await account.patch(`/patients/${kept.id}`, { revision, ...changes });
}

function requestUndo(url: string, pin = account.pin) {
  return account.request<MergeUndo & ErrorBody>("POST", url, { pin });
}

describe("fields", () => {
  test("a field that was edited since keeps its later value, and is listed", async () => {
    await mergeRecords({ choices: { name: "duplicate" } });
    await editKept({ notes: "Moved house." });

    const undo = await undoMerge();

    expect(undo.kept).toMatchObject({ name: "Ana Souza", taxId: null, notes: "Moved house." });
    expect(undo.editedFields).toEqual(["notes"]);
  });

  test.each([
    { choice: "both", expectedNotes: "Prefers mornings.\n\nMoved house." },
    { choice: "kept", expectedNotes: "Prefers mornings.\nMoved house." },
    { choice: "duplicate", expectedNotes: "Prefers mornings.\n\nMoved house." },
  ])("notes merged as $choice and added to since go back with the addition", async (testCase) => {
    await editKept({ notes: "Prefers mornings." });
    await account.patch(`/patients/${duplicate.id}`, { revision: 1, notes: "Uses a wheelchair." });
    const merged = await mergeRecords({ choices: { notes: testCase.choice } });
    await editKept({ notes: `${merged.notes}\nMoved house.` });

    const undo = await undoMerge();

    expect(undo.kept.notes).toBe(testCase.expectedNotes);
    expect(undo.duplicate.notes).toBe("Uses a wheelchair.");
  });

  test("notes that would be too long refuse the undo and its preview", async () => {
    await editKept({ notes: "a".repeat(15_000) });
    await mergeRecords({ choices: { notes: "duplicate" } });
    await editKept({ notes: "b".repeat(15_000) });
    const url = await getLatestUndoUrl(account, kept.id);

    expect((await account.request<ErrorBody>("GET", url)).body.code).toBe("limit_reached");
    expect((await requestUndo(url)).body.code).toBe("limit_reached");
  });

  test("more allergies than a record holds refuse the undo and its preview", async () => {
    await mergeRecords();
    await editKept({ allergies: Array.from({ length: 100 }, (_tag, index) => `Tag ${index}`) });
    const url = await getLatestUndoUrl(account, kept.id);

    expect((await account.request<ErrorBody>("GET", url)).body.code).toBe("limit_reached");
    expect((await requestUndo(url)).body.code).toBe("limit_reached");
  });

  test("an allergy that was added since stays in the kept record", async () => {
    await mergeRecords();
    await editKept({ allergies: ["Latex", "Dipyrone", "Iodine"] });

    const undo = await undoMerge();

    expect(undo.kept.allergies).toEqual(["Latex", "Iodine"]);
    expect(undo.duplicate.allergies).toEqual(["Dipyrone"]);
  });

  test("both records get back the allergies that were denied since", async () => {
    await mergeRecords();
    await editKept({ allergies: [], noKnownAllergies: true });

    const undo = await undoMerge();

    expect(undo.kept).toMatchObject({ allergies: ["Latex"], noKnownAllergies: false });
    expect(undo.duplicate.allergies).toEqual(["Dipyrone"]);
  });

  test("both records get a revision that no phone holds", async () => {
    const merged = await mergeRecords();

    const undo = await undoMerge();

    expect(Math.min(undo.kept.revision, undo.duplicate.revision)).toBeGreaterThan(merged.revision);
  });
});

describe("later entries", () => {
  test("they stay in the kept record, and the preview and the undo list them", async () => {
    await mergeRecords();
    // Written offline before the merge, and uploaded after it.
    const note = await createNote(account, duplicate.id, { writtenAt: "2025-03-10T12:00:00Z" });
    const letter = await issueDocument(account, kept.id);

    const preview = await account.get<MergeUndo>(await getLatestUndoUrl(account, kept.id));
    const undo = await undoMerge();

    expect(undo.laterEntries).toMatchObject([
      { id: letter.id, side: "kept", label: "Follow-up letter" },
      { id: note.id, side: "kept", summary: "Sore throat." },
    ]);
    expect(preview.laterEntries).toEqual(undo.laterEntries);
    expect(await listEntryIds(account, kept.id)).toEqual([letter.id, note.id].sort());
  });

  test("a draft of the duplicate that was issued since stays, as it was signed", async () => {
    const draft = await createDraft(account, duplicate.id);
    await mergeRecords();
    await issueDraft(account, draft.id);

    const { laterEntries } = await undoMerge();

    expect(laterEntries).toMatchObject([{ id: draft.id, side: "kept" }]);
    expect((await getDocument(account, draft.id)).patientId).toBe(kept.id);
  });

  test("a stop of the duplicate's medicine goes back with it, and so does its allergy", async () => {
    const prescription = await prescribeDrug(account, duplicate.id, { drugName: "Enalapril" });
    await mergeRecords();
    const stop = { reason: "adverse-reaction", addedAllergies: ["Enalapril"] };
    await stopDrug(account, kept.id, prescription, stop);

    const undo = await undoMerge();

    expect(undo.laterEntries).toMatchObject([{ type: "medicine", side: "duplicate" }]);
    expect(undo.duplicate.allergies).toEqual(["Dipyrone", "Enalapril"]);
    expect(await listCurrentDrugs(account, duplicate.id)).toEqual([]);
  });

  test("a correction of the duplicate's prescription goes back with it", async () => {
    const original = await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });
    await mergeRecords();
    const item = { drugName: "Losartan", dose: "2 tablets" };
    await prescribeDrug(account, kept.id, item, { replacesId: original.id });

    await undoMerge();

    expect(await listCurrentDrugs(account, duplicate.id)).toEqual(["Losartan"]);
    expect(await listEntries(account, kept.id)).toEqual([]);
  });

  test("an accepted reply goes back with its referral and its file", async () => {
    const referral = await issueDocument(account, duplicate.id, REFERRAL_BODY);
    await mergeRecords();
    const files = [createFile("report.pdf", MINIMAL_PDF)];
    await account.post(`/replies/${await createReply(account, referral, { files })}/accept`);

    await undoMerge();

    const keptRows = await readPatientRows(server.context.pool, kept.id);
    expect(keptRows).toMatchObject({ history_events: [], attachments: [], answer_requests: [] });
    expect(await listEntries(account, duplicate.id)).toHaveLength(3);
  });

  test("a tick and a mark go back with their plan, and an edit with its condition", async () => {
    const plan = await issuePlan(account, duplicate.id, [{ procedure: "Scaling" }]);
    const condition = await createCondition(account, duplicate.id);
    await mergeRecords();
    await tickRow(account, plan, 0);
    await markPlan(account, plan);
    await updateCondition(account, condition, { status: "resolved" });

    const { laterEntries } = await undoMerge();

    expect(laterEntries.map(({ side }) => side)).toEqual(["duplicate", "duplicate", "duplicate"]);
    expect(await listEntries(account, kept.id)).toEqual([]);
  });

  test("a renewal that was dismissed since stays dismissed", async () => {
    await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });
    await mergeRecords();
    const [rowId] = await listWorklistIds(account, "renewals");
    await account.post(`/worklist/renewals/${rowId}/dismiss`);

    await undoMerge();

    expect(await listWorklistIds(account, "renewals")).toEqual([]);
  });
});

test("the preview shows a medicine that runs again, and one that leaves the list", async () => {
  await prescribeDrug(account, duplicate.id, { drugName: "Losartan", strength: "50 mg" });
  await prescribeDrug(account, duplicate.id, { drugName: "Metformin" });
  await stopDrug(account, kept.id, await prescribeDrug(account, kept.id, { drugName: "Losartan" }));
  await mergeRecords();

  const preview = await account.get<MergeUndo>(await getLatestUndoUrl(account, kept.id));

  expect(preview.medicineChanges).toMatchObject({
    kept: [{ type: "removed", medicineName: "Metformin" }],
    duplicate: [{ type: "resumed", medicineName: "Losartan 50 mg" }],
  });
});

describe("links", () => {
  test("the duplicate's document no longer opens from the kept record's e-mail", async () => {
    const { id } = await issueDocument(account, duplicate.id);
    await mergeRecords();
    await deliverDocument(account, id);

    await undoMerge();

    expect((await getDocument(account, id)).deliveries).toMatchObject([{ linkStatus: "revoked" }]);
  });

  test("a link to documents of both records is revoked, and one to a single record is not", async () => {
    const keptLetter = await issueDocument(account, kept.id);
    const duplicateLetter = await issueDocument(account, duplicate.id);
    await mergeRecords();
    await shareDocuments(account, [keptLetter.id, duplicateLetter.id]);
    await deliverDocument(account, keptLetter.id);

    await undoMerge();

    expect((await getDocument(account, keptLetter.id)).deliveries).toMatchObject([
      { channel: "share", linkStatus: "revoked" },
      { channel: "email", linkStatus: "active" },
    ]);
  });
});

describe("requests", () => {
  test("a wrong PIN undoes nothing", async () => {
    await mergeRecords();

    const url = await getLatestUndoUrl(account, kept.id);

    expect((await requestUndo(url, changeDigits(account.pin))).status).toBe(403);
    expect(await account.get(`/patients/${duplicate.id}`)).toMatchObject({ id: kept.id });
  });

  test("a double tap undoes once, and both replies list the later entries", async () => {
    await mergeRecords();
    await createNote(account, kept.id);
    const url = await getLatestUndoUrl(account, kept.id);

    const [first, second] = await Promise.all([requestUndo(url), requestUndo(url)]);

    expect(first.body.laterEntryCount).toBe(1);
    expect(second.body).toEqual(first.body);
  });

  test("a tax ID that a third patient has taken since refuses the undo", async () => {
    await mergeRecords({ choices: { taxId: "kept" } });
    await createPatient(account, { name: "Rita Lima", taxId: CPF });
    const url = await getLatestUndoUrl(account, kept.id);

    expect((await account.get<MergeUndo>(url)).refusal?.message).toContain("Rita Lima");
    expect((await requestUndo(url)).body.code).toBe("duplicate_tax_id");
  });

  test("only the latest merge of a record can be undone", async () => {
    await mergeRecords();
    const firstUrl = await getLatestUndoUrl(account, kept.id);
    await mergePatients(account, kept.id, (await createPatient(account)).id);

    expect((await requestUndo(firstUrl)).body.code).toBe("later_merge");
  });

  test("a chain is undone from its end", async () => {
    const note = await createNote(account, duplicate.id);
    const last = await createPatient(account);
    await mergeRecords();
    await mergePatients(account, last.id, kept.id);

    await undoLatestMerge(account, last.id);
    await undoMerge();

    expect(await listEntryIds(account, duplicate.id)).toEqual([note.id]);
    expect(await account.get("/patients/merged")).toEqual({ items: [] });
  });

  test("the records can be merged again", async () => {
    await mergeRecords();
    await undoMerge();

    expect((await mergePatients(account, duplicate.id, kept.id)).id).toBe(duplicate.id);
  });

  test("the kept record retains nothing that describes the duplicate", async () => {
    await mergeRecords();

    await undoMerge();

    const keptRows = await readPatientRows(server.context.pool, kept.id);
    expect(JSON.stringify(keptRows)).not.toMatch(/sousa|dipyrone|444\.777/i);
  });
});
