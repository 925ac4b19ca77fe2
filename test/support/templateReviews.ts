import {
  documentBodySchema,
  createEmptyBody,
  type DocumentBody,
  type DocumentType,
} from "@rubrica/clinical/documents";
import {
  createInitialAnswers,
  createTemplateReview,
  getDetailId,
  type ReviewAnswers,
  type ReviewContext,
  type TemplateReview,
} from "@rubrica/clinical/templates";
import { createLetterContext } from "./generalDocuments";

/** João Pedro da Silva, allergic to ibuprofen, who takes losartan and took amoxicillin. */
export const REVIEW_CONTEXT: ReviewContext = {
  ...createLetterContext({ patient: { name: "João Pedro da Silva", allergies: ["ibuprofen"] } }),
  drugNames: ["Losartan", "Amoxicillin"],
  conditions: [],
};

export function parseBody(values: object, type: DocumentType = "other"): DocumentBody {
  return documentBodySchema.parse({ ...createEmptyBody(type), ...values });
}

export function reviewBody(values: object, type: DocumentType = "other"): TemplateReview {
  return createTemplateReview(parseBody(values, type), REVIEW_CONTEXT, "en");
}

/** Keeps every section, item and preselection. Of the other details, it asks for those that pass `isAsked`. */
export function answerReview(
  review: TemplateReview,
  isAsked: (text: string) => boolean = () => false,
): ReviewAnswers {
  const answers = createInitialAnswers(review);
  for (const value of review.values) {
    answers.choices[value.path] = "keep";
    for (const detail of value.details)
      answers.choices[getDetailId(value, detail)] ??= isAsked(detail.text) ? "change" : "keep";
  }
  return answers;
}
