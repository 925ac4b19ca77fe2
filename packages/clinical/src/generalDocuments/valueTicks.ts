import {
  createLocalized,
  foldText,
  isolateDirection,
  joinParts,
  type Language,
  type Localized,
} from "../common";
import {
  formatDatedValue,
  formatDerivation,
  formatMeasurementName,
  type LatestValue,
} from "../measurements";
import type { FieldValue } from "./content";
import { readStrings } from "./fieldValues";
import { joinMessages } from "./joinMessages";
import { computeChecksum } from "./tickIds";

/*
 * `fields.latestValues` is true for "every value", or the ticks. A tick is a series' key. The app
 * adds a checksum of the reading that it showed, as in "hba1c#1204552".
 */

const CHECKSUM_SUFFIX = /#\d+$/;

const PREVIOUS_LABEL: Localized = { en: "Before", "pt-BR": "Anterior" };

const PROBLEM_INTRODUCTIONS = {
  missing: { en: "No longer on record", "pt-BR": "Não consta mais no prontuário" },
  changed: {
    en: "The latest value has changed since it was ticked",
    "pt-BR": "O último valor mudou depois de marcado",
  },
};

export function createValueTick({ key, latest }: LatestValue): string {
  const { date, comparator, value, secondValue } = latest;
  return `${key}#${computeChecksum([date, comparator, value, secondValue].join())}`;
}

function getTickKey(tick: string): string {
  return tick.replace(CHECKSUM_SUFFIX, "");
}

/** `key` may be as it was typed, in any letter case. */
export function findLatestValue(values: LatestValue[], key: string): LatestValue | undefined {
  const foldedKey = foldText(key);
  return values.find((value) => value.key === foldedKey);
}

/** The ticked ones of `values`, in their order. A tick follows its series to another reading. */
export function listTickedValues(
  ticks: FieldValue | undefined,
  values: LatestValue[],
): LatestValue[] {
  if (ticks === true) return values;
  const tickedValues = readStrings(ticks).map((tick) => findLatestValue(values, getTickKey(tick)));
  return values.filter((value) => tickedValues.includes(value));
}

function formatProblem(
  introduction: Localized,
  measurements: Pick<LatestValue, "code" | "isCustom">[],
): Localized | null {
  if (measurements.length === 0) return null;
  return createLocalized((language) => {
    const names = measurements.map((measurement) => formatMeasurementName(measurement, language));
    return `${introduction[language]}: ${names.join("; ")}.`;
  });
}

/** Names each ticked reading that was struck out or superseded, or returns null. */
export function findStaleValuesProblem(
  ticks: FieldValue | undefined,
  values: LatestValue[],
): Localized | null {
  const missingMeasurements: { code: string }[] = [];
  const changedValues: LatestValue[] = [];
  for (const tick of readStrings(ticks)) {
    const value = findLatestValue(values, getTickKey(tick));
    if (!value) missingMeasurements.push({ code: getTickKey(tick) });
    else if (CHECKSUM_SUFFIX.test(tick) && foldText(tick) !== createValueTick(value))
      changedValues.push(value);
  }
  return joinMessages([
    formatProblem(PROBLEM_INTRODUCTIONS.missing, missingMeasurements),
    formatProblem(PROBLEM_INTRODUCTIONS.changed, changedValues),
  ]);
}

/** "Before: 8.9% (3 August 2026)". Empty for the first reading of a series. */
export function formatPreviousValue(
  value: LatestValue,
  language: Language,
  dateStyle: "short" | "long",
): string {
  if (!value.previous) return "";
  const previousText = formatDatedValue(value, value.previous, language, dateStyle);
  return `${PREVIOUS_LABEL[language]}: ${previousText}`;
}

function formatValueLine(value: LatestValue, language: Language): string {
  const name = isolateDirection(formatMeasurementName(value, language));
  const parts = [
    `${name}: ${formatDatedValue(value, value.latest, language, "long")}`,
    formatDerivation(value.latest, language, "long"),
    formatPreviousValue(value, language, "long"),
  ];
  return joinParts(parts, ". ");
}

/** One printed line for each of `values`. */
export function formatLatestValues(values: LatestValue[], language: Language): string {
  return values.map((value) => formatValueLine(value, language)).join("\n");
}
