import type { Language } from "@rubrica/clinical/common";
import type { Channel } from "@rubrica/clinical/deliveries";
import { sql, type Expression } from "kysely";
import type { Db } from "../db/database";
import type { Message } from "./messages";

// Claims and retries use the database's clock, which every server shares.

/** A literal, so that the planner can use the partial indexes. */
const IS_QUEUED = sql<boolean>`deliveries.status = 'queued'`;

/** Longer than the timeout of a whole send, on either channel. */
const HAS_EXPIRED_CLAIM = sql<boolean>`claimed_at < now() - interval '60 seconds'`;

/** `documents` leaves out those that were cancelled before the claim. */
export type ClaimedMessage = Message & {
  professionalId: string;
  patientId: string;
  channel: Channel;
  destination: string;
  claimedAt: Date;
  secondsSinceFirstAttempt: number;
};

/** The lock on its first queued row keeps other workers from choosing the same message. */
function selectNextMessageId(db: Db, channel: Channel): Expression<{ message_id: string }> {
  return db
    .selectFrom("deliveries")
    .select("message_id")
    .where(IS_QUEUED)
    .where("channel", "=", channel)
    .where("claimed_at", "is", null)
    .where("next_attempt_at", "<=", sql<Date>`now()`)
    .where(
      sql<boolean>`document_index = (SELECT min(document_index) FROM deliveries AS sibling
        WHERE sibling.message_id = deliveries.message_id AND sibling.status = 'queued')`,
    )
    .orderBy("next_attempt_at")
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
}

/**
 * Claims every queued row of the oldest message of `channel` that is due and that no worker is
 * sending. If another transaction holds one of them it claims none, because waiting could deadlock.
 */
export async function claimNextDelivery(
  db: Db,
  channel: Channel,
): Promise<ClaimedMessage | undefined> {
  const rows = await db
    .with("queued_rows", () =>
      db
        .selectFrom("deliveries")
        .select("id")
        .where(IS_QUEUED)
        .where(sql<boolean>`message_id = ${selectNextMessageId(db, channel)}`),
    )
    .with("locked_rows", (scope) =>
      scope
        .selectFrom("deliveries")
        .select("id")
        .where(IS_QUEUED)
        .where(sql<boolean>`id = ANY (ARRAY(SELECT id FROM queued_rows))`)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable("deliveries")
    .from("documents")
    .set({ claimed_at: sql`now()`, first_attempt_at: sql`coalesce(first_attempt_at, now())` })
    .whereRef("documents.professional_id", "=", "deliveries.professional_id")
    .whereRef("documents.id", "=", "deliveries.document_id")
    .where(sql<boolean>`deliveries.id = ANY (ARRAY(SELECT id FROM locked_rows))`)
    .where(sql<boolean>`(SELECT count(*) FROM locked_rows) = (SELECT count(*) FROM queued_rows)`)
    .where(IS_QUEUED)
    .returning([
      "message_id as id",
      "deliveries.id as deliveryId",
      "deliveries.professional_id as professionalId",
      "patient_id as patientId",
      "document_index as documentIndex",
      "own_link_label as ownLinkLabel",
      "destination",
      sql<Date>`claimed_at`.as("claimedAt"),
      sql<string>`printout -> 'issuer' ->> 'name'`.as("professionalName"),
      sql<Language>`printout ->> 'language'`.as("language"),
      sql<boolean>`replaces_id IS NOT NULL`.as("isCorrection"),
      sql<number>`date_part('epoch', now() - first_attempt_at)`.as("secondsSinceFirstAttempt"),
    ])
    .execute();

  const documents = rows.toSorted((a, b) => a.documentIndex - b.documentIndex);
  return documents[0] && { ...documents[0], channel, documents };
}

/** Message ids. The row lock makes this fail on a read-only database, where no outcome can be recorded yet. */
export async function listExpiredClaims(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom("deliveries")
    .select("message_id")
    .where(IS_QUEUED)
    .where(HAS_EXPIRED_CLAIM)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return [...new Set(rows.map((row) => row.message_id))];
}

/** Those of `messageIds` whose claim is still expired become claimable again. */
export async function releaseExpiredClaims(db: Db, messageIds: string[]): Promise<void> {
  if (messageIds.length === 0) return;
  await db
    .updateTable("deliveries")
    .set({ claimed_at: null })
    .where("message_id", "in", messageIds)
    .where(IS_QUEUED)
    .where(HAS_EXPIRED_CLAIM)
    .execute();
}
