import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  applyConditionAmendments,
  filterHistoryEntries,
  type HistoryEntry,
  type HistoryFilters,
} from "@rubrica/clinical/history";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { useListHistoryInfiniteQuery } from "../../../store/historyQuery";
import { useIsOffline } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";

/** For a patient who is not on the server yet, and so has nothing to load. */
const EMPTY_QUERY: PagedQuery = {
  currentData: [],
  isFetching: false,
  hasNextPage: false,
  fetchNextPage: () => {},
  refetch: () => {},
};

/** The server searches more text than a row holds, so `serverMatches` stand. */
function filterMergedEntries(
  entries: HistoryEntry[],
  filters: HistoryFilters,
  serverMatches: HistoryEntry[],
): HistoryEntry[] {
  const matches = [...serverMatches, ...filterHistoryEntries(entries, filters)];
  const matchingIds = new Set(matches.map(({ id }) => id));
  return entries.filter(({ id }) => matchingIds.has(id));
}

type Timeline = { entries: HistoryEntry[]; query: PagedQuery };

/** Stored entries with this phone's later changes. Offline, `filters` apply to the cached pages. */
export function useTimeline(patientId: string, filters: HistoryFilters | undefined): Timeline {
  const isOffline = useIsOffline();
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const serverFilters = isOffline ? undefined : filters;
  const query = useListHistoryInfiniteQuery(
    isLocalOnly ? skipToken : { patientId, filters: serverFilters },
    // `usePatientOverview` keeps the unfiltered history fresh.
    { refetchOnMountOrArgChange: serverFilters !== undefined },
  );
  const pages = query.currentData?.pages;
  const changes = useRowChanges(pages?.[0]?.loadedAt, patientId);

  const listedEntries = pages?.flatMap((page) => page.items) ?? [];
  const mergedEntries = applyConditionAmendments(
    mergeDatedRows<HistoryEntry>(listedEntries, changes),
  );
  const entries = filters
    ? filterMergedEntries(mergedEntries, filters, isOffline ? [] : listedEntries)
    : mergedEntries;

  return { entries, query: isLocalOnly ? EMPTY_QUERY : query };
}
