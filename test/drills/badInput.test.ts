import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { measurePeakMemory } from "../support/releaseServer";
import { setUpCluster, signUp } from "./support/cluster";
import { MEMORY_CAP_MEGABYTES } from "./support/impact";

const MEGABYTE = 1024 * 1024;

const cluster = setUpCluster(1);
let account: TestAccount;

beforeAll(async () => {
  account = await signUp(cluster);
});

function buildDraftJson(members: string) {
  return `{"id":"${randomUUID()}","patientId":"${randomUUID()}","type":"other",${members}}`;
}

function buildPng(sideLength: number) {
  const create = {
    width: sideLength,
    height: sideLength,
    channels: 3,
    background: "white",
  } as const;
  return sharp({ create }).png().toBuffer();
}

async function expectRefusal(
  caseName: string,
  method: "POST" | "PUT",
  url: string,
  contentType: string,
  body: Buffer,
) {
  let durationMs = 0;
  const peakMegabytes = await measurePeakMemory(cluster.servers[0], async () => {
    const startMs = performance.now();
    const response = await account.request(method, url, body, { "content-type": contentType });
    durationMs = Math.round(performance.now() - startMs);

    expect([400, 413, 415, 422]).toContain(response.status);
    expect(response.body.message.length).toBeLessThan(1000);
  });

  console.log(`${caseName}: refused in ${durationMs} ms, server at ${peakMegabytes} MB`);
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
}

const manyKeys = Array.from({ length: 90_000 }, (_value, index) => `"${index}":0`).join(",");

test.each(
  Object.entries({
    "truncated JSON": buildDraftJson('"title":"Lett'),
    "100,000 nested arrays": buildDraftJson(
      `"fields":{"a":${"[".repeat(100_000)}${"]".repeat(100_000)}}`,
    ),
    "100,000 nested objects": buildDraftJson(
      `"fields":${'{"a":'.repeat(100_000)}1${"}".repeat(100_000)}`,
    ),
    "300,000 items": buildDraftJson(`"prescriptionItems":[${Array(300_000).fill("{}")}]`),
    "400,000 mistyped items": buildDraftJson(`"examItems":[${Array(400_000).fill(0)}]`),
    "90,000 mistyped fields": buildDraftJson(`"fields":{${manyKeys}}`),
    "a 900,000-character title": buildDraftJson(`"title":"${"a ".repeat(450_000)}"`),
    "400,000 combining accents": buildDraftJson(`"bodyText":"a${"\u0301\u0316".repeat(200_000)}"`),
    "a NUL character": buildDraftJson('"bodyText":"a\\u0000b"'),
    "a __proto__ key": buildDraftJson('"fields":{"__proto__":"a"}'),
  }),
)("a body with %s is refused", async (caseName, body) => {
  await expectRefusal(caseName, "POST", "/documents", "application/json", Buffer.from(body));
});

test.each(
  Object.entries({
    "an image of 64 megapixels": () => buildPng(8000),
    "a truncated image": async () => (await buildPng(2000)).subarray(0, 500),
    "text in place of an image": async () => Buffer.from("not an image"),
  }),
)("%s is refused", async (caseName, buildImage) => {
  await expectRefusal(caseName, "PUT", "/me/logo", "image/png", await buildImage());
});

test.each([
  ["POST", "/documents", "application/json", 1],
  ["PUT", "/me/logo", "image/png", 10],
])(
  "%s %s refuses an oversized body before reading it",
  async (method, url, contentType, megabyteLimit) => {
    const headers = {
      authorization: `Bearer ${account.token}`,
      "content-type": contentType,
      "content-length": megabyteLimit * MEGABYTE + 1,
    };

    const body = await new Promise((resolve, reject) => {
      request(cluster.servers[0].url + url, { method, headers }, (response) =>
        resolve(json(response)),
      )
        .on("error", reject)
        .flushHeaders();
    });

    expect(body).toMatchObject({
      code: "too_large",
      message: expect.stringContaining(`${megabyteLimit} MB`),
    });
  },
);
