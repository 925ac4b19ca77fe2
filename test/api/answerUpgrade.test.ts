import { expect, test } from "vitest";
import { getAnswers, setAnswerExpected } from "../support/answerRecords";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";

/** Issues the requests 29 or 31 days ago, by turns. */
const REDATE_REQUESTS_SQL = `
  SET search_path = public;
  ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;
  UPDATE documents SET issued_at = now() - interval '1 day' * (29 + 2 * (request_number % 2))
  FROM (
    SELECT id, row_number() OVER (ORDER BY id) AS request_number FROM documents
    WHERE issued_at IS NOT NULL AND (type = 'exam' OR kind IN ('referral', 'consultation-request'))
  ) AS requests
  WHERE requests.id = documents.id;
  ALTER TABLE documents ENABLE TRIGGER check_issued_document_update;`;

const server = setUpUpgradedServer("sampleClinic", REDATE_REQUESTS_SQL);

type StoredRequest = { id: string; email: string };

async function listRequestsOfAge(dayCount: number): Promise<StoredRequest[]> {
  const { rows } = await server.context.pool.query<StoredRequest>(
    `SELECT documents.id, email FROM documents
     JOIN professionals ON professionals.id = professional_id
     WHERE status <> 'cancelled' AND (type = 'exam' OR kind IN ('referral', 'consultation-request'))
       AND date_part('day', now() - issued_at) = $1
     ORDER BY documents.id`,
    [dayCount],
  );
  return rows;
}

test("the upgrade awaits the requests of the last 30 days, and no others", async () => {
  const recentRequests = await listRequestsOfAge(29);

  const { rows } = await server.context.pool.query(
    "SELECT document_id AS id FROM answer_requests WHERE is_awaited ORDER BY document_id",
  );

  expect(rows).not.toEqual([]);
  expect(rows).toEqual(recentRequests.map(({ id }) => ({ id })));
});

test("an older request can be awaited", async () => {
  const [request] = await listRequestsOfAge(31);
  const account = await openStoredAccount(server, request!.email);

  await setAnswerExpected(account, request!.id, true);

  expect(await getAnswers(account, request!.id)).toEqual({ isExpected: true, answers: [] });
});
