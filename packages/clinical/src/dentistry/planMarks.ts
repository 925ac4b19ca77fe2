import { z } from "zod";
import { idSchema, timestampSchema } from "../common";

export const markPlanSchema = z.object({
  id: idSchema,
  /** One version of a plan. Its correction is a new offer, and does not inherit the mark. */
  planId: idSchema,
  /** False restores the plan. */
  isArchived: z.boolean(),
  /** For a mark made offline. The latest mark of a plan stands. Defaults to the present. */
  writtenAt: timestampSchema.optional(),
});
export type MarkPlanRequest = z.output<typeof markPlanSchema>;
