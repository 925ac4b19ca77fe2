import { buildExcerpt, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";

type SignedDocument = { document: ClinicalDocument; context: DocumentContext; key: string };

/** Stores the key with what the check page asks for and shows, both as they were signed. */
export async function insertVerificationKey(
  tenant: Tenant,
  { document, context, key }: SignedDocument,
): Promise<void> {
  const excerpt = buildExcerpt(document, context);
  await tenant.db
    .insertInto("verification_keys")
    .values({
      professional_id: tenant.professionalId,
      document_id: document.id,
      key,
      birth_year: Number(context.patient.birthDate.slice(0, 4)),
      excerpt: excerpt && JSON.stringify(excerpt),
    })
    .execute();
}
