import type { PrescriptionItem } from "@rubrica/clinical/documents";
import {
  isSameMedicine,
  listAllCourses,
  listAllMedicines,
  toRenewalItems,
  type MedicineList,
} from "@rubrica/clinical/medicines";

/** The fields that determine how much a step needs. */
function getUsageKey(step: PrescriptionItem): string {
  return JSON.stringify([step.strength, step.form, step.dose, step.frequency, step.durationDays]);
}

function isCopiedStep(step: PrescriptionItem, list: MedicineList): boolean {
  return listAllMedicines(list)
    .filter((medicine) => isSameMedicine(step, medicine))
    .flatMap(listAllCourses)
    .flatMap(toRenewalItems)
    .some((item) => item.quantity === step.quantity && getUsageKey(item) === getUsageKey(step));
}

/** True when `steps` repeat a course of `list` with its quantity, and `editedSteps` need another. */
export function outdatesCopiedQuantity(
  steps: PrescriptionItem[],
  editedSteps: PrescriptionItem[],
  list: MedicineList,
): boolean {
  return (
    steps.some(({ quantity }) => quantity !== "") &&
    steps.map(getUsageKey).join() !== editedSteps.map(getUsageKey).join() &&
    steps.every((step) => isCopiedStep(step, list))
  );
}
