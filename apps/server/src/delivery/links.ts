import { createHmac } from "node:crypto";

/** 128 bits. Hexadecimal, because SMS apps drop a trailing "-" or "_" from a link. */
const LINK_TOKEN_LENGTH = 32;

/** Derived and never stored, so a job that runs again sends the same link. */
export function deriveLinkToken(deliveryId: string, appSecret: string): string {
  return createHmac("sha256", appSecret)
    .update(`delivery-link:${deliveryId}`)
    .digest("hex")
    .slice(0, LINK_TOKEN_LENGTH);
}
