import type { EarlierDrug } from "@rubrica/clinical/alerts";
import {
  countDaysBetween,
  createLocalized,
  formatShortDate,
  type CalendarDate,
  type Language,
} from "@rubrica/clinical/common";
import { formatShortPartialDate } from "@rubrica/clinical/conditions";
import { toNameKey } from "@rubrica/clinical/drugs";
import {
  getEarliestRecentDate,
  hasSameIngredients,
  isOutsideCourse,
  isPastCourse,
  isSameMedicine,
  isSameRegimen,
  listActiveMedicines,
  listAllCourses,
  listCourses,
  type Course,
  type Medicine,
  type MedicineList,
  type MedicineSummary,
} from "@rubrica/clinical/medicines";
import { ORIGIN_WORDING } from "./originWording";
import { endBefore, type ScheduledItem } from "./scheduledItems";

const LONG_TERM_COURSE_DAYS = 28;

function getLastStep(course: Course): Course | Course["steps"][number] {
  return course.steps.at(-1) ?? course;
}

function describeStart(course: Course, language: Language): string {
  const wording = ORIGIN_WORDING[language];
  const date = formatShortDate(course.startDate, language);
  if (course.status === "upcoming") return wording.formatUpcoming(date);
  return isOutsideCourse(course) ? wording.outside : wording.formatPrescribed(date);
}

function describeEnd(course: Course, language: Language): string {
  const wording = ORIGIN_WORDING[language];
  const { status, endDate } = course;
  if (!endDate) {
    return getLastStep(course).continuousUse ? wording.continuousUse : wording.unstatedDuration;
  }
  const date = formatShortDate(endDate, language);
  if (status === "current" || status === "upcoming") return wording.formatUntil(date);
  return status === "stopped" ? wording.formatStopped(date) : wording.formatEnded(date);
}

function describeOrigin(course: Course, language: Language): string {
  if (!course.recalledPeriod)
    return `${describeStart(course, language)}, ${describeEnd(course, language)}`;
  const date = formatShortPartialDate(course.recalledPeriod.end, language);
  return ORIGIN_WORDING[language].formatRecalled(date);
}

function toEarlierDrug(course: Course, period: EarlierDrug["period"]): EarlierDrug {
  const { id, drugName, strength, form, route } = course;
  const origin = createLocalized((language) => describeOrigin(course, language));
  return { id, drugName, strength, form, route, origin, period };
}

/** Repeating such a course doubles the supply, so it is not treated as a renewal. */
function isInFirstHalfOfShortCourse(course: Course, date: CalendarDate): boolean {
  if (course.continuousUse || !course.endDate) return false;
  const totalDays = countDaysBetween(course.startDate, course.endDate) + 1;
  const remainingDays = countDaysBetween(date, course.endDate);
  return totalDays < LONG_TERM_COURSE_DAYS && remainingDays > totalDays / 2;
}

function isRenewedBy(course: Course, item: ScheduledItem): boolean {
  const lastStep = getLastStep(course);
  return (
    lastStep.startDate <= item.period.startDate &&
    // A patient who holds the same medicine under two names may take both.
    toNameKey(lastStep.drugName) === toNameKey(item.drugName) &&
    isSameRegimen(lastStep, item) &&
    !isInFirstHalfOfShortCourse(course, item.period.startDate)
  );
}

/** The ones of `medicines` that `item` plainly renews, or that the professional said it replaces. */
function listSupersededMedicines(item: ScheduledItem, medicines: Medicine[]): Medicine[] {
  const relatedMedicines = medicines.filter((medicine) => hasSameIngredients(item, medicine));
  const sameRouteMedicines = relatedMedicines.filter((medicine) => isSameMedicine(item, medicine));
  if (item.relationToCurrent === null || item.relationToCurrent === "adds")
    return sameRouteMedicines.filter(({ courses }) =>
      courses.some((course) => isRenewedBy(course, item)),
    );

  return (sameRouteMedicines.length > 0 ? sameRouteMedicines : relatedMedicines).filter(
    ({ startDate }) =>
      item.relationToCurrent === "replaces-all" || startDate <= item.period.startDate,
  );
}

function getWholePeriod(medicine: Medicine): ScheduledItem["period"] {
  let { startDate, endDate } = medicine;
  for (const course of medicine.courses) {
    if (course.startDate < startDate) startDate = course.startDate;
    if (endDate !== null && (course.endDate === null || course.endDate > endDate))
      endDate = course.endDate;
  }
  return { startDate, endDate };
}

function listPrescribedDrugs(list: MedicineSummary, items: ScheduledItem[]): EarlierDrug[] {
  const medicines = [...listActiveMedicines(list), ...list.upcoming];
  const replacementDates = new Map<Medicine, CalendarDate>();
  for (const item of items.filter(({ followsPrevious }) => !followsPrevious)) {
    for (const medicine of listSupersededMedicines(item, medicines)) {
      const { startDate } = item.period;
      const knownDate = replacementDates.get(medicine);
      if (!knownDate || startDate < knownDate) replacementDates.set(medicine, startDate);
    }
  }
  return medicines.map((medicine) =>
    toEarlierDrug(medicine, endBefore(getWholePeriod(medicine), replacementDates.get(medicine))),
  );
}

/** The last course of each medicine that is not taken now, if it ended recently. */
function listRecentDrugs(list: MedicineSummary): EarlierDrug[] {
  const earliestEndDate = getEarliestRecentDate(list.today);
  return list.past
    .flatMap(
      (medicine) =>
        listAllCourses(medicine).find(
          ({ status, endDate }) =>
            status !== "not-started" &&
            status !== "upcoming" &&
            endDate !== null &&
            endDate >= earliestEndDate,
        ) ?? [],
    )
    .map((course) => toEarlierDrug(course, endBefore(course, list.today)));
}

/** The medicines of `list` that new `items` are checked against. */
export function listEarlierDrugs(list: MedicineSummary, items: ScheduledItem[]): EarlierDrug[] {
  return [...listPrescribedDrugs(list, items), ...listRecentDrugs(list)];
}

/** One drug for each current, unstated or upcoming course, with that course's id. */
export function listRunningDrugs(list: MedicineList): EarlierDrug[] {
  return listCourses(list)
    .filter((course) => !isPastCourse(course))
    .map((course) =>
      toEarlierDrug(course, { startDate: course.startDate, endDate: course.endDate }),
    );
}
