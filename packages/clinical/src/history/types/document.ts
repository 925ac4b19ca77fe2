import { z } from "zod";
import { describeDocumentRow, describeRowForOthers, documentListItemSchema } from "../../documents";
import { baseEntrySchema, type EntryDefinition } from "../definition";

export const documentEntrySchema = documentListItemSchema
  .pick({
    type: true,
    kind: true,
    status: true,
    facts: true,
    conflictCopyAt: true,
    sendProblem: true,
  })
  .extend({ ...baseEntrySchema.shape, cancelReason: z.string().nullable() });
export type DocumentHistoryEntry = z.output<typeof documentEntrySchema>;

export const documentDefinition: EntryDefinition<DocumentHistoryEntry> = {
  describe: describeDocumentRow,

  buildLines(entry, language) {
    const { label, summary } = describeRowForOthers(entry, language);
    return { title: label, details: [summary] };
  },

  isVoid: ({ status }) => status === "draft" || status === "cancelled",
};
