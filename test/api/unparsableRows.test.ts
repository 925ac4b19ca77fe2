import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { HistoryPage } from "@rubrica/clinical/history";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { buildCertificateBody } from "../support/documentRequests";
import { createNote } from "../support/historyRecords";
import { createPatient, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const NOTE_TEXT = "Reviewed the wound.";
const UNKNOWN_LABEL = "Entry that cannot be read";

/** Adds a note without its facts and an event of a later release's type, and empties a document's facts. */
const DAMAGE_ROWS_SQL = `
  INSERT INTO history_events
    (professional_id, patient_id, id, type, calendar_date, created_at, details, search_text)
  SELECT professional_id, patient_id, gen_random_uuid(), event_type, calendar_date, created_at, '{}', ''
  FROM history_events, unnest('{note,vaccine}'::text[]) AS event_type;
  ALTER TABLE documents DISABLE TRIGGER check_issued_document_update;
  UPDATE documents SET facts = '{}';`;

const server = setUpTestServer();
let account: TestAccount;
let certificate: ClinicalDocument;

beforeAll(async () => {
  server.setTime("2027-02-05T15:00:00Z");
  account = await createAccount(server);
  const patient = await createPatient(account);
  certificate = await issueDocument(account, patient.id, buildCertificateBody("2027-02-05"));
  await createNote(account, patient.id, { date: "2027-02-05", text: NOTE_TEXT });
  await server.context.pool.query(DAMAGE_ROWS_SQL);
});

test("the history has an entry for every row", async () => {
  const { items } = await account.get<HistoryPage>(`/patients/${certificate.patientId}/history`);

  expect(items.map(({ type, label }) => `${type}: ${label}`).sort()).toEqual([
    "certificate: Document",
    "note: Visit",
    `unknown: ${UNKNOWN_LABEL}`,
    `unknown: ${UNKNOWN_LABEL}`,
  ]);
});

test("the document is listed", async () => {
  expect(await account.get("/documents")).toMatchObject({ items: [{ id: certificate.id }] });
});

test("the document opens with its printout", async () => {
  expect(await account.get(`/documents/${certificate.id}`)).toMatchObject({
    printout: certificate.printout,
  });
});

test("the record PDF marks each unparsable event, and has the others", async () => {
  const { html } = await account.get<{ html: string }>(`/patients/${certificate.patientId}/export`);

  expect(html.split(UNKNOWN_LABEL)).toHaveLength(3);
  expect(html).toContain(NOTE_TEXT);
});

test("FHIR marks an unparsable event, and does not call it an error", async () => {
  const { entry } = await account.get<{ entry: { resource: object }[] }>(
    `/patients/${certificate.patientId}/fhir`,
  );

  expect(entry.map(({ resource }) => resource)).toContainEqual(
    expect.objectContaining({ type: { text: UNKNOWN_LABEL }, status: "current" }),
  );
});
