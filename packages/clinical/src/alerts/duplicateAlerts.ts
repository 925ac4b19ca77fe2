import type { ClinicalAlert } from "./alert";
import {
  describeDrug,
  areTakenTogether,
  listDrugPairs,
  type CheckedDrug,
  type DrugPair,
} from "./checkedDrug";

function findPairAlerts([drug, other]: DrugPair): ClinicalAlert[] {
  if (!areTakenTogether([drug, other])) return [];
  const sharedIds = drug.ingredients
    .filter((ingredient) => other.ingredients.includes(ingredient))
    .map((ingredient) => ingredient.id);
  if (sharedIds.length === 0 && drug.nameKey !== other.nameKey) return [];

  const explanation =
    drug.nameKey === other.nameKey ? "" : `: both contain ${sharedIds.join(" and ")}`;
  return [
    {
      id: `duplicate:${drug.id}:${other.id}`,
      kind: "duplicate",
      severity: drug.localRoute === other.localRoute ? "moderate" : "minor",
      message: `${describeDrug(drug)} overlaps with ${describeDrug(other)}${explanation}. Check the total dose, and tell the patient whether to use both.`,
      itemIndexes: [...drug.itemIndexes, ...other.itemIndexes],
    },
  ];
}

export function findDuplicateAlerts(
  drugs: CheckedDrug[],
  earlierDrugs: CheckedDrug[],
): ClinicalAlert[] {
  return listDrugPairs(drugs, earlierDrugs).flatMap(findPairAlerts);
}
