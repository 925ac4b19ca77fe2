import { addCalendarDays, compareText, type CalendarDate } from "../common";
import { deriveMedicines } from "./deriveMedicines";
import { isOutsideCourse, type Course } from "./medicine";
import { formatMedicineName } from "./medicineLines";
import type { MedicineHistory } from "./records";

export const RENEWAL_NOTICE_DAYS = 14;

/** A day by which every course and step on record has begun. */
const LAST_DATE = "9999-12-31";

export type PlannedRenewal = {
  courseId: string;
  /** Shared by the corrections of the course. */
  originId: string;
  name: string;
  dueDate: CalendarDate;
  /** The first day on which the course is being taken and is due within `RENEWAL_NOTICE_DAYS`. */
  noticeDate: CalendarDate;
};

function planRenewal(course: Course, dueDate: CalendarDate): PlannedRenewal {
  const { startDate } = course.steps.at(-1) ?? course;
  const noticeDate = addCalendarDays(dueDate, -RENEWAL_NOTICE_DAYS);
  return {
    courseId: course.id,
    originId: course.originId,
    name: formatMedicineName(course),
    dueDate,
    noticeDate: noticeDate > startDate ? noticeDate : startDate,
  };
}

/**
 * The renewals of the professional's own continuous courses that fall due if `history` gains no
 * entry, earliest notice first. The result does not depend on today's date, so it can be stored.
 */
export function listPlannedRenewals(history: MedicineHistory): PlannedRenewal[] {
  return deriveMedicines(history, { today: LAST_DATE })
    .current.flatMap(({ courses }) => courses)
    .filter((course) => !isOutsideCourse(course))
    .flatMap((course) => (course.renewalDueDate ? planRenewal(course, course.renewalDueDate) : []))
    .sort((first, second) => compareText(first.noticeDate, second.noticeDate));
}
