import {
  formatShortDate,
  getLastDay,
  type CalendarDate,
  type Language,
} from "@rubrica/clinical/common";
import {
  MAX_CERTIFICATE_DAYS,
  type ClinicalDocument,
  type PreviewNotice,
} from "@rubrica/clinical/documents";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";

const MAX_NOTICE_COUNT = 5;

const WORDING = {
  en: {
    formatPeriod: (start: string, end: string) => `${start} to ${end}`,
    issuedTitle: "This leave overlaps an earlier certificate",
    describeIssued: (code: string, period: string) =>
      `Certificate ${code} already covers ${period}.`,
    batchTitle: "This leave overlaps another certificate",
    describeBatch: (period: string) => `One that you are signing with it covers ${period}.`,
  },
  "pt-BR": {
    formatPeriod: (start: string, end: string) => `de ${start} a ${end}`,
    issuedTitle: "Este afastamento se sobrepõe a um atestado anterior",
    describeIssued: (code: string, period: string) =>
      `O atestado ${code} já cobre o período ${period}.`,
    batchTitle: "Este afastamento se sobrepõe a outro atestado",
    describeBatch: (period: string) =>
      `Um atestado que você vai assinar junto cobre o período ${period}.`,
  },
};

type Leave = { firstDay: CalendarDate; lastDay: CalendarDate };

/** Null for a document that grants no valid period of leave. */
export function getLeave({ certificateStart, certificateDays }: ClinicalDocument): Leave | null {
  if (!certificateStart || certificateDays === null) return null;
  if (certificateDays < 1 || certificateDays > MAX_CERTIFICATE_DAYS) return null;
  return { firstDay: certificateStart, lastDay: getLastDay(certificateStart, certificateDays) };
}

function formatLeave({ firstDay, lastDay }: Leave, language: Language): string {
  const start = formatShortDate(firstDay, language);
  if (firstDay === lastDay) return start;
  return WORDING[language].formatPeriod(start, formatShortDate(lastDay, language));
}

function listIssuedLeave(
  tenant: Tenant,
  patientId: string,
  period: Leave,
  replacedIds: string[],
): Promise<(Leave & { code: string })[]> {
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
    .$narrowType<{ lastDay: CalendarDate; code: string }>()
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
  const wording = WORDING[tenant.language];
  return [
    ...issuedLeave.map((otherLeave) => ({
      title: wording.issuedTitle,
      message: wording.describeIssued(otherLeave.code, formatLeave(otherLeave, tenant.language)),
    })),
    ...batchLeave.map((otherLeave) => ({
      title: wording.batchTitle,
      message: wording.describeBatch(formatLeave(otherLeave, tenant.language)),
    })),
  ];
}
