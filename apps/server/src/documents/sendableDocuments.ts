import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { createConflictError, createNotFoundError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { lockPatientOfDocument } from "../patients/documentLock";
import { getDocument } from "./queries";

function assertSendable({ status }: Pick<ClinicalDocument, "status">): void {
  if (status === "draft")
    throw createConflictError("not_issued", {
      en: "Issue this document before sending it.",
      "pt-BR": "Emita este documento antes de enviá-lo.",
    });
  if (status === "cancelled")
    throw createConflictError("cancelled", {
      en: "A cancelled document cannot be sent.",
      "pt-BR": "Um documento cancelado não pode ser enviado.",
    });
}

export function getDocuments(tenant: Tenant, ids: string[]): Promise<ClinicalDocument[]> {
  return Promise.all(ids.map((id) => getDocument(tenant, id)));
}

/** Locks their one patient, which holds back a cancellation and every other change to their deliveries. */
export async function lockSendableDocuments(
  tenant: Tenant,
  documentIds: string[],
): Promise<{ patient: Patient; documents: ClinicalDocument[] }> {
  const ids = [...new Set(documentIds)];
  const [firstId] = ids;
  if (!firstId) throw createNotFoundError("document");
  const patient = await lockPatientOfDocument(tenant, firstId);
  const documents = await getDocuments(tenant, ids);
  documents.forEach(assertSendable);
  if (documents.some(({ patientId }) => patientId !== patient.id)) {
    throw createValidationError({
      documentIds: {
        en: "Only one patient's documents can be sent together.",
        "pt-BR": "Só documentos do mesmo paciente podem ser enviados juntos.",
      },
    });
  }
  if (patient.deathDate) {
    throw createConflictError("patient_deceased", {
      en: "This patient has died, so no message or link is sent. Share the PDF instead.",
      "pt-BR": "Há um óbito registrado, e nenhuma mensagem ou link é enviado. Compartilhe o PDF.",
    });
  }
  return { patient, documents };
}
