import type { AttachmentMediaType } from "@rubrica/clinical/attachments";
import type { CalendarDate, Page, PageQuery } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentStatus } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import type { ArchiveContents } from "@rubrica/clinical/recordExport";
import { sql, type RawBuilder } from "kysely";
import type { Tenant } from "../../db/tenantScope";
import { DOCUMENT_COLUMNS, toDocument } from "../../documents/queries";
import { listHistoryForExport } from "../../history/timeline";
import { toPatient } from "../../patients/queries";

export type DocumentFileRow = Pick<ClinicalDocument, "id" | "type" | "kind"> & {
  status: DocumentStatus;
  date: CalendarDate;
  /** Null, like `byteCount`, when no PDF was uploaded. */
  fileId: string | null;
  byteCount: number | null;
};

export type AttachmentFileRow = {
  id: string;
  date: CalendarDate;
  title: string;
  fileId: string;
  mediaType: AttachmentMediaType;
  byteCount: number;
};

/** In the order of the patient list, archived patients included. */
export async function listPatientIds(tenant: Tenant): Promise<string[]> {
  const rows = await tenant.db
    .selectFrom("patients")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .orderBy("folded_name")
    .orderBy("created_at")
    .orderBy("id")
    .execute();
  return rows.map(({ id }) => id);
}

/** A merge counts once, and its undo once more. */
export async function countMergeSteps(tenant: Tenant): Promise<number> {
  const { count } = await tenant.db
    .selectFrom("patient_merges")
    .select(sql<number>`count(*) + count(undone_at)`.as("count"))
    .where("professional_id", "=", tenant.professionalId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function findPatient(tenant: Tenant, id: string): Promise<Patient | undefined> {
  const row = await tenant.db
    .selectFrom("patients")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirst();
  return row && toPatient(row);
}

/** Oldest first, drafts included. */
export async function listDocumentFiles(
  { db, professionalId }: Tenant,
  patientId: string,
): Promise<DocumentFileRow[]> {
  const { rows } = await sql<DocumentFileRow>`
    SELECT documents.id, type, kind, status, calendar_date AS date, file_id AS "fileId",
      files.byte_count AS "byteCount"
    FROM documents
    LEFT JOIN document_pdfs
      ON document_pdfs.professional_id = ${professionalId} AND document_id = documents.id
    LEFT JOIN files ON files.professional_id = ${professionalId} AND files.id = file_id
    WHERE documents.professional_id = ${professionalId} AND patient_id = ${patientId}
    ORDER BY calendar_date, sort_at, documents.id`.execute(db);
  return rows;
}

/** Oldest first. A withdrawn attachment has no event and no file. */
export async function listAttachmentFiles(
  { db, professionalId }: Tenant,
  patientId: string,
): Promise<AttachmentFileRow[]> {
  const { rows } = await sql<AttachmentFileRow>`
    SELECT attachments.id, calendar_date AS date, coalesce(details ->> 'title', '') AS title,
      file_id AS "fileId", media_type AS "mediaType", files.byte_count AS "byteCount"
    FROM attachments
    JOIN history_events USING (professional_id, id)
    JOIN files ON files.professional_id = ${professionalId} AND files.id = file_id
    WHERE attachments.professional_id = ${professionalId} AND attachments.patient_id = ${patientId}
    ORDER BY calendar_date, history_events.created_at, attachments.id`.execute(db);
  return rows;
}

/** Newest first. */
export async function listNewReplyIds(tenant: Tenant, patientId: string): Promise<string[]> {
  const rows = await tenant.db
    .selectFrom("replies")
    .innerJoin("documents", "documents.id", "document_id")
    .select("replies.id")
    .where("replies.professional_id", "=", tenant.professionalId)
    .where("documents.professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId)
    .where("replies.status", "=", "new")
    .orderBy("received_at", "desc")
    .orderBy("replies.id")
    .execute();
  return rows.map(({ id }) => id);
}

/** Newest first. */
export async function listDrafts(
  tenant: Tenant,
  patientId: string,
  query: PageQuery,
): Promise<Page<ClinicalDocument>> {
  const page = await listHistoryForExport(tenant, patientId, { ...query, status: "draft" });
  const ids = page.items.map(({ id }) => id);
  const rows = await tenant.db
    .selectFrom("documents")
    .select(DOCUMENT_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where((expression) => expression("id", "=", expression.fn.any(expression.val(ids))))
    .orderBy("sort_at", "desc")
    .orderBy("id", "desc")
    .execute();
  return { ...page, items: rows.map((row) => toDocument(row, tenant.language)) };
}

export function listTemplateNames(tenant: Tenant): Promise<{ id: string; name: string }[]> {
  return tenant.db
    .selectFrom("templates")
    .select(["id", "name"])
    .where("professional_id", "=", tenant.professionalId)
    .execute();
}

export function getArchiveContents({ db, professionalId }: Tenant): Promise<ArchiveContents> {
  const isOwn = sql`professional_id = ${professionalId}`;
  function countRows(table: string, condition = sql`true`): RawBuilder<number> {
    return sql<number>`(SELECT count(*) FROM ${sql.table(table)} WHERE ${isOwn} AND ${condition})`;
  }
  const fileByteCount = sql<number>`(
    SELECT coalesce(sum(byte_count), 0) FROM files WHERE ${isOwn} AND id IN (
      SELECT file_id FROM attachments WHERE ${isOwn}
      UNION ALL
      SELECT file_id FROM document_pdfs WHERE ${isOwn}))`;
  return db
    .selectNoFrom([
      countRows("patients").as("patientCount"),
      countRows("documents", sql`status <> 'draft'`).as("documentCount"),
      countRows("attachments", sql`withdrawn_at IS NULL`).as("attachmentCount"),
      countRows("documents", sql`status = 'draft'`).as("draftCount"),
      countRows("templates").as("templateCount"),
      countRows("protocols").as("protocolCount"),
      fileByteCount.as("fileByteCount"),
    ])
    .executeTakeFirstOrThrow();
}
