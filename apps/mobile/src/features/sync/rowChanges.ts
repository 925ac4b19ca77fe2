import type { Language } from "@rubrica/clinical/common";
import type { DocumentType } from "@rubrica/clinical/documents";
import { isDocumentEntry } from "@rubrica/clinical/history";
import type { RootState } from "../../store/createStore";
import { getItemPatient, type OutboxItem } from "../../store/outboxItems";
import type { RecentWrites, RecordRow } from "../../store/recentWritesSlice";
import type { RowChange } from "../../utils/mergeRows";
import { getZonedDate } from "../../utils/zonedTime";
import { getOutboxKindDefinition } from "./kinds";

export type RecordRowChange = RowChange<RecordRow> & { patientId: string };

export function isDocumentChange(
  change: RecordRowChange,
): change is RecordRowChange & RowChange<Extract<RecordRow, { type: DocumentType }>> {
  return change.row === null || isDocumentEntry(change.row);
}

/** The writes that a list requested at `loadedAt` may lack, without those of an open record. */
export function selectWritesSince(state: RootState, loadedAt: number): RecentWrites {
  return state.recentWrites.filter(
    ({ id, confirmedAt }) => confirmedAt >= loadedAt && !state.outbox.items[id]?.editorKeys.length,
  );
}

/** Oldest first: what the server has confirmed, then what waits in the outbox. */
export function listRowChanges(
  writes: RecentWrites,
  items: OutboxItem[],
  utcOffsetMinutes: number,
  language: Language,
): RecordRowChange[] {
  const unsyncedChanges = items.flatMap((item) => {
    const writtenDate = getZonedDate(item.writtenAt, utcOffsetMinutes);
    const row =
      !item.isHeld && getOutboxKindDefinition(item.kind).buildRow?.(item, writtenDate, language);
    if (!row) return [];
    const { patientId } = getItemPatient(item);
    return { id: item.id, patientId, row: item.isDiscarded ? null : row };
  });
  return [...writes, ...unsyncedChanges];
}
