import { randomUUID } from "node:crypto";
import { createLocalized } from "@rubrica/clinical/common";
import {
  describeChannelProblem,
  MAX_RESENDS_PER_DAY,
  resolveChannelTarget,
  type Channel,
} from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { subHours } from "date-fns/subHours";
import { ApiError, createConflictError, createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { deriveLinkHash } from "../delivery/links";
import { listDeliveries } from "../delivery/queries";
import { resetWrongAnswers } from "../delivery/wrongAnswers";
import { lockPatient } from "../patients/queries";
import { getDocument, lockDocument } from "./queries";

function assertSendable({ status }: ClinicalDocument): void {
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

/** Throws a 429 past the resend limit. The document's lock serialises concurrent callers. */
async function allocateSendIndex(tenant: Tenant, documentId: string): Promise<number> {
  const sends = await tenant.db
    .selectFrom("deliveries")
    .select(["send_index", "created_at"])
    .distinctOn("send_index")
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .execute();

  const windowStart = subHours(tenant.now, 24);
  const recentResends = sends.filter(
    (send) => send.send_index > 0 && send.created_at > windowStart,
  );
  if (recentResends.length >= MAX_RESENDS_PER_DAY) {
    throw new ApiError(429, {
      code: "resend_limit",
      message: {
        en: `A document can be resent ${MAX_RESENDS_PER_DAY} times in 24 hours. Try again later, or share the PDF.`,
        "pt-BR": `Um documento pode ser reenviado ${MAX_RESENDS_PER_DAY} vezes em 24 horas. Tente mais tarde ou compartilhe o PDF.`,
      },
    });
  }
  return sends.length;
}

/** Queues one delivery for each channel. */
export async function sendDocument(
  tenant: Tenant,
  { settings, sms }: ServerContext,
  documentId: string,
  channels: Channel[],
): Promise<ClinicalDocument> {
  // The patient is locked before the document, and only an issued document's patient is fixed.
  const unlockedDocument = await getDocument(tenant, documentId);
  assertSendable(unlockedDocument);
  const patient = await lockPatient(tenant, unlockedDocument.patientId);
  const document = await lockDocument(tenant, documentId);
  assertSendable(document);
  const sendIndex = await allocateSendIndex(tenant, documentId);
  await resetWrongAnswers(tenant, patient.id);

  for (const channel of new Set(channels)) {
    const { destination, problem } = resolveChannelTarget(channel, patient, sms !== null);
    if (problem) {
      const message = createLocalized((language) => describeChannelProblem(problem, language));
      throw createValidationError({ channels: message });
    }

    const id = randomUUID();
    await tenant.db
      .insertInto("deliveries")
      .values({
        professional_id: tenant.professionalId,
        id,
        document_id: documentId,
        message_id: id,
        send_index: sendIndex,
        channel,
        destination,
        link_hash: deriveLinkHash(id, settings.appSecret),
        created_at: tenant.now,
        last_event_at: tenant.now,
      })
      .execute();
  }
  return { ...document, deliveries: await listDeliveries(tenant, documentId) };
}
