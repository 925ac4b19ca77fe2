import { z } from "zod";
import type { Language, Localized } from "../common";
import { getSubjectLabel, listAllergyClassIds, listSubjectIds, type Ingredient } from "../drugs";
import { compareBySeverity, severitySchema, type Severity } from "./alert";
import { DIRECTED_CROSS_REACTIONS } from "./allergyAlerts";
import type { InteractionRule } from "./interactionRules";

const ruleSummarySchema = z.object({
  severity: severitySchema,
  /** Labels of the ingredients and classes on the rule's other side. */
  counterparts: z.array(z.string()),
  message: z.string(),
});
export type RuleSummary = z.infer<typeof ruleSummarySchema>;

const ingredientRulesSchema = z.object({
  name: z.string(),
  classLabel: z.string(),
  allergyRules: z.array(ruleSummarySchema),
  interactionRules: z.array(ruleSummarySchema),
});
type IngredientRules = z.infer<typeof ingredientRulesSchema>;

export const drugRulesSchema = z.object({
  isFullyRecognised: z.boolean(),
  ingredients: z.array(ingredientRulesSchema),
});
export type DrugRules = z.infer<typeof drugRulesSchema>;

type DirectedRule = { severity: Severity; message: Localized; counterpartIds: string[] };

function listLabels(subjectIds: string[], language: Language): string[] {
  return [...new Set(subjectIds)].map((id) => getSubjectLabel(id, language) ?? id);
}

/** One summary for each message, most severe first. */
function summarizeRules(rules: DirectedRule[], language: Language): RuleSummary[] {
  const rulesByMessage = new Map<string, DirectedRule>();
  for (const rule of rules) {
    const earlierIds = rulesByMessage.get(rule.message.en)?.counterpartIds ?? [];
    rulesByMessage.set(rule.message.en, {
      ...rule,
      counterpartIds: [...earlierIds, ...rule.counterpartIds],
    });
  }
  return [...rulesByMessage.values()]
    .sort(compareBySeverity)
    .map(({ severity, message, counterpartIds }) => ({
      severity,
      message: message[language],
      counterparts: listLabels(counterpartIds, language),
    }));
}

function listAllergyRules(ingredient: Ingredient): DirectedRule[] {
  const ownIds = listSubjectIds(ingredient);
  const crossReactions = DIRECTED_CROSS_REACTIONS.filter(({ drugIds }) =>
    drugIds.some((id) => ownIds.includes(id)),
  );
  return [
    {
      severity: "major",
      message: {
        en: "An allergy to the same ingredient or class.",
        "pt-BR": "Alergia ao mesmo princípio ativo ou à mesma classe.",
      },
      counterpartIds: [ingredient.id, ...listAllergyClassIds(ingredient)],
    },
    ...crossReactions.map((reaction) => ({
      ...reaction,
      counterpartIds: reaction.allergenIds.filter((id) => id !== ingredient.id),
    })),
  ];
}

function listInteractionRules(ingredient: Ingredient, rules: InteractionRule[]): DirectedRule[] {
  const ownIds = listSubjectIds(ingredient);
  return rules.flatMap((rule) => {
    const counterpartIds = [
      ...(ownIds.includes(rule.ingredientA) ? [rule.ingredientB] : []),
      ...(ownIds.includes(rule.ingredientB) ? [rule.ingredientA] : []),
    ].filter((id) => id !== ingredient.id);
    return counterpartIds.length > 0 ? [{ ...rule, counterpartIds }] : [];
  });
}

export function describeIngredientRules(
  ingredient: Ingredient,
  rules: InteractionRule[],
  language: Language,
): IngredientRules {
  const [classLabel = ""] = listLabels(ingredient.classes, language);
  return {
    name: ingredient.name[language],
    classLabel,
    allergyRules: summarizeRules(listAllergyRules(ingredient), language),
    interactionRules: summarizeRules(listInteractionRules(ingredient, rules), language),
  };
}
