import { hasSameRegimen, isExactRepeat, selectRepeated } from "./courseMatching";
import { isOutside, isReplacement, supersedeCourse, type CourseState } from "./courseState";
import { mayHaveRenewedSingleDose, wasOtherRegimen } from "./firstReleaseCourses";

/** A course on its first day, with the running courses of its ingredients that it may affect. */
export type CourseStart = {
  later: CourseState;
  running: CourseState[];
  /** The course that `replacedCourseId` names. */
  replacedCourse: CourseState | undefined;
};

export type Effect = {
  earlier: CourseState;
  later: CourseState;
  /** "review" and "timed-renewal" leave `earlier` standing, awaiting review. "kept" settles that. */
  type: "superseded" | "review" | "timed-renewal" | "kept";
};

function selectOwnRow({ later, running }: CourseStart): CourseState[] {
  return running.filter(({ rowRoute }) => rowRoute.key === later.rowRoute.key);
}

function selectRepeatedCourses(start: CourseStart): CourseState[] {
  const { later } = start;
  const isAdded = later.steps[0].relationToCurrent === "adds";
  return selectRepeated(selectOwnRow(start), later).filter(
    (earlier) => (!isAdded || isExactRepeat(earlier, later)) && !wasOtherRegimen(earlier, later),
  );
}

function getRepeatEffect(earlier: CourseState, later: CourseState): Effect["type"] | null {
  if (isReplacement(later)) return "superseded";
  if (isOutside(later) && !isOutside(earlier)) return null;
  if (earlier.isContinuous && !later.isContinuous) {
    // The first release never asked "Still continuous?", so its "adds" is no answer to that.
    const isAnswered = later.steps[0].relationToCurrent && !later.traced.origin.isFirstRelease;
    return isAnswered ? "kept" : "timed-renewal";
  }

  // A bridging supply does not cut another prescriber's course short.
  const endsSooner =
    later.endDate !== null && (earlier.endDate === null || later.endDate < earlier.endDate);
  return endsSooner && isOutside(earlier) && !isOutside(later) ? null : "superseded";
}

function selectReplacedCourses(start: CourseStart, repeated: CourseState[]): CourseState[] {
  const { later, running, replacedCourse } = start;
  const sameRow = selectOwnRow(start);
  const mayChangeRoute = sameRow.length === 0 && !later.traced.record.isFirstRelease;
  const candidates = mayChangeRoute ? running : sameRow;
  if (replacedCourse) {
    // The named course may since have been renewed, or its prescription cancelled.
    return candidates.includes(replacedCourse)
      ? [replacedCourse]
      : selectRepeated(candidates, replacedCourse);
  }
  // Here "replaces" answers "Still continuous, or ends then?", which concerns no other dose.
  const endsContinuousUse =
    !later.isContinuous &&
    repeated.some((earlier) => earlier.isContinuous && isExactRepeat(earlier, later));
  return endsContinuousUse ? [] : candidates;
}

/** With no answer, a timed course ends no continuous one, and an outside one no prescription. */
function getUnansweredEffect(earlier: CourseState, later: CourseState): Effect["type"] {
  if (isOutside(later) && !isOutside(earlier)) return "review";
  if (mayHaveRenewedSingleDose(later)) return "review";
  return earlier.isContinuous && !later.isContinuous ? "review" : "superseded";
}

function listChangeEffects(start: CourseStart, repeated: CourseState[]): Effect[] {
  const { later } = start;
  const { relationToCurrent, takenTogether } = later.steps[0];
  if (isReplacement(later)) {
    return selectReplacedCourses(start, repeated).map((earlier) => ({
      earlier,
      later,
      type: "superseded",
    }));
  }
  if (relationToCurrent === "adds" || takenTogether || repeated.length > 0) return [];

  const sameRow = selectOwnRow(start);
  const sameProduct = sameRow.filter(({ keys }) => keys.product === later.keys.product);
  return (sameProduct.length > 0 ? sameProduct : sameRow).map((earlier) => ({
    earlier,
    later,
    type: getUnansweredEffect(earlier, later),
  }));
}

/** What the courses that one record starts on one day do to the running ones. */
export function listEffects(starts: CourseStart[]): Effect[] {
  const repeats = starts.map((start) => ({ start, repeated: selectRepeatedCourses(start) }));
  const repeatEffects = repeats.flatMap(({ start: { later }, repeated }) =>
    repeated.flatMap((earlier) => {
      const type = getRepeatEffect(earlier, later);
      return type ? { earlier, later, type } : [];
    }),
  );
  // A course that one item repeats is not changed by another.
  const repeatedCourses = new Set(repeats.flatMap(({ repeated }) => repeated));
  const changeEffects = repeats
    .flatMap(({ start, repeated }) => listChangeEffects(start, repeated))
    .filter(({ earlier }) => !repeatedCourses.has(earlier));
  return [...repeatEffects, ...changeEffects];
}

export function applyEffect({ earlier, later, type }: Effect): void {
  if (earlier.outcome) return;
  if (type === "superseded") {
    const isRenewal = hasSameRegimen(earlier, later) && earlier.rowRoute.key === later.rowRoute.key;
    supersedeCourse(earlier, later, isRenewal ? "renewed" : "changed");
  } else {
    earlier.needsReview = type !== "kept";
    if (type === "timed-renewal") earlier.timedRenewal = later;
  }
}
