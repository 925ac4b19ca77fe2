import type { Page } from "@rubrica/clinical/common";
import {
  MAX_TILE_COUNT,
  type DismissibleWorklistName,
  type WorklistCounts,
  type WorklistItem,
  type WorklistName,
} from "@rubrica/clinical/worklist";
import { DOCUMENT_LIST_TAG, WORKLIST_TAG } from "../../api/cacheTags";
import { addLoadTime, baseApi, cursorPagination, type WithLoadTime } from "../../store/baseApi";

type WorklistPage = Page<WorklistItem<WorklistName>>;
type DismissalChange = { name: DismissibleWorklistName; id: string; isDismissed: boolean };

export const { useGetWorklistCountsQuery, useListWorklistInfiniteQuery, useSetDismissedMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getWorklistCounts: build.query<WorklistCounts, void>({
        query: () => ({ url: "/worklist", params: { maxCount: MAX_TILE_COUNT } }),
        providesTags: [WORKLIST_TAG, DOCUMENT_LIST_TAG],
      }),
      listWorklist: build.infiniteQuery<WithLoadTime<WorklistPage>, WorklistName, string>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg: name, pageParam }) => ({
          url: `/worklist/${name}`,
          params: { cursor: pageParam || undefined },
        }),
        transformResponse: addLoadTime<WorklistPage>,
        providesTags: [WORKLIST_TAG, DOCUMENT_LIST_TAG],
      }),
      setDismissed: build.mutation<void, DismissalChange>({
        query: ({ name, id, isDismissed }) => ({
          url: `/worklist/${name}/${id}/${isDismissed ? "dismiss" : "restore"}`,
          method: "POST",
        }),
        invalidatesTags: [WORKLIST_TAG],
      }),
    }),
  });
