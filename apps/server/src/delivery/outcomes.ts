import type { FailureReason } from "@rubrica/clinical/deliveries";
import { sql } from "kysely";
import type { DeliveryErrorType } from "../common/deliveryErrors";
import type { Tenant } from "../db/tenantScope";
import type { ClaimedMessage } from "./claims";
import { clearSendProblems, recordFailedSends } from "./sendProblems";

/** What one attempt makes of its message. */
export type AttemptOutcome =
  | { status: "delivered" }
  | { status: "queued"; retryDelaySeconds: number }
  | { status: "failed"; reason: FailureReason; errorType: DeliveryErrorType | null; error: string };

/** Serialises the outcome with the patient's other channel, answers, sends and cancellations. */
async function lockRecipient(tenant: Tenant, { patientId }: ClaimedMessage): Promise<void> {
  await tenant.db
    .selectFrom("patients")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", patientId)
    .forNoKeyUpdate()
    .execute();
}

async function recordDelivered(tenant: Tenant, deliveryIds: string[]): Promise<void> {
  const documentIds = tenant.db
    .selectFrom("deliveries")
    .select("document_id")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", deliveryIds);
  await tenant.db
    .updateTable("documents")
    .set({ status: "sent" })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", documentIds)
    .where("status", "=", "issued")
    .execute();
  // Also overwrites a failure that a concurrent cancel recorded, because the message did leave.
  const rows = await tenant.db
    .updateTable("deliveries")
    .set({
      status: "delivered",
      failure_reason: null,
      error_type: null,
      error: null,
      last_event_at: tenant.now,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", deliveryIds)
    .returning(["document_id", "link_status"])
    .execute();
  const usableRows = rows.filter((row) => row.link_status === "active");
  await clearSendProblems(
    tenant,
    usableRows.map((row) => row.document_id),
  );
}

/** Safe to repeat after a commit whose reply was lost. */
export async function recordOutcome(
  tenant: Tenant,
  message: ClaimedMessage,
  outcome: AttemptOutcome,
): Promise<void> {
  await lockRecipient(tenant, message);
  const deliveryIds = message.documents.map(({ deliveryId }) => deliveryId);
  if (outcome.status === "delivered") return recordDelivered(tenant, deliveryIds);

  const claimedUpdate = tenant.db
    .updateTable("deliveries")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "in", deliveryIds)
    .where("status", "=", "queued")
    .where("claimed_at", "=", message.claimedAt);
  if (outcome.status === "queued") {
    const nextAttemptAt = sql<Date>`now() + make_interval(secs => ${outcome.retryDelaySeconds})`;
    await claimedUpdate.set({ claimed_at: null, next_attempt_at: nextAttemptAt }).execute();
    return;
  }

  const { status, reason, errorType, error } = outcome;
  const failedRows = await claimedUpdate
    .set({
      status,
      failure_reason: reason,
      error_type: errorType,
      error,
      last_event_at: tenant.now,
    })
    .returning("id")
    .execute();
  await recordFailedSends(
    tenant,
    failedRows.map(({ id }) => id),
  );
}
