import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createApiClient } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { countParallelStatuses } from "../support/signIns";
import { createProtocol } from "../support/templateRecords";
import { readEmailedCode, setUpCluster, signUp, submitAnswer } from "./support/cluster";
import { holdPatientLock, waitForBlockedQueries } from "./support/databaseFaults";
import { setUpLetters } from "./support/deliveries";
import { runInParallel } from "./support/impact";

const ROUND_COUNT = 8;

const cluster = setUpCluster();

async function prepareIssue(account) {
  const patient = await createPatient(account);
  const { id } = await createDraft(account, patient.id);
  const { fingerprint } = await account.get(`/documents/${id}/preview`);
  return {
    patient,
    documentId: id,
    requestIssue: (pin = account.pin) =>
      account.request("POST", `/documents/${id}/issue`, { pin, fingerprint }),
  };
}

test("two servers start together on an empty database", async () => {
  const responses = await Promise.all(cluster.servers.map(({ url }) => fetch(`${url}/health`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test("issuing on both servers at once gives one code", async () => {
  const account = await signUp(cluster);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const { requestIssue } = await prepareIssue(account);

    const [first, second] = await Promise.all([requestIssue(), requestIssue()]);

    expect(first.body.verificationCode).toHaveLength(8);
    expect(second.body.verificationCode).toBe(first.body.verificationCode);
  }
});

test("a cancel that races a send leaves the document cancelled with nothing queued", async () => {
  const account = await signUp(cluster);
  const patient = await createPatient(account);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const { id } = await issueDocument(account, patient.id);

    const [sendResponse] = await Promise.all([
      account.request("POST", `/documents/${id}/send`, { channels: ["email"] }),
      account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" }),
    ]);

    const document = await account.get(`/documents/${id}`);
    expect([200, 409]).toContain(sendResponse.status);
    expect(document.status).toBe("cancelled");
    expect(document.deliveries.map(({ status }) => status)).not.toContain("queued");
  }
});

test("deleting a patient and issuing their draft never both succeed", async () => {
  const account = await signUp(cluster);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const { patient, documentId, requestIssue } = await prepareIssue(account);
    // Holding the patient's lock makes both requests wait for it, although issuing starts slower.
    const releaseLock = await holdPatientLock(cluster, patient.id);

    const issue = requestIssue();
    if (round % 2 === 0) await waitForBlockedQueries(cluster, 1);
    const deletion = account.request("DELETE", `/patients/${patient.id}`);
    await waitForBlockedQueries(cluster, 2);
    releaseLock();

    const statuses = { issue: (await issue).status, deletion: (await deletion).status };
    const { status: read } = await account.request("GET", `/documents/${documentId}`);
    expect([
      { issue: 200, deletion: 409, read: 200 },
      { issue: 404, deletion: 204, read: 404 },
    ]).toContainEqual({ ...statuses, read });
  }
});

test("of 10 resends at once, 5 pass", async () => {
  const account = await signUp(cluster);
  const { id } = await issueDocument(account, (await createPatient(account)).id);
  await account.post(`/documents/${id}/send`, { channels: ["email"] });

  const statusCounts = await countParallelStatuses(10, () =>
    account.request("POST", `/documents/${id}/send`, { channels: ["email"] }),
  );

  expect(statusCounts).toEqual({ 200: 5, 429: 5 });
});

test("of 20 wrong PINs at once, the fifth signs the user out", async () => {
  const account = await signUp(cluster);
  const { requestIssue } = await prepareIssue(account);

  const statusCounts = await countParallelStatuses(20, () =>
    requestIssue(changeDigits(account.pin)),
  );

  expect(statusCounts).toEqual({ 403: 4, 401: 16 });
});

test("of 20 wrong codes at once, 5 are judged", async () => {
  const { email, password } = await signUp(cluster);
  const guest = createApiClient(cluster.transport);
  const { challengeId } = await guest.post("/auth/signin", { email, password });
  const code = changeDigits(await readEmailedCode(cluster, email));

  const statusCounts = await countParallelStatuses(20, () =>
    guest.request("POST", "/auth/verify", { challengeId, code }),
  );

  expect(statusCounts).toEqual({ 403: 5, 429: 15 });
});

test("of 20 wrong birth years at once across a patient's four links, 5 are judged", async () => {
  const { account, patient, sendAll, countEmails } = await setUpLetters(cluster, 4);
  await sendAll("email");
  await expect.poll(countEmails).toBe(4);
  const linkPaths = cluster.smtp.messages
    .filter(({ to }) => to === patient.email)
    .map(({ text }) => /\/d\/\w+/.exec(text)[0]);

  await runInParallel(20, (index) => submitAnswer(cluster, linkPaths[index % 4], "1989"));

  const { rows } = await cluster.pool.query(
    `SELECT link_status, sum(wrong_answer_count) AS wrong_answer_count
     FROM deliveries WHERE professional_id = $1 GROUP BY link_status`,
    [account.id],
  );
  expect(rows).toEqual([{ wrong_answer_count: 5, link_status: "locked" }]);
});

describe("of two requests at once for two patients, one is refused when they share", () => {
  async function postForTwoPatients(account, url: string, body: object, headers = {}) {
    const patients = await Promise.all(
      ["Ana Teste", "Bruno Teste"].map((name) => createPatient(account, { name })),
    );
    const responses = await Promise.all(
      patients.map(({ id }) => account.request("POST", url, { ...body, patientId: id }, headers)),
    );
    return responses.map(({ status }) => status).sort();
  }

  test("an Idempotency-Key", async () => {
    const account = await signUp(cluster);
    const url = `/protocols/${(await createProtocol(account)).id}/apply`;
    const headers = { "idempotency-key": randomUUID() };

    expect(await postForTwoPatients(account, url, {}, headers)).toEqual([200, 409]);
  });

  test("a document id", async () => {
    const account = await signUp(cluster);
    const draft = { id: randomUUID(), type: "other" };

    expect(await postForTwoPatients(account, "/documents", draft)).toEqual([200, 409]);
  });
});
