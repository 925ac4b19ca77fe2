import { sql, type RawBuilder } from "kysely";
import type { Tenant } from "../db/tenantScope";

/** For a row of `history_events`: the SQL equivalent of `!isVoidEntry`. */
const IS_STANDING_ANSWER = sql<boolean>`CASE type
  WHEN 'measurement' THEN jsonb_array_length(amendments) < jsonb_array_length(details -> 'values')
  ELSE NOT amendments @> '[{"kind": "error"}]' END`;

/** The ids of a document, of the versions that it replaces and of those that replace it. */
export async function listVersionIds(tenant: Tenant, documentId: string): Promise<string[]> {
  // A draft has `replaces_id` too, but only an issued correction is in `replaced_by_id`.
  const { rows } = await sql<{ id: string }>`
    WITH RECURSIVE versions AS (
      SELECT id, replaces_id, replaced_by_id FROM documents
      WHERE professional_id = ${tenant.professionalId} AND id = ${documentId}
      UNION
      SELECT documents.id, documents.replaces_id, documents.replaced_by_id
      FROM versions
      CROSS JOIN unnest(ARRAY[versions.replaces_id, versions.replaced_by_id]) AS adjacent (id)
      JOIN documents ON professional_id = ${tenant.professionalId} AND documents.id = adjacent.id)
    SELECT id FROM versions`.execute(tenant.db);
  return rows.map(({ id }) => id);
}

type RequestVersions = { patientId: string; versionIds: string[] };

/** For a row of `history_events`: it answers one of `versionIds`, and is not void. */
export function createAnswerFilter(
  tenant: Tenant,
  { patientId, versionIds }: RequestVersions,
): RawBuilder<boolean> {
  return sql`history_events.professional_id = ${tenant.professionalId}
    AND history_events.patient_id = ${patientId} AND details ? 'answersId'
    AND details ->> 'answersId' = ANY (${versionIds}) AND ${IS_STANDING_ANSWER}`;
}

/** The `answersId` of each of the patient's entries that has one and is not void, by entry id. */
export async function getRequestIdsByEntryId(
  tenant: Tenant,
  patientId: string,
): Promise<Map<string, string>> {
  const rows = await tenant.db
    .selectFrom("history_events")
    .select(["id", sql<string>`details ->> 'answersId'`.as("request_id")])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where(sql<boolean>`details ? 'answersId' AND ${IS_STANDING_ANSWER}`)
    .execute();
  return new Map(rows.map((row) => [row.id, row.request_id]));
}
