import type { RootState } from "../../store/createStore";
import type { OutboxItem } from "../../store/outboxItems";
import { selectClosedItems } from "../../store/outboxSelectors";

/**
 * What was typed in this patient's visit form but not saved, unless the form is open. An earlier
 * release kept it as a held note.
 */
export function selectUnfinishedNote(
  state: RootState,
  patientId: string,
): OutboxItem<"visit" | "note"> | undefined {
  return selectClosedItems(state)
    .filter((item) => item.kind === "visit" || item.kind === "note")
    .find((item) => item.isHeld && item.content.patientId === patientId);
}
