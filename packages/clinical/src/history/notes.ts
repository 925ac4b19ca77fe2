import { z } from "zod";
import {
  calendarDateSchema,
  idSchema,
  proseSchema,
  timestampSchema,
  toothSchema,
  type CalendarDate,
} from "../common";

export const noteCategorySchema = z.enum(["visit", "call", "procedure"], {
  error: "Choose visit, call or procedure.",
});
export type NoteCategory = z.infer<typeof noteCategorySchema>;

export const NOTE_CATEGORY_LABELS: Record<NoteCategory, string> = {
  visit: "Visit",
  call: "Call",
  procedure: "Procedure",
};

export const createNoteSchema = z.object({
  id: idSchema,
  category: noteCategorySchema,
  date: calendarDateSchema,
  text: proseSchema.refine((text) => text.trim() !== "", "Write the note."),
  teeth: z
    .array(toothSchema)
    .overwrite((teeth) => [...new Set(teeth)].sort())
    .default([]),
  /** For a note written offline. It orders the notes of one day, and defaults to the present. */
  writtenAt: timestampSchema.optional(),
});
export type CreateNoteRequest = z.output<typeof createNoteSchema>;

/** The only two ways to correct a saved note. For "error", `text` is the reason. */
export const amendNoteSchema = z.object({
  id: idSchema,
  kind: z.enum(["addendum", "error"]),
  text: proseSchema.refine((text) => text.trim() !== "", "Fill in this field."),
});
export type AmendNoteRequest = z.output<typeof amendNoteSchema>;

export const noteAmendmentSchema = amendNoteSchema.extend({ date: z.iso.date() });
export type NoteAmendment = z.output<typeof noteAmendmentSchema>;

export function isEnteredInError(note: { amendments: NoteAmendment[] }): boolean {
  return note.amendments.some((amendment) => amendment.kind === "error");
}

export function findNoteDateError(
  date: CalendarDate,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): string | null {
  if (date > limits.today) return "A note cannot be dated in the future.";
  return date < limits.birthDate ? "This date is before the patient was born." : null;
}
