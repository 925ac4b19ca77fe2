import { deepStrictEqual } from "node:assert";
import { randomBytes } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import type { z } from "zod";
import { createServer, type Server } from "../../apps/server/src/app";
import { createPool } from "../../apps/server/src/db/pool";
import { createSmtpMailer } from "../../apps/server/src/messaging/mailer";
import { createGatewaySmsSender } from "../../apps/server/src/messaging/smsSender";
import { createPubChemClient } from "../../apps/server/src/pubChem/pubChemClient";
import { readSettings } from "../../apps/server/src/settings";
import { createTestDatabase, type TestDatabase } from "./database";
import { startHttpStub, type HttpStub } from "./httpStub";
import { startSmtpServer, type TestSmtpServer } from "./smtpServer";

export type TestServer = Server & {
  smtp: TestSmtpServer;
  /** Accepts every message by default. */
  smsGateway: HttpStub;
  /** Answers 503 by default. */
  pubChem: HttpStub;
  logLines: string[];
  /** Freezes the server's clock until the test ends. */
  setTime(timestamp: string | Date): void;
};

/** Collects every JSON response that has a missing, mistyped or undeclared field. */
function collectSchemaViolations(app: FastifyInstance, violations: string[]) {
  app.addHook("preSerialization", async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    try {
      const json: unknown = JSON.parse(JSON.stringify(payload));
      if (schema) deepStrictEqual(json, schema.parse(json));
    } catch (error) {
      violations.push(`${request.method} ${request.routeOptions.url}: ${String(error)}`);
    }
    return payload;
  });
}

/** Runs a server with its own database for the calling test file. `environment` overrides settings. */
export function setUpTestServer(
  environment: Record<string, string> = {},
  createDatabase: () => Promise<TestDatabase> = createTestDatabase,
): TestServer {
  let database: TestDatabase;
  let frozenTime: Date | null = null;
  const schemaViolations: string[] = [];
  const server = {
    logLines: [] as string[],
    setTime(timestamp) {
      frozenTime = new Date(timestamp);
    },
  } as TestServer;

  beforeAll(async () => {
    database = await createDatabase();
    server.smtp = await startSmtpServer();
    server.smsGateway = await startHttpStub(202);
    server.pubChem = await startHttpStub(503);
    const settings = readSettings({
      DATABASE_URL: database.url,
      PUBLIC_URL: "https://rubrica.example",
      APP_SECRET: randomBytes(32).toString("hex"),
      SMTP_URL: server.smtp.url,
      MAIL_FROM: "no-reply@rubrica.example",
      SMS_GATEWAY_URL: server.smsGateway.url,
      PUBCHEM_URL: server.pubChem.url,
      ...environment,
    });
    const { app, context } = await createServer({
      settings,
      pool: createPool(database.url),
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      sms: settings.smsGatewayUrl
        ? createGatewaySmsSender(settings.smsGatewayUrl, settings.smsGatewayToken)
        : null,
      drugFacts: createPubChemClient(settings.pubChemUrl),
      clock: { now: () => frozenTime ?? new Date() },
      logging: { level: "info", stream: { write: (line) => server.logLines.push(line) } },
    });
    Object.assign(server, { app, context });
    collectSchemaViolations(app, schemaViolations);
    // The server's log omits error messages, which a failing test needs.
    app.addHook("onError", async (_request, _reply, error) => {
      if (!error.statusCode) console.error(error);
    });
    await app.ready();
  });

  afterEach(() => {
    frozenTime = null;
    server.smtp.mode = "accept";
    server.smsGateway.handleRequest = null;
    server.pubChem.handleRequest = null;
    // A 503 pauses the client.
    server.context.drugFacts = createPubChemClient(server.context.settings.pubChemUrl);
    expect(schemaViolations.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await server.app.close();
    await Promise.all([server.smtp.stop(), server.smsGateway.stop(), server.pubChem.stop()]);
    await database.drop();
  });

  return server;
}
