import { getAttachmentFileName } from "@rubrica/clinical/attachments";
import {
  buildEventEntry,
  EVENT_DEFINITIONS,
  type AttachmentHistoryEntry,
} from "@rubrica/clinical/history";
import { sql } from "kysely";
import { refreshAnsweredRequest } from "../answers/requestTracking";
import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import type { Download } from "../files/downloads";
import { findSmallFile, type FileContent } from "../files/queries";
import { lockPatient } from "../patients/queries";

export type AttachmentKey = { patientId: string; id: string };

type StoredAttachment = {
  file_id: string;
  thumbnail_id: string | null;
  upload_hash: Buffer;
  entry: AttachmentHistoryEntry;
};

/** Null for an attachment that is unknown, withdrawn or another patient's. */
export async function findAttachment(
  tenant: Tenant,
  { patientId, id }: AttachmentKey,
): Promise<StoredAttachment | null> {
  const row = await tenant.db
    .selectFrom("attachments")
    .innerJoin("history_events", "history_events.id", "attachments.id")
    .select(["file_id", "thumbnail_id", "upload_hash", "calendar_date", "details"])
    .where("attachments.professional_id", "=", tenant.professionalId)
    .where("history_events.professional_id", "=", tenant.professionalId)
    .where("attachments.id", "=", id)
    .where("attachments.patient_id", "=", patientId)
    .where("withdrawn_at", "is", null)
    .$narrowType<{ file_id: string; upload_hash: Buffer }>()
    .executeTakeFirst();
  if (!row) return null;

  const { calendar_date: date, details, ...files } = row;
  const facts = EVENT_DEFINITIONS.attachment.factsSchema.parse({ type: "attachment", ...details });
  return { ...files, entry: buildEventEntry(id, date, facts, tenant.language) };
}

async function getAttachment(tenant: Tenant, key: AttachmentKey): Promise<StoredAttachment> {
  const attachment = await findAttachment(tenant, key);
  if (!attachment) throw createNotFoundError("file");
  return attachment;
}

export async function getAttachmentDownload(tenant: Tenant, key: AttachmentKey): Promise<Download> {
  const { file_id: id, entry } = await getAttachment(tenant, key);
  const { mediaType, byteCount } = entry;
  const fileName = getAttachmentFileName(entry);
  return { professionalId: tenant.professionalId, id, mediaType, byteCount, fileName };
}

/** Throws a 404 for a PDF, which has none. */
export async function getThumbnail(tenant: Tenant, key: AttachmentKey): Promise<FileContent> {
  const { thumbnail_id: id } = await getAttachment(tenant, key);
  const thumbnail = id && (await findSmallFile(tenant, id, ["image/jpeg"]));
  if (!thumbnail) throw createNotFoundError("image");
  return thumbnail;
}

/** Deletes the files and the history event, through the table's trigger. A repeat changes nothing. */
export async function withdrawAttachment(
  tenant: Tenant,
  { patientId, id }: AttachmentKey,
): Promise<void> {
  await lockPatient(tenant, patientId);
  const attachment = await findAttachment(tenant, { patientId, id });
  await tenant.db
    .updateTable("attachments")
    .set({
      file_id: null,
      thumbnail_id: null,
      upload_hash: null,
      byte_count: 0,
      withdrawn_at: sql`coalesce(withdrawn_at, ${tenant.now})`,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .where("patient_id", "=", patientId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("file"));
  await refreshAnsweredRequest(tenant, patientId, attachment?.entry.answersId);
}
