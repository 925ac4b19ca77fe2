import type { z } from "zod";
import { baseEntrySchema, type EntryDefinition } from "../definition";

/** An entry from a later server, of which this release can read only what every entry has. */
export const unknownEntrySchema = baseEntrySchema.transform((entry) => ({
  ...entry,
  type: "unknown" as const,
}));
export type UnknownHistoryEntry = z.output<typeof unknownEntrySchema>;

export const unknownDefinition: EntryDefinition<UnknownHistoryEntry> = {
  describe: ({ label, summary }) => ({ label, summary }),
  buildLines: ({ label, summary }) => ({ title: label, details: [summary] }),
  // It may have been withdrawn, in a field that this release cannot read.
  isVoid: () => true,
};
