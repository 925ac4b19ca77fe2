import { describeIngredientRules, type DrugRules } from "@rubrica/clinical/alerts";
import { listSubjectIds, resolveDrug } from "@rubrica/clinical/drugs";
import type { Tenant } from "../db/tenantScope";
import { listRulesInvolving } from "./interactionRules";
import { getCachedSynonyms } from "./synonyms";

export async function getDrugRules({ db, language }: Tenant, drugName: string): Promise<DrugRules> {
  const synonyms = await getCachedSynonyms(db, [drugName]);
  const { ingredients, isFullyRecognised } = resolveDrug(drugName, synonyms);
  const rules = await listRulesInvolving(db, ingredients.flatMap(listSubjectIds));
  return {
    isFullyRecognised,
    ingredients: ingredients.map((ingredient) =>
      describeIngredientRules(ingredient, rules, language),
    ),
  };
}
