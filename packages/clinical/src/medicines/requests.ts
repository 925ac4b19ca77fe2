import { z } from "zod";
import {
  addSchemaIssue,
  calendarDateSchema,
  createListSchema,
  defineSchemaMessage,
  idSchema,
  lineSchema,
  mapBlankToNull,
  type CalendarDate,
  type Localized,
} from "../common";
import {
  findRejectedDaysErrors,
  MAX_DURATION_DAYS,
  prescriptionItemSchema,
  WHOLE_DAYS_MESSAGE,
} from "../documents";
import { findAfterDeathError, findLifetimeDateError, type OptionalDeathDate } from "../patients";
import { reactionGradeSchema, stopReasonSchema } from "./medicine";

export const MISSING_NOTE_MESSAGE = defineSchemaMessage({
  en: "Say why it was stopped.",
  "pt-BR": "Informe o motivo da suspensão.",
});

export const MISSING_NAME_MESSAGE = defineSchemaMessage({
  en: "Enter the medicine's name.",
  "pt-BR": "Informe o nome do medicamento.",
});

const MESSAGES = {
  unknownAction: defineSchemaMessage({
    en: "Choose stop, finish, continue or confirm.",
    "pt-BR": "Escolha “stop”, “finish”, “continue” ou “confirm”.",
  }),
  tooFewDays: defineSchemaMessage({ en: "Use at least 1 day.", "pt-BR": "Use no mínimo 1 dia." }),
  tooManyDays: defineSchemaMessage({
    en: `Use at most ${MAX_DURATION_DAYS} days.`,
    "pt-BR": `Use no máximo ${MAX_DURATION_DAYS} dias.`,
  }),
};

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
    addedAllergies: createListSchema(lineSchema).optional(),
  })
  .refine((stop) => stop.reason !== "other" || stop.note !== null, {
    path: ["note"],
    error: MISSING_NOTE_MESSAGE,
  });

export const createMedicineActionSchema = z.discriminatedUnion(
  "type",
  [
    stopMedicineSchema,
    z.object({ ...actionTargetShape, type: z.enum(["finish", "continue", "confirm"]) }),
  ],
  { error: MESSAGES.unknownAction },
);
export type CreateMedicineActionRequest = z.output<typeof createMedicineActionSchema>;

export const updateReactionSchema = z.object({ reactionGrade: reactionGradeSchema });

export const createOutsideMedicineSchema = prescriptionItemSchema
  .extend({
    id: idSchema,
    drugName: lineSchema.min(1, MISSING_NAME_MESSAGE),
    durationDays: z
      .int({ error: WHOLE_DAYS_MESSAGE })
      .min(1, MESSAGES.tooFewDays)
      .max(MAX_DURATION_DAYS, MESSAGES.tooManyDays)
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
  limits: { birthDate: CalendarDate; today: CalendarDate } & OptionalDeathDate,
): Localized | null {
  return (
    findAfterDeathError(date, limits) ??
    findLifetimeDateError(date, limits, {
      en: "The start date cannot be in the future.",
      "pt-BR": "A data de início não pode estar no futuro.",
    })
  );
}
