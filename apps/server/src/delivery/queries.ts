import type { Language } from "@rubrica/clinical/common";
import type { Delivery } from "@rubrica/clinical/deliveries";
import {
  sql,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  type ShallowDehydrateObject,
} from "kysely";
import { formatDeliveryError } from "../common/deliveryErrors";
import type { Database } from "../db/database";
import type { Tenant, TenantReader } from "../db/tenantScope";
import { clearSendProblems, recordFailedSends, restoreSendProblems } from "./sendProblems";

const DELIVERY_COLUMNS = [
  "id",
  "document_id",
  "document_count",
  "channel",
  "destination",
  "status",
  "failure_reason",
  "error_type",
  "error",
  "link_status",
  "created_at",
  "opened_at",
] as const;

type DeliveryRow = Pick<Selectable<Database["deliveries"]>, (typeof DELIVERY_COLUMNS)[number]>;

/** Oldest first. */
export function selectDeliveries(
  tenant: TenantReader,
  documentId: string | Expression<string>,
): SelectQueryBuilder<Database, "deliveries", DeliveryRow> {
  return tenant.db
    .selectFrom("deliveries")
    .select(DELIVERY_COLUMNS)
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .orderBy("send_index")
    .orderBy("channel");
}

/** A row that was nested in another as JSON has its timestamps as strings. */
export function toDelivery(
  row: DeliveryRow | ShallowDehydrateObject<DeliveryRow>,
  language: Language,
): Delivery {
  return {
    id: row.id,
    documentId: row.document_id,
    documentCount: row.document_count,
    channel: row.channel,
    destination: row.destination,
    status: row.status,
    failureReason: row.failure_reason,
    error: formatDeliveryError(row.error_type, row.error, language),
    linkStatus: row.link_status,
    createdAt: new Date(row.created_at).toISOString(),
    openedAt: row.opened_at && new Date(row.opened_at).toISOString(),
  };
}

export async function listDeliveries(tenant: Tenant, documentId: string): Promise<Delivery[]> {
  const rows = await selectDeliveries(tenant, documentId).execute();
  return rows.map((row) => toDelivery(row, tenant.language));
}

/** For a cancelled document. The others of its message still leave. The caller holds the patient's lock. */
export async function withdrawDeliveries(tenant: Tenant, documentId: string): Promise<void> {
  await clearSendProblems(tenant, [documentId]);
  await tenant.db
    .updateTable("deliveries")
    .set({
      status: "failed",
      error_type: "document_cancelled",
      last_event_at: tenant.now,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .where("status", "=", "queued")
    .execute();
}

/** Fails the messages still queued for a deceased patient. The caller holds the patient's lock. */
export async function withdrawPatientDeliveries(tenant: Tenant, patientId: string): Promise<void> {
  const documentIds = tenant.db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", patientId);
  const failedRows = await tenant.db
    .updateTable("deliveries")
    .set({ status: "failed", error_type: "patient_deceased", last_event_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "in", documentIds)
    .where("status", "=", "queued")
    .returning("id")
    .execute();
  // The worklist shows these only if the death is undone.
  await recordFailedSends(
    tenant,
    failedRows.map(({ id }) => id),
  );
}

/** Revokes the links of the deliveries that meet `condition`, and fails those still queued. */
async function revokeDeliveries(tenant: Tenant, condition: Expression<boolean>): Promise<void> {
  const update = tenant.db
    .updateTable("deliveries")
    .where("professional_id", "=", tenant.professionalId)
    .where(condition);

  const [revokedRows, failedRows] = await Promise.all([
    update
      .set({ link_status: "revoked" })
      .where("link_status", "=", "active")
      .returning(["document_id", "status"])
      .execute(),
    update
      .set({
        status: "failed",
        error_type: "contact_changed",
        last_event_at: tenant.now,
      })
      .where("status", "=", "queued")
      .returning("id")
      .execute(),
  ]);
  await recordFailedSends(
    tenant,
    failedRows.map(({ id }) => id),
  );
  await restoreSendProblems(
    tenant,
    revokedRows.filter((row) => row.status === "delivered").map((row) => row.document_id),
  );
}

/** Revokes the links sent to `oldDestination`, and fails the messages still queued for it. */
export function revokeLinks(
  tenant: Tenant,
  patientId: string,
  oldDestination: string,
): Promise<void> {
  return revokeDeliveries(
    tenant,
    sql`destination = ${oldDestination} AND document_id IN (
      SELECT id FROM documents
      WHERE professional_id = ${tenant.professionalId} AND patient_id = ${patientId})`,
  );
}

/** Likewise for each message with documents of several of `patientIds`, which one link opens. */
export function revokeMixedMessages(tenant: Tenant, patientIds: string[]): Promise<void> {
  return revokeDeliveries(
    tenant,
    sql`message_id IN (
      SELECT message_id FROM deliveries JOIN documents ON documents.id = document_id
      WHERE deliveries.professional_id = ${tenant.professionalId}
        AND documents.professional_id = ${tenant.professionalId} AND patient_id = ANY (${patientIds})
      GROUP BY message_id HAVING count(DISTINCT patient_id) > 1)`,
  );
}
