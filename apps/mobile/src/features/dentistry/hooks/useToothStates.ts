import { skipToken } from "@reduxjs/toolkit/query/react";
import { deriveToothStates, type ToothState } from "@rubrica/clinical/dentistry";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import type { OverviewQuery } from "../../sync/hooks/useOverview";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { useGetDentalChartQuery } from "../api";
import { mergeToothReferences } from "../mergeDentalWork";
import { useTreatmentPlans } from "./useTreatmentPlans";

type ToothStates = {
  /** Undefined until they have loaded. */
  states: ToothState[] | undefined;
  query: OverviewQuery;
};

/** The server's chart with this phone's later work. A tooth's screen shares the chart's request. */
export function useToothStates(patientId: string, { refetchesOnMount = false } = {}): ToothStates {
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const { plans, query: plansQuery } = useTreatmentPlans(patientId);
  const query = useGetDentalChartQuery(isLocalOnly ? skipToken : patientId, {
    refetchOnMountOrArgChange: refetchesOnMount,
  });
  const chart = query.currentData;
  const changedRows = useRowChanges(chart?.loadedAt, patientId).flatMap(({ row }) => row ?? []);
  if (!plans) return { states: undefined, query: plansQuery };
  if (!chart && !isLocalOnly) return { states: undefined, query };

  const references = mergeToothReferences(chart?.references ?? [], changedRows);
  return { states: deriveToothStates(references, plans), query };
}
