import { isRequestDocument } from "@rubrica/clinical/answers";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { createAnswerFilter, listVersionIds } from "./queries";

/**
 * Call it after an entry with `answersId` is added, voided or deleted. It updates the request's
 * latest version, and does nothing without `answersId`. The caller holds the patient's lock.
 */
export async function refreshAnsweredRequest(
  tenant: Tenant,
  patientId: string,
  answersId: string | undefined,
): Promise<void> {
  if (!answersId) return;
  const versionIds = await listVersionIds(tenant, answersId);
  const isAnswer = createAnswerFilter(tenant, { patientId, versionIds });
  await tenant.db
    .updateTable("answer_requests")
    .set({ is_answered: sql`EXISTS (SELECT FROM history_events WHERE ${isAnswer})` })
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", sql<string>`ANY (${versionIds})`)
    .execute();
}

/** `request` is issued and not cancelled. The caller holds its lock and the patient's. */
export async function trackRequest(
  tenant: Tenant,
  request: ClinicalDocument,
  isExpected: boolean,
): Promise<void> {
  if (!request.issuedAt) throw new Error("Expected the request to be issued");
  await tenant.db
    .insertInto("answer_requests")
    .values({
      professional_id: tenant.professionalId,
      document_id: request.id,
      patient_id: request.patientId,
      issued_at: new Date(request.issuedAt),
      is_expected: isExpected,
    })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "document_id"]).doUpdateSet({ is_expected: isExpected }),
    )
    .execute();
}

/** Undefined for a document that is not tracked. */
export async function findIsAnswerExpected(
  tenant: Tenant,
  documentId: string,
): Promise<boolean | undefined> {
  const row = await tenant.db
    .selectFrom("answer_requests")
    .select("is_expected")
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .executeTakeFirst();
  return row?.is_expected;
}

/**
 * A correction keeps its original's answers and its "No answer expected", so call this before the
 * original is cancelled. Does nothing for a document that is not a request.
 */
export async function trackIssuedDocument(
  tenant: Tenant,
  document: ClinicalDocument,
): Promise<void> {
  if (!isRequestDocument(document)) return;
  if (!document.replacesId) return trackRequest(tenant, document, true);

  const wasExpected = await findIsAnswerExpected(tenant, document.replacesId);
  await trackRequest(tenant, document, wasExpected ?? true);
  await refreshAnsweredRequest(tenant, document.patientId, document.id);
}

export async function untrackDocument(tenant: Tenant, documentId: string): Promise<void> {
  await tenant.db
    .deleteFrom("answer_requests")
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .execute();
}
