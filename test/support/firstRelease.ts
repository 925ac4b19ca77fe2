import { readFile } from "node:fs/promises";
import { createSession } from "../../apps/server/src/auth/sessions";
import { migrateDatabase } from "../../apps/server/src/db/migrate";
import { createPool } from "../../apps/server/src/db/pool";
import { ensureTenantRole } from "../../apps/server/src/db/tenantRole";
import type { ApiClient } from "./apiClient";
import { createTestDatabase, type TestDatabase } from "./database";
import { createClient } from "./testAccounts";
import { setUpTestServer, type TestServer } from "./testServer";

/** The secret that the fixtures' PIN hashes and links were made with. */
export const FIRST_RELEASE_APP_SECRET = "first-release-fixture-app-secret";

/** Restores a dump from `test/fixtures/firstRelease`, runs `extraSql` on it, and migrates it. */
export async function createUpgradedDatabase(
  fixtureName: string,
  extraSql = "",
): Promise<TestDatabase> {
  const dumpUrl = new URL(`../fixtures/firstRelease/${fixtureName}.sql`, import.meta.url);
  const database = await createTestDatabase({ migrate: false });
  const pool = createPool(database.url, { pipeline: false });
  const client = await pool.connect();
  try {
    await ensureTenantRole(client);
    await client.query(await readFile(dumpUrl, "utf8"));
    await client.query(extraSql);
  } finally {
    client.release();
    await pool.end();
  }
  await migrateDatabase(database.url);
  return database;
}

/** As `setUpTestServer`, on a database that the first release wrote. */
export function setUpUpgradedServer(fixtureName: string, extraSql?: string): TestServer {
  return setUpTestServer({ APP_SECRET: FIRST_RELEASE_APP_SECRET }, () =>
    createUpgradedDatabase(fixtureName, extraSql),
  );
}

/** A client for the stored professional, with a session that outlasts any `setTime`. */
export async function openStoredAccount(server: TestServer, email: string): Promise<ApiClient> {
  const { ownerDb } = server.context;
  const { id } = await ownerDb
    .selectFrom("professionals")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirstOrThrow();
  return createClient(server, await createSession(ownerDb, id, new Date("2100-01-01")));
}
