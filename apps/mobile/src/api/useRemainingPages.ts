import { useEffect } from "react";

type InfiniteQuery = {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
};

/** While `isEnabled`, loads each next page until one fails. Offline, that reads every cached page. */
export function useRemainingPages(query: InfiniteQuery, isEnabled = true): void {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (isEnabled && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [isEnabled, currentData, hasNextPage, isFetching, error, fetchNextPage]);
}
