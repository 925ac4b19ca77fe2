import type { PdfSource } from "@rubrica/clinical/printouts";
import { createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { expect, test } from "./support/fixtures";
import { extractPageTexts } from "./support/pdf";

for (const name of ["Łukasz Đặng <b> &amp; Иванов", "Ana Maria ".repeat(20).trim()]) {
  test(`each page has one stamped footer for ${name.slice(0, 20)}`, async ({ account }) => {
    const patient = await createPatient(account, { name });
    const bodyText = "The finding is unchanged.\n".repeat(120);
    const { id } = await issueDocument(account, patient.id, { ...LETTER_BODY, bodyText });
    const source = await account.get<PdfSource>(`/documents/${id}/html`);

    const pageTexts = await extractPageTexts(await account.post<Buffer>("/dev/pdf", source));

    expect(pageTexts.length).toBeGreaterThan(2);
    for (const [index, pageText] of pageTexts.entries()) {
      expect(pageText.replace(/\s/g, "")).toContain(source.footerText.replace(/\s/g, ""));
      expect(pageText.match(/Page \d of \d/g)).toEqual([
        `Page ${index + 1} of ${pageTexts.length}`,
      ]);
    }
  });
}
