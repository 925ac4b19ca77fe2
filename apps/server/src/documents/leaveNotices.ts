import { formatShortDate, getLastDay, type CalendarDate } from "@rubrica/clinical/common";
import {
  MAX_CERTIFICATE_DAYS,
  type ClinicalDocument,
  type PreviewNotice,
} from "@rubrica/clinical/documents";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";

const MAX_NOTICE_COUNT = 5;

type Leave = { firstDay: CalendarDate; lastDay: CalendarDate };

/** Null for a document that grants no valid period of leave. */
export function getLeave({ certificateStart, certificateDays }: ClinicalDocument): Leave | null {
  if (!certificateStart || certificateDays === null) return null;
  if (certificateDays < 1 || certificateDays > MAX_CERTIFICATE_DAYS) return null;
  return { firstDay: certificateStart, lastDay: getLastDay(certificateStart, certificateDays) };
}

function formatLeave({ firstDay, lastDay }: Leave): string {
  return firstDay === lastDay
    ? formatShortDate(firstDay)
    : `${formatShortDate(firstDay)} to ${formatShortDate(lastDay)}`;
}

function listIssuedLeave(
  tenant: Tenant,
  patientId: string,
  period: Leave,
  replacedIds: string[],
): Promise<(Leave & { code: string | null })[]> {
  const firstDay = sql<CalendarDate>`body ->> 'certificateStart'`;
  return tenant.db
    .selectFrom("documents")
    .select([firstDay.as("firstDay"), "leave_last_day as lastDay", "verification_code as code"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("leave_last_day", ">=", period.firstDay)
    .where(firstDay, "<=", period.lastDay)
    .where("status", "!=", "cancelled")
    .where(sql<boolean>`id <> ALL(${replacedIds}::uuid[])`)
    .orderBy("leave_last_day")
    .limit(MAX_NOTICE_COUNT)
    .$narrowType<{ lastDay: CalendarDate }>()
    .execute();
}

/** The certificates whose leave overlaps that of `draft`, once all of `batch` is issued. */
export async function listLeaveNotices(
  tenant: Tenant,
  draft: ClinicalDocument,
  batch: ClinicalDocument[],
): Promise<PreviewNotice[]> {
  const leave = getLeave(draft);
  if (!leave) return [];

  const replacedIds = batch.flatMap(({ replacesId }) => replacesId ?? []);
  const issuedLeave = await listIssuedLeave(tenant, draft.patientId, leave, replacedIds);
  const batchLeave = batch
    .filter(({ id }) => id !== draft.id)
    .flatMap((otherDraft) => getLeave(otherDraft) ?? [])
    .filter(({ firstDay, lastDay }) => firstDay <= leave.lastDay && lastDay >= leave.firstDay);
  return [
    ...issuedLeave.map((otherLeave) => ({
      title: "This leave overlaps an earlier certificate",
      message: `Certificate ${otherLeave.code} already covers ${formatLeave(otherLeave)}.`,
    })),
    ...batchLeave.map((otherLeave) => ({
      title: "This leave overlaps another certificate",
      message: `One that you are signing with it covers ${formatLeave(otherLeave)}.`,
    })),
  ];
}
