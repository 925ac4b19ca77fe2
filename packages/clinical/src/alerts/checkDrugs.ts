import type { Localized } from "../common";
import {
  listSubjectIds,
  resolveAllergyTag,
  type ExternalSynonyms,
  type ResolvedAllergyTag,
} from "../drugs";
import { compareBySeverity, type LocalizedAlert, type LocalizedAlertReport } from "./alert";
import { matchAllergies } from "./allergyAlerts";
import { createCheckedDrug, type CheckedDrug, type DrugInput } from "./checkedDrug";
import { findDuplicateAlerts } from "./duplicateAlerts";
import { findInteractionAlerts } from "./interactionAlerts";
import { createRuleIndex, type InteractionRule } from "./interactionRules";
import { findStopAlerts, type CheckedStop, type Stop } from "./stopAlerts";

/** A medicine from the patient's history. */
export type EarlierDrug = DrugInput & { id: string; origin: Localized };

export type StoppedDrug = DrugInput & Stop;

export type DrugCheckInput = {
  items: readonly DrugInput[];
  allergyTags: readonly string[];
  earlierDrugs?: readonly EarlierDrug[];
  stoppedDrugs?: readonly StoppedDrug[];
};

type DrugCheck = {
  drugs: CheckedDrug[];
  earlierDrugs: CheckedDrug[];
  stops: CheckedStop[];
  tags: ResolvedAllergyTag[];
  /** The check needs only the rules with one side among these ids, and the other in `subjectIds`. */
  itemSubjectIds: string[];
  subjectIds: string[];
};

/** True when `step` would raise the same alerts as `previous`. */
function repeatsDrug(step: CheckedDrug, previous: CheckedDrug | undefined): boolean {
  return (
    previous !== undefined &&
    step.localRoute === previous.localRoute &&
    step.ingredients.every((ingredient) => previous.ingredients.includes(ingredient)) &&
    (step.isFullyRecognised || (step.nameKey === previous.nameKey && !previous.isFullyRecognised))
  );
}

/** A taper alerts once, at its first step. */
function listCheckedItems(items: readonly DrugInput[], synonyms?: ExternalSynonyms): CheckedDrug[] {
  return items
    .map((item, index) => createCheckedDrug(item, index, synonyms))
    .filter(
      (drug, index, all) => !(items[index]?.followsPrevious && repeatsDrug(drug, all[index - 1])),
    )
    .filter((drug) => drug.name.trim() !== "");
}

function listDrugSubjectIds(drugs: CheckedDrug[]): string[] {
  return [...new Set(drugs.flatMap((drug) => drug.ingredients).flatMap(listSubjectIds))];
}

/** Resolves every name. Blank items are skipped, and the others keep their indexes. */
export function prepareDrugCheck(input: DrugCheckInput, synonyms?: ExternalSynonyms): DrugCheck {
  const drugs = listCheckedItems(input.items, synonyms);
  const earlierDrugs = (input.earlierDrugs ?? []).map((drug, index) => ({
    ...createCheckedDrug(drug, index, synonyms),
    id: drug.id,
    itemIndexes: [],
    origin: drug.origin,
  }));
  return {
    drugs,
    earlierDrugs,
    stops: (input.stoppedDrugs ?? []).map((stop, index) => ({
      ...stop,
      drug: createCheckedDrug(stop, index, synonyms),
    })),
    tags: input.allergyTags.filter((tag) => tag.trim() !== "").map(resolveAllergyTag),
    itemSubjectIds: listDrugSubjectIds(drugs),
    subjectIds: listDrugSubjectIds([...drugs, ...earlierDrugs]),
  };
}

export function listPatientAlerts({ drugs, stops, tags }: DrugCheck): LocalizedAlert[] {
  return [...matchAllergies(drugs, tags), ...findStopAlerts(drugs, stops)];
}

/** Alerts are ordered by severity. */
export function runDrugCheck(
  check: DrugCheck,
  rules: readonly InteractionRule[],
): LocalizedAlertReport {
  const { drugs, earlierDrugs, tags } = check;
  const alerts = [
    ...listPatientAlerts(check),
    ...findInteractionAlerts(drugs, earlierDrugs, createRuleIndex(rules)),
    ...findDuplicateAlerts(drugs, earlierDrugs),
  ];
  const unknownDrugs = [...drugs, ...earlierDrugs].filter((drug) => !drug.isFullyRecognised);
  const unknownTags = tags.filter((tag) => !tag.isFullyRecognised);
  const unchecked = [
    ...unknownDrugs.map((drug) => drug.name),
    ...unknownTags.map((tag) => tag.text),
  ];
  return { alerts: alerts.sort(compareBySeverity), unchecked: [...new Set(unchecked)] };
}
