import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { HistoryPage, NoteHistoryEntry } from "@rubrica/clinical/history";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";
import { runAsProfessional } from "../../apps/server/src/db/tenantScope";
import { buildNoteRequest, createNote } from "../support/historyRecords";
import { createPatient } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

beforeEach(() => server.setTime("2027-01-31T22:30:00-03:00"));

function requestAmendment(noteId: string, fields: object = {}) {
  const url = `/patients/${patient.id}/notes/${noteId}/amendments`;
  const body = { id: randomUUID(), kind: "addendum", text: "Culture was negative.", ...fields };
  return account.request<NoteHistoryEntry>("POST", url, body);
}

async function listEntries(queryString = "") {
  return (await account.get<HistoryPage>(`/patients/${patient.id}/history?${queryString}`)).items;
}

function runTenantStatement(statement: string) {
  return runAsProfessional(server.context, account.id, ({ db }) => sql.raw(statement).execute(db));
}

test("a note appears in the history as typed, with its teeth", async () => {
  const text = "1. Extraction\n\nINR <3.5 & stable";

  await createNote(account, patient.id, { category: "procedure", text, teeth: ["48", "38", "48"] });

  expect(await listEntries()).toMatchObject([
    { type: "note", label: "Procedure: teeth 38, 48", summary: text, teeth: ["38", "48"] },
  ]);
});

test("a backdated note records the day on which it was written", async () => {
  const note = await createNote(account, patient.id, { date: "2026-06-01" });

  expect(note).toMatchObject({ date: "2026-06-01", recordedDate: "2027-01-31" });
});

test.each([
  ["text", { text: " \n" }],
  ["date", { date: "2027-02-01" }],
  ["date", { date: "1989-12-31" }],
  ["teeth.0", { teeth: ["59"] }],
])("an invalid %s is refused: %j", async (fieldPath, fields) => {
  const url = `/patients/${patient.id}/notes`;

  const { body } = await account.request<ErrorBody>("POST", url, buildNoteRequest(fields));

  expect(Object.keys(body.fields!)).toEqual([fieldPath]);
});

function requestNote(fields: object, targetPatientId = patient.id) {
  const url = `/patients/${targetPatientId}/notes`;
  return account.request<ErrorBody>("POST", url, buildNoteRequest(fields));
}

test("a repeated note is stored once", async () => {
  const note = await createNote(account, patient.id);

  expect(await createNote(account, patient.id, { id: note.id })).toEqual(note);
  expect(await listEntries()).toEqual([note]);
});

test("a repeated note passes although its date has since become invalid", async () => {
  const note = await createNote(account, patient.id);
  await account.patch(`/patients/${patient.id}`, { revision: 1, birthDate: "2026-01-01" });

  expect(await createNote(account, patient.id, { id: note.id })).toEqual(note);
});

test.each([{ text: "Rewritten" }, { date: "2025-03-11" }, { category: "call" }, { teeth: ["11"] }])(
  "a used note id with %j is a 409 that says what is stored",
  async (changes) => {
    const note = await createNote(account, patient.id);

    const response = await requestNote({ id: note.id, ...changes });

    expect(response).toMatchObject({
      status: 409,
      body: { code: "id_in_use", message: "Already saved as: Visit, 10 Mar 2025, “Sore throat.”" },
    });
    expect(await listEntries()).toEqual([note]);
  },
);

test("a note id that another patient's record uses is a 409", async () => {
  const { id } = await createNote(account, patient.id);

  const response = await requestNote({ id }, (await createPatient(account)).id);

  expect(response).toMatchObject({ status: 409, body: { code: "id_in_use" } });
});

test("a used addendum id with other text is a 409 that says what is stored", async () => {
  const note = await createNote(account, patient.id);
  const id = randomUUID();
  await requestAmendment(note.id, { id, text: "Took 50 mg." });

  const response = await requestAmendment(note.id, { id, text: "Took 5 mg." });

  expect(response).toMatchObject({
    status: 409,
    body: { code: "id_in_use", message: "Already saved as: “Took 50 mg.”" },
  });
});

test("a day's notes are ordered by their time of writing, not of arrival", async () => {
  for (const hour of [13, 15, 12, 14])
    await createNote(account, patient.id, {
      text: `At ${hour}`,
      writtenAt: `2027-01-31T${hour}:00:00Z`,
    });

  const summaries = (await listEntries()).map(({ summary }) => summary);

  expect(summaries).toEqual(["At 15", "At 14", "At 13", "At 12"]);
});

test("a time of writing in the future becomes the present", async () => {
  const note = await createNote(account, patient.id, { writtenAt: "2031-01-01T00:00:00Z" });

  expect(note.writtenAt).toBe("2027-02-01T01:30:00.000Z");
});

test("an addendum is dated and leaves the original text", async () => {
  const note = await createNote(account, patient.id);

  await requestAmendment(note.id);

  expect(await listEntries()).toMatchObject([
    { summary: note.summary, amendments: [{ text: "Culture was negative.", date: "2027-01-31" }] },
  ]);
});

test("an addendum is searchable", async () => {
  const note = await createNote(account, patient.id);
  await requestAmendment(note.id);

  expect(await listEntries("q=CULTURE")).toMatchObject([{ id: note.id }]);
});

test("parallel addenda are all kept, and a repeated one is kept once", async () => {
  const note = await createNote(account, patient.id);
  const repeatedId = randomUUID();

  await Promise.all(
    [repeatedId, repeatedId, randomUUID()].map((id) => requestAmendment(note.id, { id })),
  );

  const stored = await account.get<NoteHistoryEntry>(`/patients/${patient.id}/notes/${note.id}`);
  expect(stored.amendments).toHaveLength(2);
});

test("a note entered in error stays in the history, with the reason", async () => {
  const note = await createNote(account, patient.id);

  await requestAmendment(note.id, { kind: "error", text: "Wrong patient" });

  expect(await listEntries()).toMatchObject([
    { summary: note.summary, amendments: [{ kind: "error", text: "Wrong patient" }] },
  ]);
});

test("a note entered in error takes no addendum", async () => {
  const note = await createNote(account, patient.id);
  await requestAmendment(note.id, { kind: "error", text: "Wrong patient" });

  expect((await requestAmendment(note.id)).status).toBe(409);
});

test("a note is not found under another patient", async () => {
  const note = await createNote(account, (await createPatient(account)).id);

  expect((await requestAmendment(note.id)).status).toBe(404);
});

test.each([
  `details = details || '{"summary": "Rewritten"}'`,
  "calendar_date = '2020-01-01'",
  "amendments = '[]'",
  `amendments = jsonb_set(amendments, '{0,text}', '"Rewritten"')`,
])("the database refuses to set %s", async (assignment) => {
  const note = await createNote(account, patient.id);
  await requestAmendment(note.id);

  const update = runTenantStatement(
    `UPDATE history_events SET ${assignment} WHERE id = '${note.id}'`,
  );

  await expect(update).rejects.toThrow("append-only");
});

test("the database refuses to delete a note", async () => {
  await expect(runTenantStatement("DELETE FROM history_events")).rejects.toThrow(
    "permission denied",
  );
});
