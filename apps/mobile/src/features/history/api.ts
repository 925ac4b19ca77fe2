import type {
  AmendNoteRequest,
  HistoryFilters,
  HistoryPage,
  NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { baseApi, cursorPagination } from "../../api/baseApi";
import type { AppThunk } from "../../store/createStore";

/** Without `filters`, the first page also carries the patient's overview. */
type HistoryArguments = { patientId: string; filters?: HistoryFilters };

type NoteReference = { patientId: string; noteId: string };

function getNoteUrl({ patientId, noteId }: NoteReference): string {
  return `/patients/${patientId}/notes/${noteId}`;
}

const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryArguments, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { patientId, filters }, pageParam }) => ({
        url: `/patients/${patientId}/history`,
        params: pageParam
          ? { ...filters, cursor: pageParam }
          : (filters ?? { includeOverview: true }),
      }),
      providesTags: ["History"],
    }),
    getNote: build.query<NoteHistoryEntry, NoteReference>({
      query: (reference) => ({ url: getNoteUrl(reference), skipOfflineCache: true }),
      providesTags: ["History"],
    }),
    amendNote: build.mutation<NoteHistoryEntry, NoteReference & { amendment: AmendNoteRequest }>({
      query: ({ amendment, ...reference }) => ({
        url: `${getNoteUrl(reference)}/amendments`,
        method: "POST",
        body: amendment,
      }),
      invalidatesTags: ["History"],
    }),
  }),
});

export const { useListHistoryInfiniteQuery, useGetNoteQuery, useAmendNoteMutation } = historyApi;

/** A timeline entry holds the whole note, so its screen opens at once, offline too. */
export function cacheNote(patientId: string, note: NoteHistoryEntry): AppThunk<void> {
  const arg = { patientId, noteId: note.id };
  return (dispatch) => {
    dispatch(historyApi.util.upsertQueryEntries([{ endpointName: "getNote", arg, value: note }]));
  };
}
