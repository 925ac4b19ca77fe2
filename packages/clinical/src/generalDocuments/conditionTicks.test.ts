import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import {
  ASTHMA,
  HYPERTENSION,
  PRIVATE_DEPRESSION,
  PROSTHESIS,
  RESOLVED_PNEUMONIA,
} from "../../../../test/support/letterHistory";
import type { Condition } from "../conditions";
import { createConditionValues } from "./conditionTicks";
import { documentKindSchema, type DocumentKind, type FieldValues } from "./content";
import { copyGeneralContent, toTemplateContent } from "./copyContent";
import { createCorrectionFields, pinHistoryTicks } from "./historyFields";
import { validateGeneralDocument } from "./validate";

const CONDITIONS = [HYPERTENSION, PROSTHESIS, RESOLVED_PNEUMONIA, PRIVATE_DEPRESSION];
const NAME_PATTERN = /Hypertension|Mitral prosthesis|Pneumonia|Depression|Asthma/g;
const context = createLetterContext({ conditions: CONDITIONS });

function listPrintedNames(
  fields: FieldValues,
  conditions = CONDITIONS,
  kind: DocumentKind = "referral",
): string[] {
  const text = printContent(
    createCompleteContent(kind, fields),
    createLetterContext({ conditions }),
  );
  return text.match(NAME_PATTERN) ?? [];
}

function findProblem(fields: FieldValues, conditions: Condition[] | undefined): string | undefined {
  const content = createCompleteContent("referral", fields);
  return validateGeneralDocument(content, createLetterContext({ conditions }))["fields.conditions"]
    ?.en;
}

describe("a new letter", () => {
  it.each(["referral", "referral-reply", "consultation-request"] as const)(
    "of kind %s prints the active conditions and past procedures",
    (kind) => {
      expect(listPrintedNames({}, CONDITIONS, kind)).toEqual(["Hypertension", "Mitral prosthesis"]);
    },
  );

  it.each(["report", "insurer-letter", "travel-letter"] as const)(
    "of kind %s prints none",
    (kind) => {
      expect(listPrintedNames({}, CONDITIONS, kind)).toEqual([]);
    },
  );

  it.each([
    [
      "en",
      "Conditions\nHypertension (I10), since 2012\nlist\nPast procedures\nMitral prosthesis, March 2015",
    ],
    [
      "pt-BR",
      "Condições clínicas\nHypertension (I10), desde 2012\nlist\nProcedimentos anteriores\nMitral prosthesis, março de 2015",
    ],
  ] as const)("words them in %s", (documentLanguage, expectedText) => {
    const languageContext = createLetterContext({
      conditions: CONDITIONS,
      professional: { documentLanguage },
    });
    expect(printContent(createCompleteContent("referral"), languageContext)).toContain(
      expectedText,
    );
  });

  it.each(documentKindSchema.options)("of kind %s gives no hint of a private condition", (kind) => {
    const content = createCompleteContent(kind);
    expect(printContent(content, createLetterContext({ conditions: [PRIVATE_DEPRESSION] }))).toBe(
      printContent(content, createLetterContext({ conditions: [] })),
    );
  });
});

describe("stored ticks", () => {
  const fields = createConditionValues([HYPERTENSION, PRIVATE_DEPRESSION], CONDITIONS);

  it("print a private condition that was ticked by hand", () => {
    expect(listPrintedNames(fields)).toEqual(["Hypertension", "Depression"]);
  });

  it("drop a condition that became private", () => {
    expect(listPrintedNames(fields, [{ ...HYPERTENSION, isPrivate: true }])).toEqual([]);
  });

  it("say that a condition was resolved meanwhile", () => {
    const laterContext = createLetterContext({
      conditions: [{ ...HYPERTENSION, status: "resolved" }],
    });
    expect(printContent(createCompleteContent("referral", fields), laterContext)).toContain(
      "Hypertension (I10), since 2012, resolved",
    );
  });

  it("block nothing while the record is the same", () => {
    expect(findProblem(fields, CONDITIONS)).toBeUndefined();
  });

  it("block nothing while the conditions are not loaded", () => {
    expect(findProblem(fields, undefined)).toBeUndefined();
  });

  it("block issue once a condition is added", () => {
    expect(findProblem(fields, [...CONDITIONS, ASTHMA])).toMatch(/Not ticked: Asthma\.$/);
  });

  it("block issue once a ticked condition is removed", () => {
    expect(findProblem(fields, [PROSTHESIS])).toMatch(/no longer in the patient's record/);
  });

  it("are not copied into a duplicate", () => {
    const copy = copyGeneralContent(createCompleteContent("referral", fields), context);
    expect(listPrintedNames(copy.fields)).toEqual(["Hypertension", "Mitral prosthesis"]);
  });

  it("are not copied into a template", () => {
    expect(toTemplateContent(createCompleteContent("referral", fields))).toEqual(
      toTemplateContent(createCompleteContent("referral")),
    );
  });

  it("print exactly what was ticked, also once they are pinned", () => {
    fc.assert(
      fc.property(fc.subarray(CONDITIONS), (tickedConditions) => {
        const content = createCompleteContent(
          "report",
          createConditionValues(tickedConditions, CONDITIONS),
        );
        expect(
          listPrintedNames(pinHistoryTicks(content, context), CONDITIONS, "report").sort(),
        ).toEqual(tickedConditions.map(({ name }) => name).sort());
      }),
    );
  });
});

it("the correction of a letter that printed no condition gains none", () => {
  expect(listPrintedNames(createCorrectionFields(createCompleteContent("referral")))).toEqual([]);
});

describe("{{patient.conditions}}", () => {
  function createContent(kind: DocumentKind, fields: FieldValues = {}) {
    return { ...createCompleteContent(kind, fields), bodyText: "Has {{ Patient.Conditions }}." };
  }

  it("merges the active ones that are not private", () => {
    expect(printContent(createContent("letter"), context)).toContain(
      "Has Hypertension (I10), since 2012; Mitral prosthesis, March 2015.",
    );
  });

  it("follows the ticks, but for a private one", () => {
    const fields = createConditionValues([RESOLVED_PNEUMONIA, PRIVATE_DEPRESSION], CONDITIONS);
    expect(printContent(createContent("referral", fields), context)).toContain(
      "Has Pneumonia, resolved.",
    );
  });

  it.each<[string, DocumentKind, Condition[] | undefined, RegExp]>([
    ["none is on record", "letter", [], /has no condition to print/],
    ["the only one is private", "letter", [PRIVATE_DEPRESSION], /has no condition to print/],
    ["none is ticked", "report", CONDITIONS, /has no condition to print/],
    ["they are not loaded", "letter", undefined, /until the patient's history has loaded/],
  ])("blocks issue when %s", (_situation, kind, conditions, expectedMessage) => {
    const errors = validateGeneralDocument(
      createContent(kind),
      createLetterContext({ conditions }),
    );
    expect(errors.bodyText?.en).toMatch(expectedMessage);
  });
});
