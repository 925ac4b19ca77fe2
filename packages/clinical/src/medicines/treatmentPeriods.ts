import { addCalendarDays, type CalendarDate } from "../common";
import { listAllCourses, type Course, type Medicine } from "./medicine";
import { getMedicineKeys } from "./medicineKeys";

/** Unbroken renewals of one regimen: the last course, with the `startDate` of the first. */
export type TreatmentPeriod = Course & {
  /** Ids of the courses that the period spans, and of their documents. */
  sourceIds: string[];
};

export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export function compareByStart(first: Course, second: Course): number {
  return Date.parse(first.startDate) - Date.parse(second.startDate);
}

/** Oldest first. A taper is one period, and a course that never started is in none. */
export function listTreatmentPeriods(medicine: Medicine): TreatmentPeriod[] {
  const periods: TreatmentPeriod[] = [];
  const periodsByRegimen = new Map<string, TreatmentPeriod>();
  const periodsByCourseId = new Map<string, TreatmentPeriod>();

  function findRenewalPeriod(course: Course): TreatmentPeriod | undefined {
    if (course.status !== "renewed" || course.steps.length > 0) return undefined;
    // A reply that the first release cached has no `supersededBy`.
    return course.supersededBy
      ? periodsByCourseId.get(course.supersededBy.courseId)
      : periodsByRegimen.get(getMedicineKeys(course).regimen);
  }

  // Newest first, so a renewed course extends the period of the course that renewed it.
  const courses = listAllCourses(medicine)
    .filter((course) => course.status !== "not-started")
    .sort((first, second) => compareByStart(second, first));
  for (const course of courses) {
    let period = findRenewalPeriod(course);
    if (!period) {
      period = { sourceIds: [], ...course };
      periods.push(period);
      periodsByRegimen.set(getMedicineKeys(course).regimen, period);
    }
    periodsByCourseId.set(course.id, period);
    period.startDate = course.startDate;
    period.sourceIds.push(course.id);
    if (course.documentId) period.sourceIds.push(course.documentId);
  }
  return periods.reverse().sort(compareByStart);
}

/** The days between `periods` (oldest first) on which none of them ran, where those days are known. */
export function findGaps(periods: TreatmentPeriod[]): DateRange[] {
  const gaps: DateRange[] = [];
  let firstUncoveredDay: CalendarDate | undefined;
  let isAfterRecalledPeriod = false;
  for (const { startDate, endDate, recalledPeriod } of periods) {
    const hasExactDays = !recalledPeriod && !isAfterRecalledPeriod;
    if (firstUncoveredDay && firstUncoveredDay < startDate && hasExactDays) {
      gaps.push({ startDate: firstUncoveredDay, endDate: addCalendarDays(startDate, -1) });
    }
    if (endDate === null) break;
    const nextDay = addCalendarDays(endDate, 1);
    if (!firstUncoveredDay || nextDay > firstUncoveredDay) {
      firstUncoveredDay = nextDay;
      isAfterRecalledPeriod = recalledPeriod !== null;
    }
  }
  return gaps;
}
