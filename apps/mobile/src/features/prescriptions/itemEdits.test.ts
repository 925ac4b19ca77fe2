import { createNextStep, prescriptionItemSchema } from "@rubrica/clinical/documents";
import { changeItem, changeStep } from "./itemEdits";

const FIRST_STEP = prescriptionItemSchema.parse({
  drugName: "Prednisone",
  strength: "40 mg",
  route: "Oral",
  relationToCurrent: "replaces",
});
const SECOND_STEP = createNextStep(FIRST_STEP);

test("a new drug name applies to every step", () => {
  const steps = changeStep([FIRST_STEP, SECOND_STEP], 0, { drugName: "Prednisolone" });

  expect(steps.map((step) => step.drugName)).toEqual(["Prednisolone", "Prednisolone"]);
});

test("a new route applies to the steps that have none of their own", () => {
  const thirdStep = { ...SECOND_STEP, route: "Rectal" };
  const steps = changeStep([FIRST_STEP, SECOND_STEP, thirdStep], 0, { route: "Sublingual" });

  expect(steps.map((step) => step.route)).toEqual(["Sublingual", "Sublingual", "Rectal"]);
});

test("a new strength applies to its step alone", () => {
  const steps = changeStep([FIRST_STEP, SECOND_STEP], 0, { strength: "60 mg" });

  expect(steps.map((step) => step.strength)).toEqual(["60 mg", "40 mg"]);
});

test("an answer is cleared when the item becomes another medicine", () => {
  expect(changeItem(FIRST_STEP, { drugName: "Losartan" }).relationToCurrent).toBeNull();
});

test("an answer is kept when the strength changes", () => {
  expect(changeItem(FIRST_STEP, { strength: "60 mg" }).relationToCurrent).toBe("replaces");
});
