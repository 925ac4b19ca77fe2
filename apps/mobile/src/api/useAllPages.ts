import type { Page } from "@rubrica/clinical/common";
import { useRemainingPages } from "./useRemainingPages";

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
  const { currentData, hasNextPage } = query;
  useRemainingPages(query);

  const items = currentData?.pages.flatMap((page) => page.items) ?? [];
  return { items, isComplete: currentData !== undefined && !hasNextPage };
}
