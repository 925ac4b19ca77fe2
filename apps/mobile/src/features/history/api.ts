import {
  historyPageSchema,
  type AmendNoteRequest,
  type HistoryFilters,
  type HistoryPage,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import type { CacheTag } from "../../api/cacheTags";
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "../../store/baseApi";
import type { ResponseMeta } from "../../store/connectivitySlice";
import type { AppThunk, RootState } from "../../store/createStore";
import { recordWrite } from "../../store/recentWritesSlice";

/** Without `filters`, the first page also carries the patient's overview. */
type HistoryArguments = { patientId: string; filters?: HistoryFilters };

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

function parseHistoryPage(
  page: HistoryPage,
  meta: ResponseMeta | undefined,
): WithLoadTime<HistoryPage> {
  const items = historyPageSchema.shape.items.parse(page.items);
  return addLoadTime({ ...page, items }, meta);
}

const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<WithLoadTime<HistoryPage>, HistoryArguments, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { patientId, filters }, pageParam }) => ({
        url: `/patients/${patientId}/history`,
        params: pageParam
          ? { ...filters, cursor: pageParam }
          : (filters ?? { includeOverview: true }),
      }),
      transformResponse: parseHistoryPage,
      providesTags: listHistoryTags,
    }),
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

export const { useListHistoryInfiniteQuery, useGetNoteQuery, useAmendNoteMutation } = historyApi;

/** Reads the cached history without requesting it. */
export const useHistoryQueryState = historyApi.endpoints.listHistory.useInfiniteQueryState;

/** A timeline entry holds the whole note, so its screen opens at once, offline too. */
export function cacheNote(patientId: string, note: NoteHistoryEntry): AppThunk<void> {
  const arg = { patientId, noteId: note.id };
  return (dispatch) => {
    dispatch(historyApi.util.upsertQueryEntries([{ endpointName: "getNote", arg, value: note }]));
  };
}
