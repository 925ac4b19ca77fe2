import { hasVisibleText, type CalendarDate } from "../common";
import { getIngredientKey, shiftStartDate, type PrescriptionItem } from "../documents";
import { hasSameIngredients, isSameMedicine } from "./itemComparison";
import {
  isOutsideCourse,
  listAllCourses,
  listAllMedicines,
  type Course,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { isRunningContinuously, toRenewalItems } from "./renewal";
import { compareByStart } from "./treatmentPeriods";

export type LastRegimen = {
  /** The latest of the courses that `items` repeat. */
  course: Course;
  items: PrescriptionItem[];
};

/** "Diclofenac" names the tablets and the gel, and "Diclofenac gel" only the gel. */
function namesMedicine(item: PrescriptionItem, medicine: Course): boolean {
  if (!hasSameIngredients(item, medicine)) return false;
  const { routeKind } = getMedicineKeys(item);
  return routeKind === null || routeKind === getMedicineKeys(medicine).routeKind;
}

/** A reaction counts even if its own prescription was cancelled, unless the drug was restarted since. */
function isFollowedByReaction(course: Course, { reactions }: MedicineList): boolean {
  const ingredientKey = getIngredientKey(course);
  return (
    course.stopReason === "adverse-reaction" ||
    reactions.some(
      (reaction) =>
        reaction.date > course.startDate && getIngredientKey(reaction) === ingredientKey,
    )
  );
}

/** True for a dose that is taken beside `lastCourse`, or that was signed with it and not withdrawn alone. */
function belongsToRegimen(course: Course, lastCourse: Course): boolean {
  if (course.id === lastCourse.id) return true;
  if (isRunningContinuously(lastCourse))
    return isRunningContinuously(course) && !course.needsReview;
  return (
    !isOutsideCourse(course) &&
    course.documentId === lastCourse.documentId &&
    course.status !== "not-started" &&
    (course.stopDate === null || course.stopDate === lastCourse.stopDate)
  );
}

/** Courses of one prescription keep the days between their starts. */
function repeatCourses(courses: Course[], today: CalendarDate): PrescriptionItem[] {
  if (courses.every(isRunningContinuously)) return courses.flatMap(toRenewalItems);
  const firstDate = courses[0]?.startDate ?? today;
  return courses.flatMap((course) =>
    toRenewalItems(course).map((item) =>
      item.followsPrevious
        ? item
        : shiftStartDate({ ...item, startDate: course.startDate }, firstDate, today),
    ),
  );
}

/**
 * The patient's latest regimen of the medicine that `item` names, with every dose and step.
 * Null if there is none, or if an adverse reaction followed it.
 */
export function findLastRegimen(item: PrescriptionItem, list: MedicineList): LastRegimen | null {
  const medicines = listAllMedicines(list).filter((medicine) => namesMedicine(item, medicine));
  // `courses` holds what stands, so a dose that was added and withdrawn since is no candidate.
  const [lastCourse] = medicines
    .flatMap((medicine) => medicine.courses)
    .sort((first, second) => compareByStart(second, first));
  if (!lastCourse || isFollowedByReaction(lastCourse, list)) return null;
  if (!hasVisibleText(lastCourse.strength + lastCourse.dose + lastCourse.frequency)) return null;

  const courses = medicines
    .flatMap(listAllCourses)
    .filter((course) => belongsToRegimen(course, lastCourse) && isSameMedicine(course, lastCourse))
    .sort(compareByStart);
  return { course: lastCourse, items: repeatCourses(courses, list.today) };
}
