import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { MAX_FILE_BYTES, MAX_JSON_BYTES } from "@rubrica/clinical/common";
import { expect, test } from "vitest";
import { uploadPdf } from "../support/deliveries";
import { buildPdf } from "../support/files";
import { findFreePort } from "../support/freePort";
import { startReleaseServer } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import { setUpDocument } from "./support/documents";
import { expectNoImpact, runInParallel } from "./support/impact";
import { startStalledDownload, startStalledUpload, waitForResponse } from "./support/slowClients";

const LARGEST_PDF = buildPdf(MAX_FILE_BYTES);
const JSON_POST = { method: "POST", contentType: "application/json" };

const cluster = setUpCluster(1);

async function countFiles(professionalId: string) {
  const sql = "SELECT FROM files WHERE professional_id = $1";
  return (await cluster.pool.query(sql, [professionalId])).rowCount;
}

test("30 stalled PDF uploads with a made-up token are refused before their bodies end", async () => {
  const url = `${cluster.servers[0].url}/documents/${randomUUID()}/pdf`;

  const responses = await expectNoImpact(cluster, () =>
    runInParallel(30, () => waitForResponse(startStalledUpload(url, "made-up", LARGEST_PDF))),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(30).fill(401));
});

test("a JSON body with a made-up token is refused before it ends", async () => {
  const url = `${cluster.servers[0].url}/documents`;

  const upload = startStalledUpload(url, "made-up", Buffer.from("{}"), JSON_POST);

  expect((await waitForResponse(upload)).statusCode).toBe(401);
});

test("of 30 stalled PDF uploads of one account, those past its limit are refused", async () => {
  const { account, pdfUrl } = await setUpDocument(cluster);

  const refusal = await expectNoImpact(cluster, async () => {
    const uploads = await runInParallel(30, () =>
      startStalledUpload(pdfUrl, account.token, LARGEST_PDF),
    );
    return json(await Promise.any(uploads.map(waitForResponse)));
  });

  expect(refusal).toMatchObject({ code: "busy", message: expect.stringContaining("24 at a time") });
});

test("an account that holds all its transfer slots leaves another account's free", async () => {
  const [{ account, pdfUrl }, other] = await Promise.all([
    setUpDocument(cluster),
    setUpDocument(cluster),
  ]);
  await runInParallel(24, () => startStalledUpload(pdfUrl, account.token, buildPdf(100)));
  await expect.poll(() => countFiles(account.id)).toBe(24);

  expect((await uploadPdf(other.account, other.id)).status).toBe(200);
});

test("interrupted uploads leave no file and free their slots", async () => {
  const { account, id, pdfUrl } = await setUpDocument(cluster);
  const uploads = await runInParallel(24, () =>
    startStalledUpload(pdfUrl, account.token, buildPdf(300_000)),
  );
  await expect.poll(() => countFiles(account.id)).toBe(24);

  for (const upload of uploads) upload.destroy();

  await expect.poll(() => countFiles(account.id)).toBe(0);
  expect((await uploadPdf(account, id)).status).toBe(200);
});

test("200 stalled JSON bodies of 1 MB are not all buffered", async () => {
  const account = await signUp(cluster);
  const url = `${cluster.servers[0].url}/documents`;
  const body = Buffer.alloc(MAX_JSON_BYTES, " ");

  await expectNoImpact(cluster, () =>
    runInParallel(200, () => startStalledUpload(url, account.token, body, JSON_POST)),
  );
});

test("SIGTERM exits cleanly during a stalled upload and a stalled download", async () => {
  const { account, id } = await setUpDocument(cluster);
  await uploadPdf(account, id, LARGEST_PDF);
  const server = await startReleaseServer(cluster.environment, await findFreePort());
  const pdfUrl = `${server.url}/documents/${id}/pdf`;
  startStalledUpload(pdfUrl, account.token, LARGEST_PDF);
  await startStalledDownload(pdfUrl, account.token);

  expect(await server.stop("SIGTERM")).toBe(0);
});
