import pino from "pino";
import { createServer } from "./app";
import { migrateDatabase } from "./db/migrate";
import { createPool } from "./db/pool";
import { createPubChemClient } from "./decisionSupport/pubChemClient";
import { createSmtpMailer } from "./messaging/mailer";
import { createGatewaySmsSender } from "./messaging/smsSender";
import { readSettings } from "./settings";
import { describeStartupError } from "./startupErrors";

// One write for many lines saves a system call on each request.
const LOG_BUFFER_OPTIONS = { minLength: 4096, periodicFlush: 100 };

try {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.databaseUrl);

  const { app } = await createServer({
    settings,
    pool: createPool(settings.databaseUrl),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: settings.smsGatewayUrl
      ? createGatewaySmsSender(settings.smsGatewayUrl, settings.smsGatewayToken)
      : null,
    drugFacts: createPubChemClient(settings.pubChemUrl),
    clock: { now: () => new Date() },
    logging: { level: "info", stream: pino.destination(LOG_BUFFER_OPTIONS) },
  });
  await app.listen({ host: settings.host, port: settings.port });

  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => void app.close());
} catch (error) {
  console.error(`Rubrica cannot start: ${describeStartupError(error, process.env.DATABASE_URL)}`);
  process.exit(1);
}
