import { z } from "zod";
import { findTitleError, pendingAttachmentSchema } from "../attachments";
import {
  toFieldErrors,
  type CalendarDate,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import { conditionInputSchema, isEmptyConditionInput, validateConditionInput } from "../conditions";
import { listFilledValues, parseTypedValues, typedValuesSchema } from "../measurements";
import { createNoteSchema, findNoteDateError, noteCategorySchema } from "./notes";

const EMPTY_VISIT_MESSAGE: Localized = {
  en: "Write the note, or add a value, a condition or a file.",
  "pt-BR": "Escreva a anotação ou inclua uma medida, condição ou arquivo.",
};

const EMPTY_ANSWER_MESSAGE: Localized = {
  en: "Write the answer, or add a value or a file.",
  "pt-BR": "Escreva a resposta ou inclua um valor ou arquivo.",
};

/** The visit form as it is typed. Each part becomes a record of its own, under the id beside it. */
export const visitInputSchema = z.object({
  /** Null while the picker is cleared. */
  date: z.string().nullable(),
  noteId: z.uuid(),
  category: noteCategorySchema,
  text: z.string(),
  /** Of the note and of the files. */
  teeth: z.array(z.string()),
  valuesId: z.uuid(),
  values: typedValuesSchema,
  conditionId: z.uuid(),
  condition: conditionInputSchema,
  files: z.array(pendingAttachmentSchema),
  /** The request that the note, the values and the files answer. */
  answersId: z.uuid().optional(),
});
export type VisitInput = z.output<typeof visitInputSchema>;

type FilledParts = Record<"hasText" | "hasValues" | "hasCondition" | "hasFiles", boolean>;

export function getFilledParts({ text, values, condition, files }: VisitInput): FilledParts {
  return {
    hasText: text.trim() !== "",
    hasValues: listFilledValues(values).length > 0,
    hasCondition: !isEmptyConditionInput(condition),
    hasFiles: files.length > 0,
  };
}

export function isEmptyVisit(visit: VisitInput): boolean {
  return !Object.values(getFilledParts(visit)).some(Boolean);
}

/** Keyed by `text`, `date` and `files`, and as the values and the condition key their own. */
export function validateVisit(
  visit: VisitInput,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): LocalizedFieldErrors {
  if (isEmptyVisit(visit)) {
    return { text: visit.answersId ? EMPTY_ANSWER_MESSAGE : EMPTY_VISIT_MESSAGE };
  }

  const { hasText, hasCondition } = getFilledParts(visit);
  const noteSchema = createNoteSchema.omit(hasText ? { id: true } : { id: true, text: true });
  const dateError = visit.date && findNoteDateError(visit.date, limits);
  const [titleError] = visit.files.flatMap(({ title }) => findTitleError(title) ?? []);
  return {
    ...(dateError && { date: dateError }),
    ...toFieldErrors(noteSchema.safeParse(visit).error?.issues ?? []),
    ...parseTypedValues(visit.values).errors,
    ...(hasCondition && validateConditionInput(visit.condition, limits)),
    ...(titleError && { files: titleError }),
  };
}
