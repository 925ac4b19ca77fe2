import {
  historyPageSchema,
  NOTE_CATEGORY_LABELS,
  type HistoryPage,
} from "@rubrica/clinical/history";
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "../../store/baseApi";

export const { useListProcedureNotesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The stored search text has the label in every language, so one query serves both. The search
     * also returns other notes that hold the word.
     */
    listProcedureNotes: build.infiniteQuery<WithLoadTime<HistoryPage>, string, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/patients/${patientId}/history`,
        params: {
          type: "note",
          q: NOTE_CATEGORY_LABELS.procedure.en,
          cursor: pageParam || undefined,
        },
      }),
      transformResponse: (page, meta) => addLoadTime(historyPageSchema.parse(page), meta),
      providesTags: (_result, _error, patientId) => [{ type: "History", id: patientId }],
    }),
  }),
});
