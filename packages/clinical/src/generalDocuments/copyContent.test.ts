import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  LOSARTAN_LINE,
  printContent,
  SERTRALINE_LINE,
} from "../../../../test/support/generalDocuments";
import { languageSchema } from "../common";
import { generalContentSchema, type DocumentKind } from "./content";
import {
  copyGeneralContent,
  createHistoryLetterContent,
  createInitialContent,
  toTemplateContent,
} from "./copyContent";
import { replacePatientDetails } from "./patientDetails";
import { STARTER_TEMPLATES } from "./starterTemplates";
import { listBlankNames } from "./typedTexts";
import { validateGeneralDocument } from "./validate";

const context = createLetterContext();

describe("createInitialContent", () => {
  it("dates a fitness statement today and preselects no finding", () => {
    expect(createInitialContent("fitness", context).fields).toEqual({ date: "2027-01-07" });
  });

  it.each([
    ["2009-01-07", "patient"],
    ["2009-01-08", "guardian"],
  ])("has the consent of a patient born on %s signed by the %s", (birthDate, signer) => {
    const { fields } = createInitialContent(
      "consent",
      createLetterContext({ patient: { birthDate } }),
    );
    expect(fields.signer).toBe(signer);
  });
});

describe("copyGeneralContent", () => {
  it("copies no date or finding", () => {
    const copy = copyGeneralContent(
      createCompleteContent("fitness"),
      createLetterContext({ today: "2027-09-01" }),
    );
    expect(copy.fields).toEqual({ activity: "Swimming", date: "2027-09-01", diagnosis: "H72" });
  });

  it("copies no consent or signature", () => {
    const source = { ...createCompleteContent("consent"), patientSignature: "M0,0L9,9" };
    expect(copyGeneralContent(source, context)).toMatchObject({
      diagnosisConsent: false,
      patientSignature: null,
    });
  });

  it("reads the history afresh", () => {
    const source = createCompleteContent("referral", {
      medicines: ["Atenolol 25 mg"],
      allergies: false,
    });
    const text = printContent(copyGeneralContent(source, context));
    expect(text.match(/Atenolol|Losartan|penicillin/g)).toEqual(["Losartan", "penicillin"]);
  });
});

describe("toTemplateContent", () => {
  it.each<[DocumentKind, string[]]>([
    ["attendance", ["purpose"]],
    ["companion", []],
    ["referral", ["specialty", "recipient", "question"]],
    ["referral-reply", []],
    ["consultation-request", ["procedure", "questions", "otherQuestions"]],
    ["report", []],
    ["insurer-letter", ["item", "risk"]],
    ["fitness", ["activity"]],
    ["consent", ["procedure", "aim", "benefits", "risks", "alternatives", "noTreatment"]],
    ["travel-letter", []],
  ])("keeps of a patient's %s only %j", (kind, expectedKeys) => {
    const source = createCompleteContent(kind, { medicines: [LOSARTAN_LINE] });
    expect(Object.keys(toTemplateContent(source, context).fields)).toEqual(expectedKeys);
  });

  it("keeps a plan's procedures and fees, but not its teeth", () => {
    expect(
      toTemplateContent(createCompleteContent("dental-plan"), context).fields.rows,
    ).toContainEqual({
      teeth: "",
      procedure: "Crown",
      fee: "1.234,50",
    });
  });

  it("keeps a site that is a blank, without its answer", () => {
    const source = {
      ...createCompleteContent("aftercare", { site: "Tooth [[Tooth]]" }),
      blankValues: { Tooth: "36" },
    };
    const { fields, blankValues } = toTemplateContent(source, context);
    expect([fields.site, blankValues]).toEqual(["Tooth [[Tooth]]", {}]);
  });

  it("removes a companion and a diagnosis that the notes repeat", () => {
    const source = {
      ...createCompleteContent("companion", { companion: "Rui Teste", diagnosis: "Epilepsy" }),
      bodyText: "Rui Teste was told about the epilepsy.",
    };
    expect(toTemplateContent(source, context).bodyText).toBe(
      "[[Companion's name]] was told about the [[Diagnosis or ICD code]].",
    );
  });

  it("gives each tooth one blank across all texts", () => {
    const source = {
      ...createCompleteContent("letter"),
      title: "About tooth 36",
      bodyText: "Restore tooth 16. Extract tooth 36.",
    };
    expect(toTemplateContent(source, context)).toMatchObject({
      title: "About tooth [[Tooth]]",
      bodyText: "Restore tooth [[Tooth 2]]. Extract tooth [[Tooth]].",
    });
  });

  it("keeps the wording of a template that was written without a patient", () => {
    const source = createCompleteContent("referral", { summary: "Has had [[Symptom]]." });
    expect(toTemplateContent(source, null).fields.summary).toBe("Has had [[Symptom]].");
  });

  it("turns the patient's details into merge fields in the title, text and sections", () => {
    const source = {
      ...createCompleteContent("letter", {
        sections: [{ heading: "Ana", text: "Born 01/01/1990" }],
      }),
      title: "About Ana Teste",
      bodyText: "CPF 11144477735",
    };
    expect(toTemplateContent(source, context)).toMatchObject({
      title: "About {{patient.name}}",
      bodyText: "CPF {{patient.taxId}}",
      fields: {
        sections: [{ heading: "{{patient.firstName}}", text: "Born {{patient.birthDate}}" }],
      },
    });
  });
});

