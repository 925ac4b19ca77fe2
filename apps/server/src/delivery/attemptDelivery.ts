import type { ServerContext } from "../context";
import { SendError } from "../messaging/sendError";
import type { ClaimedDelivery } from "./claims";
import { deriveLinkToken } from "./links";
import { buildDeliveryMessage } from "./messages";
import type { AttemptOutcome } from "./outcomes";
import { getRetryDelaySeconds } from "./retryDelay";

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
  if (!sms) throw new SendError("", { reason: "unavailable", errorType: "sms_off" });
  return sms.send({ to: destination, text: message.smsText });
}

/** A provider may echo the message, so `linkToken` is removed before the error is stored. */
function formatProviderError({ message }: SendError, linkToken: string): string {
  return message
    .replaceAll(linkToken, "…")
    .replace(/\p{Cc}+/gu, " ")
    .slice(0, MAX_ERROR_LENGTH);
}

/** Hands the message to its provider once. Only a message that is known not to have left is retried. */
export async function attemptDelivery(
  context: ServerContext,
  delivery: ClaimedDelivery,
): Promise<AttemptOutcome> {
  const linkToken = deriveLinkToken(delivery.id, context.settings.appSecret);
  try {
    await sendMessage(context, delivery, linkToken);
    return { status: "delivered" };
  } catch (error) {
    if (!(error instanceof SendError)) throw error;

    const { reason, errorType = null, code, retryAfterSeconds } = error.details;
    const retryDelaySeconds =
      reason === "unavailable"
        ? getRetryDelaySeconds(delivery.secondsSinceFirstAttempt, retryAfterSeconds)
        : null;
    context.logger.warn(
      { deliveryId: delivery.id, channel: delivery.channel, reason, code, retryDelaySeconds },
      "Delivery attempt failed",
    );
    if (retryDelaySeconds !== null) return { status: "queued", retryDelaySeconds };
    return { status: "failed", reason, errorType, error: formatProviderError(error, linkToken) };
  }
}
