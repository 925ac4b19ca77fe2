import type { AmendNoteRequest, NoteHistoryEntry } from "@rubrica/clinical/history";
import type { CacheTag } from "../../api/cacheTags";
import { baseApi } from "../../store/baseApi";
import type { AppThunk, RootState } from "../../store/createStore";
import { recordWrite } from "../../store/recentWritesSlice";

type NoteReference = { patientId: string; noteId: string };

function getNoteUrl({ patientId, noteId }: NoteReference): string {
  return `/patients/${patientId}/notes/${noteId}`;
}

function listHistoryTags(
  _result: unknown,
  _error: unknown,
  { patientId }: { patientId: string },
): CacheTag[] {
  return [{ type: "History", id: patientId }];
}

const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNote: build.query<NoteHistoryEntry, NoteReference>({
      query: (reference) => ({ url: getNoteUrl(reference), skipOfflineCache: true }),
      providesTags: listHistoryTags,
    }),
    amendNote: build.mutation<NoteHistoryEntry, NoteReference & { amendment: AmendNoteRequest }>({
      query: ({ amendment, ...reference }) => ({
        url: `${getNoteUrl(reference)}/amendments`,
        method: "POST",
        body: amendment,
      }),
      async onQueryStarted({ patientId }, { dispatch, getState, queryFulfilled }) {
        const { token } = (getState() as RootState).session;
        // The form shows the error.
        const note = (await queryFulfilled.catch(() => null))?.data;
        if (note && token === (getState() as RootState).session.token)
          dispatch(recordWrite({ id: note.id, patientId, row: { ...note, patientId } }));
      },
      invalidatesTags: listHistoryTags,
    }),
  }),
});

export const { useGetNoteQuery, useAmendNoteMutation } = historyApi;

/** A timeline entry holds the whole note, so its screen opens at once, offline too. */
export function cacheNote(patientId: string, note: NoteHistoryEntry): AppThunk<void> {
  const arg = { patientId, noteId: note.id };
  return (dispatch) => {
    dispatch(historyApi.util.upsertQueryEntries([{ endpointName: "getNote", arg, value: note }]));
  };
}
