import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../../store/createStore";
import {
  getEntryPatient,
  isUnsynced,
  sortByWritingTime,
  type OutboxEntry,
} from "../../store/outboxEntries";
import type { ListRow, RecentWrites } from "../../store/recentWritesSlice";
import { getZonedDate } from "../../utils/zonedTime";
import { getKindDefinition } from "./kinds";
import type { RowChange } from "./mergeRows";

export type ListRowChange = RowChange<ListRow> & { patientId: string };

export function isDocumentChange(
  change: ListRowChange,
): change is ListRowChange & RowChange<Extract<ListRow, { status: string }>> {
  return change.row === null || "status" in change.row;
}

// Both selectors leave out an open record, so that typing does not re-render the lists behind it.

export const selectClosedEntries = createSelector(
  (state: RootState) => state.outbox.entries,
  (entries): OutboxEntry[] =>
    sortByWritingTime(
      Object.values(entries).filter((entry) => isUnsynced(entry) && entry.editorKeys.length === 0),
    ),
);

/** The writes that a list requested at `loadedAt` may lack. */
export function selectWritesSince(state: RootState, loadedAt: number): RecentWrites {
  return state.recentWrites.filter(
    ({ id, confirmedAt }) =>
      confirmedAt >= loadedAt && !state.outbox.entries[id]?.editorKeys.length,
  );
}

/** Oldest first: what the server has confirmed, then what waits in the outbox. */
export function listRowChanges(
  writes: RecentWrites,
  entries: OutboxEntry[],
  utcOffsetMinutes: number,
): ListRowChange[] {
  const unsyncedChanges = entries.flatMap((entry) => {
    const writtenDate = getZonedDate(entry.writtenAt, utcOffsetMinutes);
    const row = !entry.isHeld && getKindDefinition(entry.kind).buildRow?.(entry, writtenDate);
    if (!row) return [];
    const { patientId } = getEntryPatient(entry);
    return { id: entry.id, patientId, row: entry.isDiscarded ? null : row };
  });
  return [...writes, ...unsyncedChanges];
}
