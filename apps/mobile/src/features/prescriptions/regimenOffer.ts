import { hasVisibleText } from "@rubrica/clinical/common";
import { MAX_PRESCRIPTION_ITEM_COUNT, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  findLastRegimen,
  isSameMedicine,
  type LastRegimen,
  type MedicineList,
} from "@rubrica/clinical/medicines";

function hasOnlyName(item: PrescriptionItem): boolean {
  const { drugName, ...otherFields } = { ...item, relationToCurrent: null, replacedCourseId: null };
  return hasVisibleText(drugName) && !Object.values(otherFields).some(Boolean);
}

/** The last regimen, if it would overwrite nothing in `item`, double none of `items`, and fit. */
export function findRegimenOffer(
  item: PrescriptionItem,
  items: PrescriptionItem[],
  list: MedicineList,
): LastRegimen | null {
  if (!hasOnlyName(item)) return null;
  const otherItems = items.filter((other) => other !== item);
  const regimen = findLastRegimen(item, list);
  if (!regimen || otherItems.some((other) => isSameMedicine(other, regimen.course))) return null;
  return otherItems.length + regimen.items.length <= MAX_PRESCRIPTION_ITEM_COUNT ? regimen : null;
}
