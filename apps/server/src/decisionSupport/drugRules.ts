import { describeIngredientRules, type DrugRules } from "@rubrica/clinical/alerts";
import { listSubjectIds, resolveDrug } from "@rubrica/clinical/drugs";
import type { Db } from "../db/database";
import { listRulesInvolving } from "./interactionRules";
import { getCachedSynonyms } from "./synonyms";

export async function getDrugRules(db: Db, drugName: string): Promise<DrugRules> {
  const synonyms = await getCachedSynonyms(db, [drugName]);
  const { ingredients, isFullyRecognised } = resolveDrug(drugName, synonyms);
  const rules = await listRulesInvolving(db, ingredients.flatMap(listSubjectIds));
  return {
    isFullyRecognised,
    ingredients: ingredients.map((ingredient) => describeIngredientRules(ingredient, rules)),
  };
}
