import { formatShortDate, type CalendarDate, type Localized } from "../common";
import {
  createEmptyBody,
  prescriptionItemSchema,
  type DocumentBody,
  type PrescriptionItem,
} from "../documents";
import { getStepIndex } from "./courseSteps";
import { isSameMedicine, isSameRegimen } from "./itemComparison";
import {
  isActiveCourse,
  isOutsideCourse,
  listActiveMedicines,
  type Course,
  type MedicineList,
} from "./medicine";

export type RenewalOmission = { course: Course; reason: Localized };

const REASONS = {
  outside: { en: "Prescribed elsewhere", "pt-BR": "Prescrição externa" },
  review: { en: "Awaiting review", "pt-BR": "Aguardando revisão" },
  unstated: { en: "Duration not stated", "pt-BR": "Duração não informada" },
  tapering: { en: "Still tapering", "pt-BR": "Etapas em andamento" },
  continuous: { en: "Continuous use", "pt-BR": "Uso contínuo" },
  formatReplacement: (date: CalendarDate): Localized => ({
    en: `To be replaced on ${formatShortDate(date, "en")}`,
    "pt-BR": `Substituição prevista para ${formatShortDate(date, "pt-BR")}`,
  }),
  formatEnd: (date: CalendarDate): Localized => ({
    en: `Ends on ${formatShortDate(date, "en")}`,
    "pt-BR": `Termina em ${formatShortDate(date, "pt-BR")}`,
  }),
};

/** Why "Renew all" leaves out an active course, or null if it takes it. */
function findOmissionReason(course: Course): Localized | null {
  if (isOutsideCourse(course)) return REASONS.outside;
  if (course.needsReview) return REASONS.review;
  if (course.supersededBy) return REASONS.formatReplacement(course.supersededBy.date);
  // A taper is continuous only once its final, continuous step has begun.
  if (course.continuousUse) return null;
  if (course.endDate) return REASONS.formatEnd(course.endDate);
  return course.status === "unstated" ? REASONS.unstated : REASONS.tapering;
}

function listActiveCourses(list: MedicineList): Course[] {
  return listActiveMedicines(list).flatMap((medicine) => medicine.courses);
}

/** What "Renew all" takes: the professional's own continuous medicines. */
export function listRenewableCourses(list: MedicineList): Course[] {
  return listActiveCourses(list).filter((course) => findOmissionReason(course) === null);
}

/** True while a continuous course, or a taper's continuous step, is being taken. */
export function isRunningContinuously(course: Course): boolean {
  return course.continuousUse && isActiveCourse(course);
}

/** The items that prescribe `course` again. A taper starts over, unless its continuous step is running. */
export function toRenewalItems(course: Course): PrescriptionItem[] {
  const steps = course.steps.length > 0 && !isRunningContinuously(course) ? course.steps : [course];
  // The earlier answers concerned the medicines of that day.
  const answers = { relationToCurrent: null, replacedCourseId: null, takenTogether: false };
  return steps.map((step) =>
    prescriptionItemSchema.parse({ ...step, ...answers, startDate: null }),
  );
}

export function createRenewalBody(courses: Course[]): DocumentBody {
  return { ...createEmptyBody("prescription"), prescriptionItems: courses.flatMap(toRenewalItems) };
}

/** As a renewal, but a taper continues from the step of `today` and does not start over. */
export function createDoseChangeBody(course: Course, today: CalendarDate): DocumentBody {
  const steps = course.steps
    .slice(getStepIndex(course, today))
    .map((step, index) => ({ ...step, followsPrevious: index > 0 }));
  return createRenewalBody([{ ...course, steps }]);
}

function renewsOrReplaces(item: PrescriptionItem, course: Course, isOnlyDose: boolean): boolean {
  if (!isSameMedicine(item, course)) return false;
  if (isSameRegimen(item, course)) return true;
  if (item.replacedCourseId) return item.replacedCourseId === course.originId;
  if (item.relationToCurrent === null)
    return isOnlyDose && !item.followsPrevious && !item.takenTogether;
  return item.relationToCurrent !== "adds";
}

/** The current and unstated courses that `items` neither renew nor replace, if they renew any. */
export function listOmittedCourses(
  list: MedicineList,
  items: PrescriptionItem[],
): RenewalOmission[] {
  const isRenewal = listActiveCourses(list).some((course) =>
    items.some((item) => isSameMedicine(item, course) && isSameRegimen(item, course)),
  );
  if (!isRenewal) return [];
  return listActiveMedicines(list)
    .flatMap(({ courses }) =>
      courses.filter(
        (course) => !items.some((item) => renewsOrReplaces(item, course, courses.length === 1)),
      ),
    )
    .map((course) => ({ course, reason: findOmissionReason(course) ?? REASONS.continuous }));
}
