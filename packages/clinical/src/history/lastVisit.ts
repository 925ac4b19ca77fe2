import type { HistoryEntry } from "./entry";
import { isEnteredInError } from "./notes";
import type { NoteHistoryEntry } from "./types/note";

/**
 * The newest note of a visit or a procedure that stands. Within a day, a typed note precedes those
 * that a plan's ticks wrote. `entries` must be newest first.
 */
export function findLastVisit(entries: HistoryEntry[]): NoteHistoryEntry | undefined {
  const notes = entries
    .filter((entry) => entry.type === "note")
    .filter((note) => ["visit", "procedure"].includes(note.category) && !isEnteredInError(note));
  const [newestNote] = notes;
  return notes.find(({ date, planRow }) => date === newestNote?.date && !planRow) ?? newestNote;
}
