import { expect, test } from "vitest";
import { buildCondition } from "../../../../test/support/conditionRecords";
import { pickConditionFields } from "./condition";
import {
  EMPTY_CONDITION_INPUT,
  inheritPrivacy,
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
  { name: "Episódio depressivo" },
  { name: "Ideação suicida" },
  { name: "Neurossífilis" },
  { name: "Disfunção erétil" },
  { name: "Violência doméstica" },
  { name: "Cirrose alcoólica" },
  { name: "Dependente químico" },
  { name: "Schizoaffective disorder" },
  { name: "Em uso de PrEP" },
  { name: "borderline" },
  { name: "Anorexia" },
  { name: "crack" },
  { name: "B24" },
  { name: "B24 em TARV" },
  { name: "Acompanhamento (f32,1)" },
  { name: "Em tratamento, CID 10 A 15" },
  { name: "Follow-up", icdCode: "f200" },
  { name: "Follow-up", icdCode: "B20.1" },
])("%j is suggested as private", (fields) => {
  expect(isPrivateInput({ ...EMPTY_CONDITION_INPUT, ...fields })).toBe(true);
});

test.each([
  { name: "Hives" },
  { name: "Deficiência de B12" },
  { name: "Esteatose hepática não alcoólica" },
  { name: "Nonalcoholic fatty liver" },
  { name: "Bruxismo (F45.8)" },
  { name: "Prótese mitral a 15 anos" },
  { name: "Ponte fixa de 14 a 16" },
  { name: "Borderline hypertension" },
  { name: "Tooth crack" },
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

test("privacy that was declined for one name is suggested for the next", () => {
  const input = toConditionInput(buildCondition({ name: "Ansiedade" }), "pt-BR");

  expect(isPrivateInput(renameConditionInput(input, "HIV"))).toBe(true);
});

test.each([
  { name: "epilepsy", isPrivate: null, expected: true },
  { name: "epilepsy", isPrivate: false, expected: false },
  { name: "Asma", isPrivate: null, expected: false },
])(
  "beside a private epilepsy, $name with isPrivate $isPrivate is private: $expected",
  ({ expected, ...fields }) => {
    const otherConditions = [
      buildCondition({ name: "Epilepsia", isPrivate: true, status: "resolved" }),
      buildCondition({ name: "Asma" }),
    ];

    const input = inheritPrivacy({ ...EMPTY_CONDITION_INPUT, ...fields }, otherConditions);

    expect(isPrivateInput(input)).toBe(expected);
  },
);

test("privacy that a repeat inherited does not pass to the next name", () => {
  const otherConditions = [buildCondition({ name: "Epilepsia", isPrivate: true })];
  const repeat = inheritPrivacy({ ...EMPTY_CONDITION_INPUT, name: "Epilepsia" }, otherConditions);

  const input = inheritPrivacy(renameConditionInput(repeat, "Diabetes"), otherConditions);

  expect(isPrivateInput(input)).toBe(false);
});

test("a new name clears the code", () => {
  expect(renameConditionInput(CODED_INPUT, "Hipertensão pulmonar").icdCode).toBe("");
});

test("a change of case, accents or spaces keeps the code", () => {
  expect(renameConditionInput(CODED_INPUT, "hipertensao ").icdCode).toBe("I10");
});
