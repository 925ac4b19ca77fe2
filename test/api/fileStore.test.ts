import { randomBytes, randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import type { Professional } from "@rubrica/clinical/accounts";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import sharp from "sharp";
import { expect, test } from "vitest";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { CHUNK_BYTES } from "../../apps/server/src/files/queries";
import { deleteExpiredRequestStateJob } from "../../apps/server/src/jobs/deleteExpiredRequestState";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
  uploadPdf,
} from "../support/deliveries";
import { buildPdf } from "../support/files";
import { copyIssuedDocument } from "../support/largeRecords";
import { listAllItems } from "../support/pages";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function listFiles(professionalId: string) {
  return server.context.ownerDb
    .selectFrom("files")
    .selectAll()
    .where("professional_id", "=", professionalId)
    .execute();
}

test.each([CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 3, MAX_FILE_BYTES])(
  "a PDF of %i bytes downloads as it was uploaded",
  async (byteCount) => {
    const { account, document } = await setUpIssuedDocument(server);
    const pdf = buildPdf(byteCount);

    await uploadPdf(account, document.id, pdf);

    expect(pdf.equals(await account.get(`/documents/${document.id}/pdf`))).toBe(true);
  },
);

test("a logo of several chunks is read whole", async () => {
  const { account } = await setUpIssuedDocument(server);
  const raw = { width: 400, height: 400, channels: 4 } as const;
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  const logo = await sharp(pixels, { raw }).png().toBuffer();
  const { logoUrl } = await account.put<Professional>("/me/logo", logo);

  const { dataUri } = await account.get<{ dataUri: string }>(logoUrl!);

  const storedLogo = Buffer.from(dataUri.split(",")[1]!, "base64");
  expect(pixels.equals(await sharp(storedLogo).raw().toBuffer())).toBe(true);
});

test("the 20 PDFs of a batch can be uploaded at once", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await copyIssuedDocument(server.context.pool, document.id, 19);
  const documents = await listAllItems<{ id: string }>(account, "/documents?limit=20");

  const responses = await Promise.all(
    documents.map(({ id }) => uploadPdf(account, id, buildPdf(300_000))),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
});

test("20 downloads through a patient's link can run at once", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await uploadPdf(account, document.id, buildPdf(300_000));
  await deliverDocument(account, document.id);
  const fields = { answer: "1990", format: "pdf" };

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => submitLinkForm(server, getLatestLinkPath(server), fields)),
  );

  expect(responses.map(({ body }) => body.length)).toEqual(Array(20).fill(300_000));
});

test("a finished download frees its slot", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await uploadPdf(account, document.id);
  for (let index = 0; index < 24; index += 1) await account.get(`/documents/${document.id}/pdf`);

  expect((await account.request("GET", `/documents/${document.id}/pdf`)).status).toBe(200);
});

test("an upload of undeclared length is refused once it passes 10 MB", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  const body = Readable.from([buildPdf(MAX_FILE_BYTES + 1)]);
  const headers = { "content-type": "application/pdf", "transfer-encoding": "chunked" };

  expect(
    await account.request("PUT", `/documents/${document.id}/pdf`, body, headers),
  ).toMatchObject({
    status: 413,
    body: { message: "This is too large to send. The limit is 10 MB." },
  });
});

test("a route without a token accepts at most 16 KB", async () => {
  const body = { email: "a".repeat(17_000), password: "" };

  expect(await createClient(server).request("POST", "/auth/signin", body)).toMatchObject({
    status: 413,
    body: { message: "This is too large to send. The limit is 16 KB." },
  });
});

test("refused and repeated uploads leave no file", async () => {
  const { account, document } = await setUpIssuedDocument(server);

  await uploadPdf(account, document.id, Buffer.from("not a PDF"));
  await uploadPdf(account, document.id, buildPdf(100));
  await uploadPdf(account, document.id, buildPdf(200));

  expect(await listFiles(account.id)).toMatchObject([{ byte_count: 100, expires_at: null }]);
});

test("a PDF cannot be read as an image", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await uploadPdf(account, document.id);
  const [file] = await listFiles(account.id);

  expect((await account.request("GET", `/images/${file!.id}`)).status).toBe(404);
});

test("the tenant role cannot change a kept file", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await uploadPdf(account, document.id, buildPdf(100));

  await runAsProfessional(server.context, account.id, ({ db }) =>
    db.updateTable("files").set({ byte_count: 1 }).execute(),
  );

  expect(await listFiles(account.id)).toMatchObject([{ byte_count: 100 }]);
});

test("the hourly job deletes an upload that a crash left behind, and no kept file", async () => {
  const { account, document } = await setUpIssuedDocument(server);
  await uploadPdf(account, document.id);
  const keptFiles = await listFiles(account.id);
  await server.context.ownerDb
    .insertInto("files")
    .values({ ...keptFiles[0]!, id: randomUUID(), expires_at: new Date(0) })
    .execute();

  await deleteExpiredRequestStateJob.run(server.context);

  expect(await listFiles(account.id)).toEqual(keptFiles);
});
