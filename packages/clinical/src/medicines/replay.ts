import { compareText, type CalendarDate } from "../common";
import {
  applyMark,
  endsCourseBeforeStart,
  recordStop,
  selectRowOf,
  selectStoppedCourses,
  type TargetedAction,
} from "./actionEffects";
import { isRouteMatch } from "./courseMatching";
import {
  closeCourse,
  createCourseState,
  getRecordedAt,
  isReplacement,
  isRunning,
  supersedeCourse,
  wasRecordedAsFinished,
  type CourseState,
} from "./courseState";
import { reopenSingleDose } from "./firstReleaseCourses";
import type { TracedCourse } from "./lineage";
import { applyEffect, listEffects } from "./prescriptionEffects";
import type { MedicineAction } from "./records";

/** Everything on record about one set of ingredients. */
export type IngredientHistory = {
  /** Uncancelled courses only. */
  courses: TracedCourse[];
  actions: { action: MedicineAction; target: TracedCourse }[];
};

export type ReplayOptions = {
  today: CalendarDate;
  /** The latest version of the course that holds the item `itemId`. */
  findTracedCourse: (itemId: string) => TracedCourse | undefined;
  /** Courses that no event entered before them may end. */
  protectedCourses: Set<TracedCourse>;
};

type ReplayEvent = { date: CalendarDate; recordedAt: number } & (
  { type: "start"; courses: CourseState[] } | ({ type: "action" } & TargetedAction)
);

type Replay = ReplayOptions & {
  getState: (traced: TracedCourse) => CourseState;
  running: CourseState[];
  /** Stops and courses that may end a course that has yet to begin. */
  pendingStops: TargetedAction[];
  pendingReplacements: CourseState[];
};

function listEvents({ courses, actions }: IngredientHistory, { getState }: Replay): ReplayEvent[] {
  const events: ReplayEvent[] = [];
  const coursesByStart = new Map<string, CourseState[]>();
  for (const course of courses.map(getState)) {
    const { id, recordedAt } = course.traced.origin;
    const startKey = `${id} ${course.startDate}`;
    const startedCourses = coursesByStart.get(startKey) ?? [];
    if (startedCourses.length === 0) {
      coursesByStart.set(startKey, startedCourses);
      events.push({ type: "start", date: course.startDate, recordedAt, courses: startedCourses });
    }
    startedCourses.push(course);
  }

  for (const { action, target: tracedTarget } of actions) {
    const target = getState(tracedTarget);
    if (action.type === "continue") reopenSingleDose(target);
    // Neither clock skew nor a change of time zone may move an action before its course.
    const recordedAt = Math.max(action.recordedAt, getRecordedAt(target));
    const issueDate = tracedTarget.origin.date;
    const date = action.recordedDate < issueDate ? issueDate : action.date;
    events.push({ type: "action", date, recordedAt, action, target });
  }
  // The sort is stable, so an action follows a record with the same timestamp.
  return events.sort(
    (first, second) => compareText(first.date, second.date) || first.recordedAt - second.recordedAt,
  );
}

function advanceTo(replay: Replay, date: CalendarDate): void {
  replay.running = replay.running.filter((course) => isRunning(course, date));
  for (const course of replay.running) {
    if (course.hasStepsLeft && course.lastStep.startDate <= date) {
      course.hasStepsLeft = false;
      course.keys = course.traced.lastStepKeys;
    }
  }
  replay.pendingStops = replay.pendingStops.filter(
    ({ action, target }) =>
      action.endsUpcomingCourses || date <= action.recordedDate || date <= target.startDate,
  );
}

function isProtected(replay: Replay, course: CourseState, eventRecordedAt: number): boolean {
  const { traced } = course;
  const isListed = traced.origin.isFirstRelease || replay.protectedCourses.has(traced);
  return isListed && eventRecordedAt < getRecordedAt(course);
}

function mayAffect(later: CourseState, earlier: CourseState): boolean {
  if (wasRecordedAsFinished(later) || wasRecordedAsFinished(earlier)) return false;
  if (later.traced.record === earlier.traced.record) {
    return isReplacement(later) && later.startDate > later.traced.origin.date;
  }
  const wasEnteredLater = getRecordedAt(earlier) > getRecordedAt(later);
  return !(wasEnteredLater && earlier.steps[0].relationToCurrent === "adds");
}

