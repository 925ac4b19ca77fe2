import { joinParts, type CalendarDate, type Language, type Localized } from "../common";
import {
  countStrengths,
  normalizeRoute,
  resolveDrug,
  resolveIngredients,
  toNameKey,
  type ExternalSynonyms,
  type Ingredient,
  type ResolvedDrug,
} from "../drugs";

/** The days on which a drug is taken. A null `endDate` is open-ended. */
type DrugPeriod = { startDate: CalendarDate; endDate: CalendarDate | null };

export type DrugInput = {
  drugName: string;
  strength?: string;
  form?: string;
  route?: string;
  /** Without one, the drug counts as taken alongside every other. */
  period?: DrugPeriod;
  /** A taper's step. */
  followsPrevious?: boolean;
};

export type CheckedDrug = ResolvedDrug & {
  name: string;
  nameKey: string;
  /** The normalized route, when it is to the skin, eye or ear. */
  localRoute: string | undefined;
  period: DrugPeriod | undefined;
  /** Distinguishes the drug within alert ids. */
  id: string;
  /** Empty for a drug from the patient's history. */
  itemIndexes: number[];
  /** For a drug from the history, the phrase that follows its name: "prescribed on 2 Jan 2027". */
  origin?: Localized;
};

const LOCAL_FORM_PATTERNS = new Map([
  ["ophthalmic", /\b(colirio|eye|oftalmic[ao]|ophthalmic)\b/],
  ["otic", /\b(ear|otic|otologic[ao])\b/],
  ["topical", /\b(cream|creme|emulgel|locao|lotion|ointment|pomada|shampoo|xampu)\b/],
]);

function findLocalRoute({ drugName, form = "", route = "" }: DrugInput): string | undefined {
  const description = toNameKey(`${drugName} ${form}`);
  if (/\b(oral|vaginal)\b/.test(description)) return undefined;
  const [localRoute] =
    [...LOCAL_FORM_PATTERNS].find(([candidate, formPattern]) =>
      route ? normalizeRoute(route) === candidate : formPattern.test(description),
    ) ?? [];
  return localRoute;
}

export function createCheckedDrug(
  input: DrugInput,
  index: number,
  synonyms?: ExternalSynonyms,
): CheckedDrug {
  const namedDrug = resolveDrug(input.drugName, synonyms);
  // A strength can name a further ingredient, as in "2% + epinephrine 1:100,000".
  const strengthIngredients = resolveIngredients(input.strength ?? "");
  const ingredients = [...new Set([...namedDrug.ingredients, ...strengthIngredients])];
  const hasUnnamedIngredient = countStrengths(input.strength ?? "") > ingredients.length;
  return {
    ingredients,
    isFullyRecognised: namedDrug.isFullyRecognised && !hasUnnamedIngredient,
    name: input.drugName,
    nameKey: toNameKey(input.drugName),
    localRoute: findLocalRoute(input),
    period: input.period,
    id: String(index),
    itemIndexes: [index],
  };
}

export function isPoorlyAbsorbed(drug: CheckedDrug, ingredient: Ingredient): boolean {
  return drug.localRoute !== undefined && ingredient.classes.includes("poorlyAbsorbedLocally");
}

/** The name as typed, with its origin, and with `ingredient` unless the name already shows it. */
export function describeDrug(
  drug: CheckedDrug,
  language: Language,
  ingredient?: Ingredient,
): string {
  const ingredientName = ingredient?.inlineName[language] ?? "";
  const isHidden = !drug.nameKey.includes(toNameKey(ingredientName));
  const details = joinParts([isHidden && ingredientName, drug.origin?.[language]], ", ");
  return details ? `${drug.name} (${details})` : drug.name;
}

export type DrugPair = [CheckedDrug, CheckedDrug];

/** True when the two periods share a day. */
export function areTakenTogether([{ period: first }, { period: second }]: DrugPair): boolean {
  if (!first || !second) return true;
  const laterStart = first.startDate > second.startDate ? first.startDate : second.startDate;
  return [first, second].every(({ endDate }) => endDate === null || endDate >= laterStart);
}

/** Each pair within `drugs`, and each of `drugs` with each of `earlierDrugs`. */
export function listDrugPairs(drugs: CheckedDrug[], earlierDrugs: CheckedDrug[]): DrugPair[] {
  return drugs.flatMap((drug, index) =>
    [...drugs.slice(index + 1), ...earlierDrugs].map((other): DrugPair => [drug, other]),
  );
}
