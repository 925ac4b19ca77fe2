import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import { languageSchema } from "../common";
import { generalContentSchema, type DocumentKind } from "./content";
import {
  copyGeneralContent,
  createHistoryLetterContent,
  createInitialContent,
  toTemplateContent,
} from "./copyContent";
import { STARTER_BLANK_NAMES, STARTER_TEMPLATES } from "./starterTemplates";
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
    ["fitness", ["activity"]],
    ["insurer-letter", ["item", "insurer", "justification", "risk"]],
  ])("keeps of a patient's %s only %j", (kind, expectedKeys) => {
    expect(Object.keys(toTemplateContent(createCompleteContent(kind)).fields)).toEqual(
      expectedKeys,
    );
  });

  it("keeps a plan's procedures and fees, but not its teeth", () => {
    expect(toTemplateContent(createCompleteContent("dental-plan")).fields.rows).toContainEqual({
      teeth: "",
      procedure: "Crown",
      fee: "1.234,50",
    });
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
    expect(toTemplateContent(content[language])).toEqual(content[language]);
  });

  it("has the same blanks in both languages", () => {
    const expectedNames = listBlankNames(content.en).map(
      (name) => STARTER_BLANK_NAMES.find(({ en }) => en === name)?.["pt-BR"],
    );
    expect(listBlankNames(content["pt-BR"])).toEqual(expectedNames);
  });
});
