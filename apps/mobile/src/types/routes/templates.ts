import type { DocumentBody } from "@rubrica/clinical/documents";

export type TemplateRoutes = {
  Templates: undefined;
  TemplateEditor: { templateId?: string; initialBody?: DocumentBody };
  Protocols: undefined;
  ApplyProtocol: { patientId: string; protocolId?: string };
};
