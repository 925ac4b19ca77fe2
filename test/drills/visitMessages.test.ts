import { expect, test, vi } from "vitest";
import { issueVisit, listLinkPaths, shareDocuments } from "../support/visitMessages";
import { setUpCluster, signUp, submitAnswer } from "./support/cluster";

const VISIT_COUNT = 12;

const cluster = setUpCluster();

async function issueVisits() {
  const account = await signUp(cluster);
  const visits = [];
  while (visits.length < VISIT_COUNT) visits.push(await issueVisit(account));
  return visits;
}

function requestSend({ account }, documentIds: string[]) {
  return account.request("POST", "/documents/send", { documentIds, channels: ["email"] });
}

function waitUntilNoneQueued() {
  const queuedSql = "SELECT FROM deliveries WHERE status = 'queued'";
  return vi.waitUntil(async () => (await cluster.pool.query(queuedSql)).rowCount === 0, 30_000);
}

function listEmails({ patient }) {
  return cluster.smtp.messages.filter(({ to }) => to === patient.email);
}

test("two servers neither split nor repeat a visit's message", async () => {
  const visits = await issueVisits();

  await Promise.all(visits.map((visit) => requestSend(visit, visit.documentIds)));
  await waitUntilNoneQueued();

  for (const visit of visits)
    expect(listEmails(visit)).toMatchObject([{ subject: expect.stringContaining("3 documents") }]);
});

test("sends, an answer, a cancel and a new contact at once do not deadlock", async () => {
  for (const visit of await issueVisits()) {
    const { account, patient, prescription, documentIds } = visit;
    const [linkPath] = listLinkPaths((await shareDocuments(account, documentIds)).message);
    await requestSend(visit, documentIds);

    const responses = await Promise.all([
      requestSend(visit, documentIds.toReversed()),
      submitAnswer(cluster, linkPath, "1990"),
      account.request("POST", `/documents/${prescription.id}/cancel`, { reason: "Wrong dose" }),
      account.request("PATCH", `/patients/${patient.id}`, {
        revision: patient.revision,
        email: `new-${patient.email}`,
      }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([
      expect.toBeOneOf([200, 409]),
      200,
      200,
      200,
    ]);
    expect((await account.get(`/documents/${prescription.id}`)).sendProblem).toBeUndefined();
  }
  await waitUntilNoneQueued();
});
