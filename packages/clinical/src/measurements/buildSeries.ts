import { compareText, type CalendarDate } from "../common";
import {
  getCatalogMeasurement,
  getSeriesKey,
  isMeasurementCode,
  MEASUREMENT_CODES,
} from "./catalog";
import { deriveBmiPoints, deriveEgfrPoints, type Demographics } from "./derivedValues";
import type { LatestValue, MeasurementPoint, MeasurementSeries } from "./series";
import { findStrikeDate, type Measurement, type StrikableValues } from "./values";

export type ValuesEntry = StrikableValues & { id: string; date: CalendarDate };

type Observation = { measurement: Measurement; point: MeasurementPoint };

/** The same for a BMI or an eGFR as for the value that it comes from. */
export function getValueId({ entryId, valueIndex }: MeasurementPoint): string {
  return `${entryId}.${valueIndex}`;
}

function listObservations(entry: ValuesEntry): Observation[] {
  const { id: entryId, date } = entry;
  return entry.values
    .map((measurement, valueIndex) => {
      const { value, secondValue, comparator } = measurement;
      return { measurement, point: { date, value, secondValue, comparator, entryId, valueIndex } };
    })
    .filter(({ point }) => !findStrikeDate(entry, point.valueIndex));
}

/** A custom series takes the spelling of its oldest value. */
function groupIntoSeries(observations: Observation[]): MeasurementSeries[] {
  const seriesByKey = new Map<string, MeasurementSeries>();
  const sortedObservations = [...observations].sort((first, second) =>
    compareText(first.point.date, second.point.date),
  );
  for (const { measurement, point } of sortedObservations) {
    const { code, unit, isCustom } = measurement;
    const key = getSeriesKey(measurement);
    const series = seriesByKey.get(key) ?? { key, code, unit, isCustom, points: [] };
    series.points.push(point);
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}

function deriveSeries(seriesList: MeasurementSeries[], patient: Demographics): MeasurementSeries[] {
  function getPoints(key: string): MeasurementPoint[] {
    return seriesList.find((series) => series.key === key)?.points ?? [];
  }

  const bmiPoints = deriveBmiPoints(getPoints("weight"), getPoints("height"), patient);
  const egfrPoints = deriveEgfrPoints(getPoints("creatinine"), patient);
  return [
    { key: "bmi", ...getCatalogMeasurement("bmi"), points: bmiPoints },
    { key: "egfr", ...getCatalogMeasurement("egfr"), points: egfrPoints },
  ].filter(({ points }) => points.length > 0);
}

function getCatalogIndex(key: string): number {
  return isMeasurementCode(key) ? MEASUREMENT_CODES.indexOf(key) : MEASUREMENT_CODES.length;
}

/** The catalogue's order, then custom measurements by name. */
export function compareSeriesKeys(first: string, second: string): number {
  return getCatalogIndex(first) - getCatalogIndex(second) || compareText(first, second);
}

function mergeObservations(
  observations: Observation[],
  entries: ValuesEntry[],
  patient: Demographics,
): MeasurementSeries[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  // A loaded point keeps its index, which is all that orders the points of one day.
  const keptObservations = observations.filter(({ point }) => {
    const entry = entriesById.get(point.entryId);
    return !point.derivation && !(entry && findStrikeDate(entry, point.valueIndex));
  });
  const keptIds = new Set(keptObservations.map(({ point }) => getValueId(point)));
  const newObservations = [...entriesById.values()]
    .flatMap(listObservations)
    .filter(({ point }) => !keptIds.has(getValueId(point)));
  const seriesList = groupIntoSeries([...keptObservations, ...newObservations]);
  return [...seriesList, ...deriveSeries(seriesList, patient)].sort((first, second) =>
    compareSeriesKeys(first.key, second.key),
  );
}

/** `entries` are in order of writing. BMI and eGFR are never stored, so they follow every correction. */
export function buildMeasurementSeries(
  entries: ValuesEntry[],
  patient: Demographics,
): MeasurementSeries[] {
  return mergeObservations([], entries, patient);
}

/** Adds the new values of `entries` to loaded series, and removes their struck ones. */
export function mergeIntoSeries(
  seriesList: MeasurementSeries[],
  entries: ValuesEntry[],
  patient: Demographics,
): MeasurementSeries[] {
  const observations = seriesList.flatMap((measurement) =>
    measurement.points.map((point) => ({ measurement, point })),
  );
  return mergeObservations(observations, entries, patient);
}

export function listLatestValues(seriesList: MeasurementSeries[]): LatestValue[] {
  return seriesList.flatMap(({ points, ...measurement }) => {
    const latest = points.at(-1);
    return latest ? { ...measurement, latest, previous: points.at(-2) ?? null } : [];
  });
}

/** As `mergeIntoSeries`, where only the latest values are loaded. */
export function mergeIntoLatestValues(
  latestValues: LatestValue[],
  entries: ValuesEntry[],
  patient: Demographics,
): LatestValue[] {
  const observations: Observation[] = latestValues.flatMap(({ previous, latest, ...measurement }) =>
    (previous ? [previous, latest] : [latest]).map((point) => ({ measurement, point })),
  );
  // A BMI may come from a weight or a height that is older than the last two.
  const olderInputs: Observation[] = [];
  const inputs = observations.flatMap(({ point }) => point.derivation?.inputs ?? []);
  for (const { code, unit, ...input } of inputs) {
    const isListed = [...olderInputs, ...observations].some(
      ({ point }) => !point.derivation && getValueId(point) === getValueId(input),
    );
    if (!isListed) olderInputs.push({ measurement: { code, unit }, point: input });
  }
  return listLatestValues(mergeObservations([...olderInputs, ...observations], entries, patient));
}
