import {
  countDaysBetween,
  formatShortDate,
  joinParts,
  type CalendarDate,
} from "@rubrica/clinical/common";
import {
  formatMedicineName,
  formatStopReason,
  getStepIndex,
  listTreatmentPeriods,
  type Course,
  type Medicine,
} from "@rubrica/clinical/medicines";
import type { ColorName } from "../../theme";

const RENEWAL_NOTICE_DAYS = 14;

type StatusLine = { text: string; color: ColorName };

export function isAdverseReaction({ stopReason }: Course): boolean {
  return stopReason === "adverse-reaction";
}

function describeContinuousCourse({ renewalDueDate }: Course, today: CalendarDate): StatusLine {
  if (!renewalDueDate) return { text: "Continuous use", color: "textSecondary" };
  const dueDate = formatShortDate(renewalDueDate);
  const remainingDayCount = countDaysBetween(today, renewalDueDate);
  return {
    text: `Continuous · ${remainingDayCount < 0 ? "renewal was due" : "renew by"} ${dueDate}`,
    color: remainingDayCount <= RENEWAL_NOTICE_DAYS ? "warning" : "textSecondary",
  };
}

/** "until 23 Jan 2027", for a taper or an upcoming course. */
function describeOutlook({ endDate, steps, continuousUse }: Course): string {
  if (endDate) return `until ${formatShortDate(endDate)}`;
  if (continuousUse) return "continuous use";
  return steps.at(-1)?.continuousUse ? "the last is continuous" : "no end stated";
}

function describeActiveCourse(course: Course, today: CalendarDate): StatusLine {
  const { startDate, endDate, steps, supersededBy } = course;
  if (supersededBy) {
    return {
      text: `Due to be replaced on ${formatShortDate(supersededBy.date)}`,
      color: "primary",
    };
  }
  if (course.continuousUse) return describeContinuousCourse(course, today);
  if (steps.length > 0) {
    const progress = `Step ${getStepIndex(course, today) + 1} of ${steps.length}`;
    return { text: joinParts([progress, describeOutlook(course)]), color: "textSecondary" };
  }
  if (endDate === startDate)
    return { text: `Only on ${formatShortDate(startDate)}`, color: "textSecondary" };
  if (endDate) {
    const progress = `Day ${countDaysBetween(startDate, today) + 1} of ${countDaysBetween(startDate, endDate) + 1}`;
    return { text: joinParts([progress, describeOutlook(course)]), color: "textSecondary" };
  }
  const confirmation =
    course.confirmedDate && `still taken on ${formatShortDate(course.confirmedDate)}`;
  return {
    text: joinParts([`From ${formatShortDate(startDate)}`, "duration not stated", confirmation]),
    color: "textSecondary",
  };
}

/** `outcome`, with the reason of a stop or a reaction that was recorded later. */
function describeClosedCourse(course: Course, outcome: string): StatusLine {
  if (!course.stopReason) return { text: outcome, color: "textSecondary" };
  return {
    text: joinParts([outcome, formatStopReason(course, "en")]),
    color: isAdverseReaction(course) ? "danger" : "text",
  };
}

export function describeCourseStatus(course: Course, today: CalendarDate): StatusLine {
  const end = formatShortDate(course.endDate ?? today);
  switch (course.status) {
    case "upcoming":
      return {
        text: joinParts([
          `Starts ${formatShortDate(course.startDate)}`,
          course.steps.length > 0 && `${course.steps.length} steps`,
          course.endDate !== course.startDate && describeOutlook(course),
        ]),
        color: "primary",
      };
    case "current":
    case "unstated":
      return describeActiveCourse(course, today);
    case "stopped":
      return describeClosedCourse(course, `Stopped ${end}`);
    case "not-started":
      return describeClosedCourse(course, "Never started");
    case "ended":
      return describeClosedCourse(course, `Ended ${end}`);
    case "finished":
      return describeClosedCourse(course, `Marked as finished ${end}`);
    case "renewed":
      return { text: "Renewed", color: "textSecondary" };
    case "changed":
      return { text: `Until ${end}, then changed`, color: "primary" };
  }
}

/** When the unbroken renewals of `course` began. Null if its status line already gives the start. */
export function describeRegimenStart(course: Course, medicine: Medicine): string | null {
  const isCurrent = course.status === "current";
  if (["unstated", "upcoming", "not-started"].includes(course.status) || course.steps.length > 0)
    return null;
  if (isCurrent && !course.continuousUse) return null;
  // The first renewal may be among the courses that the API omitted.
  if (medicine.earlierCourseCount > medicine.earlierCourses.length) return null;

  const period = listTreatmentPeriods(medicine).find(({ id }) => id === course.id) ?? course;
  return `${isCurrent ? "On this dose since" : "On this dose from"} ${formatShortDate(period.startDate)}`;
}

/** A name that tells `course` from the others that stand beside it. */
export function formatCourseName(course: Course, medicine: Medicine): string {
  const name = formatMedicineName(course);
  return medicine.courses.length > 1
    ? joinParts(
        [name, course.dose, course.frequency, course.needsReview && "awaiting review"],
        ", ",
      )
    : name;
}
