// Records of the first release were answered and stopped under its rules. These exceptions keep
// each medicine that it listed as current.
import { foldText } from "../common";
import { isSingleDose } from "../documents";
import type { CourseState } from "./courseState";

const REGIMEN_FIELD_NAMES = ["strength", "form", "dose", "frequency"] as const;

function compactText(text: string): string {
  return foldText(text).replace(/ /g, "").replace(/,/g, ".");
}

/** True when the first release took the spelling of `later` for another regimen than `earlier`. */
export function wasOtherRegimen(earlier: CourseState, later: CourseState): boolean {
  if (!later.traced.origin.isFirstRelease) return false;
  return REGIMEN_FIELD_NAMES.some((fieldName) => {
    const [earlierText, laterText] = [earlier.lastStep[fieldName], later.lastStep[fieldName]];
    // A blank strength was read from the name.
    if (earlierText === laterText || !earlierText || !laterText) return false;
    return compactText(earlierText) !== compactText(laterText);
  });
}

/** In the first release a single dose had no end, and so could be marked as continuous. */
export function reopenSingleDose(course: CourseState): void {
  if (!course.traced.origin.isFirstRelease || course.lastStep.durationDays !== null) return;
  course.endDate = null;
  course.lastStep.endDate = null;
}

/** The first release took a repeated single dose for a renewal, and so asked for no relation. */
export function mayHaveRenewedSingleDose(course: CourseState): boolean {
  return course.traced.origin.isFirstRelease && isSingleDose(course.lastStep);
}
