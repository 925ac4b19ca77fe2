import type { AlertReport, DrugListCheckRequest } from "@rubrica/clinical/alerts";
import { splitDrugList } from "@rubrica/clinical/drugs";
import type { Db } from "../db/database";
import { checkDrugs } from "./checkPrescription";

/** `itemIndexes` of each alert refers to `drugs`, although one entry may list several medicines. */
export async function checkDrugList(
  db: Db,
  { drugs, allergies }: DrugListCheckRequest,
): Promise<AlertReport> {
  const items = drugs.flatMap((entry, entryIndex) =>
    splitDrugList(entry).map((drugName) => ({ drugName, entryIndex })),
  );
  function listEntryIndexes(itemIndexes: number[]): number[] {
    return [...new Set(itemIndexes.flatMap((itemIndex) => items[itemIndex]?.entryIndex ?? []))];
  }

  const { alerts, unchecked } = await checkDrugs(db, { items, allergyTags: allergies });
  return {
    alerts: alerts.map((alert) => ({ ...alert, itemIndexes: listEntryIndexes(alert.itemIndexes) })),
    unchecked,
  };
}
