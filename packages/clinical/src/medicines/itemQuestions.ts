import type { CalendarDate, Localized } from "../common";
import { groupSteps, type PrescriptionItem } from "../documents";
import { isExactRepeat } from "./courseMatching";
import {
  createDraftCourse,
  type DraftCourse,
  type DraftOptions,
  type RunningCourse,
} from "./draftCourses";
import { isOutsideCourse, type Course, type MedicineList } from "./medicine";
import { ANSWER_LABELS, formatReplacesLabel, QUESTION_PROMPTS } from "./questionWording";

export type ItemAnswer =
  | NonNullable<PrescriptionItem["relationToCurrent"]>
  /** "replaces:" and a course's id. */
  | `replaces:${string}`
  | "continuous"
  | "after"
  | "together";

type AnswerOption = { value: ItemAnswer; label: Localized };

export type ItemQuestion = {
  type: "relation" | "continuity" | "sequence";
  prompt: Localized;
  options: AnswerOption[];
  answer: ItemAnswer | null;
  /** The running courses that the question concerns, then the upcoming ones. */
  courses: Course[];
  /** The index of the other item of the prescription that it concerns. */
  itemIndex: number | null;
};

/** Without a list there is no day of issue, and only the order of the dates matters. */
const PLACEHOLDER_ISSUE_DATE = "1900-01-01";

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
    label: formatReplacesLabel(course),
  }));
  if (runningCount > 0) {
    const label = hasSeveral ? ANSWER_LABELS.replacesSeveral : ANSWER_LABELS.replacesOne;
    options.push({ value: "replaces", label });
  }
  if (hasUpcoming) {
    const label = runningCount > 0 ? ANSWER_LABELS.replacesUpcoming : ANSWER_LABELS.replacesOne;
    options.push({ value: "replaces-all", label });
  }
  const label = hasSeveral ? ANSWER_LABELS.addsToSeveral : ANSWER_LABELS.addsToOne;
  return [...options, { value: "adds", label }];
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
    prompt: QUESTION_PROMPTS.relation,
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
    {
      value: courses.every(isOutsideCourse) ? "adds" : "continuous",
      label: ANSWER_LABELS.staysContinuous,
    },
    {
      value: "replaces",
      label: draft.endDate ? ANSWER_LABELS.endsWithDuration : ANSWER_LABELS.noLongerContinuous,
    },
  ];
  return {
    type: "continuity",
    prompt: QUESTION_PROMPTS.continuity,
    options,
    answer: findStoredAnswer(draft.item, options),
    courses,
    itemIndex: null,
  };
}

function createSequenceQuestion({ item }: DraftCourse, otherItem: DraftCourse): ItemQuestion {
  return {
    type: "sequence",
    prompt: QUESTION_PROMPTS.sequence,
    options: [
      { value: "after", label: ANSWER_LABELS.after },
      { value: "together", label: ANSWER_LABELS.together },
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
