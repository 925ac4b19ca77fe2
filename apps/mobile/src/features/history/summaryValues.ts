import { countDaysBetween } from "@rubrica/clinical/common";
import type { LatestValue } from "@rubrica/clinical/measurements";

const MAX_VALUE_COUNT = 3;
const LEADING_KEYS = ["blood-pressure", "weight"];
/** These say little beyond their own day, or show through BMI and eGFR. */
const TRAILING_KEYS = ["pulse", "temperature", "oxygen-saturation", "height", "creatinine"];

function getRank({ key }: LatestValue): number {
  if (LEADING_KEYS.includes(key)) return 0;
  if (key === "bmi") return 2;
  return TRAILING_KEYS.includes(key) ? 3 : 1;
}

/** The values that the summary has room for: pressure and weight, then the newest results. */
export function listSummaryValues(latestValues: LatestValue[]): LatestValue[] {
  return [...latestValues]
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || countDaysBetween(first.latest.date, second.latest.date),
    )
    .slice(0, MAX_VALUE_COUNT);
}
