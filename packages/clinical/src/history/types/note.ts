import { z } from "zod";
import { answerLinkSchema } from "../../answers";
import {
  formatLongDate,
  formatToothList,
  joinParts,
  timestampSchema,
  type CalendarDate,
  type Language,
  type Localized,
} from "../../common";
import { planRowReferenceSchema } from "../../dentistry";
import { defineEvent } from "../definition";
import {
  isEnteredInError,
  NOTE_CATEGORY_LABELS,
  noteAmendmentSchema,
  noteCategorySchema,
  type NoteContent,
} from "../notes";

const WORDING: Localized<Record<"addendum" | "extraction" | "withdrawn", string>> = {
  en: { addendum: "Addendum", extraction: "Extraction", withdrawn: "Entry withdrawn" },
  "pt-BR": { addendum: "Adendo", extraction: "Extração", withdrawn: "Registro retirado" },
};

const factsSchema = z.object({
  type: z.literal("note"),
  category: noteCategorySchema,
  /** The whole text as it was typed, which is also the entry's summary. */
  summary: z.string(),
  teeth: z.array(z.string()),
  /** The day on which the server stored the note; later than `date` for a backdated note. */
  recordedDate: z.iso.date(),
  /** Absent from the notes of the first release. */
  writtenAt: timestampSchema.optional(),
  /** Set when ticking a row of a treatment plan wrote the note. */
  planRow: planRowReferenceSchema.optional(),
  /** True when the dentist confirmed, at that tick, that `teeth` were extracted. */
  isExtraction: z.boolean().optional(),
  /** Oldest first. */
  amendments: z.array(noteAmendmentSchema),
  ...answerLinkSchema.shape,
});
type NoteFacts = z.output<typeof factsSchema>;

export function buildNoteFacts(
  { category, text, teeth, writtenAt, planRow, isExtraction }: Omit<NoteContent, "id" | "date">,
  recordedDate: CalendarDate,
): NoteFacts {
  return {
    type: "note",
    category,
    summary: text,
    teeth,
    recordedDate,
    writtenAt,
    planRow,
    isExtraction,
    amendments: [],
  };
}

function formatTitle(
  { category, teeth, isExtraction }: NoteFacts,
  language: Language,
  separator: string,
): string {
  const site = formatToothList(teeth, language);
  const name = isExtraction
    ? WORDING[language].extraction
    : NOTE_CATEGORY_LABELS[category][language];
  return joinParts([name, site], separator);
}

export const noteDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "Note", "pt-BR": "Anotação" },
  section: "notes",

  describe: (note, language) => ({
    label: formatTitle(note, language, ": "),
    summary: note.summary,
  }),

  buildLines(note, language) {
    const wording = WORDING[language];
    // The note may be another patient's, and the reason for withdrawing it may name them.
    if (isEnteredInError(note)) return { title: wording.withdrawn, details: [] };

    const addenda = note.amendments.map(
      ({ date, text }) => `${wording.addendum}, ${formatLongDate(date, language)}: ${text}`,
    );
    return { title: formatTitle(note, language, ", "), details: [note.summary, ...addenda] };
  },

  listSearchTexts: ({ amendments }) => amendments.map(({ text }) => text),

  isVoid: isEnteredInError,
});

export const noteEntrySchema = noteDefinition.entrySchema;
export type NoteHistoryEntry = z.output<typeof noteEntrySchema>;
