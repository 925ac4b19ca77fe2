import type { DocumentBody } from "@rubrica/clinical/documents";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { Template, TemplateChoice, TemplateReview } from "@rubrica/clinical/templates";

export type TemplateRoutes = {
  Templates: undefined;
  TemplateEditor:
    /** Edits an own template, or copies a starter template. */
    | { template: Template | TemplateChoice }
    /** Starts an empty template. */
    | { choice: Pick<DocumentBody, "type" | "kind">; isPinned?: boolean }
    /** Makes a template from a patient's document. */
    | { review: TemplateReview };
  Protocols: undefined;
  ProtocolEditor: { protocol?: Protocol };
  ApplyProtocol: { patientId: string };
};
