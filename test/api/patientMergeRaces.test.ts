import type { Page } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { expect, test } from "vitest";
import { lockPatientForDeletion } from "../../apps/server/src/patients/queries";
import type { ApiResponse } from "../support/apiClient";
import { requestUpload } from "../support/attachments";
import { MINIMAL_PDF, waitForDeliveries } from "../support/deliveries";
import { buildNoteRequest } from "../support/historyRecords";
import { raceBehindLock } from "../support/lockRaces";
import { buildCsv, sendImport } from "../support/patientImports";
import {
  getLatestUndoUrl,
  listEntries,
  mergePatients,
  requestMerge,
} from "../support/patientMerges";
import { createPatient, issueDocument } from "../support/records";
import { REFERRAL_BODY, submitReply } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

type Sender = () => Promise<ApiResponse<unknown>>;

const server = setUpTestServer();
const account = setUpAccount(server);
const kept = setUpPatient(account);
const duplicate = setUpPatient(account);

function raceRequests({ id }: Patient, senders: Sender[]): Promise<ApiResponse<unknown>[]> {
  return raceBehindLock(
    server,
    { professionalId: account.id, acquireLock: (tenant) => lockPatientForDeletion(tenant, id) },
    senders,
  );
}

/** The status of a request that waits for the duplicate while the merge deletes it. */
async function raceWithMerge(sendRequest: Sender): Promise<number> {
  const sendMerge = () => requestMerge(account, kept.id, duplicate.id);
  const responses = await raceRequests(duplicate, [sendMerge, sendRequest]);
  return responses[1]!.status;
}

async function listPatientIds(): Promise<string[]> {
  return (await account.get<Page<Patient>>("/patients")).items.map(({ id }) => id);
}

test("of two crossed merges, one is refused", async () => {
  const responses = await Promise.all([
    requestMerge(account, kept.id, duplicate.id),
    requestMerge(account, duplicate.id, kept.id),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await listPatientIds()).toHaveLength(1);
});

test("a note that waits for the merge arrives in the kept record", async () => {
  await raceWithMerge(() =>
    account.request("POST", `/patients/${duplicate.id}/notes`, buildNoteRequest()),
  );

  expect(await listEntries(account, kept.id)).toMatchObject([{ type: "note" }]);
});

test("a file that was uploaded during the merge arrives in the kept record", async () => {
  await raceWithMerge(() => requestUpload(account, duplicate.id, MINIMAL_PDF));

  expect(await listEntries(account, kept.id)).toMatchObject([{ type: "attachment" }]);
});

test("a replayed creation that waits for the merge does not bring the duplicate back", async () => {
  const { id, name, birthDate, sex } = duplicate;

  await raceWithMerge(() => account.request("POST", "/patients", { id, name, birthDate, sex }));

  expect(await listPatientIds()).toEqual([kept.id]);
});

test("an allergy that is imported during the merge arrives in the kept record", async () => {
  const { id, name, birthDate } = await createPatient(account, { name: "Clara Prado" });
  const file = buildCsv([{ name, birthDate, allergies: "Latex" }]);

  await raceBehindLock<unknown>(
    server,
    { professionalId: account.id, acquireLock: (tenant) => lockPatientForDeletion(tenant, id) },
    [
      () => requestMerge(account, kept.id, id),
      () => sendImport(account, file, { addAllergies: "true" }),
    ],
  );

  expect(await account.get(`/patients/${kept.id}`)).toMatchObject({ allergies: ["Latex"] });
});

test("a link that waits for the merge is shared", async () => {
  const { id } = await issueDocument(account, duplicate.id);

  const status = await raceWithMerge(() =>
    account.request("POST", "/documents/link", { documentIds: [id] }),
  );

  expect(status).toBe(200);
});

test("a colleague's reply that waits for the merge is stored", async () => {
  const referral = await issueDocument(account, duplicate.id, REFERRAL_BODY);

  const status = await raceWithMerge(() => submitReply(createClient(server), referral));

  expect(status).toBe(200);
});

test("a send that waits for an undo goes to the document's own patient", async () => {
  const { id } = await issueDocument(account, duplicate.id);
  await mergePatients(account, kept.id, duplicate.id);
  const undoUrl = await getLatestUndoUrl(account, kept.id);

  await raceRequests(kept, [
    () => account.request("POST", undoUrl, { pin: account.pin }),
    () => account.request("POST", `/documents/${id}/send`, { channels: ["email"] }),
  ]);

  const { deliveries } = await waitForDeliveries(account, id);
  expect(deliveries).toMatchObject([{ destination: duplicate.email }]);
});
