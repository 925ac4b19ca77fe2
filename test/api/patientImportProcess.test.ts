import { beforeEach, expect, test } from "vitest";
import { createProcessRunner } from "../../apps/server/src/patientImport/processRunner";
import { runImportInChild } from "../../dev/importRunners";
import type { TestAccount } from "../support/apiClient";
import { buildCsv, sendImport } from "../support/patientImports";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const FILE = buildCsv([{}]);
const BUSY_CHILD_URL = new URL("../support/importChildren/busyLoop.mjs", import.meta.url);
const GROWING_CHILD_URL = new URL("../support/importChildren/growingHeap.mjs", import.meta.url);

const server = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

test.each([
  ["passes its timeout", createProcessRunner(BUSY_CHILD_URL, { timeoutMs: 500 })],
  ["fills its heap", createProcessRunner(GROWING_CHILD_URL)],
])("an import whose process %s is unfinished", async (_description, runImport) => {
  server.context.runImport = runImport;

  expect(await sendImport(account, FILE)).toMatchObject({
    status: 503,
    body: { code: "unfinished" },
  });
});

test("the process refuses a session that was revoked after the upload", async () => {
  server.context.runImport = async (job) => {
    const { ownerDb } = server.context;
    await ownerDb.deleteFrom("sessions").where("professional_id", "=", account.id).execute();
    return runImportInChild(job);
  };

  expect(await sendImport(account, FILE)).toMatchObject({
    status: 401,
    body: { code: "signed_out" },
  });
});
