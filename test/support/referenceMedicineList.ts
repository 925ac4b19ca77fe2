/*
 * A slow reference for the medicine list, written from its rules. It shares no code with
 * `deriveMedicines`, and steps through every day. Days are integers, and all routes are oral.
 */

export type ReferenceStep = { dose: string; duration: number | "continuous" | "unstated" };

export type ReferenceItem = {
  drugName: string;
  strength: string;
  /** More than one for a taper. Only the last may lack a number of days. */
  steps: ReferenceStep[];
  relation: "replaces" | "adds" | null;
};

/** `day` is the clinical day: a course's start, or a stop's date. */
type Entry = { id: string; day: number; entryDay: number };

export type ReferenceCourse = Entry & ReferenceItem & { type: "course"; isOutside: boolean };

export type ReferenceStop = Entry & {
  type: "stop";
  drugName: string;
  isReaction: boolean;
  endsLaterCourses: boolean;
  endsUpcomingCourses: boolean;
};

/** In order of entry. It has no cancelled course or undone stop; a correction takes its original's index. */
export type ReferenceLog = (ReferenceCourse | ReferenceStop)[];

export type Simulation = {
  /** The courses that run once all of a day's events have applied. */
  runningByDay: Map<number, ReferenceCourse[]>;
  /** Infinity for an open-ended course. A course that never starts is absent. */
  lastDays: Map<ReferenceCourse, number>;
  /** A review falls due when the course that raises it begins. */
  coursesToReview: Set<ReferenceCourse>;
};

type Effect = "ends" | "stands" | "awaits-review" | "confirmed";

export function listCourses(log: ReferenceLog): ReferenceCourse[] {
  return log.filter((entry) => entry.type === "course");
}

function countStepDays({ duration }: ReferenceStep): number {
  return typeof duration === "number" ? duration : Infinity;
}

function getPlannedLastDay({ day, steps }: ReferenceCourse): number {
  return steps.reduce((lastDay, step) => lastDay + countStepDays(step), day - 1);
}

export function getStep(course: ReferenceCourse, day: number): ReferenceStep {
  let nextStepDay = course.day;
  for (const step of course.steps) {
    nextStepDay += countStepDays(step);
    if (day < nextStepDay) return step;
  }
  return course.steps.at(-1)!;
}

function isContinuous({ steps }: ReferenceCourse): boolean {
  return steps.at(-1)!.duration === "continuous";
}

function isFinishedOnEntry(course: ReferenceCourse): boolean {
  return course.isOutside && getPlannedLastDay(course) < course.entryDay;
}

/** A taper has a regimen to repeat only once its last step has begun. */
function isRepeat(running: ReferenceCourse, starting: ReferenceCourse): boolean {
  const step = getStep(running, starting.day);
  return (
    starting.steps.length === 1 &&
    step === running.steps.at(-1) &&
    step.dose === starting.steps[0]!.dose &&
    running.strength === starting.strength
  );
}

function getEffectOfRepeat(running: ReferenceCourse, starting: ReferenceCourse): Effect {
  if (starting.isOutside && !running.isOutside) return "stands";
  if (isContinuous(running) && !isContinuous(starting))
    return starting.relation === "adds" ? "confirmed" : "awaits-review";
  const isBridged =
    running.isOutside &&
    !starting.isOutside &&
    getPlannedLastDay(running) > getPlannedLastDay(starting);
  return isBridged ? "stands" : "ends";
}

/** What `starting` does to `running`, which is one of the medicine's `runningCourses`. */
function getEffect(
  running: ReferenceCourse,
  starting: ReferenceCourse,
  runningCourses: ReferenceCourse[],
): Effect {
  if (starting.relation === "replaces") {
    // For a timed repeat of a continuous course, it is the answer "Ends then", about that course alone.
    const endedCourses = runningCourses.filter((course) => isRepeat(course, starting));
    const isEndsThen = !isContinuous(starting) && endedCourses.some(isContinuous);
    return isEndsThen && !endedCourses.includes(running) ? "stands" : "ends";
  }
  if (isRepeat(running, starting)) return getEffectOfRepeat(running, starting);
  if (starting.relation === "adds") return "stands";
  if (runningCourses.some((course) => isRepeat(course, starting))) return "stands";

  const hasSameProduct = runningCourses.some(({ strength }) => strength === starting.strength);
  if (hasSameProduct && running.strength !== starting.strength) return "stands";
  const isUncertain =
    (isContinuous(running) && !isContinuous(starting)) ||
    (starting.isOutside && !running.isOutside);
  return isUncertain ? "awaits-review" : "ends";
}

