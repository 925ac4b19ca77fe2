import type { MeasurementHistoryEntry, NoteHistoryEntry } from "@rubrica/clinical/history";
import type { CacheTag } from "../api/cacheTags";
import type { AppDispatch } from "./createStore";
import { recordWrite } from "./recentWritesSlice";

type PatientArgument = { patientId: string };

type WriteLifecycle = {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: MeasurementHistoryEntry | NoteHistoryEntry }>;
};

export function listHistoryTags(
  _result: unknown,
  _error: unknown,
  { patientId }: PatientArgument,
): CacheTag[] {
  return [{ type: "History", id: patientId }];
}

/** For the `onQueryStarted` of a mutation that returns an entry: keeps the change visible offline. */
export function onEntryWrite(
  { patientId }: PatientArgument,
  lifecycle: WriteLifecycle,
): Promise<void> {
  return lifecycle.dispatch(async (dispatch, getState) => {
    const { token } = getState().session;
    // The caller of the mutation shows the error.
    const entry = (await lifecycle.queryFulfilled.catch(() => null))?.data;
    if (entry && token === getState().session.token)
      dispatch(recordWrite({ id: entry.id, patientId, row: { ...entry, patientId } }));
  });
}
