import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { listNestedTexts, localizeFieldErrors, proseSchema, type FieldErrors } from "../common";
import { createIssuance, formatFooterText, formatTaxId } from "../printouts";
import { formatPrintoutText } from "../recordExport";
import { documentBodySchema, type DocumentBody } from "./body";
import { normalizeBody } from "./bodyTransforms";
import { buildDocumentPrintout, validateDocumentBody } from "./documentContent";
import { prescriptionItemSchema } from "./items";

const context = createLetterContext();

function buildLetter(bodyText: string, blankValues = {}): DocumentBody {
  return normalizeBody({ type: "other", title: "Letter", bodyText, blankValues });
}

function buildPrescription(item: object): DocumentBody {
  const fields = {
    drugName: "Levothyroxine",
    dose: "1 tablet",
    frequency: "3 times a day",
    ...item,
  };
  return normalizeBody({
    type: "prescription",
    prescriptionItems: [prescriptionItemSchema.parse(fields)],
  });
}

function getEnglishErrors(body: DocumentBody, printContext = context): FieldErrors {
  return localizeFieldErrors(validateDocumentBody(body, printContext), "en");
}

function getPrintedText(body: DocumentBody, printContext = context): string {
  const { blocks } = buildDocumentPrintout(body, printContext);
  return listNestedTexts(blocks)
    .map(({ text }) => text)
    .join("\n");
}

describe("a damaged blank or merge field", () => {
  test.each([
    "[[Adjustment]",
    "[Weeks]]",
    "[[ ]]",
    "[[]]",
    "[[Weeks",
    "Weeks]]",
    "[[Weeks] ]",
    "[ [Weeks]]",
    "[[2nd dose]",
    "{{ patient.name }",
    "{Patient.Name}}",
    "{{name",
  ])("%s is refused and quoted", (placeholder) => {
    const errors = getEnglishErrors(buildLetter(`Return in ${placeholder}`));
    expect(errors.bodyText).toContain(`${placeholder} needs`);
  });

  test("in an item is refused", () => {
    const errors = validateDocumentBody(buildPrescription({ instructions: "[Weeks]]" }), context);
    expect(Object.keys(errors)).toEqual(["prescriptionItems.0.instructions"]);
  });

  test("two that balance each other are refused", () => {
    const errors = getEnglishErrors(buildLetter("[[Adjustment] for [Weeks]]"));
    expect(errors.bodyText).toMatch(/\[\[Adjustment\] needs.*\[Weeks\]\] needs/);
  });

  test.each([
    "[sic]",
    "[1][2]",
    "[see [1]]",
    "[[18F]FDG]",
    "[ ] Yes [ ] No",
    "{a, b}",
    "[[[Weeks]] weeks]",
  ])("the ordinary brackets of %s pass", (text) => {
    expect(validateDocumentBody(buildLetter(text, { Weeks: "2" }), context)).toEqual({});
  });
});

