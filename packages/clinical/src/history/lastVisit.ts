import type { HistoryEntry } from "./entry";
import { isEnteredInError } from "./notes";
import type { NoteHistoryEntry } from "./types/note";

/** The newest note of a visit or a procedure that stands. `entries` must be newest first. */
export function findLastVisit(entries: HistoryEntry[]): NoteHistoryEntry | undefined {
  return entries
    .filter((entry) => entry.type === "note")
    .find((note) => note.category !== "call" && !isEnteredInError(note));
}
