import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import { useOverview, type OverviewQuery } from "../../sync/hooks/useOverview";
import { mergeTreatmentPlans } from "../mergeDentalWork";

type TreatmentPlans = {
  /** Newest first. Undefined until they have loaded. */
  plans: TreatmentPlan[] | undefined;
  query: OverviewQuery;
};

/** The overview's plans with this phone's later ticks. */
export function useTreatmentPlans(patientId: string): TreatmentPlans {
  const { overview, isLoaded, changedRows, query } = useOverview(patientId);
  const plans = mergeTreatmentPlans(overview?.treatmentPlans ?? [], changedRows);
  return { plans: isLoaded ? plans : undefined, query };
}
