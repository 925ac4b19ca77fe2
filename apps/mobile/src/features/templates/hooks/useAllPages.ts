import type { Page } from "@rubrica/clinical/common";
import { useEffect, useMemo } from "react";

export type ListQuery<Item> = {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

/** Loads every page of `query`. `items` holds the pages that have arrived. */
export function useAllPages<Item>(query: ListQuery<Item>): { items: Item[]; isComplete: boolean } {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [currentData, hasNextPage, isFetching, error, fetchNextPage]);

  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? [],
    [currentData],
  );
  return { items, isComplete: currentData !== undefined && !hasNextPage };
}
