import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { IMPORT_TIMEOUT_MS } from "../../apps/server/src/patientImport/importUpload";
import type { TestAccount } from "../support/apiClient";
import { buildCsv, listPatientNames, sendImport } from "../support/patientImports";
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
  vi.spyOn(server.context.capacity.patientImports, "runInSlot").mockImplementationOnce(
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
