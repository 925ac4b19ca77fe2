import type { RootState } from "./createStore";
import type { OutboxItem } from "./outboxItems";
import type { Preferences } from "./preferencesSlice";

export type KeptPatientIds = Preferences["keptPatientIds"];

export function selectKeptPatientIds(state: RootState): KeptPatientIds {
  return state.preferences.keptPatientIds;
}

/** The record that `patientId` was merged into, or `patientId` itself. */
export function selectCurrentPatientId(state: RootState, patientId: string): string {
  return selectKeptPatientIds(state)[patientId] ?? patientId;
}

/**
 * A duplicate's item as the kept record's screens show it. The stored item keeps the duplicate's id,
 * so that it reaches the duplicate again if the merge is undone before the upload.
 */
export function resolveItemPatient<Item extends OutboxItem>(
  item: Item,
  keptPatientIds: KeptPatientIds,
): Item {
  const keptId = item.kind !== "patient" && keptPatientIds[item.content.patientId];
  return keptId ? { ...item, content: { ...item.content, patientId: keptId } } : item;
}
