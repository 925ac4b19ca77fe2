import type { DocumentPreview } from "@rubrica/clinical/documents";
import type { HistoryEntry } from "@rubrica/clinical/history";
import type { Reply } from "@rubrica/clinical/replies";
import { expect, test } from "vitest";
import { lockAccountAttachments } from "../../apps/server/src/attachments/allowance";
import { lockPatient } from "../../apps/server/src/patients/queries";
import { deleteDismissedReplies } from "../../apps/server/src/replies/jobs";
import type { ApiResponse } from "../support/apiClient";
import { buildPdf } from "../support/files";
import { raceBehindLock } from "../support/lockRaces";
import { listAllItems } from "../support/pages";
import { createDraft, issueDocument } from "../support/records";
import {
  createFile,
  createReply,
  listReplies,
  REFERRAL_BODY,
  submitReply,
} from "../support/replies";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const letter = createBeforeEach(() => issueDocument(account, patient.id, REFERRAL_BODY));
const reply = createBeforeEach(async () => ({
  id: await createReply(account, letter, { files: [createFile("report.pdf", buildPdf(1000))] }),
}));
const correction = createBeforeEach(async () => {
  const { id } = await createDraft(account, patient.id, {
    ...REFERRAL_BODY,
    replacesId: letter.id,
  });
  const { fingerprint } = await account.get<DocumentPreview>(`/documents/${id}/preview`);
  return { id, fingerprint };
});

const REQUESTS = {
  accept: () => account.request("POST", `/replies/${reply.id}/accept`),
  dismiss: () => account.request("POST", `/replies/${reply.id}/dismiss`),
  submit: () => submitReply(account, letter),
  cancel: () => account.request("POST", `/documents/${letter.id}/cancel`, { reason: "Not needed" }),
  correct: () =>
    account.request("POST", `/documents/${correction.id}/issue`, {
      pin: account.pin,
      fingerprint: correction.fingerprint,
    }),
};
type RequestName = keyof typeof REQUESTS;

async function raceRequests(...names: RequestName[]): Promise<number[]> {
  const responses = await raceBehindLock<ApiResponse<unknown>>(
    server,
    { professionalId: account.id, acquireLock: (tenant) => lockPatient(tenant, patient.id) },
    names.map((name) => REQUESTS[name]),
  );
  return responses.map(({ status }) => status);
}

function listReplyEntries(): Promise<HistoryEntry[]> {
  return listAllItems(account, `/patients/${patient.id}/history?type=reply`);
}

async function countAwaitedRequests(): Promise<number | null> {
  const sql = "SELECT FROM answer_requests WHERE professional_id = $1 AND is_awaited";
  return (await server.context.pool.query(sql, [account.id])).rowCount;
}

test.each<RequestName[]>([
  ["accept", "cancel"],
  ["cancel", "accept"],
  ["accept", "correct"],
  ["correct", "accept"],
  ["dismiss", "accept"],
])("%s raced with %s leaves one entry and no awaited request", async (first, second) => {
  expect(await raceRequests(first, second)).toEqual([200, 200]);
  expect(await listReplyEntries()).toHaveLength(1);
  expect(await countAwaitedRequests()).toBe(0);
});

test("a dismissal that loses to an accept is refused", async () => {
  expect(await raceRequests("accept", "dismiss")).toEqual([200, 409]);
});

test("a submission that loses to a cancellation finds the form closed", async () => {
  expect(await raceRequests("cancel", "submit")).toEqual([200, 410]);
});

test.each<RequestName[]>([
  ["submit", "correct"],
  ["correct", "submit"],
])("%s raced with %s puts the reply under the correction", async (first, second) => {
  await raceRequests(first, second);

  expect(await listReplies(account, correction.id)).toHaveLength(2);
});

test("the job keeps a dismissed reply that is being accepted", async () => {
  await REQUESTS.dismiss();
  await server.context.pool.query(
    "UPDATE replies SET dismissed_at = dismissed_at - interval '31 days' WHERE id = $1",
    [reply.id],
  );
  const heldLock = { professionalId: account.id, acquireLock: lockAccountAttachments };

  await raceBehindLock<unknown>(server, heldLock, [
    REQUESTS.accept,
    () => deleteDismissedReplies(server.context),
  ]);

  expect(await account.get<Reply>(`/replies/${reply.id}`)).toMatchObject({
    status: "accepted",
    files: [{ byteCount: 1000 }],
  });
});
