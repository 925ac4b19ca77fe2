import { joinParts, type CalendarDate } from "../common";
import {
  formatFrequency,
  groupSteps,
  scheduleItems,
  type ItemDates,
  type PrescriptionItem,
  type Steps,
} from "../documents";
import {
  isExactRepeat,
  isRouteMatch,
  selectRepeated,
  selectSameRow,
  type MatchCandidate,
} from "./courseMatching";
import {
  isOutsideCourse,
  listAllCourses,
  listAllMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "./medicine";
import { getMedicineKeys, type MedicineKeys } from "./medicineKeys";

export type ItemAnswer =
  | NonNullable<PrescriptionItem["relationToCurrent"]>
  /** "replaces:" and a course's id. */
  | `replaces:${string}`
  | "continuous"
  | "after"
  | "together";

type AnswerOption = { value: ItemAnswer; label: string };

export type ItemQuestion = {
  type: "relation" | "continuity" | "sequence";
  prompt: string;
  options: AnswerOption[];
  answer: ItemAnswer | null;
  /** The running courses that the question concerns, then the upcoming ones. */
  courses: Course[];
  /** The index of the other item of the prescription that it concerns. */
  itemIndex: number | null;
};

type RunningCourse = MatchCandidate & { course: Course };

/** An item or a whole taper of a draft, with the courses that it will meet. */
type DraftCourse = ItemDates & {
  item: PrescriptionItem;
  itemIndex: number;
  keys: MedicineKeys;
  hasStepsLeft: boolean;
  /** Those of its row; with none there, those by other routes. */
  running: RunningCourse[];
  repeated: RunningCourse[];
  upcoming: Course[];
};

type DraftOptions = {
  /** The document that the draft corrects. Its courses count as cancelled. */
  replacesId?: string | null;
};

/** Without a list there is no day of issue, and only the order of the dates matters. */
const PLACEHOLDER_ISSUE_DATE = "1900-01-01";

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

function createDraftCourse(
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

function findStoredAnswer(item: PrescriptionItem, options: AnswerOption[]): ItemAnswer | null {
  const { relationToCurrent, replacedCourseId } = item;
  const storedValue = replacedCourseId
    ? `${relationToCurrent}:${replacedCourseId}`
    : relationToCurrent;
  return options.find(({ value }) => value === storedValue)?.value ?? null;
}

function listRelationOptions(
  running: Course[],
  otherItemCount: number,
  hasUpcoming: boolean,
): AnswerOption[] {
  const runningCount = running.length + otherItemCount;
  const hasSeveral = runningCount > 1;
  const options = (hasSeveral ? running : []).map((course): AnswerOption => ({
    value: `replaces:${course.originId}`,
    label: `Replaces ${joinParts([course.strength, course.dose, formatFrequency(course, "en")], ", ")}`,
  }));
  if (runningCount > 0) {
    options.push({ value: "replaces", label: hasSeveral ? "Replaces them all" : "Replaces it" });
  }
  if (hasUpcoming) {
    const label = runningCount > 0 ? "Replaces the upcoming course too" : "Replaces it";
    options.push({ value: "replaces-all", label });
  }
  return [...options, { value: "adds", label: hasSeveral ? "Adds to them" : "Adds to it" }];
}

function createRelationQuestion(
  { item, upcoming }: DraftCourse,
  running: RunningCourse[],
  precedingItem?: DraftCourse,
): ItemQuestion | null {
  const courses = running.map(({ course }) => course);
  if (courses.length === 0 && upcoming.length === 0 && !precedingItem) return null;
  const options = listRelationOptions(courses, precedingItem ? 1 : 0, upcoming.length > 0);
  return {
    type: "relation",
    prompt: "Does this replace it or add to it?",
    options,
    answer: findStoredAnswer(item, options),
    courses: [...courses, ...upcoming],
    itemIndex: precedingItem?.itemIndex ?? null,
  };
}

function listExactRepeats(draft: DraftCourse): Course[] {
  return draft.repeated
    .filter((running) => isExactRepeat(running, draft))
    .map(({ course }) => course);
}

function createContinuityQuestion(draft: DraftCourse): ItemQuestion | null {
  const courses = listExactRepeats(draft).filter(
    (course) => course.continuousUse || course.steps.at(-1)?.continuousUse,
  );
  if (draft.item.continuousUse || courses.length === 0) return null;
  const options: AnswerOption[] = [
    // Another prescriber's medicine must not become the professional's own continuous one.
    { value: courses.every(isOutsideCourse) ? "adds" : "continuous", label: "Still continuous" },
    { value: "replaces", label: draft.endDate ? "Ends then" : "No longer continuous" },
  ];
  return {
    type: "continuity",
    prompt: "Still continuous, or ends then?",
    options,
    answer: findStoredAnswer(draft.item, options),
    courses,
    itemIndex: null,
  };
}

function createSequenceQuestion({ item }: DraftCourse, otherItem: DraftCourse): ItemQuestion {
  return {
    type: "sequence",
    prompt: "One after the other, or together?",
    options: [
      { value: "after", label: "One after the other" },
      { value: "together", label: "Together" },
    ],
    answer: item.takenTogether ? "together" : null,
    courses: [],
    itemIndex: otherItem.itemIndex,
  };
}

function findQuestion(draft: DraftCourse, drafts: DraftCourse[]): ItemQuestion | null {
  const siblings = drafts.filter(
    (other) => other !== draft && other.keys.ingredients === draft.keys.ingredients,
  );
  const simultaneousItem = siblings
    .filter(
      ({ itemIndex, startDate }) => itemIndex < draft.itemIndex && startDate === draft.startDate,
    )
    .at(-1);
  const precedingItem = siblings.find(
    ({ startDate, endDate }) =>
      startDate < draft.startDate && (endDate === null || endDate >= draft.startDate),
  );
  // A course that another item renews is that item's concern.
  const renewedIds = siblings.flatMap(({ repeated }) => repeated.map(({ course }) => course.id));
  const openCourses = draft.running.filter(({ course }) => !renewedIds.includes(course.id));

  if (listExactRepeats(draft).some(({ id }) => !renewedIds.includes(id))) {
    // With several doses running, the two items carry on what is already taken together.
    const isNewPair =
      simultaneousItem &&
      listExactRepeats(simultaneousItem).length === 0 &&
      draft.running.length === 1;
    return (
      createContinuityQuestion(draft) ??
      (isNewPair ? createSequenceQuestion(draft, simultaneousItem) : null)
    );
  }
  // Unless it is a renewal, the first of two items has been asked about the running courses.
  if (simultaneousItem && (simultaneousItem.repeated.length === 0 || openCourses.length === 0)) {
    return createSequenceQuestion(draft, simultaneousItem);
  }
  return createRelationQuestion(draft, openCourses, precedingItem);
}

/** At most one question for each of `items`, by index. Without a `list`, only "sequence" ones. */
export function listItemQuestions(
  items: PrescriptionItem[],
  list: MedicineList | null,
  options: DraftOptions = {},
): (ItemQuestion | null)[] {
  const issueDate = list?.today ?? PLACEHOLDER_ISSUE_DATE;
  const drafts = groupSteps(items.map((item, itemIndex) => ({ ...item, itemIndex })))
    .filter(([{ drugName }]) => drugName.trim() !== "")
    .map((steps) => createDraftCourse(steps, steps[0].itemIndex, list, { ...options, issueDate }));
  return items.map((_item, index) => {
    const draft = drafts.find(({ itemIndex }) => itemIndex === index);
    const question = draft ? findQuestion(draft, drafts) : null;
    return list || question?.type === "sequence" ? question : null;
  });
}

/** The question for a medicine prescribed elsewhere. One that has already finished gets none. */
export function findOutsideQuestion(
  item: PrescriptionItem,
  startDate: CalendarDate,
  list: MedicineList,
): ItemQuestion | null {
  const draft = createDraftCourse([{ ...item, startDate }], 0, list, { issueDate: startDate });
  if (draft.endDate !== null && draft.endDate < list.today) return null;
  const exactRepeats = listExactRepeats(draft);
  // The same regimen as the professional's own may be a takeover or a second supply.
  const isRenewal = exactRepeats.length > 0 && exactRepeats.every(isOutsideCourse);
  return isRenewal ? createContinuityQuestion(draft) : createRelationQuestion(draft, draft.running);
}
