import { getAttachmentFileName } from "@rubrica/clinical/attachments";
import type { CalendarDate } from "@rubrica/clinical/common";
import { describeStoredFacts } from "@rubrica/clinical/documents";
import type { Reply, ReplyFile, ReplySummary } from "@rubrica/clinical/replies";
import { sql } from "kysely";
import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { PATIENT_NAME_COLUMN } from "../documents/queries";
import type { Download } from "../files/downloads";
import { findSmallFile, type FileContent } from "../files/queries";

export type ReplyFileKey = { replyId: string; fileId: string };

export type StoredReplyFile = ReplyFile & {
  file_id: string;
  thumbnail_id: string | null;
  upload_hash: Buffer;
  byte_count: number;
};

const STRUCK_DATE_COLUMN = sql<CalendarDate | null>`(
  SELECT amendments -> 0 ->> 'date' FROM history_events
  WHERE history_events.professional_id = replies.professional_id AND history_events.id = replies.id
)`.as("struck_date");

export function listReplyFiles(tenant: Tenant, replyId: string): Promise<StoredReplyFile[]> {
  return tenant.db
    .selectFrom("reply_files")
    .innerJoin("files", "files.id", "file_id")
    .select(["reply_files.id", "file_id", "thumbnail_id", "upload_hash", "reply_files.byte_count"])
    .select(["media_type as mediaType", "files.byte_count as byteCount"])
    .where("reply_files.professional_id", "=", tenant.professionalId)
    .where("files.professional_id", "=", tenant.professionalId)
    .where("reply_id", "=", replyId)
    .orderBy("file_index")
    .$narrowType<Pick<ReplyFile, "mediaType">>()
    .execute();
}

export async function getReply(tenant: Tenant, id: string): Promise<Reply> {
  const row = await tenant.db
    .selectFrom("replies")
    .innerJoin("documents", "documents.id", "document_id")
    .selectAll("replies")
    .select(["patient_id", "facts", "documents.status as document_status"])
    .select([PATIENT_NAME_COLUMN, STRUCK_DATE_COLUMN])
    .where("replies.professional_id", "=", tenant.professionalId)
    .where("documents.professional_id", "=", tenant.professionalId)
    .where("replies.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("reply"));
  const files = await listReplyFiles(tenant, id);
  return {
    id,
    status: row.status,
    date: row.calendar_date,
    receivedAt: row.received_at.toISOString(),
    senderName: row.sender_name,
    senderRegistration: row.sender_registration,
    questionAnswers: row.question_answers,
    text: row.text,
    patientId: row.patient_id,
    patientName: row.patient_name,
    documentId: row.document_id,
    documentLabel: describeStoredFacts(row.facts, tenant.language).label,
    isDocumentCancelled: row.document_status === "cancelled",
    files: files.map(({ id, mediaType, byteCount }) => ({ id, mediaType, byteCount })),
    struckDate: row.struck_date,
  };
}

/** The replies that are not in the history: new ones first, then dismissed ones. */
export async function listUnacceptedReplies(
  tenant: Tenant,
  documentId: string,
): Promise<ReplySummary[]> {
  await tenant.db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", documentId)
    .executeTakeFirstOrThrow(() => createNotFoundError("document"));
  return tenant.db
    .selectFrom("replies")
    .select(["id", "status", "sender_name as senderName", "calendar_date as date"])
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .where("status", "<>", "accepted")
    .orderBy(sql`status = 'new'`, "desc")
    .orderBy("received_at", "desc")
    .orderBy("id")
    .execute();
}

async function getReplyFile(
  tenant: Tenant,
  { replyId, fileId }: ReplyFileKey,
): Promise<StoredReplyFile> {
  const file = (await listReplyFiles(tenant, replyId)).find(({ id }) => id === fileId);
  if (!file) throw createNotFoundError("file");
  return file;
}

export async function getReplyFileDownload(tenant: Tenant, key: ReplyFileKey): Promise<Download> {
  const { date } = await getReply(tenant, key.replyId);
  const { id, file_id, mediaType, byteCount } = await getReplyFile(tenant, key);
  const fileName = getAttachmentFileName({ id, date, mediaType });
  return { professionalId: tenant.professionalId, id: file_id, mediaType, byteCount, fileName };
}

/** Throws a 404 for a PDF, which has none. */
export async function getReplyThumbnail(tenant: Tenant, key: ReplyFileKey): Promise<FileContent> {
  const { thumbnail_id: id } = await getReplyFile(tenant, key);
  const thumbnail = id && (await findSmallFile(tenant, id, ["image/jpeg"]));
  if (!thumbnail) throw createNotFoundError("image");
  return thumbnail;
}
