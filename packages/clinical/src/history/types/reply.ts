import { z } from "zod";
import { answerLinkSchema } from "../../answers";
import { isolateDirection, joinParts, type Language, type Localized } from "../../common";
import { describeQuestion, replyContentSchema } from "../../replies";
import { defineEvent } from "../definition";

const ENGLISH_WORDING = {
  formatTitle: (name: string) => `Reply from ${name}`,
  formatSender: (registration: string) =>
    `Unconfirmed sender, who gave the council number ${registration}.`,
  formatFileCount: (count: number) => (count === 1 ? "1 file" : `${count} files`),
  withdrawn: "Entry withdrawn",
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    formatTitle: (name) => `Resposta de ${name}`,
    formatSender: (registration) =>
      `Remetente não confirmado, que informou o registro ${registration}.`,
    formatFileCount: (count) => (count === 1 ? "1 arquivo" : `${count} arquivos`),
    withdrawn: "Registro retirado",
  },
};

const factsSchema = z.object({
  type: z.literal("reply"),
  ...replyContentSchema.shape,
  ...answerLinkSchema.shape,
  /** Each file is an attachment with its own entry. */
  fileCount: z.int(),
  /** Holds one mark once the reply is entered in error. */
  amendments: z.array(z.object({ kind: z.literal("error"), date: z.iso.date() })),
});
type ReplyFacts = z.output<typeof factsSchema>;

function formatTitle({ senderName }: ReplyFacts, language: Language): string {
  return WORDING[language].formatTitle(isolateDirection(senderName));
}

function listContentLines(reply: ReplyFacts, language: Language): string[] {
  const answerLines = reply.questionAnswers.map(
    ({ question, text }) => `${describeQuestion(question, language).label}: ${text}`,
  );
  const fileLine = reply.fileCount > 0 ? WORDING[language].formatFileCount(reply.fileCount) : "";
  return [...answerLines, reply.text, fileLine];
}

function isMarkedAsError({ amendments }: ReplyFacts): boolean {
  return amendments.length > 0;
}

/** A colleague's reply from a letter's public form, once the professional has accepted it. */
export const replyDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "Reply", "pt-BR": "Resposta" },
  section: "notes",

  describe: (reply, language) => ({
    label: formatTitle(reply, language),
    summary: joinParts(listContentLines(reply, language)),
  }),

  buildLines(reply, language) {
    const wording = WORDING[language];
    // The reply may be forged, or about another patient.
    if (isMarkedAsError(reply)) return { title: wording.withdrawn, details: [] };
    return {
      title: formatTitle(reply, language),
      details: [
        wording.formatSender(reply.senderRegistration),
        ...listContentLines(reply, language),
      ],
    };
  },

  listSearchTexts: ({ senderRegistration }) => [senderRegistration],

  isVoid: isMarkedAsError,
});
