import { randomBytes } from "node:crypto";
import { createPool } from "../apps/server/src/db/pool";

/** Kept in the dev database, because its PIN hashes and links are valid only with this secret. */
export async function getDevAppSecret(databaseUrl: string): Promise<string> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(
      "CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.app_secret (value text NOT NULL)",
    );
    const { rows } = await pool.query<{ value: string }>("SELECT value FROM dev.app_secret");
    if (rows[0]) return rows[0].value;

    const secret = randomBytes(32).toString("hex");
    await pool.query("INSERT INTO dev.app_secret VALUES ($1)", [secret]);
    return secret;
  } finally {
    await pool.end();
  }
}
