import { ALLERGY_CLASSES } from "./data/drugClasses";
import { QUALIFIER_WORDS } from "./data/qualifierWords";
import { CLASS_NAMES_BY_ID, getDrugList, listSubjectIds, type Ingredient } from "./drugList";
import { parseNames, toNameKey, tokenizeName, type Vocabulary } from "./nameParser";

type Allergen = { ingredients: Ingredient[]; classId?: string };

export type ResolvedAllergyTag = {
  text: string;
  ingredients: Ingredient[];
  /** Classes that the tag names, and the allergy classes of its ingredients. */
  classIds: string[];
  /** The ids by which a cross-reaction can refer to the tag. */
  subjectIds: ReadonlySet<string>;
  /** Unrecognised words, which still match the same word in a drug name. */
  literalWords: string[];
  isFullyRecognised: boolean;
};

const MIN_LITERAL_WORD_LENGTH = 3;

// "Antibiotics" names a class on its own, and is only a qualifier in "macrolide antibiotics".
const DESCRIPTIONS = `
  a alergia alergica alergico all allergic allergy anafilaxia anaphylaxis angioedema antibiotic
  antibiotico antibioticos antibiotics ao aos as bronchospasm broncoespasmo childhood class classe
  coceira cough derivados derivatives diarreia diarrhea diarrhoea drug drugs edema exantema grave
  hives inchaco infancia intolerance intolerancia itching leve medicamentos mild na nausea nauseas
  possible prurido rash reacao reaction severe suspected suspeita swelling to todas todos tosse
  urticaria vomiting vomito vomitos`;

const DESCRIPTIVE_WORDS = new Set(DESCRIPTIONS.match(/\S+/g));

function buildVocabulary(): Vocabulary<Allergen> {
  const valuesByName = new Map<string, Allergen>(getDrugList().namesByKey);
  for (const [classId, names] of CLASS_NAMES_BY_ID) {
    for (const pluralKey of names.map(toNameKey)) {
      const singularKey = pluralKey.replace(/s\b/g, "");
      valuesByName.set(pluralKey, { ingredients: [], classId });
      valuesByName.set(singularKey, { ingredients: [], classId });
    }
  }
  const ignoredWords = new Set([...QUALIFIER_WORDS, ...DESCRIPTIVE_WORDS]);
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
  const ingredients = allergens.flatMap((allergen) => allergen.ingredients);
  const namedClassIds = allergens.flatMap((allergen) => allergen.classId ?? []);
  // On its own, a qualifier such as "sulfate" or "silver" is the allergen.
  const unknownWords = parts
    .flatMap((part) => [...part.unknownNames.flatMap(tokenizeName), ...part.orphanWords])
    .filter((word) => !DESCRIPTIVE_WORDS.has(word));

  return {
    text,
    ingredients,
    classIds: [...namedClassIds, ...ingredients.flatMap(listAllergyClassIds)],
    subjectIds: new Set([...namedClassIds, ...ingredients.flatMap(listSubjectIds)]),
    literalWords: unknownWords.filter((word) => word.length >= MIN_LITERAL_WORD_LENGTH),
    isFullyRecognised: ingredients.length + namedClassIds.length > 0 && unknownWords.length === 0,
  };
}
