import { hash, randomUUID } from "node:crypto";
import type { CalendarDate } from "@rubrica/clinical/common";
import type { ReplyContent } from "@rubrica/clinical/replies";
import { countStoredBytes, insertFiles, type ReceivedFile } from "../attachments/storeAttachment";
import { getZonedDate, getZonedTime } from "../common/timeZones";
import type { Tenant } from "../db/tenantScope";
import { lockPatientOfDocument } from "../patients/documentLock";
import { findOpenLetter, type LetterKey } from "./letters";
import { assertReplyFits, assertUnacceptedFilesFit } from "./limits";

export type SubmittedReply = { content: ReplyContent; files: ReceivedFile[] };

/** When the reply arrived, in the professional's time zone. */
export type Receipt = { date: CalendarDate; time: string };

function toReceipt({ timeZone }: Tenant, receivedAt: Date): Receipt {
  return { date: getZonedDate(receivedAt, timeZone), time: getZonedTime(receivedAt, timeZone) };
}

function hashReply({ content, files }: SubmittedReply): Buffer {
  const fileHashes = files.map(({ upload }) => upload.hash.toString("hex"));
  return hash("sha256", JSON.stringify([content, fileHashes]), "buffer");
}

async function insertReplyFiles(
  tenant: Tenant,
  replyId: string,
  files: ReceivedFile[],
): Promise<void> {
  for (const [fileIndex, file] of files.entries()) {
    const { fileId, thumbnailId } = await insertFiles(tenant, file);
    await tenant.db
      .insertInto("reply_files")
      .values({
        professional_id: tenant.professionalId,
        id: randomUUID(),
        reply_id: replyId,
        file_index: fileIndex,
        file_id: fileId,
        thumbnail_id: thumbnailId,
        upload_hash: file.upload.hash,
        byte_count: countStoredBytes(file).totalByteCount,
      })
      .execute();
  }
}

/** Null when the form has closed. The same reply sent again is stored once, and gets its first receipt. */
export async function storeReply(
  tenant: Tenant,
  key: LetterKey,
  reply: SubmittedReply,
): Promise<Receipt | null> {
  const { db, professionalId, now } = tenant;
  // Holds back a correction, and serialises the limits of the patient's letters.
  await lockPatientOfDocument(tenant, key.documentId);
  const letter = await findOpenLetter(db, key, now);
  if (!letter) return null;

  const contentHash = hashReply(reply);
  const storedReply = await db
    .selectFrom("replies")
    .select("received_at")
    .where("professional_id", "=", professionalId)
    .where("document_id", "=", letter.id)
    .where("content_hash", "=", contentHash)
    .executeTakeFirst();
  if (storedReply) return toReceipt(tenant, storedReply.received_at);
  await assertReplyFits(tenant, letter.id);

  const id = randomUUID();
  const { content, files } = reply;
  await db
    .insertInto("replies")
    .values({
      professional_id: professionalId,
      id,
      document_id: letter.id,
      sender_name: content.senderName,
      sender_registration: content.senderRegistration,
      question_answers: JSON.stringify(content.questionAnswers),
      text: content.text,
      content_hash: contentHash,
      received_at: now,
      calendar_date: tenant.today,
    })
    .execute();
  if (files.length > 0) {
    await insertReplyFiles(tenant, id, files);
    await assertUnacceptedFilesFit(tenant, letter.id);
  }
  return toReceipt(tenant, now);
}
