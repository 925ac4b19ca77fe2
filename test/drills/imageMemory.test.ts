import { randomUUID } from "node:crypto";
import { getAttachmentPath } from "@rubrica/clinical/attachments";
import sharp, { type Sharp } from "sharp";
import { expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { createPatient } from "../support/records";
import { measurePeakMemory } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import { MEMORY_CAP_MEGABYTES } from "./support/impact";

const ROUND_COUNT = 3;
const LOSSLESS = { lossless: true, effort: 0 };
const PROGRESSIVE = { progressive: true, chromaSubsampling: "4:4:4" };
const SIDEWAYS = { orientation: 6 };

const cluster = setUpCluster(1);

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 4, background: "#0963c880" } });
}

/** The server's peak memory in megabytes. Each of `images` is just within the limits on memory. */
async function measureUploads(account: TestAccount, getUrl: () => string, images: Sharp[]) {
  const files = await Promise.all(images.map((image) => image.toBuffer()));
  const headers = { "content-type": "application/octet-stream" };
  return measurePeakMemory(cluster.servers[0], async () => {
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      const uploads = files.map((file) => account.request("PUT", getUrl(), file, headers));
      const statuses = (await Promise.all(uploads)).map(({ status }) => status);
      expect(statuses).toEqual(files.map(() => 200));
    }
  });
}

test("repeated uploads of the largest accepted images stay under the memory cap", async () => {
  const peakMegabytes = await measureUploads(await signUp(cluster), () => "/me/logo", [
    createImage(7500, 2500).png({ compressionLevel: 1 }),
    createImage(3870, 3870).webp(LOSSLESS),
    createImage(3160, 3160).jpeg(PROGRESSIVE),
  ]);

  console.log(`largest accepted images: server at ${peakMegabytes} MB`);
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
});

test("repeated uploads of a patient's largest accepted photos stay under the memory cap", async () => {
  const account = await signUp(cluster);
  const { id } = await createPatient(account);

  const peakMegabytes = await measureUploads(account, () => getAttachmentPath(id, randomUUID()), [
    createImage(3270, 3270).webp(LOSSLESS),
    createImage(3160, 3160).jpeg(PROGRESSIVE),
    createImage(2780, 2780).jpeg(PROGRESSIVE).withMetadata(SIDEWAYS),
    createImage(8160, 6120).jpeg({ optimiseCoding: false }).withMetadata(SIDEWAYS),
  ]);

  console.log(`largest accepted photos: server at ${peakMegabytes} MB`);
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
});
