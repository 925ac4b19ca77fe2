import type { AppThunk } from "../../store/createStore";
import type { OutboxEntry } from "../../store/outboxEntries";
import { putEntry } from "../../store/outboxSlice";

/** Stores `entry` as changed just now. Its time follows every other's, even if the clock went back. */
export function writeEntry(entry: OutboxEntry): AppThunk<void> {
  return (dispatch, getState) => {
    const laterTimes = Object.values(getState().outbox.entries).map(
      ({ writtenAt }) => Date.parse(writtenAt) + 1,
    );
    const writtenAt = new Date(Math.max(Date.now(), ...laterTimes)).toISOString();
    dispatch(putEntry({ ...entry, writtenAt, isDirty: true, rejection: null }));
  };
}
