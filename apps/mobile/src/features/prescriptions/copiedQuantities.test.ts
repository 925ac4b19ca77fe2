import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { createDoseChangeBody, findLastRegimen } from "@rubrica/clinical/medicines";
import {
  buildItem,
  buildPrescription,
  deriveList,
} from "../../../../../test/support/medicineHistory";
import { outdatesCopiedQuantity } from "./copiedQuantities";
import { changeStep } from "./itemEdits";

const TODAY = "2027-03-01";
const PREDNISONE = { drugName: "Prednisone", durationDays: 5 };

const list = deriveList(TODAY, [
  buildPrescription(
    "2027-01-10",
    { drugName: "Metformin", continuousUse: true, durationDays: 60, quantity: "60 tablets" },
    { ...PREDNISONE, dose: "2 tablets", quantity: "15 tablets" },
    { ...PREDNISONE, dose: "1 tablet", quantity: "", followsPrevious: true },
  ),
]);
const metforminSteps = createDoseChangeBody(list.current[0]!, TODAY).prescriptionItems;

function isOutdatedBy(changes: Partial<PrescriptionItem>, steps = metforminSteps): boolean {
  return outdatesCopiedQuantity(steps, changeStep(steps, steps.length - 1, changes), list);
}

test.each([
  { strength: "1 g" },
  { form: "Solution" },
  { dose: "2 tablets" },
  { frequency: "Every 4 hours" },
  { durationDays: 90 },
])("%j outdates a copied quantity", (changes) => {
  expect(isOutdatedBy(changes)).toBe(true);
});

test("new instructions keep a copied quantity", () => {
  expect(isOutdatedBy({ instructions: "With food" })).toBe(false);
});

test("a quantity that was typed before the dose stays", () => {
  const steps = changeStep(metforminSteps, 0, { quantity: "120 tablets" });

  expect(isOutdatedBy({ dose: "2 tablets" }, steps)).toBe(false);
});

test("a longer last step outdates the total of a repeated taper", () => {
  const { items } = findLastRegimen(buildItem({ drugName: "Prednisone" }), list)!;

  expect(isOutdatedBy({ durationDays: 10 }, items)).toBe(true);
});
