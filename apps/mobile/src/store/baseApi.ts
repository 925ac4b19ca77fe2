import { createApi } from "@reduxjs/toolkit/query/react";
import type { Page } from "@rubrica/clinical/common";
import { CACHE_TAGS, LANGUAGE_TAG } from "../api/cacheTags";
import { sendApiRequest } from "./baseQuery";
import type { ResponseMeta } from "./connectivitySlice";

/** Each feature adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [...CACHE_TAGS, LANGUAGE_TAG],
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Keeps a one-off request's result out of the store. */
export const UNTRACKED = { track: false };

/** `infiniteQueryOptions` for a keyset-paged list. */
export const cursorPagination = {
  initialPageParam: "",
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

export type WithLoadTime<Data> = Data & Pick<ResponseMeta, "loadedAt">;

/** `transformResponse` for a list into which this phone's later writes are merged. */
export function addLoadTime<Data>(data: Data, meta: ResponseMeta | undefined): WithLoadTime<Data> {
  return { ...data, loadedAt: meta?.loadedAt ?? 0 };
}
