import { skipToken } from "@reduxjs/toolkit/query/react";
import type { PatientOverview } from "@rubrica/clinical/history";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useListHistoryInfiniteQuery } from "../../../store/historyQuery";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import type { RecordRow } from "../../../store/recentWritesSlice";
import { useRowChanges } from "./useRowChanges";

export type OverviewOptions = {
  /** Reloads an overview that is already in memory, as a letter needs. */
  refetchesOnMount?: boolean;
};

export type OverviewQuery = LoadQuery & { requestId?: string; currentData?: unknown };

export type Overview = {
  /** Undefined until it has loaded, and for a patient who is not on the server yet. */
  overview: PatientOverview | undefined;
  /** True also for a patient who is not on the server yet, and so has nothing to load. */
  isLoaded: boolean;
  /** The timeline rows that this phone wrote since `overview` was requested, oldest first. */
  changedRows: RecordRow[];
  query: OverviewQuery;
};

/** Shares the request of the patient's screen, and its offline copy. Null loads nothing. */
export function useOverview(
  patientId: string | null,
  { refetchesOnMount = false }: OverviewOptions = {},
): Overview {
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const query = useListHistoryInfiniteQuery(patientId && !isLocalOnly ? { patientId } : skipToken, {
    refetchOnMountOrArgChange: refetchesOnMount,
  });
  const firstPage = query.currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId ?? undefined);
  const changedRows = patientId === null ? [] : changes.flatMap(({ row }) => row ?? []);
  const overview = firstPage?.overview;
  return { overview, isLoaded: isLocalOnly || overview !== undefined, changedRows, query };
}
