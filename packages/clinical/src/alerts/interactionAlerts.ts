import type { Ingredient } from "../drugs";
import { compareBySeverity, type ClinicalAlert, type Severity } from "./alert";
import {
  describeDrug,
  isPoorlyAbsorbed,
  listDrugPairs,
  type CheckedDrug,
  type DrugPair,
} from "./checkedDrug";
import { findMostSevereRule, type RuleIndex } from "./interactionRules";

type Interaction = { first: Ingredient; second: Ingredient; severity: Severity; message: string };

const SKIN_USE_NOTE = "Unlikely with use on a small area of skin. With systemic use:";

/** The interactions of the pair's highest severity, one for each distinct message. */
function findInteractions([drug, other]: DrugPair, ruleIndex: RuleIndex): Interaction[] {
  const interactionsByMessage = new Map<string, Interaction>();
  for (const first of drug.ingredients) {
    for (const second of other.ingredients) {
      const rule = first === second ? undefined : findMostSevereRule(ruleIndex, first, second);
      if (!rule) continue;
      const isUnlikely = isPoorlyAbsorbed(drug, first) || isPoorlyAbsorbed(other, second);
      const severity = isUnlikely ? "minor" : rule.severity;
      const message = isUnlikely ? `${SKIN_USE_NOTE} ${rule.message}` : rule.message;
      if (interactionsByMessage.has(message)) continue;
      interactionsByMessage.set(message, { first, second, severity, message });
    }
  }
  const interactions = [...interactionsByMessage.values()].sort(compareBySeverity);
  return interactions.filter(({ severity }) => severity === interactions[0]?.severity);
}

function findPairAlerts([drug, other]: DrugPair, ruleIndex: RuleIndex): ClinicalAlert[] {
  return findInteractions([drug, other], ruleIndex).map(({ first, second, severity, message }) => ({
    id: `interaction:${drug.id}:${other.id}:${first.id}:${second.id}`,
    kind: "interaction",
    severity,
    message: `${describeDrug(drug, first)} with ${describeDrug(other, second)}. ${message}`,
    itemIndexes: [...drug.itemIndexes, ...other.itemIndexes],
  }));
}

/** For two medicines typed as one item. Marketed combinations often have lesser interactions. */
function findInternalAlerts(drug: CheckedDrug, ruleIndex: RuleIndex): ClinicalAlert[] {
  return findInteractions([drug, drug], ruleIndex)
    .filter(({ severity }) => severity === "major")
    .map(({ first, second, severity, message }) => ({
      id: `interaction:${drug.id}:${first.id}:${second.id}`,
      kind: "interaction",
      severity,
      message: `${first.name} with ${second.id}. ${message}`,
      itemIndexes: drug.itemIndexes,
    }));
}

export function findInteractionAlerts(
  drugs: CheckedDrug[],
  earlierDrugs: CheckedDrug[],
  ruleIndex: RuleIndex,
): ClinicalAlert[] {
  // An ingredient that is prescribed again alerts through its item, and not a second time.
  const prescribedIngredients = new Set(
    drugs.filter((drug) => !drug.isAppliedToSkin).flatMap((drug) => drug.ingredients),
  );
  const otherEarlierDrugs = earlierDrugs.map((drug) => ({
    ...drug,
    ingredients: drug.ingredients.filter((ingredient) => !prescribedIngredients.has(ingredient)),
  }));

  return [
    ...listDrugPairs(drugs, otherEarlierDrugs).flatMap((pair) => findPairAlerts(pair, ruleIndex)),
    ...drugs.flatMap((drug) => findInternalAlerts(drug, ruleIndex)),
  ];
}
