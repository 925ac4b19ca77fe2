import { createLocalized, type Localized } from "../common";
import { listSubjectIds, splitCommaList, type Ingredient } from "../drugs";
import { compareBySeverity, type Severity } from "./alert";
import { ANAESTHESIA_INTERACTIONS } from "./data/anaesthesiaInteractions";
import { BLEEDING_INTERACTIONS } from "./data/bleedingInteractions";
import { CARDIOVASCULAR_INTERACTIONS } from "./data/cardiovascularInteractions";
import { CYP3A4_INTERACTIONS } from "./data/cyp3a4Interactions";
import { ENZYME_INDUCTION_INTERACTIONS } from "./data/enzymeInductionInteractions";
import { HEART_RHYTHM_INTERACTIONS } from "./data/heartRhythmInteractions";
import type { InteractionDefinition } from "./data/interactionDefinition";
import { METABOLISM_INTERACTIONS } from "./data/metabolismInteractions";
import { NERVOUS_SYSTEM_INTERACTIONS } from "./data/nervousSystemInteractions";
import { POTASSIUM_INTERACTIONS } from "./data/potassiumInteractions";
import { SEROTONIN_AND_SEIZURE_INTERACTIONS } from "./data/serotoninAndSeizureInteractions";
import { THROMBOSIS_INTERACTIONS } from "./data/thrombosisInteractions";
import { TOXICITY_AND_ABSORPTION_INTERACTIONS } from "./data/toxicityAndAbsorptionInteractions";
import { TRANSPORTER_INTERACTIONS } from "./data/transporterInteractions";

/** Each side is an ingredient, class or group id. */
export type InteractionRule = {
  ingredientA: string;
  ingredientB: string;
  severity: Severity;
  message: Localized;
};

/** Holds each rule under both orders of its sides. */
export type RuleIndex = Map<string, Map<string, InteractionRule>>;

const DEFINITIONS = [
  ...ANAESTHESIA_INTERACTIONS,
  ...BLEEDING_INTERACTIONS,
  ...CARDIOVASCULAR_INTERACTIONS,
  ...CYP3A4_INTERACTIONS,
  ...METABOLISM_INTERACTIONS,
  ...NERVOUS_SYSTEM_INTERACTIONS,
  ...TOXICITY_AND_ABSORPTION_INTERACTIONS,
  ...HEART_RHYTHM_INTERACTIONS,
  ...POTASSIUM_INTERACTIONS,
  ...THROMBOSIS_INTERACTIONS,
  ...SEROTONIN_AND_SEIZURE_INTERACTIONS,
  ...ENZYME_INDUCTION_INTERACTIONS,
  ...TRANSPORTER_INTERACTIONS,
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

/** The pair's highest severity, with the message of each rule that has it. */
export function findMostSevereOutcome(
  index: RuleIndex,
  first: Ingredient,
  second: Ingredient,
): Pick<InteractionRule, "severity" | "message"> | undefined {
  const secondIds = listSubjectIds(second);
  const rules = listSubjectIds(first).flatMap((firstId) => {
    const rulesByOtherId = index.get(firstId);
    return rulesByOtherId ? secondIds.flatMap((id) => rulesByOtherId.get(id) ?? []) : [];
  });
  const severity = rules.sort(compareBySeverity)[0]?.severity;
  if (!severity) return undefined;
  const messages = rules.filter((rule) => rule.severity === severity).map((rule) => rule.message);
  const distinctMessages = [...new Map(messages.map((message) => [message.en, message])).values()];
  return {
    severity,
    message: createLocalized((language) =>
      distinctMessages.map((message) => message[language]).join(" "),
    ),
  };
}
