import type { CalendarDate, Language } from "@rubrica/clinical/common";
import { MAX_WRONG_ANSWER_COUNT, type Channel } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { addYears } from "date-fns/addYears";
import { sql, type Updateable } from "kysely";
import type { Database, Db } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { lockDocument } from "../documents/queries";
import { createNotFoundError } from "../http/errors";
import { getPatient } from "../patients/queries";

const LINK_LIFETIME_YEARS = 1;

export type Link = {
  linkHash: Buffer;
  deliveryId: string;
  professionalId: string;
  documentId: string;
  channel: Channel;
  status: "active" | "locked" | "revoked" | "expired";
  wrongAnswerCount: number;
  openedAt: Date | null;
  cancelledDate: CalendarDate | null;
  /** True when a corrected version was issued in place of the document. */
  isReplaced: boolean;
  professionalName: string;
  language: Language;
};

export type AnswerProblem = "malformed" | "wrong";

type AnswerResult =
  | { isAdmitted: true; document: ClinicalDocument }
  | { isAdmitted: false; link: Link; problem: AnswerProblem | null };

export async function getLink(db: Db, linkHash: Buffer, now: Date): Promise<Link> {
  const row = await db
    .selectFrom("deliveries")
    .innerJoin("documents", "documents.id", "deliveries.document_id")
    .whereRef("documents.professional_id", "=", "deliveries.professional_id")
    .select([
      "deliveries.id as deliveryId",
      "deliveries.professional_id as professionalId",
      "deliveries.created_at as createdAt",
      "document_id as documentId",
      "channel",
      "link_status as status",
      "wrong_answer_count as wrongAnswerCount",
      "opened_at as openedAt",
      "cancelled_date as cancelledDate",
      sql<boolean>`replaced_by_id IS NOT NULL`.as("isReplaced"),
      sql<string>`printout -> 'issuer' ->> 'name'`.as("professionalName"),
      sql<Language>`printout ->> 'language'`.as("language"),
    ])
    .where("link_hash", "=", linkHash)
    .executeTakeFirst();
  if (!row) throw createNotFoundError("link");

  const { createdAt, ...link } = row;
  const isExpired = addYears(createdAt, LINK_LIFETIME_YEARS) < now;
  return { ...link, linkHash, status: isExpired ? "expired" : link.status };
}

/** Whoever receives a misdirected SMS knows that number, so it admits only an e-mailed link. */
function isCorrectAnswer(answer: string, channel: Channel, patient: Patient): boolean {
  if (answer === patient.birthDate.slice(0, 4)) return true;
  return channel === "email" && answer === patient.phone?.slice(-4);
}

async function updateDelivery(
  tenant: Tenant,
  link: Link,
  columns: Updateable<Database["deliveries"]>,
): Promise<void> {
  await tenant.db
    .updateTable("deliveries")
    .set(columns)
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", link.deliveryId)
    .execute();
}

async function recordWrongAnswer(tenant: Tenant, link: Link): Promise<Link> {
  const wrongAnswerCount = link.wrongAnswerCount + 1;
  const isLocked = wrongAnswerCount >= MAX_WRONG_ANSWER_COUNT;
  await updateDelivery(tenant, link, {
    wrong_answer_count: wrongAnswerCount,
    ...(isLocked && { link_status: "locked", last_event_at: tenant.now }),
  });
  return { ...link, wrongAnswerCount, status: isLocked ? "locked" : link.status };
}

async function recordFirstView(tenant: Tenant, link: Link): Promise<void> {
  await updateDelivery(tenant, link, { opened_at: tenant.now, last_event_at: tenant.now });
  await tenant.db
    .updateTable("documents")
    .set({ status: "viewed" })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", link.documentId)
    .where("status", "in", ["issued", "sent"])
    .execute();
}

/** A refusal is returned and not thrown, because the wrong-answer count must commit. */
export async function checkAnswer(
  tenant: Tenant,
  { documentId, linkHash }: Link,
  typedAnswer: string,
): Promise<AnswerResult> {
  // The link is read again under the document's lock, which serialises answers and a cancel.
  const document = await lockDocument(tenant, documentId);
  const [link, patient] = await Promise.all([
    getLink(tenant.db, linkHash, tenant.now),
    getPatient(tenant, document.patientId),
  ]);
  if (link.status !== "active" || link.cancelledDate)
    return { isAdmitted: false, link, problem: null };

  const answer = typedAnswer.normalize("NFKC").replace(/[\s.-]/g, "");
  if (!/^\d{4}$/.test(answer)) return { isAdmitted: false, link, problem: "malformed" };
  if (!isCorrectAnswer(answer, link.channel, patient)) {
    return { isAdmitted: false, link: await recordWrongAnswer(tenant, link), problem: "wrong" };
  }

  if (!link.openedAt) await recordFirstView(tenant, link);
  return { isAdmitted: true, document };
}
