import { loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import { EMPTY_CONDITION_INPUT } from "@rubrica/clinical/conditions";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { HistoryPage } from "@rubrica/clinical/history";
import type { MergeUndo } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { saveCondition } from "../../../apps/mobile/src/features/conditions/saveCondition";
import { selectUnfinishedNotes } from "../../../apps/mobile/src/features/history/unfinishedNote";
import { refreshDraftPatients } from "../../../apps/mobile/src/features/sync/draftPatient";
import { flushDraft, selectOpenDraft } from "../../../apps/mobile/src/features/sync/draftThunks";
import { uploadPatientDrafts } from "../../../apps/mobile/src/features/wizard/uploadPatientDrafts";
import { cachePatient } from "../../../apps/mobile/src/store/patientCache";
import { getLatestMergeId, mergePatients, undoLatestMerge } from "../../support/patientMerges";
import {
  appendToDraft,
  callEndpoint,
  EDITOR_KEY,
  editPatient,
  listWaitingItems,
  loadMerges,
  loadTimeline,
  mergeOnPhone,
  openEditor,
  typeDraftText,
  typeNote,
  undoMergeOnPhone,
  writeLetter,
  writeNote,
} from "../../support/phoneActions";
import { createDraft, createPatient } from "../../support/records";
import { createBeforeEach, setUpAccount } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const TAX_ID = "111.444.777-35";

const server = setUpTestServer();
const account = setUpAccount(server);
const kept = createBeforeEach(() =>
  createPatient(account, { allergies: ["latex"], taxId: TAX_ID, email: "ana@example.test" }),
);
const duplicate = createBeforeEach(() =>
  createPatient(account, { name: "Ana M. Teste", allergies: ["latex", "sulfa"] }),
);
const phone = setUpPhone(server, account);

function getKeptPatient(): Promise<Patient> {
  return account.get(`/patients/${kept.id}`);
}

async function listSummaries(patientId: string): Promise<string[]> {
  const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history`);
  return items.map(({ summary }) => summary);
}

function listWaitingTitles(): string[] {
  return listWaitingItems(phone).map(({ title }) => title);
}

/** The phone is offline during `write`, and while another phone merges the two records. */
async function writeDuringMerge(write: () => unknown): Promise<void> {
  await phone.disconnect();
  await write();
  await mergePatients(account, kept.id, duplicate.id);
  await phone.reconnect();
}

describe("offline work for a duplicate that another phone merges", () => {
  test("a note arrives in the kept record", async () => {
    await writeDuringMerge(() => writeNote(phone, duplicate, "Home visit"));

    expect(await listSummaries(kept.id)).toContain("Home visit");
  });

  test("a condition arrives in the kept record", async () => {
    const condition = {
      id: randomUUID(),
      patientId: duplicate.id,
      patientName: duplicate.name,
      input: { ...EMPTY_CONDITION_INPUT, name: "Asthma" },
    };

    await writeDuringMerge(() => phone.dispatch(saveCondition(condition)));

    expect(await account.get(`/patients/${kept.id}/conditions`)).toMatchObject({
      items: [{ name: "Asthma" }],
    });
  });

  test("a new draft arrives in the kept record", async () => {
    await writeDuringMerge(() => writeLetter(phone, duplicate, "Dear colleague"));

    expect(await account.get("/documents")).toMatchObject({ items: [{ patientId: kept.id }] });
  });

  test("an edit of an open draft makes no conflict copy", async () => {
    const draft = await createDraft(account, duplicate.id);
    await openEditor(phone, draft.id);

    await writeDuringMerge(() => typeDraftText(phone, " More."));

    expect(await account.get("/documents")).toMatchObject({ items: [{ id: draft.id }] });
    expect(await account.get(`/documents/${draft.id}`)).toMatchObject({
      bodyText: `${draft.bodyText} More.`,
    });
  });

  test("a new allergy joins the combined ones", async () => {
    const allergies = [...duplicate.allergies, "iodine"];

    await writeDuringMerge(() => editPatient(phone, duplicate, { allergies }));

    expect(await getKeptPatient()).toMatchObject({
      name: kept.name,
      allergies: ["latex", "sulfa", "iodine"],
    });
  });

  test("the removal of an allergy is not applied, and leaves a notice", async () => {
    await writeDuringMerge(() => editPatient(phone, duplicate, { allergies: ["sulfa"] }));

    expect((await getKeptPatient()).allergies).toContain("latex");
    expect(listWaitingTitles()).toEqual(["Allergy kept: latex"]);
  });

  test("another e-mail does not replace the kept record's, and leaves a notice", async () => {
    await writeDuringMerge(() => editPatient(phone, duplicate, { email: "new@example.test" }));

    expect((await getKeptPatient()).email).toBe(kept.email);
    expect(listWaitingTitles()).toEqual(["Not changed: E-mail"]);
  });

  test("archiving does not archive the kept record, and leaves a notice", async () => {
    await writeDuringMerge(() => editPatient(phone, duplicate, { archived: true }));

    expect((await getKeptPatient()).archived).toBe(false);
    expect(listWaitingTitles()).toEqual(["Not archived"]);
  });
});

describe("after the phone has learnt of a merge", () => {
  test("the duplicate's unfinished note belongs to the kept record", async () => {
    typeNote(phone, duplicate, "Half written");
    await mergePatients(account, kept.id, duplicate.id);

    await loadMerges(phone);
    await phone.restart();

    expect(selectUnfinishedNotes(phone.getState(), kept.id)).toHaveLength(1);
  });

  test("an undo gives the unfinished note back to the duplicate", async () => {
    typeNote(phone, duplicate, "Half written");
    await mergePatients(account, kept.id, duplicate.id);
    await loadMerges(phone);

    await undoLatestMerge(account, kept.id);
    await loadMerges(phone);

    expect(selectUnfinishedNotes(phone.getState(), kept.id)).toEqual([]);
    expect(selectUnfinishedNotes(phone.getState(), duplicate.id)).toHaveLength(1);
  });

  test("the duplicate's new allergy is uploaded before the kept record's drafts", async () => {
    await mergePatients(account, kept.id, duplicate.id);
    await loadMerges(phone);
    await phone.disconnect();
    await editPatient(phone, duplicate, { allergies: [...duplicate.allergies, "iodine"] });
    await phone.restoreNetwork();

    await phone.dispatch(uploadPatientDrafts(kept.id, []));

    expect((await getKeptPatient()).allergies).toContain("iodine");
  });

  test("the duplicate is neither listed nor recent offline", async () => {
    await callEndpoint(phone, "listPatients", { q: "", archived: false });
    phone.dispatch(cachePatient({ ...duplicate }));
    await mergePatients(account, kept.id, duplicate.id);

    await loadMerges(phone);
    await phone.disconnect();
    await phone.restart();

    const list = await callEndpoint(phone, "listPatients", { q: "", archived: false });
    expect(list.data).toMatchObject({ pages: [{ items: [{ id: kept.id }] }] });
    expect((await callEndpoint(phone, "listRecentPatients")).data).toEqual([]);
  });
});

describe("a draft that is open in the editor", () => {
  function getEditorPatientId(): string | undefined {
    return selectOpenDraft(phone.getState(), EDITOR_KEY)?.content.patientId;
  }

  async function openDuplicateDraft(): Promise<void> {
    await openEditor(phone, (await createDraft(account, duplicate.id)).id);
  }

  async function addKeptAllergyOffline(): Promise<void> {
    const base = await getKeptPatient();
    await phone.disconnect();
    await editPatient(phone, base, { allergies: [...base.allergies, "iodine"] });
    await phone.restoreNetwork();
  }

  test("takes the kept record as its patient at its first upload after a merge", async () => {
    await openDuplicateDraft();
    await mergePatients(account, kept.id, duplicate.id);
    typeDraftText(phone, " More.");

    await phone.dispatch(flushDraft(EDITOR_KEY));

    expect(getEditorPatientId()).toBe(kept.id);
  });

  test("is previewed after the kept record's unsynced allergy is uploaded", async () => {
    await openDuplicateDraft();
    await mergePatients(account, kept.id, duplicate.id);
    await loadMerges(phone);
    await addKeptAllergyOffline();

    await phone.dispatch(flushDraft(EDITOR_KEY));

    expect((await getKeptPatient()).allergies).toEqual(["latex", "sulfa", "iodine"]);
  });

  test("returns to the duplicate when the phone learns of an undo", async () => {
    const draft = await createDraft(account, duplicate.id);
    await mergePatients(account, kept.id, duplicate.id);
    await loadMerges(phone);
    await openEditor(phone, draft.id);
    await undoLatestMerge(account, kept.id);

    await loadMerges(phone);

    expect(getEditorPatientId()).toBe(duplicate.id);
  });

  async function openDraftThroughUnknownMerge(): Promise<void> {
    const draft = await createDraft(account, duplicate.id);
    await mergePatients(account, kept.id, duplicate.id);
    await openEditor(phone, draft.id);
    await undoLatestMerge(account, kept.id);
  }

  test("returns to the duplicate after the undo of a merge that the phone never learnt of", async () => {
    await openDraftThroughUnknownMerge();

    await loadMerges(phone);

    expect(getEditorPatientId()).toBe(duplicate.id);
  });

  test("returns to the duplicate before its preview, though it has nothing to upload", async () => {
    await openDraftThroughUnknownMerge();

    await phone.dispatch(flushDraft(EDITOR_KEY));

    expect(getEditorPatientId()).toBe(duplicate.id);
  });

  test("does not take the kept record again from the offline cache", async () => {
    await openDraftThroughUnknownMerge();
    await loadMerges(phone);
    await phone.disconnect();

    await phone.dispatch(refreshDraftPatients());

    expect(getEditorPatientId()).toBe(duplicate.id);
  });

  test("returns to the duplicate at its first upload after an undo", async () => {
    await openDraftThroughUnknownMerge();
    typeDraftText(phone, " More.");

    await phone.dispatch(flushDraft(EDITOR_KEY));

    expect(getEditorPatientId()).toBe(duplicate.id);
  });
});

describe("merging on this phone", () => {
  test("the preview includes this phone's unsynced allergy", async () => {
    await phone.disconnect();
    await editPatient(phone, duplicate, { allergies: ["iodine"] });
    await phone.restoreNetwork();

    const ids = { keptId: kept.id, duplicateId: duplicate.id };
    const preview = await callEndpoint(phone, "getMergePreview", ids).unwrap();

    expect(preview.allergies).toEqual(["latex", "iodine"]);
  });

  test("an edit that was refused for the kept record's tax ID then syncs", async () => {
    await phone.disconnect();
    await editPatient(phone, duplicate, { taxId: TAX_ID, notes: "Prefers mornings" });
    await phone.reconnect();

    await mergeOnPhone(phone, account, kept.id, duplicate.id);
    await phone.reconnect();

    expect((await getKeptPatient()).notes).toBe("Prefers mornings");
    expect(listWaitingItems(phone)).toEqual([]);
  });

  test("a retry after a lost response succeeds", async () => {
    loseNextResponse(phone);
    await expect(mergeOnPhone(phone, account, kept.id, duplicate.id)).rejects.toBeDefined();

    expect(await mergeOnPhone(phone, account, kept.id, duplicate.id)).toMatchObject({
      id: kept.id,
    });
  });
});

describe("undoing a merge", () => {
  /** Merges the records, and previews the undo while a note for `patient` is unsynced. */
  async function previewUndoWithUnsyncedNote(patient: Patient): Promise<MergeUndo> {
    await mergeOnPhone(phone, account, kept.id, duplicate.id);
    await phone.disconnect();
    await writeNote(phone, patient, "Home visit");
    await phone.restoreNetwork();
    const reference = { patientId: kept.id, mergeId: await getLatestMergeId(account, kept.id) };
    return callEndpoint(phone, "getUndoPreview", reference).unwrap();
  }

  test("the preview lists this phone's unsynced note as a later entry", async () => {
    const preview = await previewUndoWithUnsyncedNote(kept);

    expect(preview.laterEntries).toMatchObject([{ summary: "Home visit", side: "kept" }]);
  });

  test("the preview does not upload the duplicate's note into the kept record", async () => {
    await previewUndoWithUnsyncedNote(duplicate);

    expect(await listSummaries(kept.id)).not.toContain("Home visit");
  });

  test("leaves no cached timeline that mixes the two records", async () => {
    await writeNote(phone, duplicate, "The other person's visit");
    await mergeOnPhone(phone, account, kept.id, duplicate.id);
    await loadTimeline(phone, kept.id);

    await undoMergeOnPhone(phone, account, kept.id);
    await phone.disconnect();
    await phone.restart();

    expect((await callEndpoint(phone, "listHistory", { patientId: kept.id })).data).toBeUndefined();
  });

  test("a note that waited through the merge and its undo reaches the duplicate", async () => {
    await phone.disconnect();
    await writeNote(phone, duplicate, "Home visit");
    await mergePatients(account, kept.id, duplicate.id);
    await undoLatestMerge(account, kept.id);

    await phone.reconnect();

    expect(await listSummaries(duplicate.id)).toContain("Home visit");
  });

  test("a draft that was edited while merged stays with the duplicate", async () => {
    const draft = await createDraft(account, duplicate.id);
    await mergePatients(account, kept.id, duplicate.id);
    await appendToDraft(phone, draft.id, " More.");
    await undoLatestMerge(account, kept.id);

    await phone.reconnect();

    expect(await account.get<ClinicalDocument>(`/documents/${draft.id}`)).toMatchObject({
      patientId: duplicate.id,
      bodyText: `${draft.bodyText} More.`,
    });
  });
});
