import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import { localizeFieldErrors } from "../common";
import { documentKindSchema, type DocumentKind, type FieldValues } from "./content";
import { createInitialContent } from "./copyContent";
import { validateGeneralDocument, validateGeneralTemplate } from "./validate";

const context = createLetterContext();

function validateFields(kind: DocumentKind, fields: FieldValues = {}) {
  const errors = validateGeneralDocument(createCompleteContent(kind, fields), context);
  return localizeFieldErrors(errors, "en");
}

it.each(documentKindSchema.options)("accepts a complete %s", (kind) => {
  expect(validateFields(kind)).toEqual({});
});

it.each<[DocumentKind, string[]]>([
  ["letter", ["bodyText", "title"]],
  ["attendance", []],
  ["companion", ["fields.companion"]],
  ["referral", ["fields.question", "fields.specialty"]],
  ["referral-reply", ["fields.findings"]],
  ["consultation-request", ["fields.procedure", "fields.questions"]],
  ["report", ["fields.history"]],
  ["insurer-letter", ["fields.item", "fields.justification"]],
  ["fitness", ["fields.activity", "fields.outcome"]],
  ["consent", ["fields.procedure", "fields.risks"]],
  ["aftercare", ["fields.instructions", "fields.procedure"]],
  ["dental-plan", ["fields.rows"]],
  ["travel-letter", ["fields.destination"]],
])("asks a new %s for %j", (kind, expectedPaths) => {
  const errors = validateGeneralDocument(createInitialContent(kind, context), context);
  expect(Object.keys(errors).sort()).toEqual(expectedPaths);
});

describe("dates and times", () => {
  it("refuses a departure before the arrival, beside the departure", () => {
    expect(validateFields("attendance", { arrival: "10:30", departure: "09:15" })).toEqual({
      "fields.departure": "Departure must be after 10:30.",
    });
  });

  it("compares times typed without a leading zero by the clock", () => {
    expect(validateFields("attendance", { arrival: "9h15", departure: "10:30" })).toEqual({});
  });

  it("refuses an attendance dated tomorrow, beside the date", () => {
    expect(validateFields("attendance", { date: "2027-01-08" })).toEqual({
      "fields.date": "This date cannot be in the future.",
    });
  });

  it.each<[DocumentKind, FieldValues, string]>([
    ["attendance", { date: "2027-02-30" }, "fields.date"],
    ["attendance", { arrival: "25:00" }, "fields.arrival"],
    ["attendance", { departure: "" }, "fields.departure"],
    ["aftercare", { reviewDate: "2027-01-06" }, "fields.reviewDate"],
    ["travel-letter", { returnDate: "2027-01-31" }, "fields.returnDate"],
  ])("refuses a %s with %j", (kind, fields, expectedPath) => {
    expect(Object.keys(validateFields(kind, fields))).toEqual([expectedPath]);
  });

  it("refuses both exact times and a part of the day", () => {
    expect(validateFields("attendance", { partOfDay: "morning" })).toHaveProperty([
      "fields.partOfDay",
    ]);
  });
});

describe("placeholders", () => {
  it("names an unknown field and an unfilled blank", () => {
    expect(validateFields("referral", { summary: "{{patient.nmae}}, tooth [[Tooth]]" })).toEqual({
      "fields.summary": "{{patient.nmae}} is not a merge field.",
      "blankValues.Tooth": "Fill in the blank “Tooth”.",
    });
  });

  it("refuses only the misspelt merge field in a template", () => {
    const content = createCompleteContent("referral", {
      summary: "{{patient.taxId}} [[Tooth]] {{oops}}",
    });
    expect(localizeFieldErrors(validateGeneralTemplate(content), "en")).toEqual({
      "fields.summary": "{{oops}} is not a merge field.",
    });
  });

  it("refuses more than 100 blanks with one message", () => {
    const summary = Array.from({ length: 101 }, (_value, index) => `[[Blank ${index}]]`).join(" ");
    expect(validateFields("referral", { summary })).toEqual({
      fields: "Use at most 100 different blanks.",
    });
  });

  it("checks the text inside rows", () => {
    const errors = validateFields("letter", { sections: [{ heading: "{{oops}}", text: "Text" }] });
    expect(errors).toEqual({ "fields.sections.0.heading": "{{oops}} is not a merge field." });
  });
});

describe("values from the API", () => {
  it("names every unknown key", () => {
    const errors = validateFields("referral", {
      speciality: "Cardiology",
      ["constructor" as string]: "x",
    });
    expect(errors.fields).toContain("no field “speciality”, “constructor”");
  });

  it.each<[DocumentKind, FieldValues, string]>([
    ["referral", { summary: ["a", "b"] }, "“summary” must be text"],
    ["referral", { allergies: "penicillin" }, "“allergies” must be true or false"],
    ["referral", { medicines: "Losartan" }, "“medicines” must be true, false or a list"],
    ["referral", { urgency: "asap" }, "“asap” is not a choice for urgency"],
    ["referral", { specialty: "x".repeat(201) }, "at most 200 characters"],
    ["dental-plan", { rows: [{ tooth: "36", procedure: "Crown", fee: "1" }] }, "no column “tooth”"],
    ["letter", { sections: [{ style: "table", text: "a" }] }, "must be text, bullets or numbers"],
  ])("refuses a %s with %j", (kind, fields, expectedMessage) => {
    expect(Object.values(validateFields(kind, fields))).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it("refuses a patient's signature on anything but a consent", () => {
    const content = { ...createCompleteContent("aftercare"), patientSignature: "M0,0L9,9" };
    expect(Object.keys(validateGeneralDocument(content, context))).toEqual(["patientSignature"]);
  });
});

describe("dependent fields", () => {
  it("needs the restrictions of a restricted finding", () => {
    expect(Object.keys(validateFields("fitness", { restrictions: "" }))).toEqual([
      "fields.restrictions",
    ]);
  });

  it("refuses restrictions that a finding of fit would leave unprinted", () => {
    expect(validateFields("fitness", { outcome: "fit" })).toEqual({
      "fields.restrictions": "Clear this, or change “Conclusion”.",
    });
  });

  it.each([
    "attendance",
    "companion",
    "report",
    "insurer-letter",
    "fitness",
    "travel-letter",
  ] as const)("needs the patient's agreement for a diagnosis on a %s", (kind) => {
    const content = { ...createCompleteContent(kind), diagnosisConsent: false };
    expect(Object.keys(validateGeneralDocument(content, context))).toEqual(["diagnosisConsent"]);
  });
});

describe("plan rows", () => {
  it("puts each error beside its cell", () => {
    const errors = validateFields("dental-plan", {
      rows: [{ teeth: "36, 19", procedure: "", fee: "1.234" }],
    });
    expect(errors).toEqual({
      "fields.rows.0.teeth": expect.stringContaining("“19”"),
      "fields.rows.0.procedure": "Name the procedure.",
      "fields.rows.0.fee": expect.stringContaining("“1.234”"),
    });
  });

  it("ignores a row that was added and left empty", () => {
    expect(
      validateFields("dental-plan", { rows: [{ procedure: "Crown", fee: "900" }, {}] }),
    ).toEqual({});
  });
});
