import { foldText } from "../common";
import { listLookupNames, resolveIngredients } from "../drugs";
import type { PrescriptionItem } from "./items";

const AMOUNT_WITH_UNIT = /\d+(?:[.,]\d+)? ?(?:(?:mg|mcg|μg|g|ml|ui|iu)\b|%)/g;

/** Equal for the same ingredients under any brand. An unrecognised name matches only itself. */
export function getIngredientKey({
  drugName,
  strength,
}: Pick<PrescriptionItem, "drugName" | "strength">): string {
  const namedIngredients = resolveIngredients(drugName);
  if (namedIngredients.length === 0) {
    return `name:${foldText(drugName).replace(AMOUNT_WITH_UNIT, "").replace(/ /g, "")}`;
  }
  // A strength can name a further ingredient, as in "500 mg + codeine 30 mg".
  const ingredients = new Set([...namedIngredients, ...resolveIngredients(strength)]);
  // An unknown second component makes it another medicine than its known ingredient alone.
  return [...[...ingredients].map(({ id }) => id), ...listLookupNames(drugName)].sort().join("+");
}
