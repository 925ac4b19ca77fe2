import { createLocalized, type Localized } from "../common";
import type { Ingredient } from "../drugs";
import { compareBySeverity, type LocalizedAlert, type Severity } from "./alert";
import {
  areTakenTogether,
  describeDrug,
  isPoorlyAbsorbed,
  listDrugPairs,
  type CheckedDrug,
  type DrugPair,
} from "./checkedDrug";
import { SWITCHABLE_CLASS_IDS } from "./data/pharmacologicClasses";
import { findMostSevereOutcome, type RuleIndex } from "./interactionRules";
import { isMarketedCombination } from "./marketedCombinations";

type Interaction = {
  first: Ingredient;
  second: Ingredient;
  severity: Severity;
  message: Localized;
};

const LOCAL_USE_NOTE: Localized = {
  en: "Unlikely with use on a small area. With systemic use:",
  "pt-BR": "Improvável com uso em área pequena. Com uso sistêmico:",
};

function addLocalUseNote(message: Localized): Localized {
  return createLocalized((language) => `${LOCAL_USE_NOTE[language]} ${message[language]}`);
}

function isRoutineSwitch(pair: DrugPair, first: Ingredient, second: Ingredient): boolean {
  return (
    !areTakenTogether(pair) &&
    SWITCHABLE_CLASS_IDS.some((id) => first.classes.includes(id) && second.classes.includes(id))
  );
}

function listInteractions([drug, other]: DrugPair, ruleIndex: RuleIndex): Interaction[] {
  return drug.ingredients.flatMap((first) =>
    other.ingredients.flatMap((second): Interaction[] => {
      const outcome =
        first === second ? undefined : findMostSevereOutcome(ruleIndex, first, second);
      if (!outcome || isRoutineSwitch([drug, other], first, second)) return [];
      return isPoorlyAbsorbed(drug, first) || isPoorlyAbsorbed(other, second)
        ? [{ first, second, severity: "minor", message: addLocalUseNote(outcome.message) }]
        : [{ first, second, ...outcome }];
    }),
  );
}

/** The interactions of the highest severity, one for each distinct message. */
function selectMostSevere(interactions: Interaction[]): Interaction[] {
  const interactionsByMessage = new Map<string, Interaction>();
  for (const interaction of interactions) {
    if (interactionsByMessage.has(interaction.message.en)) continue;
    interactionsByMessage.set(interaction.message.en, interaction);
  }
  const sorted = [...interactionsByMessage.values()].sort(compareBySeverity);
  return sorted.filter(({ severity }) => severity === sorted[0]?.severity);
}

function findPairAlerts([drug, other]: DrugPair, ruleIndex: RuleIndex): LocalizedAlert[] {
  const interactions = listInteractions([drug, other], ruleIndex);
  return selectMostSevere(interactions).map(({ first, second, severity, message }) => ({
    id: `interaction:${drug.id}:${other.id}:${first.id}:${second.id}`,
    kind: "interaction",
    severity,
    message: {
      en: `${describeDrug(drug, "en", first)} with ${describeDrug(other, "en", second)}. ${message.en}`,
      "pt-BR": `${describeDrug(drug, "pt-BR", first)} com ${describeDrug(other, "pt-BR", second)}. ${message["pt-BR"]}`,
    },
    itemIndexes: [...drug.itemIndexes, ...other.itemIndexes],
  }));
}

/** For two medicines typed as one item. A marketed combination's lesser interactions are intended. */
function findInternalAlerts(drug: CheckedDrug, ruleIndex: RuleIndex): LocalizedAlert[] {
  const interactions = listInteractions([drug, drug], ruleIndex).filter(
    ({ first, second, severity }) => severity === "major" || !isMarketedCombination(first, second),
  );
  return selectMostSevere(interactions).map(({ first, second, severity, message }) => ({
    id: `interaction:${drug.id}:${first.id}:${second.id}`,
    kind: "interaction",
    severity,
    message: {
      en: `${first.name.en} with ${second.inlineName.en}. ${message.en}`,
      "pt-BR": `${first.name["pt-BR"]} com ${second.inlineName["pt-BR"]}. ${message["pt-BR"]}`,
    },
    itemIndexes: drug.itemIndexes,
  }));
}

export function findInteractionAlerts(
  drugs: CheckedDrug[],
  earlierDrugs: CheckedDrug[],
  ruleIndex: RuleIndex,
): LocalizedAlert[] {
  // An ingredient that is prescribed again alerts through its item, and not a second time.
  const prescribedIngredients = new Set(
    drugs.filter((drug) => !drug.localRoute).flatMap((drug) => drug.ingredients),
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
