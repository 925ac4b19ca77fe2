import {
  historyPageSchema,
  type HistoryFilters,
  type HistoryPage,
} from "@rubrica/clinical/history";
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "./baseApi";
import type { ResponseMeta } from "./connectivitySlice";

/** Without `filters`, the first page also carries the patient's overview. */
type HistoryArguments = { patientId: string; filters?: HistoryFilters };

function parseHistoryPage(
  page: HistoryPage,
  meta: ResponseMeta | undefined,
): WithLoadTime<HistoryPage> {
  const items = historyPageSchema.shape.items.parse(page.items);
  return addLoadTime({ ...page, items }, meta);
}

/** In the store, because several features read their part of the overview from this one request. */
const historyQueryApi = baseApi.injectEndpoints({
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
      providesTags: (_pages, _error, { patientId }) => [{ type: "History", id: patientId }],
    }),
  }),
});

export const { useListHistoryInfiniteQuery } = historyQueryApi;

/** Reads the cached history without requesting it. */
export const useHistoryQueryState = historyQueryApi.endpoints.listHistory.useInfiniteQueryState;
