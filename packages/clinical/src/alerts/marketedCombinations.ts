import { getDrugList, type Ingredient } from "../drugs";

let combinations: Ingredient[][] | undefined;

/** True when a listed product contains both ingredients. */
export function isMarketedCombination(first: Ingredient, second: Ingredient): boolean {
  combinations ??= [...getDrugList().namesByKey.values()]
    .map(({ ingredients }) => ingredients)
    .filter((ingredients) => ingredients.length > 1);
  return combinations.some(
    (ingredients) => ingredients.includes(first) && ingredients.includes(second),
  );
}
