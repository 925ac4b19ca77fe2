import type { AmendNoteRequest, NoteHistoryEntry } from "@rubrica/clinical/history";
import { baseApi } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { listEntryWriteTags, listHistoryTags, onEntryWrite } from "../../store/entryWrites";

type NoteReference = { patientId: string; noteId: string };

function getNoteUrl({ patientId, noteId }: NoteReference): string {
  return `/patients/${patientId}/notes/${noteId}`;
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
      onQueryStarted: onEntryWrite,
      invalidatesTags: listEntryWriteTags,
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
