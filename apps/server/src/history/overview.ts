import { addCalendarDays, MAX_LIST_LENGTH, type CalendarDate } from "@rubrica/clinical/common";
import {
  countRecentLeaveDays,
  LEAVE_WINDOW_DAYS,
  type DocumentHistoryEntry,
  type LeavePeriod,
  type PatientOverview,
} from "@rubrica/clinical/history";
import { sql } from "kysely";
import { listConditions } from "../conditions/queries";
import type { Tenant } from "../db/tenantScope";
import { listTreatmentPlans } from "../dentistry/treatmentPlans";
import { LEAVE_FIRST_DAY } from "../documents/leaveNotices";
import { getLatestValues } from "../measurements/latestValues";
import { getPatient } from "../patients/queries";
import { DOCUMENT_ENTRY_COLUMNS, toDocumentEntry } from "./entryRows";
import { findLastVisitNote } from "./notes";

type Activity = Pick<PatientOverview, "lastEntryDate" | "hasIssuedDocuments">;

function getActivity(tenant: Tenant, patientId: string): Promise<Activity> {
  const isOfPatient = sql`professional_id = ${tenant.professionalId} AND patient_id = ${patientId}`;
  const lastDates = sql`(SELECT
    (SELECT calendar_date FROM documents WHERE ${isOfPatient} AND issued_at IS NOT NULL
     ORDER BY calendar_date DESC LIMIT 1) AS issue_date,
    (SELECT calendar_date FROM history_events WHERE ${isOfPatient}
     ORDER BY calendar_date DESC LIMIT 1) AS event_date)`;
  return tenant.db
    .selectFrom(lastDates.as("last_dates"))
    .select([
      sql<CalendarDate | null>`greatest(issue_date, event_date)`.as("lastEntryDate"),
      sql<boolean>`issue_date IS NOT NULL`.as("hasIssuedDocuments"),
    ])
    .executeTakeFirstOrThrow();
}

function listRecentLeavePeriods(tenant: Tenant, patientId: string): Promise<LeavePeriod[]> {
  const dayCount = sql<number>`leave_last_day - ${LEAVE_FIRST_DAY} + 1`;
  return tenant.db
    .selectFrom("documents")
    .select([LEAVE_FIRST_DAY.as("start"), dayCount.as("dayCount")])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("leave_last_day", ">", addCalendarDays(tenant.today, -LEAVE_WINDOW_DAYS))
    .where("status", "!=", "cancelled")
    .execute();
}

async function listDrafts(tenant: Tenant, patientId: string): Promise<DocumentHistoryEntry[]> {
  const rows = await tenant.db
    .selectFrom("documents")
    .select(DOCUMENT_ENTRY_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    // A literal, because a parameter cannot match a partial index.
    .where("status", "=", sql.lit("draft"))
    .orderBy("sort_at", "desc")
    .orderBy("id", "desc")
    .limit(MAX_LIST_LENGTH)
    .execute();
  return rows.map((row) => toDocumentEntry(row, tenant.language));
}

export async function getPatientOverview(
  tenant: Tenant,
  patientId: string,
): Promise<PatientOverview> {
  const [
    patient,
    conditions,
    latestValues,
    activity,
    lastVisit,
    leavePeriods,
    drafts,
    treatmentPlans,
  ] = await Promise.all([
    getPatient(tenant, patientId),
    listConditions(tenant, patientId),
    getLatestValues(tenant, patientId),
    getActivity(tenant, patientId),
    findLastVisitNote(tenant, patientId),
    listRecentLeavePeriods(tenant, patientId),
    listDrafts(tenant, patientId),
    listTreatmentPlans(tenant, patientId),
  ]);
  const leaveDayCount = countRecentLeaveDays(leavePeriods, tenant.today);
  return {
    patient,
    conditions,
    latestValues,
    ...activity,
    lastVisit,
    leaveDayCount,
    drafts,
    treatmentPlans,
  };
}
