import {
  countDaysBetween,
  formatShortDate,
  joinParts,
  type CalendarDate,
} from "@rubrica/clinical/common";
import {
  formatMedicineName,
  formatStopReason,
  listTreatmentPeriods,
  type Course,
  type Medicine,
} from "@rubrica/clinical/medicines";
import type { ColorName } from "../../theme";
import { isAdverseReaction } from "./stoppedCourses";

const RENEWAL_NOTICE_DAYS = 14;

type StatusLine = { text: string; color: ColorName };

function describeContinuousCourse({ renewalDueDate }: Course, today: CalendarDate): StatusLine {
  if (!renewalDueDate) return { text: "Continuous use", color: "textSecondary" };
  const dueDate = formatShortDate(renewalDueDate);
  const remainingDayCount = countDaysBetween(today, renewalDueDate);
  return {
    text: `Continuous · ${remainingDayCount < 0 ? "renewal was due" : "renew by"} ${dueDate}`,
    color: remainingDayCount <= RENEWAL_NOTICE_DAYS ? "warning" : "textSecondary",
  };
}

export function describeCourseStatus(course: Course, today: CalendarDate): StatusLine {
  const start = formatShortDate(course.startDate);
  const end = formatShortDate(course.endDate ?? today);
  switch (course.status) {
    case "current":
      if (course.continuousUse) return describeContinuousCourse(course, today);
      return {
        text: `Day ${countDaysBetween(course.startDate, today) + 1} of ${course.durationDays} · until ${end}`,
        color: "textSecondary",
      };
    case "unstated":
      return { text: `From ${start} · duration not stated`, color: "textSecondary" };
    case "stopped":
      return {
        text: `Stopped ${end} · ${formatStopReason(course)}`,
        color: isAdverseReaction(course) ? "danger" : "text",
      };
    case "ended":
      return { text: `Ended ${end}`, color: "textSecondary" };
    case "finished":
      return { text: `Marked as finished ${end}`, color: "textSecondary" };
    case "renewed":
      return { text: "Renewed", color: "textSecondary" };
    case "changed":
      return { text: `Until ${end}, then changed`, color: "primary" };
  }
}

/** When the unbroken renewals of `course` began. Null if its status line already gives the start. */
export function describeRegimenStart(course: Course, medicine: Medicine): string | null {
  const isCurrent = course.status === "current";
  if (course.status === "unstated" || (isCurrent && !course.continuousUse)) return null;
  // The first renewal may be among the courses that the API omitted.
  if (medicine.earlierCourseCount > medicine.earlierCourses.length) return null;

  const period = listTreatmentPeriods(medicine).find(({ id }) => id === course.id) ?? course;
  return `${isCurrent ? "On this dose since" : "On this dose from"} ${formatShortDate(period.startDate)}`;
}

/** A name that tells `course` from the others that stand beside it. */
export function formatCourseName(course: Course, medicine: Medicine): string {
  const name = formatMedicineName(course);
  return medicine.courses.length > 1
    ? joinParts([name, course.dose, course.frequency], ", ")
    : name;
}
