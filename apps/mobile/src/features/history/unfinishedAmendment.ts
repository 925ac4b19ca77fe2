import type { NoteAmendment } from "@rubrica/clinical/history";
import type { AppThunk } from "../../store/createStore";
import { createItem, type OutboxContents } from "../../store/outboxItems";
import { removeItem } from "../../store/outboxSlice";
import { writeItem } from "../../store/writeItem";

/** A note has at most one unfinished amendment of each kind. */
export function getAmendmentItemId(noteId: string, kind: NoteAmendment["kind"]): string {
  return `${noteId}.${kind}`;
}

/** Keeps an amendment on this phone as it is typed. Blank text removes it. */
export function holdAmendment(
  content: OutboxContents["amendment"],
  editorKey: string,
): AppThunk<void> {
  return (dispatch) => {
    const id = getAmendmentItemId(content.noteId, content.amendment.kind);
    if (content.amendment.text.trim() === "") return void dispatch(removeItem(id));
    const item = createItem("amendment", id, content);
    dispatch(writeItem({ ...item, isHeld: true, editorKeys: [editorKey] }));
  };
}
