import type { CalendarDate, Language } from "@rubrica/clinical/common";
import type { DocumentType } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { sql } from "kysely";
import { createNotFoundError } from "../common/errors";
import type { Db } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { getLinkCutoff } from "../delivery/links";
import { clearSendProblems } from "../delivery/sendProblems";
import {
  countRemainingAnswers,
  recordWrongAnswer,
  resetWrongAnswers,
} from "../delivery/wrongAnswers";
import { lockPatientOfDocument } from "../patients/documentLock";
import { parseAnswer } from "./parseAnswer";

export type LinkedDocument = {
  deliveryId: string;
  documentId: string;
  type: DocumentType;
  cancelledDate: CalendarDate | null;
  /** True when a corrected version was issued in place of the document. */
  isReplaced: boolean;
};

export type Link = {
  linkHash: Buffer;
  professionalId: string;
  /** The delivery that counts this link's wrong answers, and its document. */
  deliveryId: string;
  documentId: string;
  /** Only for an e-mailed link: whoever receives a misdirected SMS or chat message knows that number. */
  acceptsPhoneDigits: boolean;
  status: "active" | "locked" | "revoked" | "expired";
  professionalName: string;
  language: Language;
  /** In their message's order. A document's own link has that one alone. */
  documents: LinkedDocument[];
};

export type AnswerProblem = { type: "malformed" | "wrong"; remainingCount: number };

type AnswerResult = { isAdmitted: boolean; link: Link; problem: AnswerProblem | null };

export function listValidDocuments({ documents }: Link): LinkedDocument[] {
  return documents.filter(({ cancelledDate }) => !cancelledDate);
}

export async function getLink(db: Db, linkHash: Buffer, now: Date): Promise<Link> {
  const rows = await db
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
      "documents.type",
      sql<boolean>`channel = 'email' AND phone IS NOT NULL`.as("acceptsPhoneDigits"),
      "link_status as status",
      "cancelled_date as cancelledDate",
      sql<boolean>`replaced_by_id IS NOT NULL`.as("isReplaced"),
      sql<string>`printout -> 'issuer' ->> 'name'`.as("professionalName"),
      sql<Language>`printout ->> 'language'`.as("language"),
    ])
    .where(({ or, eb }) => or([eb("link_hash", "=", linkHash), eb("own_link_hash", "=", linkHash)]))
    .orderBy("document_index")
    .execute();
  // A cancelled document's row counts no wrong answers and is not locked, so another one leads.
  const leadingRow = rows.find(({ cancelledDate }) => !cancelledDate) ?? rows[0];
  if (!leadingRow) throw createNotFoundError("link");

  const status = leadingRow.createdAt < getLinkCutoff(now) ? "expired" : leadingRow.status;
  return { ...leadingRow, linkHash, status, documents: rows };
}

function isCorrectAnswer(answer: string, link: Link, patient: Patient): boolean {
  if (answer === patient.birthDate.slice(0, 4)) return true;
  return link.acceptsPhoneDigits && answer === patient.phone?.slice(-4);
}

async function recordView(tenant: Tenant, documents: LinkedDocument[]): Promise<void> {
  const documentIds = documents.map(({ documentId }) => documentId);
  await tenant.db
    .updateTable("documents")
    .set({ status: "viewed" })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", documentIds)
    .where("status", "in", ["issued", "sent"])
    .execute();
  await tenant.db
    .updateTable("deliveries")
    .set({ opened_at: tenant.now, last_event_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where(
      "id",
      "in",
      documents.map(({ deliveryId }) => deliveryId),
    )
    .where("opened_at", "is", null)
    .execute();
  await clearSendProblems(tenant, documentIds);
}

/** A refusal is returned and not thrown, because the wrong-answer count must commit. */
export async function checkAnswer(
  tenant: Tenant,
  { documentId, linkHash }: Link,
  typedAnswer: string,
): Promise<AnswerResult> {
  // The link is read again under this lock, which serialises the patient's answers and a cancel.
  const patient = await lockPatientOfDocument(tenant, documentId);
  const patientId = patient.id;
  const link = await getLink(tenant.db, linkHash, tenant.now);
  const validDocuments = listValidDocuments(link);
  if (link.status !== "active" || validDocuments.length === 0)
    return { isAdmitted: false, link, problem: null };

  const answer = parseAnswer(typedAnswer);
  if (answer === null) {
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
  await recordView(tenant, validDocuments);
  return { isAdmitted: true, link, problem: null };
}
