import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { PdfSource } from "@rubrica/clinical/printouts";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { MINIMAL_PDF, setUpIssuedDocument, uploadPdf } from "../support/deliveries";
import { createDraft, issueDocument } from "../support/records";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

describe("a document's HTML", () => {
  test("stays the same after the patient, letterhead and signature change", async () => {
    const { account, patient } = await setUpIssuedDocument(server);
    async function uploadSignature(background: string) {
      const image = await sharp({ create: { width: 60, height: 20, channels: 3, background } })
        .png()
        .toBuffer();
      await account.request("PUT", "/me/signature", image, { "content-type": "image/png" });
    }
    await uploadSignature("navy");
    const { id } = await issueDocument(account, patient.id);
    const signedSource = await account.get<PdfSource>(`/documents/${id}/html`);
    expect(signedSource.html).toContain('alt="Signature"');

    await account.patch(`/patients/${patient.id}`, {
      revision: patient.revision,
      name: "Ana Renamed",
    });
    await account.patch("/me", { letterheadName: "New Clinic" });
    await uploadSignature("red");
    expect(await account.get(`/documents/${id}/html`)).toEqual(signedSource);
  });

  test("is marked after a cancellation", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    const { html } = await account.get<PdfSource>(`/documents/${document.id}/html`);
    expect(html).toContain('<p class="cancellation">Cancelled on');
  });

  test("is refused for a draft", async () => {
    const { account, patient } = await setUpIssuedDocument(server);
    const draft = await createDraft(account, patient.id);
    expect((await account.request("GET", `/documents/${draft.id}/html`)).status).toBe(409);
  });
});

describe("a document's PDF", () => {
  test("the first upload is kept", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await uploadPdf(account, document.id);
    const { body } = await uploadPdf(account, document.id, Buffer.from("%PDF-1.7 other %%EOF"));
    expect(await account.get(body.pdfUrl!)).toEqual(MINIMAL_PDF);
  });

  test("concurrent uploads all succeed", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    const responses = await Promise.all([1, 2, 3].map(() => uploadPdf(account, document.id)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test("its file name is safe in a header", async () => {
    const { account, document } = await setUpIssuedDocument(server, {
      patient: { name: 'João "Jô"; ../李' },
    });
    await uploadPdf(account, document.id);
    const { headers } = await account.request("GET", `/documents/${document.id}/pdf`);
    expect(headers["content-disposition"]).toBe(
      `attachment; filename="joao-jo-${document.verificationCode}.pdf"`,
    );
  });

  test.each([
    ["an HTML file", Buffer.from("<html>%%EOF"), 422],
    ["a truncated PDF", Buffer.from("%PDF-1.4 1 0 obj"), 422],
    ["an empty file", Buffer.alloc(0), 422],
    ["a file over 10 MB", Buffer.alloc(MAX_FILE_BYTES + 1), 413],
  ])("%s is refused", async (_description, content, expectedStatus) => {
    const { account, document } = await setUpIssuedDocument(server);
    expect((await uploadPdf(account, document.id, content)).status).toBe(expectedStatus);
  });

  test("a draft takes none", async () => {
    const { account, patient } = await setUpIssuedDocument(server);
    const draft = await createDraft(account, patient.id);
    expect((await uploadPdf(account, draft.id)).status).toBe(409);
  });

  test("it is not served after a cancellation", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await uploadPdf(account, document.id);
    await account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" });
    expect((await account.request("GET", `/documents/${document.id}/pdf`)).status).toBe(404);
  });
});
