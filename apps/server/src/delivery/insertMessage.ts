import { randomUUID } from "node:crypto";
import type { Delivery } from "@rubrica/clinical/deliveries";
import { getThirdPartyLabel, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { Selectable } from "kysely";
import type { Database } from "../db/database";
import type { Tenant } from "../db/tenantScope";
import { deriveLinkHash, deriveOwnLinkHash } from "./links";

export type SendRow = Selectable<Database["deliveries"]>;

type NewMessage = {
  channel: Delivery["channel"];
  destination: string;
  documents: ClinicalDocument[];
  /** The rows that `documents` had before this request, so that its channels share a send index. */
  earlierRows: SendRow[];
};

/** In the order of each message's documents. */
export function listSendRows(tenant: Tenant, documents: ClinicalDocument[]): Promise<SendRow[]> {
  return tenant.db
    .selectFrom("deliveries")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where(
      "document_id",
      "in",
      documents.map(({ id }) => id),
    )
    .orderBy("document_index")
    .execute();
}

function getNextSendIndex(earlierRows: SendRow[], documentId: string): number {
  const documentRows = earlierRows.filter((row) => row.document_id === documentId);
  return new Set(documentRows.map((row) => row.send_index)).size;
}

/** Stores one row for each document. An e-mail or SMS is queued by that alone. */
export function insertMessage(
  tenant: Tenant,
  appSecret: string,
  { channel, destination, documents, earlierRows }: NewMessage,
): Promise<SendRow[]> {
  const messageId = randomUUID();
  const rows = documents.map((document, documentIndex) => {
    const id = documentIndex === 0 ? messageId : randomUUID();
    // The only link of a single document already shows nothing else.
    const ownLinkLabel = documents.length > 1 ? getThirdPartyLabel(document) : null;
    return {
      professional_id: tenant.professionalId,
      id,
      document_id: document.id,
      send_index: getNextSendIndex(earlierRows, document.id),
      message_id: messageId,
      document_index: documentIndex,
      document_count: documents.length,
      channel,
      destination,
      status: channel === "share" ? ("shared" as const) : ("queued" as const),
      link_hash: deriveLinkHash(messageId, appSecret),
      own_link_hash: ownLinkLabel && deriveOwnLinkHash(id, appSecret),
      own_link_label: ownLinkLabel,
      created_at: tenant.now,
      last_event_at: tenant.now,
    };
  });
  return tenant.db.insertInto("deliveries").values(rows).returningAll().execute();
}
