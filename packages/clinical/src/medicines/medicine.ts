import { z } from "zod";
import { alertSchema } from "../alerts";
import { prescriptionItemSchema } from "../documents";

export const stopReasonSchema = z.enum(
  ["adverse-reaction", "ineffective", "no-longer-needed", "switched", "patient-choice", "other"],
  { error: "Choose why it was stopped." },
);
export type StopReason = z.infer<typeof stopReasonSchema>;

const courseStatusSchema = z.enum([
  "current",
  /** Neither continuous nor of a stated duration. */
  "unstated",
  /** Ran to its last day. */
  "ended",
  /** Had no stated duration, and was marked as finished on `endDate`. */
  "finished",
  "stopped",
  /** Superseded by a later course with the same regimen. */
  "renewed",
  /** Superseded by a later course with another regimen. */
  "changed",
]);
export type CourseStatus = z.infer<typeof courseStatusSchema>;

/** One prescription item or outside medicine, with its outcome. */
const courseSchema = prescriptionItemSchema.extend({
  /** Id of the prescription item or of the outside medicine. */
  id: z.uuid(),
  /** Null for a medicine prescribed elsewhere. */
  documentId: z.uuid().nullable(),
  /** Who prescribed an outside medicine, if recorded. */
  prescriber: z.string().nullable(),
  status: courseStatusSchema,
  startDate: z.iso.date(),
  /** Planned or actual last day. Null while the course is open-ended. */
  endDate: z.iso.date().nullable(),
  /** Last day that the prescription of a current, continuous course covers. */
  renewalDueDate: z.iso.date().nullable(),
  stopReason: stopReasonSchema.nullable(),
  stopNote: z.string().nullable(),
  /** Another regimen was recorded later, with no `relationToCurrent` to say which one stands. */
  needsReview: z.boolean(),
  /** The latest action that changed this course, which can be undone. */
  actionId: z.uuid().nullable(),
});
export type Course = z.output<typeof courseSchema>;

/** One ingredient set by one route. The course fields are those of `courses[0]`. */
const medicineSchema = courseSchema.extend({
  key: z.string(),
  /** Every current or unstated course; for a past medicine, the last course alone. */
  courses: z.array(courseSchema),
  /** Newest first. The API omits the oldest ones of a very long history. */
  earlierCourses: z.array(courseSchema),
  earlierCourseCount: z.int(),
  /** Always empty for a past medicine. */
  allergyAlerts: z.array(alertSchema.pick({ severity: true, message: true })),
});
export type Medicine = z.output<typeof medicineSchema>;

export const medicineListSchema = z.object({
  /** The professional's calendar day on which the statuses were derived. */
  today: z.iso.date(),
  current: z.array(medicineSchema),
  unstated: z.array(medicineSchema),
  /** Latest `endDate` first. The API omits the oldest ones of a very long history. */
  past: z.array(medicineSchema),
  pastCount: z.int(),
});
export type MedicineList = z.output<typeof medicineListSchema>;

export function isActiveCourse({ status }: Pick<Course, "status">): boolean {
  return status === "current" || status === "unstated";
}

export function isOutsideCourse({ documentId }: Pick<Course, "documentId">): boolean {
  return documentId === null;
}

/** Current medicines, then those with no stated duration. */
export function listActiveMedicines(list: MedicineList): Medicine[] {
  return [...list.current, ...list.unstated];
}

export function listAllMedicines(list: MedicineList): Medicine[] {
  return [...listActiveMedicines(list), ...list.past];
}

export function listAllCourses(medicine: Medicine): Course[] {
  return [...medicine.courses, ...medicine.earlierCourses];
}

export function findCourse(
  list: MedicineList,
  isMatch: (course: Course) => boolean,
): Course | undefined {
  return listAllMedicines(list).flatMap(listAllCourses).find(isMatch);
}
