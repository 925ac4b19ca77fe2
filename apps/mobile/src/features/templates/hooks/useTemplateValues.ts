import { localizeFieldErrors, type FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import {
  applyReviewAnswers,
  createInitialAnswers,
  validateReviewAnswers,
  validateTemplate,
  type ReviewAnswers,
  type Template,
  type TemplateFields,
  type TemplateReview,
} from "@rubrica/clinical/templates";
import { useState } from "react";
import { useLanguage } from "../../../i18n/language";
import { useEditedValues, type EditStatus } from "./useEditedValues";

export type TemplateFormValues = TemplateFields & Pick<Template, "isPinned">;

/** While `answers` is set, the review decides the body. */
type FormValues = TemplateFormValues & { answers: ReviewAnswers | null };

type TemplateValues = FormValues &
  EditStatus & {
    errors: FieldErrors;
    /** The choices that are still to be made. `choiceErrors` stays empty until an attempt to go on. */
    openChoiceCount: number;
    choiceErrors: FieldErrors;
    changeName: (name: string) => void;
    changeIsPinned: (isPinned: boolean) => void;
    changeBody: (changes: Partial<DocumentBody>) => void;
    changeAnswers: (update: (answers: ReviewAnswers) => ReviewAnswers) => void;
    /** Hands the review's result to the editor. False while a choice is open. */
    finishReview: () => boolean;
  };

export function useTemplateValues(
  initialValues: TemplateFormValues,
  review?: TemplateReview,
): TemplateValues {
  function getBody({ body, answers }: FormValues): DocumentBody {
    return review && answers ? applyReviewAnswers(review, answers) : body;
  }

  const { values, setValues, errors, isDirty, revealErrors } = useEditedValues<FormValues>(
    { ...initialValues, answers: review ? createInitialAnswers(review) : null },
    (current) => validateTemplate({ name: current.name, body: getBody(current) }),
  );
  const [showsChoiceErrors, setShowsChoiceErrors] = useState(false);
  const { name, isPinned, answers } = values;
  const body = getBody(values);
  const choiceErrors = localizeFieldErrors(
    review && answers ? validateReviewAnswers(review, answers) : {},
    useLanguage(),
  );
  const openChoiceCount = Object.keys(choiceErrors).length;

  function changeBody(changes: Partial<DocumentBody>): void {
    setValues((current) => ({ ...current, body: { ...current.body, ...changes } }));
  }

  function changeAnswers(update: (answers: ReviewAnswers) => ReviewAnswers): void {
    setValues((current) => ({ ...current, answers: current.answers && update(current.answers) }));
  }

  function finishReview(): boolean {
    setShowsChoiceErrors(true);
    if (openChoiceCount === 0) setValues({ name, isPinned, body, answers: null });
    return openChoiceCount === 0;
  }

  return {
    name,
    isPinned,
    body,
    answers,
    errors,
    isDirty: isDirty || review !== undefined,
    openChoiceCount,
    choiceErrors: showsChoiceErrors ? choiceErrors : {},
    revealErrors: () => {
      setShowsChoiceErrors(true);
      return { ...revealErrors(), ...choiceErrors };
    },
    changeName: (text) => setValues((current) => ({ ...current, name: text })),
    changeIsPinned: (isOn) => setValues((current) => ({ ...current, isPinned: isOn })),
    changeBody,
    changeAnswers,
    finishReview,
  };
}
