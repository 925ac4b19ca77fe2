import {
  countDaysBetween,
  formatShortDate,
  joinParts,
  type CalendarDate,
  type Language,
} from "@rubrica/clinical/common";
import { formatShortPartialDate } from "@rubrica/clinical/conditions";
import {
  formatMedicineName,
  formatRecalledPeriod,
  formatStopReason,
  getStepIndex,
  listTreatmentPeriods,
  RENEWAL_NOTICE_DAYS,
  type Course,
  type Medicine,
} from "@rubrica/clinical/medicines";
import { getFixedT } from "i18next";
import type { ColorName } from "../../theme";

type StatusLine = { text: string; color: ColorName };

export function isAdverseReaction({ stopReason }: Course): boolean {
  return stopReason === "adverse-reaction";
}

function describeContinuousCourse(
  { renewalDueDate }: Course,
  today: CalendarDate,
  language: Language,
): StatusLine {
  const t = getFixedT(language, "medicines");
  if (!renewalDueDate) return { text: t("status.continuous"), color: "textSecondary" };
  const date = formatShortDate(renewalDueDate, language);
  const remainingDayCount = countDaysBetween(today, renewalDueDate);
  return {
    text: t(remainingDayCount < 0 ? "status.renewalOverdue" : "status.renewBy", { date }),
    color: remainingDayCount <= RENEWAL_NOTICE_DAYS ? "warning" : "textSecondary",
  };
}

/** "until 23 Jan 2027", for a timed or an upcoming course. */
function describeEnd({ endDate, steps, continuousUse }: Course, language: Language): string {
  const t = getFixedT(language, "medicines");
  if (endDate) return t("statusEnd.date", { date: formatShortDate(endDate, language) });
  if (continuousUse) return t("statusEnd.continuous");
  return steps.at(-1)?.continuousUse ? t("statusEnd.continuousStep") : t("statusEnd.unstated");
}

/** For an active course that is not continuous. */
function describeProgress(course: Course, today: CalendarDate, language: Language): string {
  const t = getFixedT(language, "medicines");
  const { startDate, endDate, confirmedDate, steps } = course;
  if (steps.length > 0) {
    const stepNumber = getStepIndex(course, today) + 1;
    const progress = t("status.step", { stepNumber, stepCount: steps.length });
    return joinParts([progress, describeEnd(course, language)]);
  }
  const date = formatShortDate(startDate, language);
  if (endDate === startDate) return t("status.singleDay", { date });
  if (endDate) {
    const dayNumber = countDaysBetween(startDate, today) + 1;
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    return joinParts([t("status.day", { dayNumber, dayCount }), describeEnd(course, language)]);
  }
  return joinParts([
    t("status.unstated", { date }),
    confirmedDate && t("status.confirmed", { date: formatShortDate(confirmedDate, language) }),
  ]);
}

function describeActiveCourse(course: Course, today: CalendarDate, language: Language): StatusLine {
  const t = getFixedT(language, "medicines");
  if (course.supersededBy) {
    const date = formatShortDate(course.supersededBy.date, language);
    return { text: t("status.replaced", { date }), color: "primary" };
  }
  if (course.continuousUse) return describeContinuousCourse(course, today, language);
  return { text: describeProgress(course, today, language), color: "textSecondary" };
}

/** `outcome`, with the reason of a stop or a reaction that was recorded later. */
function describeClosedCourse(course: Course, outcome: string, language: Language): StatusLine {
  if (!course.stopReason) return { text: outcome, color: "textSecondary" };
  return {
    text: joinParts([outcome, formatStopReason(course, language)]),
    color: isAdverseReaction(course) ? "danger" : "text",
  };
}

export function describeCourseStatus(
  course: Course,
  today: CalendarDate,
  language: Language,
): StatusLine {
  if (course.recalledPeriod) {
    const dates = formatRecalledPeriod(course.recalledPeriod, language, formatShortPartialDate);
    return describeClosedCourse(course, dates, language);
  }
  const t = getFixedT(language, "medicines");
  const date = formatShortDate(course.endDate ?? today, language);
  switch (course.status) {
    case "upcoming":
      return {
        text: joinParts([
          t("status.starts", { date: formatShortDate(course.startDate, language) }),
          course.steps.length > 0 && t("status.steps", { stepCount: course.steps.length }),
          course.endDate !== course.startDate && describeEnd(course, language),
        ]),
        color: "primary",
      };
    case "current":
    case "unstated":
      return describeActiveCourse(course, today, language);
    case "ended": {
      const outcome = t(course.endedByDeath ? "status.endedByDeath" : "status.ended", { date });
      return describeClosedCourse(course, outcome, language);
    }
    case "stopped":
    case "not-started":
    case "finished":
      return describeClosedCourse(course, t(`status.${course.status}`, { date }), language);
    case "renewed":
      return { text: t("status.renewed"), color: "textSecondary" };
    case "changed":
      return { text: t("status.changed", { date }), color: "primary" };
  }
}

/** When the unbroken renewals of `course` began. Null if its status line already gives the start. */
export function describeRegimenStart(
  course: Course,
  medicine: Medicine,
  language: Language,
): string | null {
  const isCurrent = course.status === "current";
  if (["unstated", "upcoming", "not-started"].includes(course.status) || course.steps.length > 0)
    return null;
  if (course.recalledPeriod || (isCurrent && !course.continuousUse)) return null;
  // The first renewal may be among the courses that the API omitted.
  if (medicine.earlierCourseCount > medicine.earlierCourses.length) return null;

  const period = listTreatmentPeriods(medicine).find(({ id }) => id === course.id) ?? course;
  const t = getFixedT(language, "medicines");
  const date = formatShortDate(period.startDate, language);
  return t(isCurrent ? "course.doseSince" : "course.doseFrom", { date });
}

/** A name that tells `course` from the others that stand beside it. */
export function formatCourseName(course: Course, medicine: Medicine, language: Language): string {
  const t = getFixedT(language, "medicines");
  const name = formatMedicineName(course);
  return medicine.courses.length > 1
    ? joinParts(
        [
          name,
          course.dose,
          course.frequency,
          course.needsReview && t("course.awaitingReviewRemark"),
        ],
        ", ",
      )
    : name;
}
