import { isDocumentEntry, type HistoryEntry, type HistoryFilters } from "./entry";
import { matchesTextSearch, parseTextSearch } from "./textSearch";

/** For unsynced and cached entries. Unlike the server, it cannot search a document's whole body. */
export function filterHistoryEntries(
  entries: HistoryEntry[],
  filters: HistoryFilters,
): HistoryEntry[] {
  const { q = "", type, status, from, to } = filters;
  const search = parseTextSearch(q);

  function matchesSearch(entry: HistoryEntry): boolean {
    const amendments = entry.type === "note" ? entry.amendments.map(({ text }) => text) : [];
    return matchesTextSearch([entry.label, entry.summary, ...amendments].join(" "), search);
  }

  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!status || (isDocumentEntry(entry) && entry.status === status)) &&
      (!from || entry.date >= from) &&
      (!to || entry.date <= to) &&
      (q === "" || matchesSearch(entry)),
  );
}
