import { z } from "zod";
import {
  calendarDateSchema,
  formatShortDate,
  idSchema,
  lineSchema,
  mapBlankToNull,
  type CalendarDate,
} from "../common";
import { findRejectedDaysErrors, MAX_DURATION_DAYS, prescriptionItemSchema } from "../documents";
import { stopReasonSchema, type Course } from "./medicine";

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
  })
  .refine((stop) => stop.reason !== "other" || stop.note !== null, {
    path: ["note"],
    error: "Say why it was stopped.",
  });

export const createMedicineActionSchema = z.discriminatedUnion(
  "type",
  [stopMedicineSchema, z.object({ ...actionTargetShape, type: z.enum(["finish", "continue"]) })],
  { error: "Choose stop, finish or continue." },
);
export type CreateMedicineActionRequest = z.output<typeof createMedicineActionSchema>;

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
    if (message) context.addIssue({ code: "custom", path: ["rejectedDaysText"], message });
  });
export type CreateOutsideMedicineRequest = z.output<typeof createOutsideMedicineSchema>;

export function findStopDateError(
  date: CalendarDate,
  { startDate, endDate }: Course,
  today: CalendarDate,
): string | null {
  if (date > today) return "The stop date cannot be in the future.";
  if (date < startDate)
    return `This course began on ${formatShortDate(startDate)}. Choose that day or a later one.`;
  if (endDate && date > endDate)
    return `This course had already ended on ${formatShortDate(endDate)}.`;
  return null;
}

export function findStartDateError(
  date: CalendarDate,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): string | null {
  if (date > limits.today) return "The start date cannot be in the future.";
  return date < limits.birthDate ? "This date is before the patient was born." : null;
}
