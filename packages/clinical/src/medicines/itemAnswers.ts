import { groupSteps, type PrescriptionItem } from "../documents";
import type { ItemAnswer, ItemQuestion } from "./itemQuestions";

const NO_RELATION = { relationToCurrent: null, replacedCourseId: null };

function getAnswerFields(answer: ItemAnswer): Partial<PrescriptionItem> {
  switch (answer) {
    case "replaces":
    case "replaces-all":
    case "adds":
      return { relationToCurrent: answer };
    case "continuous":
      return { continuousUse: true };
    case "together":
      return { takenTogether: true };
    case "after":
      return { followsPrevious: true, takenTogether: false, startDate: null, startDelayDays: null };
    default:
      return { relationToCurrent: "replaces", replacedCourseId: answer.replace("replaces:", "") };
  }
}

/** Stores `answer` on the item at `index`. "after" also moves it, with its steps, behind the other. */
export function applyItemAnswer<Item extends PrescriptionItem>(
  items: Item[],
  index: number,
  question: ItemQuestion,
  answer: ItemAnswer,
): Item[] {
  const answeredItem = items[index];
  const storeAnswer = (item: Item): Item =>
    item === answeredItem ? { ...item, ...NO_RELATION, ...getAnswerFields(answer) } : item;
  if (answer !== "after" || question.itemIndex === null) return items.map(storeAnswer);

  const otherItem = items[question.itemIndex];
  const groups = groupSteps(items);
  const movedSteps = groups.find(([firstStep]) => firstStep === answeredItem) ?? [];
  return groups
    .filter((steps) => steps !== movedSteps)
    .flatMap((steps) => (steps[0] === otherItem ? [...steps, ...movedSteps] : steps))
    .map(storeAnswer);
}

/** Clears each stored relation that does not answer the item's present question. */
export function dropUnaskedAnswers<Item extends PrescriptionItem>(
  items: Item[],
  questions: (ItemQuestion | null)[],
): Item[] {
  return items.map((item, index) => {
    const question = questions[index];
    const isAsked = question?.answer && question.type !== "sequence";
    return item.relationToCurrent === null || isAsked ? item : { ...item, ...NO_RELATION };
  });
}
