import type { ServerContext } from "../context";
import { SendError } from "../messaging/sendError";
import type { ClaimedMessage } from "./claims";
import { deriveLinkToken, deriveOwnLinkToken } from "./links";
import { buildMessageTexts, type Message } from "./messages";
import type { AttemptOutcome } from "./outcomes";
import { getRetryDelaySeconds } from "./retryDelay";

const MAX_ERROR_LENGTH = 500;

async function sendMessage(
  { settings, mailer, sms }: ServerContext,
  message: ClaimedMessage,
): Promise<void> {
  const { subject, emailText, smsText } = buildMessageTexts(message, settings);
  const to = message.destination;
  if (message.channel === "email") return mailer.send({ to, subject, text: emailText });
  if (!sms) throw new SendError("", { reason: "unavailable", errorType: "sms_off" });
  return sms.send({ to, text: smsText });
}

/** A provider may echo the message, so its link tokens are removed before the error is stored. */
function formatProviderError(error: SendError, message: Message, appSecret: string): string {
  const tokens = [
    deriveLinkToken(message.id, appSecret),
    ...message.documents.map(({ deliveryId }) => deriveOwnLinkToken(deliveryId, appSecret)),
  ];
  return error.message
    .replace(new RegExp(tokens.join("|"), "g"), "…")
    .replace(/\p{Cc}+/gu, " ")
    .slice(0, MAX_ERROR_LENGTH);
}

/** Hands the message to its provider once. Only a message that is known not to have left is retried. */
export async function attemptDelivery(
  context: ServerContext,
  message: ClaimedMessage,
): Promise<AttemptOutcome> {
  try {
    await sendMessage(context, message);
    return { status: "delivered" };
  } catch (error) {
    if (!(error instanceof SendError)) throw error;

    const { reason, errorType = null, code, retryAfterSeconds } = error.details;
    const retryDelaySeconds =
      reason === "unavailable"
        ? getRetryDelaySeconds(message.secondsSinceFirstAttempt, retryAfterSeconds)
        : null;
    context.logger.warn(
      { messageId: message.id, channel: message.channel, reason, code, retryDelaySeconds },
      "Delivery attempt failed",
    );
    if (retryDelaySeconds !== null) return { status: "queued", retryDelaySeconds };
    return {
      status: "failed",
      reason,
      errorType,
      error: formatProviderError(error, message, context.settings.appSecret),
    };
  }
}
