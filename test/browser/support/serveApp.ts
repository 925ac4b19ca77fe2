import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import { readSettings } from "../../../apps/server/src/settings";
import { ROOT_DIRECTORY } from "../../../dev/environment";
import { spawnExpo } from "../../../dev/expo";
import { startInbox } from "../../../dev/inbox";
import { createDevServer, DEV_MAIL_FROM } from "../../../dev/server";
import { createTestDatabase } from "../../support/database";
import { findFreePort } from "../../support/freePort";

async function exportBrowserApp() {
  const expo = spawnExpo(["export", "--platform", "web", "--no-minify"], "", [
    "ignore",
    "ignore",
    "inherit",
  ]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

if (!process.env.REUSE_BROWSER_EXPORT) await exportBrowserApp();

const database = await createTestDatabase();
const inbox = await startInbox({ webPort: 0 });
const port = await findFreePort();
const settings = readSettings({
  DATABASE_URL: database.url,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  APP_SECRET: randomBytes(32).toString("hex"),
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: DEV_MAIL_FROM,
  TRUST_PROXY: "true",
});
const { app } = await createDevServer(settings, { usePubChem: false, browserOrigins: [] });
await app.register(fastifyStatic, { root: join(ROOT_DIRECTORY, "dev/mobile/dist") });
await app.listen({ host: "127.0.0.1", port });

const databaseName = new URL(database.url).pathname.slice(1);
console.log(`Serving ${settings.publicUrl} with inbox ${inbox.webUrl} on ${databaseName}`);

await once(process, "SIGTERM");
app.server.closeAllConnections();
await app.close();
await inbox.stop();
await database.drop();
process.exit(0);
