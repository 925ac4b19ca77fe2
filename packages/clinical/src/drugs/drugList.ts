import { createLocalized, languageSchema, type Language, type Localized } from "../common";
import { ANTI_INFECTIVES } from "./data/antiInfectives";
import { CARDIOVASCULAR } from "./data/cardiovascular";
import { COMBINATION_BRANDS, INGREDIENT_PHRASES } from "./data/combinationBrands";
import { ALLERGY_CLASSES, THERAPEUTIC_CLASSES } from "./data/drugClasses";
import { CLASS_MEMBERS, DRUG_GROUPS } from "./data/drugGroups";
import { DIGESTIVE_AND_NUTRITION } from "./data/digestiveAndNutrition";
import { ENDOCRINE_AND_UROLOGY } from "./data/endocrineAndUrology";
import { NERVOUS_SYSTEM } from "./data/nervousSystem";
import { PAIN_AND_DENTISTRY } from "./data/painAndDentistry";
import { RESPIRATORY_AND_ALLERGY } from "./data/respiratoryAndAllergy";
import { SKIN_AND_IMMUNOLOGY } from "./data/skinAndImmunology";
import { toNameKey } from "./nameParser";

export type Ingredient = {
  /** The English name in lower case. */
  id: string;
  name: Localized;
  /** `name` as it reads within a sentence. */
  inlineName: Localized;
  /** Ids of its classes and groups, main class first. */
  classes: string[];
};

export type DrugName = {
  name: string;
  kind: "generic" | "brand" | "phrase";
  /** The languages that use a generic name. Empty for a brand or a phrase. */
  languages: Language[];
  ingredients: Ingredient[];
};

type DrugList = {
  ingredientsById: Map<string, Ingredient>;
  /** Keyed by `toNameKey`. */
  namesByKey: Map<string, DrugName>;
};

const INGREDIENT_TABLES = [
  ANTI_INFECTIVES,
  PAIN_AND_DENTISTRY,
  CARDIOVASCULAR,
  NERVOUS_SYSTEM,
  ENDOCRINE_AND_UROLOGY,
  DIGESTIVE_AND_NUTRITION,
  RESPIRATORY_AND_ALLERGY,
  SKIN_AND_IMMUNOLOGY,
];

export function splitCommaList(list: string): string[] {
  return list ? list.split(",").map((entry) => entry.trim()) : [];
}

/** `nameList` is "English names | Portuguese names", or one list for both languages. */
function splitByLanguage(nameList: string): Localized<string[]> {
  const [englishList = "", portugueseList = englishList] = nameList.split("|");
  return { en: splitCommaList(englishList), "pt-BR": splitCommaList(portugueseList) };
}

function listDistinctNames(names: Localized<string[]>): string[] {
  return [...new Set(Object.values(names).flat())];
}

const CLASS_NAME_LISTS: Record<string, string> = { ...ALLERGY_CLASSES, ...THERAPEUTIC_CLASSES };

/** The names of both languages. */
export const CLASS_NAMES_BY_ID: ReadonlyMap<string, string[]> = new Map(
  Object.entries(CLASS_NAME_LISTS).map(([classId, nameList]) => [
    classId,
    listDistinctNames(splitByLanguage(nameList)),
  ]),
);

const MEMBERSHIPS = [
  ...Object.entries(CLASS_MEMBERS).map(([classId, members]) => ({ classId, members })),
  ...Object.entries(DRUG_GROUPS).map(([classId, { members }]) => ({ classId, members })),
].map(({ classId, members }) => ({ classId, memberIds: new Set(splitCommaList(members)) }));

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function createIngredient(names: Localized<string[]>, mainClassId: string): Ingredient {
  const mainName = createLocalized((language) => names[language][0] ?? "");
  const id = mainName.en.toLowerCase();
  const classes = [mainClassId];
  for (const { classId, memberIds } of MEMBERSHIPS) {
    if (memberIds.has(id) || classes.some((ownId) => memberIds.has(ownId))) classes.push(classId);
  }
  return {
    id,
    name: createLocalized((language) => capitalizeName(mainName[language])),
    inlineName: { ...mainName, en: id },
    classes,
  };
}

function buildDrugList(): DrugList {
  const ingredientsById = new Map<string, Ingredient>();
  const namesByKey = new Map<string, DrugName>();

  function addName({ name, ...details }: DrugName): void {
    const key = toNameKey(name);
    if (namesByKey.has(key)) throw new Error(`Drug name "${name}" is listed twice`);
    namesByKey.set(key, { name: capitalizeName(name), ...details });
  }

  function addGenericNames(names: Localized<string[]>, ingredient: Ingredient): void {
    for (const name of listDistinctNames(names)) {
      const languages = languageSchema.options.filter((language) => names[language].includes(name));
      addName({ name, kind: "generic", languages, ingredients: [ingredient] });
    }
  }

  function addNames(names: string, kind: "brand" | "phrase", ingredients: Ingredient[]): void {
    for (const name of splitCommaList(names)) addName({ name, kind, languages: [], ingredients });
  }

  function getIngredient(id: string): Ingredient {
    const ingredient = ingredientsById.get(id);
    if (!ingredient) throw new Error(`Ingredient id "${id}" is not in INGREDIENT_TABLES`);
    return ingredient;
  }

  for (const [classId, rows] of INGREDIENT_TABLES.flatMap((table) => Object.entries(table))) {
    for (const [nameList, brands = ""] of rows) {
      const names = splitByLanguage(nameList);
      const ingredient = createIngredient(names, classId);
      ingredientsById.set(ingredient.id, ingredient);
      addGenericNames(names, ingredient);
      addNames(brands, "brand", [ingredient]);
    }
  }
  for (const [brands, ingredientIds] of COMBINATION_BRANDS) {
    addNames(brands, "brand", splitCommaList(ingredientIds).map(getIngredient));
  }
  for (const [phrases, ingredientIds] of INGREDIENT_PHRASES) {
    addNames(phrases, "phrase", splitCommaList(ingredientIds).map(getIngredient));
  }
  return { ingredientsById, namesByKey };
}

let drugList: DrugList | undefined;

/** Indexed on first use, which keeps the work out of the app's start-up. */
export function getDrugList(): DrugList {
  drugList ??= buildDrugList();
  return drugList;
}

/** The ids by which a rule can refer to `ingredient`: its own, its classes' and its groups'. */
export function listSubjectIds(ingredient: Ingredient): string[] {
  return [ingredient.id, ...ingredient.classes];
}

/** Label of an ingredient, class or group id; undefined for an unknown id. */
export function getSubjectLabel(subjectId: string, language: Language): string | undefined {
  const label =
    getDrugList().ingredientsById.get(subjectId)?.name[language] ??
    splitByLanguage(CLASS_NAME_LISTS[subjectId] ?? "")[language][0] ??
    DRUG_GROUPS[subjectId]?.label[language];
  return label && capitalizeName(label);
}
