import { isRequestDocument } from "@rubrica/clinical/answers";
import { NOT_A_REQUEST_MESSAGE } from "../answers/appendAnswer";
import { refreshAnsweredRequest, trackRequest } from "../answers/requestTracking";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { lockPatientOfDocument } from "../patients/documentLock";
import { lockDocument } from "./queries";

/** False is "No answer expected", and true undoes it. A repeat changes nothing. */
export async function setAnswerExpected(
  tenant: Tenant,
  documentId: string,
  isExpected: boolean,
): Promise<void> {
  await lockPatientOfDocument(tenant, documentId);
  const request = await lockDocument(tenant, documentId);
  if (request.status === "draft" || !isRequestDocument(request)) {
    throw createConflictError("not_a_request", NOT_A_REQUEST_MESSAGE);
  }
  if (request.status === "cancelled") {
    throw createConflictError("already_cancelled", {
      en: "This request was cancelled or corrected, so it awaits no answer.",
      "pt-BR": "Este pedido foi cancelado ou corrigido, por isso não aguarda resposta.",
    });
  }
  await trackRequest(tenant, request, isExpected);
  // A request that was not tracked may have answers already.
  await refreshAnsweredRequest(tenant, request.patientId, request.id);
}
