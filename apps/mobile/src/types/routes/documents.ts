import type { Channel } from "@rubrica/clinical/deliveries";

export type DocumentRoutes = {
  DocumentDetail: { documentId: string };
  ResendDocument: {
    documentId: string;
    patientId: string;
    label: string;
    failedChannels: Channel[];
  };
  CancelDocument: { documentId: string; label: string; patientName: string };
};
