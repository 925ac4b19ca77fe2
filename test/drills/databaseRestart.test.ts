import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { setUpCluster } from "./support/cluster";
import { holdTableLock, waitForBlockedQueries } from "./support/databaseFaults";
import { releaseHeldReplies, restartBehindProxy, setUpLetters } from "./support/deliveries";

const READ_ONLY_ERROR = '"code":"25006"';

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

test("a database that comes back read-only is not retried in a tight loop", async () => {
  const proxy = await restartBehindProxy(cluster);
  const client = await cluster.pool.connect();
  await client.query(`ALTER DATABASE "${client.database}" SET default_transaction_read_only = on`);
  onTestFinished(async () => {
    await client.query(`ALTER DATABASE "${client.database}" RESET default_transaction_read_only`);
    client.release();
  });
  async function countFailedTransactions() {
    const sql = "SELECT xact_rollback FROM pg_stat_database WHERE datname = current_database()";
    return (await client.query(sql)).rows[0].xact_rollback;
  }

  await proxy.stop();
  await proxy.start();
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain(READ_ONLY_ERROR);
  const startCount = await countFailedTransactions();
  await sleep(5000);

  expect((await countFailedTransactions()) - startCount).toBeLessThan(50);
});

test("SIGTERM while the database is down exits cleanly", async () => {
  const proxy = await restartBehindProxy(cluster);
  await proxy.stop();
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain("Background step failed");

  expect(await cluster.servers[0].stop()).toBe(0);
});
