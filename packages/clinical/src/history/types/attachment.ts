import { z } from "zod";
import { answerLinkSchema } from "../../answers";
import { ATTACHMENT_TYPE_LABELS, attachmentSchema } from "../../attachments";
import { formatToothList, joinParts } from "../../common";
import { defineEvent } from "../definition";

/** Withdrawing a file deletes its event, so no reader has to hide one. */
export const attachmentDefinition = defineEvent({
  factsSchema: z.object({
    type: z.literal("attachment"),
    ...attachmentSchema.shape,
    ...answerLinkSchema.shape,
  }),
  filterLabel: { en: "File", "pt-BR": "Arquivo" },
  section: "files",

  describe({ title, teeth, mediaType }, language) {
    const typeLabel = ATTACHMENT_TYPE_LABELS[mediaType][language];
    const description = joinParts([typeLabel, formatToothList(teeth, language)], ": ");
    return title ? { label: title, summary: description } : { label: description, summary: "" };
  },

  buildLines({ title, teeth, mediaType }, language) {
    const typeLabel = ATTACHMENT_TYPE_LABELS[mediaType][language];
    return {
      title: joinParts([typeLabel, formatToothList(teeth, language)], ", "),
      details: [title],
    };
  },
});

export const attachmentEntrySchema = attachmentDefinition.entrySchema;
export type AttachmentHistoryEntry = z.output<typeof attachmentEntrySchema>;
