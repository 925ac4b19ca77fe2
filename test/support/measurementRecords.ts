import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import type { MeasurementHistoryEntry } from "@rubrica/clinical/history";
import type { MeasurementSeries } from "@rubrica/clinical/measurements";
import type { ApiClient } from "./apiClient";

export function buildValuesRequest(textsByCode: Record<string, string>, fields: object = {}) {
  const values = Object.entries(textsByCode).map(([code, value]) => ({ code, value }));
  return { id: randomUUID(), date: "2025-03-10", values, ...fields };
}

export function recordValues(
  client: ApiClient,
  patientId: string,
  textsByCode: Record<string, string>,
  fields?: object,
): Promise<MeasurementHistoryEntry> {
  return client.post(
    `/patients/${patientId}/measurements`,
    buildValuesRequest(textsByCode, fields),
  );
}

export function strikeValue(
  client: ApiClient,
  patientId: string,
  entryId: string,
  valueIndex: number,
): Promise<MeasurementHistoryEntry> {
  return client.post(`/patients/${patientId}/measurements/${entryId}/strikes`, { valueIndex });
}

/** The numbers of each series, oldest first, by its key. */
export async function getSeriesValues(
  client: ApiClient,
  patientId: string,
): Promise<Record<string, number[]>> {
  const { items } = await client.get<Page<MeasurementSeries>>(
    `/patients/${patientId}/measurements`,
  );
  return Object.fromEntries(
    items.map(({ key, points }) => [key, points.map(({ value }) => value)]),
  );
}
