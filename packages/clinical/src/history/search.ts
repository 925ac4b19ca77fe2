import { buildEntrySearchText, isDocumentEntry, type HistoryEntry } from "./entry";
import type { HistoryFilters } from "./page";
import { matchesTextSearch, parseTextSearch } from "./textSearch";

/** For unsynced and cached entries. Unlike the server, it cannot search a document's whole body. */
export function filterHistoryEntries(
  entries: HistoryEntry[],
  filters: HistoryFilters,
): HistoryEntry[] {
  const { q = "", type, status, from, to } = filters;
  const search = parseTextSearch(q);
  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!status || (isDocumentEntry(entry) && entry.status === status)) &&
      (!from || entry.date >= from) &&
      (!to || entry.date <= to) &&
      (q === "" || matchesTextSearch(buildEntrySearchText(entry), search)),
  );
}
