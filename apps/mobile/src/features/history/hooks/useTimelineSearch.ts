import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { HistoryFilters } from "@rubrica/clinical/history";
import { useState } from "react";
import { Keyboard } from "react-native";

type SheetFilters = Omit<HistoryFilters, "q">;

export type TimelineSearch = {
  /** While true, the summary is hidden so that results show above the keyboard. */
  isOpen: boolean;
  text: string;
  sheetFilters: SheetFilters;
  /** The text and the sheet's filters, or undefined when none is set. */
  filters: HistoryFilters | undefined;
  setText: (text: string) => void;
  applySheetFilters: (filters: SheetFilters) => void;
  openSearch: () => void;
  closeSearch: () => void;
};

export function useTimelineSearch(): TimelineSearch {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState("");
  const [sheetFilters, setSheetFilters] = useState<SheetFilters>({});
  const allFilters = { ...sheetFilters, q: text.trim().slice(0, MAX_FIELD_LENGTH) };
  const filters = isOpen && Object.values(allFilters).some(Boolean) ? allFilters : undefined;

  function applySheetFilters(appliedFilters: SheetFilters): void {
    setSheetFilters(appliedFilters);
    if (Object.values(appliedFilters).some(Boolean)) setIsOpen(true);
  }

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsOpen(false);
    setText("");
    setSheetFilters({});
  }

  return {
    isOpen,
    text,
    sheetFilters,
    filters,
    // The field debounces its text, which can therefore arrive after the search has closed.
    setText: (typedText) => setText(isOpen ? typedText : ""),
    applySheetFilters,
    openSearch: () => setIsOpen(true),
    closeSearch,
  };
}
