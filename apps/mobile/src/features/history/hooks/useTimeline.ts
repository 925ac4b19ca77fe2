import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  filterHistoryEntries,
  type HistoryEntry,
  type HistoryFilters,
} from "@rubrica/clinical/history";
import { useMemo } from "react";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { useIsOffline } from "../../../store/hooks";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useIsLocalOnlyPatient } from "../../patients/hooks/useLocalPatient";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { useListHistoryInfiniteQuery } from "../api";

/** For a patient who is not on the server yet, and so has nothing to load. */
const EMPTY_QUERY: PagedQuery = {
  currentData: [],
  isFetching: false,
  hasNextPage: false,
  fetchNextPage: () => {},
  refetch: () => {},
};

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

  const entries = useMemo(() => {
    const listedEntries = pages?.flatMap((page) => page.items) ?? [];
    const mergedEntries = mergeDatedRows<HistoryEntry>(listedEntries, changes);
    if (!filters) return mergedEntries;
    // The server searches more text than a row holds, so its matches stand.
    const matches = [
      ...(isOffline ? [] : listedEntries),
      ...filterHistoryEntries(mergedEntries, filters),
    ];
    const matchingIds = new Set(matches.map(({ id }) => id));
    return mergedEntries.filter(({ id }) => matchingIds.has(id));
  }, [pages, filters, changes, isOffline]);

  return { entries, query: isLocalOnly ? EMPTY_QUERY : query };
}
