import { foldText } from "../common";
import type { PrescriptionItem } from "../documents";
import { listLookupNames, normalizeRoute, resolveIngredients } from "../drugs";

/** Identities of an item, each narrower than the one before. */
export type MedicineKeys = {
  /** False when `ingredients` is the typed name, because no ingredient was recognised. */
  isRecognised: boolean;
  ingredients: string;
  /** Ingredients and route: one row of the list. */
  medicine: string;
  /** Strength and form, within one medicine. */
  product: string;
  /** Product, dose and frequency, within one medicine. */
  regimen: string;
};

type NameKeys = Pick<MedicineKeys, "isRecognised" | "ingredients"> & { strength: string };

const STRENGTH_IN_NAME = /\b\d+(?:[.,]\d+)? ?(?:(?:mg|mcg|g|ml|ui|iu)\b|%)?/g;
const AMOUNT_WITH_UNIT = /\d+(?:[.,]\d+)? ?(?:(?:mg|mcg|g|ml|ui|iu)\b|%)/g;
const ORAL_FORM = /^$|\b(tab|cap|comp|cp\b|pill|dragea|syrup|xarope|suspens|oral)/;

/** The route is optional, so a blank one counts as oral unless the form suggests another. */
function getRouteKey({ route, form }: PrescriptionItem): string {
  return route || ORAL_FORM.test(foldText(form)) ? normalizeRoute(route) : "";
}

function compactText(text: string): string {
  return foldText(text).replace(/ /g, "").replace(/,/g, ".");
}

function computeNameKeys(drugName: string): NameKeys {
  const foldedName = foldText(drugName);
  const ingredientIds = resolveIngredients(drugName).map((ingredient) => ingredient.id);
  const isRecognised = ingredientIds.length > 0;
  return {
    isRecognised,
    ingredients: isRecognised
      ? // An unknown second component makes it another medicine.
        [...ingredientIds, ...listLookupNames(drugName)].sort().join("+")
      : `name:${compactText(foldedName.replace(AMOUNT_WITH_UNIT, ""))}`,
    strength: foldedName.match(STRENGTH_IN_NAME)?.join("+") ?? "",
  };
}

function combineKeys(item: PrescriptionItem, nameKeys: NameKeys): MedicineKeys {
  const product = compactText(`${item.strength || nameKeys.strength}|${item.form}`);
  return {
    isRecognised: nameKeys.isRecognised,
    ingredients: nameKeys.ingredients,
    medicine: `${nameKeys.ingredients}|${getRouteKey(item)}`,
    product,
    regimen: `${product}|${compactText(`${item.dose}|${item.frequency}`)}`,
  };
}

export function getMedicineKeys(item: PrescriptionItem): MedicineKeys {
  return combineKeys(item, computeNameKeys(item.drugName));
}

/** A `getMedicineKeys` that resolves each distinct drug name once. */
export function createKeyResolver(): typeof getMedicineKeys {
  const keysByName = new Map<string, NameKeys>();
  return (item) => {
    const nameKeys = keysByName.get(item.drugName) ?? computeNameKeys(item.drugName);
    keysByName.set(item.drugName, nameKeys);
    return combineKeys(item, nameKeys);
  };
}
