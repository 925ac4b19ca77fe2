import type { FailureReason } from "@rubrica/clinical/deliveries";
import { sql } from "kysely";
import type { DeliveryErrorType } from "../common/deliveryErrors";
import type { Tenant } from "../db/tenantScope";
import type { ClaimedDelivery } from "./claims";

/** What one attempt makes of its delivery. */
export type AttemptOutcome =
  | { status: "delivered" }
  | { status: "queued"; retryDelaySeconds: number }
  | { status: "failed"; reason: FailureReason; errorType: DeliveryErrorType | null; error: string };

/** Safe to repeat after a commit whose reply was lost. */
export async function recordOutcome(
  tenant: Tenant,
  delivery: ClaimedDelivery,
  outcome: AttemptOutcome,
): Promise<void> {
  const update = tenant.db
    .updateTable("deliveries")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", delivery.id);

  if (outcome.status === "delivered") {
    await tenant.db
      .updateTable("documents")
      .set({ status: "sent" })
      .where("professional_id", "=", tenant.professionalId)
      .where("id", "=", delivery.documentId)
      .where("status", "=", "issued")
      .execute();
    // Also overwrites a failure that a concurrent cancel recorded, because the message did leave.
    await update
      .set({
        status: "delivered",
        failure_reason: null,
        error_type: null,
        error: null,
        last_event_at: tenant.now,
      })
      .execute();
    return;
  }

  const claimedUpdate = update
    .where("status", "=", "queued")
    .where("claimed_at", "=", delivery.claimedAt);
  if (outcome.status === "queued") {
    const nextAttemptAt = sql<Date>`now() + make_interval(secs => ${outcome.retryDelaySeconds})`;
    await claimedUpdate.set({ claimed_at: null, next_attempt_at: nextAttemptAt }).execute();
  } else {
    const { status, reason, errorType, error } = outcome;
    await claimedUpdate
      .set({
        status,
        failure_reason: reason,
        error_type: errorType,
        error,
        last_event_at: tenant.now,
      })
      .execute();
  }
}
