import { MAX_WRONG_ANSWER_COUNT } from "@rubrica/clinical/deliveries";
import { sql, type RawBuilder } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { getLinkCutoff } from "./links";
import { recordLockedSends } from "./sendProblems";

// All of a patient's links take the same answer, so they share one limit: the sum of their counts.
// Each function expects the caller to hold the patient's lock.

function isLiveLinkOf({ professionalId, now }: Tenant, patientId: string): RawBuilder<boolean> {
  return sql`professional_id = ${professionalId} AND link_status = 'active'
    AND created_at >= ${getLinkCutoff(now)}
    AND document_id IN (SELECT id FROM documents
      WHERE professional_id = ${professionalId} AND patient_id = ${patientId} AND status <> 'cancelled')`;
}

export async function countRemainingAnswers(tenant: Tenant, patientId: string): Promise<number> {
  const { wrongAnswerCount } = await tenant.db
    .selectFrom("deliveries")
    .select(sql<number>`coalesce(sum(wrong_answer_count), 0)`.as("wrongAnswerCount"))
    .where(isLiveLinkOf(tenant, patientId))
    .executeTakeFirstOrThrow();
  return Math.max(MAX_WRONG_ANSWER_COUNT - wrongAnswerCount, 0);
}

/** Resolves to the number of answers left. With none left, it locks every live link of the patient. */
export async function recordWrongAnswer(
  tenant: Tenant,
  patientId: string,
  deliveryId: string,
): Promise<number> {
  const update = tenant.db.updateTable("deliveries").where(isLiveLinkOf(tenant, patientId));
  await update
    .set((expression) => ({ wrong_answer_count: expression("wrong_answer_count", "+", 1) }))
    .where("id", "=", deliveryId)
    .execute();
  const remainingCount = await countRemainingAnswers(tenant, patientId);
  if (remainingCount === 0) {
    const lockedRows = await update
      .set({ link_status: "locked", last_event_at: tenant.now })
      .returning("id")
      .execute();
    await recordLockedSends(
      tenant,
      lockedRows.map(({ id }) => id),
    );
  }
  return remainingCount;
}

export async function resetWrongAnswers(tenant: Tenant, patientId: string): Promise<void> {
  await tenant.db
    .updateTable("deliveries")
    .set({ wrong_answer_count: 0 })
    .where(isLiveLinkOf(tenant, patientId))
    .where("wrong_answer_count", ">", 0)
    .execute();
}
