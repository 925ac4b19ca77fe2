import { foldText } from "../common";
import type { MeasurementDefinition } from "./definition";
import { LABORATORY_VALUES } from "./laboratoryValues";
import { SCORES } from "./scores";
import { foldUnit } from "./units";
import type { Measurement } from "./values";
import { VITAL_SIGNS } from "./vitalSigns";

const DEFINITIONS = { ...VITAL_SIGNS, ...LABORATORY_VALUES, ...SCORES };

export type MeasurementCode = keyof typeof DEFINITIONS;

export const MEASUREMENT_DEFINITIONS: Record<MeasurementCode, MeasurementDefinition> = DEFINITIONS;

export function isMeasurementCode(code: string): code is MeasurementCode {
  return Object.hasOwn(DEFINITIONS, code);
}

/** In the order of every list of values. */
export const MEASUREMENT_CODES = Object.keys(DEFINITIONS).filter(isMeasurementCode);

export function getCatalogMeasurement(code: MeasurementCode): Measurement {
  return { code, unit: MEASUREMENT_DEFINITIONS[code].unit };
}

/** Undefined for a custom measurement, and for a code that a later release added. */
export function findMeasurementDefinition({
  code,
  isCustom,
}: Omit<Measurement, "unit">): MeasurementDefinition | undefined {
  return !isCustom && isMeasurementCode(code) ? MEASUREMENT_DEFINITIONS[code] : undefined;
}

/** Identifies a series: the catalogue's code, or a custom measurement's folded name and unit. */
export function getSeriesKey({ code, unit, isCustom }: Measurement): string {
  return isCustom ? `${foldText(code)} [${foldUnit(unit)}]` : code;
}

function listNames(code: MeasurementCode): string[] {
  const { name, shortName = name } = MEASUREMENT_DEFINITIONS[code];
  return [code, ...Object.values(name), ...Object.values(shortName)];
}

export function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s/().-]+/)
    .filter(Boolean);
}

function foldName(name: string): string {
  return splitWords(name).join("");
}

const CODES_BY_FOLDED_NAME = new Map(
  MEASUREMENT_CODES.flatMap((code) => listNames(code).map((name) => [foldName(name), code])),
);

/** `name` is a code, or a whole name in either language. */
export function findMeasurementCode(name: string): MeasurementCode | undefined {
  return CODES_BY_FOLDED_NAME.get(foldName(name));
}

/** A custom measurement has only its name. */
export function getMeasurementSearchText(code: string): string {
  if (!isMeasurementCode(code)) return code;
  return [...listNames(code), MEASUREMENT_DEFINITIONS[code].searchTerms].join(" ");
}
