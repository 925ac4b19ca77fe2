import type { Page, PageQuery } from "@rubrica/clinical/common";
import type { Channel } from "@rubrica/clinical/deliveries";
import type { FailedDeliveryItem } from "@rubrica/clinical/worklist";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { createNotFoundError } from "../common/errors";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import type { LocalizedReader, Tenant } from "../db/tenantScope";
import { selectDeliveries, toDelivery } from "../delivery/queries";
import { LISTED_DOCUMENT_BYTE_COUNT } from "../documents/descriptionColumns";
import { DOCUMENT_LIST_COLUMNS, toDocumentListItem } from "../documents/listDocuments";
import { timeSortKeySchema } from "./documentLists";
import { selectSendProblems } from "./listedRows";
import { lookUpRow } from "./rowLookup";

// In both columns, `problem_delivery` is the delivery that the row's problem names.

const CHANNELS_COLUMN = sql<Channel[]>`ARRAY(
  SELECT channel FROM deliveries
  WHERE professional_id = documents.professional_id AND document_id = documents.id
    AND send_index = problem_delivery.send_index AND channel <> 'share'
    AND (status = 'failed' OR link_status = 'locked')
  ORDER BY channel)`.as("channels");

const RESEND_DOCUMENT_IDS_COLUMN = sql<string[]>`ARRAY(
  SELECT document_id FROM deliveries
  WHERE message_id = problem_delivery.message_id AND professional_id = documents.professional_id
    AND (SELECT dismissed_at IS NULL FROM send_problems AS other
      WHERE other.professional_id = deliveries.professional_id
        AND other.document_id = deliveries.document_id)
  ORDER BY document_index)`.as("resend_document_ids");

/** Newest first. */
export async function listFailedDeliveries(
  tenant: LocalizedReader,
  { cursor, limit }: PageQuery,
): Promise<Page<FailedDeliveryItem>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const order = sql`occurred_at DESC, document_id DESC`;
  const delivery = selectDeliveries(tenant, sql.ref<string>("documents.id")).where(
    "id",
    "=",
    sql.ref<string>("problem_delivery.id"),
  );
  let query = selectSendProblems(tenant)
    .innerJoinLateral(
      lookUpRow(tenant, "documents", "send_problems.document_id").as("documents"),
      (join) => join.onTrue(),
    )
    .innerJoinLateral(
      lookUpRow(tenant, "deliveries", "send_problems.delivery_id").as("problem_delivery"),
      (join) => join.onTrue(),
    )
    .select(DOCUMENT_LIST_COLUMNS)
    .select([
      "send_problems.document_id",
      "occurred_at",
      jsonObjectFrom(delivery).$notNull().as("delivery"),
      CHANNELS_COLUMN,
      RESEND_DOCUMENT_IDS_COLUMN,
    ])
    .orderBy(order)
    .limit(limit + 1);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(occurred_at, send_problems.document_id) < (${sql.join(sortKey)})`,
    );
  }

  const byteCount = LISTED_DOCUMENT_BYTE_COUNT;
  const rows = await limitPageBytes(tenant.db, query, { order, byteCount }).execute();
  return createPage(rows, limit, {
    getSortKey: (row) => [row.occurred_at, row.id],
    toItem: (row) => ({
      ...toDocumentListItem(row, tenant.language),
      delivery: toDelivery(row.delivery, tenant.language),
      channels: row.channels,
      resendDocumentIds: row.resend_document_ids,
    }),
  });
}

async function setDismissalTime(
  tenant: Tenant,
  documentId: string,
  dismissedAt: Date | null,
): Promise<void> {
  const { numUpdatedRows } = await tenant.db
    .updateTable("send_problems")
    .set({ dismissed_at: dismissedAt })
    .where("professional_id", "=", tenant.professionalId)
    .where("document_id", "=", documentId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw createNotFoundError("worklistRow");
}

export function dismissFailedDelivery(tenant: Tenant, documentId: string): Promise<void> {
  return setDismissalTime(tenant, documentId, tenant.now);
}

export function restoreFailedDelivery(tenant: Tenant, documentId: string): Promise<void> {
  return setDismissalTime(tenant, documentId, null);
}
