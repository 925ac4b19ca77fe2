import type pg from "pg";
import { createPool } from "../../../apps/server/src/db/pool";
import { replaceDatabaseName } from "../../../dev/database";
import { DATABASE_URL } from "../../../dev/environment";

/** For rows that are too many to create through the API. */
export async function seedAppDatabase(insertRows: (pool: pg.Pool) => Promise<void>): Promise<void> {
  const pool = createPool(replaceDatabaseName(DATABASE_URL, process.env.TEST_DATABASE_NAME!));
  await insertRows(pool).finally(() => pool.end());
}
