import type { ClinicalDocument, SharedLink } from "@rubrica/clinical/documents";
import { subHours } from "date-fns/subHours";
import { ApiError, createConflictError, createNotFoundError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { insertMessage, listSendRows, type SendRow } from "../delivery/insertMessage";
import { deriveLinkHash } from "../delivery/links";
import { buildMessageTexts, type Message } from "../delivery/messages";
import { restoreSendProblems } from "../delivery/sendProblems";
import { resetWrongAnswers } from "../delivery/wrongAnswers";
import { lockPatientOfDocument } from "../patients/documentLock";
import { getDocuments, lockSendableDocuments } from "./sendableDocuments";

const MAX_SHARED_LINKS_PER_DAY = 20;

/** An older link is not handed out again, because the message promises a year. */
function listRecentShares(rows: SendRow[], now: Date): SendRow[] {
  return rows.filter((row) => row.channel === "share" && row.created_at > subHours(now, 24));
}

/** The rows of a recent link to exactly these documents that still works. */
function findReusableRows(
  earlierRows: SendRow[],
  documentCount: number,
  { now, appSecret }: { now: Date; appSecret: string },
): SendRow[] | undefined {
  const candidates = listRecentShares(earlierRows, now).filter(
    (row) =>
      row.link_status === "active" &&
      row.document_count === documentCount &&
      // False after APP_SECRET was changed, when the token can no longer be derived.
      row.link_hash.equals(deriveLinkHash(row.message_id, appSecret)),
  );
  return candidates
    .map(({ message_id }) => candidates.filter((row) => row.message_id === message_id))
    .find((messageRows) => messageRows.length === documentCount);
}

function assertWithinShareLimit(earlierRows: SendRow[], documentId: string, now: Date): void {
  const shares = listRecentShares(earlierRows, now).filter((row) => row.document_id === documentId);
  if (shares.length < MAX_SHARED_LINKS_PER_DAY) return;
  throw new ApiError(429, {
    code: "share_limit",
    message: {
      en: `A document can get ${MAX_SHARED_LINKS_PER_DAY} new links in 24 hours. Try again later, or share the PDF.`,
      "pt-BR": `Um documento pode ter ${MAX_SHARED_LINKS_PER_DAY} novos links em 24 horas. Tente mais tarde ou compartilhe o PDF.`,
    },
  });
}

function toMessage(rows: SendRow[], documents: ClinicalDocument[]): Message {
  const getRowDocument = (row: SendRow): ClinicalDocument | undefined =>
    documents.find(({ id }) => id === row.document_id);
  const [firstRow] = rows;
  const printout = firstRow && getRowDocument(firstRow)?.printout;
  if (!firstRow || !printout) throw new Error("Expected rows to start with an issued document");
  return {
    id: firstRow.message_id,
    language: printout.language,
    professionalName: printout.issuer.name,
    documents: rows.map((row) => ({
      deliveryId: row.id,
      isCorrection: Boolean(getRowDocument(row)?.replacesId),
      ownLinkLabel: row.own_link_label,
    })),
  };
}

/**
 * A repeat returns the same link, so it needs no stored reply, which would hold the tokens.
 * It resolves no send problem, because the share sheet may be closed without sending.
 */
export async function shareLink(
  tenant: Tenant,
  { settings }: ServerContext,
  documentIds: string[],
): Promise<SharedLink> {
  const { now } = tenant;
  const { appSecret } = settings;
  const { patient, documents } = await lockSendableDocuments(tenant, documentIds);
  const ids = documents.map(({ id }) => id);
  const earlierRows = await listSendRows(tenant, documents);

  let rows = findReusableRows(earlierRows, ids.length, { now, appSecret });
  if (!rows) {
    for (const id of ids) assertWithinShareLimit(earlierRows, id, now);
    await resetWrongAnswers(tenant, patient.id);
    rows = await insertMessage(tenant, appSecret, {
      channel: "share",
      destination: "",
      documents,
      earlierRows,
    });
  }

  const { url, shareText } = buildMessageTexts(toMessage(rows, documents), settings);
  return { url, message: shareText, documents: await getDocuments(tenant, ids) };
}

/** Turns off every link of the delivery's message, and returns its documents. */
export async function revokeSharedLink(
  tenant: Tenant,
  deliveryId: string,
): Promise<ClinicalDocument[]> {
  const delivery = await tenant.db
    .selectFrom("deliveries")
    .select(["message_id", "document_id", "channel"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", deliveryId)
    .executeTakeFirst();
  if (!delivery) throw createNotFoundError("link");
  if (delivery.channel !== "share") {
    throw createConflictError("not_shared", {
      en: "Only a shared link can be revoked. Correcting a contact turns off the links sent to it.",
      "pt-BR":
        "Só um link compartilhado pode ser revogado. Corrigir um contato desativa os links enviados a ele.",
    });
  }

  await lockPatientOfDocument(tenant, delivery.document_id);
  const rows = await tenant.db
    .updateTable("deliveries")
    .set({ link_status: "revoked" })
    .where("professional_id", "=", tenant.professionalId)
    .where("message_id", "=", delivery.message_id)
    .returning(["id", "document_id", "document_index"])
    .execute();
  // A locked link that is then revoked needs no more attention.
  const resolvedProblems = await tenant.db
    .deleteFrom("send_problems")
    .where("professional_id", "=", tenant.professionalId)
    .where(
      "delivery_id",
      "in",
      rows.map(({ id }) => id),
    )
    .returning("document_id")
    .execute();
  await restoreSendProblems(
    tenant,
    resolvedProblems.map((problem) => problem.document_id),
  );

  const orderedRows = rows.toSorted((a, b) => a.document_index - b.document_index);
  return getDocuments(
    tenant,
    orderedRows.map((row) => row.document_id),
  );
}
