import {
  CLASS_NAMES_BY_ID,
  getDrugList,
  resolveAllergyTag,
  resolveIngredients,
  SALT_WORDS,
  type Ingredient,
} from "../drugs";
import { createLiteralPattern, OPTIONAL_SPACE, SPACE } from "./textPatterns";

const AMOUNT = `\\d[\\d.,]{0,8}${OPTIONAL_SPACE}`;
const UNIT = "(?:mcg|[uμ]g|mg|g|ml|ui|iu|%)";
/** Such as "50 mg", "875/125 mg" or "250 mg/5 ml". */
const STRENGTH = `(?:${AMOUNT}${UNIT}?${OPTIONAL_SPACE}[/+]${OPTIONAL_SPACE})?${AMOUNT}${UNIT}(?:/${UNIT})?`;
const SALT = `(?:${createLiteralPattern([...SALT_WORDS])})`;

/** Every generic and brand name, in both languages, of a product made only of `ingredients`. */
function listDrugNames(ingredients: readonly Ingredient[]): string[] {
  const ids = new Set(ingredients.map(({ id }) => id));
  return [...getDrugList().namesByKey.values()]
    .filter(
      (drug) => drug.ingredients.length > 0 && drug.ingredients.every(({ id }) => ids.has(id)),
    )
    .map(({ name }) => name);
}

/** The names in an entry such as "Zzyxamab 5 mg" or "shrimp, nuts (hives)", which may be on no list. */
function listTypedNames(entry: string): string[] {
  return entry
    .replace(/\s[\d(·–—-].*|:.*/s, "")
    .split(/[+/,;]|\s(?:and|e)\s/)
    .filter((name) => name.trim().length > 1);
}

/** The salt and strength are part of the match, or they would stay beside the next patient's medicine. */
export function createMedicinePattern(drugNames: readonly string[]): string {
  const name = createLiteralPattern([
    ...drugNames.flatMap(listTypedNames),
    ...listDrugNames(drugNames.flatMap((drugName) => resolveIngredients(drugName))),
  ]);
  const nameWithSalt = `(?:${SALT}${SPACE}de${SPACE})?(?:${name})(?:${SPACE}${SALT}){0,2}`;
  return name && `${nameWithSalt}(?:${OPTIONAL_SPACE}${STRENGTH})?`;
}

export function createAllergyPattern(allergies: readonly string[]): string {
  const tags = allergies.map((allergy) => resolveAllergyTag(allergy));
  const names = [
    ...allergies,
    ...allergies.flatMap(listTypedNames),
    ...tags.flatMap((tag) => tag.literalWords),
    ...tags.flatMap((tag) => tag.classIds).flatMap((id) => CLASS_NAMES_BY_ID.get(id) ?? []),
    ...listDrugNames(tags.flatMap((tag) => tag.ingredients)),
  ];
  const singularNames = names.map((name) => name.replace(/(?<=\S{3})s$/, ""));
  const name = createLiteralPattern(singularNames);
  return name && `(?:${name})s?`;
}
