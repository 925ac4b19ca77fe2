import { calendarDateSchema, idSchema, timestampSchema, type Page } from "@rubrica/clinical/common";
import type { DocumentListItem, DocumentListQuery } from "@rubrica/clinical/documents";
import { sql } from "kysely";
import { z } from "zod";
import { createPage, decodeCursor } from "../db/keyset";
import type { TenantReader } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { PATIENT_NAME_COLUMN } from "./queries";

const sortKeySchema = z.tuple([
  calendarDateSchema,
  timestampSchema.transform((text) => new Date(text)),
  idSchema,
]);

/** Newest first. A `patientId` filter that names no patient of the tenant is a 404. */
export async function listDocuments(
  tenant: TenantReader,
  { status, type, patientId, from, to, cursor, limit }: DocumentListQuery,
): Promise<Page<DocumentListItem>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  let query = tenant.db
    .selectFrom("documents")
    .select([
      "id",
      "patient_id",
      "type",
      "kind",
      "status",
      "label",
      "summary",
      "calendar_date",
      "sort_at",
      PATIENT_NAME_COLUMN,
    ])
    .where("professional_id", "=", tenant.professionalId)
    .orderBy("calendar_date", "desc")
    .orderBy("sort_at", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1);

  if (status) query = query.where("status", "=", status);
  if (type) query = query.where("type", "=", type);
  if (patientId) query = query.where("patient_id", "=", patientId);
  if (from) query = query.where("calendar_date", ">=", from);
  if (to) query = query.where("calendar_date", "<=", to);
  if (sortKey)
    query = query.where(sql<boolean>`(calendar_date, sort_at, id) < (${sql.join(sortKey)})`);

  const rows = await query.execute();
  if (patientId && rows.length === 0) await getPatient(tenant, patientId);
  return createPage(rows, limit, {
    getSortKey: (row) => [row.calendar_date, row.sort_at, row.id],
    toItem: (row) => ({
      id: row.id,
      patientId: row.patient_id,
      patientName: row.patient_name,
      type: row.type,
      kind: row.kind,
      status: row.status,
      label: row.label,
      summary: row.summary,
      date: row.calendar_date,
    }),
  });
}
