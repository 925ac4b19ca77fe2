import { hasSameRegimen, isRouteMatch, selectRepeated, selectSameRow } from "./courseMatching";
import { closeCourse, type CourseState } from "./courseState";
import { wasOtherRegimen } from "./firstReleaseCourses";
import type { MedicineAction } from "./records";

/** `target` is the course that the action names. If that was cancelled, it is in no replay. */
export type TargetedAction = { action: MedicineAction; target: CourseState };

/** The `running` courses in the row that `course` belongs to. */
export function selectRowOf(course: CourseState, running: CourseState[]): CourseState[] {
  if (!running.includes(course) && !course.traced.origin.isFirstRelease) {
    return selectSameRow(running, course.keys);
  }
  return running.filter(({ rowRoute }) => rowRoute.key === course.rowRoute.key);
}

export function selectStoppedCourses(
  { action, target }: TargetedAction,
  running: CourseState[],
): CourseState[] {
  const sameRow = selectRowOf(target, running);
  if (action.scope === "medicine") return sameRow;
  if (sameRow.includes(target)) {
    // The continuous course that awaits review beside its timed renewal is the same dose.
    return sameRow.filter(
      (course) => course === target || (course.needsReview && course.timedRenewal === target),
    );
  }
  if (target.startDate > action.recordedDate) return [];
  // The stop precedes the renewal that it names, or that renewal was cancelled.
  return selectRepeated(sameRow, target).filter((course) => !wasOtherRegimen(course, target));
}

/** True when the stop also ends `course`, which was on record and begins after the stop's date. */
export function endsCourseBeforeStart(
  { action, target }: TargetedAction,
  course: CourseState,
): boolean {
  const isUpcoming = course.startDate > action.recordedDate;
  if (course === target) return isUpcoming || action.endsLaterCourses;

  const isSameRow = course.traced.origin.isFirstRelease
    ? course.keys.route === target.keys.route
    : isRouteMatch(course.keys, target.keys);
  if (!isSameRow) return false;
  if (isUpcoming) return action.endsUpcomingCourses;
  return action.endsLaterCourses && (action.scope === "medicine" || hasSameRegimen(course, target));
}

export function recordStop(course: CourseState, action: MedicineAction): void {
  course.stop = action;
  course.actionId = action.id;
}

/** Applies "finish", "continue" or "confirm" to a running course. */
export function applyMark({ action, target }: TargetedAction): void {
  const isUnstated = !target.hasStepsLeft && !target.isContinuous && target.endDate === null;
  if (action.type === "continue" && (isUnstated || target.needsReview)) {
    target.isContinuous ||= isUnstated;
    target.needsReview = false;
  } else if (action.type === "finish" && isUnstated) {
    closeCourse(target, "finished", action.date);
  } else if (action.type === "confirm" && isUnstated) {
    target.confirmedDate = action.date;
    target.needsReview = false;
  } else {
    // A correction has since stated the duration.
    return;
  }
  target.actionId = action.id;
}
