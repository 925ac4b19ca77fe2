import type { EarlierDrug } from "@rubrica/clinical/alerts";
import {
  addCalendarDays,
  countDaysBetween,
  formatShortDate,
  type CalendarDate,
} from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { toNameKey } from "@rubrica/clinical/drugs";
import {
  findActiveMedicine,
  isOutsideCourse,
  isPlainRenewal,
  listActiveMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "@rubrica/clinical/medicines";

const RECENT_COURSE_DAYS = 30;
const LONG_TERM_COURSE_DAYS = 28;

function describeStatus({ status, continuousUse, endDate }: Course): string {
  if (!endDate) return continuousUse ? "continuous use" : "duration not stated";
  if (status === "current") return `until ${formatShortDate(endDate)}`;
  return `${status === "stopped" ? "stopped" : "ended"} on ${formatShortDate(endDate)}`;
}

function toEarlierDrug(course: Course, isOverlapping: boolean): EarlierDrug {
  const { id, drugName, strength, form, route, startDate } = course;
  const source = isOutsideCourse(course) ? "elsewhere" : `on ${formatShortDate(startDate)}`;
  const origin = `prescribed ${source}, ${describeStatus(course)}`;
  return { id, drugName, strength, form, route, origin, isOverlapping };
}

/** Repeating such a course doubles the supply, so it is not treated as a renewal. */
function isInFirstHalfOfShortCourse(course: Course, today: CalendarDate): boolean {
  if (course.continuousUse || !course.endDate) return false;
  const totalDays = countDaysBetween(course.startDate, course.endDate) + 1;
  const remainingDays = countDaysBetween(today, course.endDate);
  return totalDays < LONG_TERM_COURSE_DAYS && remainingDays > totalDays / 2;
}

function isRenewedOrReplaced(
  medicine: Medicine,
  item: PrescriptionItem,
  list: MedicineList,
): boolean {
  if (item.relationToCurrent === "replaces") return true;
  // A patient who holds the same medicine under two names may take both.
  const hasSameName = medicine.courses.some(
    (course) => toNameKey(course.drugName) === toNameKey(item.drugName),
  );
  return (
    hasSameName && isPlainRenewal(item, list) && !isInFirstHalfOfShortCourse(medicine, list.today)
  );
}

/** The medicines of `list` that new `items` are checked against. */
export function listEarlierDrugs(list: MedicineList, items: PrescriptionItem[]): EarlierDrug[] {
  const supersededMedicines = new Set<Medicine>();
  for (const item of items) {
    const medicine = findActiveMedicine(item, list);
    if (medicine && isRenewedOrReplaced(medicine, item, list)) supersededMedicines.add(medicine);
  }

  const earliestEndDate = addCalendarDays(list.today, -RECENT_COURSE_DAYS);
  const recentMedicines = list.past.filter(
    ({ endDate }) => endDate !== null && endDate >= earliestEndDate,
  );
  return [
    ...listActiveMedicines(list).map((medicine) =>
      toEarlierDrug(medicine, !supersededMedicines.has(medicine)),
    ),
    ...recentMedicines.map((medicine) => toEarlierDrug(medicine, false)),
  ];
}
