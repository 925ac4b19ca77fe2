import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatNumber, languageSchema } from "../common";
import type { BlankDefinition, BlankType } from "./blankDefinition";
import { findBlankValueProblem, formatBlankValue } from "./blankValues";

function defineBlank(type: BlankType): BlankDefinition {
  return { name: "Value", type, options: ["Intermediário", "High"] };
}

test.each<[BlankType, string, string, string]>([
  ["text", "  twice\n a  day ", "twice a day", "twice a day"],
  ["paragraph", "One\n\n  Two\n", "One\n\n  Two", "One\n\n  Two"],
  ["number", "1,5", "1.5", "1,5"],
  ["number", " 1.50 ", "1.50", "1,50"],
  ["number", "0,125", "0.125", "0,125"],
  ["number", ",5", "0.5", "0,5"],
  ["number", "03", "3", "3"],
  ["number", "0", "0", "0"],
  ["number", "− 2,5", "-2.5", "-2,5"],
  ["number", "2019", "2019", "2019"],
  ["number", "1.234,5", "1,234.5", "1.234,5"],
  ["number", "150 000", "150,000", "150.000"],
  ["date", "2027-01-31", "31 January 2027", "31 de janeiro de 2027"],
  ["date", " 3/4/2027", "3 April 2027", "3 de abril de 2027"],
  ["choice", " intermediario", "Intermediário", "Intermediário"],
  ["teeth", "37,36 36", "36, 37", "36, 37"],
  ["teeth", "dentes 38 e 48", "38, 48", "38, 48"],
])("a %s typed as %j prints as %j or %j", (type, value, ...expectedTexts) => {
  const texts = languageSchema.options.map((language) =>
    formatBlankValue(defineBlank(type), value, language),
  );
  expect(texts).toEqual(expectedTexts);
});

test.each<[BlankType, string, string]>([
  ["text", "a".repeat(201), "at most 200 characters"],
  ["number", "1.234", "Write 1234, or 1.2340 for decimals"],
  ["number", "12 mg", "with no unit"],
  ["number", "7-10", "is not a number"],
  ["number", "1e3", "is not a number"],
  ["date", "2027-02-30", "is not a date"],
  ["date", "01/31/2027", "is not a date"],
  ["date", "3/4/27", "is not a date"],
  ["choice", "Low", "Choose one of: Intermediário; High"],
  ["teeth", "36, 39", "not a list of FDI teeth"],
  ["teeth", "Tooth 36, distal root", "not a list of FDI teeth"],
  ["teeth", "teeth", "not a list of FDI teeth"],
])("a %s typed as %j is refused with its cause", (type, value, expectedMessage) => {
  expect(findBlankValueProblem(defineBlank(type), value)?.en).toContain(expectedMessage);
});

describe("a text blank that is named after a tooth", () => {
  test.each([
    ["Tooth", "78", "78"],
    ["Teeth", "36 and 49", "49"],
    ["Dente 2", "dente 368", "368"],
  ])("%s refuses %j, naming the number that is no tooth", (name, value, expectedNumber) => {
    expect(findBlankValueProblem({ name, type: "text" }, value)?.en).toContain(
      `no tooth ${expectedNumber} `,
    );
  });

  test.each(["38", "37 e 38", "36, distal root", "11-13", "supernumerary 19"])(
    "takes %j",
    (value) => {
      expect(findBlankValueProblem({ name: "Tooth", type: "text" }, value)).toBeNull();
    },
  );
});

test("a text blank of another name takes any number", () => {
  expect(findBlankValueProblem({ name: "Room", type: "text" }, "78")).toBeNull();
});

describe("a choice whose options differ by an accent", () => {
  const blank: BlankDefinition = { name: "Parentesco", type: "choice", options: ["Avó", "Avô"] };

  test("prints the option with the same accent", () => {
    expect(formatBlankValue(blank, "avô", "pt-BR")).toBe("Avô");
  });

  test("refuses a value with no accent", () => {
    expect(findBlankValueProblem(blank, "avo")?.en).toContain("Choose one of: Avó; Avô");
  });
});

describe("days of leave", () => {
  const blank: BlankDefinition = { name: "Days", type: "number", role: "leaveDays" };

  test("may be typed with their unit", () => {
    expect(formatBlankValue(blank, "15 dias", "en")).toBe("15");
  });

  test.each(["0", "366", "1,5", "-3"])("cannot be %s", (value) => {
    expect(findBlankValueProblem(blank, value)?.en).toBe(
      "Days of leave must be between 1 and 365.",
    );
  });
});

test("a number in either notation keeps its value in the other", () => {
  const languages = fc.constantFrom(...languageSchema.options);
  fc.assert(
    fc.property(fc.nat(999_999_999), languages, languages, (cents, typedIn, printedIn) => {
      const typedText = formatNumber(cents / 100, typedIn, 2);
      expect(formatBlankValue(defineBlank("number"), typedText, printedIn)).toBe(
        formatNumber(cents / 100, printedIn, 2),
      );
    }),
  );
});
