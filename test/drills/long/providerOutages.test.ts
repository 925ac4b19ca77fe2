import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, expect, test } from "vitest";
import { setUpCluster } from "../support/cluster";
import { releaseHeldReplies, setUpLetters } from "../support/deliveries";

const cluster = setUpCluster(1);

const SLOW_POLLING = { timeout: 90_000, interval: 500 };

afterEach(() => {
  releaseHeldReplies(cluster);
  cluster.smtp.replyDelayMs = 0;
  cluster.smsGateway.handleRequest = null;
});

test("temporary errors are retried within 5 seconds, and fail after about a minute", async () => {
  const { sendAll, listDeliveries } = await setUpLetters(cluster);
  const attemptTimes: number[] = [];
  cluster.smtp.mode = "defer";
  cluster.smsGateway.handleRequest = (_request, response) => {
    attemptTimes.push(performance.now());
    response.writeHead(502).end("<html><head><title>502 Bad Gateway</title></head></html>");
  };
  await sendAll("email");
  await sendAll("sms");

  await expect
    .poll(listDeliveries, SLOW_POLLING)
    .toMatchObject(Array(2).fill({ status: "failed", failureReason: "unavailable" }));
  const attemptSeconds = attemptTimes.map((time) => Math.round((time - attemptTimes[0]) / 1000));
  console.log(`SMS attempts at ${attemptSeconds.join(", ")} s`);
  expect(attemptSeconds[1]).toBeLessThan(5);
  expect(attemptSeconds.at(-1)).toBeGreaterThan(50);
}, 120_000);

test("a reply 12 seconds after DATA is a delivery", async () => {
  const { sendAll, listDeliveries } = await setUpLetters(cluster);
  cluster.smtp.mode = "hold";
  await sendAll("email");
  await sleep(12_500);
  releaseHeldReplies(cluster);

  await expect.poll(listDeliveries).toMatchObject([{ status: "delivered" }]);
});

test("with no reply after DATA, the message may have arrived and is not retried", async () => {
  const { sendAll, listDeliveries, countEmails } = await setUpLetters(cluster);
  cluster.smtp.mode = "hold";
  await sendAll("email");

  await expect
    .poll(listDeliveries, SLOW_POLLING)
    .toMatchObject([{ status: "failed", failureReason: "unconfirmed" }]);
  expect(countEmails()).toBe(1);
});

test("with no reply before DATA, the message is retried", async () => {
  const { sendAll, listDeliveries } = await setUpLetters(cluster);
  cluster.smtp.mode = "hang";
  await sendAll("email");
  await sleep(5000);
  cluster.smtp.mode = "accept";

  await expect.poll(listDeliveries, SLOW_POLLING).toMatchObject([{ status: "delivered" }]);
});

test("a mail server that takes 25 seconds for each reply is cut off before the claim expires", async () => {
  const { sendAll, listDeliveries, countEmails } = await setUpLetters(cluster);
  cluster.smtp.replyDelayMs = 25_000;
  await sendAll("email");

  await expect
    .poll(listDeliveries, { ...SLOW_POLLING, timeout: 60_000 })
    .toMatchObject([{ status: "failed", failureReason: "unconfirmed" }]);
  expect(countEmails()).toBe(1);
}, 120_000);

test("20 hanging SMS delay another account's e-mail by under 3 seconds", async () => {
  const smsLetters = await setUpLetters(cluster, 20);
  const emailLetter = await setUpLetters(cluster);
  const pendingResponses = [];
  cluster.smsGateway.handleRequest = (_request, response) => pendingResponses.push(response);
  await smsLetters.sendAll("sms");
  await emailLetter.sendAll("email");

  await expect.poll(emailLetter.countEmails, { timeout: 3000 }).toBe(1);
  for (const response of pendingResponses) response.writeHead(202).end();
});

test("SIGTERM during a send that outlasts the shutdown timeout exits with 1", async () => {
  const { sendAll } = await setUpLetters(cluster);
  cluster.smtp.replyDelayMs = 25_000;
  await sendAll("email");
  await sleep(2000);

  expect(await cluster.servers[0].stop()).toBe(1);
}, 120_000);
