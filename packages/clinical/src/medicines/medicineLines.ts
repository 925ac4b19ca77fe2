import { formatLongDate, joinParts, type Language } from "../common";
import type { PrescriptionItem } from "../documents";
import {
  isOutsideCourse,
  listActiveMedicines,
  type Course,
  type CourseStatus,
  type MedicineList,
} from "./medicine";
import { COURSE_WORDING, STOP_REASON_LABELS } from "./wording";

/** "Losartan 50 mg" */
export function formatMedicineName(item: Pick<PrescriptionItem, "drugName" | "strength">): string {
  return joinParts([item.drugName, item.strength], " ");
}

/** "1 tablet · Oral · Once a day" */
export function formatRegimen(item: PrescriptionItem, separator?: string): string {
  return joinParts([item.dose, item.route, item.frequency], separator);
}

/** "Adverse reaction (dry cough)", or an empty string for a course that was not stopped. */
export function formatStopReason(
  { stopReason, stopNote }: Pick<Course, "stopReason" | "stopNote">,
  language: Language = "en",
): string {
  if (!stopReason) return "";
  const label = STOP_REASON_LABELS[language][stopReason];
  if (!stopNote) return label;
  return stopReason === "other" ? stopNote : `${label} (${stopNote})`;
}

/** Lower-cases a value in sentence case, such as "Once a day". "IV" and "Tablet XR" stay as typed. */
function toMidSentenceCase(text: string): string {
  return /^[A-Z][^A-Z]+$/.test(text) ? text.toLowerCase() : text;
}

/** "Losartan 50 mg, tablet: 1 tablet, oral, once a day" */
export function formatItemLine(item: PrescriptionItem): string {
  const product = joinParts([formatMedicineName(item), toMidSentenceCase(item.form)], ", ");
  const regimen = joinParts([item.dose, item.route, item.frequency].map(toMidSentenceCase), ", ");
  return joinParts([product, regimen], ": ");
}

function formatSource(course: Course, language: Language): string {
  if (!isOutsideCourse(course)) return "";
  return joinParts([COURSE_WORDING[language].outside, course.prescriber], ": ");
}

/** The dates of `course`. A course that never had a duration has only its start. */
export function formatCoursePeriod(course: Course, language: Language): string {
  const wording = COURSE_WORDING[language];
  const start = formatLongDate(course.startDate, language);
  const hasUnknownEnd = course.status === "unstated" || course.status === "finished";
  if (hasUnknownEnd || course.endDate === course.startDate) return start;
  if (course.endDate === null) return wording.formatSince(start);
  return wording.formatPeriod(start, formatLongDate(course.endDate, language));
}

function formatStatus(course: Course, language: Language): string {
  const wording = COURSE_WORDING[language];
  switch (course.status) {
    case "current":
      return course.continuousUse ? wording.continuousUse : "";
    case "unstated":
      return wording.unstatedDuration;
    case "finished":
      return wording.formatFinished(formatLongDate(course.endDate ?? course.startDate, language));
    case "stopped":
      return `${wording.stopped}: ${formatStopReason(course, language)}`;
    default:
      return wording[course.status];
  }
}

/** How `course` stands or why it ended, and who prescribed it if that was someone else. */
export function formatCourseOutcome(course: Course, language: Language): string {
  const review = course.needsReview && COURSE_WORDING[language].needsReview;
  return joinParts([formatStatus(course, language), review, formatSource(course, language)], "; ");
}

function listActiveCourses(list: MedicineList, status: CourseStatus): Course[] {
  return listActiveMedicines(list)
    .flatMap((medicine) => medicine.courses)
    .filter((course) => course.status === status);
}

/** One printable line for each current course. */
export function listCurrentMedicineLines(list: MedicineList, language: Language): string[] {
  return listActiveCourses(list, "current").map((course) => {
    const lastDay =
      course.endDate &&
      COURSE_WORDING[language].formatUntil(formatLongDate(course.endDate, language));
    const remarks = joinParts([lastDay, formatCourseOutcome(course, language)], "; ");
    return `${formatItemLine(course)} (${remarks})`;
  });
}

/** One printable line for each course with no stated duration. */
export function listUnstatedMedicineLines(list: MedicineList, language: Language): string[] {
  return listActiveCourses(list, "unstated").map(
    (course) =>
      `${formatItemLine(course)} (${formatCoursePeriod(course, language)}; ${formatCourseOutcome(course, language)})`,
  );
}
