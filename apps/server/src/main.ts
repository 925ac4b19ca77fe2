import type { FastifyInstance } from "fastify";
import pino from "pino";
import { createServer } from "./app";
import { migrateDatabase } from "./db/migrate";
import { createPool } from "./db/pool";
import { createSmtpMailer } from "./messaging/mailer";
import { createGatewaySmsSender } from "./messaging/smsSender";
import { createPubChemClient } from "./pubChem/pubChemClient";
import { readSettings } from "./settings";
import { describeStartupError } from "./startupErrors";

// One write for many lines saves a system call on each request.
const LOG_BUFFER_OPTIONS = { minLength: 4096, periodicFlush: 100 };

/** Covers the drain of requests, then a send that waits 30 seconds for the mail server. */
const SHUTDOWN_TIMEOUT_MS = 45_000;

async function shutDownServer(app: FastifyInstance): Promise<void> {
  setTimeout(() => {
    app.log.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
  // A silent peer can keep a closed socket, and so the process, alive.
  process.exit(0);
}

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

  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => void shutDownServer(app));
} catch (error) {
  console.error(`Rubrica cannot start: ${describeStartupError(error, process.env.DATABASE_URL)}`);
  process.exit(1);
}
