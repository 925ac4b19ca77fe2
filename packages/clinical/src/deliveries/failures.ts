import type { Channel, Delivery } from "./delivery";

const PROVIDER_NAMES: Record<Channel, string> = { email: "mail server", sms: "SMS gateway" };

/** Says in one plain sentence why a delivery failed. Its `error` is the detail. */
export function describeFailure({ channel, failureReason }: Delivery): string {
  const provider = PROVIDER_NAMES[channel];
  switch (failureReason) {
    case "refused":
      return `The ${provider} refused this message.`;
    case "unavailable":
      return `The ${provider} was unavailable. Resend in a few minutes.`;
    case "unconfirmed":
      return `The ${provider} did not confirm this message, but it may have arrived.`;
    default:
      return "This message was not sent.";
  }
}
