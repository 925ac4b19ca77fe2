import type { CalendarDate } from "@rubrica/clinical/common";
import {
  examItemSchema,
  listMissingExams,
  type ExamItem,
  type LastExamRequest,
} from "@rubrica/clinical/documents";
import { sql } from "kysely";
import { ALL_NAMES_SQL, selectFromPatient } from "../db/patientNames";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";

const RECENT_REQUEST_COUNT = 300;
const PATIENT_REQUEST_COUNT = 30;

type RecentExamRequest = { patientNames: string; examNames: string[] };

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
      selectFromPatient(ALL_NAMES_SQL, "latest").as("patientNames"),
      sql<string[]>`jsonb_path_query_array(latest.body, '$.examItems[*].examName')`.as("examNames"),
    ])
    .where("latest.status", "not in", ["draft", "cancelled"])
    .orderBy("latest.sort_at", "desc")
    .execute();
}

/** The exams of the last day on which any were requested. A correction counts on its original's day. */
export async function getLastExamRequest(
  tenant: Tenant,
  patientId: string,
): Promise<LastExamRequest> {
  await getPatient(tenant, patientId);
  const rows = await tenant.db
    .selectFrom("documents")
    .select(["id", "calendar_date", "status", "replaces_id", "body"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("type", "=", "exam")
    .where("status", "!=", "draft")
    .orderBy("calendar_date", "desc")
    .orderBy("sort_at", "desc")
    .orderBy("id", "desc")
    .limit(PATIENT_REQUEST_COUNT)
    .execute();

  function getOriginalDate(row: (typeof rows)[number]): CalendarDate {
    const original = rows.find(({ id }) => id === row.replaces_id);
    return original ? getOriginalDate(original) : row.calendar_date;
  }

  const requests = rows
    .filter(({ status }) => status !== "cancelled")
    .map((row) => ({ ...row, date: getOriginalDate(row) }))
    .reverse()
    .sort((first, second) => first.date.localeCompare(second.date));
  const lastRequest = requests.at(-1);
  if (!lastRequest) return { request: null };

  const examItems: ExamItem[] = [];
  for (const { body } of requests.filter(({ date }) => date === lastRequest.date)) {
    const items = body.examItems.map((item) => examItemSchema.parse(item));
    examItems.push(...listMissingExams(examItems, items));
  }
  return { request: { documentId: lastRequest.id, date: lastRequest.date, examItems } };
}
