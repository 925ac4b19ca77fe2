import { examItemSchema, type LastExamRequest } from "@rubrica/clinical/documents";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

const RECENT_REQUEST_COUNT = 300;

type RecentExamRequest = { patientName: string; examNames: string[] };

/** The valid exam requests among the latest ones, newest first. */
export function listRecentExamRequests(tenant: Tenant): Promise<RecentExamRequest[]> {
  // The limit applies before the status filter, so the index scan is bounded.
  const latestRequests = tenant.db
    .selectFrom("documents")
    .select(["professional_id", "patient_id", "status", "body", "sort_at"])
    .where("professional_id", "=", tenant.professionalId)
    .where("type", "=", "exam")
    .orderBy("calendar_date", "desc")
    .orderBy("sort_at", "desc")
    .limit(RECENT_REQUEST_COUNT);

  return tenant.db
    .selectFrom(latestRequests.as("latest"))
    .select([
      sql<string>`(SELECT name FROM patients
        WHERE professional_id = latest.professional_id AND id = latest.patient_id)`.as(
        "patientName",
      ),
      sql<string[]>`jsonb_path_query_array(latest.body, '$.examItems[*].examName')`.as("examNames"),
    ])
    .where("latest.status", "not in", ["draft", "cancelled"])
    .orderBy("latest.sort_at", "desc")
    .execute();
}

export async function getLastExamRequest(
  tenant: Tenant,
  patientId: string,
): Promise<LastExamRequest> {
  await getPatient(tenant, patientId);
  const row = await tenant.db
    .selectFrom("documents")
    .select(["id", "calendar_date", "body"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "exam")
    .where("status", "not in", ["draft", "cancelled"])
    .orderBy("calendar_date", "desc")
    .orderBy("sort_at", "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!row) return { request: null };

  const examItems = row.body.examItems.map((item) => examItemSchema.parse(item));
  return { request: { documentId: row.id, date: row.calendar_date, examItems } };
}
