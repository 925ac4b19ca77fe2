import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createCondition } from "../support/conditionRecords";
import { copyRow, generateLongText } from "../support/largeRecords";
import { createDraft, issueDraft, LETTER_BODY } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

describe.each([
  {
    table: "documents",
    maxCount: 20_000,
    createRow: (id: string) => createDraft(account, patient.id, { ...LETTER_BODY, id }),
  },
  {
    table: "templates",
    maxCount: 2000,
    createRow: (id: string) => createTemplate(account, { id }),
  },
  {
    table: "protocols",
    maxCount: 2000,
    createRow: (id: string) => createProtocol(account, { id }),
  },
  {
    table: "conditions",
    maxCount: 200,
    createRow: (id: string) => createCondition(account, patient.id, { id }),
  },
  {
    table: "outside_medicines",
    maxCount: 500,
    createRow: (id: string) =>
      account.post(`/patients/${patient.id}/medications/outside`, { id, drugName: "Aspirin" }),
  },
])("the quota of $maxCount $table", ({ table, maxCount, createRow }) => {
  async function storeRows(rowCount: number): Promise<string> {
    const id = randomUUID();
    await createRow(id);
    await copyRow(server.context.pool, { table, id, copyCount: rowCount - 1 });
    return id;
  }

  test("refuses the first row past it, and names the limit", async () => {
    await storeRows(maxCount - 1);
    await createRow(randomUUID());

    await expect(createRow(randomUUID())).rejects.toThrow(
      new RegExp(`409.*limit_reached.*at most ${maxCount.toLocaleString("en")} `),
    );
  });

  test("lets a stored row's create be repeated above it", async () => {
    const id = await storeRows(maxCount + 1);

    await expect(createRow(id)).resolves.toBeDefined();
  });
});

test("a draft above the quota can still be issued", async () => {
  const { id } = await createDraft(account, patient.id);
  await copyRow(server.context.pool, { table: "documents", id, copyCount: 20_000 });

  expect(await issueDraft(account, id)).toMatchObject({ status: "issued" });
});

describe("stored idempotency replies", () => {
  async function storeOlderReplies(replyCount: number, byteCount: number) {
    await server.context.pool.query(
      `INSERT INTO idempotency_keys (professional_id, request_hash, response, created_at)
       SELECT $1, int4send(age), repeat('1', $3), now() - age * interval '1 second'
       FROM generate_series(1, $2) AS age`,
      [account.id, replyCount, byteCount],
    );
  }

  async function prepareApply() {
    const url = `/protocols/${(await createProtocol(account)).id}/apply`;
    const headers = { "idempotency-key": randomUUID() };
    return () => account.request("POST", url, { patientId: patient.id }, headers);
  }

  test.each([
    { limit: "2,000 replies", replyCount: 2100, byteCount: 1, expectedCount: 2000 },
    {
      limit: "20 MB, besides the latest",
      replyCount: 30,
      byteCount: 1024 * 1024,
      expectedCount: 21,
    },
  ])("are cut to $limit", async ({ replyCount, byteCount, expectedCount }) => {
    await storeOlderReplies(replyCount, byteCount);

    await (
      await prepareApply()
    )();

    const { rowCount } = await server.context.pool.query(
      "SELECT FROM idempotency_keys WHERE professional_id = $1",
      [account.id],
    );
    expect(rowCount).toBe(expectedCount);
  });

  test("still answer a recent retry at the limit", async () => {
    await storeOlderReplies(2100, 1);
    const [applyFirst, applySecond] = [await prepareApply(), await prepareApply()];
    const { body } = await applyFirst();
    await applySecond();

    expect((await applyFirst()).body).toEqual(body);
  });
});

test("a check of too many pairs of ingredients is refused, and names the limit", async () => {
  const drugs = Array(100).fill("warfarin + ibuprofen + fluconazole");

  expect(await account.request("POST", "/decision-support/check", { drugs })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining("The limit is 20,000") },
  });
});

test("a batch that prints over 2 million characters is refused, and names the limit", async () => {
  const rows = Array<object>(25).fill({ procedure: generateLongText() });
  const body = { type: "other", kind: "dental-plan", fields: { rows } };
  const drafts = await Promise.all(
    [1, 2, 3, 4, 5].map(() => createDraft(account, patient.id, body)),
  );

  expect(
    await account.request("GET", `/documents/preview?ids=${drafts.map(({ id }) => id).join()}`),
  ).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining("2 million characters") },
  });
});
