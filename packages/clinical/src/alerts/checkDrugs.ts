import {
  listSubjectIds,
  resolveAllergyTag,
  type ExternalSynonyms,
  type ResolvedAllergyTag,
} from "../drugs";
import { compareBySeverity, type AlertReport } from "./alert";
import { matchAllergies } from "./allergyAlerts";
import { createCheckedDrug, type CheckedDrug, type DrugInput } from "./checkedDrug";
import { findDuplicateAlerts } from "./duplicateAlerts";
import { findInteractionAlerts } from "./interactionAlerts";
import { createRuleIndex, type InteractionRule } from "./interactionRules";

/** A medicine from the patient's history. */
export type EarlierDrug = DrugInput & {
  id: string;
  origin: string;
  /** True when the patient would take it alongside the new items. */
  isOverlapping: boolean;
};

export type DrugCheckInput = {
  items: readonly DrugInput[];
  allergyTags: readonly string[];
  earlierDrugs?: readonly EarlierDrug[];
};

type DrugCheck = {
  drugs: CheckedDrug[];
  earlierDrugs: (CheckedDrug & { isOverlapping: boolean })[];
  tags: ResolvedAllergyTag[];
  /** The check needs only the rules that have both sides among these ids. */
  subjectIds: string[];
};

/** Resolves every name. Blank items are skipped, and the others keep their indexes. */
export function prepareDrugCheck(input: DrugCheckInput, synonyms?: ExternalSynonyms): DrugCheck {
  const drugs = input.items
    .map((item, index) => createCheckedDrug(item, index, synonyms))
    .filter((drug) => drug.name.trim() !== "");
  const earlierDrugs = (input.earlierDrugs ?? []).map((drug, index) => ({
    ...createCheckedDrug(drug, index, synonyms),
    id: drug.id,
    itemIndexes: [],
    origin: drug.origin,
    isOverlapping: drug.isOverlapping,
  }));
  const ingredients = [...drugs, ...earlierDrugs].flatMap((drug) => drug.ingredients);
  return {
    drugs,
    earlierDrugs,
    tags: input.allergyTags.filter((tag) => tag.trim() !== "").map(resolveAllergyTag),
    subjectIds: [...new Set(ingredients.flatMap(listSubjectIds))],
  };
}

/** Alerts are ordered by severity. */
export function runDrugCheck(
  { drugs, earlierDrugs, tags }: DrugCheck,
  rules: readonly InteractionRule[],
): AlertReport {
  const overlappingDrugs = earlierDrugs.filter((drug) => drug.isOverlapping);
  const alerts = [
    ...matchAllergies(drugs, tags),
    ...findInteractionAlerts(drugs, earlierDrugs, createRuleIndex(rules)),
    ...findDuplicateAlerts(drugs, overlappingDrugs),
  ];
  const unknownDrugs = [...drugs, ...earlierDrugs].filter((drug) => !drug.isFullyRecognised);
  const unknownTags = tags.filter((tag) => !tag.isFullyRecognised);
  const unchecked = [
    ...unknownDrugs.map((drug) => drug.name),
    ...unknownTags.map((tag) => tag.text),
  ];
  return { alerts: alerts.sort(compareBySeverity), unchecked: [...new Set(unchecked)] };
}
