import { expect, test } from "vitest";
import { buildCondition } from "../../../../test/support/conditionRecords";
import { findDuplicateCondition, listRepeatedConditions } from "./duplicates";

const CONDITIONS = [
  buildCondition({ name: "Hipertensão arterial", icdCode: "I10" }),
  buildCondition({ name: "Hip replacement", icdCode: "Z96.6", kind: "procedure" }),
  buildCondition({ name: "Erdheim-Chester" }),
  buildCondition({ name: "Gout", status: "resolved" }),
  buildCondition({ name: "Cárie 36", icdCode: "K02" }),
  buildCondition({ name: "Artrose de joelho direito", icdCode: "M17" }),
];

test.each([
  { name: "erdheim chester", icdCode: null, expected: "Erdheim-Chester" },
  { name: "HAS", icdCode: null, expected: "Hipertensão arterial" },
  { name: "Raised pressure", icdCode: "I10", expected: "Hipertensão arterial" },
  { name: "Gota", icdCode: "M10", expected: "Gout" },
  { name: "Knee replacement", icdCode: "Z96.6", expected: undefined },
  { name: "Hipertensão gestacional", icdCode: "O13", expected: undefined },
  { name: "Cárie no dente 36", icdCode: "K02", expected: "Cárie 36" },
  { name: "Cárie 46", icdCode: "K02", expected: undefined },
  { name: "Artrose de joelho esquerdo", icdCode: "M17", expected: undefined },
  { name: "?", icdCode: null, expected: undefined },
])("$name repeats $expected", ({ expected, ...diagnosis }) => {
  expect(findDuplicateCondition(diagnosis, CONDITIONS)?.name).toBe(expected);
});

test("only the later of two active conditions counts as repeated", () => {
  const addedConditions = [buildCondition({ name: "HAS" }), buildCondition({ name: "Gout" })];

  expect(listRepeatedConditions([...CONDITIONS, ...addedConditions])).toMatchObject([
    { name: "HAS" },
  ]);
});
