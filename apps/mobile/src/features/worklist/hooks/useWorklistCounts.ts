import { useIsFocused } from "@react-navigation/native";
import { MAX_TILE_COUNT, type WorklistCounts, type WorklistName } from "@rubrica/clinical/worklist";
import { use, useEffect } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import { useIsOffline } from "../../../store/hooks";
import { useGetWorklistCountsQuery } from "../api";
import { adjustCount } from "../localChanges";
import { useAwaitedRequests, useUnsignedDrafts, type Worklist } from "./useWorklist";

/** A colleague's reply arrives with no event. */
const POLLING_INTERVAL_MS = 20_000;

const NO_COUNTS: WorklistCounts = {
  drafts: 0,
  failedDeliveries: 0,
  replies: 0,
  awaiting: 0,
  renewals: 0,
};

type Counts = {
  counts: WorklistCounts;
  query: LoadQuery & { requestId?: string; currentData?: WorklistCounts };
};

/** Polls only while Home is in view, and refreshes as it comes back. */
function usePolledCounts(): Counts["query"] {
  const isFocused = useIsFocused();
  const isLocked = use(SheetsHiddenContext);
  const isOffline = useIsOffline();
  const isPolling = isFocused && !isLocked && !isOffline;
  const query = useGetWorklistCountsQuery(undefined, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  });
  const { refetch } = query;
  useEffect(() => {
    if (isPolling) void refetch();
  }, [isPolling, refetch]);
  return query;
}

/** Reloads `list` when the polled count shows that another phone has changed it. */
function useRowCount(
  name: WorklistName,
  countsQuery: Counts["query"],
  { items, loadedCount, loadedAt, query }: Worklist<unknown>,
): number {
  const { hasNextPage, refetch } = query;
  const serverCount = countsQuery.currentData?.[name] ?? 0;
  const isWholeList = loadedAt !== undefined && !hasNextPage;
  const expectedCount = Math.min(loadedCount, MAX_TILE_COUNT);
  const isOutdated = isWholeList && !countsQuery.isFetching && serverCount !== expectedCount;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);
  return adjustCount(serverCount, { loadedCount, rowCount: items.length, hasNextPage });
}

/** Also loads the two lists whose actions work offline, so that they open there unvisited. */
export function useWorklistCounts(): Counts {
  const query = usePolledCounts();
  const serverCounts = query.currentData ?? NO_COUNTS;
  const requests = useAwaitedRequests({ skip: serverCounts.awaiting === 0 });
  const drafts = useRowCount("drafts", query, useUnsignedDrafts());
  const awaiting = useRowCount("awaiting", query, requests);
  return { counts: { ...serverCounts, drafts, awaiting }, query };
}
