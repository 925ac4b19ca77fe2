import type { Language } from "@rubrica/clinical/common";
import type { Channel } from "@rubrica/clinical/deliveries";
import { sql } from "kysely";
import type { Db } from "../db/database";

// Claims and retries use the database's clock, which every server shares.

/** A literal, so that the planner can use the partial indexes. */
const IS_QUEUED = sql<boolean>`deliveries.status = 'queued'`;

/** Longer than the timeout of a whole send, on either channel. */
const HAS_EXPIRED_CLAIM = sql<boolean>`claimed_at < now() - interval '60 seconds'`;

export type ClaimedDelivery = {
  id: string;
  professionalId: string;
  documentId: string;
  channel: Channel;
  destination: string;
  professionalName: string;
  language: Language;
  isCorrection: boolean;
  claimedAt: Date;
  secondsSinceFirstAttempt: number;
};

/** Claims the oldest delivery of `channel` that is due and that no worker is sending. */
export function claimNextDelivery(db: Db, channel: Channel): Promise<ClaimedDelivery | undefined> {
  const nextId = db
    .selectFrom("deliveries")
    .select("id")
    .where(IS_QUEUED)
    .where("channel", "=", channel)
    .where("claimed_at", "is", null)
    .where("next_attempt_at", "<=", sql<Date>`now()`)
    .orderBy("next_attempt_at")
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable("deliveries")
    .from("documents")
    .set({ claimed_at: sql`now()`, first_attempt_at: sql`coalesce(first_attempt_at, now())` })
    .whereRef("documents.professional_id", "=", "deliveries.professional_id")
    .whereRef("documents.id", "=", "deliveries.document_id")
    .where("deliveries.id", "=", nextId)
    .where(IS_QUEUED)
    .returning([
      "deliveries.id",
      "deliveries.professional_id as professionalId",
      "document_id as documentId",
      sql<Channel>`channel`.as("channel"),
      "destination",
      sql<Date>`claimed_at`.as("claimedAt"),
      sql<string>`printout -> 'issuer' ->> 'name'`.as("professionalName"),
      sql<Language>`printout ->> 'language'`.as("language"),
      sql<boolean>`replaces_id IS NOT NULL`.as("isCorrection"),
      sql<number>`date_part('epoch', now() - first_attempt_at)`.as("secondsSinceFirstAttempt"),
    ])
    .executeTakeFirst();
}

/** The row lock makes this fail on a read-only database, where no outcome can be recorded yet. */
export async function listExpiredClaims(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom("deliveries")
    .select("id")
    .where(IS_QUEUED)
    .where(HAS_EXPIRED_CLAIM)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return rows.map(({ id }) => id);
}

/** Those of `deliveryIds` whose claim is still expired become claimable again. */
export async function releaseExpiredClaims(db: Db, deliveryIds: string[]): Promise<void> {
  if (deliveryIds.length === 0) return;
  await db
    .updateTable("deliveries")
    .set({ claimed_at: null })
    .where("id", "in", deliveryIds)
    .where(IS_QUEUED)
    .where(HAS_EXPIRED_CLAIM)
    .execute();
}
