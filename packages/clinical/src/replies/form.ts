import { z } from "zod";
import {
  addSchemaIssue,
  defineSchemaMessage,
  findUnprintableExcerpt,
  hasVisibleText,
  lineSchema,
  proseSchema,
  toFieldErrors,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import type { DocumentKind } from "../generalDocuments";
import { QUESTION_KEYS } from "./questions";
import type { ReplyContent } from "./reply";

export const MAX_REPLY_FILE_COUNT = 3;
const MAX_QUESTION_ANSWER_LENGTH = 2000;

/** Counted from the issue of the letter's latest version. */
export const REPLY_FORM_OPEN_DAYS = 180;

const MESSAGES = {
  name: { en: "Enter your name.", "pt-BR": "Informe seu nome." },
  registration: {
    en: "Enter your council number, such as CRM 12345/SP.",
    "pt-BR": "Informe seu número no conselho, como CRM 12345/SP.",
  },
  longAnswer: { en: "Use at most 2,000 characters.", "pt-BR": "Use no máximo 2.000 caracteres." },
  emptyReply: {
    en: "Write your reply, or add a file.",
    "pt-BR": "Escreva sua resposta ou anexe um arquivo.",
  },
} satisfies Record<string, Localized>;

/** The form's text fields as they were typed, by name. */
export type ReplyFormValues = Partial<Record<string, string>>;

type ParsedReplyForm =
  | { content: ReplyContent; errors?: undefined }
  | { content?: undefined; errors: LocalizedFieldErrors };

export function isReplyKind(kind: DocumentKind | null): boolean {
  return kind === "referral" || kind === "consultation-request";
}

export function getAnswerFieldName(question: string): string {
  return `answer-${question}`;
}

/** A direction override could make the reader see a dose with its digits reversed. */
function refuseUnprintableText(text: string, context: z.RefinementCtx): void {
  const excerpt = findUnprintableExcerpt(text);
  if (excerpt === null) return;
  addSchemaIssue(context, {
    en: `Retype “${excerpt}”: ▯ marks a character that cannot be shown.`,
    "pt-BR": `Digite de novo “${excerpt}”: ▯ marca um caractere que não pode ser exibido.`,
  });
}

const printableLineSchema = lineSchema.superRefine(refuseUnprintableText);

const printableProseSchema = proseSchema
  .overwrite((text) => (hasVisibleText(text) ? text.trim() : ""))
  .superRefine(refuseUnprintableText);

const answerSchema = printableProseSchema
  .max(MAX_QUESTION_ANSWER_LENGTH, defineSchemaMessage(MESSAGES.longAnswer))
  .default("");

const formSchema = z
  .object({
    name: printableLineSchema.regex(/\p{L}/u, defineSchemaMessage(MESSAGES.name)).prefault(""),
    registration: printableLineSchema
      .regex(/\p{Nd}/u, defineSchemaMessage(MESSAGES.registration))
      .prefault(""),
    text: printableProseSchema.default(""),
  })
  .catchall(answerSchema);

/** Reads the answer to any known question, because the letter may be corrected while the form is open. */
export function parseReplyForm(values: ReplyFormValues, fileCount: number): ParsedReplyForm {
  const { data, error } = formSchema.safeParse({
    name: values.name,
    registration: values.registration,
    text: values.text,
    ...Object.fromEntries(
      QUESTION_KEYS.map(getAnswerFieldName).map((name) => [name, values[name]]),
    ),
  });
  if (error) return { errors: toFieldErrors(error.issues) };

  const questionAnswers = QUESTION_KEYS.flatMap((question) => {
    const text = data[getAnswerFieldName(question)];
    return text ? [{ question, text }] : [];
  });
  if (!data.text && questionAnswers.length === 0 && fileCount === 0)
    return { errors: { text: MESSAGES.emptyReply } };

  const { name: senderName, registration: senderRegistration, text } = data;
  return { content: { senderName, senderRegistration, questionAnswers, text } };
}
