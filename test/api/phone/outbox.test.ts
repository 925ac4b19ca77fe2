import { interceptNextWrite, loseNextResponse, setUpPhone } from "../../support/simulatedPhone";
import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentListItem } from "@rubrica/clinical/documents";
import type { HistoryPage } from "@rubrica/clinical/history";
import { patientFieldsSchema } from "@rubrica/clinical/patients";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { selectUnfinishedNote } from "../../../apps/mobile/src/features/history/unfinishedNote";
import { toUnsyncedPatient } from "../../../apps/mobile/src/features/patients/localPatients";
import { closeDraft, updateDraft } from "../../../apps/mobile/src/features/sync/draftThunks";
import { canMoveItem, moveItem } from "../../../apps/mobile/src/features/sync/patientWork";
import { savePatient } from "../../../apps/mobile/src/features/sync/saveRecords";
import { retryItem } from "../../../apps/mobile/src/features/sync/syncOutbox";
import { DRAFT_QUOTA } from "../../../apps/server/src/capacity/quotas";
import { UNREACHABLE } from "../../support/appFakes";
import { createNote } from "../../support/historyRecords";
import { copyRow } from "../../support/largeRecords";
import {
  appendToDraft,
  callEndpoint,
  EDITOR_KEY,
  editPatient,
  listWaitingItems,
  loadTimeline,
  openEditor,
  signTogether,
  typeDraftText,
  typeNote,
  writeLetter,
  writeNote,
} from "../../support/phoneActions";
import { createDraft, createPatient, issueDraft, LETTER_BODY } from "../../support/records";
import { setUpAccount, setUpPatient } from "../../support/setUpRecords";
import { setUpTestServer } from "../../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { allergies: ["penicillin", "latex"] });
const phone = setUpPhone(server, account);

afterEach(() => void vi.useRealTimers());

