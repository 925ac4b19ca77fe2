import { isRequestDocument, type AnswerLink } from "@rubrica/clinical/answers";
import type { Localized } from "@rubrica/clinical/common";
import { documentFactsSchema } from "@rubrica/clinical/documents";
import type { EventFacts } from "@rubrica/clinical/history";
import { createNotFoundError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { appendHistoryEvent, type EventOptions } from "../historyEvents/events";
import { refreshAnsweredRequest } from "./requestTracking";

export const NOT_A_REQUEST_MESSAGE: Localized = {
  en: "Only an issued referral, consultation request or exam request has an answer.",
  "pt-BR":
    "Só há resposta para encaminhamento, solicitação de parecer ou pedido de exames já emitidos.",
};

const OTHER_PATIENT_MESSAGE: Localized = {
  en: "That request is another patient's.",
  "pt-BR": "Esse pedido é de outro paciente.",
};

/**
 * Throws unless `answersId` is an issued request of the patient. A cancelled one is valid, because
 * its answer may have been written offline before the cancellation.
 */
export async function getAnswerLink(
  tenant: Tenant,
  patientId: string,
  answersId: string | undefined,
): Promise<AnswerLink> {
  if (!answersId) return {};
  const request = await tenant.db
    .selectFrom("documents")
    .select(["patient_id", "type", "kind", "status", "calendar_date", "facts"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", answersId)
    .executeTakeFirstOrThrow(() => createNotFoundError("document"));
  if (request.patient_id !== patientId) {
    throw createValidationError({ answersId: OTHER_PATIENT_MESSAGE });
  }
  if (request.status === "draft" || !isRequestDocument(request)) {
    throw createValidationError({ answersId: NOT_A_REQUEST_MESSAGE });
  }
  const facts = documentFactsSchema.safeParse(request.facts).data;
  return { answersId, answeredRequest: { date: request.calendar_date, facts } };
}

/**
 * As `appendHistoryEvent`. With `options.answersId` it also links the event to that request, and
 * closes the request. Returns the stored facts. The caller holds the patient's lock.
 */
export async function appendAnswerEvent<Facts extends EventFacts>(
  tenant: Tenant,
  patientId: string,
  facts: Facts,
  { answersId, ...options }: EventOptions & { answersId: string | undefined },
): Promise<Facts & AnswerLink> {
  const linkedFacts = { ...facts, ...(await getAnswerLink(tenant, patientId, answersId)) };
  await appendHistoryEvent(tenant, patientId, linkedFacts, options);
  await refreshAnsweredRequest(tenant, patientId, answersId);
  return linkedFacts;
}
