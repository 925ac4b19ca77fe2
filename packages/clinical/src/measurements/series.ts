import { z } from "zod";
import { measuredValueSchema, measurementSchema, quantitySchema } from "./values";

const originShape = {
  date: z.iso.date(),
  /** The timeline entry that holds the value; for BMI the weight's, and for eGFR the creatinine's. */
  entryId: z.uuid(),
  /** Its index among that entry's `values`. */
  valueIndex: z.int(),
};

const derivationSchema = z.object({
  inputs: z.array(measuredValueSchema.extend(originShape)),
  /** For eGFR: the patient's whole years at sampling, and their sex. */
  age: z.int().optional(),
  sex: z.enum(["female", "male"]).optional(),
});

const pointSchema = quantitySchema.extend({
  ...originShape,
  /** What a BMI or an eGFR was calculated from. */
  derivation: derivationSchema.optional(),
});
export type MeasurementPoint = z.output<typeof pointSchema>;

const keyedMeasurementSchema = measurementSchema.extend({
  /** See `getSeriesKey`. */
  key: z.string(),
});

export const measurementSeriesSchema = keyedMeasurementSchema.extend({
  /** Oldest first, and within a day in order of writing. Never empty. */
  points: z.array(pointSchema),
});
export type MeasurementSeries = z.output<typeof measurementSeriesSchema>;

export const latestValueSchema = keyedMeasurementSchema.extend({
  latest: pointSchema,
  previous: pointSchema.nullable(),
});
export type LatestValue = z.output<typeof latestValueSchema>;
