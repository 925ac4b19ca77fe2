import { z } from "zod";
import { timestampSchema, type CalendarDate } from "../common";

/** What was measured. */
export const measurementSchema = z.object({
  /** A code of the catalogue, or a custom measurement's name as it was typed. */
  code: z.string(),
  unit: z.string(),
  isCustom: z.boolean().optional(),
});
export type Measurement = z.output<typeof measurementSchema>;

export const comparatorSchema = z.enum(["<", "<=", ">=", ">"]);
export type Comparator = z.output<typeof comparatorSchema>;

export const quantitySchema = z.object({
  value: z.number(),
  /** A blood pressure's diastolic. */
  secondValue: z.number().optional(),
  /** Present when `value` is a limit, as in "<0.01". */
  comparator: comparatorSchema.optional(),
});
export type MeasuredQuantity = z.output<typeof quantitySchema>;

export const measuredValueSchema = measurementSchema.extend(quantitySchema.shape);
export type MeasuredValue = z.output<typeof measuredValueSchema>;

/** The values that were saved together, which form one entry of the timeline. */
export const measurementFactsSchema = z.object({
  type: z.literal("measurement"),
  values: z.array(measuredValueSchema),
  /** The day on which the server stored the values; later than `date` for backdated ones. */
  recordedDate: z.iso.date(),
  writtenAt: timestampSchema,
  /** Each strikes out one of `values`. */
  amendments: z.array(z.object({ valueIndex: z.int(), date: z.iso.date() })),
});
export type MeasurementFacts = z.output<typeof measurementFactsSchema>;

export function buildMeasurementFacts(
  values: MeasuredValue[],
  recordedDate: CalendarDate,
  writtenAt: string,
): MeasurementFacts {
  return { type: "measurement", values, recordedDate, writtenAt, amendments: [] };
}

export type StrikableValues = Pick<MeasurementFacts, "values" | "amendments">;

/** The day on which a value was struck out, or undefined while it stands. */
export function findStrikeDate(
  { amendments }: StrikableValues,
  valueIndex: number,
): CalendarDate | undefined {
  return amendments.find((amendment) => amendment.valueIndex === valueIndex)?.date;
}

export function listUnstruckValues(facts: StrikableValues): MeasuredValue[] {
  return facts.values.filter((_value, valueIndex) => !findStrikeDate(facts, valueIndex));
}