/** `protectedCourses` await review in place of being ended by an event that was entered before them. */
function simulateDays(
  log: ReferenceLog,
  today: number,
  protectedCourses: ReferenceCourse[],
): Simulation {
  const runningByDay = new Map<number, ReferenceCourse[]>();
  const lastDays = new Map<ReferenceCourse, number>();
  const coursesToReview = new Set<ReferenceCourse>();
  const calledOffCourses = new Set<ReferenceCourse>();
  const running = new Set<ReferenceCourse>();

  function isEnteredBefore(first: ReferenceLog[number], second: ReferenceLog[number]): boolean {
    return log.indexOf(first) < log.indexOf(second);
  }

  function isProtectedFrom(event: ReferenceLog[number], course: ReferenceCourse): boolean {
    return protectedCourses.includes(course) && isEnteredBefore(event, course);
  }

  function listRunningCourses(event: ReferenceLog[number]): ReferenceCourse[] {
    return [...running].filter((course) => course.drugName === event.drugName);
  }

  function endCourse(course: ReferenceCourse, lastDay: number, cause: ReferenceLog[number]): void {
    running.delete(course);
    // Replaced before its first day came, it was never taken.
    if (cause.day === course.day && cause.entryDay < course.day) lastDays.delete(course);
    else lastDays.set(course, Math.max(lastDay, course.day));
  }

  function applyStart(starting: ReferenceCourse): void {
    const courses = listRunningCourses(starting)
      .filter((course) => !isFinishedOnEntry(course) && !isFinishedOnEntry(starting))
      .filter((course) => !(course.relation === "adds" && isEnteredBefore(starting, course)));
    for (const course of courses) {
      const effect = isProtectedFrom(starting, course)
        ? "awaits-review"
        : getEffect(course, starting, courses);
      if (effect === "ends") endCourse(course, starting.day - 1, starting);
      if (effect === "confirmed") coursesToReview.delete(course);
      if (effect === "awaits-review" && starting.day <= today) coursesToReview.add(course);
    }
    running.add(starting);
    lastDays.set(starting, getPlannedLastDay(starting));
  }

  function applyStop(stop: ReferenceStop): void {
    for (const course of listRunningCourses(stop)) {
      if (isProtectedFrom(stop, course)) coursesToReview.add(course);
      else endCourse(course, stop.day, stop);
    }
    for (const course of listCourses(log)) {
      if (course.drugName !== stop.drugName) continue;
      if (course.day <= stop.day || !isEnteredBefore(course, stop)) continue;
      const isEnded = course.day > stop.entryDay ? stop.endsUpcomingCourses : stop.endsLaterCourses;
      if (isEnded) calledOffCourses.add(course);
    }
  }

  const days = [today, ...log.map((entry) => entry.day)];
  for (let day = Math.min(...days); day <= Math.max(...days); day += 1) {
    for (const course of running) if (getPlannedLastDay(course) < day) running.delete(course);
    for (const event of log.filter((entry) => entry.day === day)) {
      if (event.type === "course" && !calledOffCourses.has(event)) applyStart(event);
      if (event.type === "stop") applyStop(event);
    }
    runningByDay.set(day, [...running]);
  }
  return { runningByDay, lastDays, coursesToReview };
}

/** Outside courses that were entered as running, although earlier entries would leave nothing running. */
function listProtectedCourses(log: ReferenceLog): ReferenceCourse[] {
  const protectedCourses: ReferenceCourse[] = [];
  for (const course of listCourses(log)) {
    if (!course.isOutside || isFinishedOnEntry(course)) continue;
    const logOnEntry = log.slice(0, log.indexOf(course) + 1);
    const { runningByDay } = simulateDays(logOnEntry, course.entryDay, protectedCourses);
    const running = runningByDay.get(course.entryDay)!;
    if (running.every(({ drugName }) => drugName !== course.drugName))
      protectedCourses.push(course);
  }
  return protectedCourses;
}

export function simulateLog(log: ReferenceLog, today: number): Simulation {
  return simulateDays(log, today, listProtectedCourses(log));
}
