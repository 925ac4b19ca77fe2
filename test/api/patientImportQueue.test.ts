import { randomUUID } from "node:crypto";
import { getAttachmentPath } from "@rubrica/clinical/attachments";
import sharp from "sharp";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { IMPORT_TIMEOUT_MS } from "../../apps/server/src/patientImport/importUpload";
import * as writeImport from "../../apps/server/src/patientImport/writeImport";
import type { TestAccount } from "../support/apiClient";
import { buildCsv, listPatientNames, sendImport } from "../support/patientImports";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const FILE = buildCsv([{}]);

const server = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

afterEach(() => void vi.restoreAllMocks());

/** Runs `action` after the next import's upload, while that import waits for its slot. */
function runWhileQueued(action: () => unknown): void {
  vi.spyOn(server.context.capacity.largeJobs, "runInSlot").mockImplementationOnce(
    async (_key, work) => {
      await action();
      return work();
    },
  );
}

test("the wait for a slot counts toward the timeout, after which nothing is stored", async () => {
  const getRealTime = performance.now.bind(performance);
  runWhileQueued(() =>
    vi.spyOn(performance, "now").mockImplementation(() => getRealTime() + IMPORT_TIMEOUT_MS),
  );

  expect(await sendImport(account, FILE)).toMatchObject({
    status: 503,
    body: { code: "unfinished" },
  });
  expect(await listPatientNames(account)).toEqual([]);
});

test("a timeout after the first batch was written stores nobody", async () => {
  const getRealTime = performance.now.bind(performance);
  const { insertNewPatients } = writeImport;
  const insertSpy = vi.spyOn(writeImport, "insertNewPatients");
  insertSpy.mockImplementationOnce(async (tenant, newPatients, pacer) => {
    await insertNewPatients(tenant, newPatients, pacer);
    vi.spyOn(performance, "now").mockImplementation(() => getRealTime() + IMPORT_TIMEOUT_MS);
    return insertNewPatients(tenant, newPatients, pacer);
  });

  expect((await sendImport(account, FILE)).body).toMatchObject({ code: "unfinished" });
  expect(await listPatientNames(account)).toEqual([]);
});

test("a session that was revoked after the upload is refused", async () => {
  const { ownerDb } = server.context;
  runWhileQueued(() =>
    ownerDb.deleteFrom("sessions").where("professional_id", "=", account.id).execute(),
  );

  expect(await sendImport(account, FILE)).toMatchObject({
    status: 401,
    body: { code: "signed_out" },
  });
});

/** Of a phone that was held upright. Resolves to the reply's status. */
async function uploadPhoto(patientId: string, width: number, height: number): Promise<number> {
  const photo = await sharp({ create: { width, height, channels: 3, background: "gray" } })
    .withMetadata({ orientation: 6 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const path = getAttachmentPath(patientId, randomUUID());
  return (await account.request("PUT", path, photo, { "content-type": "image/jpeg" })).status;
}

test("only a very large photo waits for a running import", async () => {
  const { largeJobs } = server.context.capacity;
  const { id } = await createPatient(account);
  const finishImport = await largeJobs.acquireSlot("another account");
  const runInSlot = vi.spyOn(largeJobs, "runInSlot");

  const largeStatus = uploadPhoto(id, 8160, 6120);
  await vi.waitUntil(() => runInSlot.mock.calls.length > 0, { timeout: 20_000 });
  const ordinaryStatus = await uploadPhoto(id, 4624, 3468);
  finishImport();

  expect([ordinaryStatus, await largeStatus]).toEqual([200, 200]);
  expect(runInSlot).toHaveBeenCalledOnce();
});
