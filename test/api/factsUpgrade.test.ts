import type { Language } from "@rubrica/clinical/common";
import type { HistoryEntry } from "@rubrica/clinical/history";
import { beforeAll, describe, expect, test } from "vitest";
import { addAcceptLanguage, type ApiClient } from "../support/apiClient";
import { findEnglishWords } from "../support/findEnglishWords";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";

/** Runs before the migrations. `typed_text` has whatever its author typed that a row may show. */
const COPY_ROWS_SQL = `
  SET search_path = public;
  CREATE VIEW body_texts AS SELECT id, patient_id,
    jsonb_path_query_array(body - 'type' - 'kind', 'strict $.** ? (@.type() == "string")')::text AS text
    FROM documents;
  CREATE TABLE earlier_rows AS
    SELECT id, patient_id, label, summary, cancel_reason, printout, text AS typed_text
    FROM documents JOIN body_texts USING (id, patient_id)
    UNION ALL
    SELECT id, patient_id, label, summary, NULL, NULL, CASE type
      WHEN 'note' THEN summary
      ELSE concat_ws(' ', details -> 'added', details -> 'removed', details -> 'medicineName',
        (SELECT string_agg(note, ' ') FROM medicine_actions WHERE created_at = event.created_at),
        (SELECT concat(item, prescriber) FROM outside_medicines WHERE id::text = details ->> 'courseId'))
      END
    FROM history_events event;
  DROP VIEW body_texts;`;

/** Drafts with a pasted no-break space or isolates, and with a summary that their body does not give. */
const ADD_DRAFTS_SQL = String.raw`
  SET search_path = public;
  INSERT INTO documents (professional_id, patient_id, id, sort_at, calendar_date, created_at,
    type, kind, body, label, summary, search_text)
  SELECT professional_id, patient_id, gen_random_uuid(), sort_at, calendar_date, created_at,
    draft.type, draft.kind, body || jsonb_build_object('type', draft.type, 'kind', draft.kind) || changes::jsonb,
    draft.label, draft.summary, lower(draft.label || ' ' || draft.summary)
  FROM (SELECT * FROM documents WHERE label = 'Letter' AND summary = '' LIMIT 1) AS empty_letter, (VALUES
    ('other', 'companion', '{"fields": {"date": "\u00a02027-01-05"}}', 'Companion declaration', '5 January 2027'),
    ('other', 'companion', '{}', 'Companion declaration', '2027-01-06'),
    ('other', 'travel-letter', '{}', 'Travel letter', '2027-01-07'),
    ('exam', NULL, '{"examItems": [{"examName": "\u2068TSH\u2069"}]}', 'Exam request', 'TSH')
  ) AS draft (type, kind, changes, label, summary);`;

type EarlierRow = {
  id: string;
  patient_id: string;
  label: string;
  summary: string;
  cancel_reason: string | null;
  typed_text: string;
};

function setUpFixture(fixtureName: string, extraSql = "") {
  const server = setUpUpgradedServer(fixtureName, extraSql + COPY_ROWS_SQL);
  const accountsByPatientId = new Map<string, ApiClient>();
  const earlierRows = new Map<string, EarlierRow>();

  beforeAll(async () => {
    const { pool } = server.context;
    for (const row of (await pool.query("SELECT * FROM earlier_rows")).rows)
      earlierRows.set(row.id, row);
    const { rows: patients } = await pool.query(
      "SELECT patients.id, owner.email FROM patients JOIN professionals owner ON owner.id = professional_id",
    );
    for (const { id, email } of patients)
      accountsByPatientId.set(id, await openStoredAccount(server, email));
  });

  function listPatientEntries(patientId: string, language: Language, q = "") {
    return listAllItems<HistoryEntry>(
      addAcceptLanguage(accountsByPatientId.get(patientId)!, language),
      `/patients/${patientId}/history?${new URLSearchParams({ q })}`,
    );
  }

  async function listEntries(language: Language) {
    const entries = [];
    for (const patientId of accountsByPatientId.keys())
      entries.push(...(await listPatientEntries(patientId, language)));
    expect(entries).toHaveLength(earlierRows.size);
    return entries;
  }

  return { server, earlierRows, listPatientEntries, listEntries };
}

