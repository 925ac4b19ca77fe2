import type { CalendarDate } from "../common";
import { scheduleItems, type ItemDates, type PrescriptionItem, type Steps } from "../documents";
import { isRouteMatch, selectRepeated, selectSameRow, type MatchCandidate } from "./courseMatching";
import {
  listAllCourses,
  listAllMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys, type MedicineKeys } from "./medicineKeys";

export type RunningCourse = MatchCandidate & { course: Course };

/** An item or a whole taper of a draft, with the courses that it will meet. */
export type DraftCourse = ItemDates & {
  item: PrescriptionItem;
  itemIndex: number;
  keys: MedicineKeys;
  hasStepsLeft: boolean;
  /** Those of its row; with none there, those by other routes. */
  running: RunningCourse[];
  repeated: RunningCourse[];
  upcoming: Course[];
};

export type DraftOptions = {
  /** The document that the draft corrects. Its courses count as cancelled. */
  replacesId?: string | null;
};

function isRunningOn(course: Course, date: CalendarDate, { replacesId }: DraftOptions): boolean {
  const { status, startDate, endDate, supersededBy } = course;
  if (startDate > date) return false;
  if (replacesId && supersededBy?.documentId === replacesId) return true;
  if (status === "not-started") return false;
  if (supersededBy) return supersededBy.date > date;
  if (endDate === null) return true;
  return status === "stopped" || status === "finished" ? endDate > date : endDate >= date;
}

function listRunningCourses(
  medicine: Medicine,
  date: CalendarDate,
  options: DraftOptions,
): RunningCourse[] {
  const courses = listAllCourses(medicine);
  const rowRoute = {
    key: medicine.key.slice(medicine.key.lastIndexOf("|") + 1),
    isStated: courses.some((course) => course.route !== ""),
  };
  return courses
    .filter((course) => isRunningOn(course, date, options))
    .map((course) => {
      const lastStep = course.steps.at(-1) ?? course;
      return {
        course,
        rowRoute,
        keys: getMedicineKeys(lastStep),
        hasStepsLeft: lastStep.startDate > date,
      };
    });
}

/** The list holds no time of entry, but a course that replaced or answered about another came after it. */
function followsOnSameDay(course: Course, original: Course): boolean {
  if (course.startDate !== original.startDate) return false;
  if (course.supersededBy?.courseId === original.id) return false;
  const isAnswered = (each: Course): boolean => (each.steps[0] ?? each).relationToCurrent !== null;
  return (
    original.supersededBy?.courseId === course.id || (isAnswered(course) && !isAnswered(original))
  );
}

/** A course that the corrected document called off is upcoming again. */
function isUpcoming({ status, supersededBy }: Course, { replacesId }: DraftOptions): boolean {
  if (status === "upcoming") return true;
  return status === "not-started" && Boolean(replacesId) && supersededBy?.documentId === replacesId;
}

export function createDraftCourse(
  steps: Steps<PrescriptionItem>,
  itemIndex: number,
  list: MedicineList | null,
  { issueDate, ...options }: DraftOptions & { issueDate: CalendarDate },
): DraftCourse {
  const [item] = steps;
  const keys = getMedicineKeys(item);
  const medicines = (list ? listAllMedicines(list) : []).filter(({ key }) =>
    key.startsWith(`${keys.ingredients}|`),
  );
  const courses = medicines.flatMap(listAllCourses);
  const isCorrected = ({ documentId }: Course): boolean =>
    documentId !== null && documentId === options.replacesId;

  // A correction keeps its original's date.
  const original = courses.find(isCorrected);
  const originalDate = original?.startDate ?? issueDate;
  const schedule = scheduleItems(steps, originalDate < issueDate ? originalDate : issueDate);
  const startDate = schedule[0]?.startDate ?? issueDate;

  const running = medicines
    .flatMap((medicine) => listRunningCourses(medicine, startDate, options))
    .filter(({ course }) => !isCorrected(course))
    .filter(({ course }) => !original || !followsOnSameDay(course, original));
  const sameRow = selectSameRow(running, keys);
  const hasStepsLeft = steps.length > 1;
  return {
    item,
    itemIndex,
    keys,
    hasStepsLeft,
    startDate,
    endDate: schedule.at(-1)?.endDate ?? null,
    running: sameRow.length > 0 ? sameRow : running,
    repeated: selectRepeated(sameRow, { keys, hasStepsLeft }),
    upcoming: courses.filter(
      (course) =>
        isUpcoming(course, options) &&
        course.startDate > startDate &&
        !isCorrected(course) &&
        isRouteMatch(getMedicineKeys(course), keys),
    ),
  };
}
