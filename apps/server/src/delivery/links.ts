import { createHmac } from "node:crypto";
import { subYears } from "date-fns/subYears";
import { hashToken } from "../common/tokens";

/** 128 bits. Hexadecimal, because SMS apps drop a trailing "-" or "_" from a link. */
const LINK_TOKEN_LENGTH = 32;
const LINK_LIFETIME_YEARS = 1;

/** Derived and never stored, so a repeated attempt sends the same link. */
function deriveToken(subject: string, appSecret: string): string {
  return createHmac("sha256", appSecret).update(subject).digest("hex").slice(0, LINK_TOKEN_LENGTH);
}

/** For the link that shows every document of a message. */
export function deriveLinkToken(messageId: string, appSecret: string): string {
  return deriveToken(`delivery-link:${messageId}`, appSecret);
}

/** For the link that shows one document of a message alone. */
export function deriveOwnLinkToken(deliveryId: string, appSecret: string): string {
  return deriveToken(`document-link:${deliveryId}`, appSecret);
}

export function deriveLinkHash(messageId: string, appSecret: string): Buffer {
  return hashToken(deriveLinkToken(messageId, appSecret));
}

export function deriveOwnLinkHash(deliveryId: string, appSecret: string): Buffer {
  return hashToken(deriveOwnLinkToken(deliveryId, appSecret));
}

/** A link that was created before this time has expired. */
export function getLinkCutoff(now: Date): Date {
  return subYears(now, LINK_LIFETIME_YEARS);
}
