import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  canInsertOptionalBlank,
  formatInsertedBlank,
  removeBlank,
  replaceBlank,
  setBlankValue,
  suggestBlankName,
} from "./blankEdits";
import { createEmptyContent, type GeneralContent } from "./content";
import { canBeOptional } from "./optionalLines";

function buildLetter(values: Partial<GeneralContent>): GeneralContent {
  return { ...createEmptyContent("letter"), ...values };
}

describe("replaceBlank", () => {
  it("renames every spelling of the blank, in every text", () => {
    const letter = buildLetter({
      title: "Care of the [[Região]]",
      bodyText: "[[ regiao ]] and [[Região 2]] of {{patient.name}}",
      fields: { sections: [{ heading: "Site", style: "text", text: "[[REGIÃO]]" }] },
    });

    expect(replaceBlank(letter, "Região", { name: "Site", type: "text" })).toMatchObject({
      title: "Care of the [[Site]]",
      bodyText: "[[Site]] and [[Região 2]] of {{patient.name}}",
      fields: { sections: [{ text: "[[Site]]" }] },
    });
  });

  it("writes a name with a dollar sign as it was typed", () => {
    const letter = buildLetter({ bodyText: "[[Fee]]" });
    const { bodyText } = replaceBlank(letter, "Fee", { name: "R$& $1", type: "number" });
    expect(bodyText).toBe("[[R$& $1]]");
  });

  it("moves the value to the new name", () => {
    const letter = buildLetter({ bodyText: "[[Days]]", blankValues: { days: "3", Side: "left" } });
    const { blankValues } = replaceBlank(letter, "Days", { name: "Weeks", type: "number" });
    expect(blankValues).toEqual({ Weeks: "3", Side: "left" });
  });

  it.each([
    ["text", "01/03/2027"],
    ["date", "2027-03-01"],
  ] as const)("passes a picked date to a %s blank as %s", (type, expectedValue) => {
    const letter = buildLetter({
      bodyText: "[[Return]]",
      blanks: [{ name: "Return", type: "date" }],
      blankValues: { Return: "2027-03-01" },
    });

    const { blankValues } = replaceBlank(letter, "Return", { name: "Return", type });

    expect(blankValues).toEqual({ Return: expectedValue });
  });

  it("takes neither the definition nor the value of a deleted blank with the new name", () => {
    const letter = buildLetter({
      bodyText: "[[Days]]",
      blanks: [{ name: "Weeks", type: "date" }],
      blankValues: { Weeks: "2027-03-01" },
    });

    const { blanks, blankValues } = replaceBlank(letter, "Days", { name: "weeks", type: "number" });

    expect({ blanks, blankValues }).toEqual({
      blanks: [{ name: "weeks", type: "number" }],
      blankValues: {},
    });
  });
});

describe("removeBlank", () => {
  it.each([
    ["Rest for [[Days]] days.", "Rest for days."],
    ["First\nDays: [[days]]\nLast", "First\nLast"],
    ["[[Days]] of [[Reason]] for {{patient.name}}", " of [[Reason]] for {{patient.name}}"],
  ])("turns %j into %j", (bodyText, expectedText) => {
    expect(removeBlank(buildLetter({ bodyText }), "Days").bodyText).toBe(expectedText);
  });

  it("keeps the line, definition and value of another optional blank", () => {
    const note = { name: "Note", type: "text", isOptional: true } as const;
    const letter = buildLetter({
      bodyText: "Days: [[Days]]\nNote: [[Note]]",
      blanks: [{ name: "Days", type: "number" }, note],
      blankValues: { Days: "3", Note: "" },
    });

    expect(removeBlank(letter, "Days")).toEqual({
      title: "",
      bodyText: "Note: [[Note]]",
      fields: {},
      blanks: [note],
      blankValues: { Note: "" },
    });
  });
});

it("clears a value that is stored under another spelling of the name", () => {
  expect(setBlankValue({ tooth: "36" }, "Tooth", "")).toEqual({ Tooth: "" });
});

it("offers Optional at the caret exactly when the inserted blank can be optional", () => {
  const parts = fc.constantFrom("\n", " ", "Weight", ":", ". ", "- ", "[[Side]]", "{{today}}");
  const text = fc.array(parts, { maxLength: 5 }).map((chosenParts) => chosenParts.join(""));
  fc.assert(
    fc.property(text, text, (before, after) => {
      const letter = buildLetter({ bodyText: `${before}[[New]]${after}` });
      expect(canInsertOptionalBlank({ before, after })).toBe(canBeOptional(letter, "New"));
    }),
  );
});

it.each([
  ["Weight (kg):", " [[New]]"],
  ["Repouso até", " [[New]]"],
  ["Weight: ", "[[New]]"],
  ["At 14:", "[[New]]"],
  ["Fee (", "[[New]]"],
  ["Weight:\n", "[[New]]"],
  ["", "[[New]]"],
])("after %j, a blank is inserted as %j", (before, expectedText) => {
  expect(formatInsertedBlank("New", { before, after: "" })).toBe(expectedText);
});

it.each([
  ["Seen today.\nWeight (kg): ", "Weight (kg)"],
  ["- Side:", "Side"],
  ["Rest for ", ""],
  ["Weight:\n", ""],
  ["Seen today. Weight: ", ""],
])("after %j, the suggested name is %j", (before, expectedName) => {
  expect(suggestBlankName({ before, after: "" })).toBe(expectedName);
});
