import type { AppThunk } from "./createStore";
import type { OutboxItem } from "./outboxItems";
import { putItem } from "./outboxSlice";

/** Stores `item` as changed just now. Its time follows every other's, even if the clock went back. */
export function writeItem(item: OutboxItem): AppThunk<void> {
  return (dispatch, getState) => {
    const laterTimes = Object.values(getState().outbox.items).map(
      ({ writtenAt }) => Date.parse(writtenAt) + 1,
    );
    const writtenAt = new Date(Math.max(Date.now(), ...laterTimes)).toISOString();
    dispatch(putItem({ ...item, writtenAt, isDirty: true, rejection: null }));
  };
}
