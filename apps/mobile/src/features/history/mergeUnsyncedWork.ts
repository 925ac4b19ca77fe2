import { countDaysBetween } from "@rubrica/clinical/common";
import { isDocumentEntry, type HistoryEntry } from "@rubrica/clinical/history";

/** One patient's changes that the server does not have yet. */
export type UnsyncedWork = { entries: HistoryEntry[]; discardedDraftIds: string[] };

function isDraft(entry: HistoryEntry): boolean {
  return isDocumentEntry(entry) && entry.status === "draft";
}

/** Newest first. Only a draft is replaced or removed: any other stored entry is final. */
export function mergeUnsyncedWork(
  storedEntries: HistoryEntry[],
  work: UnsyncedWork,
): HistoryEntry[] {
  if (work.entries.length === 0 && work.discardedDraftIds.length === 0) return storedEntries;

  const storedIds = new Set(storedEntries.map((entry) => entry.id));
  const newEntries = work.entries.filter((entry) => !storedIds.has(entry.id));
  const keptEntries = storedEntries
    .filter((entry) => !isDraft(entry) || !work.discardedDraftIds.includes(entry.id))
    .map((entry) => {
      const editedDraft = isDraft(entry) && work.entries.find(({ id }) => id === entry.id);
      return editedDraft ? { ...editedDraft, date: entry.date } : entry;
    });
  return [...newEntries, ...keptEntries].sort((first, second) =>
    countDaysBetween(first.date, second.date),
  );
}
