import type { DrugListCheckRequest, LocalizedAlertReport } from "@rubrica/clinical/alerts";
import { splitDrugList } from "@rubrica/clinical/drugs";
import type { Db } from "../db/database";
import { checkDrugs } from "./checkPrescription";

/** `itemIndexes` of each alert refers to `drugs`, although one line may list several medicines. */
export async function checkDrugList(
  db: Db,
  { drugs, allergies }: DrugListCheckRequest,
): Promise<LocalizedAlertReport> {
  const items = drugs.flatMap((line, lineIndex) =>
    splitDrugList(line).map((drugName) => ({ drugName, lineIndex })),
  );
  function listLineIndexes(itemIndexes: number[]): number[] {
    return [...new Set(itemIndexes.flatMap((itemIndex) => items[itemIndex]?.lineIndex ?? []))];
  }

  const { alerts, unchecked } = await checkDrugs(db, { items, allergyTags: allergies });
  return {
    alerts: alerts.map((alert) => ({ ...alert, itemIndexes: listLineIndexes(alert.itemIndexes) })),
    unchecked,
  };
}
