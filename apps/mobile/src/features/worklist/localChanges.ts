import { isVoidEntry } from "@rubrica/clinical/history";
import { MAX_TILE_COUNT } from "@rubrica/clinical/worklist";
import type { RecordRowChange } from "../sync/rowChanges";

/** `changes` is oldest first, so a record's last change decides whether it still answers. */
export function removeAnsweredRequests<Request extends { id: string }>(
  requests: Request[],
  changes: RecordRowChange[],
): Request[] {
  const latestRows = new Map(changes.map(({ id, row }) => [id, row]));
  const answeredIds = [...latestRows.values()].map((row) =>
    row && "answersId" in row && !isVoidEntry(row) ? row.answersId : undefined,
  );
  return requests.filter(({ id }) => !answeredIds.includes(id));
}

type LoadedRows = {
  /** The loaded rows, before and after this phone's changes. */
  loadedCount: number;
  rowCount: number;
  hasNextPage: boolean;
};

/** Applies to `serverCount` the rows that this phone added to its list or removed from it. */
export function adjustCount(
  serverCount: number,
  { loadedCount, rowCount, hasNextPage }: LoadedRows,
): number {
  if (rowCount === loadedCount) return serverCount;
  // The server stopped counting, so an unknown number of rows remain.
  if (hasNextPage && serverCount >= MAX_TILE_COUNT) return serverCount;
  // `serverCount` loads separately and may already include a change, so a whole list is counted.
  return hasNextPage ? serverCount + rowCount - loadedCount : rowCount;
}

/** A dismissed row, and its index among the rows on screen. */
export type Dismissal<Item> = { item: Item; index: number };

/** Keeps each dismissed row in its position, although the server no longer lists it. */
export function insertDismissedItems<Item extends { id: string }>(
  items: Item[],
  dismissals: Dismissal<Item>[],
): Item[] {
  const rows = items.filter(({ id }) => !dismissals.some(({ item }) => item.id === id));
  const sortedDismissals = [...dismissals].sort((first, second) => first.index - second.index);
  for (const { item, index } of sortedDismissals) rows.splice(index, 0, item);
  return rows;
}
