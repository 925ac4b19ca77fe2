import { formatMonth, type Language } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";

/** `id` is the month as `YYYY-MM`. */
type MonthRow = { type: "month"; id: string; label: string };

/** Each entry draws its own part of the day's card, so that a long day is virtualised too. */
type EntryRow = {
  type: "entry";
  id: string;
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

export type TimelineRow = EntryRow | MonthRow;

/** Puts a heading before each month of `entries`, which must be sorted by date. */
export function buildTimelineRows(
  entries: HistoryEntry[],
  language: Language,
): {
  rows: TimelineRow[];
  headingIndices: number[];
} {
  const rows: TimelineRow[] = [];
  const headingIndices: number[] = [];
  let currentMonth = "";
  for (const [index, entry] of entries.entries()) {
    const month = entry.date.slice(0, 7);
    if (month !== currentMonth) {
      currentMonth = month;
      headingIndices.push(rows.length);
      rows.push({ type: "month", id: month, label: formatMonth(entry.date, language) });
    }
    rows.push({
      type: "entry",
      id: entry.id,
      entry,
      isFirstOfDay: entries[index - 1]?.date !== entry.date,
      isLastOfDay: entries[index + 1]?.date !== entry.date,
    });
  }
  return { rows, headingIndices };
}