async function listStoredSummaries(patientId = patient.id, type = "note") {
  const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history?type=${type}`);
  return items.map(({ summary }) => summary);
}

async function listStoredDocuments() {
  return (await account.get<Page<DocumentListItem>>("/documents")).items;
}

describe("notes written offline", () => {
  const MINUTES = ["01", "02", "03", "04"];
  const EXPECTED_NOTES = MINUTES.toReversed().map((minute) => ({
    summary: `Note ${minute}`,
    writtenAt: `2025-03-10T12:${minute}:00.000Z`,
  }));

  beforeEach(async () => {
    await loadTimeline(phone, patient.id);
    await phone.disconnect();
    for (const minute of MINUTES) {
      vi.setSystemTime(`2025-03-10T12:${minute}:00Z`);
      await writeNote(phone, patient, `Note ${minute}`);
    }
    vi.useRealTimers();
    await phone.restart();
  });

  test("keep their order and times across a restart", async () => {
    expect(await loadTimeline(phone, patient.id)).toMatchObject(EXPECTED_NOTES);
  });

  test("keep them on the server, although the first upload fails", async () => {
    const error = { status: 500, code: "internal", message: "Something went wrong." };
    interceptNextWrite(phone, async () => ({ error }));
    await phone.reconnect();
    await phone.restart();
    await phone.reconnect();

    expect(listWaitingItems(phone)).toEqual([]);
    expect(await loadTimeline(phone, patient.id)).toMatchObject(EXPECTED_NOTES);
  });

  test("are followed by a later one, although the clock was set back", async () => {
    vi.setSystemTime("2025-03-10T11:00:00Z");
    await writeNote(phone, patient, "Last");
    vi.useRealTimers();

    await phone.reconnect();

    expect((await listStoredSummaries())[0]).toBe("Last");
  });
});

describe("a note that was typed but not saved", () => {
  beforeEach(() => typeNote(phone, patient, "Half a sen"));

  function getUnfinishedText() {
    return selectUnfinishedNote(phone.getState(), patient.id)?.content.visit.text;
  }

  test("reopens after a restart", async () => {
    await phone.restart();

    expect(getUnfinishedText()).toBe("Half a sen");
  });

  test("reopens after the session ended", async () => {
    await phone.endSession();
    await phone.signIn(account);

    expect(getUnfinishedText()).toBe("Half a sen");
  });

  test("is not uploaded", async () => {
    await phone.reconnect();

    expect(await loadTimeline(phone, patient.id)).toEqual([]);
  });
});

test("a note whose id is stored with other text becomes a second note, and the phone says so", async () => {
  const { id } = await createNote(account, patient.id, { text: "Took 50 mg" });

  await writeNote(phone, patient, "Took 5 mg", id);

  expect(await listStoredSummaries()).toEqual(["Took 5 mg", "Took 50 mg"]);
  expect(listWaitingItems(phone)).toMatchObject([{ title: "A note was saved twice" }]);
});

describe("an allergy removed offline", () => {
  beforeEach(async () => {
    await phone.disconnect();
    await editPatient(phone, patient, { allergies: ["latex"] });
  });

  test("stays removed when another phone changed only the phone number", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, phone: "+5511987654321" });

    await phone.reconnect();

    expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
      allergies: ["latex"],
      phone: "+5511987654321",
    });
    expect(listWaitingItems(phone)).toEqual([]);
  });

  test("is kept, with a lasting notice, when another phone recorded it again", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, allergies: ["latex"] });
    await account.patch(`/patients/${patient.id}`, { revision: 2, allergies: patient.allergies });

    await phone.reconnect();
    await phone.restart();

    expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
      allergies: patient.allergies,
    });
    expect(listWaitingItems(phone)).toMatchObject([{ title: "Allergy kept: penicillin" }]);
  });
});

describe("an e-mail changed on two phones", () => {
  const EXPECTED_NOTICE = {
    title: "Not changed: E-mail",
    text: expect.stringContaining("E-mail: here@example.test"),
  };

  beforeEach(async () => {
    await phone.disconnect();
    await editPatient(phone, patient, { email: "here@example.test", notes: "Asthma" });
    await account.patch(`/patients/${patient.id}`, { revision: 1, email: "there@example.test" });
  });

  test("keeps the stored value, and the other shows in a notice", async () => {
    await phone.reconnect();

    expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
      email: "there@example.test",
      notes: "Asthma",
    });
    expect(listWaitingItems(phone)).toMatchObject([EXPECTED_NOTICE]);
  });

  test("leaves one notice although the merge's response is lost", async () => {
    interceptNextWrite(phone, (_staleRequest, send) => {
      loseNextResponse(phone);
      return send();
    });
    await phone.reconnect();
    await phone.restart();

    await phone.reconnect();

    expect(listWaitingItems(phone)).toMatchObject([EXPECTED_NOTICE]);
  });
});

test("a replayed edit does not revert another phone's later correction", async () => {
  loseNextResponse(phone);
  await editPatient(phone, patient, { email: "mistyped@example.test" });
  await account.patch(`/patients/${patient.id}`, { revision: 2, email: "right@example.test" });

  await phone.reconnect();

  expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
    email: "right@example.test",
  });
});

test("a new patient who syncs while their form is open can still be saved", async () => {
  await phone.disconnect();
  const fields = patientFieldsSchema.parse({ ...patient, name: "Zélia Dias" });
  await phone.dispatch(savePatient(randomUUID(), fields, null));
  const formBase = toUnsyncedPatient(listWaitingItems(phone)[0]!.item, account.id);
  await phone.reconnect();

  await editPatient(phone, formBase, { notes: "Asthma" });

  expect(await account.get(`/patients/${formBase.id}`)).toMatchObject({ notes: "Asthma" });
});

describe("work for a patient who was deleted elsewhere", () => {
  beforeEach(async () => {
    await phone.disconnect();
    await writeNote(phone, patient, "Home visit");
    writeLetter(phone, patient, "Dear colleague");
    await account.request("DELETE", `/patients/${patient.id}`, { pin: account.pin });
    await phone.reconnect();
  });

  test("stays readable, with the reason", () => {
    const item = { rejection: { message: "This patient was not found." } };

    expect(listWaitingItems(phone)).toMatchObject([
      { item, title: "Note: Visit, 10 Mar 2025", text: "Home visit" },
      { item, title: "Draft: Follow-up letter", text: "Follow-up letter\nDear colleague" },
    ]);
  });

  test("syncs once it is moved to another patient", async () => {
    const target = await createPatient(account, { name: "Bruno Costa" });

    for (const { item } of listWaitingItems(phone)) phone.dispatch(moveItem(item, target));
    await phone.reconnect();

    expect(await listStoredSummaries(target.id, "")).toEqual(["Dear colleague", "Home visit"]);
  });
});

test("a draft that moves to another patient loses its signature and consent", async () => {
  await openEditor(phone, writeLetter(phone, patient, "Dear colleague"));
  const consents = { patientSignature: "M0 0 L9 9", diagnosisConsent: true };
  phone.dispatch(updateDraft(EDITOR_KEY, ({ body }) => ({ body: { ...body, ...consents } })));
  phone.dispatch(closeDraft(EDITOR_KEY));

  phone.dispatch(moveItem(listWaitingItems(phone)[0]!.item, await createPatient(account)));

  expect(listWaitingItems(phone)[0]!.item.content.body).toMatchObject({
    patientSignature: null,
    diagnosisConsent: false,
  });
});

test("a note whose response was lost cannot be moved, because the server may have it", async () => {
  loseNextResponse(phone);
  await writeNote(phone, patient, "Home visit");

  expect(canMoveItem(listWaitingItems(phone)[0]!.item)).toBe(false);
});

describe("a draft", () => {
  test("that was refused syncs on Retry, once the cause is gone", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });
    const draftId = writeLetter(phone, patient, "Dear colleague");
    await phone.reconnect();
    await account.patch(`/patients/${patient.id}`, { revision: 2, archived: false });

    await phone.dispatch(retryItem(draftId));

    expect(await listStoredDocuments()).toMatchObject([{ id: draftId }]);
  });

  test("above the account's cap waits with the reason, and syncs on Retry below it", async () => {
    const { id } = await createDraft(account, patient.id);
    const copyCount = DRAFT_QUOTA.maxCount - 1;
    await copyRow(server.context.pool, { table: "documents", id, copyCount });
    const draftId = writeLetter(phone, patient, "Dear colleague");
    await phone.reconnect();
    await phone.restart();
    expect(listWaitingItems(phone)[0]!.item.rejection?.message).toBe(DRAFT_QUOTA.message.en);

    await account.delete(`/documents/${id}`);
    await phone.dispatch(retryItem(draftId));

    expect(await account.get(`/documents/${draftId}`)).toMatchObject({
      bodyText: "Dear colleague",
    });
  });

  test("that is open is stored before its upload, so that a crash replays the request", async () => {
    const { id } = await createDraft(account, patient.id);
    await openEditor(phone, id);
    typeDraftText(phone, " More.");
    let storedKeys: string[] = [];
    interceptNextWrite(phone, (_request, send) => {
      storedKeys = [...phone.disk.items.keys()];
      return send();
    });

    await phone.reconnect();

    expect(storedKeys).toContainEqual(expect.stringContaining(`/outbox/${id}`));
  });

  test("that conflicts gives its copy the keys typed during the upload", async () => {
    const { id } = await createDraft(account, patient.id, { ...LETTER_BODY, bodyText: "Dose" });
    await openEditor(phone, id);
    await account.patch(`/documents/${id}`, { revision: 1, bodyText: "Changed elsewhere" });
    typeDraftText(phone, " 5");
    interceptNextWrite(phone, (_request, send) => {
      typeDraftText(phone, "0");
      return send();
    });

    await phone.reconnect();

    expect(await listStoredSummaries(patient.id, "")).toEqual(["Dose 50", "Changed elsewhere"]);
  });

  test("whose id now belongs to another patient's document becomes a copy", async () => {
    const otherPatient = await createPatient(account, { name: "Bruno Costa" });
    const draftId = writeLetter(phone, patient, "Dear colleague");
    loseNextResponse(phone);
    await phone.reconnect();
    const changes = { patientId: otherPatient.id, bodyText: "About Bruno" };
    await account.patch(`/documents/${draftId}`, { revision: 1, ...changes });

    await phone.reconnect();

    expect(await listStoredSummaries(patient.id, "")).toEqual(["Dear colleague"]);
    expect(await listStoredSummaries(otherPatient.id, "")).toEqual(["About Bruno"]);
  });

  test("written offline is dated on the day of writing", async () => {
    vi.setSystemTime("2025-03-10T23:30:00-03:00");
    writeLetter(phone, patient, "Dear colleague");
    vi.useRealTimers();

    await phone.reconnect();

    expect(await listStoredDocuments()).toMatchObject([{ date: "2025-03-10" }]);
  });

  test("edited on two phones leaves a copy that is marked with its time", async () => {
    const draft = await createDraft(account, patient.id, { type: "other", bodyText: "Start" });
    await appendToDraft(phone, draft.id, " here");
    const { writtenAt } = listWaitingItems(phone)[0]!.item;
    await account.patch(`/documents/${draft.id}`, { revision: 1, bodyText: "Start there" });

    await phone.reconnect();

    const rows = (await listStoredDocuments()).map((row) => [row.summary, row.conflictCopyAt]);
    expect(rows).toEqual([
      ["Start here", writtenAt],
      ["Start there", undefined],
    ]);
  });

  test("loses the mark of a copy when it is issued", async () => {
    const body = { ...LETTER_BODY, conflictCopyAt: "2025-03-10T12:00:00.000Z" };
    const copy = await createDraft(account, patient.id, body);

    expect(copy.conflictCopyAt).toBe(body.conflictCopyAt);
    expect(await issueDraft(account, copy.id)).not.toHaveProperty("conflictCopyAt");
  });

  test("leaves no copy when another phone issued the edit whose response was lost", async () => {
    const draft = await createDraft(account, patient.id);
    await appendToDraft(phone, draft.id, " Thank you.");
    loseNextResponse(phone);
    await phone.reconnect();
    await issueDraft(account, draft.id);

    await phone.reconnect();

    expect(await listStoredDocuments()).toMatchObject([{ id: draft.id, status: "issued" }]);
    expect(listWaitingItems(phone)).toEqual([]);
  });
});

describe("the PDFs of documents signed together", () => {
  let documents: ClinicalDocument[];

  beforeEach(async () => {
    const drafts = [await createDraft(account, patient.id), await createDraft(account, patient.id)];
    documents = await signTogether(phone, account, drafts);
  });

  async function countStoredPdfs() {
    const storedDocuments = await Promise.all(
      documents.map(({ id }) => account.get<ClinicalDocument>(`/documents/${id}`)),
    );
    return storedDocuments.filter(({ pdfUrl }) => pdfUrl).length;
  }

  test("upload after a failed attempt and a restart", async () => {
    interceptNextWrite(phone, async () => UNREACHABLE);
    await phone.reconnect();
    expect(await countStoredPdfs()).toBe(0);

    await phone.restart();
    await phone.reconnect();

    expect(await countStoredPdfs()).toBe(2);
  });

  test.each([429, 503])("wait for the Retry-After of a %i", async (status) => {
    const error = { status, code: "busy", message: "Rubrica is busy.", retryAfterSeconds: 600 };
    interceptNextWrite(phone, async () => ({ error }));
    await phone.reconnect();

    vi.setSystemTime(Date.now() + 300_000);
    await phone.reconnect();
    expect(await countStoredPdfs()).toBe(1);

    vi.setSystemTime(Date.now() + 301_000);
    await phone.reconnect();
    expect(await countStoredPdfs()).toBe(2);
  });

  test("leave the outbox when their document is cancelled", async () => {
    await callEndpoint(phone, "cancelDocument", { id: documents[0]!.id, reason: "Wrong patient" });

    await phone.reconnect();

    expect(listWaitingItems(phone)).toEqual([]);
  });

  test("do not delay a note while their upload hangs", async () => {
    await new Promise<void>((resolve) => {
      interceptNextWrite(phone, () => new Promise(() => resolve()));
      void phone.reconnect();
    });

    expect(await writeNote(phone, patient, "Home visit")).toBe("synced");
  });
});
