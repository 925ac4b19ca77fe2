import type { Bundle } from "@medplum/fhirtypes";
import { describeHistoryEntry, type HistoryEntry } from "@rubrica/clinical/history";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { getReplyFilePath, type Reply } from "@rubrica/clinical/replies";
import { addDays } from "date-fns/addDays";
import { describe, expect, test } from "vitest";
import { purgeDueAccounts } from "../../apps/server/src/account/purge";
import { deleteDismissedReplies } from "../../apps/server/src/replies/jobs";
import { createPlainImage, requestUpload } from "../support/attachments";
import { buildPdf } from "../support/files";
import { listAllItems } from "../support/pages";
import { issueDocument, LETTER_BODY } from "../support/records";
import {
  CONSULTATION_BODY,
  createFile,
  createReply,
  listReplies,
  REPLY_FIELDS,
} from "../support/replies";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const PDF = buildPdf(600_000);

const server = setUpTestServer({ FILE_ALLOWANCE_MB: "1" });
const account = setUpAccount(server);
const patient = setUpPatient(account);
const letter = createBeforeEach(() => issueDocument(account, patient.id, CONSULTATION_BODY));
const reply = createBeforeEach(async () => {
  const photo = createFile("ecg.jpg", await createPlainImage().jpeg().toBuffer());
  const id = await createReply(account, letter, {
    fields: { "answer-anticoagulants": "Keep the warfarin." },
    files: [createFile("report.pdf", PDF), photo],
  });
  return account.get<Reply>(`/replies/${id}`);
});

function updateReply(action: string) {
  return account.request<Reply & { code?: string }>("POST", `/replies/${reply.id}/${action}`);
}

function listEntries(query = ""): Promise<HistoryEntry[]> {
  return listAllItems(account, `/patients/${patient.id}/history?limit=50&${query}`);
}

async function listEntryTypes(): Promise<string[]> {
  return (await listEntries()).map(({ type }) => type);
}

async function countRows(tableName: string): Promise<number> {
  const sql = `SELECT FROM ${tableName} WHERE professional_id = $1`;
  return (await server.context.pool.query(sql, [account.id])).rowCount!;
}

async function isAnswerAwaited(): Promise<boolean> {
  const sql = "SELECT FROM answer_requests WHERE professional_id = $1 AND is_awaited";
  return (await server.context.pool.query(sql, [account.id])).rowCount === 1;
}

async function exportRecord(): Promise<string> {
  return (await account.get<PdfSource>(`/patients/${patient.id}/export`)).html;
}

async function findFhirResource(id = reply.id) {
  const bundle = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return bundle.entry!.find(({ resource }) => resource!.id === id)?.resource;
}

describe("a new reply", () => {
  test("is not in the history", async () => {
    expect(await listEntryTypes()).toEqual(["other"]);
  });

  test.each(["history?q=fibrillation", "export", "fhir"])(
    "is not in the patient's %s, and neither are its files",
    async (path) => {
      const body = JSON.stringify(await account.get(`/patients/${patient.id}/${path}`));

      expect(body).not.toMatch(/Campos|fibrillation/);
      for (const { id } of [reply, ...reply.files]) expect(body).not.toContain(id);
    },
  );

  test("has no file among the patient's attachments", async () => {
    const url = `/patients/${patient.id}/attachments/${reply.files[0].id}`;

    expect((await account.request("GET", url)).status).toBe(404);
  });

  test("leaves its request awaited", async () => {
    expect(await isAnswerAwaited()).toBe(true);
  });

  test("has files that can be read", async () => {
    const content = await account.get<Buffer>(getReplyFilePath(reply.id, reply.files[0].id));

    expect(content.equals(PDF)).toBe(true);
  });

  test("has a thumbnail of each photo", async () => {
    const url = `${getReplyFilePath(reply.id, reply.files[1].id)}?size=thumbnail`;

    expect((await account.request("GET", url)).headers["content-type"]).toBe("image/jpeg");
  });

  test("takes none of the account's allowance", async () => {
    expect((await requestUpload(account, patient.id, buildPdf(1_000_000))).status).toBe(200);
  });
});

