import { buffer } from "node:stream/consumers";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { downloadArchive, getText, listPaths, unzip } from "../support/archives";
import { createAttachment } from "../support/attachments";
import { buildPdf } from "../support/files";
import { mergePatients } from "../support/patientMerges";
import { createPatient } from "../support/records";
import { setUpCluster, signInAgain, signUp } from "./support/cluster";
import { expectNoImpact, runInParallel } from "./support/impact";
import { startStalledDownload } from "./support/slowClients";

const LARGEST_PDF = buildPdf(MAX_FILE_BYTES);
/** 40 MB is more than the sockets buffer, so a stalled download stops within the first patient. */
const FILE_COUNT = 4;
const OPTIONS = { timeout: 120_000 };

const cluster = setUpCluster(1);

let account: TestAccount;
let patientId: string;

beforeAll(async () => {
  account = await signUp(cluster);
  patientId = (await createPatient(account, { name: "Abel Primeiro" })).id;
  for (let index = 0; index < FILE_COUNT; index += 1)
    await createAttachment(account, patientId, { content: LARGEST_PDF });
}, OPTIONS.timeout);

function startArchive(token = account.token) {
  return startStalledDownload(`${cluster.servers[0].url}/me/archive`, token);
}

async function countOpenTransactions(): Promise<number | null> {
  const { rowCount } = await cluster.pool.query(`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND xact_start IS NOT NULL AND application_name <> 'drill'`);
  return rowCount;
}

test("four archives of 40 MB at once are whole, within the memory cap", OPTIONS, async () => {
  const archives = await expectNoImpact(cluster, () =>
    runInParallel(4, () => downloadArchive(account)),
  );

  for (const archive of archives) {
    const pdfs = listPaths(archive, /\.pdf$/).map((path) => archive.get(path)!);
    expect(pdfs.filter((pdf) => pdf.equals(LARGEST_PDF))).toHaveLength(FILE_COUNT);
  }
});

test("stalled downloads hold no transaction", OPTIONS, async () => {
  await expectNoImpact(cluster, () => runInParallel(4, () => startArchive()));

  await expect.poll(countOpenTransactions, { timeout: 30_000 }).toBe(0);
});

test("abandoned downloads free their slots", OPTIONS, async () => {
  const responses = await runInParallel(4, () => startArchive());
  expect((await startArchive()).statusCode).toBe(429);

  for (const response of responses) response.destroy();

  expect((await startArchive()).statusCode).toBe(200);
});

test("a sign-out cuts the download", OPTIONS, async () => {
  const phone = await signInAgain(cluster, account);
  const response = await startArchive(phone.token);

  await phone.post("/auth/signout");

  await expect(buffer(response)).rejects.toThrow("aborted");
});

test("a patient who is deleted meanwhile is left out", OPTIONS, async () => {
  const { id } = await createPatient(account, { name: "Zeca Apagado" });
  const response = await startArchive();

  await account.delete(`/patients/${id}`);

  expect(getText(await unzip(await buffer(response)), "index.html")).not.toContain("Zeca");
});

test("a merge cuts the download, which would lack the moved rows", OPTIONS, async () => {
  const duplicate = await createPatient(account, { name: "Primeiro, Abel" });
  const response = await startArchive();

  await mergePatients(account, patientId, duplicate.id);

  await expect(buffer(response)).rejects.toThrow("aborted");
  await expect.poll(() => cluster.servers[0].logLines.join()).toContain("Archive download failed");
});
