import { z } from "zod";
import type { CalendarDate, Language, Localized } from "../../common";
import { baseEntrySchema, type EntryDefinition } from "../definition";

const UNREADABLE_LABEL: Localized = {
  en: "Entry that cannot be read",
  "pt-BR": "Registro que não pôde ser lido",
};

/** Parses any entry, such as one from a later release, down to the fields that every entry has. */
export const unknownEntrySchema = baseEntrySchema.extend({
  type: z.literal("unknown").catch("unknown"),
});
export type UnknownHistoryEntry = z.output<typeof unknownEntrySchema>;

/** Stands for a stored event whose facts cannot be parsed, so that the gap is visible. */
export function buildUnknownEntry(
  id: string,
  date: CalendarDate,
  language: Language,
): UnknownHistoryEntry {
  return { id, date, type: "unknown", label: UNREADABLE_LABEL[language], summary: "" };
}

export const unknownDefinition: EntryDefinition<UnknownHistoryEntry> = {
  describe: ({ label, summary }) => ({ label, summary }),
  buildLines: (_entry, language) => ({ title: UNREADABLE_LABEL[language], details: [] }),
  // It may have been withdrawn, in a field that this release cannot read.
  isVoid: () => true,
};
