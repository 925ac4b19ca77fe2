import { randomBytes } from "node:crypto";
import type { Challenge, SignInResult } from "@rubrica/clinical/accounts";
import type pg from "pg";
import { afterAll, beforeAll, vi } from "vitest";
import { createPool } from "../../../apps/server/src/db/pool";
import {
  createApiClient,
  createFetchTransport,
  type TestAccount,
  type Transport,
} from "../../support/apiClient";
import { createTestDatabase, type TestDatabase } from "../../support/database";
import { findFreePort } from "../../support/freePort";
import { startHttpStub, type HttpStub } from "../../support/httpStub";
import { startReleaseServer, type ReleaseServer } from "../../support/releaseServer";
import { setAccountPin, signUpThroughApi } from "../../support/signUp";
import { startSmtpServer, type TestSmtpServer } from "../../support/smtpServer";

export type Cluster = {
  servers: ReleaseServer[];
  environment: Record<string, string>;
  pool: pg.Pool;
  smtp: TestSmtpServer;
  smsGateway: HttpStub;
  /** Answers 503, with no `Retry-After`. */
  pubChem: HttpStub;
  /** Sends each request to the next server, as a load balancer does. */
  transport: Transport;
};

/** Starts release servers at the same time on one empty database, for the calling test file. */
export function setUpCluster(serverCount = 2): Cluster {
  let database: TestDatabase;
  let requestCount = 0;
  const cluster = {
    transport(request) {
      requestCount += 1;
      return createFetchTransport(cluster.servers[requestCount % serverCount].url)(request);
    },
  } as Cluster;

  beforeAll(async () => {
    database = await createTestDatabase({ migrate: false });
    cluster.pubChem = await startHttpStub(503);
    cluster.pool = createPool(database.url, { application_name: "drill", max: 2 });
    cluster.smtp = await startSmtpServer();
    cluster.smsGateway = await startHttpStub(202);
    cluster.environment = {
      DATABASE_URL: database.url,
      APP_SECRET: randomBytes(32).toString("hex"),
      SMTP_URL: cluster.smtp.url,
      SMS_GATEWAY_URL: cluster.smsGateway.url,
      PUBCHEM_URL: cluster.pubChem.url,
    };
    cluster.servers = await Promise.all(
      Array.from({ length: serverCount }, async () =>
        startReleaseServer(cluster.environment, await findFreePort()),
      ),
    );
  });

  afterAll(async () => {
    await Promise.all(cluster.servers.map((server) => server.stop()));
    await Promise.all([
      cluster.pool.end(),
      cluster.smtp.stop(),
      cluster.smsGateway.stop(),
      cluster.pubChem.stop(),
    ]);
    await database.drop();
  });

  return cluster;
}

/** Waits for a message to `recipient` that matches `pattern`, and returns the latest match. */
function waitForMailText(cluster: Cluster, recipient: string, pattern: RegExp) {
  function findMatch() {
    return cluster.smtp.messages
      .findLast(({ to, text }) => to === recipient && pattern.test(text))
      ?.text.match(pattern)?.[0];
  }
  return vi.waitUntil(findMatch, { timeout: 15_000 });
}

export function readEmailedCode(cluster: Cluster, recipient: string): Promise<string> {
  return waitForMailText(cluster, recipient, /\b\d{6}\b/);
}

export function readLinkPath(cluster: Cluster, recipient: string): Promise<string> {
  return waitForMailText(cluster, recipient, /\/d\/\w+/);
}

export async function signUp(cluster: Cluster): Promise<TestAccount> {
  return setAccountPin(
    await signUpThroughApi(cluster.transport, (email) => readEmailedCode(cluster, email)),
  );
}

/** The same account with a new session, as on another phone. */
export async function signInAgain(cluster: Cluster, account: TestAccount): Promise<TestAccount> {
  const guest = createApiClient(cluster.transport);
  const { email, password } = account;
  const { challengeId } = await guest.post<Challenge>("/auth/signin", { email, password });
  const code = await readEmailedCode(cluster, email);
  const { token } = await guest.post<SignInResult>("/auth/verify", { challengeId, code });
  return { ...account, ...createApiClient(cluster.transport, token), token };
}

export function submitAnswer(cluster: Cluster, linkPath: string, answer: string) {
  return cluster.transport({
    method: "POST",
    url: linkPath,
    body: Buffer.from(`answer=${answer}`),
    headers: { "content-type": "application/x-www-form-urlencoded" },
  });
}
