import { addCalendarDays, formatShortDate, type CalendarDate, type Localized } from "../common";
import { isRouteMatch } from "./courseMatching";
import {
  listAllCourses,
  listAllMedicines,
  type Course,
  type MedicineList,
  type StopReason,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import type { MedicineAction } from "./records";
import { compareByStart } from "./treatmentPeriods";

const MESSAGES = {
  futureDate: {
    en: "The stop date cannot be in the future.",
    "pt-BR": "A data da suspensão não pode estar no futuro.",
  },
  notBegun: {
    en: "This course has not begun. Choose today.",
    "pt-BR": "Este tratamento ainda não começou. Escolha a data de hoje.",
  },
  formatBeforeStart: (startDate: CalendarDate): Localized => ({
    en: `This course began on ${formatShortDate(startDate, "en")}. Choose that day or a later one.`,
    "pt-BR": `Este tratamento começou em ${formatShortDate(startDate, "pt-BR")}. Escolha esse dia ou um posterior.`,
  }),
  formatAfterEnd: (endDate: CalendarDate): Localized => ({
    en: `This course had already ended on ${formatShortDate(endDate, "en")}.`,
    "pt-BR": `Este tratamento já havia terminado em ${formatShortDate(endDate, "pt-BR")}.`,
  }),
};

export type StopDraft = Pick<MedicineAction, "scope" | "date"> & {
  course: Course;
  reason?: StopReason | null;
};

/** The begun courses of the stopped medicine, or of the one stopped dose. Latest start first. */
function listCoursesInScope(list: MedicineList, { course, scope }: StopDraft): Course[] {
  const medicines = listAllMedicines(list);
  const key = medicines.find((medicine) =>
    listAllCourses(medicine).some(({ id }) => id === course.id),
  )?.key;
  return medicines
    .filter((medicine) => medicine.key === key)
    .flatMap(listAllCourses)
    .filter(({ status }) => status !== "upcoming" && status !== "not-started")
    .filter(({ recalledPeriod }) => !recalledPeriod)
    .filter(
      (other) =>
        scope === "medicine" || getMedicineKeys(other).regimen === getMedicineKeys(course).regimen,
    )
    .sort((first, second) => compareByStart(second, first));
}

/** The first day of the unbroken period that leads up to the stopped course. */
function getEarliestStopDate(list: MedicineList, stop: StopDraft): CalendarDate {
  if (stop.course.status === "upcoming") return list.today;
  let earliestDate = stop.course.startDate;
  for (const { startDate, endDate } of listCoursesInScope(list, stop)) {
    const isAdjacent = endDate === null || addCalendarDays(endDate, 1) >= earliestDate;
    if (isAdjacent && startDate < earliestDate) earliestDate = startDate;
  }
  return earliestDate < list.today ? earliestDate : list.today;
}

/** Only an adverse reaction may be dated after the course's last day. */
export function findStopDateError(list: MedicineList, stop: StopDraft): Localized | null {
  const { date, reason, course } = stop;
  if (date > list.today) return MESSAGES.futureDate;

  const earliestDate = getEarliestStopDate(list, stop);
  if (date < earliestDate) {
    return course.status === "upcoming"
      ? MESSAGES.notBegun
      : MESSAGES.formatBeforeStart(earliestDate);
  }
  if (course.endDate && date > course.endDate && reason !== "adverse-reaction") {
    return MESSAGES.formatAfterEnd(course.endDate);
  }
  return null;
}

/** The courses that a stop leaves standing unless it says otherwise. Each list is one question. */
export function listStopQuestions(
  list: MedicineList,
  stop: StopDraft,
): { laterCourses: Course[]; upcomingCourses: Course[] } {
  const keys = getMedicineKeys(stop.course);
  // Before its first day, the medicine's first prescription is not a later one.
  const hadBegun = stop.date >= getEarliestStopDate(list, stop);
  return {
    laterCourses: listCoursesInScope(list, stop)
      .filter(({ startDate }) => hadBegun && startDate > stop.date)
      .reverse(),
    upcomingCourses: list.upcoming
      .filter(({ key }) => key.startsWith(`${keys.ingredients}|`))
      .flatMap((medicine) => medicine.courses)
      .filter(
        (course) => course.id !== stop.course.id && isRouteMatch(getMedicineKeys(course), keys),
      ),
  };
}
