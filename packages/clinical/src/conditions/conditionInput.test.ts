import { expect, test } from "vitest";
import { buildCondition } from "../../../../test/support/conditionRecords";
import { pickConditionFields } from "./condition";
import {
  EMPTY_CONDITION_INPUT,
  isPrivateInput,
  parseConditionInput,
  renameConditionInput,
  toConditionInput,
} from "./conditionInput";

const CODED_INPUT = { ...EMPTY_CONDITION_INPUT, name: "Hipertensão", icdCode: "I10" };

test.each([
  { name: "hiv" },
  { name: "HIV+ em TARV" },
  { name: "Sífilis tratada" },
  { name: "Depressão grave" },
  { name: "etilismo" },
  { name: "Aborto em 2019" },
  { name: "B24" },
  { name: "Follow-up", icdCode: "f200" },
  { name: "Follow-up", icdCode: "B20.1" },
])("%j is suggested as private", (fields) => {
  expect(isPrivateInput({ ...EMPTY_CONDITION_INPUT, ...fields })).toBe(true);
});

test.each([
  { name: "Hives" },
  { name: "Hypertension", icdCode: "I10" },
  { name: "Bruxismo", icdCode: "F45.8" },
  { name: "Tabagismo", icdCode: "F17.2" },
  { name: "Herpes labial", icdCode: "B00.1" },
])("%j is not suggested as private", (fields) => {
  expect(isPrivateInput({ ...EMPTY_CONDITION_INPUT, ...fields })).toBe(false);
});

test("a private condition stays private under any name", () => {
  const input = toConditionInput(buildCondition({ name: "HIV", isPrivate: true }), "en");

  expect(isPrivateInput(renameConditionInput(input, "Chronic infection"))).toBe(true);
});

test("renaming a condition to a sensitive one suggests privacy", () => {
  const input = toConditionInput(buildCondition({ name: "Fatigue" }), "en");

  expect(isPrivateInput(renameConditionInput(input, "Depression"))).toBe(true);
});

test("an untouched form gives back the stored fields, with a declined suggestion of privacy", () => {
  const condition = buildCondition({ name: "Depressão", icdCode: "F32", since: "2012-03" });

  expect(parseConditionInput(toConditionInput(condition, "pt-BR"))).toEqual(
    pickConditionFields(condition),
  );
});

test("a new name clears the code", () => {
  expect(renameConditionInput(CODED_INPUT, "Hipertensão pulmonar").icdCode).toBe("");
});

test("a change of case, accents or spaces keeps the code", () => {
  expect(renameConditionInput(CODED_INPUT, "hipertensao ").icdCode).toBe("I10");
});
