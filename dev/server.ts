import cors from "@fastify/cors";
import { createServer, type Server } from "../apps/server/src/app";
import { createPool } from "../apps/server/src/db/pool";
import { createSmtpMailer } from "../apps/server/src/messaging/mailer";
import { createPubChemClient } from "../apps/server/src/pubChem/pubChemClient";
import type { Settings } from "../apps/server/src/settings";
import { createInboxSmsSender } from "./inboxSmsSender";
import { pdfRoute } from "./pdfRoute";
import { recordedDrugFacts } from "./recordedDrugFacts";

export const DEV_MAIL_FROM = "Rubrica <no-reply@rubrica.example>";

type DevServerOptions = { usePubChem: boolean; browserOrigins: string[] };

/** The release server with stand-ins for SMS and drug facts, and routes for the browser preview. */
export async function createDevServer(
  settings: Settings,
  options: DevServerOptions,
): Promise<Server> {
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = await createServer({
    settings,
    pool: createPool(settings.databaseUrl),
    mailer,
    sms: createInboxSmsSender(mailer),
    drugFacts: options.usePubChem ? createPubChemClient(settings.pubChemUrl) : recordedDrugFacts,
    clock: { now: () => new Date() },
    logging: { level: "warn" },
  });
  await server.app.register(cors, {
    origin: options.browserOrigins,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  });
  await server.app.register(pdfRoute);
  return server;
}
