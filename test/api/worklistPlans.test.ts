import { sql } from "kysely";
import { expect, test } from "vitest";
import {
  runAsProfessional,
  SCOPE_PROFESSIONAL_ID,
  type Tenant,
} from "../../apps/server/src/db/tenantScope";
import { listNewReplies } from "../../apps/server/src/worklist/documentLists";
import { copyIssuedDocument, copyRow } from "../support/largeRecords";
import { issueDocument } from "../support/records";
import { createReply, REFERRAL_BODY } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const PAGE_SIZE = 30;

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

async function countDocumentReads({ db }: Tenant): Promise<number> {
  const { rows } = await sql<{ row_count: number }>`
    SELECT idx_tup_fetch + seq_tup_read AS row_count
    FROM pg_stat_xact_user_tables WHERE relname = 'documents'`.execute(db);
  return rows[0].row_count;
}

test("a page of replies reads only its own documents when the average account is small", async () => {
  const { pool } = server.context;
  const referral = await issueDocument(account, patient.id, REFERRAL_BODY);
  const replyId = await createReply(account, referral);
  await copyIssuedDocument(pool, referral.id, 1000);
  await copyRow(
    pool,
    { table: "replies", id: replyId, copyCount: 100 },
    { content_hash: "uuid_send(gen_random_uuid())" },
  );
  // The statistics of a database with one document for each professional.
  await pool.query("ALTER TABLE documents ALTER professional_id SET (n_distinct = -1)");
  await pool.query("ANALYZE documents, replies");

  const readCount = await runAsProfessional(server.context, account.id, async (tenant) => {
    const startCount = await countDocumentReads(tenant);
    const reader = { ...tenant, professionalId: SCOPE_PROFESSIONAL_ID };
    await listNewReplies(reader, { limit: PAGE_SIZE });
    return (await countDocumentReads(tenant)) - startCount;
  });

  expect(readCount).toBeLessThanOrEqual(2 * PAGE_SIZE);
});
