import { addCalendarDays, type CalendarDate } from "../common";
import { getIngredientKey } from "../documents";
import { deriveMedicines, groupByStatus } from "./deriveMedicines";
import {
  isPastCourse,
  listAllMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "./medicine";
import type { MedicineHistory } from "./records";

const RECENT_COURSE_DAYS = 30;

/**
 * What alerts and letters read: every row and reaction. It may lack any of `earlierCourses` except
 * those of a past medicine that ended recently.
 */
export type MedicineSummary = MedicineList;

/** A course that ended on this day or later is still checked for interactions. */
export function getEarliestRecentDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -RECENT_COURSE_DAYS);
}

export function summarizeMedicines(list: MedicineList): MedicineSummary {
  const earliestEndDate = getEarliestRecentDate(list.today);
  const isRecent = ({ endDate }: Course): boolean => endDate !== null && endDate >= earliestEndDate;
  const medicines = listAllMedicines(list).map((medicine): Medicine => {
    const earlierCourses = isPastCourse(medicine) ? medicine.earlierCourses.filter(isRecent) : [];
    return { ...medicine, earlierCourses };
  });
  return { ...list, ...groupByStatus(medicines) };
}

/** `summary` with the rows of `ingredientKeys` replayed from `history`. Its reactions stay. */
export function rederiveMedicines(
  summary: MedicineSummary,
  history: MedicineHistory,
  ingredientKeys: Set<string>,
): MedicineSummary {
  const keptMedicines = listAllMedicines(summary).filter(
    (medicine) => !ingredientKeys.has(getIngredientKey(medicine.steps[0] ?? medicine)),
  );
  const list = deriveMedicines(history, { today: summary.today, ingredientKeys });
  return { ...summary, ...groupByStatus([...keptMedicines, ...listAllMedicines(list)]) };
}
