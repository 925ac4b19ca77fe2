import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { buildItem } from "../../../../test/support/medicineHistory";
import { addCalendarDays } from "../common";
import { printoutSchema } from "../printouts";
import type { DocumentBody } from "./body";
import { normalizeBody } from "./bodyTransforms";
import { describeDocument } from "./description";
import { buildDocumentPrintout, validateDocumentBody } from "./documentContent";
import type { PrescriptionItem } from "./items";

const context = createLetterContext();
const portugueseContext = createLetterContext({
  professional: { documentLanguage: "pt-BR", profession: "dentist" },
});

function buildPrescription(fields: Partial<PrescriptionItem>): DocumentBody {
  const item = buildItem({ drugName: "Losartan", strength: "50 mg", ...fields });
  return normalizeBody({ type: "prescription", prescriptionItems: [item] });
}

function buildCertificate(fields: Partial<DocumentBody> = {}): DocumentBody {
  return normalizeBody({
    type: "certificate",
    certificateDays: 3,
    certificateStart: "2027-01-30",
    ...fields,
  });
}

function getPrintedText(body: DocumentBody, printContext = context): string {
  return JSON.stringify(buildDocumentPrintout(body, printContext).blocks);
}

describe("a prescription", () => {
  test("prints every field of an item", () => {
    const body = buildPrescription({
      durationDays: 30,
      quantity: "1 box",
      instructions: "In the morning.\nWith water.",
    });

    expect(buildDocumentPrintout(body, context).blocks).toMatchObject([
      {
        ordered: true,
        items: [
          {
            text: "Losartan 50 mg, Tablet",
            aside: "Quantity: 1 box",
            details: [
              "1 tablet · Once a day · For 30 days",
              "Route: Oral",
              "In the morning.\nWith water.",
            ],
          },
        ],
      },
    ]);
  });

  test.each([
    [{ durationDays: 1 }, "For 1 day", "Por 1 dia"],
    [{ continuousUse: true }, "Continuous use", "Uso contínuo"],
    [
      { continuousUse: true, durationDays: 90 },
      "Continuous use (supply for 90 days)",
      "Uso contínuo (quantidade para 90 dias)",
    ],
  ])("prints %j as %s, or %s", (fields, english, portuguese) => {
    const body = buildPrescription(fields);

    expect(getPrintedText(body)).toContain(`· ${english}"`);
    expect(getPrintedText(body, portugueseContext)).toContain(`· ${portuguese}"`);
  });
});

test("an exam request prints an indication only where one is given", () => {
  const examItems = [
    { examName: "TSH", indication: "Fadiga" },
    { examName: "Ferritina", indication: "" },
  ];

  expect(
    buildDocumentPrintout(normalizeBody({ type: "exam", examItems }), portugueseContext),
  ).toMatchObject({
    title: "Solicitação de exames",
    blocks: [
      {
        items: [
          { text: "TSH", details: ["Indicação clínica: Fadiga"] },
          { text: "Ferritina", details: [] },
        ],
      },
    ],
  });
});

describe("a certificate", () => {
  test("prints the last day of leave, counting the first day", () => {
    expect(getPrintedText(buildCertificate())).toContain(
      '"label":"Last day","value":"1 February 2027"',
    );
  });

  test("is titled by profession and language", () => {
    expect(buildDocumentPrintout(buildCertificate(), context).title).toBe("Medical certificate");
    expect(buildDocumentPrintout(buildCertificate(), portugueseContext).title).toBe(
      "Atestado odontológico",
    );
  });

  test("prints an agreed ICD code together with the agreement", () => {
    expect(getPrintedText(buildCertificate({ icdCode: "F32.1", diagnosisConsent: true }))).toMatch(
      /F32\.1.*The patient agreed/,
    );
  });

  test("omits an ICD code that the patient has not agreed to", () => {
    expect(getPrintedText(buildCertificate({ icdCode: "F32.1" }))).not.toContain("F32");
  });

  test("keeps the ICD code out of its list summary", () => {
    expect(describeDocument(buildCertificate({ icdCode: "F32.1" }), "en").summary).toBe(
      "3 days of leave from 30 Jan 2027",
    );
  });

  test.each(["J11", "j11.1", "J111", "S72.001A", "1E32", "CA40.0", "K04.0, K08.1"])(
    "accepts the ICD code %s",
    (icdCode) => {
      expect(
        validateDocumentBody(buildCertificate({ icdCode, diagnosisConsent: true }), context),
      ).toEqual({});
    },
  );

  test("resolves merge fields and blanks in its statement", () => {
    const body = buildCertificate({
      bodyText: "{{patient.name}} must avoid [[Activity]].",
      blankValues: { Activity: "driving" },
    });

    expect(getPrintedText(body)).toContain("Ana Teste must avoid driving.");
  });

  test("is valid exactly for 1 to 365 days that start at most 30 days ago", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -5, max: 400 }),
        fc.integer({ min: -60, max: 60 }),
        (certificateDays, startOffset) => {
          const certificateStart = addCalendarDays(context.today, startOffset);
          const errors = validateDocumentBody(
            buildCertificate({ certificateDays, certificateStart }),
            context,
          );

          expect("certificateDays" in errors).toBe(certificateDays < 1 || certificateDays > 365);
          expect("certificateStart" in errors).toBe(startOffset < -30);
        },
      ),
    );
  });

  test("has a well-formed preview for any stored day count", () => {
    fc.assert(
      fc.property(fc.option(fc.integer()), (certificateDays) => {
        const printout = buildDocumentPrintout(buildCertificate({ certificateDays }), context);

        expect(printoutSchema.parse(printout)).toEqual(printout);
      }),
    );
  });
});
