import { z } from "zod";
import { formatLongDate, type Language, type Localized } from "../common";
import { describeDocumentFacts, documentFactsSchema } from "../documents";

const ENGLISH_WORDING = {
  request: "Request",
  exam: "In answer to the exam request of",
  referral: "In answer to the referral of",
  consultation: "In answer to the consultation request of",
  unknown: "In answer to the request of",
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    request: "Pedido",
    exam: "Em resposta ao pedido de exames de",
    referral: "Em resposta ao encaminhamento de",
    consultation: "Em resposta à solicitação de parecer de",
    unknown: "Em resposta ao pedido de",
  },
};

const answeredRequestSchema = z.object({
  date: z.iso.date(),
  facts: documentFactsSchema.optional(),
});
type AnsweredRequest = z.output<typeof answeredRequestSchema>;

/** The facts that make a history entry the answer to a request. Spread `shape` into its facts. */
export const answerLinkSchema = z.object({
  /** The version of the request that was answered, which a correction may have replaced since. */
  answersId: z.uuid().optional(),
  /** A copy of that document's date and facts, so that a row names it without reading it. */
  answeredRequest: answeredRequestSchema.optional(),
});
export type AnswerLink = z.output<typeof answerLinkSchema>;

/** The request's label in a list, such as "Referral: Cardiology". */
export function formatRequestLabel({ facts }: AnsweredRequest, language: Language): string {
  return facts ? describeDocumentFacts(facts, language).label : WORDING[language].request;
}

function getWordingKey({ facts }: AnsweredRequest): keyof typeof ENGLISH_WORDING {
  if (facts?.type === "exam") return "exam";
  if (facts?.type !== "other") return "unknown";
  return facts.kind === "referral" ? "referral" : "consultation";
}

/**
 * For an export, such as "In answer to the referral of 3 March 2027". It holds no typed
 * text, because an export withholds that of a request that was cancelled later.
 */
export function formatAnswerLink(request: AnsweredRequest, language: Language): string {
  return `${WORDING[language][getWordingKey(request)]} ${formatLongDate(request.date, language)}`;
}
