import type { Page, PageQuery } from "@rubrica/clinical/common";
import {
  buildEventEntry,
  EVENT_DEFINITIONS,
  type MeasurementHistoryEntry,
} from "@rubrica/clinical/history";
import {
  buildMeasurementSeries,
  compareSeriesKeys,
  type MeasurementFacts,
  type MeasurementSeries,
  type ValuesEntry,
} from "@rubrica/clinical/measurements";
import { sql } from "kysely";
import { z } from "zod";
import { createNotFoundError } from "../common/errors";
import { createPage, decodeCursor } from "../db/keyset";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

type StoredEntry = ValuesEntry & MeasurementFacts;

/** In order of writing. An entry that cannot be parsed is left out; the timeline reports it. */
export async function listStoredEntries(
  tenant: Tenant,
  patientId: string,
  entryId?: string,
): Promise<StoredEntry[]> {
  const select = tenant.db
    .selectFrom("history_events")
    .select(["id", "calendar_date", "details", "amendments"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    // A literal, because a parameter cannot match a partial index.
    .where("type", "=", sql.lit("measurement"))
    .orderBy("calendar_date")
    .orderBy("created_at")
    .orderBy("id");
  const rows = await (entryId ? select.where("id", "=", entryId) : select).execute();
  return rows.flatMap(({ id, calendar_date: date, details, amendments }) => {
    const facts = EVENT_DEFINITIONS.measurement.factsSchema.safeParse({
      type: "measurement",
      amendments,
      ...details,
    });
    return facts.success ? { id, date, ...facts.data } : [];
  });
}

export async function findMeasurementEntry(
  tenant: Tenant,
  patientId: string,
  entryId: string,
): Promise<MeasurementHistoryEntry | undefined> {
  const [entry] = await listStoredEntries(tenant, patientId, entryId);
  return entry && buildEventEntry(entry.id, entry.date, entry, tenant.language);
}

export async function getMeasurementEntry(
  tenant: Tenant,
  patientId: string,
  entryId: string,
): Promise<MeasurementHistoryEntry> {
  const entry = await findMeasurementEntry(tenant, patientId, entryId);
  if (!entry) throw createNotFoundError("value");
  return entry;
}

/** With BMI and eGFR, and without struck values. Throws a 404 for an unknown patient. */
export async function listMeasurementSeries(
  tenant: Tenant,
  patientId: string,
): Promise<MeasurementSeries[]> {
  const [patient, entries] = await Promise.all([
    getPatient(tenant, patientId),
    listStoredEntries(tenant, patientId),
  ]);
  return buildMeasurementSeries(entries, patient);
}

export async function getSeriesPage(
  tenant: Tenant,
  patientId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MeasurementSeries>> {
  const [afterKey] = decodeCursor(cursor, z.tuple([z.string()])) ?? [];
  const seriesList = await listMeasurementSeries(tenant, patientId);
  const rows = seriesList
    .filter(({ key }) => afterKey === undefined || compareSeriesKeys(key, afterKey) > 0)
    // The quota on a patient's values bounds the page's size.
    .map((series) => ({ series, remaining_bytes: Infinity }));
  return createPage(rows, limit, {
    toItem: ({ series }) => series,
    getSortKey: ({ series }) => [series.key],
  });
}
