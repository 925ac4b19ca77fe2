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

export function getMedicineKeys(item: PrescriptionItem): MedicineKeys {
  const foldedName = foldText(item.drugName);
  const ingredientIds = resolveIngredients(item.drugName).map((ingredient) => ingredient.id);
  const isRecognised = ingredientIds.length > 0;
  // An unknown second component makes it another medicine than its known ingredient alone.
  const ingredients = isRecognised
    ? [...ingredientIds, ...listLookupNames(item.drugName)].sort().join("+")
    : `name:${compactText(foldedName.replace(AMOUNT_WITH_UNIT, ""))}`;
  const strength = item.strength || (foldedName.match(STRENGTH_IN_NAME) ?? []).join("+");
  const product = compactText(`${strength}|${item.form}`);
  return {
    isRecognised,
    ingredients,
    medicine: `${ingredients}|${getRouteKey(item)}`,
    product,
    regimen: `${product}|${compactText(`${item.dose}|${item.frequency}`)}`,
  };
}

/** A memoised `getMedicineKeys`, since renewals repeat the same text. */
export function createKeyResolver(): typeof getMedicineKeys {
  const keysByText = new Map<string, MedicineKeys>();
  return (item) => {
    const { drugName, strength, form, route, dose, frequency } = item;
    const text = [drugName, strength, form, route, dose, frequency].join("\n");
    const keys = keysByText.get(text) ?? getMedicineKeys(item);
    keysByText.set(text, keys);
    return keys;
  };
}
