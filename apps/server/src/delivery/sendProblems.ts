import type { SendProblem } from "@rubrica/clinical/deliveries";
import { sql, type RawBuilder } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { getLinkCutoff } from "./links";

// Each function expects the caller to hold the patient's lock.

const SEND_PROBLEM_SQL = sql<SendProblem | null>`(
  SELECT type FROM send_problems
  WHERE professional_id = documents.professional_id AND document_id = documents.id
)`;

/** For a query on `documents`. */
export const SEND_PROBLEM_COLUMN = SEND_PROBLEM_SQL.as("send_problem");

/** Records `type` for the document of each of `deliveryIds` that meets `condition`, undismissed. */
async function upsertSendProblems(
  tenant: Tenant,
  type: SendProblem,
  deliveryIds: string[],
  condition: RawBuilder<unknown>,
): Promise<void> {
  if (deliveryIds.length === 0) return;
  await sql`
    INSERT INTO send_problems (professional_id, document_id, delivery_id, type, occurred_at)
    SELECT DISTINCT ON (document_id) professional_id, document_id, id, ${type}::text, last_event_at
    FROM deliveries
    WHERE professional_id = ${tenant.professionalId} AND id = ANY (${deliveryIds}) AND (${condition})
    ORDER BY document_id, send_index DESC, channel
    ON CONFLICT (professional_id, document_id) DO UPDATE
    SET delivery_id = excluded.delivery_id, type = excluded.type,
      occurred_at = excluded.occurred_at, dismissed_at = NULL
  `.execute(tenant.db);
}

/** A failure is no problem while the other channel or a later send can reach the patient, or after a view. */
export function recordFailedSends(tenant: Tenant, deliveryIds: string[]): Promise<void> {
  const isUnresolved = sql`NOT EXISTS (
    SELECT FROM deliveries AS other
    WHERE other.professional_id = deliveries.professional_id
      AND other.document_id = deliveries.document_id
      AND (other.opened_at > deliveries.created_at
        OR other.send_index >= deliveries.send_index AND other.link_status = 'active'
          AND other.status IN ('queued', 'delivered')))`;
  return upsertSendProblems(tenant, "failed", deliveryIds, isUnresolved);
}

/**
 * A lock covers a year of the patient's links. It is a problem for the messages that were tried,
 * and for the documents that reached the patient and were never viewed.
 */
export function recordLockedSends(tenant: Tenant, deliveryIds: string[]): Promise<void> {
  const wasTried = sql`EXISTS (
    SELECT FROM deliveries AS sibling
    WHERE sibling.message_id = deliveries.message_id AND sibling.wrong_answer_count > 0)`;
  const isUnread = sql`status <> 'failed' AND (SELECT status <> 'viewed' FROM documents
    WHERE professional_id = deliveries.professional_id AND id = deliveries.document_id)`;
  return upsertSendProblems(tenant, "locked", deliveryIds, sql`${wasTried} OR ${isUnread}`);
}

/**
 * For documents that lost a link. That link may have hidden a failure or lock of their latest
 * e-mail or SMS, or the lock of a link shared since. A problem that is already recorded stays as it
 * is, so its dismissal holds.
 */
export async function restoreSendProblems(tenant: Tenant, documentIds: string[]): Promise<void> {
  if (documentIds.length === 0) return;
  const isUnresolved = sql<boolean>`NOT EXISTS (
    SELECT FROM deliveries AS other
    WHERE other.professional_id = deliveries.professional_id
      AND other.document_id = deliveries.document_id
      AND (other.opened_at > deliveries.last_event_at
        OR other.send_index > deliveries.send_index AND other.channel <> 'share'))`;
  const rows = await tenant.db
    .selectFrom("deliveries")
    .innerJoin("documents", "documents.id", "deliveries.document_id")
    .select(["deliveries.id", "deliveries.status", "link_status"])
    .where("deliveries.professional_id", "=", tenant.professionalId)
    .where("documents.professional_id", "=", tenant.professionalId)
    .where("document_id", "in", documentIds)
    .where("documents.status", "<>", "cancelled")
    .where("deliveries.created_at", ">=", getLinkCutoff(tenant.now))
    .where(isUnresolved)
    .where(sql<boolean>`${SEND_PROBLEM_SQL} IS NULL`)
    .execute();
  const failedIds = rows.filter((row) => row.status === "failed").map(({ id }) => id);
  const lockedIds = rows.filter((row) => row.link_status === "locked").map(({ id }) => id);
  await recordFailedSends(tenant, failedIds);
  await recordLockedSends(tenant, lockedIds);
}

export async function clearSendProblems(tenant: Tenant, documentIds: string[]): Promise<void> {
  if (documentIds.length === 0) return;
  await tenant.db
    .deleteFrom("send_problems")
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "in", documentIds)
    .execute();
}
