import type { RootState } from "../../store/createStore";
import type { OutboxItem } from "../../store/outboxItems";
import { selectClosedItems } from "../../store/outboxSelectors";

/** A note that was typed for this patient but not saved, unless its form is open. */
export function selectUnfinishedNote(
  state: RootState,
  patientId: string,
): OutboxItem<"note"> | undefined {
  return selectClosedItems(state)
    .filter((item) => item.kind === "note")
    .find((item) => item.isHeld && item.content.patientId === patientId);
}
