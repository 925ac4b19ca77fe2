import { skipToken } from "@reduxjs/toolkit/query/react";
import { mergeIntoSeries, type MeasurementSeries } from "@rubrica/clinical/measurements";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import type { OverviewQuery } from "../../sync/hooks/useOverview";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { useListSeriesQuery } from "../api";

type SeriesResult = {
  /** With this phone's unsynced values and patient edits. Undefined until they have loaded. */
  seriesList: MeasurementSeries[] | undefined;
  query: OverviewQuery;
};

export function useMeasurementSeries(patientId: string): SeriesResult {
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const patient = useLocalPatient(patientId);
  const query = useListSeriesQuery(isLocalOnly ? skipToken : { patientId });
  const page = query.currentData;
  const entries = useRowChanges(page?.loadedAt, patientId).flatMap(({ row }) =>
    row?.type === "measurement" ? [row] : [],
  );
  const isLoaded = isLocalOnly || page !== undefined;
  const seriesList =
    isLoaded && patient ? mergeIntoSeries(page?.items ?? [], entries, patient) : undefined;
  return { seriesList, query };
}
