import { compareText, foldText, type CalendarDate } from "../common";
import { getFirstDay } from "../conditions";
import { findProtectedCourses } from "./backdatedCourses";
import { selectSameRow } from "./courseMatching";
import { toCourse, type CourseState } from "./courseState";
import { endAtDeath } from "./endAtDeath";
import { traceCourses, type TracedCourse } from "./lineage";
import {
  isPastCourse,
  type Course,
  type CourseStatus,
  type Medicine,
  type MedicineList,
  type Reaction,
} from "./medicine";
import { createRecalledCourse } from "./recalledCourses";
import type { MedicineHistory } from "./records";
import { replayHistory, type IngredientHistory } from "./replay";

type TargetedActions = IngredientHistory["actions"];

type DeriveOptions = {
  today: CalendarDate;
  /** Limits the rows to these values of `getIngredientKey`. No medicine affects another's row. */
  ingredientKeys?: Set<string>;
};

export type MedicineRowParts = Pick<
  Medicine,
  "key" | "courses" | "earlierCourses" | "earlierCourseCount"
>;

const FINAL_STATUSES: CourseStatus[] = ["ended", "finished", "stopped"];

/** Maps each item id to the latest version of its course: the uncancelled one, if there is any. */
function indexByItemId(courses: TracedCourse[]): Map<string, TracedCourse> {
  const latestVersions = new Map(courses.map((course) => [course.originId, course]));
  const coursesByItemId = new Map<string, TracedCourse>();
  for (const course of courses) {
    const latestVersion = latestVersions.get(course.originId) ?? course;
    for (const { id } of course.items) coursesByItemId.set(id, latestVersion);
  }
  return coursesByItemId;
}

function groupByIngredients(
  courses: TracedCourse[],
  actions: TargetedActions,
): IngredientHistory[] {
  const groups = new Map<string, IngredientHistory>();
  for (const course of courses) {
    const group = groups.get(course.keys.ingredients) ?? { courses: [], actions: [] };
    group.courses.push(course);
    groups.set(course.keys.ingredients, group);
  }
  for (const action of actions) groups.get(action.target.keys.ingredients)?.actions.push(action);
  return [...groups.values()];
}

/** Read from the stops alone, so that nothing that happens to a prescription can lose one. */
function listReactions(actions: TargetedActions): Reaction[] {
  return actions
    .filter(({ action }) => action.reason === "adverse-reaction")
    .sort(
      ({ action: first }, { action: second }) =>
        compareText(second.date, first.date) || second.recordedAt - first.recordedAt,
    )
    .map(({ action, target }) => {
      const { id: courseId, drugName, strength, form, route } = target.items[0];
      const { id, date, note, reactionGrade: grade, addedAllergies } = action;
      // The stop that was entered with a past medicine has that medicine's id.
      const recalledDate = id === courseId ? (target.record.recalledPeriod?.end ?? null) : null;
      const product = { drugName, strength, form, route };
      return { id, courseId, ...product, date, recalledDate, note, grade, addedAllergies };
    });
}

function getRowKey({ traced, rowRoute }: CourseState): string {
  return `${traced.keys.ingredients}|${rowRoute.key}`;
}

function listRecalledCourses(
  courses: TracedCourse[],
  actions: TargetedActions,
  { deathDate }: MedicineHistory,
): CourseState[] {
  return courses.flatMap((course) => {
    const { recalledPeriod } = course.record;
    if (!recalledPeriod) return [];
    const ownActions = actions
      .filter(({ target }) => target === course)
      .map(({ action }) => action);
    return createRecalledCourse(course, recalledPeriod, ownActions, deathDate);
  });
}

/** A past medicine whose route is blank, or stated where the row's is not, needs no row of its own. */
function joinRow(course: CourseState, others: CourseState[]): void {
  const sameIngredients = others.filter(
    ({ traced }) => traced.keys.ingredients === course.keys.ingredients,
  );
  course.rowRoute = selectSameRow(sameIngredients, course.keys)[0]?.rowRoute ?? course.rowRoute;
}

/** Keeps the order of `courses`, which have the latest start first. */
function insertByStart(courses: Course[], course: Course): Course[] {
  const earlierIndex = courses.findIndex(({ startDate }) => startDate < course.startDate);
  const index = earlierIndex === -1 ? courses.length : earlierIndex;
  return [...courses.slice(0, index), course, ...courses.slice(index)];
}

/** A past medicine that ended "in 2027" is not known to be later than any dated course of that year. */
function getEarliestEnd({ endDate, recalledPeriod }: Course): string {
  return recalledPeriod ? getFirstDay(recalledPeriod.end) : (endDate ?? "");
}