/** Ends `course` before its first day if a stop or a replacement entered after it says so. */
function applyPendingEnd(replay: Replay, course: CourseState): void {
  const recordedAt = getRecordedAt(course);
  const stop = replay.pendingStops.find(
    (pending) =>
      (pending.target === course || pending.action.recordedAt >= recordedAt) &&
      endsCourseBeforeStart(pending, course),
  );
  const replacement = replay.pendingReplacements.find(
    (pending) =>
      pending.traced.record !== course.traced.record &&
      getRecordedAt(pending) >= recordedAt &&
      pending.traced.origin.recordedDate < course.startDate &&
      isRouteMatch(pending.keys, course.keys),
  );
  if (stop) {
    closeCourse(course, "not-started", course.startDate);
    recordStop(course, stop.action);
  } else if (replacement) {
    supersedeCourse(course, replacement, "not-started");
  }
}

/** A course with a blank route takes the route of its row, and a stated route names a blank row. */
function joinRow(course: CourseState, running: CourseState[]): void {
  const sameRow = selectRowOf(
    course,
    running.filter((other) => !wasRecordedAsFinished(other)),
  );
  const [rowCourse] = sameRow;
  if (!rowCourse) return;
  if (course.rowRoute.isStated && !wasRecordedAsFinished(course)) {
    for (const { rowRoute } of sameRow) Object.assign(rowRoute, course.rowRoute);
  }
  course.rowRoute = rowCourse.rowRoute;
}

function startCourses(replay: Replay, courses: CourseState[]): void {
  const earlierCourses = [...replay.running];
  for (const course of courses) {
    joinRow(course, replay.running);
    applyPendingEnd(replay, course);
    if (!course.outcome) replay.running.push(course);
  }

  const starts = courses
    .filter((later) => !later.outcome)
    .map((later) => {
      const replacedCourse = replay.findTracedCourse(later.steps[0].replacedCourseId ?? "");
      return {
        later,
        running: earlierCourses.filter((earlier) => mayAffect(later, earlier)),
        replacedCourse: replacedCourse && replay.getState(replacedCourse),
      };
    });
  for (const effect of listEffects(starts)) {
    const { earlier, later } = effect;
    const type = isProtected(replay, earlier, getRecordedAt(later)) ? "review" : effect.type;
    const raisesReview = type === "review" || type === "timed-renewal";
    // A review can be settled only once the course that raises it has begun.
    if (!raisesReview || later.startDate <= replay.today) applyEffect({ earlier, later, type });
  }
  for (const { later } of starts) {
    if (later.steps[0].relationToCurrent === "replaces-all") replay.pendingReplacements.push(later);
  }
}

function applyStop(replay: Replay, stop: TargetedAction): void {
  const { action, target } = stop;
  for (const course of selectStoppedCourses(stop, replay.running)) {
    if (course !== target && isProtected(replay, course, action.recordedAt)) {
      course.needsReview = true;
    } else {
      closeCourse(course, "stopped", action.date);
      recordStop(course, action);
    }
  }
  // A reaction after the last day leaves the course's dates as they are.
  const hadEnded = target.startDate <= action.date && !target.stop;
  if (hadEnded && action.reason === "adverse-reaction") recordStop(target, action);
  replay.pendingStops.push(stop);
}

/**
 * Replays by clinical date, and within a day by order of entry. Returns the latest start first, and
 * each record's courses in their order.
 */
export function replayHistory(history: IngredientHistory, options: ReplayOptions): CourseState[] {
  const states = new Map<TracedCourse, CourseState>();
  const replay: Replay = {
    ...options,
    getState(traced) {
      const state = states.get(traced) ?? createCourseState(traced);
      states.set(traced, state);
      return state;
    },
    running: [],
    pendingStops: [],
    pendingReplacements: [],
  };

  const coursesByStart: CourseState[][] = [];
  for (const event of listEvents(history, replay)) {
    advanceTo(replay, event.date);
    if (event.type === "start") {
      startCourses(replay, event.courses);
      coursesByStart.push(event.courses);
    } else if (event.action.type === "stop") {
      applyStop(replay, event);
    } else if (replay.running.includes(event.target)) {
      applyMark(event);
    }
  }
  return coursesByStart.reverse().flat();
}
