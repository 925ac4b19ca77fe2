import { addCalendarDays, type CalendarDate } from "../common";
import { getFirstDay, getLastDay } from "../conditions";
import { getLastCoveredDay, type PrescriptionItem } from "../documents";
import { isBridgingSupply } from "./bridgingSupply";
import { getStepIndex } from "./courseSteps";
import { isSameRegimen } from "./itemComparison";
import { listAllCourses, listAllMedicines, type Course, type MedicineList } from "./medicine";
import { compareByStart } from "./treatmentPeriods";

type TakenDose = {
  courseId: string;
  /** As it was prescribed for that day. Of a taper, that day's step. */
  item: PrescriptionItem;
  /** Whether it started or ended on that day, or else has no duration to say that it was still taken. */
  remark: "started" | "ended" | "unstated" | null;
};

function isWithdrawnOn(course: Course, date: CalendarDate): boolean {
  return course.status === "stopped"
    ? course.stopDate === date
    : course.supersededBy?.date === date;
}

function isTakenOn(course: Course, date: CalendarDate): boolean {
  if (course.recalledPeriod) {
    // Only the days that the partial dates leave in no doubt.
    const { start, end } = course.recalledPeriod;
    return getLastDay(start ?? end) <= date && date <= getFirstDay(end);
  }
  if (course.status === "not-started" || course.startDate > date) return false;
  if (isWithdrawnOn(course, date)) return course.status !== "renewed";
  return course.endDate === null || course.endDate >= date;
}

/** True when one of `courses` had the regimen of `item` until the day before `date`. */
function isRenewedOn(item: PrescriptionItem, date: CalendarDate, courses: Course[]): boolean {
  const previousDate = addCalendarDays(date, -1);
  return courses.some(
    (course) =>
      course.endDate === previousDate &&
      (course.status === "renewed" || course.status === "ended") &&
      isSameRegimen(course, item),
  );
}

function toTakenDose(course: Course, date: CalendarDate, rowCourses: Course[]): TakenDose {
  const { id: courseId, startDate, endDate, steps } = course;
  // A taper that is replaced on the first day of a step never reaches that step.
  const item = steps[getStepIndex(course, endDate && endDate < date ? endDate : date)] ?? course;

  function getRemark(): TakenDose["remark"] {
    if (course.recalledPeriod) return null;
    if (isWithdrawnOn(course, date)) return "ended";
    if (startDate === date && !isRenewedOn(item, date, rowCourses)) return "started";
    const isContinuous = course.continuousUse || item.continuousUse;
    return isContinuous || getLastCoveredDay(item, item.startDate) ? null : "unstated";
  }

  return { courseId, item, remark: getRemark() };
}

/**
 * On the day of a dose change both doses are listed, because a value from that day is usually
 * the response to the earlier one.
 */
export function listTakenDoses(list: MedicineList, date: CalendarDate): TakenDose[] {
  return listAllMedicines(list).flatMap((medicine) => {
    const rowCourses = listAllCourses(medicine);
    const takenCourses = rowCourses.filter((course) => isTakenOn(course, date));
    return takenCourses
      .filter((course) => !takenCourses.some((other) => isBridgingSupply(course, other)))
      .sort(compareByStart)
      .map((course) => toTakenDose(course, date, rowCourses));
  });
}
