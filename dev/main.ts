import { once } from "node:events";
import { migrateDatabase } from "../apps/server/src/db/migrate";
import { readSettings } from "../apps/server/src/settings";
import { describeStartupError } from "../apps/server/src/startupErrors";
import { getDevAppSecret } from "./appSecret";
import { ensureDatabase } from "./database";
import { DATABASE_URL } from "./environment";
import { spawnExpo } from "./expo";
import { startInbox } from "./inbox";
import { getFreePort } from "./ports";
import { seedSampleClinic } from "./sampleClinic/seedSampleClinic";
import { createDevServer, DEV_MAIL_FROM } from "./server";

function printMessage(recipient: string, text: string): void {
  const linkOrCode = /https?:\/\/\S+|\b\d{6}\b/.exec(text)?.[0];
  console.log(`Message to ${recipient}: ${linkOrCode ?? "see the inbox"}`);
}

async function runDevEnvironment(): Promise<void> {
  const apiPort = await getFreePort("PORT", 3000);
  const inboxPort = await getFreePort("INBOX_PORT", 1080);
  const appPort = await getFreePort("APP_PORT", 8081);
  const lanHost = process.env.LAN_HOST;
  const apiUrl = `http://${lanHost || "localhost"}:${apiPort}`;

  await ensureDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  const inbox = await startInbox({ webPort: inboxPort, onMessage: printMessage });
  const settings = readSettings({
    ...process.env,
    DATABASE_URL,
    PUBLIC_URL: apiUrl,
    APP_SECRET: await getDevAppSecret(DATABASE_URL),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: DEV_MAIL_FROM,
  });
  const logins = await seedSampleClinic(settings);

  const { app } = await createDevServer(settings, {
    usePubChem: Boolean(process.env.PUBCHEM_URL),
    browserOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  });
  await app.listen({ host: lanHost ? "0.0.0.0" : "localhost", port: apiPort });

  console.log(`\nApp    http://localhost:${appPort}\nAPI    ${apiUrl}\nInbox  ${inbox.webUrl}\n`);
  for (const { profession, email, password, pin } of logins) {
    console.log(`Sample ${profession}: ${email}, password ${password}, PIN ${pin}`);
  }

  const expo = spawnExpo(["start", "--port", String(appPort)], apiUrl, "inherit");
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => expo.kill("SIGINT"));
  // In a terminal Expo reads Ctrl-C itself, so its exit is what stops the rest.
  await once(expo, "exit");
  await app.close();
  await inbox.stop();
  process.exit(expo.exitCode ?? 0);
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(`Rubrica cannot start: ${describeStartupError(error, DATABASE_URL)}`);
  process.exit(1);
}
