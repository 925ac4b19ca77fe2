import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import { useOverview, type Overview, type OverviewQuery } from "../../sync/hooks/useOverview";
import { mergeTreatmentPlans } from "../mergeDentalWork";

type TreatmentPlans = {
  /** Newest first. Undefined until they have loaded. */
  plans: TreatmentPlan[] | undefined;
  query: OverviewQuery;
};

/** The overview's plans with this phone's later ticks. Undefined until it has loaded. */
export function mergeOverviewPlans({
  overview,
  isLoaded,
  changedRows,
}: Overview): TreatmentPlan[] | undefined {
  return isLoaded ? mergeTreatmentPlans(overview?.treatmentPlans ?? [], changedRows) : undefined;
}

export function useTreatmentPlans(patientId: string): TreatmentPlans {
  const record = useOverview(patientId);
  return { plans: mergeOverviewPlans(record), query: record.query };
}
