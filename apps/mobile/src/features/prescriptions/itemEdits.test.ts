import {
  createNextStep,
  prescriptionItemSchema,
  type PrescriptionItem,
} from "@rubrica/clinical/documents";
import { listItemQuestions } from "@rubrica/clinical/medicines";
import {
  buildItem,
  buildPrescription,
  deriveList,
} from "../../../../../test/support/medicineHistory";
import {
  changeItem,
  changeStep,
  dropStaleAnswers,
  dropUnpairedAnswers,
  rearrangeSteps,
} from "./itemEdits";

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

test("instructions typed under a taper apply to every step", () => {
  const steps = changeStep([FIRST_STEP, SECOND_STEP], 0, { instructions: "With food" });

  expect(steps.map((step) => step.instructions)).toEqual(["With food", "With food"]);
});

test("a new step keeps the restrictions of the one before", () => {
  const restrictions = { asNeeded: true, instructions: "Saturdays only" };

  expect(createNextStep({ ...FIRST_STEP, ...restrictions })).toMatchObject(restrictions);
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

describe("rearrangeSteps", () => {
  const firstStep = { ...FIRST_STEP, startDate: "2027-03-08" };
  const secondStep = { ...SECOND_STEP, strength: "20 mg" };

  it("keeps the start and the answer when the first step is removed", () => {
    expect(rearrangeSteps([firstStep, secondStep], [secondStep])).toEqual([
      { ...firstStep, strength: "20 mg" },
    ]);
  });

  it("makes a first step that moves down follow the other", () => {
    expect(rearrangeSteps([firstStep, secondStep], [secondStep, firstStep])).toEqual([
      { ...firstStep, strength: "20 mg" },
      { ...secondStep, strength: "40 mg" },
    ]);
  });
});

describe("dropUnpairedAnswers", () => {
  const pairedItem = buildItem({ drugName: "Prednisone", takenTogether: true });

  it("keeps “Together” after the item that it concerns", () => {
    expect(dropUnpairedAnswers([FIRST_STEP, pairedItem])).toEqual([FIRST_STEP, pairedItem]);
  });

  it("clears “Together” once that item is removed", () => {
    expect(dropUnpairedAnswers([pairedItem])).toMatchObject([{ takenTogether: false }]);
  });
});

describe("dropStaleAnswers", () => {
  const metformin = buildItem({ drugName: "Metformin", strength: "500 mg", continuousUse: true });
  const list = deriveList("2027-03-01", [buildPrescription("2027-02-01", metformin)]);
  const timedItem = buildItem({
    ...metformin,
    continuousUse: false,
    durationDays: 14,
    relationToCurrent: "replaces",
  });

  function getAnswerAfterEdit(item: PrescriptionItem, changes: Partial<PrescriptionItem>) {
    const newItems = [{ ...item, ...changes }];
    const questions = listItemQuestions(newItems, list);
    const [newItem] = dropStaleAnswers(newItems, questions, listItemQuestions([item], list));
    return newItem?.relationToCurrent;
  }

  it("does not take “Ends then” for “Replaces it”", () => {
    expect(getAnswerAfterEdit(timedItem, { frequency: "At lunch" })).toBeNull();
  });

  it("does not take “Replaces it” for “Ends then”", () => {
    const newDose = { ...timedItem, strength: "850 mg" };

    expect(getAnswerAfterEdit(newDose, { strength: "500 mg" })).toBeNull();
  });

  it("keeps an answer while its question is the same", () => {
    const newDose = { ...timedItem, strength: "850 mg" };

    expect(getAnswerAfterEdit(newDose, { dose: "2 tablets" })).toBe("replaces");
  });
});
