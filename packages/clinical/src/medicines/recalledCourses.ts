import type { CalendarDate } from "../common";
import { getFirstDay, getLastDay } from "../conditions";
import { createCourseState, type CourseState } from "./courseState";
import type { TracedCourse } from "./lineage";
import type { RecalledPeriod } from "./medicine";
import type { MedicineAction, MedicineHistory } from "./records";

/** The earliest and latest days that `period` can mean. They order a course, and are never printed. */
export function getPeriodBounds(
  { start, end }: RecalledPeriod,
  recordedDate: CalendarDate,
): { startDate: CalendarDate; endDate: CalendarDate } {
  const lastDay = getLastDay(end);
  return {
    startDate: getFirstDay(start ?? end),
    endDate: lastDay < recordedDate ? lastDay : recordedDate,
  };
}

/**
 * A past medicine's course, given the `actions` that name it in their order of entry. It is in no
 * replay, so its rough dates end no other course, and no other entry changes them.
 */
export function createRecalledCourse(
  traced: TracedCourse,
  period: RecalledPeriod,
  actions: MedicineAction[],
  deathDate: MedicineHistory["deathDate"],
): CourseState {
  const course = createCourseState(traced);
  const { endDate } = getPeriodBounds(period, traced.record.recordedDate);
  const stop = actions.find(({ type }) => type === "stop") ?? null;
  // Once its own stop is undone, a later reaction does not say why it ended.
  const outcome = stop && stop.date <= endDate ? "stopped" : "finished";
  const spansDeath = deathDate && course.startDate <= deathDate && deathDate < endDate;
  return {
    ...course,
    outcome,
    endDate: spansDeath ? deathDate : endDate,
    stop,
    actionId: stop?.id ?? null,
  };
}
