import { z } from "zod";
import {
  answersIdSchema,
  calendarDateSchema,
  defineSchemaMessage,
  idSchema,
  proseSchema,
  timestampSchema,
  toothSchema,
  type CalendarDate,
  type Language,
  type Localized,
} from "../common";
import type { PlanRowReference } from "../dentistry";
import { findLifetimeDateError } from "../patients";

const MESSAGES = {
  category: {
    en: "Choose visit, call, procedure or answer.",
    "pt-BR": "Escolha consulta, ligação, procedimento ou resposta.",
  },
  emptyNote: { en: "Write the note.", "pt-BR": "Escreva a anotação." },
  emptyAmendment: { en: "Fill in this field.", "pt-BR": "Preencha este campo." },
  futureDate: {
    en: "A note cannot be dated in the future.",
    "pt-BR": "A anotação não pode ter data futura.",
  },
  untick: {
    en: "Unticked in the treatment plan.",
    "pt-BR": "Procedimento desmarcado no plano de tratamento.",
  },
} satisfies Record<string, Localized>;

export const noteCategorySchema = z.enum(["visit", "call", "procedure", "answer"], {
  error: defineSchemaMessage(MESSAGES.category),
});
type NoteCategory = z.infer<typeof noteCategorySchema>;

export const NOTE_CATEGORY_LABELS: Record<NoteCategory, Localized> = {
  visit: { en: "Visit", "pt-BR": "Consulta" },
  call: { en: "Call", "pt-BR": "Ligação" },
  procedure: { en: "Procedure", "pt-BR": "Procedimento" },
  answer: { en: "Answer", "pt-BR": "Resposta" },
};

function isFilled(text: string): boolean {
  return text.trim() !== "";
}

export const createNoteSchema = z.object({
  id: idSchema,
  category: noteCategorySchema,
  date: calendarDateSchema,
  text: proseSchema.refine(isFilled, defineSchemaMessage(MESSAGES.emptyNote)),
  teeth: z
    .array(toothSchema)
    .overwrite((teeth) => [...new Set(teeth)].sort())
    .default([]),
  /** For a note written offline. It orders the notes of one day, and defaults to the present. */
  writtenAt: timestampSchema.optional(),
  answersId: answersIdSchema,
});
export type CreateNoteRequest = z.output<typeof createNoteSchema>;

/** A tick of a treatment plan's row is a note with two more facts. */
export type NoteContent = CreateNoteRequest & {
  planRow?: PlanRowReference;
  isExtraction?: boolean;
};

/** The only two ways to correct a saved note. For "error", `text` is the reason. */
export const amendNoteSchema = z.object({
  id: idSchema,
  kind: z.enum(["addendum", "error"]),
  text: proseSchema.refine(isFilled, defineSchemaMessage(MESSAGES.emptyAmendment)),
});
export type AmendNoteRequest = z.output<typeof amendNoteSchema>;

/** Stored text is read as it is: an earlier release accepted text that `proseSchema` refuses. */
export const noteAmendmentSchema = amendNoteSchema.extend({
  text: z.string(),
  date: z.iso.date(),
  /** True when undoing a plan's tick withdrew the note. `text` is then empty. */
  isUntick: z.boolean().optional(),
});
export type NoteAmendment = z.output<typeof noteAmendmentSchema>;

export function buildUntickAmendment(id: string): Omit<NoteAmendment, "date"> {
  return { id, kind: "error", text: "", isUntick: true };
}

export function describeAmendment({ text, isUntick }: NoteAmendment, language: Language): string {
  return isUntick ? MESSAGES.untick[language] : text;
}

export function isEnteredInError(note: { amendments: NoteAmendment[] }): boolean {
  return note.amendments.some((amendment) => amendment.kind === "error");
}

export function findNoteDateError(
  date: CalendarDate,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): Localized | null {
  return findLifetimeDateError(date, limits, MESSAGES.futureDate);
}
