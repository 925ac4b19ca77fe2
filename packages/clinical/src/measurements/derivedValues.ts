import {
  addCalendarMonths,
  ADULT_AGE,
  countDaysBetween,
  isYoungerThan,
  type CalendarDate,
} from "../common";
import type { Patient } from "../patients";
import { MEASUREMENT_DEFINITIONS, type MeasurementCode } from "./catalog";
import type { MeasurementPoint } from "./series";
import type { Comparator, Measurement } from "./values";

export type Demographics = Pick<Patient, "birthDate" | "sex">;

const ADULT_BMI_AGE = 20;
const RECENT_HEIGHT_DAYS = 30;

// Inker et al., N Engl J Med 2021;385:1737, the equation from creatinine, age and sex.
const CKD_EPI_COEFFICIENTS = {
  female: { kappa: 0.7, alpha: -0.241, sexFactor: 1.012 },
  male: { kappa: 0.9, alpha: -0.302, sexFactor: 1 },
};

const OPPOSITE_COMPARATORS: Record<Comparator, Comparator> = {
  "<": ">",
  "<=": ">=",
  ">=": "<=",
  ">": "<",
};

function toInput(code: MeasurementCode, point: MeasurementPoint): Measurement & MeasurementPoint {
  return { code, unit: MEASUREMENT_DEFINITIONS[code].unit, ...point };
}

function buildBmiPoint(weight: MeasurementPoint, height: MeasurementPoint): MeasurementPoint {
  const { date, entryId, valueIndex } = weight;
  const inputs = [toInput("weight", weight), toInput("height", height)];
  const value = Math.round((weight.value * 100_000) / height.value ** 2) / 10;
  return { date, value, entryId, valueIndex, derivation: { inputs } };
}

/**
 * One BMI for each weight, from the last height up to its day. Under 20, that height must be at most
 * 30 days old. From 20, any height taken as an adult serves, and failing that, the next one taken.
 */
export function deriveBmiPoints(
  weights: MeasurementPoint[],
  heights: MeasurementPoint[],
  { birthDate }: Demographics,
): MeasurementPoint[] {
  const adultDate = addCalendarMonths(birthDate, ADULT_AGE * 12);
  const adultBmiDate = addCalendarMonths(birthDate, ADULT_BMI_AGE * 12);

  function chooseHeight(date: CalendarDate, nextIndex: number): MeasurementPoint | undefined {
    const lastHeight = heights[nextIndex - 1];
    if (date >= adultBmiDate) {
      return lastHeight && lastHeight.date >= adultDate ? lastHeight : heights[nextIndex];
    }
    const isRecent = lastHeight && countDaysBetween(lastHeight.date, date) <= RECENT_HEIGHT_DAYS;
    return isRecent ? lastHeight : undefined;
  }

  function isTakenBy(height: MeasurementPoint | undefined, date: CalendarDate): boolean {
    return height !== undefined && height.date <= date;
  }

  const points: MeasurementPoint[] = [];
  let nextHeightIndex = 0;
  for (const weight of weights) {
    while (isTakenBy(heights[nextHeightIndex], weight.date)) nextHeightIndex += 1;
    const height = chooseHeight(weight.date, nextHeightIndex);
    if (height) points.push(buildBmiPoint(weight, height));
  }
  return points;
}

function countWholeYears(birthDate: CalendarDate, date: CalendarDate): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return isYoungerThan(yearCount, birthDate, date) ? yearCount - 1 : yearCount;
}

/** `creatinine` is in mg/dL, and the result in mL/min/1.73 m². */
function calculateEgfr(creatinine: number, age: number, sex: "female" | "male"): number {
  const { kappa, alpha, sexFactor } = CKD_EPI_COEFFICIENTS[sex];
  const exponent = creatinine <= kappa ? alpha : -1.2;
  return Math.round(142 * (creatinine / kappa) ** exponent * 0.9938 ** age * sexFactor);
}

/** One eGFR for each creatinine that was sampled from an adult. The equation has no sex "other". */
export function deriveEgfrPoints(
  creatinines: MeasurementPoint[],
  { birthDate, sex }: Demographics,
): MeasurementPoint[] {
  if (sex === "other") return [];
  return creatinines.flatMap((creatinine) => {
    const { date, value, comparator, entryId, valueIndex } = creatinine;
    const age = countWholeYears(birthDate, date);
    if (age < ADULT_AGE) return [];

    return {
      date,
      value: calculateEgfr(value, age, sex),
      // eGFR falls as creatinine rises, so an upper limit of one is a lower limit of the other.
      comparator: comparator && OPPOSITE_COMPARATORS[comparator],
      entryId,
      valueIndex,
      derivation: { inputs: [toInput("creatinine", creatinine)], age, sex },
    };
  });
}
