import type { PrescriptionItem } from "../documents";
import { isRouteMatch } from "./courseMatching";
import { getMedicineKeys, type MedicineKeys } from "./medicineKeys";

// Callers compare each item with each course, and resolving a drug's name is the slow part.
const keysByItem = new WeakMap<PrescriptionItem, MedicineKeys>();

function getCachedKeys(item: PrescriptionItem): MedicineKeys {
  const keys = keysByItem.get(item) ?? getMedicineKeys(item);
  keysByItem.set(item, keys);
  return keys;
}

export function hasSameIngredients(first: PrescriptionItem, second: PrescriptionItem): boolean {
  return getCachedKeys(first).ingredients === getCachedKeys(second).ingredients;
}

/** True for the same ingredients by the same route, or by a blank one that the form allows. */
export function isSameMedicine(first: PrescriptionItem, second: PrescriptionItem): boolean {
  return (
    hasSameIngredients(first, second) && isRouteMatch(getCachedKeys(first), getCachedKeys(second))
  );
}

/** True for the same strength, form, dose, frequency and "as needed", however they are spelt. */
export function isSameRegimen(first: PrescriptionItem, second: PrescriptionItem): boolean {
  return getCachedKeys(first).regimen === getCachedKeys(second).regimen;
}
