import { z } from "zod";
import { defineSchemaMessage, lineSchema, type LocalizedFieldErrors } from "../common";

const DAY_COUNT_PATTERN = /^\s*(\d{1,6})\s*(d|days?|dias?)?\s*$/i;

export const WHOLE_DAYS_MESSAGE = defineSchemaMessage({
  en: "Enter a whole number of days.",
  "pt-BR": "Informe um número inteiro de dias.",
});

export const dayCountSchema = z.int32({ error: WHOLE_DAYS_MESSAGE });

/**
 * What a day count's field holds when it is not a number, such as "7-10". It is stored beside the
 * count, so that it outlives the field and blocks issue and saving until it is corrected.
 */
export const rejectedDaysTextSchema = lineSchema.optional();

/** Reads "3", " 03 ", "3d", "3 days" or "3 dias". Any other text is null. */
export function parseDayCount(text: string): number | null {
  const match = DAY_COUNT_PATTERN.exec(text);
  return match && Number(match[1]);
}

/** A `dayCount` that was set later supersedes `rejectedDaysText`. */
export function findRejectedDaysErrors(
  dayCount: number | null,
  rejectedDaysText = "",
): LocalizedFieldErrors {
  const text = rejectedDaysText.trim();
  if (dayCount !== null || text === "") return {};
  return {
    rejectedDaysText: {
      en: `“${text}” is not a whole number of days. Enter one, such as 7.`,
      "pt-BR": `“${text}” não é um número inteiro de dias. Informe um número, como 7.`,
    },
  };
}
