import type { HistoryPage } from "@rubrica/clinical/history";
import { beforeAll, expect, test } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { tickRow } from "../support/dentalRecords";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { TOOTH_LIST_CASES } from "../support/toothListCases";

const DRAFT_CASES = [
  ...TOOTH_LIST_CASES.flatMap(([text, teeth]) => [
    { fields: { site: text }, blankValues: {}, teeth },
    { fields: { site: "Near [[ dente 2 ]]" }, blankValues: { "Dente 2": text }, teeth },
  ]),
  { fields: { procedure: "Exodontia do dente 38" }, blankValues: {}, teeth: ["38"] },
  { fields: { site: "[[ local ]]" }, blankValues: { Local: "Dente 38" }, teeth: ["38"] },
  { fields: { site: "Lip" }, blankValues: { Tooth: "36" }, teeth: undefined },
  { fields: { instructions: "[[Temp (]]" }, blankValues: { "Temp (": "36" }, teeth: undefined },
].map((draft, index) => ({ ...draft, title: `Case ${index}` }));

/** One aftercare draft for each case, as the first release stored it. */
const ADD_DRAFTS_SQL = `
  SET search_path = public;
  INSERT INTO documents (professional_id, patient_id, id, sort_at, calendar_date, created_at,
    type, kind, body, label, summary, search_text)
  SELECT professional_id, patient_id, gen_random_uuid(), sort_at, calendar_date, created_at,
    type, kind, body || (draft - 'teeth'), label, summary, search_text
  FROM (SELECT * FROM documents WHERE kind = 'aftercare' LIMIT 1) AS aftercare,
    jsonb_array_elements($json$${JSON.stringify(DRAFT_CASES)}$json$) AS draft;`;

const ADD_EXAM_DRAFT_SQL = `
  INSERT INTO documents (professional_id, patient_id, id, sort_at, calendar_date, created_at,
    type, body, label, summary, search_text)
  SELECT professional_id, patient_id, gen_random_uuid(), sort_at, calendar_date, created_at, type,
    body || '{"examItems": [{"examName": "Periapical do dente 21", "indication": "36"}]}',
    label, summary, search_text
  FROM documents WHERE type = 'exam' LIMIT 1;`;

const server = setUpUpgradedServer("sampleClinic", ADD_DRAFTS_SQL + ADD_EXAM_DRAFT_SQL);
let dentist: ApiClient;
let plan: { id: string; patientId: string };

beforeAll(async () => {
  const { rows } = await server.context.pool.query(`
    SELECT documents.id, patient_id AS "patientId", email
    FROM documents JOIN professionals ON professionals.id = professional_id
    WHERE kind = 'dental-plan'`);
  plan = rows[0];
  dentist = await openStoredAccount(server, rows[0].email);
});

function getHistory(queryString: string) {
  return dentist.get<HistoryPage>(`/patients/${plan.patientId}/history?${queryString}`);
}

test("a plan that the first release issued takes ticks", async () => {
  await tickRow(dentist, plan, 1);

  expect((await getHistory("includeOverview=true")).overview?.treatmentPlans).toMatchObject([
    { doneCount: 1, doneCents: 115_000, remainingCents: 305_000 },
  ]);
});

test("a tooth lists the first release's documents", async () => {
  const { items } = await getHistory("tooth=38&type=other");

  expect(items).toMatchObject([{ kind: "aftercare" }, { kind: "dental-plan" }]);
});

test("a stored exam request gets the teeth that it names", async () => {
  const { rows } = await server.context.pool.query(
    "SELECT facts FROM documents WHERE body #>> '{examItems,0,examName}' = 'Periapical do dente 21'",
  );

  expect(rows[0].facts.teeth).toEqual(["21"]);
});

test.each(DRAFT_CASES)(
  "a stored document with $fields and $blankValues gets the teeth $teeth",
  async ({ title, teeth }) => {
    const { rows } = await server.context.pool.query(
      "SELECT facts FROM documents WHERE body ->> 'title' = $1",
      [title],
    );

    expect(rows[0].facts.teeth).toEqual(teeth);
  },
);
