import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Reply } from "@rubrica/clinical/replies";
import { addDays } from "date-fns/addDays";
import { describe, expect, test, vi } from "vitest";
import { createPlainImage } from "../support/attachments";
import { buildPdf } from "../support/files";
import { createPatient, issueDocument } from "../support/records";
import {
  CONSULTATION_BODY,
  createFile,
  createReply,
  encodeReplyForm,
  getReplyPath,
  listReplies,
  REFERRAL_BODY,
  REPLY_FIELDS,
  submitReply,
} from "../support/replies";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { name: "Zuleica Prado" });
const letter = createBeforeEach(() => issueDocument(account, patient.id, REFERRAL_BODY));
const colleague = createBeforeEach(async () => createClient(server));

const MAX_ACCOUNT_BYTES = 600 * 1024 * 1024;
const SMALL_PDF = createFile("report.pdf", buildPdf(1000));

/** The `ftyp` box that starts an iPhone's photo. */
const HEIC_HEADER = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

/** `parameters` follow the field's name in the file's Content-Disposition. */
function submitFilePart(parameters: string, content: string) {
  const parts = [
    ...Object.entries(REPLY_FIELDS).map(([name, value]) => `name="${name}"\r\n\r\n${value}`),
    `name="files"${parameters}\r\nContent-Type: application/octet-stream\r\n\r\n${content}`,
  ].map((part) => `--boundary\r\nContent-Disposition: form-data; ${part}\r\n`);
  const body = Buffer.from(`${parts.join("")}--boundary--\r\n`);
  return colleague.request<string>("POST", getReplyPath(letter), body, {
    "content-type": "multipart/form-data; boundary=boundary",
  });
}

function submitPlainForm(fields: Record<string, string>) {
  const content = Buffer.from(new URLSearchParams({ ...REPLY_FIELDS, ...fields }).toString());
  return colleague.request<string>("POST", getReplyPath(letter), content, {
    "content-type": "application/x-www-form-urlencoded",
  });
}

function openForm(document: ClinicalDocument) {
  return colleague.request<string>("GET", getReplyPath(document));
}

async function countStoredFiles(): Promise<number> {
  const sql = "SELECT FROM files WHERE professional_id = $1";
  return (await server.context.pool.query(sql, [account.id])).rowCount!;
}

function correctLetter(original: ClinicalDocument, body: object = REFERRAL_BODY) {
  return issueDocument(account, patient.id, { ...body, replacesId: original.id });
}

function createLargePdfs(count: number): File[] {
  return Array.from({ length: count }, () => createFile("scan.pdf", buildPdf(MAX_FILE_BYTES)));
}

describe("the form", () => {
  test("has a field for each ticked question, and for no other", async () => {
    const { body } = await openForm(await issueDocument(account, patient.id, CONSULTATION_BODY));

    expect(body.match(/name="answer-[\w-]+"/g)).toEqual([
      'name="answer-anticoagulants"',
      'name="answer-stability"',
    ]);
  });

  test("shows nothing of the patient and no typed text of the letter", async () => {
    const { body } = await openForm(await issueDocument(account, patient.id, CONSULTATION_BODY));

    expect(body).not.toMatch(/Zuleica|Prado|1990|Extraction|hepatitis/);
  });

  test("is in the letter's language", async () => {
    const brazilian = await createAccount(server, { document_language: "pt-BR" });
    const referral = await issueDocument(
      brazilian,
      (await createPatient(brazilian)).id,
      REFERRAL_BODY,
    );

    expect((await openForm(referral)).body).toContain("Enviar resposta");
  });

  test("is not found with a wrong key", async () => {
    const path = `/verify/${letter.verificationCode}/AAAAAAAAAAAAAAAA/reply`;

    expect((await colleague.request("GET", path)).status).toBe(404);
  });

  test("is not found for a document that takes no reply", async () => {
    const plainLetter = await issueDocument(account, patient.id);

    expect((await submitReply(colleague, plainLetter)).status).toBe(404);
  });
});

