import { z } from "zod";
import { lineSchema, MAX_LIST_LENGTH } from "../common";

const nameListSchema = z
  .array(lineSchema)
  .max(MAX_LIST_LENGTH, `Enter at most ${MAX_LIST_LENGTH} names.`);

export const drugListCheckSchema = z.object({
  drugs: nameListSchema,
  allergies: nameListSchema.default([]),
});
export type DrugListCheckRequest = z.output<typeof drugListCheckSchema>;

export const drugLookupSchema = z.object({ name: lineSchema.min(1, "Enter a drug name.") });
