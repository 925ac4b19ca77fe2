import {
  formatShortDate,
  getLastDay,
  type CalendarDate,
  type Language,
} from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentType, PreviewNotice } from "@rubrica/clinical/documents";
import {
  getBlankLeave,
  isValidLeaveDayCount,
  type Leave,
} from "@rubrica/clinical/generalDocuments";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";

const MAX_NOTICE_COUNT = 5;

/** For a document that has a `leave_last_day`. */
export const LEAVE_FIRST_DAY = sql<CalendarDate>`coalesce(body ->> 'certificateStart', facts ->> 'leaveStart')::date`;

const WORDING = {
  en: {
    formatPeriod: (start: string, end: string) => `${start} to ${end}`,
    certificate: {
      issuedTitle: "This leave overlaps an earlier certificate",
      describeIssued: (code: string, period: string) =>
        `Certificate ${code} already covers ${period}.`,
      batchTitle: "This leave overlaps another certificate",
      describeBatch: (period: string) => `One that you are signing with it covers ${period}.`,
    },
    other: {
      issuedTitle: "This leave overlaps that of an earlier document",
      describeIssued: (code: string, period: string) =>
        `Document ${code} already covers ${period}.`,
      batchTitle: "This leave overlaps that of another document",
      describeBatch: (period: string) => `One that you are signing with it covers ${period}.`,
    },
  },
  "pt-BR": {
    formatPeriod: (start: string, end: string) => `de ${start} a ${end}`,
    certificate: {
      issuedTitle: "Este afastamento se sobrepõe a um atestado anterior",
      describeIssued: (code: string, period: string) =>
        `O atestado ${code} já cobre o período ${period}.`,
      batchTitle: "Este afastamento se sobrepõe a outro atestado",
      describeBatch: (period: string) =>
        `Um atestado que você vai assinar junto cobre o período ${period}.`,
    },
    other: {
      issuedTitle: "Este afastamento se sobrepõe ao de um documento anterior",
      describeIssued: (code: string, period: string) =>
        `O documento ${code} já cobre o período ${period}.`,
      batchTitle: "Este afastamento se sobrepõe ao de outro documento",
      describeBatch: (period: string) =>
        `Um documento que você vai assinar junto cobre o período ${period}.`,
    },
  },
};

type NoticeWording = (typeof WORDING)["en"]["certificate"];

function getNoticeWording(type: DocumentType, language: Language): NoticeWording {
  return WORDING[language][type === "certificate" ? "certificate" : "other"];
}

/** Null for a document that grants no valid period of leave. */
export function getLeave(document: ClinicalDocument): Leave | null {
  const { type, certificateStart, certificateDays } = document;
  if (type === "other") return getBlankLeave(document);
  if (!certificateStart || !isValidLeaveDayCount(certificateDays)) return null;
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
): Promise<(Leave & { type: DocumentType; code: string })[]> {
  return tenant.db
    .selectFrom("documents")
    .select([
      "type",
      LEAVE_FIRST_DAY.as("firstDay"),
      "leave_last_day as lastDay",
      "verification_code as code",
    ])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("leave_last_day", ">=", period.firstDay)
    .where(LEAVE_FIRST_DAY, "<=", period.lastDay)
    .where("status", "!=", "cancelled")
    .where(sql<boolean>`id <> ALL(${replacedIds}::uuid[])`)
    .orderBy("leave_last_day")
    .limit(MAX_NOTICE_COUNT)
    .$narrowType<{ lastDay: CalendarDate; code: string }>()
    .execute();
}

/** The documents whose leave overlaps that of `draft`, once all of `batch` is issued. */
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
    .flatMap((otherDraft) => {
      const otherLeave = getLeave(otherDraft);
      return otherLeave ? [{ ...otherLeave, type: otherDraft.type }] : [];
    })
    .filter(({ firstDay, lastDay }) => firstDay <= leave.lastDay && lastDay >= leave.firstDay);
  const { language } = tenant;
  return [
    ...issuedLeave.map(({ type, code, ...period }) => {
      const { issuedTitle, describeIssued } = getNoticeWording(type, language);
      return { title: issuedTitle, message: describeIssued(code, formatLeave(period, language)) };
    }),
    ...batchLeave.map(({ type, ...period }) => {
      const { batchTitle, describeBatch } = getNoticeWording(type, language);
      return { title: batchTitle, message: describeBatch(formatLeave(period, language)) };
    }),
  ];
}
