import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import sharp from "sharp";
import { expect, test } from "vitest";
import { uploadPdf } from "../../support/deliveries";
import { buildPdf } from "../../support/files";
import { setUpCluster, signUp } from "../support/cluster";
import { setUpDocument } from "../support/documents";
import { expectNoImpact, runInParallel } from "../support/impact";
import { startStalledDownload } from "../support/slowClients";

const LARGEST_PDF = buildPdf(MAX_FILE_BYTES);

const cluster = setUpCluster(1);

test("20 slow readers of a 10 MB PDF each get all of it", async () => {
  const { account, id, pdfUrl } = await setUpDocument(cluster);
  await uploadPdf(account, id, LARGEST_PDF);

  const responses = await expectNoImpact(cluster, () =>
    runInParallel(20, () => startStalledDownload(pdfUrl, account.token)),
  );
  const comparisons = await expectNoImpact(cluster, () =>
    Promise.all(responses.map(async (response) => LARGEST_PDF.equals(await buffer(response)))),
  );

  expect(comparisons).toEqual(Array(20).fill(true));
}, 120_000);

test("15 logos of nearly 10 MB at once are converted in turn", async () => {
  const account = await signUp(cluster);
  const raw = { width: 1800, height: 1800, channels: 3 } as const;
  const logo = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();

  const responses = await expectNoImpact(cluster, () =>
    runInParallel(15, () =>
      account.request("PUT", "/me/logo", logo, { "content-type": "image/png" }),
    ),
  );

  // A slow machine refuses the last ones, after they have waited for 10 seconds.
  const statuses = responses.map(({ status }) => status).filter((status) => status !== 429);
  expect(new Set(statuses)).toEqual(new Set([200]));
}, 120_000);
