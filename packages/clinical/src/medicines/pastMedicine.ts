import { z } from "zod";
import {
  createListSchema,
  defineSchemaMessage,
  hasVisibleText,
  idSchema,
  lineSchema,
  mapBlankToNull,
  type CalendarDate,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import { getFirstDay, getLastDay, typedPartialDateSchema } from "../conditions";
import { prescriptionItemSchema } from "../documents";
import { findAfterDeathError, findLifetimeDateError, type Patient } from "../patients";
import { reactionGradeSchema, stopReasonSchema, type RecalledPeriod } from "./medicine";
import { MISSING_NAME_MESSAGE, MISSING_NOTE_MESSAGE } from "./requests";

const MESSAGES = {
  missingEnd: {
    en: "Enter at least the year.",
    "pt-BR": "Informe ao menos o ano.",
  },
  endBeforeStart: {
    en: "It cannot stop before it started.",
    "pt-BR": "O fim não pode ser antes do início.",
  },
} satisfies Record<string, Localized>;

export const createPastMedicineSchema = prescriptionItemSchema
  .pick({ strength: true, form: true, dose: true, route: true, frequency: true })
  .extend({
    id: idSchema,
    drugName: lineSchema.refine(hasVisibleText, MISSING_NAME_MESSAGE),
    /** A year, a month or a day, as is `end`. */
    start: typedPartialDateSchema.default(null),
    end: typedPartialDateSchema.pipe(z.string({ error: defineSchemaMessage(MESSAGES.missingEnd) })),
    reason: stopReasonSchema,
    note: mapBlankToNull(lineSchema).default(null),
    /** For an adverse reaction, as in a stop. So is `addedAllergies`. */
    reactionGrade: reactionGradeSchema.nullish(),
    addedAllergies: createListSchema(lineSchema).optional(),
  })
  .refine(({ reason, note }) => reason !== "other" || note !== null, {
    path: ["note"],
    error: MISSING_NOTE_MESSAGE,
  });
export type CreatePastMedicineRequest = z.output<typeof createPastMedicineSchema>;

/** Keyed by `start` and `end`. A partial date passes if any day that it can mean does. */
export function findRecalledPeriodErrors(
  { start, end }: RecalledPeriod,
  { birthDate, deathDate }: Pick<Patient, "birthDate" | "deathDate">,
  today: CalendarDate,
): LocalizedFieldErrors {
  function findDateError(date: string): Localized | null {
    return (
      findAfterDeathError(getFirstDay(date), { deathDate }) ??
      findLifetimeDateError(date, { birthDate, today })
    );
  }

  const startError = start && findDateError(start);
  const isReversed = start !== null && !startError && getFirstDay(start) > getLastDay(end);
  const endError = findDateError(end) ?? (isReversed ? MESSAGES.endBeforeStart : null);
  return { ...(startError && { start: startError }), ...(endError && { end: endError }) };
}