describe("isDocumentCancelled", () => {
  async function isDocumentCancelled(): Promise<boolean> {
    return (await account.get<Reply>(`/replies/${reply.id}`)).isDocumentCancelled;
  }

  test("is true once the letter is cancelled", async () => {
    await account.post(`/documents/${letter.id}/cancel`, { reason: "Wrong patient" });

    expect(await isDocumentCancelled()).toBe(true);
  });

  test("is false once the letter is corrected", async () => {
    await issueDocument(account, patient.id, { ...CONSULTATION_BODY, replacesId: letter.id });

    expect(await isDocumentCancelled()).toBe(false);
  });
});

describe("accepting", () => {
  test("adds the reply to the history as its letter's answer, above its files", async () => {
    await updateReply("accept");

    expect(await listEntries()).toMatchObject([
      { type: "reply", id: reply.id, label: "Reply from Dr. Lia Campos", answersId: letter.id },
      { type: "attachment", label: "Dr. Lia Campos" },
      { type: "attachment" },
      { id: letter.id },
    ]);
  });

  test("closes the request", async () => {
    await updateReply("accept");

    expect(await isAnswerAwaited()).toBe(false);
  });

  test("makes each file the patient's attachment", async () => {
    await updateReply("accept");

    const content = await account.get<Buffer>(
      `/patients/${patient.id}/attachments/${reply.files[0].id}`,
    );
    expect(content.equals(PDF)).toBe(true);
  });

  test("dates the entry by its receipt", async () => {
    server.setTime(addDays(new Date(), 3));

    await updateReply("accept");

    expect(await listEntries("type=reply")).toMatchObject([{ date: reply.date }]);
  });

  test("twice at once adds it once", async () => {
    const responses = await Promise.all([updateReply("accept"), updateReply("accept")]);

    expect(responses.map(({ body }) => body.status)).toEqual(["accepted", "accepted"]);
    expect(await listEntryTypes()).toHaveLength(4);
  });

  test("changes no medicine", async () => {
    await updateReply("accept");

    expect(await account.get(`/patients/${patient.id}/medications`)).toMatchObject({
      current: [],
      past: [],
    });
  });

  test("works after the letter is cancelled", async () => {
    await account.post(`/documents/${letter.id}/cancel`, { reason: "Not needed" });

    expect((await updateReply("accept")).body.status).toBe("accepted");
  });

  test("works after the letter is corrected into a kind that takes no reply", async () => {
    await issueDocument(account, patient.id, { ...LETTER_BODY, replacesId: letter.id });

    expect((await updateReply("accept")).body).toMatchObject({
      status: "accepted",
      documentId: letter.id,
    });
  });

  test("is refused while its files do not fit the allowance, and loses nothing", async () => {
    await requestUpload(account, patient.id, buildPdf(1_000_000));

    expect((await updateReply("accept")).body.code).toBe("limit_reached");
    expect(await account.get(`/replies/${reply.id}`)).toEqual(reply);
  });

  test.each(["fibrillation", "warfarin", "campos", "45678"])(
    "lets a search for %s find it",
    async (word) => {
      await updateReply("accept");

      expect((await listEntries(`q=${word}`)).map(({ id }) => id)).toContain(reply.id);
    },
  );

  test("puts it in the record PDF as from an unconfirmed sender", async () => {
    await updateReply("accept");

    const html = await exportRecord();
    expect(html).toContain("Unconfirmed sender, who gave the council number CRM 45678/SP.");
    expect(html).toContain("Anticoagulants: Keep the warfarin.");
    expect(html).toContain(REPLY_FIELDS.text);
  });

  test("puts it in FHIR with the sender as its author", async () => {
    await updateReply("accept");

    expect(await findFhirResource()).toMatchObject({
      resourceType: "DocumentReference",
      status: "current",
      author: [{ display: "Dr. Lia Campos, CRM 45678/SP" }],
    });
  });

  test.each([
    ["en", "PDF from an unconfirmed sender"],
    ["pt-BR", "PDF de remetente não confirmado"],
  ] as const)("marks each file's row as unconfirmed, in %s", async (language, summary) => {
    await updateReply("accept");

    const entry = (await listEntries()).find(({ id }) => id === reply.files[0].id)!;
    expect(describeHistoryEntry(entry, language)).toEqual({ label: "Dr. Lia Campos", summary });
  });

  test("marks each file as unconfirmed in the record PDF", async () => {
    await updateReply("accept");

    expect(await exportRecord()).toContain("Photo from an unconfirmed sender");
  });

  test("makes the unconfirmed sender the author of each file in FHIR", async () => {
    await updateReply("accept");

    expect(await findFhirResource(reply.files[0].id)).toMatchObject({
      author: [{ display: "Dr. Lia Campos" }],
      description: expect.stringContaining("PDF from an unconfirmed sender"),
    });
  });

  test("then withdrawing a file removes it from the reply", async () => {
    await updateReply("accept");

    await account.delete(`/patients/${patient.id}/attachments/${reply.files[1].id}`);

    expect((await account.get<Reply>(`/replies/${reply.id}`)).files).toEqual([reply.files[0]]);
  });
});

