import type { EventHistoryEntry } from "@rubrica/clinical/history";
import { listEntryTags, type CacheTag } from "../api/cacheTags";
import type { AppDispatch } from "./createStore";
import { recordWrite, type RecordRow } from "./recentWritesSlice";

type PatientArgument = { patientId: string };

type WrittenEntry = Extract<EventHistoryEntry, Pick<RecordRow, "type">>;

type WriteLifecycle = {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: WrittenEntry }>;
};

export function listHistoryTags(
  _result: unknown,
  _error: unknown,
  { patientId }: PatientArgument,
): CacheTag[] {
  return [{ type: "History", id: patientId }];
}

/** For the `invalidatesTags` of a mutation that returns an entry which may be an answer. */
export function listEntryWriteTags(
  entry: { answersId?: string } | undefined,
  _error: unknown,
  { patientId }: PatientArgument,
): CacheTag[] {
  return listEntryTags(patientId, entry?.answersId);
}

/** Keeps an entry that the server has stored, for the lists that were cached before it. */
export function recordEntryWrite(
  patientId: string,
  entry: WrittenEntry,
): ReturnType<typeof recordWrite> {
  return recordWrite({ id: entry.id, patientId, row: { ...entry, patientId } });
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
    if (entry && token === getState().session.token) dispatch(recordEntryWrite(patientId, entry));
  });
}
