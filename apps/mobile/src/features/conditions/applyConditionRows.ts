import type { Condition } from "@rubrica/clinical/conditions";
import type { RecordRow } from "../../store/recentWritesSlice";

/** Applies this phone's changes, oldest first, to the conditions that were loaded. */
export function applyConditionRows(loadedConditions: Condition[], rows: RecordRow[]): Condition[] {
  const conditionsById = new Map(loadedConditions.map((condition) => [condition.id, condition]));
  for (const row of rows) {
    if (row.type !== "condition") continue;
    const { conditionId: id, patientId, revision, condition } = row;
    const loaded = conditionsById.get(id);
    // As the upload's merge will: a change does not lift the privacy of a revision that it never saw.
    const isPrivate =
      condition.isPrivate || (loaded?.isPrivate === true && loaded.revision > revision);
    if (row.action === "removed") conditionsById.delete(id);
    else conditionsById.set(id, { id, patientId, revision, ...condition, isPrivate });
  }
  return [...conditionsById.values()];
}
