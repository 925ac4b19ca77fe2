import { z } from "zod";
import { calendarDateSchema, idSchema, proseSchema, toothSchema } from "../common";

export const noteCategorySchema = z.enum(["visit", "call", "procedure"]);
export type NoteCategory = z.infer<typeof noteCategorySchema>;

export const createNoteSchema = z.object({
  id: idSchema,
  category: noteCategorySchema,
  date: calendarDateSchema,
  text: proseSchema.refine((text) => text.trim() !== "", "Write the note."),
  teeth: z.array(toothSchema).max(52).default([]),
});
export type CreateNoteRequest = z.output<typeof createNoteSchema>;
