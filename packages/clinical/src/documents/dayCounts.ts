import { z } from "zod";
import { defineSchemaMessage, lineSchema, type LocalizedFieldErrors } from "../common";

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
