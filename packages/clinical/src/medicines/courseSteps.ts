import type { CalendarDate } from "../common";
import type { ItemDates, Steps } from "../documents";
import type { Course, CourseStatus, CourseStep } from "./medicine";
import type { RecordedItem } from "./records";

/** Copies the item's own fields and nothing else that `item` carries. */
export function toStep(item: RecordedItem, { startDate, endDate }: ItemDates): CourseStep {
  return {
    id: item.id,
    drugName: item.drugName,
    strength: item.strength,
    form: item.form,
    dose: item.dose,
    frequency: item.frequency,
    durationDays: item.durationDays,
    quantity: item.quantity,
    route: item.route,
    instructions: item.instructions,
    continuousUse: item.continuousUse,
    asNeeded: item.asNeeded,
    followsPrevious: item.followsPrevious,
    takenTogether: item.takenTogether,
    relationToCurrent: item.relationToCurrent,
    replacedCourseId: item.replacedCourseId,
    startDelayDays: null,
    startDate,
    endDate,
  };
}

/** The index of the last step that has begun by `date`, or 0. */
export function getStepIndex({ steps }: Pick<Course, "steps">, date: CalendarDate): number {
  return Math.max(steps.filter((step) => step.startDate <= date).length - 1, 0);
}

export function getStepOn(steps: Steps<CourseStep>, date: CalendarDate): CourseStep {
  return steps[getStepIndex({ steps }, date)] ?? steps[0];
}

function getStepStatus(course: Course, step: CourseStep, today: CalendarDate): CourseStatus {
  const { status, endDate } = course;
  if (status === "not-started" || (endDate !== null && step.startDate > endDate))
    return "not-started";
  if (step.startDate > today) return "upcoming";
  const lastElapsedDay = endDate !== null && endDate < today ? endDate : today;
  return step.endDate !== null && step.endDate < lastElapsedDay ? "ended" : status;
}

/** A taper's steps as courses with their own dates and statuses. Any other course as it is. */
export function splitIntoSteps<Whole extends Course>(course: Whole, today: CalendarDate): Whole[] {
  if (course.steps.length === 0) return [course];
  return course.steps.map((step) => {
    const status = getStepStatus(course, step, today);
    const isComplete =
      step.endDate !== null && (course.endDate === null || step.endDate < course.endDate);
    const stepCourse = { ...course, ...step, steps: [], status };
    if (isComplete) {
      return {
        ...stepCourse,
        supersededBy: null,
        stopDate: null,
        stopReason: null,
        stopNote: null,
        endedByDeath: false,
      };
    }
    return {
      ...stepCourse,
      endDate: status === "not-started" ? step.startDate : course.endDate,
      continuousUse: step.continuousUse || course.continuousUse,
    };
  });
}
