import type { Condition } from "@rubrica/clinical/conditions";
import {
  useOverview,
  type OverviewOptions,
  type OverviewQuery,
} from "../../sync/hooks/useOverview";
import { applyConditionRows } from "../applyConditionRows";

type Conditions = {
  /** In order of entry, with this phone's unsynced changes. Undefined until they have loaded. */
  conditions: Condition[] | undefined;
  query: OverviewQuery;
};

export function useConditions(patientId: string | null, options?: OverviewOptions): Conditions {
  const { overview, isLoaded, changedRows, query } = useOverview(patientId, options);
  const conditions = applyConditionRows(overview?.conditions ?? [], changedRows);
  return { conditions: isLoaded ? conditions : undefined, query };
}
