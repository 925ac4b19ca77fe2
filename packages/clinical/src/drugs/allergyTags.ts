import { ALLERGY_CLASSES } from "./data/drugClasses";
import { QUALIFIER_WORDS } from "./data/qualifierWords";
import { CLASS_NAMES_BY_ID, getDrugList, type Ingredient } from "./drugList";
import { parseNames, toNameKey, tokenizeName, type Vocabulary } from "./nameParser";

type Allergen = { ingredients: Ingredient[]; classId?: string };

export type ResolvedAllergyTag = {
  text: string;
  ingredients: Ingredient[];
  /** Classes that the tag names, and the allergy classes of its ingredients. */
  classIds: string[];
  /** Unrecognised words, which still match the same word in a drug name. */
  literalWords: string[];
  isFullyRecognised: boolean;
};

const MIN_LITERAL_WORD_LENGTH = 3;

// "Antibiotics" names a class on its own, and is only a qualifier in "macrolide antibiotics".
const DESCRIPTIVE_WORDS = `
  a alergia alergica alergico all allergic allergy anafilaxia anaphylaxis angioedema antibiotic
  antibiotico antibioticos antibiotics ao aos as broncoespasmo bronchospasm childhood class classe
  coceira cough derivados derivatives diarreia diarrhea diarrhoea drug drugs edema exantema grave hives inchaco infancia intolerance intolerancia
  itching leve medicamentos mild na nausea nauseas possible prurido rash reacao reaction severe suspected suspeita
  swelling to todas todos tosse urticaria vomiting vomito vomitos`;

function buildVocabulary(): Vocabulary<Allergen> {
  const valuesByName = new Map<string, Allergen>(getDrugList().namesByKey);
  for (const [classId, names] of CLASS_NAMES_BY_ID) {
    for (const pluralKey of names.map(toNameKey)) {
      const singularKey = pluralKey.replace(/s\b/g, "");
      valuesByName.set(pluralKey, { ingredients: [], classId });
      valuesByName.set(singularKey, { ingredients: [], classId });
    }
  }
  const ignoredWords = new Set([...QUALIFIER_WORDS, ...tokenizeName(DESCRIPTIVE_WORDS)]);
  return { valuesByName, ignoredWords };
}

let vocabulary: Vocabulary<Allergen> | undefined;

export function listAllergyClassIds(ingredient: Ingredient): string[] {
  return ingredient.classes.filter((classId) => classId in ALLERGY_CLASSES);
}

export function resolveAllergyTag(text: string): ResolvedAllergyTag {
  vocabulary ??= buildVocabulary();
  const parts = parseNames(text, vocabulary);
  const allergens = parts.flatMap((part) => part.values);
  const unknownWords = parts.flatMap((part) => part.unknownNames).flatMap(tokenizeName);
  const ingredients = allergens.flatMap((allergen) => allergen.ingredients);
  const namedClassIds = allergens.flatMap((allergen) => allergen.classId ?? []);
  // A tag such as "sulfate" or "silver" consists of words that are otherwise ignored.
  const hasOnlyIgnoredWords = allergens.length === 0 && unknownWords.length === 0;

  return {
    text,
    ingredients,
    classIds: [...namedClassIds, ...ingredients.flatMap(listAllergyClassIds)],
    literalWords: (hasOnlyIgnoredWords ? tokenizeName(text) : unknownWords).filter(
      (word) => word.length >= MIN_LITERAL_WORD_LENGTH && !/^\d/.test(word),
    ),
    isFullyRecognised: allergens.length > 0 && unknownWords.length === 0,
  };
}
