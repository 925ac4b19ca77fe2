import { execFileSync } from "node:child_process";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../../../apps/server/src/settings";
import { seedSampleClinic } from "../../../dev/sampleClinic/seedSampleClinic";
import { createApiClient, createFetchTransport } from "../../support/apiClient";
import { createTestDatabase } from "../../support/database";
import { uploadPdf } from "../../support/deliveries";
import { buildPdf } from "../../support/files";
import { findFreePort } from "../../support/freePort";
import { listAllItems } from "../../support/pages";
import { createPatient, issueDocument } from "../../support/records";
import { startReleaseServer } from "../../support/releaseServer";
import { readEmailedCode, setUpCluster, signUp } from "../support/cluster";

const cluster = setUpCluster(1);

async function renderAllDocuments(serverUrl: string, tokens: string[]) {
  const renderings = [];
  for (const token of tokens) {
    const client = createApiClient(createFetchTransport(serverUrl), token);
    for (const { id, status } of await listAllItems(client, "/documents?limit=200")) {
      renderings.push(
        await client.get(`/documents/${id}/${status === "draft" ? "preview" : "html"}`),
      );
      const { pdfUrl } = await client.get(`/documents/${id}`);
      if (pdfUrl) renderings.push((await client.get(pdfUrl)).toString("base64"));
    }
  }
  return renderings;
}

/** Returns the token of a new account whose one document has a logo and a PDF of several chunks. */
async function createAccountWithFiles() {
  const account = await signUp(cluster);
  const logo = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } });
  await account.put("/me/logo", await logo.png().toBuffer());
  const { id } = await issueDocument(account, (await createPatient(account)).id);
  expect((await uploadPdf(account, id, buildPdf(300_000))).status).toBe(200);
  return account.token;
}

async function signInForToken({ email, password }) {
  const guest = createApiClient(cluster.transport);
  const { challengeId } = await guest.post("/auth/signin", { email, password });
  const { token } = await guest.post("/auth/verify", {
    challengeId,
    code: await readEmailedCode(cluster, email),
  });
  return token;
}

test("a dump restored into a new database renders every document the same", async () => {
  const serverUrl = cluster.servers[0].url;
  const settings = readSettings({
    ...cluster.environment,
    PUBLIC_URL: serverUrl,
    MAIL_FROM: "no-reply@rubrica.example",
  });
  // The seed reads its own mail, so no other worker may take its jobs.
  await cluster.servers[0].stop();
  const logins = await seedSampleClinic(settings);
  cluster.servers[0] = await startReleaseServer(
    cluster.environment,
    Number(new URL(serverUrl).port),
  );
  const tokens = await Promise.all([...logins.map(signInForToken), createAccountWithFiles()]);
  const expectedRenderings = await renderAllDocuments(serverUrl, tokens);

  const restoredDatabase = await createTestDatabase({ migrate: false });
  onTestFinished(() => restoredDatabase.drop());
  const dump = execFileSync("pg_dump", ["--format=custom", settings.databaseUrl], {
    maxBuffer: Infinity,
  });
  execFileSync(
    "pg_restore",
    ["--no-owner", "--exit-on-error", `--dbname=${restoredDatabase.url}`],
    { input: dump },
  );
  const restoredServer = await startReleaseServer(
    { ...cluster.environment, DATABASE_URL: restoredDatabase.url },
    await findFreePort(),
  );
  onTestFinished(() => restoredServer.stop());

  expect(expectedRenderings.length).toBeGreaterThan(20);
  expect(await renderAllDocuments(restoredServer.url, tokens)).toEqual(expectedRenderings);
  console.log(`${expectedRenderings.length} documents render the same after the restore`);
}, 180_000);
