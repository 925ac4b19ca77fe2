import { changeAppSecret } from "../appSecret";
import { createDb } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { createPool } from "../db/pool";
import { readSettings } from "../settings";
import { describeStartupError } from "../startupErrors";

try {
  const { databaseUrl, appSecret } = readSettings(process.env);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  await changeAppSecret(createDb(pool), appSecret).finally(() => pool.end());
  console.log(
    'APP_SECRET is now the secret of this database. Whoever set a PIN under another secret sets a new one with "Forgot PIN?".',
  );
} catch (error) {
  const cause = describeStartupError(error, process.env.DATABASE_URL);
  console.error(`The secret was not changed: ${cause}`);
  process.exitCode = 1;
}
