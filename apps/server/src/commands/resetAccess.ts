import { emailSchema } from "@rubrica/clinical/common";
import { clearCredentials } from "../auth/recovery";
import { createDb } from "../db/database";
import { createPool } from "../db/pool";
import { describeStartupError } from "../startupErrors";

const databaseUrl = process.env.DATABASE_URL;
const email = emailSchema.safeParse(process.argv[2]).data;
if (!databaseUrl || !email) {
  console.error("Usage: DATABASE_URL=<url> npm run reset-access -- <e-mail address>");
  process.exit(2);
}

const pool = createPool(databaseUrl);
try {
  if (await clearCredentials(createDb(pool), email)) {
    console.log(
      `Removed the password, PIN and sessions of ${email}. They can now use "Forgot password?" with the e-mailed code alone.`,
    );
  } else {
    console.error(`No active account has the address ${email}.`);
    process.exitCode = 1;
  }
} catch (error) {
  console.error(`Access was not reset: ${describeStartupError(error, databaseUrl)}`);
  process.exitCode = 1;
} finally {
  await pool.end();
}
