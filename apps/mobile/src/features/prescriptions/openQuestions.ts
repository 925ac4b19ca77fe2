import {
  createLocalized,
  type Localized,
  type LocalizedFieldErrors,
} from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import {
  formatMedicineName,
  isSameMedicine,
  isSameRegimen,
  listCourses,
  listItemQuestions,
  type MedicineList,
} from "@rubrica/clinical/medicines";

export const UNANSWERED_MESSAGE: Localized = {
  en: "Choose an answer.",
  "pt-BR": "Escolha uma resposta.",
};

export type OpenQuestion = {
  itemIndex: number;
  /** The medicine's name and the prompt. */
  text: Localized;
  /** With no answer, the list would have to guess. A "continuity" question awaits review instead. */
  isRequired: boolean;
};

type DraftIds = { id: string; replacesId: string | null };

/** The unanswered questions of a draft's `items`. */
export function listOpenQuestions(
  items: PrescriptionItem[],
  list: MedicineList | null,
  { id, replacesId }: DraftIds,
): OpenQuestion[] {
  // After a lost reply to Issue, the list already holds the draft's own courses.
  if (list && listCourses(list).some(({ documentId }) => documentId === id)) return [];

  const questions = listItemQuestions(items, list, { replacesId });
  return items.flatMap((item, itemIndex) => {
    const question = questions[itemIndex];
    if (!question || question.answer) return [];
    return {
      itemIndex,
      text: createLocalized(
        (language) => `${formatMedicineName(item)}: ${question.prompt[language]}`,
      ),
      isRequired: question.type !== "continuity",
    };
  });
}

/** An item that another of `prescriptions` doses differently. No question relates two drafts. */
export function findCompetingItem(
  prescriptions: PrescriptionItem[][],
): PrescriptionItem | undefined {
  return prescriptions.flatMap((items, index) => {
    const laterItems = prescriptions.slice(index + 1).flat();
    return items.filter((item) =>
      laterItems.some((other) => isSameMedicine(item, other) && !isSameRegimen(item, other)),
    );
  })[0];
}

export function hasRequiredQuestion(questions: OpenQuestion[]): boolean {
  return questions.some(({ isRequired }) => isRequired);
}

export function getQuestionErrorPath(itemIndex: number): string {
  return `itemQuestions.${itemIndex}`;
}

export function toQuestionErrors(questions: OpenQuestion[]): LocalizedFieldErrors {
  return Object.fromEntries(
    questions
      .filter(({ isRequired }) => isRequired)
      .map(({ itemIndex }) => [getQuestionErrorPath(itemIndex), UNANSWERED_MESSAGE]),
  );
}