describe("dismissing", () => {
  test("keeps the reply under its letter", async () => {
    await updateReply("dismiss");

    expect(await listReplies(account, letter.id)).toMatchObject([
      { id: reply.id, status: "dismissed" },
    ]);
  });

  test("is undone by restoring", async () => {
    await updateReply("dismiss");

    expect((await updateReply("restore")).body).toEqual(reply);
  });

  test("is refused for an accepted reply", async () => {
    await updateReply("accept");

    expect((await updateReply("dismiss")).body.code).toBe("already_accepted");
  });

  test.each([
    [29, [1, 3]],
    [31, [0, 0]],
  ])("leaves, %i days later, %j replies and files", async (dayCount, expectedCounts) => {
    await updateReply("dismiss");
    server.setTime(addDays(new Date(), dayCount));

    await deleteDismissedReplies(server.context);

    expect([await countRows("replies"), await countRows("files")]).toEqual(expectedCounts);
  });

  test("then accepting keeps the reply for good", async () => {
    await updateReply("dismiss");
    await updateReply("accept");
    server.setTime(addDays(new Date(), 31));

    await deleteDismissedReplies(server.context);

    expect([await countRows("replies"), await countRows("files")]).toEqual([1, 3]);
  });
});

describe("marking as entered in error", () => {
  async function acceptThenStrike(): Promise<void> {
    await updateReply("accept");
    await updateReply("strike");
  }

  test("reopens the request", async () => {
    await acceptThenStrike();

    expect(await isAnswerAwaited()).toBe(true);
  });

  test("deletes the files", async () => {
    await acceptThenStrike();

    expect(await listEntryTypes()).toEqual(["reply", "other"]);
    expect(await countRows("files")).toBe(0);
  });

  test("keeps the sender and the text out of both exports", async () => {
    await acceptThenStrike();

    expect(await exportRecord()).not.toMatch(/Campos|fibrillation/);
    expect(await findFhirResource()).toMatchObject({ status: "entered-in-error" });
    expect(await findFhirResource()).not.toHaveProperty("author");
  });

  test("changes nothing when it is repeated", async () => {
    await acceptThenStrike();

    expect((await updateReply("strike")).body.struckDate).toBe(reply.date);
  });

  test("is refused for a reply that is not in the history", async () => {
    expect((await updateReply("strike")).body.code).toBe("not_accepted");
  });
});

test.each(["accept", "dismiss", "restore"])(
  "the purge deletes a reply and its files after %s",
  async (action) => {
    await updateReply(action);
    await account.post("/me/deletion", { password: account.password });
    server.setTime(addDays(new Date(), 8));

    await purgeDueAccounts(server.context);

    expect([await countRows("replies"), await countRows("files")]).toEqual([0, 0]);
  },
);
