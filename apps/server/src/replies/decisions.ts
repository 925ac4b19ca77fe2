import type { Localized } from "@rubrica/clinical/common";
import type { Reply, ReplyStatus } from "@rubrica/clinical/replies";
import { appendAnswerEvent } from "../answers/appendAnswer";
import { refreshAnsweredRequest } from "../answers/requestTracking";
import { assertWithinAllowance, lockAccountAttachments } from "../attachments/allowance";
import { withdrawAttachment } from "../attachments/queries";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent } from "../historyEvents/events";
import { lockPatientOfDocument } from "../patients/documentLock";
import { getReply, listReplyFiles } from "./queries";

const MESSAGES = {
  accepted: {
    en: "This reply is already in the history. Mark it as entered in error instead.",
    "pt-BR": "Esta resposta já está no histórico. Você pode marcá-la como registrada por engano.",
  },
  notAccepted: {
    en: "This reply is not in the history. Dismiss it instead.",
    "pt-BR": "Esta resposta não está no histórico. Você pode dispensá-la.",
  },
} satisfies Record<string, Localized>;

/** Requests hold the patient's lock. The row's own lock holds back `deleteDismissedReplies`. */
async function lockReply(tenant: Tenant, id: string): Promise<Reply> {
  const { documentId } = await getReply(tenant, id);
  await lockPatientOfDocument(tenant, documentId);
  await tenant.db
    .selectFrom("replies")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .forNoKeyUpdate()
    .execute();
  return getReply(tenant, id);
}

async function updateStatus(tenant: Tenant, reply: Reply, status: ReplyStatus): Promise<Reply> {
  await tenant.db
    .updateTable("replies")
    .set({ status, dismissed_at: status === "dismissed" ? tenant.now : null })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", reply.id)
    .execute();
  return { ...reply, status };
}

async function attachFiles(
  tenant: Tenant,
  reply: Reply,
  allowanceMegabytes: number,
): Promise<void> {
  const files = await listReplyFiles(tenant, reply.id);
  if (files.length === 0) return;
  await lockAccountAttachments(tenant);
  const totalByteCount = files.reduce((total, file) => total + file.byte_count, 0);
  await assertWithinAllowance(tenant, totalByteCount, allowanceMegabytes);

  // The name alone, because stored wording would stay in one language.
  const title = reply.senderName;
  for (const { mediaType, byteCount, ...columns } of files) {
    await tenant.db
      .insertInto("attachments")
      .values({ professional_id: tenant.professionalId, patient_id: reply.patientId, ...columns })
      .execute();
    await appendHistoryEvent(
      tenant,
      reply.patientId,
      { type: "attachment", title, teeth: [], mediaType, byteCount, isFromReply: true },
      { id: columns.id, date: reply.date, createdAt: new Date(reply.receivedAt) },
    );
  }
}

/** Adds the reply and its files to the history, on the day of receipt. A repeat changes nothing. */
export async function acceptReply(
  tenant: Tenant,
  id: string,
  allowanceMegabytes: number,
): Promise<Reply> {
  const reply = await lockReply(tenant, id);
  if (reply.status === "accepted") return reply;

  await attachFiles(tenant, reply, allowanceMegabytes);
  const { senderName, senderRegistration, questionAnswers, text } = reply;
  // One millisecond after its files, so that the timeline lists the reply above them.
  const createdAt = new Date(Date.parse(reply.receivedAt) + 1);
  await appendAnswerEvent(
    tenant,
    reply.patientId,
    {
      type: "reply",
      senderName,
      senderRegistration,
      questionAnswers,
      text,
      fileCount: reply.files.length,
      amendments: [],
    },
    { id, date: reply.date, createdAt, answersId: reply.documentId },
  );
  return updateStatus(tenant, reply, "accepted");
}

/** Dismisses a reply, or restores it as new. A repeat changes nothing. */
export async function setUnacceptedStatus(
  tenant: Tenant,
  id: string,
  status: Exclude<ReplyStatus, "accepted">,
): Promise<Reply> {
  const reply = await lockReply(tenant, id);
  if (reply.status === "accepted") throw createConflictError("already_accepted", MESSAGES.accepted);
  return reply.status === status ? reply : updateStatus(tenant, reply, status);
}

/** Marks an accepted reply as entered in error, and withdraws its files. A repeat changes nothing. */
export async function strikeReply(tenant: Tenant, id: string): Promise<Reply> {
  const reply = await lockReply(tenant, id);
  if (reply.status !== "accepted") throw createConflictError("not_accepted", MESSAGES.notAccepted);
  if (reply.struckDate) return reply;

  await tenant.db
    .updateTable("history_events")
    .set({ amendments: JSON.stringify([{ kind: "error", date: tenant.today }]) })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  for (const file of reply.files)
    await withdrawAttachment(tenant, { patientId: reply.patientId, id: file.id });
  await refreshAnsweredRequest(tenant, reply.patientId, reply.documentId);
  return getReply(tenant, id);
}
