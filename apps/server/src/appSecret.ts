import { createHmac } from "node:crypto";
import type { Db } from "./db/database";
import { deriveLinkHash, deriveOwnLinkHash } from "./delivery/links";

function deriveFingerprint(appSecret: string): Buffer {
  return createHmac("sha256", appSecret).update("app-secret-fingerprint").digest();
}

/** Release 0.1.0 stored no fingerprint, but its latest link shows which secret it used. */
async function matchesLatestLink(db: Db, appSecret: string): Promise<boolean> {
  const delivery = await db
    .selectFrom("deliveries")
    .select(["message_id", "link_hash"])
    .orderBy("created_at", "desc")
    .limit(1)
    .executeTakeFirst();
  return delivery?.link_hash.equals(deriveLinkHash(delivery.message_id, appSecret)) ?? true;
}

/** Records the first secret that a database is used with, and throws for any other. */
export async function verifyAppSecret(db: Db, appSecret: string): Promise<void> {
  const fingerprint = deriveFingerprint(appSecret);
  const storedQuery = db.selectFrom("app_secret").select("fingerprint");
  if (!(await storedQuery.executeTakeFirst()) && (await matchesLatestLink(db, appSecret))) {
    await db
      .insertInto("app_secret")
      .values({ fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (!(await storedQuery.executeTakeFirst())?.fingerprint.equals(fingerprint)) {
    throw new Error(
      "APP_SECRET is not the secret of this database, whose PINs and links depend on it. Restore it, or to change it on purpose, run: npm run change-secret",
    );
  }
}

/** Makes `appSecret` the database's secret. Links that were sent keep their stored hash, and work. */
export function changeAppSecret(db: Db, appSecret: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("app_secret").execute();
    await transaction
      .insertInto("app_secret")
      .values({ fingerprint: deriveFingerprint(appSecret) })
      .execute();

    const queuedMessageIds = transaction
      .selectFrom("deliveries")
      .select("message_id")
      .where("status", "=", "queued");
    const rows = await transaction
      .selectFrom("deliveries")
      .select(["professional_id", "id", "message_id", "own_link_label"])
      .where("message_id", "in", queuedMessageIds)
      .execute();
    for (const row of rows) {
      await transaction
        .updateTable("deliveries")
        .set({
          link_hash: deriveLinkHash(row.message_id, appSecret),
          own_link_hash: row.own_link_label && deriveOwnLinkHash(row.id, appSecret),
        })
        .where("professional_id", "=", row.professional_id)
        .where("id", "=", row.id)
        .execute();
    }
  });
}
