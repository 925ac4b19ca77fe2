import { expect, test } from "vitest";
import { listRequestedMeasurements } from "./suggestions";

test.each([
  ["HbA1c", ["hba1c"]],
  ["hemoglobina glicada", ["hba1c"]],
  ["Creatinina", ["creatinine"]],
  ["Dosagem de ferritina sérica", ["ferritin"]],
  ["Full blood count", ["hemoglobin", "leukocytes", "platelets"]],
  ["Perfil lipídico", ["total-cholesterol", "ldl", "hdl", "triglycerides"]],
  ["Chest x-ray", []],
  ["eGFR", []],
  ["Panel", []],
])("the exam %j asks for %j", (examName, expectedCodes) => {
  expect(listRequestedMeasurements([examName]).map(({ code }) => code)).toEqual(expectedCodes);
});
