import { mergeIntoLatestValues, type LatestValue } from "@rubrica/clinical/measurements";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import {
  useOverview,
  type OverviewOptions,
  type OverviewQuery,
} from "../../sync/hooks/useOverview";

type LatestValues = {
  /** With this phone's unsynced values and patient edits. Undefined until they have loaded. */
  latestValues: LatestValue[] | undefined;
  query: OverviewQuery;
};

export function useLatestValues(patientId: string | null, options?: OverviewOptions): LatestValues {
  const { overview, isLoaded, changedRows, query } = useOverview(patientId, options);
  const patient = useLocalPatient(patientId, overview?.patient);
  if (!isLoaded || !patient) return { latestValues: undefined, query };

  const entries = changedRows.filter((row) => row.type === "measurement");
  const latestValues = mergeIntoLatestValues(overview?.latestValues ?? [], entries, patient);
  return { latestValues, query };
}
