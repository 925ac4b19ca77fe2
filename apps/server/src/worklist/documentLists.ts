import { idSchema, timestampSchema, type Page, type PageQuery } from "@rubrica/clinical/common";
import type { DocumentListItem } from "@rubrica/clinical/documents";
import type { ReplyItem } from "@rubrica/clinical/worklist";
import { sql } from "kysely";
import { z } from "zod";
import { createPage, decodeCursor, limitPageBytes } from "../db/keyset";
import type { LocalizedReader } from "../db/tenantScope";
import { LISTED_DOCUMENT_BYTE_COUNT } from "../documents/descriptionColumns";
import {
  DOCUMENT_LIST_COLUMNS,
  listDocuments,
  toDocumentListItem,
} from "../documents/listDocuments";
import { excludeArchivedPatients, selectAwaitedRequests, selectNewReplies } from "./listedRows";
import { lookUpRow } from "./rowLookup";

export const timeSortKeySchema = z.tuple([
  timestampSchema.transform((text) => new Date(text)),
  idSchema,
]);

/** Newest first. */
export function listDrafts(
  tenant: LocalizedReader,
  page: PageQuery,
): Promise<Page<DocumentListItem>> {
  const condition = excludeArchivedPatients("documents", tenant.professionalId);
  return listDocuments(tenant, { ...page, status: "draft" }, condition);
}

/** Oldest first. */
export async function listAwaitedRequests(
  tenant: LocalizedReader,
  { cursor, limit }: PageQuery,
): Promise<Page<DocumentListItem>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const order = sql`requested_at, document_id`;
  let query = selectAwaitedRequests(tenant)
    .innerJoinLateral(
      lookUpRow(tenant, "documents", "answer_requests.document_id").as("documents"),
      (join) => join.onTrue(),
    )
    .select(DOCUMENT_LIST_COLUMNS)
    .select(["document_id", "answer_requests.issued_at as requested_at"])
    .orderBy(order)
    .limit(limit + 1);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(answer_requests.issued_at, document_id) > (${sql.join(sortKey)})`,
    );
  }

  const byteCount = LISTED_DOCUMENT_BYTE_COUNT;
  const rows = await limitPageBytes(tenant.db, query, { order, byteCount }).execute();
  return createPage(rows, limit, {
    getSortKey: (row) => [row.requested_at, row.id],
    toItem: (row) => toDocumentListItem(row, tenant.language),
  });
}

/** Newest first. */
export async function listNewReplies(
  tenant: LocalizedReader,
  { cursor, limit }: PageQuery,
): Promise<Page<ReplyItem>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const order = sql`received_at DESC, reply_id DESC`;
  let query = selectNewReplies(tenant)
    .innerJoinLateral(
      lookUpRow(tenant, "documents", "replies.document_id").as("documents"),
      (join) => join.onTrue(),
    )
    .select(DOCUMENT_LIST_COLUMNS)
    .select(["replies.id as reply_id", "sender_name", "received_at"])
    .orderBy(order)
    .limit(limit + 1);
  if (sortKey) {
    query = query.where(sql<boolean>`(received_at, replies.id) < (${sql.join(sortKey)})`);
  }

  const byteCount = LISTED_DOCUMENT_BYTE_COUNT;
  const rows = await limitPageBytes(tenant.db, query, { order, byteCount }).execute();
  return createPage(rows, limit, {
    getSortKey: (row) => [row.received_at, row.reply_id],
    toItem: (row) => ({
      id: row.reply_id,
      patientId: row.patient_id,
      patientName: row.patient_name,
      senderName: row.sender_name,
      receivedAt: row.received_at.toISOString(),
      request: toDocumentListItem(row, tenant.language),
    }),
  });
}
