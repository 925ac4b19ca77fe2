import { randomUUID } from "node:crypto";
import type { ClinicalDocument, DocumentPreview } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import type { TestAccount } from "./apiClient";
import { generateEmail } from "./credentials";

export const LETTER_BODY = {
  type: "other",
  title: "Follow-up letter",
  bodyText: "Please return in two weeks.",
};

export function createPatient(account: TestAccount, fields: object = {}): Promise<Patient> {
  return account.post("/patients", {
    id: randomUUID(),
    name: "Ana Teste",
    birthDate: "1990-01-01",
    sex: "female",
    email: generateEmail(),
    ...fields,
  });
}

/** Completes each item with the dose and frequency that issue requires. */
export function buildPrescriptionBody(...items: object[]): object {
  return {
    type: "prescription",
    prescriptionItems: items.map((item) => ({
      dose: "1 tablet",
      frequency: "Once a day",
      route: "Oral",
      ...item,
    })),
  };
}

export function createDraft(
  account: TestAccount,
  patientId: string,
  body: object = LETTER_BODY,
): Promise<ClinicalDocument> {
  return account.post("/documents", { id: randomUUID(), patientId, ...body });
}

/** Previews the draft, reviews every alert and signs with the PIN. */
export async function issueDraft(
  account: TestAccount,
  documentId: string,
): Promise<ClinicalDocument> {
  const { fingerprint, alerts } = await account.get<DocumentPreview>(
    `/documents/${documentId}/preview`,
  );
  return account.post(`/documents/${documentId}/issue`, {
    pin: account.pin,
    fingerprint,
    reviewedAlertIds: alerts.map((alert) => alert.id),
  });
}

export async function issueDocument(
  account: TestAccount,
  patientId: string,
  body: object = LETTER_BODY,
): Promise<ClinicalDocument> {
  const draft = await createDraft(account, patientId, body);
  return issueDraft(account, draft.id);
}
