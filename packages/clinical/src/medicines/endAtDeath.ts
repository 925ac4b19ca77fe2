import type { CalendarDate } from "../common";
import { closeCourse, type CourseState } from "./courseState";

/** False when the course ran out before `deathDate`, or an event up to that day ended it. */
function isOpenOn(course: CourseState, deathDate: CalendarDate): boolean {
  const { outcome, endDate, supersededBy } = course;
  if (outcome === "not-started") return false;
  if (endDate === null) return true;
  if (outcome === null) return endDate >= deathDate;
  return (supersededBy?.date ?? endDate) > deathDate;
}

/**
 * Applies a death to a replayed course. It is no stored action, so undoing the death restores the
 * course exactly. It overrides what was recorded for a later day, except an adverse reaction.
 */
export function endAtDeath(course: CourseState, deathDate: CalendarDate): void {
  if (!isOpenOn(course, deathDate)) return;
  closeCourse(course, course.startDate > deathDate ? "not-started" : "ended", deathDate);
  course.endedByDeath = true;
  course.supersededBy = null;
  if (course.stop?.reason !== "adverse-reaction") {
    course.stop = null;
    course.actionId = null;
  }
}
