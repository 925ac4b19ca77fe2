import type { RootState } from "../../store/createStore";
import type { OutboxItem } from "../../store/outboxItems";
import { selectClosedItems } from "../../store/outboxSelectors";

type VisitOrNote = OutboxItem<"visit" | "note">;

export function getItemAnswersId(item: VisitOrNote): string | undefined {
  return item.kind === "visit" ? item.content.visit.answersId : item.content.note.answersId;
}

/**
 * What was typed in this patient's visit and answer forms but not saved, unless the form is open.
 * An earlier release kept a visit as a held note.
 */
export function selectUnfinishedNotes(state: RootState, patientId: string): VisitOrNote[] {
  return selectClosedItems(state)
    .filter((item) => item.kind === "visit" || item.kind === "note")
    .filter((item) => item.isHeld && item.content.patientId === patientId);
}

/** The unfinished answer to `answersId`, or without it the unfinished visit. */
export function selectUnfinishedNote(
  state: RootState,
  patientId: string,
  answersId?: string,
): VisitOrNote | undefined {
  return selectUnfinishedNotes(state, patientId).find(
    (item) => getItemAnswersId(item) === answersId,
  );
}
