import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  createLetterContext,
  LOSARTAN_LINE,
  SERTRALINE_LINE,
} from "../../../../test/support/generalDocuments";
import { findMergeProblem, listBlankNamesInTexts, resolveMergeFields } from "./mergeFields";

const context = createLetterContext();
const SYMBOL_TEXT = "Proceed if INR <3.5 & platelets >50; dose <half usual. Fee R$ 200";

const trickyTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom("{{today}}", "{{patient.name}}", "[[Note]]", "$&", "$1", "$$", "{", "]"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  ),
});

describe("resolveMergeFields", () => {
  it.each([
    ["{{patient.name}}", "Ana Teste"],
    ["{{patient.firstName}}", "Ana"],
    ["{{patient.age}}", "37 years"],
    ["{{patient.birthDate}}", "1 January 1990"],
    ["{{patient.taxId}}", "111.444.777-35"],
    ["{{patient.allergies}}", "penicillin"],
    ["{{patient.medicines}}", `${LOSARTAN_LINE}; ${SERTRALINE_LINE}`],
    ["{{professional.name}}", "Marta Lima"],
    ["{{professional.registration}}", "CRM-SP 123456"],
    ["{{today}}", "7 January 2027"],
    ["{{ Patient.Name }}", "Ana Teste"],
  ])("merges %s", (text, expected) => {
    expect(resolveMergeFields(text, {}, context)).toBe(expected);
  });

  it("gives an infant's age in months and days", () => {
    const infantContext = createLetterContext({ patient: { birthDate: "2026-10-20" } });
    expect(resolveMergeFields("{{patient.age}}", {}, infantContext)).toBe("2 months 18 days");
  });

  it("merges in the document language", () => {
    const portugueseContext = createLetterContext({ professional: { documentLanguage: "pt-BR" } });
    expect(resolveMergeFields("{{patient.age}}, {{today}}", {}, portugueseContext)).toBe(
      "37 anos, 7 de janeiro de 2027",
    );
  });

  it("keeps symbols as typed, also through a blank", () => {
    expect(resolveMergeFields(`${SYMBOL_TEXT} [[Note]]`, { Note: SYMBOL_TEXT }, context)).toBe(
      `${SYMBOL_TEXT} ${SYMBOL_TEXT}`,
    );
  });

  it("leaves text without placeholders unchanged", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        fc.pre(!text.includes("{{") && !text.includes("[["));
        expect(resolveMergeFields(text, {}, context)).toBe(text);
      }),
    );
  });

  it("never merges a merged value again", () => {
    fc.assert(
      fc.property(trickyTextArbitrary, trickyTextArbitrary, (name, note) => {
        const namedContext = createLetterContext({ patient: { name } });
        expect(
          resolveMergeFields("{{patient.name}}|[[Note]]", { Note: `<${note}>` }, namedContext),
        ).toBe(`${name}|<${note}>`);
      }),
    );
  });

  it("does not expand text past the prose limit", () => {
    const text = "{{patient.medicines}}".repeat(900);
    expect(resolveMergeFields(text, {}, context)).toBe(text);
  });

  it("fills every spelling of a blank with one answer", () => {
    expect(resolveMergeFields("[[Tooth]] and [[ tooth ]]", { Tooth: "36" }, context)).toBe(
      "36 and 36",
    );
  });
});

describe("listBlankNamesInTexts", () => {
  it("lists each blank once, in order of first use", () => {
    expect(listBlankNamesInTexts(["[[Tooth]] [[Side]]", "[[tooth]] [[ ]]"])).toEqual([
      "Tooth",
      "Side",
    ]);
  });
});

describe("findMergeProblem", () => {
  it("accepts known fields and filled blanks", () => {
    expect(findMergeProblem("{{today}} [[Tooth]] {a} [1]", { Tooth: "36" }, context)).toBeNull();
  });

  it("names every unknown field and unfilled blank", () => {
    expect(
      findMergeProblem("{{patient.nmae}} [[Tooth]] {{x}} [[Side]]", { Side: " " }, context)?.en,
    ).toBe(
      "{{patient.nmae}} is not a merge field. {{x}} is not a merge field. Fill in the blank “Tooth”. Fill in the blank “Side”.",
    );
  });

  it("names a field that the record has no value for", () => {
    const contextWithoutTaxId = createLetterContext({ patient: { taxId: null } });
    expect(findMergeProblem("{{patient.taxId}}", {}, contextWithoutTaxId)?.en).toBe(
      "Nothing is on record for {{patient.taxId}}.",
    );
  });

  it.each(["{{patient.name}", "{patient.name}", "{{today", "patient.age}}"])(
    "names the half-deleted field %s",
    (text) => {
      expect(findMergeProblem(`Dear ${text},`, {}, context)?.en).toBe(
        `${text} needs two braces on each side.`,
      );
    },
  );

  it("does not read object properties as values", () => {
    expect(findMergeProblem("{{constructor}} [[toString]]", {}, context)?.en).toBe(
      "{{constructor}} is not a merge field. Fill in the blank “toString”.",
    );
  });

  it("refuses merge fields that expand past the prose limit", () => {
    expect(findMergeProblem("{{patient.medicines}}".repeat(900), {}, context)?.en).toContain(
      "20,000",
    );
  });
});
