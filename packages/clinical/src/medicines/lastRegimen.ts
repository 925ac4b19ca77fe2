import { hasVisibleText, type CalendarDate } from "../common";
import { getIngredientKey, shiftStartDate, type PrescriptionItem } from "../documents";
import { isBridgingSupply } from "./bridgingSupply";
import { hasSameIngredients, isSameRegimen } from "./itemComparison";
import {
  isActiveCourse,
  isOutsideCourse,
  listAllCourses,
  listAllMedicines,
  type Course,
  type MedicineList,
} from "./medicine";
import { hasProductWords, listProductWords } from "./productWords";
import { isRunningContinuously, toRenewalItems } from "./renewal";
import { compareByStart } from "./treatmentPeriods";

export type LastRegimen = {
  /** The latest of the courses that `items` repeat. */
  course: Course;
  items: PrescriptionItem[];
};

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

function isSignedWith(course: Course, other: Course): boolean {
  return !isOutsideCourse(course) && course.documentId === other.documentId;
}

/** True for a dose that is taken or was stopped with `lastCourse`, or was signed with it and not withdrawn. */
function belongsToRegimen(course: Course, lastCourse: Course): boolean {
  if (course.id === lastCourse.id || isActiveCourse(course)) return true;
  if (isRunningContinuously(lastCourse) || course.status === "not-started") return false;
  if (course.status === "stopped") {
    const isSameDay = course.stopDate === lastCourse.stopDate;
    return (
      course.actionId === lastCourse.actionId || (isSameDay && isSignedWith(course, lastCourse))
    );
  }
  const isReplaced = course.supersededBy && course.supersededBy.documentId !== course.documentId;
  return isSignedWith(course, lastCourse) && !isReplaced;
}

/** True when `ownCourse` prescribes the dose that `course` records, and is no second dose. */
function isSuppliedBy(course: Course, ownCourse: Course): boolean {
  if (isOutsideCourse(ownCourse)) return false;
  return isOutsideCourse(course)
    ? isSameRegimen(course, ownCourse)
    : isBridgingSupply(ownCourse, course);
}

/** Courses of one prescription keep the days between their starts. `courses` are oldest first. */
function repeatCourses(courses: Course[], today: CalendarDate): PrescriptionItem[] {
  return courses.flatMap((course) => {
    const items = toRenewalItems(course);
    if (isRunningContinuously(course)) return items;
    const firstCourse = courses.find((other) => isSignedWith(course, other)) ?? course;
    return items.map((item) =>
      item.followsPrevious
        ? item
        : shiftStartDate({ ...item, startDate: course.startDate }, firstCourse.startDate, today),
    );
  });
}

/**
 * The patient's latest regimen of the product that `item` names, with every dose and step. Null if
 * there is none, an adverse reaction followed it, or one of its doses is upcoming or awaits review.
 */
export function findLastRegimen(item: PrescriptionItem, list: MedicineList): LastRegimen | null {
  const medicines = listAllMedicines(list).filter((medicine) => hasSameIngredients(item, medicine));
  const productWords = listProductWords(item.drugName);
  // `courses` holds what stands, so a dose that was added and withdrawn since is no candidate.
  const [lastCourse] = medicines
    .flatMap((medicine) => medicine.courses)
    .filter((course) => course.status !== "not-started" && hasProductWords(course, productWords))
    .filter(({ recalledPeriod }) => !recalledPeriod)
    .sort((first, second) => compareByStart(second, first));
  if (!lastCourse || isFollowedByReaction(lastCourse, list)) return null;
  if (!hasVisibleText(lastCourse.strength + lastCourse.dose + lastCourse.frequency)) return null;

  const rowKey = medicines.find((medicine) => medicine.courses.includes(lastCourse))?.key;
  const rowCourses = medicines.filter(({ key }) => key === rowKey).flatMap(listAllCourses);
  if (rowCourses.some(({ status, needsReview }) => status === "upcoming" || needsReview))
    return null;

  const regimenCourses = rowCourses.filter((course) => belongsToRegimen(course, lastCourse));
  const courses = regimenCourses
    .filter((course) => !regimenCourses.some((other) => isSuppliedBy(course, other)))
    .sort(compareByStart);
  return { course: courses.at(-1) ?? lastCourse, items: repeatCourses(courses, list.today) };
}
