import { z } from "zod";
import { alertSchema } from "../alerts";
import { countDaysBetween, defineSchemaMessage, type CalendarDate } from "../common";
import { prescriptionItemSchema } from "../documents";

export const stopReasonSchema = z.enum(
  ["adverse-reaction", "ineffective", "no-longer-needed", "switched", "patient-choice", "other"],
  {
    error: defineSchemaMessage({
      en: "Choose why it was stopped.",
      "pt-BR": "Escolha o motivo da suspensão.",
    }),
  },
);
export type StopReason = z.infer<typeof stopReasonSchema>;

export const reactionGradeSchema = z.enum(["serious", "side-effect"], {
  error: defineSchemaMessage({
    en: "Choose serious or side-effect.",
    "pt-BR": "Escolha “serious” ou “side-effect”.",
  }),
});
export type ReactionGrade = z.infer<typeof reactionGradeSchema>;

/** When a past medicine was taken, as `PartialDate` values: a year, a month or a day. */
export const recalledPeriodSchema = z.object({ start: z.string().nullable(), end: z.string() });
export type RecalledPeriod = z.output<typeof recalledPeriodSchema>;

const TAKING_CONFIRMATION_DAYS = 30;

const courseStatusSchema = z.enum([
  /** Starts after today. */
  "upcoming",
  "current",
  /** Neither continuous nor of a stated duration. */
  "unstated",
  /** Ran to its last day, or until the patient's death. */
  "ended",
  /** Had no stated duration, and was marked as finished on `endDate`. */
  "finished",
  "stopped",
  /** Superseded by a later course with the same regimen. */
  "renewed",
  /** Superseded by a later course with another regimen. */
  "changed",
  /** Stopped or replaced before its first day. */
  "not-started",
]);
export type CourseStatus = z.infer<typeof courseStatusSchema>;

const courseStepSchema = prescriptionItemSchema.extend({
  /** Id of the prescription item or of the outside medicine. */
  id: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
});
export type CourseStep = z.output<typeof courseStepSchema>;

/**
 * One item, taper or outside medicine, with its outcome. A taper has the id of its first step and
 * the item fields of today's. The defaults upgrade a reply that the first release cached.
 */
const courseSchema = courseStepSchema.extend({
  /** The id of the course's first version, which its corrections share. */
  originId: z.string().default(""),
  /** A taper's steps as they were signed. Empty for any other course. */
  steps: z.array(courseStepSchema).default([]),
  /** Null for a medicine prescribed elsewhere. */
  documentId: z.uuid().nullable(),
  /** Who prescribed an outside medicine, if recorded. */
  prescriber: z.string().nullable(),
  status: courseStatusSchema,
  /** Planned or actual last day. Null while the course is open-ended. */
  endDate: z.iso.date().nullable(),
  /** The dates to show for a past medicine. Its other dates are the widest that these can mean. */
  recalledPeriod: recalledPeriodSchema.nullable().default(null),
  /** Last day that the prescription of a current, continuous course covers. */
  renewalDueDate: z.iso.date().nullable(),
  /** The course that takes over on `date`. Until then this one keeps its status. */
  supersededBy: z
    .object({ courseId: z.uuid(), documentId: z.uuid().nullable(), date: z.iso.date() })
    .nullable()
    .default(null),
  /** After `endDate` for a reaction to a course that had finished. */
  stopDate: z.iso.date().nullable().default(null),
  stopReason: stopReasonSchema.nullable(),
  stopNote: z.string().nullable(),
  /** The status is "ended", on the date of death, or "not-started". */
  endedByDeath: z.boolean().default(false),
  /** Another record conflicts with this course, and no answer says which one stands. */
  needsReview: z.boolean(),
  /** The day of the latest "Still taking?" that was answered with yes. */
  confirmedDate: z.iso.date().nullable().default(null),
  /** The latest action that changed this course, which can be undone. */
  actionId: z.uuid().nullable(),
});
export type Course = z.output<typeof courseSchema>;

/** One ingredient set by one route. The course fields are those of `courses[0]`. */
const medicineSchema = courseSchema.extend({
  key: z.string(),
  /** Every current and unstated course, or every upcoming one; for a past medicine, the last course alone. */
  courses: z.array(courseSchema),
  /** Newest first. The API omits the oldest ones of a very long history. */
  earlierCourses: z.array(courseSchema),
  earlierCourseCount: z.int(),
  /** Set by `addAllergyFlags`. Always empty for a past medicine. */
  allergyAlerts: z.array(alertSchema.pick({ severity: true, message: true })),
});
export type Medicine = z.output<typeof medicineSchema>;

/** An adverse reaction. It belongs to the patient, whatever becomes of the prescription. */
const reactionSchema = prescriptionItemSchema
  .pick({ drugName: true, strength: true, form: true, route: true })
  .extend({
    /** Id of the stop that recorded it. */
    id: z.uuid(),
    courseId: z.uuid(),
    date: z.iso.date(),
    /** The `PartialDate` to show instead, for the reaction that ended a past medicine. */
    recalledDate: z.string().nullable().default(null),
    note: z.string().nullable(),
    grade: reactionGradeSchema.nullable(),
    /** The allergy tags that were added with the stop. */
    addedAllergies: z.array(z.string()),
  });
export type Reaction = z.output<typeof reactionSchema>;

export const medicineListSchema = z.object({
  /** The professional's calendar day on which the statuses were derived. */
  today: z.iso.date(),
  current: z.array(medicineSchema),
  unstated: z.array(medicineSchema),
  /** A medicine with a running and an upcoming course has a row with the same `key` in each list. */
  upcoming: z.array(medicineSchema).default([]),
  /** Latest `endDate` first. The API omits the oldest ones of a very long history. */
  past: z.array(medicineSchema),
  pastCount: z.int(),
  /** Newest first. */
  reactions: z.array(reactionSchema).default([]),
});
export type MedicineList = z.output<typeof medicineListSchema>;

/** The date to show: a `PartialDate`. */
export function getReactionDate({ date, recalledDate }: Reaction): string {
  return recalledDate ?? date;
}

export function isActiveCourse({ status }: Pick<Course, "status">): boolean {
  return status === "current" || status === "unstated";
}

export function isPastCourse({ status }: Pick<Course, "status">): boolean {
  return !isActiveCourse({ status }) && status !== "upcoming";
}

export function isOutsideCourse({ documentId }: Pick<Course, "documentId">): boolean {
  return documentId === null;
}

/** True when the professional should be asked "Still taking?". */
export function isTakingUnconfirmed(course: Course, today: CalendarDate): boolean {
  const dayCount = countDaysBetween(course.confirmedDate ?? course.startDate, today);
  return course.status === "unstated" && dayCount >= TAKING_CONFIRMATION_DAYS;
}

/** Current medicines, then those with no stated duration. */
export function listActiveMedicines(list: MedicineList): Medicine[] {
  return [...list.current, ...list.unstated];
}

export function listAllMedicines(list: MedicineList): Medicine[] {
  return [...listActiveMedicines(list), ...list.upcoming, ...list.past];
}

export function listAllCourses(medicine: Medicine): Course[] {
  return [...medicine.courses, ...medicine.earlierCourses];
}

export function listCourses(list: MedicineList): Course[] {
  return listAllMedicines(list).flatMap(listAllCourses);
}
