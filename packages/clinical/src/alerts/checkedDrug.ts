import {
  resolveDrug,
  type ExternalSynonyms,
  type Ingredient,
  type ResolvedDrug,
  toNameKey,
} from "../drugs";

export type CheckedDrug = ResolvedDrug & { name: string; nameKey: string };

export function createCheckedDrug(name: string, synonyms?: ExternalSynonyms): CheckedDrug {
  return { name, nameKey: toNameKey(name), ...resolveDrug(name, synonyms) };
}

/** The name as typed, followed by `ingredient` unless the name already shows it. */
export function describeIngredient(drug: CheckedDrug, ingredient: Ingredient): string {
  return drug.nameKey.includes(toNameKey(ingredient.id))
    ? drug.name
    : `${drug.name} (${ingredient.id})`;
}
