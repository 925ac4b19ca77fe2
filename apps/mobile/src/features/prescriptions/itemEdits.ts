import { getIngredientKey, type PrescriptionItem, type Steps } from "@rubrica/clinical/documents";
import {
  applyItemAnswer,
  dropUnaskedAnswers,
  type ItemQuestion,
} from "@rubrica/clinical/medicines";

const NO_ANSWER = { relationToCurrent: null, replacedCourseId: null, takenTogether: false };
const LATER_STEP = { ...NO_ANSWER, followsPrevious: true, startDate: null, startDelayDays: null };

/** An answer about one medicine does not carry over to another. */
export function changeItem(
  item: PrescriptionItem,
  changes: Partial<PrescriptionItem>,
): PrescriptionItem {
  const changedItem = { ...item, ...changes };
  const isSameMedicine = getIngredientKey(changedItem) === getIngredientKey(item);
  return isSameMedicine ? changedItem : { ...changedItem, ...NO_ANSWER };
}

/** Later steps follow the first one's name, and any form, route or instructions that they share. */
export function changeStep(
  steps: PrescriptionItem[],
  stepIndex: number,
  changes: Partial<PrescriptionItem>,
): PrescriptionItem[] {
  const [firstStep, ...laterSteps] = steps;
  if (stepIndex > 0 || !firstStep) {
    return steps.map((step, index) => (index === stepIndex ? { ...step, ...changes } : step));
  }
  const changedStep = changeItem(firstStep, changes);
  return [
    changedStep,
    ...laterSteps.map((step) => ({
      ...step,
      drugName: changes.drugName ?? step.drugName,
      form: step.form === firstStep.form ? changedStep.form : step.form,
      route: step.route === firstStep.route ? changedStep.route : step.route,
      instructions:
        step.instructions === firstStep.instructions ? changedStep.instructions : step.instructions,
    })),
  ];
}

/** `newOrder` as one medicine. The later start and the answer go to the step that is now first. */
export function rearrangeSteps(
  [firstStep]: Steps<PrescriptionItem>,
  newOrder: PrescriptionItem[],
): PrescriptionItem[] {
  const firstStepFields = {
    followsPrevious: false,
    startDate: firstStep.startDate,
    startDelayDays: firstStep.startDelayDays,
    relationToCurrent: firstStep.relationToCurrent,
    replacedCourseId: firstStep.replacedCourseId,
    takenTogether: firstStep.takenTogether,
  };
  return newOrder.map((step, index) => ({
    ...step,
    ...(index === 0 ? firstStepFields : LATER_STEP),
  }));
}

/** Clears "Together" once no earlier item has the same ingredients, where it would mean "Adds to it". */
export function dropUnpairedAnswers(items: PrescriptionItem[]): PrescriptionItem[] {
  const ingredientKeys = items.map(getIngredientKey);
  return items.map((item, index) => {
    const isUnpaired =
      item.takenTogether && ingredientKeys.indexOf(getIngredientKey(item)) === index;
    return isUnpaired ? { ...item, takenTogether: false } : item;
  });
}

function getQuestionKey({ type, courses, itemIndex }: ItemQuestion): string {
  return [type, itemIndex !== null, ...courses.map(({ id }) => id)].join();
}

/**
 * Clears each answer whose question an edit has removed or changed. "Ends then", "Replaces it" and
 * "Replaces them all" are stored alike, so one would otherwise pass for another.
 */
export function dropStaleAnswers(
  items: PrescriptionItem[],
  questions: (ItemQuestion | null)[],
  previousQuestions: (ItemQuestion | null)[],
): PrescriptionItem[] {
  const previousKeys = previousQuestions.map((question) => question && getQuestionKey(question));
  const unchangedQuestions = questions.map((question) =>
    question && previousKeys.includes(getQuestionKey(question)) ? question : null,
  );
  return dropUnaskedAnswers(items, unchangedQuestions);
}

/** "Change dose" has said "Replaces it", unless the first item concerns more than one other dose. */
export function answerDoseChange(
  items: PrescriptionItem[],
  [question]: (ItemQuestion | null)[],
): PrescriptionItem[] {
  if (question?.type !== "relation" || question.answer !== null) return items;
  const hasOneOtherDose = question.courses.length === 1 && question.itemIndex === null;
  const isOffered = question.options.some(({ value }) => value === "replaces");
  return hasOneOtherDose && isOffered ? applyItemAnswer(items, 0, question, "replaces") : items;
}
