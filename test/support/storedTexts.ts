import type { Page } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { isDocumentEntry, type HistoryPage } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { TestAccount } from "./apiClient";

/** The typed text of one patient, note or document on the server. */
export type StoredText = {
  id: string;
  patientId: string;
  text: string;
  document?: ClinicalDocument;
};

export async function listStoredTexts(account: TestAccount): Promise<StoredText[]> {
  const texts: StoredText[] = [];
  for (const patient of (await account.get<Page<Patient>>("/patients?limit=200")).items) {
    const { id: patientId, name, allergies, notes } = patient;
    texts.push({ id: patientId, patientId, text: [name, ...allergies, notes].join() });

    const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history?limit=200`);
    for (const entry of items) {
      const { id } = entry;
      if (entry.type === "note") texts.push({ id, patientId, text: entry.summary });
      if (!isDocumentEntry(entry)) continue;
      const document = await account.get<ClinicalDocument>(`/documents/${id}`);
      texts.push({ id, patientId, text: document.bodyText, document });
    }
  }
  return texts;
}
