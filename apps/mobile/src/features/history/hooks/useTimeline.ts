import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  filterHistoryEntries,
  type HistoryEntry,
  type HistoryFilters,
} from "@rubrica/clinical/history";
import { useMemo } from "react";
import type { PagedQuery } from "../../../components/PagedList";
import { useIsOffline } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../patients/hooks/useLocalPatient";
import { useListHistoryInfiniteQuery } from "../api";
import { mergeUnsyncedWork } from "../mergeUnsyncedWork";
import { useUnsyncedWork } from "./useUnsyncedWork";

/** For a patient who is not on the server yet, and so has nothing to load. */
const EMPTY_QUERY: PagedQuery = {
  currentData: [],
  isFetching: false,
  hasNextPage: false,
  fetchNextPage: () => {},
  refetch: () => {},
};

type Timeline = { entries: HistoryEntry[]; query: PagedQuery };

/** Stored entries plus unsynced drafts and notes. Offline, `filters` apply to the cached pages. */
export function useTimeline(patientId: string, filters: HistoryFilters | undefined): Timeline {
  const isOffline = useIsOffline();
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const unsyncedWork = useUnsyncedWork(patientId);
  const serverFilters = isOffline ? undefined : filters;
  const query = useListHistoryInfiniteQuery(
    isLocalOnly ? skipToken : { patientId, filters: serverFilters },
    // `usePatientOverview` keeps the unfiltered history fresh.
    { refetchOnMountOrArgChange: serverFilters !== undefined },
  );
  const pages = query.currentData?.pages;

  const entries = useMemo(() => {
    const storedEntries = pages?.flatMap((page) => page.items) ?? [];
    if (!filters) return mergeUnsyncedWork(storedEntries, unsyncedWork);
    return mergeUnsyncedWork(
      isOffline ? filterHistoryEntries(storedEntries, filters) : storedEntries,
      {
        ...unsyncedWork,
        entries: filterHistoryEntries(unsyncedWork.entries, filters),
      },
    );
  }, [pages, filters, unsyncedWork, isOffline]);

  return { entries, query: isLocalOnly ? EMPTY_QUERY : query };
}
