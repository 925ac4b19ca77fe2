import { z } from "zod";
import type { DocumentType } from "../documents";
import type { DocumentKind } from "../generalDocuments";

const REQUEST_KINDS: DocumentKind[] = ["referral", "consultation-request"];

/** True for a document that awaits an answer once it is issued. */
export function isRequestDocument(document: {
  type: DocumentType;
  kind?: DocumentKind | null;
}): boolean {
  if (document.type !== "other") return document.type === "exam";
  return REQUEST_KINDS.some((kind) => kind === document.kind);
}

export const answerExpectationSchema = z.object({ isExpected: z.boolean() });
