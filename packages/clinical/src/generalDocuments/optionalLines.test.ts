import fc from "fast-check";
import { expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { buildGeneralDocument } from "./build";
import { createEmptyContent, type GeneralContent } from "./content";
import { canBeOptional, removeEmptyOptionalLines } from "./optionalLines";
import { validateGeneralDocument, validateGeneralTemplate } from "./validate";

const context = createLetterContext();

function buildLetter(bodyText: string, changes: Partial<GeneralContent> = {}): GeneralContent {
  return {
    ...createEmptyContent("letter"),
    title: "Note",
    bodyText,
    blanks: [{ name: "Diet", type: "text", isOptional: true }],
    ...changes,
  };
}

test.each([
  "[[Diet]]",
  "  [[ diet ]] ",
  "Diet: [[Diet]]",
  "Diet:[[Diet]].",
  "- Diet (if any): [[Diet]]",
  "Obs.: [[Diet]]",
  "No. of meals: [[Diet]]",
])("the blank of %j can be optional", (line) => {
  expect(canBeOptional(buildLetter(`Rest.\n${line}\nReturn.`), "Diet")).toBe(true);
});

test.each([
  "Follow [[Diet]]",
  "[[Diet]] for a week",
  "Diet: [[Diet]] for a week",
  "Stop aspirin. Diet: [[Diet]]",
  "Stop aspirin. diet: [[Diet]]",
  "Stop aspirin; diet: [[Diet]]",
  "Take it at noon. 2nd dose: [[Diet]]",
  "Dose: 5 mg, diet: [[Diet]]",
  "2) Diet: [[Diet]]",
  "2. diet: [[Diet]]",
  "[[Dose]]: [[Diet]]",
  "{{patient.allergies}}: [[Diet]]",
  "[[Diet]]\nKeep to [[Diet]].",
])("the blank of %j cannot be optional", (bodyText) => {
  expect(validateGeneralTemplate(buildLetter(bodyText)).bodyText?.en).toContain(
    "“Diet” is optional, so it needs a line of its own",
  );
});

test.each([
  ["Rest.\nDiet: [[Diet]]\nReturn.", "Rest.\nReturn."],
  ["Rest.\n\n[[Diet]]\n\nReturn.", "Rest.\n\nReturn."],
  ["Rest.\n[[Diet]]\n\nReturn.", "Rest.\n\nReturn."],
  ["[[Diet]]\n\nReturn.", "Return."],
  ["Rest.\n\n[[Diet]]", "Rest."],
  ["Rest.\n\nFood:\n[[Diet]]\n\nReturn.", "Rest.\n\nReturn."],
  ["Rest.\nFood:\n- Lunch: [[Diet]]\n- Dinner: [[Diet]]", "Rest."],
  ["Food:\n[[Diet]]\nSport:\nWalk.", "Sport:\nWalk."],
  ["Avoid:\n[[Diet]]\nAlcohol", "Avoid:\nAlcohol"],
  ["Avoid:\n[[Diet]]\n\n- Alcohol", "Avoid:\n\n- Alcohol"],
  ["Stop aspirin. Food:\n[[Diet]]", "Stop aspirin. Food:"],
])("%j prints as %j while its blank is empty", (bodyText, text) => {
  const content = buildLetter(bodyText, { blankValues: { Diet: " \n" } });
  expect(buildGeneralDocument(content, context).blocks).toMatchObject([{ text }]);
});

test("a plan's procedure cannot be optional", () => {
  const fields = { rows: [{ teeth: "", procedure: "[[Diet]]", fee: "" }] };
  expect(canBeOptional(buildLetter("", { kind: "dental-plan", fields }), "Diet")).toBe(false);
});

test("a filled optional blank prints with its label", () => {
  const content = buildLetter("Diet: [[Diet]]", { blankValues: { diet: "soft" } });
  expect(buildGeneralDocument(content, context).blocks).toMatchObject([{ text: "Diet: soft" }]);
});

test("a letter is not satisfied by a heading whose only line will not print", () => {
  const content = buildLetter("Food:\n[[Diet]]");
  expect(Object.keys(validateGeneralDocument(content, context))).toEqual(["bodyText"]);
});

const SECTION_FIELDS = { sections: [{ heading: "Food", style: "bullets", text: "[[Diet]]" }] };

test("a section with only an empty optional blank does not print", () => {
  const content = buildLetter("Rest.", { fields: SECTION_FIELDS });
  expect(buildGeneralDocument(content, context).blocks).toMatchObject([{ text: "Rest." }]);
});

test("a section with only an empty optional blank does not block issue", () => {
  const content = buildLetter("Rest.", { fields: SECTION_FIELDS });
  expect(validateGeneralDocument(content, context)).toEqual({});
});

test("a required field is not satisfied by a line that will not print", () => {
  const content = buildLetter("", {
    kind: "aftercare",
    fields: { procedure: "Biopsy", instructions: "[[Diet]]" },
  });
  expect(Object.keys(validateGeneralDocument(content, context))).toEqual(["fields.instructions"]);
});

test("no line but a heading is ever removed with an optional one", () => {
  const optionalLines = ["[[Diet]]", "Diet: [[Diet]]"];
  const otherLines = ["Rest.", "Dose: [[Dose]]", "Eat [[Diet]] now", "Diet: soft", "Rest. Diet:"];
  fc.assert(
    fc.property(fc.array(fc.constantFrom("", ...optionalLines, ...otherLines)), (lines) => {
      const { bodyText } = removeEmptyOptionalLines(buildLetter(lines.join("\n")));
      expect(bodyText.split("\n").filter(Boolean)).toEqual(
        lines.filter((line) => otherLines.includes(line)),
      );
    }),
  );
});
