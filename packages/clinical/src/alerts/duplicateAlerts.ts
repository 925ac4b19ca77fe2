import type { Localized } from "../common";
import type { Ingredient } from "../drugs";
import type { LocalizedAlert } from "./alert";
import {
  describeDrug,
  areTakenTogether,
  listDrugPairs,
  type CheckedDrug,
  type DrugPair,
} from "./checkedDrug";

function describeOverlap([drug, other]: DrugPair, sharedIngredients: Ingredient[]): Localized {
  const names = sharedIngredients.map(({ inlineName }) => inlineName);
  const explanation: Localized =
    drug.nameKey === other.nameKey
      ? { en: "", "pt-BR": "" }
      : {
          en: `: both contain ${names.map((name) => name.en).join(" and ")}`,
          "pt-BR": `: ambos contêm ${names.map((name) => name["pt-BR"]).join(" e ")}`,
        };
  return {
    en: `${describeDrug(drug, "en")} overlaps with ${describeDrug(other, "en")}${explanation.en}. Check the total dose, and tell the patient whether to use both.`,
    "pt-BR": `${describeDrug(drug, "pt-BR")} se sobrepõe a ${describeDrug(other, "pt-BR")}${explanation["pt-BR"]}. Confira a dose total e diga ao paciente se deve ou não usar os dois.`,
  };
}

function findPairAlerts([drug, other]: DrugPair): LocalizedAlert[] {
  if (!areTakenTogether([drug, other])) return [];
  const sharedIngredients = drug.ingredients.filter((ingredient) =>
    other.ingredients.includes(ingredient),
  );
  if (sharedIngredients.length === 0 && drug.nameKey !== other.nameKey) return [];

  return [
    {
      id: `duplicate:${drug.id}:${other.id}`,
      kind: "duplicate",
      severity: drug.localRoute === other.localRoute ? "moderate" : "minor",
      message: describeOverlap([drug, other], sharedIngredients),
      itemIndexes: [...drug.itemIndexes, ...other.itemIndexes],
    },
  ];
}

export function findDuplicateAlerts(
  drugs: CheckedDrug[],
  earlierDrugs: CheckedDrug[],
): LocalizedAlert[] {
  return listDrugPairs(drugs, earlierDrugs).flatMap(findPairAlerts);
}
