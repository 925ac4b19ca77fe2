import { memoizeByText } from "../common";
import { QUALIFIER_WORDS, SALT_WORDS } from "./data/qualifierWords";
import { getDrugList, type DrugName, type Ingredient } from "./drugList";
import { parseNames, type NamePart } from "./nameParser";
import { countStrengths } from "./strengths";

/** Ingredient ids of names that the bundled list lacks, keyed as `listLookupNames` returns them. */
export type ExternalSynonyms = ReadonlyMap<string, string>;

export type ResolvedDrug = {
  ingredients: Ingredient[];
  /** False when any word or strength is unaccounted for, since it may name another ingredient. */
  isFullyRecognised: boolean;
};

const LOOKUP_NAME_PATTERN = /^[a-z]{4,40}( [a-z]{1,40})?$/;

const parseDrugName = memoizeByText((text): NamePart<DrugName>[] =>
  parseNames(text, { valuesByName: getDrugList().namesByKey, ignoredWords: QUALIFIER_WORDS }),
);

function resolveWithSynonyms(text: string, synonyms?: ExternalSynonyms): ResolvedDrug {
  const parts = parseDrugName(text);
  const listedNames = parts.flatMap((part) => part.values);
  const ingredients = new Set(listedNames.flatMap((name) => name.ingredients));

  const hasOrphanSalt = parts.some((part) => part.orphanWords.some((word) => SALT_WORDS.has(word)));

  // A synonym gives one compound even for a combination brand, so its name still counts as unknown.
  const unknownNames = parts.flatMap((part) => part.unknownNames);
  for (const name of unknownNames) {
    const ingredient = getDrugList().ingredientsById.get(synonyms?.get(name) ?? "");
    if (ingredient) ingredients.add(ingredient);
  }
  return {
    ingredients: [...ingredients],
    isFullyRecognised:
      ingredients.size > 0 &&
      unknownNames.length === 0 &&
      !hasOrphanSalt &&
      countStrengths(text) <= ingredients.size,
  };
}

// Each check of a prescription resolves the name of every medicine that the patient takes.
const resolveListedDrug = memoizeByText(resolveWithSynonyms);

export function resolveDrug(text: string, synonyms?: ExternalSynonyms): ResolvedDrug {
  return synonyms?.size ? resolveWithSynonyms(text, synonyms) : resolveListedDrug(text);
}

/** The recognised ingredients of `text`. Use `resolveDrug` to learn whether they are all of them. */
export function resolveIngredients(text: string): Ingredient[] {
  return resolveDrug(text).ingredients;
}

/** The listed names in `text` other than brands. */
export function listGenericNames(text: string): string[] {
  return parseDrugName(text)
    .flatMap((part) => part.values)
    .filter(({ kind }) => kind !== "brand")
    .map(({ name }) => name);
}

/**
 * The leading name of each unrecognised component, without strength, form or trailing free text.
 * No other typed text may be sent to an outside service.
 */
export function listLookupNames(text: string): string[] {
  return text
    .split("+")
    .flatMap((component) => parseDrugName(component).slice(0, 1))
    .filter((part) => part.values.length === 0)
    .flatMap((part) => part.unknownNames.slice(0, 1))
    .filter((name) => LOOKUP_NAME_PATTERN.test(name));
}

/** The first listed ingredient that one of a compound's `synonyms` names, alone and in full. */
export function findIngredientBySynonyms(synonyms: string[]): Ingredient | undefined {
  return synonyms
    .map((synonym) => resolveDrug(synonym))
    .find((drug) => drug.isFullyRecognised && drug.ingredients.length === 1)?.ingredients[0];
}
