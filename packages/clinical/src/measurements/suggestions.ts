import { compareText, foldText } from "../common";
import {
  findMeasurementCode,
  findMeasurementDefinition,
  getCatalogMeasurement,
  getMeasurementSearchText,
  getSeriesKey,
  MEASUREMENT_CODES,
  splitWords,
  type MeasurementCode,
} from "./catalog";
import type { LatestValue } from "./series";
import type { Measurement } from "./values";

const MAX_LEADING_COUNT = 6;

/** Folded words that do not tell one exam from another, as in "Hemograma completo". */
const EXAM_FILLER_WORDS = new Set(
  splitWords("complete full serum level panel profile completo perfil sérica sérico dosagem de"),
);

export const DEFAULT_MEASUREMENTS = [
  getCatalogMeasurement("blood-pressure"),
  getCatalogMeasurement("weight"),
];

function canBeTyped(measurement: Measurement): boolean {
  const definition = findMeasurementDefinition(measurement);
  return definition ? !definition.isDerived : measurement.isCustom === true;
}

/** Keeps the first of each series. */
export function listDistinctMeasurements(measurements: Measurement[]): Measurement[] {
  const keys = measurements.map(getSeriesKey);
  return measurements.filter(
    (measurement, index) => keys.indexOf(getSeriesKey(measurement)) === index,
  );
}

function listExamCodes(examName: string): MeasurementCode[] {
  const namedCode = findMeasurementCode(examName);
  if (namedCode) return [namedCode];
  const examWords = splitWords(examName).filter((word) => !EXAM_FILLER_WORDS.has(word));
  return MEASUREMENT_CODES.filter((code) => {
    const words = splitWords(getMeasurementSearchText(code));
    return examWords.length > 0 && examWords.every((word) => words.includes(word));
  });
}

/** The catalogue's measurements whose whole name, or else whose words, are those of an exam. */
export function listRequestedMeasurements(examNames: string[]): Measurement[] {
  return examNames.flatMap(listExamCodes).map(getCatalogMeasurement).filter(canBeTyped);
}

/** What a form starts with: the patient's most recent measurements, in their usual order. */
export function listLeadingMeasurements(latestValues: LatestValue[]): Measurement[] {
  const earlierValues = latestValues.filter(canBeTyped);
  const recentValues = [...earlierValues]
    .sort((first, second) => compareText(second.latest.date, first.latest.date))
    .slice(0, MAX_LEADING_COUNT);
  return earlierValues.filter((value) => recentValues.includes(value));
}

/**
 * The measurements in which each word of `searchText` starts a word, in either language. A whole
 * name comes first, then a whole word, and within each the patient's own.
 */
export function searchMeasurements(searchText: string, latestValues: LatestValue[]): Measurement[] {
  const namedCode = findMeasurementCode(searchText);
  const prefixes = splitWords(searchText);

  function listWords({ code }: Measurement): string[] {
    return splitWords(getMeasurementSearchText(code));
  }

  function isMatch(measurement: Measurement): boolean {
    const words = listWords(measurement);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }

  function getRank(measurement: Measurement): number {
    if (measurement.code === namedCode) return 0;
    return listWords(measurement).includes(foldText(searchText)) ? 1 : 2;
  }

  return listDistinctMeasurements([
    ...latestValues,
    ...MEASUREMENT_CODES.map(getCatalogMeasurement),
  ])
    .filter((measurement) => canBeTyped(measurement) && isMatch(measurement))
    .sort((first, second) => getRank(first) - getRank(second));
}
