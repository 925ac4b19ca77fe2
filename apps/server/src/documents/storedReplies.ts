import { describeDocumentRow, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { Tenant } from "../db/tenantScope";
import { listDeliveries } from "../delivery/queries";

/** A document as a stored reply holds it, in the language of the request that repeats it. */
export async function rewordDocument(
  tenant: Tenant,
  document: ClinicalDocument,
): Promise<ClinicalDocument> {
  const currentDeliveries = await listDeliveries(tenant, document.id);
  const deliveries = document.deliveries.map((delivery) => {
    const error = currentDeliveries.find(({ id }) => id === delivery.id)?.error;
    return delivery.error && error ? { ...delivery, error } : delivery;
  });
  return { ...document, ...describeDocumentRow(document, tenant.language), deliveries };
}

export function rewordDocuments(
  tenant: Tenant,
  documents: ClinicalDocument[],
): Promise<ClinicalDocument[]> {
  return Promise.all(documents.map((document) => rewordDocument(tenant, document)));
}
