import { z } from "zod";
import {
  addSchemaIssue,
  calendarDateSchema,
  idSchema,
  lineSchema,
  mapBlankToNull,
  MAX_LIST_LENGTH,
  type CalendarDate,
} from "../common";
import { findRejectedDaysErrors, MAX_DURATION_DAYS, prescriptionItemSchema } from "../documents";
import { reactionGradeSchema, stopReasonSchema } from "./medicine";

const actionTargetShape = { id: idSchema, courseId: idSchema };

export const stopMedicineSchema = z
  .object({
    ...actionTargetShape,
    type: z.literal("stop"),
    /** "medicine" stops every course that stands beside `courseId`; "course" stops only that one. */
    scope: z.enum(["medicine", "course"]).default("medicine"),
    /** Defaults to today. */
    date: calendarDateSchema.optional(),
    reason: stopReasonSchema,
    note: mapBlankToNull(lineSchema).default(null),
    /** What became of the prescriptions that came after `date`. With no answer, they stand. */
    laterPrescriptions: z.enum(["ended", "restarted"]).nullish(),
    /** What becomes of the medicine's upcoming courses. With no answer, they stand. */
    upcomingCourses: z.enum(["ended", "kept"]).nullish(),
    /** For an adverse reaction. An ungraded one counts as serious. */
    reactionGrade: reactionGradeSchema.nullish(),
    /** The allergy tags that the caller saved with an adverse reaction, for Undo to name. */
    addedAllergies: z.array(lineSchema).max(MAX_LIST_LENGTH).optional(),
  })
  .refine((stop) => stop.reason !== "other" || stop.note !== null, {
    path: ["note"],
    error: "Say why it was stopped.",
  });

export const createMedicineActionSchema = z.discriminatedUnion(
  "type",
  [
    stopMedicineSchema,
    z.object({ ...actionTargetShape, type: z.enum(["finish", "continue", "confirm"]) }),
  ],
  { error: "Choose stop, finish, continue or confirm." },
);
export type CreateMedicineActionRequest = z.output<typeof createMedicineActionSchema>;

export const updateReactionSchema = z.object({ reactionGrade: reactionGradeSchema });

export const createOutsideMedicineSchema = prescriptionItemSchema
  .extend({
    id: idSchema,
    drugName: lineSchema.min(1, "Enter the medicine's name."),
    durationDays: z
      .int({ error: "Enter a whole number of days." })
      .min(1, "Use at least 1 day.")
      .max(MAX_DURATION_DAYS, `Use at most ${MAX_DURATION_DAYS} days.`)
      .nullable()
      .default(null),
    /** Defaults to today. */
    startDate: calendarDateSchema
      .nullish()
      .transform((date) => date ?? undefined)
      .optional(),
    prescriber: mapBlankToNull(lineSchema).default(null),
  })
  .superRefine(({ durationDays, rejectedDaysText }, context) => {
    const message = findRejectedDaysErrors(durationDays, rejectedDaysText).rejectedDaysText;
    if (message) addSchemaIssue(context, message, ["rejectedDaysText"]);
  });
export type CreateOutsideMedicineRequest = z.output<typeof createOutsideMedicineSchema>;

export function findStartDateError(
  date: CalendarDate,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): string | null {
  if (date > limits.today) return "The start date cannot be in the future.";
  return date < limits.birthDate ? "This date is before the patient was born." : null;
}
