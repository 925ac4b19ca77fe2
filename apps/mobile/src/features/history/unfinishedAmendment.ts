import type { NoteAmendment } from "@rubrica/clinical/history";
import type { AppThunk } from "../../store/createStore";
import { createEntry, type OutboxContents } from "../../store/outboxEntries";
import { removeEntry } from "../../store/outboxSlice";
import { writeEntry } from "../sync/writeEntry";

/** A note has at most one unfinished amendment of each kind. */
export function getAmendmentEntryId(noteId: string, kind: NoteAmendment["kind"]): string {
  return `${noteId}.${kind}`;
}

/** Keeps an amendment on this phone as it is typed. Blank text removes it. */
export function holdAmendment(
  content: OutboxContents["amendment"],
  editorKey: string,
): AppThunk<void> {
  return (dispatch) => {
    const id = getAmendmentEntryId(content.noteId, content.amendment.kind);
    if (content.amendment.text.trim() === "") return void dispatch(removeEntry(id));
    const entry = createEntry("amendment", id, content);
    dispatch(writeEntry({ ...entry, isHeld: true, editorKeys: [editorKey] }));
  };
}
