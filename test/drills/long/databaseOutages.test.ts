import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { findFreePort } from "../../support/freePort";
import { createDraft, createPatient } from "../../support/records";
import { startReleaseServer } from "../../support/releaseServer";
import { setUpCluster, signUp } from "../support/cluster";
import { holdTableLock, waitForBlockedQueries } from "../support/databaseFaults";
import { releaseHeldReplies, restartBehindProxy, setUpLetters } from "../support/deliveries";
import { runInParallel } from "../support/impact";

const POOL_SIZE = 10;
/** Longer than a claim's timeout and grace period together. */
const LONG_OUTAGE_MS = 90_000;

const cluster = setUpCluster(1);

test("with every connection silent, a document is delivered within 30 seconds", async () => {
  const proxy = await restartBehindProxy(cluster);
  const { account, patient, sendAll, listDeliveries } = await setUpLetters(cluster);
  // One account cannot fill the pool.
  const otherAccounts = await runInParallel(POOL_SIZE - 1, () => signUp(cluster));
  // The first transaction gets the patient's lock once its connection is silent.
  const releaseLock = await holdTableLock(cluster, "patients");
  const stuckRequests = Promise.allSettled([
    createDraft(account, patient.id),
    ...otherAccounts.map((otherAccount) => createPatient(otherAccount)),
  ]);
  await waitForBlockedQueries(cluster, POOL_SIZE);

  proxy.silenceConnections();
  const startMs = performance.now();
  releaseLock();
  await stuckRequests;
  await account.get("/health");
  const secondsUntilHealthy = Math.round((performance.now() - startMs) / 1000);
  await sendAll("email");
  await expect.poll(listDeliveries).toMatchObject([{ status: "delivered" }]);

  const secondsUntilDelivered = Math.round((performance.now() - startMs) / 1000);
  console.table({ secondsUntilHealthy, secondsUntilDelivered });
  expect(secondsUntilDelivered).toBeLessThan(30);
});

test("after a long outage, a second server does not repeat the accepted e-mails", async () => {
  const proxy = await restartBehindProxy(cluster);
  const secondServer = await startReleaseServer(
    { ...cluster.environment, DATABASE_URL: proxy.databaseUrl },
    await findFreePort(),
  );
  onTestFinished(() => secondServer.stop("SIGKILL"));
  const { sendAll, listDeliveries, countEmails } = await setUpLetters(cluster, 16);
  cluster.smtp.mode = "hold";
  await sendAll("email");
  await expect.poll(countEmails).toBe(16);

  await proxy.stop();
  releaseHeldReplies(cluster);
  await sleep(LONG_OUTAGE_MS);
  await proxy.start();

  await expect.poll(listDeliveries).toMatchObject(Array(16).fill({ status: "delivered" }));
  expect(countEmails()).toBe(16);
}, 180_000);
