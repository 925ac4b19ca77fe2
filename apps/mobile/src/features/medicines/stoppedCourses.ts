import { foldText } from "@rubrica/clinical/common";
import { resolveIngredients } from "@rubrica/clinical/drugs";
import {
  listAllCourses,
  listAllMedicines,
  type Course,
  type MedicineList,
} from "@rubrica/clinical/medicines";

export function isAdverseReaction({ stopReason }: Course): boolean {
  return stopReason === "adverse-reaction";
}

/** The latest adverse reaction to each medicine, even if it has been prescribed again since. */
export function listAdverseReactions(list: MedicineList): Course[] {
  return listAllMedicines(list).flatMap(
    (medicine) => listAllCourses(medicine).find(isAdverseReaction) ?? [],
  );
}

/** Adverse reactions first, then the past medicines that were stopped for another reason. */
export function listStoppedCourses(list: MedicineList): Course[] {
  const otherStops = list.past.filter(
    (medicine) => medicine.status === "stopped" && !isAdverseReaction(medicine),
  );
  return [...listAdverseReactions(list), ...otherStops];
}

/** True for a shared ingredient under any brand. An unrecognised name matches only itself. */
export function sharesIngredient(firstName: string, secondName: string): boolean {
  const ingredientIds = resolveIngredients(firstName).map(({ id }) => id);
  return (
    foldText(firstName) === foldText(secondName) ||
    resolveIngredients(secondName).some(({ id }) => ingredientIds.includes(id))
  );
}
