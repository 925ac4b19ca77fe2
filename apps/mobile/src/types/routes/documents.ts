import type { Channel } from "@rubrica/clinical/deliveries";
import type { DocumentType } from "@rubrica/clinical/documents";

export type DocumentRoutes = {
  DocumentDetail: { documentId: string };
  ResendDocument: {
    documentIds: string[];
    patientId: string;
    label: string;
    failedChannels: Channel[];
  };
  CancelDocument: { documentId: string; type: DocumentType; label: string; patientName: string };
};
