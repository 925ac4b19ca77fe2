import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { expect, test } from "vitest";
import { createApiClient, createFetchTransport, type ApiClient } from "../support/apiClient";
import { buildPdf } from "../support/files";
import { createPatient, issueDocument } from "../support/records";
import {
  createFile,
  encodeReplyForm,
  getReplyPath,
  listReplies,
  REFERRAL_BODY,
  submitReply,
} from "../support/replies";
import { readLinkPath, setUpCluster, signUp } from "./support/cluster";
import { expectNoImpact, runInParallel } from "./support/impact";
import { startStalledUpload, waitForResponse } from "./support/slowClients";

const LARGEST_PDF = createFile("scan.pdf", buildPdf(MAX_FILE_BYTES));

const cluster = setUpCluster(1);
let visitorCount = 0;

/** Has its own address, which the server takes from a proxy on loopback. */
function createVisitor(): ApiClient {
  visitorCount += 1;
  const address = `10.0.${Math.floor(visitorCount / 256)}.${visitorCount % 256}`;
  return createApiClient(
    createFetchTransport(cluster.servers[0].url, { "x-forwarded-for": address }),
  );
}

async function setUpLetter() {
  const account = await signUp(cluster);
  const patient = await createPatient(account);
  return { account, patient, letter: await issueDocument(account, patient.id, REFERRAL_BODY) };
}

async function countFiles(professionalId: string) {
  const sql = "SELECT FROM files WHERE professional_id = $1";
  return (await cluster.pool.query(sql, [professionalId])).rowCount;
}

async function startStalledReplies(count: number, path: string, file: File) {
  const { contentType, content } = await encodeReplyForm({ files: [file] });
  // Without its closing boundary, the file never ends.
  const unfinishedContent = content.subarray(0, -100);
  return runInParallel(count, () =>
    startStalledUpload(cluster.servers[0].url + path, "none", unfinishedContent, {
      method: "POST",
      contentType,
    }),
  );
}

async function answerInParallel(path: string): Promise<number[]> {
  const responses = await runInParallel(150, () =>
    createVisitor().request("POST", path, Buffer.from("answer=1990"), {
      "content-type": "application/x-www-form-urlencoded",
    }),
  );
  return responses.map(({ status }) => status);
}

function expectServedOrBusy(statusCodes: number[]): void {
  expect(statusCodes).toContain(200);
  expect(statusCodes.filter((status) => status !== 200 && status !== 429)).toEqual([]);
}

function getCheckPath(letter: ClinicalDocument): string {
  return new URL(letter.printout!.issuance!.verificationUrl).pathname;
}

test("stalled replies with a wrong key are refused before their bodies end", async () => {
  const { letter } = await setUpLetter();
  const path = `/verify/${letter.verificationCode}/AAAAAAAAAAAAAAAA/reply`;

  const responses = await expectNoImpact(cluster, async () =>
    Promise.all((await startStalledReplies(15, path, LARGEST_PDF)).map(waitForResponse)),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(15).fill(404));
});

test("stalled replies to one account hold four slots, and leave another account's free", async () => {
  const [flooded, other] = await Promise.all([setUpLetter(), setUpLetter()]);

  await expectNoImpact(cluster, async () => {
    await startStalledReplies(15, getReplyPath(flooded.letter), LARGEST_PDF);
    await expect.poll(() => countFiles(flooded.account.id)).toBe(4);
  });

  expect((await submitReply(createVisitor(), other.letter)).status).toBe(200);
});

test("interrupted replies leave no file and free their slots", async () => {
  const { account, letter } = await setUpLetter();
  const uploads = await startStalledReplies(
    4,
    getReplyPath(letter),
    createFile("a.pdf", buildPdf(300_000)),
  );
  await expect.poll(() => countFiles(account.id)).toBe(4);

  for (const upload of uploads) upload.destroy();

  await expect.poll(() => countFiles(account.id)).toBe(0);
  expect((await submitReply(createVisitor(), letter)).status).toBe(200);
});

test("replies of 30 MB from many addresses store no more than the letter's limit", async () => {
  const { account, letter } = await setUpLetter();
  const files = Array<File>(3).fill(LARGEST_PDF);

  const responses = await expectNoImpact(cluster, () =>
    runInParallel(4, (index) =>
      submitReply(createVisitor(), letter, { fields: { text: `Reply ${index}` }, files }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429]);
  expect(await countFiles(account.id)).toBe(6);
});

test("a reply with a file of 50 MB gets its text back", async () => {
  const { letter } = await setUpLetter();
  const files = [createFile("video.mp4", Buffer.alloc(5 * MAX_FILE_BYTES))];

  const { body } = await expectNoImpact(cluster, () =>
    submitReply(createVisitor(), letter, { fields: { text: "Typed with care" }, files }),
  );

  expect(body).toContain("Typed with care</textarea>");
});

test("150 replies from as many addresses store ten", async () => {
  const { account, letter } = await setUpLetter();

  const responses = await expectNoImpact(cluster, () =>
    runInParallel(150, (index) =>
      submitReply(createVisitor(), letter, { fields: { text: `${index}`.repeat(6000) } }),
    ),
  );

  expectServedOrBusy(responses.map(({ status }) => status));
  expect(await listReplies(account, letter.id)).toHaveLength(10);
});

test("150 visitors of a printed address are served or told to wait", async () => {
  const { letter } = await setUpLetter();

  expectServedOrBusy(await expectNoImpact(cluster, () => answerInParallel(getCheckPath(letter))));
});

test("150 visitors of a link with several documents are served or told to wait", async () => {
  const { account, patient, letter } = await setUpLetter();
  const otherLetters = await runInParallel(9, () =>
    issueDocument(account, patient.id, {
      type: "other",
      title: "Advice",
      bodyText: "Rest. ".repeat(3000),
    }),
  );
  const documentIds = [letter, ...otherLetters].map(({ id }) => id);
  await account.post("/documents/send", { documentIds, channels: ["email"] });
  const linkPath = await readLinkPath(cluster, patient.email!);

  expectServedOrBusy(await expectNoImpact(cluster, () => answerInParallel(linkPath)));
});
