import type { DeliveryActivity, DeliveryEvent, PushToken } from "@rubrica/clinical/deliveries";
import { subHours } from "date-fns/subHours";
import type { Selectable } from "kysely";
import { createSignedOutError } from "../common/errors";
import { DISPLAY_NAME_SQL } from "../db/patientNames";
import type { DeliveryTables } from "../db/tables/delivery";
import type { Tenant } from "../db/tenantScope";

/** Covers the largest batch: 20 documents on two channels. */
const MAX_ROW_COUNT = 40;
const ACTIVITY_WINDOW_HOURS = 24;

type DeliveryState = Pick<
  Selectable<DeliveryTables["deliveries"]>,
  "status" | "link_status" | "opened_at"
>;

function getEventType(delivery: DeliveryState): DeliveryEvent["type"] | null {
  if (delivery.link_status === "locked") return "locked";
  if (delivery.opened_at) return "viewed";
  return delivery.status === "queued" || delivery.status === "shared" ? null : delivery.status;
}

/** The latest event of each recent message. It has no cursor, which a late commit could slip behind. */
export async function getDeliveryActivity(tenant: Tenant): Promise<DeliveryActivity> {
  const rows = await tenant.db
    .selectFrom("deliveries")
    .innerJoin("documents", "documents.id", "deliveries.document_id")
    .innerJoin("patients", "patients.id", "documents.patient_id")
    .select([
      "deliveries.id",
      "deliveries.status",
      "message_id",
      "document_id",
      "channel",
      "failure_reason",
      "link_status",
      "opened_at",
      DISPLAY_NAME_SQL.as("patient_name"),
    ])
    .where("deliveries.professional_id", "=", tenant.professionalId)
    .where("documents.professional_id", "=", tenant.professionalId)
    .where("patients.professional_id", "=", tenant.professionalId)
    .where("last_event_at", ">", subHours(tenant.now, ACTIVITY_WINDOW_HOURS))
    // A cancellation is the professional's own act, and the rest of its message still leaves.
    .where("error_type", "is distinct from", "document_cancelled")
    .where("error_type", "is distinct from", "patient_deceased")
    .orderBy("last_event_at", "desc")
    .orderBy("message_id", "desc")
    .orderBy("document_index")
    .limit(MAX_ROW_COUNT)
    .execute();

  const latestRows = rows.filter(
    (row, index) => rows.findIndex((other) => other.message_id === row.message_id) === index,
  );
  const events = latestRows.flatMap((row) => {
    const type = getEventType(row);
    if (!type) return [];
    return {
      id: `${row.id}:${type}`,
      type,
      documentId: row.document_id,
      channel: row.channel,
      failureReason: row.failure_reason,
      patientName: row.patient_name,
    };
  });
  return { events, hasQueuedDeliveries: rows.some(({ status }) => status === "queued") };
}

export async function savePushToken(tenant: Tenant, { token, platform }: PushToken): Promise<void> {
  if (!tenant.sessionId) throw createSignedOutError();
  const columns = { token, platform, updated_at: tenant.now };
  await tenant.db
    .insertInto("push_tokens")
    .values({ professional_id: tenant.professionalId, session_id: tenant.sessionId, ...columns })
    .onConflict((conflict) =>
      conflict.columns(["professional_id", "session_id"]).doUpdateSet(columns),
    )
    .execute();
}
