import { createApi } from "@reduxjs/toolkit/query/react";
import type { Page } from "@rubrica/clinical/common";
import { sendApiRequest } from "./baseQuery";

export const CACHE_TAGS = [
  "Profile",
  "Patients",
  "Documents",
  "History",
  "Medicines",
  "Templates",
  "Protocols",
] as const;

/** Each feature adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: CACHE_TAGS,
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for a keyset-paged list. */
export const cursorPagination = {
  initialPageParam: "",
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
