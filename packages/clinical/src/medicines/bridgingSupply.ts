import { isSameRegimen } from "./itemComparison";
import { isOutsideCourse, type Course } from "./medicine";
import { normalizeInstructions } from "./regimenSpelling";

function outlasts(course: Course, supply: Course): boolean {
  if (course.endDate === supply.endDate) return isOutsideCourse(course);
  return course.endDate === null || (supply.endDate !== null && course.endDate > supply.endDate);
}

/** True when `supply` only provides more of what the patient takes under `course`, of the same row. */
export function isBridgingSupply(supply: Course, course: Course): boolean {
  return (
    !isOutsideCourse(supply) &&
    (isOutsideCourse(course) || !supply.continuousUse) &&
    supply.documentId !== course.documentId &&
    supply.steps.length + course.steps.length === 0 &&
    outlasts(course, supply) &&
    ["", normalizeInstructions(course.instructions)].includes(
      normalizeInstructions(supply.instructions),
    ) &&
    isSameRegimen(supply, course)
  );
}
