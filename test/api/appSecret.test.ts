import { describe, expect, onTestFinished, test } from "vitest";
import { changeAppSecret, verifyAppSecret } from "../../apps/server/src/appSecret";
import { createDb } from "../../apps/server/src/db/database";
import { createPool } from "../../apps/server/src/db/pool";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
  waitForDeliveries,
} from "../support/deliveries";
import { createUpgradedDatabase, FIRST_RELEASE_APP_SECRET } from "../support/firstRelease";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const REFUSAL = "APP_SECRET is not the secret of this database";

test("a secret other than the database's is refused", async () => {
  await expect(verifyAppSecret(server.context.ownerDb, "x".repeat(32))).rejects.toThrow(REFUSAL);
});

test("a first-release database takes only the secret that its links were made with", async () => {
  const database = await createUpgradedDatabase("sampleClinic");
  const db = createDb(createPool(database.url));
  onTestFinished(() => db.destroy().then(database.drop));

  await expect(verifyAppSecret(db, "x".repeat(32))).rejects.toThrow(REFUSAL);
  await expect(verifyAppSecret(db, FIRST_RELEASE_APP_SECRET)).resolves.toBeUndefined();
});

describe("after a change of secret", () => {
  async function changeSecret() {
    const { ownerDb, settings } = server.context;
    settings.appSecret = crypto.randomUUID();
    await changeAppSecret(ownerDb, settings.appSecret);
  }

  async function openLatestLink() {
    return (await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" })).status;
  }

  test("the previous secret is refused", async () => {
    const previousSecret = server.context.settings.appSecret;
    await changeSecret();
    await expect(verifyAppSecret(server.context.ownerDb, previousSecret)).rejects.toThrow(REFUSAL);
  });

  test("a link that was sent still opens", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    await deliverDocument(account, document.id);
    await changeSecret();
    expect(await openLatestLink()).toBe(200);
  });

  test("a message that was queued carries a link that opens", async () => {
    const { account, document } = await setUpIssuedDocument(server);
    server.smtp.mode = "defer";
    await account.post(`/documents/${document.id}/send`, { channels: ["email"] });
    await expect.poll(() => server.logLines.join()).toContain("Delivery attempt failed");
    await changeSecret();
    server.smtp.mode = "accept";
    await waitForDeliveries(account, document.id);
    expect(await openLatestLink()).toBe(200);
  });
});
