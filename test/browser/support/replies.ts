import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { createApiClient, createFetchTransport } from "../../support/apiClient";
import { createPlainImage } from "../../support/attachments";
import { generateClientAddress } from "../../support/credentials";
import { buildPdf } from "../../support/files";
import { createFile, submitReply } from "../../support/replies";

/** Submits a reply with a photo and a PDF, from an address of its own. */
export async function submitReplyWithFiles(
  letter: ClinicalDocument,
  fields: Record<string, string> = {},
): Promise<void> {
  const headers = { "x-forwarded-for": generateClientAddress() };
  const colleague = createApiClient(createFetchTransport(process.env.APP_URL!, headers));
  const files = [
    createFile("ecg.jpg", await createPlainImage().jpeg().toBuffer()),
    createFile("holter.pdf", buildPdf(1000)),
  ];
  const { status } = await submitReply(colleague, letter, { fields, files });
  if (status !== 200) throw new Error(`The reply form returned ${status}`);
}
