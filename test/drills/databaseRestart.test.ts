import { expect, test } from "vitest";
import { setUpCluster } from "./support/cluster";
import { holdTableLock, waitForBlockedQueries } from "./support/databaseFaults";
import { releaseHeldReplies, restartBehindProxy, setUpLetters } from "./support/deliveries";

const cluster = setUpCluster(1);

test("three e-mails accepted while the database is down are recorded, and not sent again", async () => {
  const proxy = await restartBehindProxy(cluster);
  const { sendAll, listDeliveries, countEmails } = await setUpLetters(cluster, 3);
  cluster.smtp.mode = "hold";
  await sendAll("email");
  await expect.poll(countEmails).toBe(3);

  await proxy.stop();
  releaseHeldReplies(cluster);
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain("was not recorded");
  await proxy.start();

  await expect.poll(listDeliveries).toMatchObject(Array(3).fill({ status: "delivered" }));
  expect(countEmails()).toBe(3);
});

test("scheduled jobs resume after a restart that interrupts one", async () => {
  const proxy = await restartBehindProxy(cluster);
  const addJob = () =>
    cluster.pool.query("SELECT graphile_worker.add_job('delete_expired_request_state')");
  const releaseLock = await holdTableLock(cluster, "idempotency_keys");
  await addJob();
  await waitForBlockedQueries(cluster, 1);

  await proxy.stop();
  releaseLock();
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain("Job failed");
  await proxy.start();

  await cluster.pool.query("INSERT INTO rate_limits VALUES ('expired', 1, 0)");
  await addJob();
  await expect
    .poll(() => cluster.pool.query("SELECT FROM rate_limits WHERE key = 'expired'"), {
      timeout: 45_000,
    })
    .toMatchObject({ rowCount: 0 });
});

test("SIGTERM while the database is down exits cleanly", async () => {
  const proxy = await restartBehindProxy(cluster);
  await proxy.stop();
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain("Background step failed");

  expect(await cluster.servers[0].stop()).toBe(0);
});
