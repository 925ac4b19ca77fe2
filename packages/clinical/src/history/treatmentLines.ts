import { formatLongDate, joinParts, type CalendarDate, type Language } from "../common";
import {
  formatCourseLine,
  formatCourseOutcome,
  formatCoursePeriod,
  listAllMedicines,
  listTreatmentPeriods,
  type MedicineList,
  type TreatmentPeriod,
} from "../medicines";
import { buildEntryLines, canQuoteEntry, type HistoryEntry } from "./entry";

type DatedLine = { date: CalendarDate; text: string };

function toPeriodLine(period: TreatmentPeriod, language: Language): DatedLine {
  const outcome = formatCourseOutcome(period, language);
  const treatment = joinParts([formatCourseLine(period, language), outcome], "; ");
  return { date: period.startDate, text: `${formatCoursePeriod(period, language)} – ${treatment}` };
}

function toEntryLine(entry: HistoryEntry, language: Language): DatedLine {
  const { title, details } = buildEntryLines(entry, language);
  const description = joinParts([title, details.join(" ")], ": ");
  return { date: entry.date, text: `${formatLongDate(entry.date, language)} – ${description}` };
}

/**
 * Dated lines for a letter, oldest first. A prescription or medicine entry gives one line for each
 * treatment period that it belongs to. A void or private entry gives none.
 */
export function buildTreatmentLines(
  entries: HistoryEntry[],
  list: MedicineList,
  language: Language,
): string[] {
  const allPeriods = listAllMedicines(list).flatMap(listTreatmentPeriods);
  const selectedPeriods = new Set<TreatmentPeriod>();
  const otherEntries: HistoryEntry[] = [];

  for (const entry of entries) {
    if (!canQuoteEntry(entry)) continue;
    const sourceId = entry.type === "medicine" ? entry.courseId : entry.id;
    const periods = allPeriods.filter((period) => period.sourceIds.includes(sourceId));
    for (const period of periods) selectedPeriods.add(period);
    if (periods.length === 0) otherEntries.push(entry);
  }

  return [
    ...otherEntries.map((entry) => toEntryLine(entry, language)),
    ...[...selectedPeriods].map((period) => toPeriodLine(period, language)),
  ]
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .map((line) => line.text);
}
