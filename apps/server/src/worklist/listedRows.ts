import type { CalendarDate } from "@rubrica/clinical/common";
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { Database } from "../db/database";
import type { TenantReader } from "../db/tenantScope";

// Each function selects the rows of one list, for both its count and its pages.

type ListedRows<Table extends keyof Database> = SelectQueryBuilder<Database, Table, object>;

/** PostgreSQL hashes a NOT IN. With NOT EXISTS, a cached plan may look up each row's patient. */
export function excludeArchivedPatients(
  table: keyof Database,
  professionalId: TenantReader["professionalId"],
): RawBuilder<boolean> {
  return sql`${sql.table(table)}.patient_id NOT IN (
    SELECT id FROM patients WHERE professional_id = ${professionalId} AND archived)`;
}

/**
 * Nothing can be resent to a deceased patient. An archived one can still get their documents.
 * As a join, a cached plan may read every document for each row.
 */
function excludeDeceasedRecipients(
  professionalId: TenantReader["professionalId"],
): RawBuilder<boolean> {
  return sql`(
    SELECT patient_id FROM documents AS sent
    WHERE sent.professional_id = ${professionalId} AND sent.id = send_problems.document_id
  ) NOT IN (
    SELECT id FROM patients WHERE professional_id = ${professionalId} AND death_date IS NOT NULL)`;
}

export function selectDrafts({ db, professionalId }: TenantReader): ListedRows<"documents"> {
  return db
    .selectFrom("documents")
    .where("documents.professional_id", "=", professionalId)
    .where("documents.status", "=", sql.lit("draft"))
    .where(excludeArchivedPatients("documents", professionalId));
}

export function selectSendProblems({
  db,
  professionalId,
}: TenantReader): ListedRows<"send_problems"> {
  return db
    .selectFrom("send_problems")
    .where("send_problems.professional_id", "=", professionalId)
    .where("send_problems.dismissed_at", "is", null)
    .where(excludeDeceasedRecipients(professionalId));
}

export function selectNewReplies({ db, professionalId }: TenantReader): ListedRows<"replies"> {
  return db
    .selectFrom("replies")
    .where("replies.professional_id", "=", professionalId)
    .where("replies.status", "=", sql.lit("new"));
}

export function selectAwaitedRequests({
  db,
  professionalId,
}: TenantReader): ListedRows<"answer_requests"> {
  return db
    .selectFrom("answer_requests")
    .where("answer_requests.professional_id", "=", professionalId)
    .where(sql<boolean>`answer_requests.is_awaited`)
    .where(excludeArchivedPatients("answer_requests", professionalId));
}

export function selectDueRenewals(
  { db, professionalId }: TenantReader,
  today: CalendarDate | Expression<CalendarDate>,
): ListedRows<"patient_renewals"> {
  return db
    .selectFrom("patient_renewals")
    .where("patient_renewals.professional_id", "=", professionalId)
    .where("patient_renewals.notice_date", "<=", today)
    .where(excludeArchivedPatients("patient_renewals", professionalId));
}
