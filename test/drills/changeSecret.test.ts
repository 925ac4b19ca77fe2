import { exec } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import { beforeAll, expect, test, vi } from "vitest";
import { ROOT_DIRECTORY } from "../../dev/environment";
import packageJson from "../../package.json" with { type: "json" };
import { findFreePort } from "../support/freePort";
import { issueDocument } from "../support/records";
import { startReleaseServer } from "../support/releaseServer";
import { readEmailedCode, readLinkPath, setUpCluster, submitAnswer } from "./support/cluster";
import { setUpLetters } from "./support/deliveries";

const cluster = setUpCluster(1);

let sentLetter;
let queuedLetter;

beforeAll(async () => {
  sentLetter = await setUpLetters(cluster);
  queuedLetter = await setUpLetters(cluster);
  await sentLetter.sendAll("email");
  await vi.waitUntil(sentLetter.countEmails, { timeout: 15_000 });
  cluster.smtp.mode = "defer";
  await queuedLetter.sendAll("email");
  await cluster.servers[0].stop();
  cluster.smtp.mode = "accept";

  const environment = { ...cluster.environment, APP_SECRET: randomBytes(32).toString("hex") };
  await promisify(exec)(packageJson.scripts["change-secret"], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...environment,
      PATH: process.env.PATH,
      PUBLIC_URL: cluster.servers[0].url,
      MAIL_FROM: "no-reply@rubrica.example",
    },
  });
  cluster.servers[0] = await startReleaseServer(environment, await findFreePort());
});

async function openLink({ patient }) {
  return submitAnswer(cluster, await readLinkPath(cluster, patient.email), "1990");
}

test("a link that was sent under the previous secret opens", async () => {
  expect((await openLink(sentLetter)).status).toBe(200);
});

test("a message that was queued under the previous secret has a link that opens", async () => {
  expect((await openLink(queuedLetter)).status).toBe(200);
});

test("a professional signs again after resetting the PIN", async () => {
  const { account, patient } = sentLetter;
  const { challengeId } = await account.post("/me/pin-recovery", { password: account.password });
  const code = await readEmailedCode(cluster, account.email);
  await account.post("/me/pin-reset", { challengeId, code, pin: account.pin });

  expect((await issueDocument(account, patient.id)).status).toBe("issued");
});

test("the previous secret no longer starts a server", async () => {
  const start = startReleaseServer(cluster.environment, await findFreePort());

  await expect(start).rejects.toThrow("APP_SECRET is not the secret of this database");
});
