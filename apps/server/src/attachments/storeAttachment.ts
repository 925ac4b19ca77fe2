import { isDeepStrictEqual } from "node:util";
import { findAttachmentDateError, type AttachmentQuery } from "@rubrica/clinical/attachments";
import { formatLongDate, type Localized } from "@rubrica/clinical/common";
import {
  buildEventEntry,
  describeHistoryEntry,
  type AttachmentHistoryEntry,
} from "@rubrica/clinical/history";
import { appendAnswerEvent, getAnswerLink } from "../answers/appendAnswer";
import { createConflictError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { insertSmallFile } from "../files/queries";
import { keepUpload, type Upload } from "../files/uploads";
import { getPatient, lockPatient } from "../patients/queries";
import { assertWithinAllowance, lockAccountAttachments } from "./allowance";
import type { AttachmentContent } from "./content";
import { findAttachment, type AttachmentKey } from "./queries";

export type AttachmentRequest = AttachmentKey & AttachmentQuery;

export type ReceivedFile = { upload: Upload; content: AttachmentContent };

const USED_ID_MESSAGE: Localized = {
  en: "This id belongs to another record, or to a file that was withdrawn.",
  "pt-BR": "Este identificador pertence a outro registro ou a um arquivo que foi retirado.",
};

function createSavedMessage(entry: AttachmentHistoryEntry): Localized {
  return {
    en: `This file was already saved as “${describeHistoryEntry(entry, "en").label}”, dated ${formatLongDate(entry.date, "en")}. To change that, withdraw it and add it again.`,
    "pt-BR": `Este arquivo já foi salvo como “${describeHistoryEntry(entry, "pt-BR").label}”, com data de ${formatLongDate(entry.date, "pt-BR")}. Para alterar, retire-o e adicione-o de novo.`,
  };
}

/** The checks that need no body, so that a refusal does not wait for the upload. */
export async function validateAttachmentRequest(
  tenant: Tenant,
  { patientId, date, answersId }: AttachmentRequest,
): Promise<void> {
  await getPatient(tenant, patientId);
  await getAnswerLink(tenant, patientId, answersId);
  const dateError = date && findAttachmentDateError(date, tenant.today);
  if (dateError) throw createValidationError({ date: dateError });
}

function hasSameDetails(entry: AttachmentHistoryEntry, request: AttachmentRequest): boolean {
  return isDeepStrictEqual(
    [entry.title, entry.date, entry.teeth, entry.answersId],
    [request.title, request.date ?? entry.date, request.teeth, request.answersId],
  );
}

async function assertIdIsUnused({ db, professionalId }: Tenant, id: string): Promise<void> {
  for (const table of ["attachments", "history_events"] as const) {
    const row = await db
      .selectFrom(table)
      .select("id")
      .where("professional_id", "=", professionalId)
      .where("id", "=", id)
      .executeTakeFirst();
    if (row) throw createConflictError("id_in_use", USED_ID_MESSAGE);
  }
}

/** `totalByteCount` adds a photo's thumbnail. */
export function countStoredBytes({ upload, content }: ReceivedFile): {
  byteCount: number;
  totalByteCount: number;
} {
  const isPhoto = content.mediaType === "image/jpeg";
  const byteCount = isPhoto ? content.photo.length : upload.byteCount;
  return { byteCount, totalByteCount: byteCount + (isPhoto ? content.thumbnail.length : 0) };
}

export async function insertFiles(
  tenant: Tenant,
  { upload, content }: ReceivedFile,
): Promise<{ fileId: string; thumbnailId: string | null }> {
  const { mediaType } = content;
  if (mediaType === "application/pdf") {
    await keepUpload(tenant, upload, mediaType);
    return { fileId: upload.id, thumbnailId: null };
  }
  return {
    fileId: await insertSmallFile(tenant, { mediaType, content: content.photo }),
    thumbnailId: await insertSmallFile(tenant, { mediaType, content: content.thumbnail }),
  };
}

/** A repeated request returns the stored entry. A used id with other content is a 409. */
export async function storeAttachment(
  tenant: Tenant,
  request: AttachmentRequest,
  file: ReceivedFile,
  allowanceMegabytes: number,
): Promise<AttachmentHistoryEntry> {
  const { patientId, id, title, teeth, answersId } = request;
  const { upload, content } = file;
  await lockPatient(tenant, patientId);
  await lockAccountAttachments(tenant);

  const stored = await findAttachment(tenant, request);
  if (stored) {
    if (stored.upload_hash.equals(upload.hash) && hasSameDetails(stored.entry, request))
      return stored.entry;
    throw createConflictError("id_in_use", createSavedMessage(stored.entry));
  }
  await assertIdIsUnused(tenant, id);

  const { mediaType } = content;
  const { byteCount, totalByteCount } = countStoredBytes(file);
  await assertWithinAllowance(tenant, totalByteCount, allowanceMegabytes);

  const { fileId, thumbnailId } = await insertFiles(tenant, file);
  await tenant.db
    .insertInto("attachments")
    .values({
      professional_id: tenant.professionalId,
      id,
      patient_id: patientId,
      file_id: fileId,
      thumbnail_id: thumbnailId,
      upload_hash: upload.hash,
      byte_count: totalByteCount,
    })
    .execute();

  const date = request.date ?? tenant.today;
  const facts = { type: "attachment" as const, title, teeth, mediaType, byteCount };
  const storedFacts = await appendAnswerEvent(tenant, patientId, facts, { id, date, answersId });
  return buildEventEntry(id, date, storedFacts, tenant.language);
}
