import { formatMonth, type Language } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";

/** `id` is the month as `YYYY-MM`. */
type MonthRow = { type: "month"; id: string; label: string };

export type TimelineRow = HistoryEntry | MonthRow;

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
  for (const entry of entries) {
    const month = entry.date.slice(0, 7);
    if (month !== currentMonth) {
      currentMonth = month;
      headingIndices.push(rows.length);
      rows.push({ type: "month", id: month, label: formatMonth(entry.date, language) });
    }
    rows.push(entry);
  }
  return { rows, headingIndices };
}
