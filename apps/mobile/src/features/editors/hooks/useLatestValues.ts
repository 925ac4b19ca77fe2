import type { LatestValue } from "@rubrica/clinical/measurements";
import { useOverview, type OverviewQuery } from "../../sync/hooks/useOverview";

export function useLatestValues(patientId: string | null): {
  latestValues: LatestValue[] | undefined;
  query: OverviewQuery;
} {
  const { overview, isLoaded, query } = useOverview(patientId);
  return { latestValues: isLoaded ? (overview?.latestValues ?? []) : undefined, query };
}
