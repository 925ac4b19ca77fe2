import { MAX_LISTED_ANSWER_COUNT, type RequestAnswers } from "@rubrica/clinical/history";
import { sql } from "kysely";
import { createAnswerFilter, listVersionIds } from "../answers/queries";
import { findIsAnswerExpected } from "../answers/requestTracking";
import { limitPageBytes } from "../db/keyset";
import type { Tenant } from "../db/tenantScope";
import { getDocument } from "../documents/queries";
import { EVENT_ENTRY_COLUMNS, toEventEntry } from "./entryRows";

/** A document that is not a request has no answers, and expects none. */
export async function getRequestAnswers(
  tenant: Tenant,
  documentId: string,
): Promise<RequestAnswers> {
  const [{ patientId, status }, versionIds, isExpected = false] = await Promise.all([
    getDocument(tenant, documentId),
    listVersionIds(tenant, documentId),
    findIsAnswerExpected(tenant, documentId),
  ]);
  if (status === "draft") return { isExpected, answers: [] };

  const order = sql`calendar_date DESC, created_at DESC, id DESC`;
  const answerRows = tenant.db
    .selectFrom("history_events")
    .select([...EVENT_ENTRY_COLUMNS, "created_at", sql<number>`byte_count`.as("byte_count")])
    .where(createAnswerFilter(tenant, { patientId, versionIds }))
    .orderBy(order)
    .limit(MAX_LISTED_ANSWER_COUNT);
  const rows = await limitPageBytes(tenant.db, answerRows, {
    order,
    byteCount: sql`byte_count`,
  }).execute();
  return { isExpected, answers: rows.map((row) => toEventEntry(row, tenant.language)) };
}
