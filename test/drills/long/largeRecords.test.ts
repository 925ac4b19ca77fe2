import { json, text } from "node:stream/consumers";
import { beforeAll, describe, expect, test } from "vitest";
import type { TestAccount } from "../../support/apiClient";
import { createNote } from "../../support/historyRecords";
import {
  copyIssuedDocument,
  copyNoteWithAddenda,
  generateLongText,
} from "../../support/largeRecords";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../../support/records";
import { setUpCluster, signUp } from "../support/cluster";
import { expectNoImpact, runInParallel } from "../support/impact";
import { startStalledDownload } from "../support/slowClients";

const OPTIONS = { timeout: 180_000 };

const cluster = setUpCluster(1);

let account: TestAccount;
let patientPath: string;

function startDownload(path: string) {
  return startStalledDownload(cluster.servers[0].url + path, account.token);
}

/** Leaves the reply unparsed, which would block this process and inflate the measured latency. */
async function downloadText(path: string): Promise<string> {
  return text(await startDownload(path));
}

describe("60 notes with 100 long addenda each", OPTIONS, () => {
  beforeAll(async () => {
    account = await signUp(cluster);
    const patient = await createPatient(account);
    patientPath = `/patients/${patient.id}`;
    const { id } = await createNote(account, patient.id);
    await copyNoteWithAddenda(cluster.pool, id, { copyCount: 60, addendumCount: 100 });
  });

  test("their PDF export is refused", async () => {
    const response = await expectNoImpact(cluster, () =>
      account.request("GET", `${patientPath}/export`),
    );

    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining("4 million characters") },
    });
  });

  test("a history page holds one of them", async () => {
    const page = await expectNoImpact(cluster, () =>
      downloadText(`${patientPath}/history?limit=200`),
    );

    expect(page.length).toBeLessThan(2_100_000);
  });

  test("of 60 history pages that nobody reads, the later ones wait or are refused", async () => {
    const responses = await expectNoImpact(cluster, () =>
      runInParallel(60, () => startDownload(`${patientPath}/history`)),
    );

    expect(responses.filter(({ statusCode }) => statusCode !== 200 && statusCode !== 429)).toEqual(
      [],
    );
  });

  test("their FHIR export holds all of them", async () => {
    const bundle = await expectNoImpact(cluster, () => downloadText(`${patientPath}/fhir`));

    expect(bundle.match(/"resourceType":"DocumentReference"/g)).toHaveLength(61);
  });
});

describe("10 patients with 100 long letters each", OPTIONS, () => {
  beforeAll(async () => {
    account = await signUp(cluster);
    for (let index = 0; index < 10; index += 1) {
      const body = { ...LETTER_BODY, bodyText: generateLongText() };
      const { id } = await issueDocument(account, (await createPatient(account)).id, body);
      await copyIssuedDocument(cluster.pool, id, 99);
    }
  });

  test("their export holds all of them", async () => {
    const bundles = await expectNoImpact(cluster, () => downloadText("/me/export"));

    expect(bundles.match(/"masterIdentifier"/g)).toHaveLength(1000);
  });

  test("of six stalled exports, the last two are refused", async () => {
    const responses = await expectNoImpact(cluster, () =>
      runInParallel(6, () => startDownload("/me/export")),
    );

    const refusals = responses.filter(({ statusCode }) => statusCode === 429);
    expect(await Promise.all(refusals.map(json))).toMatchObject(
      Array(2).fill({ message: expect.stringContaining("The limit is 4 at a time") }),
    );
  });
});

describe("100 prescriptions of 20 items with 20,000 characters each", OPTIONS, () => {
  const instructions = generateLongText();

  beforeAll(async () => {
    account = await signUp(cluster);
    const patient = await createPatient(account);
    patientPath = `/patients/${patient.id}`;
    const items = [..."ABCDEFGHIJKLMNOPQRST"].map((letter) => ({
      drugName: `Formula${letter}`,
      instructions,
    }));
    const { id } = await issueDocument(account, patient.id, buildPrescriptionBody(...items));
    await copyIssuedDocument(cluster.pool, id, 99);
  });

  test("their FHIR export holds all of them whole", async () => {
    const bundle = await expectNoImpact(cluster, () => downloadText(`${patientPath}/fhir`));

    const wholeRequests = JSON.parse(bundle).entry.filter(
      ({ resource }) => resource.dosageInstruction?.[0].patientInstruction === instructions,
    );
    expect(wholeRequests.length).toBe(2000);
  });

  test("their medicine list opens 10 times at once", async () => {
    const lists = await expectNoImpact(cluster, () =>
      runInParallel(10, () => downloadText(`${patientPath}/medications`)),
    );

    // A slow machine refuses the last ones, after they have waited for 10 seconds.
    const openedLists = lists.filter((list) => !list.includes('"code":"busy"'));
    expect(new Set(openedLists.map((list) => list.includes("FormulaT")))).toEqual(new Set([true]));
  });
});

describe("25 years of monthly prescriptions of 10 medicines", OPTIONS, () => {
  const items = [..."ABCDEFGHIJ"].map((letter) => ({
    drugName: `Formula${letter}`,
    continuousUse: true,
  }));
  let patientId: string;
  let prescriptionId: string;

  beforeAll(async () => {
    account = await signUp(cluster);
    patientId = (await createPatient(account)).id;
    prescriptionId = (await issueDocument(account, patientId, buildPrescriptionBody(...items))).id;
    await copyIssuedDocument(cluster.pool, prescriptionId, 299);
  });

  test("20 more are previewed together", async () => {
    const drafts = await runInParallel(20, () =>
      createDraft(account, patientId, buildPrescriptionBody(...items.slice(0, 3))),
    );

    const { previews } = await expectNoImpact(cluster, () =>
      account.get(`/documents/preview?ids=${drafts.map(({ id }) => id)}`),
    );

    expect(previews).toHaveLength(20);
  });

  test("cancelling one is previewed 4 times at once", async () => {
    const responses = await expectNoImpact(cluster, () =>
      runInParallel(4, () => account.request("GET", `/documents/${prescriptionId}/cancellation`)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(4).fill(200));
  });
});
