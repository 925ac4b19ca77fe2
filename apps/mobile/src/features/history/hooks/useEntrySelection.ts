import { canQuoteEntry, type HistoryEntry } from "@rubrica/clinical/history";
import { useCallback, useState } from "react";

export type EntrySelection = {
  /** Null outside selection mode. Whole entries are kept, so a selection outlasts a new search. */
  selectedEntries: HistoryEntry[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleEntry: (entry: HistoryEntry) => void;
  /** Deselects those of `listedEntries` that were since cancelled, withdrawn or made private. */
  deselectVoidEntries: (listedEntries: HistoryEntry[]) => void;
};

export function useEntrySelection(): EntrySelection {
  const [selectedEntries, setSelectedEntries] = useState<HistoryEntry[] | null>(null);

  function toggleEntry(entry: HistoryEntry): void {
    setSelectedEntries((previousEntries) => {
      const entries = previousEntries ?? [];
      const isSelected = entries.some(({ id }) => id === entry.id);
      return isSelected ? entries.filter(({ id }) => id !== entry.id) : [...entries, entry];
    });
  }

  // An effect depends on this function.
  const deselectVoidEntries = useCallback((listedEntries: HistoryEntry[]) => {
    const voidIds = new Set(
      listedEntries.filter((entry) => !canQuoteEntry(entry)).map(({ id }) => id),
    );
    setSelectedEntries((entries) =>
      entries?.some(({ id }) => voidIds.has(id))
        ? entries.filter(({ id }) => !voidIds.has(id))
        : entries,
    );
  }, []);

  return {
    selectedEntries,
    startSelection: () => setSelectedEntries([]),
    endSelection: () => setSelectedEntries(null),
    toggleEntry,
    deselectVoidEntries,
  };
}
