import { beforeAll, describe, expect, test } from "vitest";
import type { HttpMethod, TestAccount } from "../support/apiClient";
import {
  createPopulatedAccount,
  type PopulatedAccount,
  type RecordIds,
} from "../support/populatedAccount";
import { ID_REQUEST_BUILDERS, ROUTES_WITHOUT_IDS } from "../support/signedInRoutes";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

type OpenApiDocument = { paths: Record<string, Record<string, { security?: unknown }>> };

const OWNER_MARKER = "Ownermarker";

const LIST_URLS = [
  "/patients",
  `/patients?q=${OWNER_MARKER}`,
  `/patients/matches?name=${OWNER_MARKER}&birthDate=1990-01-01`,
  "/documents",
  "/templates",
  "/protocols",
  "/suggestions",
  "/deliveries/activity",
  "/worklist/drafts",
  "/worklist/failedDeliveries",
  "/worklist/replies",
  "/worklist/awaiting",
  "/worklist/renewals",
  "/me",
  "/me/export",
];

const server = setUpTestServer();

let owner: PopulatedAccount;

beforeAll(async () => {
  owner = await createPopulatedAccount(server, OWNER_MARKER);
});

/** Maps "METHOD /path" to the OpenAPI operation of each route that takes a bearer token. */
async function getSignedInOperations(): Promise<Map<string, object>> {
  const { paths } = await createClient(server).get<OpenApiDocument>("/openapi.json");
  const entries = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => operation.security)
      .map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation] as const),
  );
  return new Map(entries);
}

function sendRequest(account: TestAccount, route: string, ids: RecordIds) {
  const { url, body, headers } = ID_REQUEST_BUILDERS[route]!(ids, account.pin);
  return account.request(route.split(" ")[0] as HttpMethod, url, body, headers);
}

function listIdNames(route: string): (keyof RecordIds)[] {
  const requestText = JSON.stringify(ID_REQUEST_BUILDERS[route]!(owner.ids, owner.account.pin));
  const idNames = Object.keys(owner.ids) as (keyof RecordIds)[];
  return idNames.filter((idName) => requestText.includes(owner.ids[idName]));
}

async function readOwnerRows(): Promise<unknown[]> {
  const { pool } = server.context;
  const { rows: tables } = await pool.query<{ table_name: string }>(`
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'professional_id' ORDER BY table_name`);
  const results = await Promise.all(
    tables.map(({ table_name }) =>
      pool.query(
        `SELECT to_jsonb(record) FROM ${table_name} record WHERE professional_id = $1 ORDER BY 1`,
        [owner.account.id],
      ),
    ),
  );
  return results.map((result) => result.rows);
}

test("every signed-in route is listed in signedInRoutes.ts", async () => {
  const listedRoutes = [...Object.keys(ID_REQUEST_BUILDERS), ...ROUTES_WITHOUT_IDS];

  const operations = await getSignedInOperations();

  expect([...operations.keys()].sort()).toEqual(listedRoutes.sort());
});

test("no route in ROUTES_WITHOUT_IDS takes the id of a record", async () => {
  const operations = await getSignedInOperations();

  const routesWithIds = ROUTES_WITHOUT_IDS.filter((route) => {
    const requestSchema = JSON.stringify({ ...operations.get(route), responses: null });
    return route.includes("{") || /"(patient|document|template|protocol)Ids?"/.test(requestSchema);
  });

  expect(routesWithIds).toEqual([]);
});

describe.each(Object.keys(ID_REQUEST_BUILDERS))("%s", (route) => {
  let caller: PopulatedAccount;

  beforeAll(async () => {
    caller = await createPopulatedAccount(server, "Caller");
  });

  test("answers 404 to another professional's ids, and changes none of their rows", async () => {
    const rowsBefore = await readOwnerRows();
    const mixedIds = listIdNames(route).map((idName) => ({
      ...caller.ids,
      [idName]: owner.ids[idName],
    }));

    for (const ids of [owner.ids, ...mixedIds]) {
      const { status, body } = await sendRequest(caller.account, route, ids);
      expect({ status, body }).toEqual({
        status: 404,
        body: { code: "not_found", message: expect.not.stringContaining(OWNER_MARKER) },
      });
    }

    expect(await readOwnerRows()).toEqual(rowsBefore);
  });

  test("finds the caller's own records with the same request", async () => {
    const { status } = await sendRequest(caller.account, route, caller.ids);

    expect(status).not.toBe(404);
    expect(status).toBeLessThan(500);
  });
});

test.each(LIST_URLS)("GET %s holds only the caller's records", async (url) => {
  const caller = await createAccount(server);
  const ownerData = new RegExp([OWNER_MARKER, ...Object.values(owner.ids)].join("|"));

  const [ownerBody, callerBody] = await Promise.all([owner.account.get(url), caller.get(url)]);

  expect(JSON.stringify(ownerBody)).toMatch(ownerData);
  expect(JSON.stringify(callerBody)).not.toMatch(ownerData);
});

test("records created with another professional's ids are separate from theirs", async () => {
  const rowsBefore = await readOwnerRows();

  const { account } = await createPopulatedAccount(server, "Caller", owner.ids);

  const bodies = await Promise.all(LIST_URLS.map((url) => account.get(url)));
  expect(JSON.stringify(bodies)).not.toContain(OWNER_MARKER);
  expect(await readOwnerRows()).toEqual(rowsBefore);
});
