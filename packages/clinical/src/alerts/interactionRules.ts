import { listSubjectIds, splitCommaList, type Ingredient } from "../drugs";
import { compareBySeverity, type Severity } from "./alert";
import { ANAESTHESIA_INTERACTIONS } from "./data/anaesthesiaInteractions";
import { BLEEDING_INTERACTIONS } from "./data/bleedingInteractions";
import { CARDIOVASCULAR_INTERACTIONS } from "./data/cardiovascularInteractions";
import type { InteractionDefinition } from "./data/interactionDefinition";
import { METABOLISM_INTERACTIONS } from "./data/metabolismInteractions";
import { NERVOUS_SYSTEM_INTERACTIONS } from "./data/nervousSystemInteractions";
import { TOXICITY_AND_ABSORPTION_INTERACTIONS } from "./data/toxicityAndAbsorptionInteractions";

/** Each side is an ingredient, class or group id. */
export type InteractionRule = {
  ingredientA: string;
  ingredientB: string;
  severity: Severity;
  message: string;
};

/** Holds each rule under both orders of its sides. */
export type RuleIndex = Map<string, Map<string, InteractionRule>>;

const DEFINITIONS = [
  ...BLEEDING_INTERACTIONS,
  ...CARDIOVASCULAR_INTERACTIONS,
  ...ANAESTHESIA_INTERACTIONS,
  ...NERVOUS_SYSTEM_INTERACTIONS,
  ...METABOLISM_INTERACTIONS,
  ...TOXICITY_AND_ABSORPTION_INTERACTIONS,
];

function expandDefinition({ between, ...outcome }: InteractionDefinition): InteractionRule[] {
  return splitCommaList(between[0]).flatMap((firstId) =>
    splitCommaList(between[1]).map((secondId) =>
      firstId < secondId
        ? { ingredientA: firstId, ingredientB: secondId, ...outcome }
        : { ingredientA: secondId, ingredientB: firstId, ...outcome },
    ),
  );
}

/** One rule for each unordered pair of ids. Of two definitions, the more severe one is kept. */
export function listBundledRules(): InteractionRule[] {
  const rulesByPair = new Map<string, InteractionRule>();
  for (const rule of DEFINITIONS.flatMap(expandDefinition).sort(compareBySeverity)) {
    const pairKey = `${rule.ingredientA}|${rule.ingredientB}`;
    if (!rulesByPair.has(pairKey)) rulesByPair.set(pairKey, rule);
  }
  return [...rulesByPair.values()];
}

export function createRuleIndex(rules: readonly InteractionRule[]): RuleIndex {
  const index: RuleIndex = new Map();
  function addRule(firstId: string, secondId: string, rule: InteractionRule): void {
    const rulesByOtherId = index.get(firstId) ?? new Map<string, InteractionRule>();
    index.set(firstId, rulesByOtherId.set(secondId, rule));
  }
  for (const rule of rules) {
    addRule(rule.ingredientA, rule.ingredientB, rule);
    addRule(rule.ingredientB, rule.ingredientA, rule);
  }
  return index;
}

/** On equal severity, a rule for the ingredient wins over a rule for its class. */
export function findMostSevereRule(
  index: RuleIndex,
  first: Ingredient,
  second: Ingredient,
): InteractionRule | undefined {
  const secondIds = listSubjectIds(second);
  let mostSevere: InteractionRule | undefined;
  for (const firstId of listSubjectIds(first)) {
    const rulesByOtherId = index.get(firstId);
    if (!rulesByOtherId) continue;
    for (const secondId of secondIds) {
      const rule = rulesByOtherId.get(secondId);
      if (rule && (!mostSevere || compareBySeverity(rule, mostSevere) < 0)) mostSevere = rule;
    }
  }
  return mostSevere;
}
