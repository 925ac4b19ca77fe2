import { countDaysBetween, type CalendarDate } from "@rubrica/clinical/common";
import { documentStatusSchema } from "@rubrica/clinical/documents";

/** A change that this phone made to one record. `row` is null when it deleted the record. */
export type RowChange<Row> = { id: string; row: Row | null };

export type ListRules<Row> = {
  /** Chooses between a listed row and this phone's version of it. Null removes the row. */
  chooseRow(listedRow: Row, changedRow: Row | null): Row | null;
  /** Must be stable, because new rows arrive first, newest on top. */
  sortRows(rows: Row[]): Row[];
};

/** Applies `changes`, oldest first, to the rows that a list has loaded. */
export function mergeRows<Row extends { id: string }>(
  listedRows: Row[],
  changes: RowChange<Row>[],
  { chooseRow, sortRows }: ListRules<Row>,
): Row[] {
  if (changes.length === 0) return listedRows;
  // Reversed, so that a row appended to the map ends at the top of the list.
  const rowsById = new Map([...listedRows].reverse().map((row) => [row.id, row]));
  for (const { id, row } of changes) {
    const listedRow = rowsById.get(id);
    const chosenRow = listedRow ? chooseRow(listedRow, row) : row;
    if (chosenRow) rowsById.set(id, chosenRow);
    else rowsById.delete(id);
  }
  return sortRows([...rowsById.values()].reverse());
}

type DatedRow = { id: string; date: CalendarDate; status?: string };

function getStatusIndex({ status }: DatedRow): number {
  return documentStatusSchema.options.findIndex((documentStatus) => documentStatus === status);
}

/** For the timeline and the document lists: newest day first, and no status moves back. */
export function mergeDatedRows<Row extends DatedRow>(
  listedRows: Row[],
  changes: RowChange<Row>[],
): Row[] {
  return mergeRows(listedRows, changes, {
    chooseRow(listedRow, changedRow) {
      // A draft that was discarded here may have been issued elsewhere.
      if (!changedRow) return listedRow.status && listedRow.status !== "draft" ? listedRow : null;
      if (getStatusIndex(changedRow) < getStatusIndex(listedRow)) return listedRow;
      // An edited draft stays under the day on which it was started.
      return changedRow.status === "draft" ? { ...changedRow, date: listedRow.date } : changedRow;
    },
    sortRows: (rows) => rows.sort((first, second) => countDaysBetween(first.date, second.date)),
  });
}
