import type { DocumentKind } from "../generalDocuments";

/** Counted from the issue of the letter's latest version. */
export const REPLY_FORM_OPEN_DAYS = 180;

export function isReplyKind(kind: DocumentKind | null): boolean {
  return kind === "referral" || kind === "consultation-request";
}
