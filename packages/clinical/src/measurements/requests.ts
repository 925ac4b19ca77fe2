import { z } from "zod";
import {
  answersIdSchema,
  calendarDateSchema,
  createListSchema,
  defineSchemaMessage,
  hasVisibleText,
  idSchema,
  lineSchema,
  mapNullToEmpty,
  pageQuerySchema,
  timestampSchema,
} from "../common";
import { MESSAGES } from "./messages";
import { formatUnambiguousNumber } from "./numberText";

const missingValueMessage = defineSchemaMessage(MESSAGES.missingValue);

const requestedValueSchema = z.object({
  /** A code of the catalogue, or a custom measurement's name. */
  code: lineSchema,
  /** As typed. A JSON number is never ambiguous. */
  value: z
    .union([z.string(), z.number().transform((value) => formatUnambiguousNumber(value))], {
      error: missingValueMessage,
    })
    .pipe(lineSchema.refine(hasVisibleText, missingValueMessage)),
  /** Required for a custom measurement. */
  unit: mapNullToEmpty(lineSchema).optional(),
});

export const createMeasurementsSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  values: createListSchema(requestedValueSchema).min(
    1,
    defineSchemaMessage({ en: "Enter at least one value.", "pt-BR": "Informe ao menos um valor." }),
  ),
  /** For values entered offline. It orders the entries of one day, and defaults to the present. */
  writtenAt: timestampSchema.optional(),
  answersId: answersIdSchema,
});
export type CreateMeasurementsRequest = z.output<typeof createMeasurementsSchema>;

export const strikeValueSchema = z.object({ valueIndex: z.int().min(0) });

export const seriesQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(200),
});
