import type { Language } from "../common";
import type { StoredDocumentBody } from "../documents";
import { listKindFields, readStrings } from "../generalDocuments";

/** The questions that a consultation request can tick, in printed order. */
const QUESTIONS = listKindFields("consultation-request").flatMap((field) =>
  field.type === "multiChoice" && field.key === "questions" ? field.options : [],
);

export const QUESTION_KEYS = QUESTIONS.map(({ value }) => value);

export function listTickedQuestions(body: StoredDocumentBody): string[] {
  const tickedKeys = body.type === "other" ? readStrings(body.fields.questions) : [];
  return QUESTION_KEYS.filter((key) => tickedKeys.includes(key));
}

/** `wording` is the whole question as it prints. A key of a later release stands for itself. */
export function describeQuestion(
  key: string,
  language: Language,
): { label: string; wording: string } {
  const question = QUESTIONS.find(({ value }) => value === key);
  const label = question?.label[language] ?? key;
  return { label, wording: question?.wording?.[language] ?? label };
}
