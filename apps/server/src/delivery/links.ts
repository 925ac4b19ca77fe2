import { createHmac } from "node:crypto";
import { subYears } from "date-fns/subYears";
import { hashToken } from "../common/tokens";

/** 128 bits. Hexadecimal, because SMS apps drop a trailing "-" or "_" from a link. */
const LINK_TOKEN_LENGTH = 32;
const LINK_LIFETIME_YEARS = 1;

/** Derived and never stored, so a repeated attempt sends the same link. */
export function deriveLinkToken(deliveryId: string, appSecret: string): string {
  return createHmac("sha256", appSecret)
    .update(`delivery-link:${deliveryId}`)
    .digest("hex")
    .slice(0, LINK_TOKEN_LENGTH);
}

export function deriveLinkHash(deliveryId: string, appSecret: string): Buffer {
  return hashToken(deriveLinkToken(deliveryId, appSecret));
}

/** A link that was created before this time has expired. */
export function getLinkCutoff(now: Date): Date {
  return subYears(now, LINK_LIFETIME_YEARS);
}
