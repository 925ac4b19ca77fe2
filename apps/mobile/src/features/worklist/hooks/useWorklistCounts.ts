import type { WorklistCounts } from "@rubrica/clinical/worklist";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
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

function countRows(serverCount: number, { items, loadedCount, query }: Worklist<unknown>): number {
  const { hasNextPage } = query;
  return adjustCount(serverCount, { loadedCount, rowCount: items.length, hasNextPage });
}

/** Also loads the two lists whose actions work offline, so that they open there unvisited. */
export function useWorklistCounts(): Counts {
  const pollingInterval = useIsOffline() ? 0 : POLLING_INTERVAL_MS;
  const query = useGetWorklistCountsQuery(undefined, { pollingInterval });
  const serverCounts = query.currentData ?? NO_COUNTS;
  const drafts = useUnsignedDrafts();
  const requests = useAwaitedRequests({ skip: serverCounts.awaiting === 0 });
  return {
    counts: {
      ...serverCounts,
      drafts: countRows(serverCounts.drafts, drafts),
      awaiting: countRows(serverCounts.awaiting, requests),
    },
    query,
  };
}
