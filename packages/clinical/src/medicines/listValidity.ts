import { addCalendarDays, type CalendarDate } from "../common";
import { listCourses, type MedicineList } from "./medicine";

/**
 * The first day on which a replay of the same history can differ from the complete `list`, other
 * than in `today`. Null if there is none. The replay compares today only with these dates.
 */
export function findNextChangeDate(list: MedicineList): CalendarDate | null {
  const { today } = list;
  const dates = listCourses(list).flatMap(({ startDate, endDate, steps, supersededBy }) => [
    startDate,
    ...steps.map((step) => step.startDate),
    ...(endDate !== null && endDate >= today ? [addCalendarDays(endDate, 1)] : []),
    ...(supersededBy ? [supersededBy.date] : []),
  ]);
  return dates.filter((date) => date > today).sort()[0] ?? null;
}
