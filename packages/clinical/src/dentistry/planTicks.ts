import { z } from "zod";
import { calendarDateSchema, foldText, idSchema, timestampSchema } from "../common";
import type { SignedRow } from "./treatmentPlan";

export const tickPlanRowSchema = z.object({
  /** Becomes the id of the procedure note. */
  id: idSchema,
  /** The plan that the client saw, which may since have been corrected or cancelled. */
  planId: idSchema,
  rowIndex: z.int().min(0),
  date: calendarDateSchema,
  /** True marks the row's teeth as missing, for as long as the note stands. */
  isExtraction: z.boolean().default(false),
  /** As for a note. */
  writtenAt: timestampSchema.optional(),
});
export type TickPlanRowRequest = z.output<typeof tickPlanRowSchema>;

const EXTRACTION_WORD = /\b(extrac|extrai|exodont|exo\b|avuls|remov|remoc|siso|wisdom)/;

/** Only decides whether to ask. No tooth is marked as missing from the name of a procedure. */
export function mayBeExtraction({ procedure, teeth }: SignedRow): boolean {
  return teeth.length > 0 && EXTRACTION_WORD.test(foldText(procedure));
}
