import { buildEntrySearchText, isDocumentEntry, type HistoryEntry } from "./entry";
import { listEntryTeeth } from "./entryTeeth";
import type { HistoryFilters } from "./page";
import { matchesTextSearch, parseTextSearch } from "./textSearch";

/** For unsynced and cached entries. Unlike the server, it cannot search a document's whole body. */
export function filterHistoryEntries(
  entries: HistoryEntry[],
  filters: HistoryFilters,
): HistoryEntry[] {
  const { q = "", type, status, from, to, tooth } = filters;
  const search = parseTextSearch(q);
  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!status || (isDocumentEntry(entry) && entry.status === status)) &&
      (!from || entry.date >= from) &&
      (!to || entry.date <= to) &&
      (!tooth || listEntryTeeth(entry).includes(tooth)) &&
      (q === "" || matchesTextSearch(buildEntrySearchText(entry), search)),
  );
}