describe("a submitted reply", () => {
  test("is stored as new, with its answers and files", async () => {
    const request = await issueDocument(account, patient.id, CONSULTATION_BODY);
    const photo = createFile("ecg.png", await createPlainImage().png().toBuffer());
    const fields = { "answer-anticoagulants": " Continue it.\r\n", "answer-stability": "" };

    const id = await createReply(account, request, { fields, files: [SMALL_PDF, photo] });

    expect(await account.get(`/replies/${id}`)).toMatchObject({
      status: "new",
      senderName: REPLY_FIELDS.name,
      senderRegistration: REPLY_FIELDS.registration,
      text: REPLY_FIELDS.text,
      questionAnswers: [{ question: "anticoagulants", text: "Continue it." }],
      patientName: "Zuleica Prado",
      documentId: request.id,
      files: [{ mediaType: "application/pdf", byteCount: 1000 }, { mediaType: "image/jpeg" }],
    });
  });

  test("may be a plain form with the longest text", async () => {
    const text = "ç".repeat(20_000);

    const response = await submitPlainForm({ text });

    expect(response.body).toContain(text);
    expect(await listReplies(account, letter.id)).toHaveLength(1);
  });

  test("counts a browser's CRLF as one character", async () => {
    const id = await createReply(account, letter, { fields: { text: "a\r\n".repeat(10_000) } });

    expect((await account.get<Reply>(`/replies/${id}`)).text).toBe("a\n".repeat(10_000).trim());
  });

  test.each(['; filename=""', ""])(
    "may have a file input that was left empty, with the parameters %j",
    async (parameters) => {
      expect((await submitFilePart(parameters, "")).status).toBe(200);
      expect(await countStoredFiles()).toBe(0);
    },
  );

  test.each([
    ["", "#1"],
    ['; filename=""', "#1"],
    ['; filename="C:\\\\Scans\\\\holter.pdf"', "holter.pdf"],
    ['; filename="Laudo; nº 1 (João) 100%"', "Laudo; nº 1 (João) 100%"],
    ['; filename="Laudo %22final%22.pdf"', "Laudo &quot;final&quot;.pdf"],
  ])(
    "keeps a file with the parameters %j, and lists it as %s",
    async (parameters, expectedName) => {
      const { body } = await submitFilePart(parameters, "%PDF-1.4\n%%EOF");

      expect(body).toContain(`>${expectedName}</dd>`);
      expect(await countStoredFiles()).toBe(1);
    },
  );

  test("may be a file alone", async () => {
    const response = await submitReply(colleague, letter, {
      fields: { text: "" },
      files: [SMALL_PDF],
    });

    expect(response.status).toBe(200);
  });

  test("gets a receipt that says that nobody watches for urgent matters", async () => {
    const { body } = await submitReply(colleague, letter, { files: [SMALL_PDF] });

    expect(body).toContain("Nobody watches these replies for urgent matters");
    expect(body).toContain(REPLY_FIELDS.text);
    expect(body).toContain("report.pdf");
  });

  test("is stored once when it is sent twice at the same time", async () => {
    const form = { files: [SMALL_PDF] };

    const responses = await Promise.all([1, 2].map(() => submitReply(colleague, letter, form)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listReplies(account, letter.id)).toHaveLength(1);
    expect(await countStoredFiles()).toBe(1);
  });

  test("does not mark the letter as viewed", async () => {
    await submitReply(colleague, letter);

    expect(await account.get(`/documents/${letter.id}`)).toMatchObject({ status: "issued" });
  });

  test.each([
    ["its receipt", {}],
    ["the form after an error", { registration: "" }],
  ])("stays text on %s", async (_page, fields) => {
    const markup = '"></textarea><script>alert(1)</script>';
    const files = [createFile("<script>.pdf", buildPdf(100))];

    const { body } = await submitReply(colleague, letter, {
      fields: { name: markup, text: markup, "answer-stability": markup, ...fields },
      files,
    });

    expect(body).toContain("&lt;script>alert(1)");
    expect(body).not.toMatch(/<script/);
  });
});

describe("a refused reply keeps its text and stores nothing", () => {
  test.each([
    ["no name", { fields: { name: " " } }, "Enter your name."],
    [
      "no digit in the council number",
      { fields: { registration: "CRM" } },
      "Enter your council number",
    ],
    ["a long answer", { fields: { "answer-stability": "a".repeat(2001) } }, "at most 2,000"],
    ["a direction override", { fields: { name: "Dr. \u202Eana" } }, "cannot be shown"],
    [
      "a file of another type",
      { files: [SMALL_PDF, createFile("a.docx", "PK")] },
      "“a.docx”: This file is not",
    ],
    ["a HEIC photo", { files: [createFile("a.heic", HEIC_HEADER)] }, "“a.heic”: HEIC photos"],
    ["an empty file", { files: [createFile("a.pdf", "")] }, "“a.pdf”: This file is not"],
    ["a fourth file", { files: Array<File>(4).fill(SMALL_PDF) }, "at most 3 files"],
    [
      "a file over 10 MB",
      { files: [createFile("a.pdf", buildPdf(MAX_FILE_BYTES + 1))] },
      "over 10 MB",
    ],
  ])("with %s", async (_cause, form, message) => {
    const { status, body } = await submitReply(colleague, letter, form);

    expect(status).toBe(422);
    expect(body).toContain(message);
    expect(body).toContain(`${REPLY_FIELDS.text}</textarea>`);
    expect(await listReplies(account, letter.id)).toEqual([]);
    expect(await countStoredFiles()).toBe(0);
  });

  test("with a plain form that has no name", async () => {
    const { status, body } = await submitPlainForm({ name: "" });

    expect(status).toBe(422);
    expect(body).toContain(`${REPLY_FIELDS.text}</textarea>`);
  });

  test("with a database failure while it is stored", async () => {
    vi.spyOn(server.context.capacity.fileChunks, "runInSlot").mockRejectedValueOnce(new Error());

    const { status, body } = await submitReply(colleague, letter, { files: [SMALL_PDF] });

    expect(status).toBe(500);
    expect(body).toContain(`${REPLY_FIELDS.text}</textarea>`);
  });

  test("with a body that ends inside a file", async () => {
    const { contentType, content } = await encodeReplyForm({ files: [SMALL_PDF] });

    const { status, body } = await colleague.request(
      "POST",
      getReplyPath(letter),
      content.subarray(0, -500),
      {
        "content-type": contentType,
      },
    );

    expect(status).toBe(400);
    expect(body).toContain(REPLY_FIELDS.text);
    expect(await countStoredFiles()).toBe(0);
  });
});

describe("a refusal", () => {
  test("asks for some content when there is none", async () => {
    const { body } = await submitReply(colleague, letter, { fields: { text: " \n" } });

    expect(body).toContain("Write your reply, or add a file.");
  });

  test("names the limit of a text that is too long to read whole", async () => {
    const { body } = await submitReply(colleague, letter, {
      fields: { text: "a".repeat(200_000) },
    });

    expect(body).toContain("Use at most 20,000 characters.");
  });

  test("before the body is read says that reloading sends the reply again", async () => {
    vi.spyOn(server.context.capacity.replyForms, "acquireSlot").mockRejectedValueOnce(new Error());

    const { status, body } = await submitReply(colleague, letter);

    expect(status).toBe(500);
    expect(body).toContain("reload this page and agree to send the form again");
  });

  test("says that files must be chosen again", async () => {
    const { body } = await submitReply(colleague, letter, {
      fields: { name: "" },
      files: [SMALL_PDF],
    });

    expect(body).toContain("Choose your files again");
  });
});

describe("limits", () => {
  async function submitDistinctReplies(count: number): Promise<number[]> {
    const responses = await Promise.all(
      Array.from({ length: count }, (_, index) =>
        submitReply(colleague, letter, { fields: { text: `Reply ${index}` } }),
      ),
    );
    return responses.map(({ status }) => status).sort();
  }

  test("a letter takes 10 replies, also when they arrive together", async () => {
    expect(await submitDistinctReplies(12)).toEqual([...Array<number>(10).fill(200), 429, 429]);
  });

  test("dismissing a reply makes room for another", async () => {
    await submitDistinctReplies(10);
    const [junk] = await listReplies(account, letter.id);

    await account.post(`/replies/${junk.id}/dismiss`);

    expect((await submitReply(colleague, letter)).status).toBe(200);
  });

  test("an address submits 40 times an hour, and keeps its text past that", async () => {
    for (let index = 0; index < 40; index += 1)
      await submitReply(colleague, letter, { fields: { name: "" } });

    const { status, body } = await submitReply(colleague, letter, { files: [SMALL_PDF] });

    expect(status).toBe(429);
    expect(body).toContain(`${REPLY_FIELDS.text}</textarea>`);
    expect((await submitReply(createClient(server), letter)).status).toBe(200);
  });

  test("a letter holds 60 MB of unaccepted files, and still takes text", async () => {
    await submitReply(colleague, letter, { files: createLargePdfs(3) });
    await submitReply(colleague, letter, { files: createLargePdfs(3) });

    const { status, body } = await submitReply(colleague, letter, { files: [SMALL_PDF] });

    expect(status).toBe(429);
    expect(body).toContain("Send your reply without files");
    expect(await countStoredFiles()).toBe(6);
    expect((await submitReply(colleague, letter)).status).toBe(200);
  });

  test("an address makes 60 requests a minute", async () => {
    for (let index = 0; index < 59; index += 1) await openForm(letter);

    expect([(await openForm(letter)).status, (await openForm(letter)).status]).toEqual([200, 429]);
  });

  /** Returns the id of a reply to another letter, whose file counts as `byteCount`. */
  async function createReplyOfSize(byteCount: number): Promise<string> {
    const otherLetter = await issueDocument(account, patient.id, REFERRAL_BODY);
    const id = await createReply(account, otherLetter, { files: [SMALL_PDF] });
    const sql = "UPDATE reply_files SET byte_count = $1 WHERE reply_id = $2";
    await server.context.pool.query(sql, [byteCount, id]);
    return id;
  }

  test.each([
    [1000, 200],
    [999, 429],
  ])(
    "with %i of an account's 600 MB free, a file of 1,000 bytes gets a %i",
    async (freeByteCount, status) => {
      await createReplyOfSize(MAX_ACCOUNT_BYTES - freeByteCount);

      expect((await submitReply(colleague, letter, { files: [SMALL_PDF] })).status).toBe(status);
    },
  );

  test.each([
    ["accept", 200],
    ["dismiss", 429],
  ])(
    "after %s of the files that fill an account's limit, a file gets a %i",
    async (action, status) => {
      await account.post(`/replies/${await createReplyOfSize(MAX_ACCOUNT_BYTES)}/${action}`);

      expect((await submitReply(colleague, letter, { files: [SMALL_PDF] })).status).toBe(status);
    },
  );
});

describe("closing", () => {
  test.each([
    [179, 200],
    [180, 410],
  ])("%i days after the issue, a reply gets a %i", async (dayCount, status) => {
    server.setTime(addDays(letter.issuedAt!, dayCount));

    expect((await submitReply(colleague, letter)).status).toBe(status);
  });

  test("a cancellation closes the form", async () => {
    await account.post(`/documents/${letter.id}/cancel`, { reason: "Wrong patient" });

    expect((await openForm(letter)).status).toBe(410);
  });

  test("a deletion request closes the form", async () => {
    await account.post("/me/deletion", { password: account.password });

    expect((await submitReply(colleague, letter)).status).toBe(410);
  });

  test("a reply that comes too late is shown, so that it can be printed", async () => {
    await account.post(`/documents/${letter.id}/cancel`, { reason: "Wrong patient" });

    const { body } = await submitReply(colleague, letter, { files: [SMALL_PDF] });

    expect(body).toContain(REPLY_FIELDS.text);
    expect(await countStoredFiles()).toBe(0);
  });

  test("an archived patient's letter takes a reply", async () => {
    await account.patch(`/patients/${patient.id}`, { revision: patient.revision, archived: true });

    expect((await submitReply(colleague, letter)).status).toBe(200);
  });
});

describe("corrections", () => {
  test("a reply to the first of three versions reaches the latest", async () => {
    const latest = await correctLetter(await correctLetter(letter));

    await submitReply(colleague, letter);

    expect(await listReplies(account, latest.id)).toHaveLength(1);
  });

  test("a waiting reply moves to the correction", async () => {
    const id = await createReply(account, letter);

    const correction = await correctLetter(letter);

    expect((await account.get<Reply>(`/replies/${id}`)).documentId).toBe(correction.id);
  });

  test("cancelling the correction closes the original's form", async () => {
    const correction = await correctLetter(letter);

    await account.post(`/documents/${correction.id}/cancel`, { reason: "Not needed" });

    expect((await openForm(letter)).status).toBe(410);
  });

  test("the original's form says that the letter was corrected", async () => {
    await correctLetter(letter);

    expect((await openForm(letter)).body).toContain("This letter was corrected");
  });
});
