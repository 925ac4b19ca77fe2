import type { AttachmentHistoryEntry } from "@rubrica/clinical/history";

export type AttachmentRoutes = {
  AttachmentForm: { patientId: string; teeth?: string[] };
  AttachmentViewer: { patientId: string; entry: AttachmentHistoryEntry };
};
