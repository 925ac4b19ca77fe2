import { mergeIntoLatestValues, type LatestValue } from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import {
  useOverview,
  type Overview,
  type OverviewOptions,
  type OverviewQuery,
} from "../../sync/hooks/useOverview";

type LatestValues = {
  /** With this phone's unsynced values and patient edits. Undefined until they have loaded. */
  latestValues: LatestValue[] | undefined;
  query: OverviewQuery;
};

/** Undefined until the overview has loaded. */
export function mergeOverviewValues(
  { overview, isLoaded, changedRows }: Overview,
  patient: Patient,
): LatestValue[] | undefined {
  if (!isLoaded) return undefined;
  const entries = changedRows.filter((row) => row.type === "measurement");
  return mergeIntoLatestValues(overview?.latestValues ?? [], entries, patient);
}

export function useLatestValues(patientId: string | null, options?: OverviewOptions): LatestValues {
  const record = useOverview(patientId, options);
  const patient = useLocalPatient(patientId, record.overview?.patient);
  return { latestValues: patient && mergeOverviewValues(record, patient), query: record.query };
}
