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

/** `text` is the whole line: `dateText`, then `description`. */
type DatedLine = { date: CalendarDate; dateText: string; description: string; text: string };

/** A line that a letter's editor offers for "What was tried". */
export type TreatmentOption = DatedLine & { source: "medicines" | "procedures" };

function createDatedLine(date: CalendarDate, dateText: string, description: string): DatedLine {
  return { date, dateText, description, text: `${dateText} – ${description}` };
}

function compareByDate(first: DatedLine, second: DatedLine): number {
  return Date.parse(first.date) - Date.parse(second.date);
}

function toPeriodLine(period: TreatmentPeriod, language: Language): DatedLine {
  const outcome = formatCourseOutcome(period, language);
  const treatment = joinParts([formatCourseLine(period, language), outcome], "; ");
  return createDatedLine(period.startDate, formatCoursePeriod(period, language), treatment);
}

function toEntryLine(entry: HistoryEntry, language: Language): DatedLine {
  const { title, details } = buildEntryLines(entry, language);
  const description = joinParts([title, details.join(" ")], ": ");
  return createDatedLine(entry.date, formatLongDate(entry.date, language), description);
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
    .sort(compareByDate)
    .map((line) => line.text);
}

/** Every treatment period of `list`, and the procedure notes among `entries`, oldest first. */
export function listTreatmentOptions(
  entries: HistoryEntry[],
  list: MedicineList | undefined,
  language: Language,
): TreatmentOption[] {
  const medicines = (list ? listAllMedicines(list) : [])
    .flatMap(listTreatmentPeriods)
    .map((period): TreatmentOption => ({ ...toPeriodLine(period, language), source: "medicines" }));
  const procedures = entries
    .filter((entry) => entry.type === "note" && entry.category === "procedure")
    .filter(canQuoteEntry)
    .map((entry): TreatmentOption => ({ ...toEntryLine(entry, language), source: "procedures" }));

  // The text is all that a letter stores of an option, so it is one line, and equal ones are one option.
  const optionsByText = new Map<string, TreatmentOption>();
  for (const option of [...procedures, ...medicines].sort(compareByDate)) {
    const text = option.text.replace(/\s+/g, " ").trim();
    optionsByText.set(text, { ...option, text });
  }
  return [...optionsByText.values()];
}

export function hasTreatmentLine(text: string, option: TreatmentOption): boolean {
  return text.split("\n").includes(option.text);
}

/** Removes the line of `option` from `text`, or adds it before the first later one of `options`. */
export function toggleTreatmentLine(
  text: string,
  option: TreatmentOption,
  options: TreatmentOption[],
): string {
  const lines = text.trim() === "" ? [] : text.trimEnd().split("\n");
  if (hasTreatmentLine(text, option))
    return lines.filter((line) => line !== option.text).join("\n");

  const laterTexts = options.filter(({ date }) => date > option.date).map((other) => other.text);
  const laterIndex = lines.findIndex((line) => laterTexts.includes(line));
  lines.splice(laterIndex === -1 ? lines.length : laterIndex, 0, option.text);
  return lines.join("\n");
}
