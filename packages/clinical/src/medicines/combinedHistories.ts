import type { Language } from "../common";
import type { MedicineChange } from "../documents";
import { describeChange } from "./changeWording";
import type { CourseChange } from "./courseChange";
import {
  isPastCourse,
  listAllMedicines,
  listCourses,
  type Course,
  type MedicineList,
} from "./medicine";
import { classifyNewCourse, createChange, getUpdateType } from "./medicineChanges";
import type { MedicineHistory } from "./records";

function sortByEntryTime<Entry extends { recordedAt: number }>(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => first.recordedAt - second.recordedAt);
}

/** The history that one record holds once it has the rows of both. */
export function combineHistories(first: MedicineHistory, second: MedicineHistory): MedicineHistory {
  const records = sortByEntryTime([...first.records, ...second.records]);
  return {
    ...first,
    // As they are loaded: the prescriptions, then the outside medicines.
    records: [
      ...records.filter(({ source }) => source === "prescription"),
      ...records.filter(({ source }) => source === "outside"),
    ],
    actions: sortByEntryTime([...first.actions, ...second.actions]),
  };
}

function indexByOrigin(list: MedicineList): Map<string, Course> {
  return new Map(listCourses(list).map((course) => [course.originId, course]));
}

/** The courses that are in both lists and differ. */
function listUpdates(before: MedicineList, after: MedicineList): CourseChange[] {
  const earlierVersions = indexByOrigin(before);
  return listCourses(after).flatMap((course) => {
    const earlierVersion = earlierVersions.get(course.originId);
    const type = earlierVersion && getUpdateType(earlierVersion, course);
    return type ? createChange(type, course) : [];
  });
}

/** Each course of either list that the other history affects, then those that join `own`. */
export function listCombinationChanges(
  { own, joining, combined }: Record<"own" | "joining" | "combined", MedicineList>,
  language: Language,
): MedicineChange[] {
  const updates = [...listUpdates(own, combined), ...listUpdates(joining, combined)];
  const updatedCourses = new Set(updates.map(({ course }) => course));
  const ownOrigins = indexByOrigin(own);
  const isOwnCourse = ({ originId }: Course): boolean => ownOrigins.has(originId);
  const ownCourses = listCourses(combined).filter(isOwnCourse);
  const additions = listAllMedicines(combined).flatMap(({ courses }) =>
    courses
      .filter((course) => !isOwnCourse(course) && !isPastCourse(course))
      .filter((course) => !updatedCourses.has(course))
      .map((course) => classifyNewCourse(course, courses.filter(isOwnCourse), ownCourses)),
  );
  return [...updates, ...additions].map((change) => describeChange(change, language));
}

/** The courses of `part` that differ once it is separated from `combined`. */
export function listSeparationChanges(
  combined: MedicineList,
  part: MedicineList,
  language: Language,
): MedicineChange[] {
  return listUpdates(combined, part).map((change) => describeChange(change, language));
}

/** The current and upcoming courses of `combined` that `part` lacks. */
export function listLeavingCourses(
  combined: MedicineList,
  part: MedicineList,
  language: Language,
): MedicineChange[] {
  const remainingOrigins = indexByOrigin(part);
  return listCourses(combined)
    .filter((course) => !isPastCourse(course) && !remainingOrigins.has(course.originId))
    .map((course) => describeChange(createChange("removed", course), language));
}
