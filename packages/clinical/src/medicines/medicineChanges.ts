import { createLocalized, type CalendarDate, type Localized } from "../common";
import { getIngredientKey, type MedicineChange } from "../documents";
import { describeChange } from "./changeWording";
import { getEndType, type CourseChange, type InstructionChange } from "./courseChange";
import { deriveMedicines } from "./deriveMedicines";
import {
  isOutsideCourse,
  isPastCourse,
  listAllCourses,
  listAllMedicines,
  listCourses,
  type Course,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys } from "./medicineKeys";
import { formatWholeCourseName } from "./medicineLines";
import type { MedicineHistory } from "./records";
import { findRegimenChange } from "./regimenChange";

type ChangeType = MedicineChange["type"];

function findInstructionChange(earlier: Course, later: Course): InstructionChange | null {
  if (getMedicineKeys(earlier).instructions === getMedicineKeys(later).instructions) return null;
  return later.instructions ? "changed" : "removed";
}

/** Comparison key of the dates and the source that a change's detail states. */
function getScheduleKey(course: Course): string {
  const endType = getEndType(course);
  return [
    course.status === "upcoming" && course.startDate,
    endType,
    endType !== "not-started" && course.endDate,
    isOutsideCourse(course),
  ].join();
}

export function createChange(
  type: ChangeType,
  course: Course,
  earlierCourses: Course[] = [],
): CourseChange {
  return {
    type,
    course,
    regimenChanges: earlierCourses.flatMap((earlier) => findRegimenChange(earlier, course) ?? []),
    instructionChanges: earlierCourses.flatMap(
      (earlier) => findInstructionChange(earlier, course) ?? [],
    ),
    otherDoses: [],
  };
}

export function classifyNewCourse(
  course: Course,
  rowCourses: Course[],
  allCourses: Course[],
): CourseChange {
  const earlierCourses = allCourses.filter(
    ({ supersededBy }) => supersededBy?.courseId === course.id,
  );
  if (earlierCourses.length > 0) {
    const renewal = createChange("renewed", course, earlierCourses);
    return renewal.regimenChanges.length > 0 ? { ...renewal, type: "changed" } : renewal;
  }

  const otherDoses = rowCourses
    .filter((other) => !isPastCourse(other) && other.documentId !== course.documentId)
    .filter(
      ({ startDate, endDate }) =>
        startDate <= course.startDate && (endDate ?? course.startDate) >= course.startDate,
    );
  return { ...createChange(otherDoses.length > 0 ? "added" : "new", course), otherDoses };
}

/** How a course that is in both lists differs, or null if it does not. */
export function getUpdateType(before: Course, after: Course): ChangeType | null {
  if (before.id !== after.id) {
    const isSame =
      formatWholeCourseName(before) === formatWholeCourseName(after) &&
      getScheduleKey(before) === getScheduleKey(after) &&
      !findRegimenChange(before, after) &&
      !findInstructionChange(before, after);
    // A correction does not restart a course that is over, which the professional must see.
    return isSame && !isPastCourse(after) ? null : "corrected";
  }
  if (isPastCourse(before)) return isPastCourse(after) ? null : "resumed";
  if (isPastCourse(after)) return "ends";
  if (before.endDate !== after.endDate) {
    const endsSooner =
      after.endDate !== null && (before.endDate === null || after.endDate < before.endDate);
    return endsSooner ? "ends" : "resumed";
  }
  if (before.needsReview === after.needsReview) return null;
  return after.needsReview ? "review" : "resumed";
}

function compareLists(before: MedicineList, after: MedicineList): CourseChange[] {
  const medicines = listAllMedicines(after);
  const courses = listCourses(after);
  const earlierVersions = new Map(listCourses(before).map((course) => [course.originId, course]));
  const newCourses = courses.filter(({ originId }) => !earlierVersions.has(originId));

  function findChange(course: Course, key: string): CourseChange | null {
    const earlierVersion = earlierVersions.get(course.originId);
    if (!earlierVersion) {
      const rowCourses = medicines.flatMap((medicine) =>
        medicine.key === key ? medicine.courses : [],
      );
      return classifyNewCourse(course, rowCourses, courses);
    }
    const type = getUpdateType(earlierVersion, course);
    if (type === "corrected") return createChange(type, course, [earlierVersion]);
    // The line of a new course covers what it renews, and what it replaces from today.
    const successor = type && newCourses.find(({ id }) => id === course.supersededBy?.courseId);
    const isCovered =
      successor &&
      course.status !== "not-started" &&
      (isPastCourse(course) || !findRegimenChange(course, successor));
    return type && !isCovered ? createChange(type, course) : null;
  }

  const changes = medicines.flatMap((medicine) =>
    listAllCourses(medicine).flatMap((course) => findChange(course, medicine.key) ?? []),
  );
  const remainingOriginIds = new Set(courses.map(({ originId }) => originId));
  const removals = [...earlierVersions.values()]
    .filter(({ originId }) => !remainingOriginIds.has(originId))
    .map((course) => createChange("removed", course));
  return [...changes, ...removals];
}

/** "What this changes": how the list differs once `addDrafts` or `cancelRecords` has given `after`. */
export function listMedicineChanges(
  before: MedicineHistory,
  after: MedicineHistory,
  today: CalendarDate,
): Localized<MedicineChange[]> {
  const unchangedRecords = new Set(before.records);
  const changedItems = after.records.flatMap((record) =>
    unchangedRecords.has(record) ? [] : record.items,
  );
  const options = { today, ingredientKeys: new Set(changedItems.map(getIngredientKey)) };
  const changes = compareLists(deriveMedicines(before, options), deriveMedicines(after, options));
  return createLocalized((language) => changes.map((change) => describeChange(change, language)));
}
