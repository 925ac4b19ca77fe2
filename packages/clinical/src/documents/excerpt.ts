import { buildGeneralExcerpt } from "../generalDocuments";
import type { DocumentContext, PrintoutExcerpt } from "../printouts";
import type { DocumentBody } from "./body";
import { buildCertificateExcerpt } from "./types/certificate";

/** What the check page shows of `body`. Null when it shows the whole document. */
export function buildExcerpt(body: DocumentBody, context: DocumentContext): PrintoutExcerpt | null {
  if (body.type === "certificate") return buildCertificateExcerpt(body, context);
  return body.type === "other" ? buildGeneralExcerpt(body, context) : null;
}
