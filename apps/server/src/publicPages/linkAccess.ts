import type { CalendarDate, Language } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { sql } from "kysely";
import { createNotFoundError } from "../common/errors";
import type { Db } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { getLinkCutoff } from "../delivery/links";
import {
  countRemainingAnswers,
  recordWrongAnswer,
  resetWrongAnswers,
} from "../delivery/wrongAnswers";
import { lockDocument } from "../documents/queries";
import { lockPatient } from "../patients/queries";

export type Link = {
  linkHash: Buffer;
  deliveryId: string;
  professionalId: string;
  documentId: string;
  patientId: string;
  /** False for an SMS link, because whoever receives a misdirected SMS knows that number. */
  acceptsPhoneDigits: boolean;
  status: "active" | "locked" | "revoked" | "expired";
  openedAt: Date | null;
  cancelledDate: CalendarDate | null;
  /** True when a corrected version was issued in place of the document. */
  isReplaced: boolean;
  professionalName: string;
  language: Language;
};

export type AnswerProblem = { type: "malformed" | "wrong"; remainingCount: number };

type AnswerResult =
  | { isAdmitted: true; document: ClinicalDocument }
  | { isAdmitted: false; link: Link; problem: AnswerProblem | null };

export async function getLink(db: Db, linkHash: Buffer, now: Date): Promise<Link> {
  const row = await db
    .selectFrom("deliveries")
    .innerJoin("documents", "documents.id", "deliveries.document_id")
    .whereRef("documents.professional_id", "=", "deliveries.professional_id")
    .innerJoin("patients", "patients.id", "documents.patient_id")
    .whereRef("patients.professional_id", "=", "deliveries.professional_id")
    .select([
      "deliveries.id as deliveryId",
      "deliveries.professional_id as professionalId",
      "deliveries.created_at as createdAt",
      "document_id as documentId",
      "patient_id as patientId",
      sql<boolean>`channel = 'email' AND phone IS NOT NULL`.as("acceptsPhoneDigits"),
      "link_status as status",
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
  const isExpired = createdAt < getLinkCutoff(now);
  return { ...link, linkHash, status: isExpired ? "expired" : link.status };
}

function isCorrectAnswer(answer: string, link: Link, patient: Patient): boolean {
  if (answer === patient.birthDate.slice(0, 4)) return true;
  return link.acceptsPhoneDigits && answer === patient.phone?.slice(-4);
}

async function recordFirstView(tenant: Tenant, link: Link): Promise<void> {
  await tenant.db
    .updateTable("deliveries")
    .set({ opened_at: tenant.now, last_event_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", link.deliveryId)
    .execute();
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
  { patientId, documentId, linkHash }: Link,
  typedAnswer: string,
): Promise<AnswerResult> {
  // The link is read again under these locks, which serialise the patient's answers and a cancel.
  const patient = await lockPatient(tenant, patientId);
  const document = await lockDocument(tenant, documentId);
  const link = await getLink(tenant.db, linkHash, tenant.now);
  if (link.status !== "active" || link.cancelledDate)
    return { isAdmitted: false, link, problem: null };

  const answer = typedAnswer.normalize("NFKC").replace(/[\s.-]/g, "");
  if (!/^\d{4}$/.test(answer)) {
    const remainingCount = await countRemainingAnswers(tenant, patientId);
    return { isAdmitted: false, link, problem: { type: "malformed", remainingCount } };
  }
  if (!isCorrectAnswer(answer, link, patient)) {
    const remainingCount = await recordWrongAnswer(tenant, patientId, link.deliveryId);
    if (remainingCount === 0)
      return { isAdmitted: false, link: { ...link, status: "locked" }, problem: null };
    return { isAdmitted: false, link, problem: { type: "wrong", remainingCount } };
  }

  await resetWrongAnswers(tenant, patientId);
  if (!link.openedAt) await recordFirstView(tenant, link);
  return { isAdmitted: true, document };
}
