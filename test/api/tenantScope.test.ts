import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { hashToken } from "../../apps/server/src/common/tokens";
import { createReadPool } from "../../apps/server/src/db/readPool";
import {
  readAsSession,
  runAsProfessional,
  runAsSession,
  type TenantRead,
} from "../../apps/server/src/db/tenantScope";
import { runIdempotently } from "../../apps/server/src/http/idempotency";
import { createDraft, createPatient } from "../support/records";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
let readPool: pg.Pool;

beforeAll(() => {
  readPool = createReadPool(server.context.settings.databaseUrl);
});
afterAll(() => readPool.end());

function readWithToken<Result>(token: string, read: TenantRead<Result>): Promise<Result> {
  const caller = { tokenHash: hashToken(token), language: "en" } as const;
  return readAsSession({ readPool, clock: server.context.clock }, caller, read);
}

test("an unscoped query sees only the signed-in professional's rows", async () => {
  const [account] = await Promise.all([createAccount(server), createAccount(server)]);

  const rows = await runAsSession(
    server.context,
    { tokenHash: hashToken(account.token), language: "en" },
    ({ db }) => db.selectFrom("professionals").select("id").execute(),
  );

  expect(rows).toEqual([{ id: account.id }]);
});

test("a row for another professional cannot be written", async () => {
  const [account, otherAccount] = await Promise.all([createAccount(server), createAccount(server)]);
  const image = {
    professional_id: otherAccount.id,
    id: randomUUID(),
    media_type: "image/png",
    byte_count: 1,
  };

  const insert = runAsProfessional(server.context, account.id, ({ db }) =>
    db.insertInto("files").values(image).execute(),
  );

  await expect(insert).rejects.toThrow("row-level security");
});

test("every table with a professional_id has row-level security", async () => {
  const { rows } = await server.context.pool.query(`
    SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relkind = 'r' AND attname = 'professional_id' AND NOT relrowsecurity`);

  expect(rows).toEqual([]);
});

test("an unknown token is refused before any work runs", async () => {
  const scope = runAsSession(
    server.context,
    { tokenHash: hashToken("unknown"), language: "en" },
    () => expect.unreachable(),
  );

  await expect(scope).rejects.toMatchObject({ statusCode: 401 });
});

test("a query sent after its scope has ended is refused", async () => {
  const account = await createAccount(server);
  const { db } = await runAsProfessional(server.context, account.id, async (tenant) => tenant);

  await expect(sql`SELECT 1`.execute(db)).rejects.toThrow("scope ended");
});

test("an unscoped read sees only the signed-in professional's rows", async () => {
  const [account] = await Promise.all([createAccount(server), createAccount(server)]);

  const rows = await readWithToken(account.token, ({ db }) =>
    db.selectFrom("professionals").select("id").execute(),
  );

  expect(rows).toEqual([{ id: account.id }]);
});

test("a read with an unknown token reaches no row and is refused", async () => {
  await createAccount(server);

  // Any visible row would fail the cast, and the read would reject with a database error.
  const read = readWithToken("unknown", ({ db }) =>
    sql`SELECT email::integer FROM professionals`.execute(db),
  );

  await expect(read).rejects.toMatchObject({ statusCode: 401 });
});

test("a read is refused as soon as its token is revoked", async () => {
  const account = await createAccount(server);
  await account.get("/documents");

  await account.post("/auth/signout");

  expect((await account.request("GET", "/documents")).status).toBe(401);
});

test("a change to a draft is refused as soon as its token is revoked", async () => {
  const account = await createAccount(server);
  const draft = await createDraft(account, (await createPatient(account)).id);
  await account.post("/auth/signout");

  const body = { revision: draft.revision, bodyText: "Changed" };
  const response = await account.request("PATCH", `/documents/${draft.id}`, body);

  expect(response.status).toBe(401);
});

test("a change to a draft with an unknown token is refused before its body is validated", async () => {
  const client = createClient(server, "unknown");

  const response = await client.request("PATCH", `/documents/${randomUUID()}`, { revision: "" });

  expect(response.status).toBe(401);
});

test("a read is refused once its session has expired", async () => {
  const account = await createAccount(server);
  server.setTime("2101-01-01T00:00:00Z");

  const read = readWithToken(account.token, ({ db }) => sql`SELECT 1`.execute(db));

  await expect(read).rejects.toMatchObject({ statusCode: 401 });
});

test("a read is refused while its account awaits deletion", async () => {
  const account = await createAccount(server);
  await server.context.pool.query(
    "UPDATE professionals SET deletion_requested_at = now() WHERE id = $1",
    [account.id],
  );

  const read = readWithToken(account.token, ({ db }) => sql`SELECT 1`.execute(db));

  await expect(read).rejects.toMatchObject({ statusCode: 401 });
});

test("reads that share a connection and a cached plan each see their own professional", async () => {
  const accounts = await Promise.all([createAccount(server), createAccount(server)]);

  // PostgreSQL may cache a plan after five executions.
  for (const account of Array.from({ length: 6 }, () => accounts).flat()) {
    const rows = await readWithToken(account.token, ({ db }) =>
      db.selectFrom("professionals").select("id").execute(),
    );
    expect(rows).toEqual([{ id: account.id }]);
  }
});

test("a read cannot lock rows", async () => {
  const account = await createAccount(server);

  const read = readWithToken(account.token, ({ db }) =>
    db.selectFrom("sessions").select("id").forUpdate().execute(),
  );

  await expect(read).rejects.toThrow("read-only transaction");
});

test("the read pool cannot write", async () => {
  await expect(readPool.query("DELETE FROM sessions")).rejects.toThrow("read-only transaction");
});

test("a read's connection sees no row once the read has ended", async () => {
  const account = await createAccount(server);
  await readWithToken(account.token, ({ db }) => sql`SELECT id FROM professionals`.execute(db));

  const { rows } = await readPool.query("SELECT id FROM professionals");

  expect(rows).toEqual([]);
});

test("a read that counts is refused for an unknown token", async () => {
  const read = readWithToken("unknown", ({ db }) => sql`SELECT count(*) FROM patients`.execute(db));

  await expect(read).rejects.toMatchObject({ statusCode: 401 });
});

test("every isolation policy hides the professional from the planner in a subquery", async () => {
  const { rows } = await server.context.pool.query(
    "SELECT tablename FROM pg_policies WHERE policyname = 'tenant_isolation' AND qual NOT LIKE '%SELECT%'",
  );

  expect(rows).toEqual([]);
});

test("work that swallows a database error is not acknowledged", async () => {
  const account = await createAccount(server);

  const scope = runAsProfessional(server.context, account.id, ({ db }) =>
    sql`SELECT 1 / 0`.execute(db).catch(() => "ignored"),
  );

  await expect(scope).rejects.toThrow("aborted");
});

test("parallel requests with one idempotency key share one result", async () => {
  const account = await createAccount(server);
  const request = { url: "/documents/issue", headers: { "idempotency-key": randomUUID() } };

  const results = await Promise.all(
    Array.from({ length: 5 }, () =>
      runAsProfessional(server.context, account.id, (tenant) =>
        runIdempotently(
          tenant,
          request,
          async () => randomUUID(),
          async (_tenant, result) => result,
        ),
      ),
    ),
  );

  expect(new Set(results).size).toBe(1);
});
