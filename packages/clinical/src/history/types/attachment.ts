import { z } from "zod";
import { answerLinkSchema } from "../../answers";
import { ATTACHMENT_TYPE_LABELS, attachmentSchema } from "../../attachments";
import { formatToothList, joinParts, type Language, type Localized } from "../../common";
import { defineEvent } from "../definition";

const UNCONFIRMED_SENDER_SUFFIX: Localized = {
  en: "from an unconfirmed sender",
  "pt-BR": "de remetente não confirmado",
};

const factsSchema = z.object({
  type: z.literal("attachment"),
  ...attachmentSchema.shape,
  ...answerLinkSchema.shape,
  /** True for the file of an accepted reply, whose `title` is the name that the sender gave. */
  isFromReply: z.boolean().optional(),
});
type AttachmentFacts = z.output<typeof factsSchema>;

function formatTypeLabel({ mediaType, isFromReply }: AttachmentFacts, language: Language): string {
  const typeLabel = ATTACHMENT_TYPE_LABELS[mediaType][language];
  return isFromReply ? `${typeLabel} ${UNCONFIRMED_SENDER_SUFFIX[language]}` : typeLabel;
}

/** Withdrawing a file deletes its event, so no reader has to hide one. */
export const attachmentDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "File", "pt-BR": "Arquivo" },
  section: "files",

  describe(file, language) {
    const { title, teeth } = file;
    const typeLabel = formatTypeLabel(file, language);
    const description = joinParts([typeLabel, formatToothList(teeth, language)], ": ");
    return title ? { label: title, summary: description } : { label: description, summary: "" };
  },

  buildLines(file, language) {
    const { title, teeth } = file;
    const typeLabel = formatTypeLabel(file, language);
    return {
      title: joinParts([typeLabel, formatToothList(teeth, language)], ", "),
      details: [title],
    };
  },
});

export const attachmentEntrySchema = attachmentDefinition.entrySchema;
export type AttachmentHistoryEntry = z.output<typeof attachmentEntrySchema>;
