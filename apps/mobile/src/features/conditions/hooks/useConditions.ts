import type { Condition } from "@rubrica/clinical/conditions";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import {
  useOverview,
  type Overview,
  type OverviewOptions,
  type OverviewQuery,
} from "../../sync/hooks/useOverview";
import { applyConditionRows } from "../applyConditionRows";

/** The refusals of a change to a condition that another phone removed. */
const REMOVAL_CODES = ["not_found", "entered_in_error"];

type Conditions = {
  /** In order of entry, with this phone's unsynced changes. Undefined until they have loaded. */
  conditions: Condition[] | undefined;
  /** The same list once it has loaded. Until then, only those that this phone wrote. */
  knownConditions: Condition[];
  query: OverviewQuery;
};

export function useConditions(patientId: string | null, options?: OverviewOptions): Conditions {
  return useOverviewConditions(useOverview(patientId, options));
}

export function useOverviewConditions({
  overview,
  isLoaded,
  changedRows,
  query,
}: Overview): Conditions {
  const removedIds = useUnsyncedItems("condition")
    .filter(({ rejection }) => rejection && REMOVAL_CODES.includes(rejection.code))
    .map(({ id }) => id);
  const knownConditions = applyConditionRows(overview?.conditions ?? [], changedRows).filter(
    ({ id }) => !removedIds.includes(id),
  );
  return { conditions: isLoaded ? knownConditions : undefined, knownConditions, query };
}
