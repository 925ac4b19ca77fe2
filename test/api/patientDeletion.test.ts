import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { lockPatientForDeletion } from "../../apps/server/src/patients/queries";
import type { ApiResponse } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import { createCondition } from "../support/conditionRecords";
import { createNote } from "../support/historyRecords";
import { recordValues } from "../support/measurementRecords";
import { raceBehindLock } from "../support/lockRaces";
import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { signIn } from "../support/signIns";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function requestDeletion(credential?: object) {
  return account.request("DELETE", `/patients/${patient.id}`, credential);
}

function recordMedicine() {
  return account.post(`/patients/${patient.id}/medications/outside`, {
    id: randomUUID(),
    drugName: "Metformin",
  });
}

async function prepareIssueRequest() {
  const { id } = await createDraft(account, patient.id);
  const { fingerprint } = await account.get<{ fingerprint: string }>(`/documents/${id}/preview`);
  return () => account.request("POST", `/documents/${id}/issue`, { pin: account.pin, fingerprint });
}

/** Queues the requests, in order, behind a held patient lock, then releases it. Returns their statuses. */
async function raceRequests(...senders: (() => Promise<ApiResponse<unknown>>)[]) {
  const responses = await raceBehindLock(
    server,
    {
      professionalId: account.id,
      acquireLock: (tenant) => lockPatientForDeletion(tenant, patient.id),
    },
    senders,
  );
  return responses.map(({ status }) => status);
}

test("deleting a patient removes their drafts and notes", async () => {
  await createDraft(account, patient.id);
  await createNote(account, patient.id);

  expect((await requestDeletion({ pin: account.pin })).status).toBe(204);

  const { rows } = await server.context.pool.query(
    `SELECT id FROM patients WHERE id = $1
     UNION SELECT id FROM documents WHERE patient_id = $1
     UNION SELECT id FROM history_events WHERE patient_id = $1`,
    [patient.id],
  );
  expect(rows).toEqual([]);
});

test("the counts cover this patient's drafts, notes and medicines", async () => {
  await createNote(account, (await createPatient(account)).id);
  await createDraft(account, patient.id);
  await createNote(account, patient.id);
  await createNote(account, patient.id);
  await recordMedicine();

  expect(await account.get(`/patients/${patient.id}/deletion`)).toEqual({
    draftCount: 1,
    noteCount: 2,
    conditionCount: 0,
    measurementCount: 0,
    medicineCount: 1,
    fileCount: 0,
    toothMarkCount: 0,
  });
});

test.each([
  { record: "note", addRecord: () => createNote(account, patient.id), status: 403 },
  { record: "condition", addRecord: () => createCondition(account, patient.id), status: 403 },
  {
    record: "value",
    addRecord: () => recordValues(account, patient.id, { pain: "3" }),
    status: 403,
  },
  { record: "medicine", addRecord: recordMedicine, status: 403 },
  { record: "draft", addRecord: () => createDraft(account, patient.id), status: 204 },
])(
  "without the PIN, deleting a patient with a $record answers $status",
  async ({ addRecord, status }) => {
    await addRecord();

    expect((await requestDeletion()).status).toBe(status);
  },
);

test("the request for the PIN names no notes or medicines when there are none", async () => {
  await createCondition(account, patient.id);

  expect((await requestDeletion()).body).toMatchObject({
    code: "pin_required",
    message: "This patient has entries in their history. Enter your PIN to delete them.",
  });
});

test("a wrong PIN deletes nothing", async () => {
  await createNote(account, patient.id);

  await requestDeletion({ pin: changeDigits(account.pin) });

  expect(await account.get(`/patients/${patient.id}/deletion`)).toMatchObject({ noteCount: 1 });
});

test("an account with no PIN is not asked for one", async () => {
  const newAccount = await createAccount(server, { pin_hash: null });
  const { id } = await createPatient(newAccount);
  await createNote(newAccount, id);

  expect((await newAccount.request("DELETE", `/patients/${id}`)).status).toBe(204);
});

test("a deletion is listed for the account's other sessions", async () => {
  const otherPhone = await signIn(server, account);

  await requestDeletion();

  expect(await otherPhone.get("/patients/deleted")).toEqual({ ids: [patient.id] });
});

test("a deletion is not listed for another account", async () => {
  const otherAccount = await createAccount(server);

  await requestDeletion();

  expect(await otherAccount.get("/patients/deleted")).toEqual({ ids: [] });
});

test("an issued document blocks deletion, even after it is cancelled", async () => {
  const { id } = await issueDocument(account, patient.id);
  await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });

  expect(await requestDeletion()).toMatchObject({
    status: 409,
    body: { code: "has_issued_documents" },
  });
});

test("a deletion that loses a race against issue is refused", async () => {
  expect(await raceRequests(await prepareIssueRequest(), requestDeletion)).toEqual([200, 409]);
});

test("an issue that loses a race against deletion finds no draft", async () => {
  expect(await raceRequests(requestDeletion, await prepareIssueRequest())).toEqual([204, 404]);
});

test("a new draft that loses a race against deletion finds no patient", async () => {
  const draft = { id: randomUUID(), patientId: patient.id, ...LETTER_BODY };

  const statuses = await raceRequests(requestDeletion, () =>
    account.request("POST", "/documents", draft),
  );

  expect(statuses).toEqual([204, 404]);
});
