import { randomUUID } from "node:crypto";
import type { ClinicalDocument, DocumentBatch } from "@rubrica/clinical/documents";
import { buildProtocolDrafts, type ApplyProtocolRequest } from "@rubrica/clinical/protocols";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getPatient } from "../patients/queries";
import { getProtocolTemplates } from "../protocols/protocolTemplates";
import { getProtocol } from "../protocols/queries";
import { loadDocumentContext } from "./documentContext";
import { createDraft } from "./drafts";

export async function applyProtocol(
  tenant: Tenant,
  protocolId: string,
  { patientId, blankValues }: ApplyProtocolRequest,
): Promise<DocumentBatch> {
  const [protocol, patient] = await Promise.all([
    getProtocol(tenant, protocolId),
    getPatient(tenant, patientId),
  ]);
  const context = await loadDocumentContext(tenant, patient, []);
  const language = context.professional.documentLanguage;
  const templates = await getProtocolTemplates(tenant, protocol.templateIds, language);

  const drafts = buildProtocolDrafts(protocol, templates, blankValues, context);
  if (drafts.length === 0) {
    throw createConflictError("empty_protocol", {
      en: "This protocol's templates were deleted. Add to it before applying it.",
      "pt-BR": "Os modelos deste protocolo foram excluídos. Adicione conteúdo antes de aplicá-lo.",
    });
  }

  const documents: ClinicalDocument[] = [];
  for (const { body, templateId } of drafts) {
    documents.push(
      await createDraft(tenant, { ...body, id: randomUUID(), patientId, protocolId, templateId }),
    );
  }
  return { documents };
}
