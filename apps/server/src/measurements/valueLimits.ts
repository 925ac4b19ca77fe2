import type { Localized } from "@rubrica/clinical/common";
import { getSeriesKey, type ValuesEntry } from "@rubrica/clinical/measurements";
import { createConflictError } from "../common/errors";

const MAX_VALUE_COUNT = 10_000;
/** With BMI and eGFR, every series of a patient fits one page. */
const MAX_SERIES_COUNT = 150;

const MESSAGES = {
  tooManyValues: {
    en: "A patient's record holds at most 10,000 values.",
    "pt-BR": "Um prontuário comporta até 10.000 valores.",
  },
  tooManySeries: {
    en: "A patient's record holds at most 150 different measurements.",
    "pt-BR": "Um prontuário comporta até 150 medidas diferentes.",
  },
} satisfies Record<string, Localized>;

/** Throws a 409 when one patient's `entries` exceed a limit. Struck values count too. */
export function assertWithinValueLimits(entries: ValuesEntry[]): void {
  const values = entries.flatMap((entry) => entry.values);
  if (values.length > MAX_VALUE_COUNT) {
    throw createConflictError("limit_reached", MESSAGES.tooManyValues);
  }
  if (new Set(values.map(getSeriesKey)).size > MAX_SERIES_COUNT) {
    throw createConflictError("limit_reached", MESSAGES.tooManySeries);
  }
}
