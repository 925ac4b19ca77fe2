import { addCalendarDays, type CalendarDate } from "../common";
import { getLastCoveredDay, scheduleItems, type Steps } from "../documents";
import type { MatchCandidate } from "./courseMatching";
import { getStepOn, toStep } from "./courseSteps";
import type { TracedCourse } from "./lineage";
import { isPastCourse, type Course, type CourseStatus, type CourseStep } from "./medicine";
import type { MedicineAction } from "./records";

type Outcome = Extract<
  CourseStatus,
  "ended" | "finished" | "stopped" | "renewed" | "changed" | "not-started"
>;

/** A course during the replay. `keys` are those of its first step, until its last step begins. */
export type CourseState = MatchCandidate & {
  traced: TracedCourse;
  steps: Steps<CourseStep>;
  lastStep: CourseStep;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  isContinuous: boolean;
  /** Null unless an event ended the course. */
  outcome: Outcome | null;
  supersededBy: Course["supersededBy"];
  stop: MedicineAction | null;
  endedByDeath: boolean;
  needsReview: boolean;
  /** The latest timed renewal that left this continuous course awaiting review. */
  timedRenewal: CourseState | null;
  confirmedDate: CalendarDate | null;
  actionId: string | null;
};

/** The course as it was signed or recorded. */
export function createCourseState(traced: TracedCourse): CourseState {
  const schedule = scheduleItems(traced.items, traced.record.date);
  const [firstStep, ...laterSteps] = schedule.map((dates, index) =>
    toStep(traced.items[index] ?? traced.items[0], dates),
  );
  if (!firstStep) throw new Error("Expected a course with at least one item");
  const lastStep = laterSteps.at(-1) ?? firstStep;
  return {
    traced,
    steps: [firstStep, ...laterSteps],
    lastStep,
    keys: traced.keys,
    rowRoute: { key: traced.keys.route, isStated: traced.keys.isRouteStated },
    hasStepsLeft: laterSteps.length > 0,
    startDate: firstStep.startDate,
    endDate: lastStep.endDate,
    isContinuous: lastStep.continuousUse,
    outcome: null,
    supersededBy: null,
    stop: null,
    endedByDeath: false,
    needsReview: false,
    timedRenewal: null,
    confirmedDate: null,
    actionId: null,
  };
}

export function isRunning({ outcome, endDate }: CourseState, date: CalendarDate): boolean {
  return outcome === null && (endDate === null || endDate >= date);
}

export function isOutside({ traced }: CourseState): boolean {
  return traced.record.source === "outside";
}

export function isReplacement({ steps: [{ relationToCurrent }] }: CourseState): boolean {
  return relationToCurrent === "replaces" || relationToCurrent === "replaces-all";
}

export function getRecordedAt({ traced }: CourseState): number {
  return traced.origin.recordedAt;
}

/** True for an outside course that had finished when it was entered. It is history only. */
export function wasRecordedAsFinished(course: CourseState): boolean {
  const { endDate } = course.lastStep;
  return isOutside(course) && endDate !== null && endDate < course.traced.record.recordedDate;
}

export function closeCourse(course: CourseState, outcome: Outcome, endDate: CalendarDate): void {
  course.outcome = outcome;
  course.endDate = endDate < course.startDate ? course.startDate : endDate;
}

export function supersedeCourse(earlier: CourseState, later: CourseState, outcome: Outcome): void {
  const { record, origin } = later.traced;
  const isBeforeFirstDay =
    earlier.startDate >= later.startDate && earlier.startDate > origin.recordedDate;
  const lastDay = addCalendarDays(later.startDate, -1);
  closeCourse(earlier, isBeforeFirstDay ? "not-started" : outcome, lastDay);
  earlier.supersededBy = {
    courseId: later.steps[0].id,
    documentId: isOutside(later) ? null : record.id,
    date: later.startDate,
  };
}

function getStatus(course: CourseState, step: CourseStep, today: CalendarDate): CourseStatus {
  const { outcome, supersededBy, startDate, endDate } = course;
  const isDueToBeReplaced = supersededBy !== null && supersededBy.date > today;
  if (outcome === "not-started" || (outcome && !isDueToBeReplaced)) return outcome;
  // A prescription from a time zone that is a day ahead is not upcoming.
  if (startDate > today && startDate > course.traced.origin.date) return "upcoming";
  if (endDate !== null && endDate < today) return "ended";
  return course.isContinuous || step.endDate !== null ? "current" : "unstated";
}

/** The replayed `course` as it stands on `today`. */
export function toCourse(course: CourseState, today: CalendarDate): Course {
  const { traced, steps, endDate, stop } = course;
  const step = getStepOn(steps, endDate !== null && endDate < today ? endDate : today);
  const status = getStatus(course, step, today);
  const continuousUse = course.isContinuous && step === course.lastStep;
  const needsRenewal = status === "current" && continuousUse && !course.supersededBy;
  const result: Course = {
    originId: traced.originId,
    documentId: isOutside(course) ? null : traced.record.id,
    prescriber: traced.record.prescriber,
    recalledPeriod: traced.record.recalledPeriod ?? null,
    status,
    steps: steps.length > 1 ? steps : [],
    renewalDueDate: needsRenewal ? getLastCoveredDay(step, step.startDate) : null,
    supersededBy: course.supersededBy,
    stopDate: stop?.date ?? null,
    stopReason: stop?.reason ?? null,
    stopNote: stop?.note ?? null,
    endedByDeath: course.endedByDeath,
    needsReview: course.needsReview && !isPastCourse({ status }),
    confirmedDate: course.confirmedDate,
    actionId: course.actionId,
    // Last, because V8 is several times slower at adding properties after a spread.
    ...step,
  };
  const { id, startDate } = steps[0];
  return Object.assign(result, { id, startDate, endDate, continuousUse, followsPrevious: false });
}