describe("replacePatientDetails", () => {
  const zeliaContext = createLetterContext({
    patient: { name: "Zélia da Conceição Lima Dias", allergies: ["penicillin", "latex (rash)"] },
  });

  it.each([
    ["ZELIA DA CONCEICAO  LIMA DIAS came.", "{{patient.name}} came."],
    ["Zélia Dias came.", "{{patient.name}} came."],
    ["Zélia's pain", "{{patient.firstName}}'s pain"],
    ["🦷 Sra. Dias, por 7 dias", "🦷 Sra. [[Surname]], por 7 dias"],
    ["Seen by Marta Lima", "Seen by {{professional.name}}"],
    ["37 years old; 137 years", "{{patient.age}} old; 137 years"],
    ["a 37-year-old, aged 37.", "a [[Age in years]]-year-old, aged [[Age in years]]."],
    ["1 de janeiro de 1990, 1/1/1990", "{{patient.birthDate}}, {{patient.birthDate}}"],
    ["Call (11) 98765-4321 or +55 11 98765 4321", "Call {{patient.phone}} or {{patient.phone}}"],
    ["Write to Ana@example.test", "Write to {{patient.email}}"],
    ["Allergic to Penicillin and latex (rash).", "Allergic to {{patient.allergies}}."],
    [`Takes ${LOSARTAN_LINE}; ${SERTRALINE_LINE}`, "Takes {{patient.medicines}}"],
    ["Still on sertraline 50 mg and Losartan.", "Still on [[Medicine]]."],
    [
      "Extraction of tooth 36; dentes 11, 21 e 22",
      "Extraction of tooth [[Tooth]]; dentes [[Tooth 2]]",
    ],
    ["Stop losartan; keep sertraline.", "Stop [[Medicine]]; keep [[Medicine 2]]."],
    ["Seen on 3 March 2026 and 04/03/2026", "Seen on [[Date]] and [[Date 2]]"],
    ["Operada em 3 de março de 2026", "Operada em [[Date]]"],
    ["Take 1-0-1 for 10 days", "Take 1-0-1 for 10 days"],
    ["{{patient.name}} for [[Dias]]\n\nINR <3.5", "{{patient.name}} for [[Dias]]\n\nINR <3.5"],
  ])("turns %j into %j", (text, expected) => {
    expect(replacePatientDetails(text, zeliaContext)).toBe(expected);
  });
});

it("starts a letter from the history with one item for each treatment", () => {
  const content = createHistoryLetterContent(
    "report",
    ["1 March: ibuprofen,\nstopped", "2 May: naproxen"],
    context,
  );
  expect(content.fields.treatments).toBe("1 March: ibuprofen, stopped\n2 May: naproxen");
});

describe.each(STARTER_TEMPLATES)("the starter template $id", ({ content }) => {
  it.each(languageSchema.options)("needs only its blanks and any finding in %s", (language) => {
    const draft = copyGeneralContent(generalContentSchema.parse(content[language]), context);
    const paths = Object.keys(validateGeneralDocument(draft, context));
    expect(paths.filter((path) => !/^blankValues\.|^fields\.outcome$/.test(path))).toEqual([]);
  });

  it.each(languageSchema.options)("loses nothing when it is saved in %s", (language) => {
    expect(toTemplateContent(content[language], null)).toEqual(content[language]);
  });

  it("has the same blanks in both languages", () => {
    expect(listBlankNames(content["pt-BR"])).toEqual(listBlankNames(content.en));
  });
});