function defineUpgradeTests(fixture: ReturnType<typeof setUpFixture>): void {
  const { server, earlierRows, listPatientEntries, listEntries } = fixture;

  test("every English label, summary and cancel reason is what it was", async () => {
    for (const entry of await listEntries("en")) {
      const { label, summary, cancel_reason: cancelReason } = earlierRows.get(entry.id)!;
      expect.soft({ cancelReason: null, ...entry }).toMatchObject({ label, summary, cancelReason });
    }
  });

  test("the only English in a Portuguese row is what was typed", async () => {
    for (const { id, label, summary } of await listEntries("pt-BR")) {
      const typedText = earlierRows.get(id)!.typed_text;
      const englishWords = findEnglishWords(`${label} ${summary}`);
      expect
        .soft(
          englishWords.filter((word) => !typedText.includes(word)),
          summary,
        )
        .toEqual([]);
    }
  });

  test.each<Language>(["en", "pt-BR"])(
    "every row is found by its words in %s",
    async (language) => {
      for (const entry of await listEntries(language)) {
        // A truncated word and a change of regimen are not in the search key.
        const summary = entry.summary.replace(/\S*…$|\([^(]* → .*?\)/g, "");
        const q = `${entry.label.replace(": ", " ")} ${summary}`
          .replace(/[:)](?= |$)/g, "")
          .slice(0, 200);
        const matches = await listPatientEntries(earlierRows.get(entry.id)!.patient_id, "en", q);
        expect
          .soft(
            matches.map(({ id }) => id),
            q,
          )
          .toContain(entry.id);
      }
    },
  );

  test("no printout changes", async () => {
    const { rows } = await server.context.pool.query(`
      SELECT id FROM documents JOIN earlier_rows USING (id)
      WHERE documents.printout IS DISTINCT FROM earlier_rows.printout`);

    expect(rows).toEqual([]);
  });

  test.each([
    ["UPDATE documents SET facts = '{}'", "immutable"],
    ["UPDATE history_events SET details = '{}'", "append-only"],
  ])("the database still refuses %s", async (statement, expectedMessage) => {
    await expect(server.context.pool.query(statement)).rejects.toThrow(expectedMessage);
  });
}

describe.each(["sampleClinic", "medicineCases"])("the first release's %s", (fixtureName) => {
  defineUpgradeTests(setUpFixture(fixtureName));
});

describe("rows whose typed text looks like wording", () => {
  const fixture = setUpFixture("../migration018/wordedRows", ADD_DRAFTS_SQL);
  defineUpgradeTests(fixture);

  test.each([
    ["Suspenso: Enalapril", "Adverse reaction (cough)"],
    ["Suspenso: Sinvastatina", "Reação adversa (mialgia) · CPK: alta)"],
    [
      "Prescrito por outro profissional: Clonazepam",
      "Desde 2 de março de 2026 · 5 · 10 gotas · Oral · A cada 8 horas, se necessário · Dra. Lúcia · UBS: Centro",
    ],
    ["Ligação", "Visit: tooth 36"],
    ["Letter", "Soon · 3 days of leave"],
    ["Carta", ""],
    ["Encaminhamento: Referral: Soon", "Soon · URGENT"],
    ["Termo de consentimento", "Lábio · To be signed in ink · A assinar em papel"],
    ["Orientações pós-procedimento", "Review on 14 March 2027"],
    ["Declaração de comparecimento", "no período da manhã"],
    ["Atestado", "3 dias de afastamento a partir de 05/02/2027"],
  ])("Portuguese has the row %j, %j", async (label, summary) => {
    expect(await fixture.listEntries("pt-BR")).toContainEqual(
      expect.objectContaining({ label, summary }),
    );
  });

  test("a merge field keeps the name that was signed, after the patient was renamed", async () => {
    const entries = await fixture.listEntries("pt-BR");

    expect(entries.find(({ label }) => label === "Encaminhamento: Cardiologia")?.summary).toMatch(
      /^Com brevidade · Avaliar Ana Teste\./,
    );
  });
});
