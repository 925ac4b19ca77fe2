import type { Channel } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument, SharedLink } from "@rubrica/clinical/documents";
import type { TestAccount } from "./apiClient";
import { waitForDeliveries } from "./deliveries";
import { buildCertificateBody } from "./documentRequests";
import { buildPrescriptionBody, createPatient, issueDocument } from "./records";

/** A prescription of sertraline, a certificate and a letter. The patient was born in 1990. */
export async function issueVisit(account: TestAccount, patientFields: object = {}) {
  const patient = await createPatient(account, { phone: "(11) 98765-4321", ...patientFields });
  const prescriptionBody = buildPrescriptionBody({ drugName: "Sertraline" });
  const prescription = await issueDocument(account, patient.id, prescriptionBody);
  const certificateBody = buildCertificateBody(prescription.date);
  const certificate = await issueDocument(account, patient.id, certificateBody);
  const letter = await issueDocument(account, patient.id);
  const documents = [prescription, certificate, letter];
  const documentIds = documents.map(({ id }) => id);
  return { account, patient, prescription, certificate, letter, documents, documentIds };
}

export function waitForAllDeliveries(
  account: TestAccount,
  documentIds: string[],
): Promise<ClinicalDocument[]> {
  return Promise.all(documentIds.map((id) => waitForDeliveries(account, id)));
}

export async function deliverDocuments(
  account: TestAccount,
  documentIds: string[],
  channels: Channel[] = ["email"],
): Promise<ClinicalDocument[]> {
  await account.post("/documents/send", { documentIds, channels });
  return waitForAllDeliveries(account, documentIds);
}

export async function shareDocuments(account: TestAccount, documentIds: string[]) {
  const link = await account.post<SharedLink>("/documents/link", { documentIds });
  const deliveryId = link.documents[0]!.deliveries.findLast(
    ({ channel }) => channel === "share",
  )!.id;
  return { ...link, deliveryId, linkPath: new URL(link.url).pathname };
}

/** The link to all the documents comes first. */
export function listLinkPaths(messageText: string): string[] {
  return messageText.match(/\/d\/[0-9a-f]{32}/g) ?? [];
}
