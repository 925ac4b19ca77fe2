import { createLocalized } from "@rubrica/clinical/common";
import {
  describeChannelProblem,
  MAX_RESENDS_PER_DAY,
  resolveChannelTarget,
} from "@rubrica/clinical/deliveries";
import type { ClinicalDocument, SendBatchRequest } from "@rubrica/clinical/documents";
import { subHours } from "date-fns/subHours";
import { ApiError, createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { insertMessage, listSendRows, type SendRow } from "../delivery/insertMessage";
import { clearSendProblems } from "../delivery/sendProblems";
import { resetWrongAnswers } from "../delivery/wrongAnswers";
import { getDocuments, lockSendableDocuments } from "./sendableDocuments";

/** The first send is no resend, and neither is a shared link. Both channels count once. */
function assertWithinResendLimit(documentRows: SendRow[], now: Date): void {
  const sentRows = documentRows.filter(({ channel }) => channel !== "share");
  const firstSendIndex = Math.min(...sentRows.map((row) => row.send_index));
  const recentRows = sentRows.filter(
    (row) => row.send_index > firstSendIndex && row.created_at > subHours(now, 24),
  );
  if (new Set(recentRows.map((row) => row.send_index)).size >= MAX_RESENDS_PER_DAY) {
    throw new ApiError(429, {
      code: "resend_limit",
      message: {
        en: `A document can be resent ${MAX_RESENDS_PER_DAY} times in 24 hours. Try again later, or share its link or PDF.`,
        "pt-BR": `Um documento pode ser reenviado ${MAX_RESENDS_PER_DAY} vezes em 24 horas. Tente mais tarde ou compartilhe o link ou o PDF.`,
      },
    });
  }
}

/** Queues one message for each channel, with all the documents or none. */
export async function sendDocuments(
  tenant: Tenant,
  { settings, sms }: ServerContext,
  { documentIds, channels }: SendBatchRequest,
): Promise<ClinicalDocument[]> {
  const { patient, documents } = await lockSendableDocuments(tenant, documentIds);
  const ids = documents.map(({ id }) => id);
  const earlierRows = await listSendRows(tenant, documents);
  for (const id of ids) {
    const documentRows = earlierRows.filter((row) => row.document_id === id);
    assertWithinResendLimit(documentRows, tenant.now);
  }

  for (const channel of new Set(channels)) {
    const { destination, problem } = resolveChannelTarget(channel, patient, sms !== null);
    if (problem) {
      const message = createLocalized((language) => describeChannelProblem(problem, language));
      throw createValidationError({ channels: message });
    }
    await insertMessage(tenant, settings.appSecret, {
      channel,
      destination,
      documents,
      earlierRows,
    });
  }
  await resetWrongAnswers(tenant, patient.id);
  await clearSendProblems(tenant, ids);
  return getDocuments(tenant, ids);
}