function compareByLatestEnd(first: Course, second: Course): number {
  return compareText(getEarliestEnd(second), getEarliestEnd(first));
}

/** Current courses before unstated ones; with neither, the course that was taken last. */
function selectLeadingCourses(courses: Course[]): Course[] {
  const activeCourses = [
    ...courses.filter((course) => course.status === "current"),
    ...courses.filter((course) => course.status === "unstated"),
  ];
  if (activeCourses.length > 0) return activeCourses;
  const finalCourses = courses.filter(({ status }) => FINAL_STATUSES.includes(status));
  return (finalCourses.length > 0 ? finalCourses.sort(compareByLatestEnd) : courses).slice(0, 1);
}

/** Empty when there is no course to lead the row. */
export function createMedicineRow(parts: MedicineRowParts): Medicine[] {
  const { key, courses, earlierCourses, earlierCourseCount } = parts;
  const [leadingCourse] = courses;
  if (!leadingCourse) return [];
  return [
    { key, courses, earlierCourses, earlierCourseCount, allergyAlerts: [], ...leadingCourse },
  ];
}

/** A medicine's row, and a second one for its upcoming courses. Either may be missing. */
function buildRows(key: string, allCourses: Course[]): Medicine[] {
  const upcomingCourses = allCourses
    .filter((course) => course.status === "upcoming")
    .sort((first, second) => compareText(first.startDate, second.startDate));
  const otherCourses = allCourses.filter((course) => course.status !== "upcoming");
  const leadingCourses = new Set(selectLeadingCourses(otherCourses));
  const rows = [
    {
      courses: [...leadingCourses],
      earlierCourses: otherCourses.filter((course) => !leadingCourses.has(course)),
    },
    { courses: upcomingCourses, earlierCourses: [] },
  ];
  return rows.flatMap(({ courses, earlierCourses }) =>
    createMedicineRow({ key, courses, earlierCourses, earlierCourseCount: earlierCourses.length }),
  );
}

/** The sections of a list, each in its order. */
export function groupByStatus(rows: Medicine[]): Omit<MedicineList, "today" | "reactions"> {
  const medicines = rows
    .map((medicine) => ({ medicine, name: foldText(medicine.drugName) }))
    .sort(
      (first, second) =>
        compareText(first.name, second.name) ||
        compareText(first.medicine.key, second.medicine.key),
    )
    .map(({ medicine }) => medicine);
  const past = medicines.filter(isPastCourse).sort(compareByLatestEnd);
  return {
    current: medicines.filter((medicine) => medicine.status === "current"),
    unstated: medicines.filter((medicine) => medicine.status === "unstated"),
    upcoming: medicines.filter((medicine) => medicine.status === "upcoming"),
    past,
    pastCount: past.length,
  };
}

/** Replays `history` into one row for each ingredient set and route, as it stands on `today`. */
export function deriveMedicines(
  history: MedicineHistory,
  { today, ingredientKeys }: DeriveOptions,
): MedicineList {
  const tracedCourses = traceCourses(history.records);
  const coursesByItemId = indexByItemId(tracedCourses);
  const findTracedCourse = (itemId: string): TracedCourse | undefined =>
    coursesByItemId.get(itemId);
  const actions = history.actions.flatMap((action) => {
    const target = findTracedCourse(action.courseId);
    return target ? { action, target } : [];
  });

  const listedCourses = tracedCourses.filter(
    ({ record, keys }) => !record.isCancelled && (ingredientKeys?.has(keys.ingredients) ?? true),
  );
  const replayedCourses = listedCourses.filter(({ record }) => !record.recalledPeriod);
  const replayedActions = actions.filter(({ target }) => !target.record.recalledPeriod);
  const states: CourseState[] = [];
  const coursesByKey = new Map<string, Course[]>();
  for (const group of groupByIngredients(replayedCourses, replayedActions)) {
    const protectedCourses = findProtectedCourses(group, { today, findTracedCourse });
    for (const state of replayHistory(group, { today, findTracedCourse, protectedCourses })) {
      if (history.deathDate) endAtDeath(state, history.deathDate);
      states.push(state);
      const key = getRowKey(state);
      const courses = coursesByKey.get(key) ?? [];
      courses.push(toCourse(state, today));
      coursesByKey.set(key, courses);
    }
  }
  for (const state of listRecalledCourses(listedCourses, actions, history)) {
    joinRow(state, states);
    states.push(state);
    const key = getRowKey(state);
    coursesByKey.set(key, insertByStart(coursesByKey.get(key) ?? [], toCourse(state, today)));
  }

  const rows = [...coursesByKey].flatMap(([key, courses]) => buildRows(key, courses));
  return { today, ...groupByStatus(rows), reactions: listReactions(actions) };
}
