import type { PrescriptionItem } from "../documents";
import { isRouteMatch } from "./courseMatching";
import { listActiveMedicines, type Medicine, type MedicineList } from "./medicine";
import { getMedicineKeys, type MedicineKeys } from "./medicineKeys";

// Callers compare each item with each course, and resolving a drug's name is the slow part.
const keysByItem = new WeakMap<PrescriptionItem, MedicineKeys>();

function getCachedKeys(item: PrescriptionItem): MedicineKeys {
  const keys = keysByItem.get(item) ?? getMedicineKeys(item);
  keysByItem.set(item, keys);
  return keys;
}

/** True for the same ingredients by the same route, or by a blank one that the form allows. */
export function isSameMedicine(first: PrescriptionItem, second: PrescriptionItem): boolean {
  const [firstKeys, secondKeys] = [getCachedKeys(first), getCachedKeys(second)];
  return firstKeys.ingredients === secondKeys.ingredients && isRouteMatch(firstKeys, secondKeys);
}

/** True for the same strength, form, dose, frequency and "as needed", however they are spelt. */
export function isSameRegimen(first: PrescriptionItem, second: PrescriptionItem): boolean {
  return getCachedKeys(first).regimen === getCachedKeys(second).regimen;
}

export function findActiveMedicine(
  item: PrescriptionItem,
  list: MedicineList,
): Medicine | undefined {
  return listActiveMedicines(list).find((medicine) => isSameMedicine(item, medicine));
}

export function isPlainRenewal(item: PrescriptionItem, list: MedicineList): boolean {
  return (
    findActiveMedicine(item, list)?.courses.some((course) => isSameRegimen(item, course)) ?? false
  );
}
