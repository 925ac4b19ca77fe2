import type { CalendarDate } from "../common";
import {
  createCourseState,
  isRunning,
  wasRecordedAsFinished,
  type CourseState,
} from "./courseState";
import type { TracedCourse } from "./lineage";
import { replayHistory, type IngredientHistory, type ReplayOptions } from "./replay";

/** Each check is one more replay. A medicine's further candidates stand for review unchecked. */
const MAX_CHECKED_COURSE_COUNT = 10;

function isBackdatedAsTaken(course: TracedCourse): boolean {
  const { source, date, recordedDate, isFirstRelease } = course.record;
  if (source !== "outside" || isFirstRelease || date >= recordedDate) return false;
  return !wasRecordedAsFinished(createCourseState(course));
}

/** Only a stop, a mark or a timed course, entered before `course` and dated after its start, can. */
function mayBeEndedByOlderEntry(
  { courses, actions }: IngredientHistory,
  { record }: TracedCourse,
): boolean {
  return (
    actions.some(
      ({ action }) => action.recordedAt < record.recordedAt && action.date > record.date,
    ) ||
    courses.some(
      ({ origin, items }) =>
        origin.recordedAt < record.recordedAt &&
        (items[0].startDate ?? origin.date) > record.date &&
        !items.at(-1)?.continuousUse,
    )
  );
}

function isTakenOn(course: CourseState, date: CalendarDate): boolean {
  const isReplacedLater = course.supersededBy !== null && course.supersededBy.date > date;
  return course.startDate <= date && (isRunning(course, date) || isReplacedLater);
}

/** Judged on the entries up to its own, so that no later entry changes the result. */
function wasEndedOnEntry(
  history: IngredientHistory,
  course: TracedCourse,
  options: ReplayOptions,
): boolean {
  const { recordedAt, recordedDate } = course.record;
  const historyOnEntry = {
    courses: history.courses.filter(({ origin }) => origin.recordedAt <= recordedAt),
    actions: history.actions.filter(({ action }) => action.recordedAt <= recordedAt),
  };
  const states = replayHistory(historyOnEntry, options);
  const routeKey = states.find(({ traced }) => traced === course)?.rowRoute.key;
  return !states.some((state) => state.rowRoute.key === routeKey && isTakenOn(state, recordedDate));
}

/**
 * The outside courses that were entered as still taken, although older entries would have ended
 * their medicine by then. The records conflict, so each stands for review.
 */
export function findProtectedCourses(
  history: IngredientHistory,
  options: Omit<ReplayOptions, "protectedCourses">,
): Set<TracedCourse> {
  const protectedCourses = new Set<TracedCourse>();
  const candidates = history.courses
    .filter((course) => isBackdatedAsTaken(course) && mayBeEndedByOlderEntry(history, course))
    .sort((first, second) => first.record.recordedAt - second.record.recordedAt);
  for (const [index, course] of candidates.entries()) {
    const isChecked = index < MAX_CHECKED_COURSE_COUNT;
    if (!isChecked || wasEndedOnEntry(history, course, { ...options, protectedCourses })) {
      protectedCourses.add(course);
    }
  }
  return protectedCourses;
}
