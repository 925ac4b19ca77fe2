import type { RootState } from "../../store/createStore";
import type { OutboxEntry } from "../../store/outboxEntries";
import { selectClosedEntries } from "../sync/rowChanges";

/** A note that was typed for this patient but not saved, unless its form is open. */
export function selectUnfinishedNote(
  state: RootState,
  patientId: string,
): OutboxEntry<"note"> | undefined {
  return selectClosedEntries(state)
    .filter((entry) => entry.kind === "note")
    .find((entry) => entry.isHeld && entry.content.patientId === patientId);
}
