import type { DocumentBody } from "@rubrica/clinical/documents";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { TemplateChoice } from "@rubrica/clinical/templates";

export type TemplateRoutes = {
  Templates: undefined;
  TemplateEditor:
    /** Edits an own template, or copies a starter template. */
    | { template: TemplateChoice }
    /** Starts an empty template. */
    | { choice: Pick<DocumentBody, "type" | "kind"> }
    /** Opens the result of `toTemplateBody` for review. */
    | { initialBody: DocumentBody };
  Protocols: undefined;
  ProtocolEditor: { protocol?: Protocol };
  ApplyProtocol: { patientId: string };
};
