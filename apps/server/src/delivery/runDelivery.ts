import type { ServerContext } from "../context";
import { runAsProfessional, type Tenant } from "../db/tenantScope";
import type { ClaimedDelivery } from "./claims";
import { deriveLinkToken } from "./links";
import { buildDeliveryMessage } from "./messages";

const MAX_ERROR_LENGTH = 500;

async function sendMessage(
  { settings, mailer, sms }: ServerContext,
  delivery: ClaimedDelivery,
  linkToken: string,
): Promise<void> {
  const { channel, destination } = delivery;
  const message = buildDeliveryMessage(delivery, `${settings.publicUrl}/d/${linkToken}`);
  if (channel === "email") {
    return mailer.send({ to: destination, subject: message.subject, text: message.emailText });
  }
  if (!sms) throw new Error("SMS was turned off before this message was sent.");
  return sms.send({ to: destination, text: message.smsText });
}

/** A provider may echo the message, so `linkToken` is removed before the error is stored. */
function formatProviderError(error: unknown, linkToken: string): string {
  const message =
    error instanceof Error && error.message ? error.message : "The provider could not be reached.";
  return message
    .replaceAll(linkToken, "…")
    .replace(/\p{Cc}+/gu, " ")
    .slice(0, MAX_ERROR_LENGTH);
}

async function recordAcceptance(tenant: Tenant, delivery: ClaimedDelivery): Promise<void> {
  await tenant.db
    .updateTable("documents")
    .set({ status: "sent" })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", delivery.documentId)
    .where("status", "=", "issued")
    .execute();
  // Also overwrites a failure that a concurrent cancel recorded, because the message did leave.
  await tenant.db
    .updateTable("deliveries")
    .set({ status: "delivered", error: null, last_event_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", delivery.id)
    .execute();
}

async function recordFailure(tenant: Tenant, deliveryId: string, error: string): Promise<void> {
  await tenant.db
    .updateTable("deliveries")
    .set({ status: "failed", error, last_event_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", deliveryId)
    .where("status", "=", "queued")
    .execute();
}

/** A provider's error fails the delivery. A database error leaves it queued for the sweep. */
export async function runDelivery(
  context: ServerContext,
  delivery: ClaimedDelivery,
): Promise<void> {
  const linkToken = deriveLinkToken(delivery.id, context.settings.appSecret);
  try {
    await sendMessage(context, delivery, linkToken);
  } catch (error) {
    return runAsProfessional(context, delivery.professionalId, (tenant) =>
      recordFailure(tenant, delivery.id, formatProviderError(error, linkToken)),
    );
  }
  await runAsProfessional(context, delivery.professionalId, (tenant) =>
    recordAcceptance(tenant, delivery),
  );
}