describe("text pasted from a word processor", () => {
  test.each([
    ["\uF0B7\tRest", "•\tRest"],
    ["\uF0D8\tRest\u000B\uF0FC Drink", "•\tRest\n• Drink"],
    ["Call \u202D+55 11 98765\u20114321\u202C", "Call +55 11 98765-4321"],
    ["Rest\u000BDrink", "Rest\nDrink"],
    ["1\u001E2 tablets", "1-2 tablets"],
    ["1\u00AD2 tablets", "1-2 tablets"],
    ["amoxi\u001Fcillin", "amoxicillin"],
  ])("%j is stored as %j", (text, expected) => {
    expect(documentBodySchema.parse(buildLetter(text)).bodyText).toBe(expected);
  });

  test("stored text is stable when it is saved again", () => {
    const unit = fc.constantFrom(..."1e\u0301\u00AD\u001F\u001E\v\r\n\uF0B7 ");
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const storedText = proseSchema.parse(text);
        expect(proseSchema.parse(storedText)).toBe(storedText);
      }),
    );
  });

  test("a draft that was stored uncleaned prints plain characters", () => {
    expect(getPrintedText(buildLetter("1\u001E2 tablets"))).toContain("1-2 tablets");
  });

  test.each(["\uF06D", "\uF0D8", "\u0007", "\u009F", "\u202E", "\uFFFD", "\u{F0000}"])(
    "%j blocks issue, and the message shows where",
    (character) => {
      const errors = getEnglishErrors(buildLetter(`Take 50 ${character}g daily`));
      expect(errors.bodyText).toContain("“Take 50 ▯g daily”");
    },
  );

  test.each(["👩\u200D⚕\uFE0F", "می\u200Cخواهم"])("the joiners of %s are printable", (text) => {
    const body = documentBodySchema.parse(buildLetter(text));
    expect(validateDocumentBody(body, context)).toEqual({});
    expect(getPrintedText(body)).toContain(text);
  });

  test("an unprintable character in an item is reported at its field", () => {
    const errors = validateDocumentBody(buildPrescription({ strength: "50 \uF06Dg" }), context);
    expect(Object.keys(errors)).toEqual(["prescriptionItems.0.strength"]);
  });

  test("an unprintable character from the patient's record blocks issue", () => {
    const patientContext = createLetterContext({ patient: { allergies: ["\uF062-lactams"] } });
    const errors = getEnglishErrors(buildLetter("{{patient.allergies}}"), patientContext);
    expect(errors.printout).toContain("▯-lactams");
  });

  test("an unprintable character that does not print blocks nothing", () => {
    expect(validateDocumentBody(buildLetter("Rest.", { Removed: "\uF06D" }), context)).toEqual({});
  });
});

describe("a right-to-left value", () => {
  const NAME = "محمد علي";
  const arabicContext = createLetterContext({ patient: { name: NAME } });

  test("is isolated as a dose", () => {
    expect(getPrintedText(buildPrescription({ dose: "حبة" }))).toContain(
      "\u2068حبة\u2069 · 3 times",
    );
  });

  test.each([
    ["{{patient.name}}", NAME],
    ["{{patient.firstName}}", "محمد"],
    ["[[Dose]]", "2 حبة"],
  ])("is isolated as %s", (placeholder, value) => {
    const letter = buildLetter(`${placeholder}, 3 days`, { Dose: "2 حبة" });
    expect(getPrintedText(letter, arabicContext)).toContain(`\n\u2068${value}\u2069, 3 days`);
  });

  test("has no isolates in the plain text that FHIR carries", () => {
    const printout = buildDocumentPrintout(buildLetter("For {{patient.name}}."), arabicContext);
    expect(formatPrintoutText(printout)).toContain(`For ${NAME}.`);
  });

  test("is isolated from the code in the footer", () => {
    const printout = buildDocumentPrintout(buildLetter("Rest."), arabicContext);
    const issuance = createIssuance({
      code: "23ABCD45",
      date: context.today,
      time: "10:00",
      publicUrl: "https://rubrica.example",
      language: "en",
    });
    expect(formatFooterText({ ...printout, issuance })).toBe(`\u2068${NAME}\u2069 · 23ABCD45`);
  });
});

describe("a tax ID", () => {
  test.each(["11144477735", "111 444 777 35", "CPF: 111444777-35"])(
    "%j prints as a CPF",
    (taxId) => {
      const printout = buildDocumentPrintout(
        buildLetter("{{patient.taxId}}"),
        createLetterContext({ patient: { taxId } }),
      );
      expect(printout.patient.details.at(-1)?.value).toBe("111.444.777-35");
      expect(printout.blocks).toMatchObject([{ text: "111.444.777-35" }]);
    },
  );

  test.each(["44051401359", "AB 123456 C"])("%j of another country prints as typed", (taxId) => {
    expect(formatTaxId(taxId, "en")).toBe(taxId);
  });
});
