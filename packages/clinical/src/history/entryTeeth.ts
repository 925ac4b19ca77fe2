import { isDocumentEntry, isVoidEntry, type HistoryEntry } from "./entry";

/** The teeth in the entry's structured fields. A draft, or a cancelled or withdrawn entry, has none. */
export function listEntryTeeth(entry: HistoryEntry): string[] {
  if (isVoidEntry(entry)) return [];
  const facts = isDocumentEntry(entry) ? entry.facts : entry;
  return facts && "teeth" in facts ? (facts.teeth ?? []) : [];
}
