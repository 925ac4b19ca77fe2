import { foldText, toothSchema } from "../common";
import { isDocumentEntry, type HistoryEntry, type HistoryFilters } from "./entry";

/** Folded text matches when it contains every word and matches every pattern. */
type HistorySearch = {
  words: string[];
  /** Valid in both JavaScript and PostgreSQL. They keep tooth "36" from matching "360 mg" or a code. */
  toothPatterns: string[];
};

export function parseHistorySearch(searchText: string): HistorySearch {
  const words = foldText(searchText)
    .split(/[\s,#-]+/)
    .filter(Boolean);
  const teeth = words.filter((word) => toothSchema.safeParse(word).success);
  return {
    words,
    toothPatterns: teeth.map((tooth) => `(^|[^a-z0-9])${tooth}(?![0-9]|[a-z0-9]{6})`),
  };
}

/** For unsynced and cached entries. Unlike the server, it cannot search a document's whole body. */
export function filterHistoryEntries(
  entries: HistoryEntry[],
  filters: HistoryFilters,
): HistoryEntry[] {
  const { q = "", type, status, from, to } = filters;
  const { words, toothPatterns } = parseHistorySearch(q);

  function matchesSearch(entry: HistoryEntry): boolean {
    const amendments = entry.type === "note" ? entry.amendments.map(({ text }) => text) : [];
    const text = foldText([entry.label, entry.summary, ...amendments].join(" "));
    return (
      words.every((word) => text.includes(word)) &&
      toothPatterns.every((pattern) => new RegExp(pattern).test(text))
    );
  }

  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!status || (isDocumentEntry(entry) && entry.status === status)) &&
      (!from || entry.date >= from) &&
      (!to || entry.date <= to) &&
      (words.length === 0 || matchesSearch(entry)),
  );
}
