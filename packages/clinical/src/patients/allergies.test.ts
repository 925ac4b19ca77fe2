import { expect, test } from "vitest";
import { addTypedAllergies, findAllergyChange, formatAllergies } from "./allergies";

const NOT_RECORDED = { allergies: [], noKnownAllergies: false };
const NONE_KNOWN = { allergies: [], noKnownAllergies: true };
const PENICILLIN = { allergies: ["penicillin"], noKnownAllergies: false };

test.each([
  ["penicillin, dipyrone; latex", ["penicillin", "dipyrone", "latex"]],
  ["latex (rash, hives), iodine", ["latex (rash, hives)", "iodine"]],
  ["clorexidina 0,12%", ["clorexidina 0,12%"]],
  ["nonoxynol", ["nonoxynol"]],
  ["NKDA, latex", ["latex"]],
  ["nega alergia a dipirona", ["nega alergia a dipirona"]],
  ["drug allergy", ["drug allergy"]],
  ["alergia não conhecida", ["alergia não conhecida"]],
  [" , ", []],
])("typing %j adds %j", (typedText, expectedTags) => {
  expect(addTypedAllergies(NOT_RECORDED, typedText).allergies).toEqual(expectedTags);
});

test.each([
  "none",
  "NKDA",
  "No known allergies.",
  "nega alergias",
  "Não",
  "no known drug allergies",
  "N.K.D.A.",
  "nil known",
  "Sem alergias conhecidas",
  "nega alergias medicamentosas",
  "Não possui",
])("typing %j marks none known instead of adding a tag", (typedText) => {
  expect(addTypedAllergies(NOT_RECORDED, typedText)).toEqual(NONE_KNOWN);
});

test("typing a tag clears none known", () => {
  expect(addTypedAllergies(NONE_KNOWN, "penicillin")).toEqual(PENICILLIN);
});

test('typing "none" erases no listed allergy', () => {
  expect(addTypedAllergies(PENICILLIN, "none")).toEqual(PENICILLIN);
});

test("a change of letter case is not an allergy change", () => {
  expect(findAllergyChange(PENICILLIN, { ...PENICILLIN, allergies: ["Penicillin"] })).toBeNull();
});

test("the two empty states differ in Portuguese too", () => {
  expect(formatAllergies(NONE_KNOWN, "pt-BR")).toBe("Sem alergias conhecidas");
  expect(formatAllergies(NOT_RECORDED, "pt-BR")).toBe("Não registradas");
});
