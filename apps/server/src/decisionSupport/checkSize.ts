import { createValidationError } from "../common/errors";

/** Allows 20 new ingredients against 980 earlier ones, or 100 against 100. */
const MAX_COMPARISON_COUNT = 20_000;

type Drug = { ingredients: readonly unknown[] };

/** A drug with no known ingredient is still compared, by name. */
function countIngredients(drugs: readonly Drug[]): number {
  return drugs.reduce((count, drug) => count + Math.max(drug.ingredients.length, 1), 0);
}

/** Each new ingredient is compared with every other, and one typed name can hold dozens. */
export function assertCheckSize(drugs: readonly Drug[], earlierDrugs: readonly Drug[]): void {
  const newCount = countIngredients(drugs);
  if (newCount * (newCount + countIngredients(earlierDrugs)) > MAX_COMPARISON_COUNT) {
    throw createValidationError({
      prescriptionItems: {
        en: "These medicines make too many pairs of ingredients to check at once. The limit is 20,000. Use fewer medicines.",
        "pt-BR":
          "Estes medicamentos formam pares de princípios ativos demais para verificar de uma vez. O limite é 20.000. Use menos medicamentos.",
      },
    });
  }
}
