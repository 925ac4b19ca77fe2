import sharp from "sharp";
import { expect, test } from "vitest";
import { measurePeakMemory } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import { MEMORY_CAP_MEGABYTES } from "./support/impact";

const ROUND_COUNT = 3;

const cluster = setUpCluster(1);

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 4, background: "#0963c880" } });
}

/** Each is just within the limit on decoding memory. */
function buildLargestImages() {
  return Promise.all([
    createImage(7500, 2500).png({ compressionLevel: 1 }).toBuffer(),
    createImage(3870, 3870).webp({ lossless: true, effort: 0 }).toBuffer(),
    createImage(3160, 3160).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer(),
  ]);
}

test("repeated uploads of the largest accepted images stay under the memory cap", async () => {
  const account = await signUp(cluster);
  const images = await buildLargestImages();
  const headers = { "content-type": "application/octet-stream" };

  const peakMegabytes = await measurePeakMemory(cluster.servers[0], async () => {
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      const uploads = images.map((image) => account.request("PUT", "/me/logo", image, headers));
      expect((await Promise.all(uploads)).map(({ status }) => status)).toEqual([200, 200, 200]);
    }
  });

  console.log(`largest accepted images: server at ${peakMegabytes} MB`);
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
});
