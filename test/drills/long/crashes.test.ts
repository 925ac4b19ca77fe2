import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { beforeAll, expect, test, vi } from "vitest";
import { hashToken } from "../../../apps/server/src/common/tokens";
import { createApiClient, type Transport } from "../../support/apiClient";
import { findFreePort } from "../../support/freePort";
import { createPatient, issueDocument, LETTER_BODY } from "../../support/records";
import { startReleaseServer } from "../../support/releaseServer";
import { setUpCluster, signUp } from "../support/cluster";
import { terminateConnections } from "../support/databaseFaults";

const DOCUMENT_COUNT = 1000;
const CLIENT_COUNT = 8;
const KILL_COUNT = 20;
const MAX_ATTEMPT_COUNT = 200;
const MAIL_MODES = ["accept", "accept", "hang", "accept", "accept", "refuse"] as const;

const cluster = setUpCluster();
const acknowledgedDocuments = [];
const figures = { kills: 0, cutConnections: 0, retriedRequests: 0 };
let deliveries;

/** Repeats a failed request with the same Idempotency-Key, as the app does. */
const sendWithRetries: Transport = async (request) => {
  const headers = { ...request.headers, "idempotency-key": randomUUID() };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const response = await cluster.transport({ ...request, headers }).catch(() => null);
    if (response && response.status < 500) return response;
    figures.retriedRequests += 1;
    await sleep(50);
  }
  throw new Error(`${request.method} ${request.url} failed ${MAX_ATTEMPT_COUNT} times`);
};

/** The number of acknowledged documents at which kill number `killIndex` is due. */
function getKillThreshold(killIndex: number) {
  return ((killIndex + 1) * DOCUMENT_COUNT) / (KILL_COUNT + 2);
}

async function issueAndSendDocuments(signedUpAccount) {
  const account = {
    ...signedUpAccount,
    ...createApiClient(sendWithRetries, signedUpAccount.token),
  };
  const patient = await createPatient(account);
  for (let index = 0; index < DOCUMENT_COUNT / CLIENT_COUNT; index += 1) {
    // Waiting for slow restarts keeps all of the kills within the load.
    await vi.waitUntil(() => acknowledgedDocuments.length < getKillThreshold(figures.kills + 1), {
      timeout: 60_000,
    });
    const document = await issueDocument(account, patient.id, {
      ...LETTER_BODY,
      bodyText: randomUUID(),
    });
    await account.post(`/documents/${document.id}/send`, { channels: ["email"] });
    acknowledgedDocuments.push(document);
  }
}

async function injectFaults() {
  while (figures.kills < KILL_COUNT) {
    await vi.waitUntil(() => acknowledgedDocuments.length > getKillThreshold(figures.kills), {
      timeout: 120_000,
    });
    cluster.smtp.mode = MAIL_MODES[figures.kills % MAIL_MODES.length];
    if (figures.kills % 2 === 0) figures.cutConnections += await terminateConnections(cluster);

    const serverIndex = figures.kills % cluster.servers.length;
    await cluster.servers[serverIndex].stop("SIGKILL");
    figures.kills += 1;
    cluster.servers[serverIndex] = await startReleaseServer(
      cluster.environment,
      await findFreePort(),
    );
  }
  cluster.smtp.mode = "accept";
}

async function countQueuedDeliveries() {
  return (await cluster.pool.query("SELECT FROM deliveries WHERE status = 'queued'")).rowCount;
}

beforeAll(async () => {
  const accounts = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => signUp(cluster)));
  await Promise.all([injectFaults(), ...accounts.map(issueAndSendDocuments)]);

  const drainStartMs = performance.now();
  await vi.waitUntil(async () => (await countQueuedDeliveries()) === 0, {
    timeout: 120_000,
    interval: 1000,
  });
  deliveries = (await cluster.pool.query("SELECT * FROM deliveries")).rows;
  console.table({
    ...figures,
    acknowledgedDocuments: acknowledgedDocuments.length,
    delivered: deliveries.filter(({ status }) => status === "delivered").length,
    failedByMailServer: deliveries.filter(({ status }) => status === "failed").length,
    secondsUntilNoneQueued: Math.round((performance.now() - drainStartMs) / 1000),
  });
}, 900_000);

test("every acknowledged document is stored with its text and its one code", async () => {
  const { rows } = await cluster.pool.query(
    "SELECT concat_ws(' ', id, verification_code, body ->> 'bodyText') AS line FROM documents",
  );

  const expectedLines = acknowledgedDocuments.map(
    ({ id, verificationCode, bodyText }) => `${id} ${verificationCode} ${bodyText}`,
  );
  expect(expectedLines).toHaveLength(DOCUMENT_COUNT);
  expect(rows.map(({ line }) => line).sort()).toEqual(expectedLines.sort());
});

test("every document has exactly one delivery", () => {
  expect(deliveries.map((delivery) => delivery.document_id).sort()).toEqual(
    acknowledgedDocuments.map(({ id }) => id).sort(),
  );
});

test("every delivery marked delivered reached the mail server", () => {
  const receivedLinkHashes = new Set(
    cluster.smtp.messages.map(({ text }) =>
      hashToken(/\/d\/(\w+)/.exec(text)?.[1] ?? "").toString("hex"),
    ),
  );

  const lostDeliveries = deliveries.filter(
    ({ status, link_hash }) =>
      status === "delivered" && !receivedLinkHashes.has(link_hash.toString("hex")),
  );

  expect(lostDeliveries).toEqual([]);
});

test("every failed delivery names the mail server's fault", () => {
  const errors = deliveries.filter(({ status }) => status === "failed").map(({ error }) => error);

  expect(errors).not.toEqual([]);
  expect(errors.filter((error) => !/Mailbox unavailable|Timeout/i.test(error))).toEqual([]);
});
