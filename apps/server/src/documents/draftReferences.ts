import { createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getProtocol } from "../protocols/queries";
import { getTemplate } from "../templates/queries";
import type { DraftContent } from "./draftContent";
import { getDocument } from "./queries";

async function checkOriginal(
  tenant: Tenant,
  originalId: string,
  content: DraftContent,
): Promise<void> {
  const original = await getDocument(tenant, originalId);
  if (original.status === "draft") {
    throw createValidationError({
      replacesId: {
        en: "Only an issued document can be replaced.",
        "pt-BR": "Só um documento emitido pode ser substituído.",
      },
    });
  }
  if (original.patientId !== content.patientId || original.type !== content.body.type) {
    throw createValidationError({
      replacesId: {
        en: "A correction keeps the patient and type of the document that it replaces.",
        "pt-BR": "Uma correção mantém o paciente e o tipo do documento que substitui.",
      },
    });
  }
}

/**
 * Throws a 404 for a template, protocol or original that the tenant does not have. An id that
 * `storedContent` already holds is not checked again, because its template may have been deleted.
 */
export async function checkReferences(
  tenant: Tenant,
  content: DraftContent,
  storedContent?: DraftContent,
): Promise<void> {
  const { templateId, protocolId, replacesId } = content;
  if (templateId && templateId !== storedContent?.templateId) await getTemplate(tenant, templateId);
  if (protocolId && protocolId !== storedContent?.protocolId) await getProtocol(tenant, protocolId);
  if (replacesId) await checkOriginal(tenant, replacesId, content);
}
