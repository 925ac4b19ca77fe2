import { describe, expect, test } from "vitest";
import { findEnglishWords } from "../../../../test/support/findEnglishWords";
import {
  buildLetterMedicine,
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import { getPortugueseText } from "../../../../test/support/getPortugueseText";
import { getKindDefinition } from "./catalog";
import {
  createEmptyContent,
  documentKindSchema,
  type DocumentKind,
  type FieldValues,
} from "./content";
import { MERGE_FIELD_LABELS } from "./mergeFieldLabels";
import { resolveMergeFields } from "./mergeFields";
import { STARTER_TEMPLATES } from "./starterTemplates";
import { listTypedTexts } from "./typedTexts";
import { validateGeneralDocument } from "./validate";

const context = createLetterContext({
  patient: { allergies: ["penicilina"], taxId: null, birthDate: "2020-01-01" },
  professional: { documentLanguage: "pt-BR" },
  medicines: [buildLetterMedicine("Losartana 50 mg: 1 comprimido uma vez ao dia")],
  getCurrentDateTime: () => "2027-01-07T11:00",
});

function getMessage(kind: DocumentKind, fields: FieldValues, path: string): string {
  return getPortugueseText(
    validateGeneralDocument(createCompleteContent(kind, fields), context)[path],
  );
}

describe.each(documentKindSchema.options)("the kind %s", (kind) => {
  test("has no English in its Portuguese labels, hints and options", () => {
    expect(findEnglishWords(getPortugueseText(getKindDefinition(kind)))).toEqual([]);
  });

  test("asks for its required fields in Portuguese", () => {
    const errors = validateGeneralDocument(createEmptyContent(kind), context);
    expect(findEnglishWords(getPortugueseText(errors))).toEqual([]);
  });
});

test("the merge fields have Portuguese labels", () => {
  expect(findEnglishWords(getPortugueseText(MERGE_FIELD_LABELS))).toEqual([]);
});

test.each(STARTER_TEMPLATES)(
  "the starter $id has a Portuguese name, text and blanks",
  (starter) => {
    const texts = listTypedTexts(starter.content["pt-BR"]).map(({ text }) =>
      resolveMergeFields(text.replace("{{leave.lastDay}}", ""), {}, context),
    );
    expect([starter.name["pt-BR"], ...texts].flatMap(findEnglishWords)).toEqual([]);
  },
);

test.each<[DocumentKind, string, FieldValues]>([
  ["attendance", "fields.date", { date: "2027-02-30" }],
  ["attendance", "fields.date", { date: "2027-01-08" }],
  ["attendance", "fields.arrival", { arrival: "25:00" }],
  ["attendance", "fields.arrival", { arrival: "" }],
  ["attendance", "fields.departure", { departure: "" }],
  ["attendance", "fields.departure", { departure: "01:00" }],
  ["attendance", "fields.departure", { departure: "23:00" }],
  ["attendance", "fields.partOfDay", { partOfDay: "morning" }],
  ["attendance", "fields.partOfDay", { partOfDay: "evening", arrival: "", departure: "" }],
  ["aftercare", "fields.reviewDate", { reviewDate: "2027-01-06" }],
  ["consent", "fields.signer", { signer: "patient" }],
  ["consent", "fields.guardianName", { signer: "guardian", guardianName: "" }],
  ["fitness", "fields.restrictions", { restrictions: "" }],
  ["letter", "fields.sections.0.text", { sections: [{ heading: "Conduta" }] }],
  ["dental-plan", "fields.rows.0.teeth", { rows: [{ teeth: "19" }] }],
  ["dental-plan", "fields.rows.0.fee", { rows: [{ teeth: "36" }] }],
  ["dental-plan", "fields.rows.0.fee", { rows: [{ fee: "1.234" }] }],
  ["dental-plan", "fields.rows.0.fee", { rows: [{ fee: "cem" }] }],
  ["dental-plan", "fields.rows.0.fee", { rows: [{ fee: "9".repeat(20) }] }],
  ["referral", "fields.medicines", { medicines: ["Varfarina 5 mg"], untickedMedicines: [] }],
  ["referral", "fields.specialty", { specialty: "a".repeat(201) }],
  ["referral", "fields.summary", { summary: "[[Dente] e {{nome}" }],
  ["referral", "fields.summary", { summary: "{{patient.medicines}}".repeat(900) }],
  ["referral", "blankValues.Dente", { summary: "[[Dente]]" }],
  [
    "referral",
    "fields",
    { summary: Array.from({ length: 101 }, (_value, index) => `[[${index}]]`).join(" ") },
  ],
])("a %s is refused at %s in Portuguese (case %#)", (kind, path, fields) => {
  expect(findEnglishWords(getMessage(kind, fields, path))).toEqual([]);
});

test.each([
  ["diagnosisConsent", { diagnosisConsent: false }],
  ["patientSignature", { patientSignature: "M0,0L9,9" }],
])("a report is refused at %s in Portuguese", (path, changes) => {
  const errors = validateGeneralDocument(
    { ...createCompleteContent("report"), ...changes },
    context,
  );
  expect(findEnglishWords(getPortugueseText(errors[path]))).toEqual([]);
});

test.each<[DocumentKind, string, FieldValues]>([
  ["referral", "fields.summary", { summary: ["a"] }],
  ["referral", "fields.allergies", { allergies: "a" }],
  ["referral", "fields.medicines", { medicines: "a" }],
  ["referral", "fields.urgency", { urgency: "a" }],
  ["consultation-request", "fields.questions", { questions: "a" }],
  ["letter", "fields.sections.0.style", { sections: [{ style: "a" }] }],
])("a %s with a malformed %s has English only in the quoted API names", (kind, path, fields) => {
  expect(findEnglishWords(getMessage(kind, fields, path).replace(/“.*?”/g, ""))).toEqual([]);
});

test.each<[DocumentKind, string, FieldValues, string]>([
  [
    "travel-letter",
    "fields.returnDate",
    { departureDate: "2027-02-01", returnDate: "2027-01-31" },
    "Escolha uma data a partir de 01/02/2027.",
  ],
  ["fitness", "fields.restrictions", { outcome: "fit" }, "Limpe este campo ou altere “Conclusão”."],
  [
    "referral",
    "fields.summary",
    { summary: "{{patient.taxId}} {{nome}} {{nome}}" },
    "Não há dado cadastrado para {{patient.taxId}} (CPF). {{nome}} não é um campo automático.",
  ],
  [
    "dental-plan",
    "fields.rows.0",
    { rows: [{ dente: "36" }] },
    "O campo “rows.0” não tem a coluna “dente”; as colunas são teeth, procedure, fee.",
  ],
  [
    "letter",
    "fields",
    { texto: "a" },
    "Este tipo de documento não tem o campo “texto”. Os campos são sections.",
  ],
])("a %s names the value at %s in a Portuguese sentence", (kind, path, fields, expectedMessage) => {
  expect(getMessage(kind, fields, path)).toBe(expectedMessage);
});
