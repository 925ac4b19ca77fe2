import { randomBytes } from "node:crypto";
import { migrateDatabase } from "../../apps/server/src/db/migrate";
import { describeStartupError } from "../../apps/server/src/startupErrors";
import { createDatabase, dropDatabase, replaceDatabaseName } from "../../dev/database";
import { DATABASE_URL } from "../../dev/environment";

export type TestDatabase = { url: string; drop(): Promise<void> };

export async function createTestDatabase({ migrate } = { migrate: true }): Promise<TestDatabase> {
  const url = replaceDatabaseName(DATABASE_URL, `rubrica_test_${randomBytes(6).toString("hex")}`);
  await createDatabase(url).catch((error: unknown) => {
    throw new Error(describeStartupError(error, DATABASE_URL));
  });
  if (migrate) await migrateDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
