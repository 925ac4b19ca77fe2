import { writeFile } from "node:fs/promises";
import { toCalendarDate } from "@rubrica/clinical/common";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { listStarterTemplates } from "@rubrica/clinical/templates";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { answerBlanks } from "../support/starterAnswers";
import { expect, test } from "./support/fixtures";
import { extractPageTexts } from "./support/pdf";

const MEDICINES = ["Losartan", "Metformin"].map((drugName) => ({ drugName, continuousUse: true }));

for (const documentLanguage of ["en", "pt-BR"] as const) {
  for (const { id, body } of listStarterTemplates(documentLanguage).filter(
    ({ body }) => body.blanks,
  )) {
    test(`${id} is one page with every blank filled, in ${documentLanguage}`, async ({
      account,
    }, testInfo) => {
      await account.patch("/me", {
        documentLanguage,
        letterheadName: "Clínica Sorriso",
        phone: "(11) 98765-4321",
      });
      const patient = await createPatient(account, { allergies: ["Dipirona"] });
      await issueDocument(account, patient.id, buildPrescriptionBody(...MEDICINES));
      const diagnosis = body.kind === "report" && { diagnosis: "M75.1" };
      const document = await issueDocument(account, patient.id, {
        ...body,
        fields: { ...body.fields, ...diagnosis },
        diagnosisConsent: true,
        blankValues: answerBlanks(body, toCalendarDate(new Date())),
      });

      const { html } = await account.get<PdfSource>(`/documents/${document.id}/html`);
      const pdf = await account.post<Buffer>("/dev/pdf", { html });
      await writeFile(testInfo.outputPath(`${id}-${documentLanguage}.pdf`), pdf);

      expect(await extractPageTexts(pdf)).toHaveLength(1);
    });
  }
}
