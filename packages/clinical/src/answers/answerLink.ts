import { z } from "zod";
import { formatLongDate, type Language, type Localized } from "../common";
import { describeDocumentFacts, documentFactsSchema } from "../documents";

const WORDING: Localized<{ request: string; formatLink: (label: string, date: string) => string }> =
  {
    en: { request: "Request", formatLink: (label, date) => `In answer to: ${label}, ${date}` },
    "pt-BR": {
      request: "Pedido",
      formatLink: (label, date) => `Em resposta a: ${label}, ${date}`,
    },
  };

const answeredRequestSchema = z.object({
  date: z.iso.date(),
  facts: documentFactsSchema.optional(),
});
export type AnsweredRequest = z.output<typeof answeredRequestSchema>;

/** The facts that make a history entry the answer to a request. Spread `shape` into its facts. */
export const answerLinkSchema = z.object({
  /** The version of the request that was answered, which a correction may have replaced since. */
  answersId: z.uuid().optional(),
  /** A copy of that document's date and facts, so that a row names it without reading it. */
  answeredRequest: answeredRequestSchema.optional(),
});
export type AnswerLink = z.output<typeof answerLinkSchema>;

/** Such as "Referral: Cardiology". */
export function formatRequestLabel({ facts }: AnsweredRequest, language: Language): string {
  return facts ? describeDocumentFacts(facts, language).label : WORDING[language].request;
}

/** Such as "In answer to: Referral: Cardiology, 3 March 2027". */
export function formatAnswerLink(request: AnsweredRequest, language: Language): string {
  const label = formatRequestLabel(request, language);
  return WORDING[language].formatLink(label, formatLongDate(request.date, language));
}
