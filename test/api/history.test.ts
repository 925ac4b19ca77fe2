import { randomUUID } from "node:crypto";
import { findLastVisit, type HistoryEntry, type HistoryPage } from "@rubrica/clinical/history";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { issuePlan, tickRow } from "../support/dentalRecords";
import { createNote, insertTimelineEntries } from "../support/historyRecords";
import { listAllItems } from "../support/pages";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { allergies: ["penicillin"] });

beforeEach(() => server.setTime("2027-01-31T22:30:00-03:00"));

function listEntries(queryString = "", patientId = patient.id) {
  return listAllItems<HistoryEntry>(account, `/patients/${patientId}/history?${queryString}`);
}

async function updatePatient(changes: object) {
  const updatedPatient = await account.patch(`/patients/${patient.id}`, {
    revision: patient.revision,
    ...changes,
  });
  Object.assign(patient, updatedPatient);
}

function addHours(hourCount: number) {
  return new Date(Date.UTC(2026, 0, 1, hourCount));
}

describe("timeline", () => {
  test("a new patient's history is empty, even with an allergy", async () => {
    expect(await listEntries()).toEqual([]);
  });

  test("a document issued at 22:30 on 31 January belongs to January", async () => {
    const { id } = await issueDocument(account, patient.id);

    expect(await listEntries("from=2027-01-01&to=2027-01-31")).toMatchObject([
      { id, date: "2027-01-31" },
    ]);
    expect(await listEntries("from=2027-02-01")).toEqual([]);
  });

  test("a cancelled document stays, with the reason", async () => {
    const { id } = await issueDocument(account, patient.id);

    await account.post(`/documents/${id}/cancel`, { reason: "Wrong patient" });

    expect(await listEntries()).toMatchObject([
      { id, status: "cancelled", cancelReason: "Wrong patient" },
    ]);
  });

  test("an archived patient keeps their history", async () => {
    const { id } = await issueDocument(account, patient.id);

    await updatePatient({ archived: true });

    expect(await listEntries()).toMatchObject([{ id }]);
  });

  test("a backdated note sorts under its own date", async () => {
    const document = await issueDocument(account, patient.id);
    server.setTime("2027-02-05T12:00:00Z");

    const note = await createNote(account, patient.id, { date: "2027-01-15" });

    expect(await listEntries()).toMatchObject([{ id: document.id }, { id: note.id }]);
  });

  test.each([
    [{ allergies: ["penicillin", "latex"] }, "Allergy added", "latex"],
    [{ allergies: ["latex"] }, "Allergies updated", "Added: latex · Removed: penicillin"],
    [
      { allergies: [], noKnownAllergies: true },
      "Allergies updated",
      "Removed: penicillin · No known allergies",
    ],
  ])("changing allergies to %j is recorded", async (changes, label, summary) => {
    await updatePatient(changes);

    expect(await listEntries()).toMatchObject([
      { type: "allergy", date: "2027-01-31", label, summary },
    ]);
  });

  test("another patient's entries are not listed", async () => {
    await insertTimelineEntries(
      server.context.pool,
      await createPatient(account),
      [0, 1].map(addHours),
    );

    expect(await listEntries()).toEqual([]);
  });

  test("another professional's patient is not found", async () => {
    await createNote(account, patient.id);
    const otherAccount = await createAccount(server);

    expect((await otherAccount.request("GET", `/patients/${patient.id}/history`)).status).toBe(404);
  });
});

describe("paging", () => {
  /** Inserts one entry at each hour, and returns the input index of each listed entry. */
  async function listInsertedIndices(hours: number[], limit: number) {
    const pagedPatient = await createPatient(account);
    await insertTimelineEntries(server.context.pool, pagedPatient, hours.map(addHours));
    const entries = await listEntries(`limit=${limit}`, pagedPatient.id);
    return entries.map((entry) => Number(entry.summary.replace("Entry ", "")) - 1);
  }

  function expectEachOnceNewestFirst(indices: number[], hours: number[]) {
    expect(new Set(indices).size).toBe(hours.length);
    expect(indices.map((index) => hours[index])).toEqual(
      [...hours].sort((first, second) => second - first),
    );
  }

  test("of 120 entries, three with one timestamp across a page boundary each appear once", async () => {
    const hours = Array.from({ length: 120 }, (_value, index) => index).fill(90, 89, 92);

    expectEachOnceNewestFirst(await listInsertedIndices(hours, 30), hours);
  });

  test("any page size lists each entry once, newest first", async () => {
    const hoursArbitrary = fc.array(fc.constantFrom(0, 2, 3, 4, 800), { maxLength: 12 });

    await fc.assert(
      fc.asyncProperty(hoursArbitrary, fc.integer({ min: 1, max: 5 }), async (hours, limit) => {
        expectEachOnceNewestFirst(await listInsertedIndices(hours, limit), hours);
      }),
      { numRuns: 25 },
    );
  });

  test("an entry added between two pages does not repeat a row", async () => {
    await insertTimelineEntries(server.context.pool, patient, [0, 1, 2].map(addHours));
    const url = `/patients/${patient.id}/history?limit=2`;
    const { nextCursor } = await account.get<HistoryPage>(url);

    await createNote(account, patient.id, { date: "2027-01-31" });

    const secondPage = await account.get<HistoryPage>(`${url}&cursor=${nextCursor}`);
    expect(secondPage.items).toMatchObject([{ summary: "Entry 1" }]);
  });
});

describe("overview", () => {
  async function getOverview() {
    const page = await account.get<HistoryPage>(
      `/patients/${patient.id}/history?includeOverview=true`,
    );
    return page.overview!;
  }

  function buildCertificate(certificateStart: string, certificateDays: number) {
    return { type: "certificate", certificateStart, certificateDays, bodyText: "Needs rest." };
  }

  test("a new patient's overview has only their record", async () => {
    expect(await getOverview()).toEqual({
      patient,
      conditions: [],
      latestValues: [],
      treatmentPlans: [],
      lastEntryDate: null,
      leaveDayCount: 0,
      hasIssuedDocuments: false,
      drafts: [],
    });
  });

  test("a waiting draft is listed, and is not the last entry", async () => {
    await createNote(account, patient.id, { date: "2026-11-20" });

    const { id } = await createDraft(account, patient.id);

    expect(await getOverview()).toMatchObject({ lastEntryDate: "2026-11-20", drafts: [{ id }] });
  });

  test("the last visit is the newest by date, and is not a call", async () => {
    const { id } = await createNote(account, patient.id, { date: "2026-11-20" });
    await createNote(account, patient.id, { date: "2026-10-01" });
    await createNote(account, patient.id, { date: "2026-12-01", category: "call" });

    expect((await getOverview()).lastVisit?.id).toBe(id);
  });

  test("a note entered in error is not the last visit", async () => {
    const visit = await createNote(account, patient.id, { date: "2026-11-20" });
    const mistake = await createNote(account, patient.id, { date: "2026-12-01" });
    const errorMark = { id: randomUUID(), kind: "error", text: "Wrong patient" };
    await account.post(`/patients/${patient.id}/notes/${mistake.id}/amendments`, errorMark);

    expect((await getOverview()).lastVisit?.id).toBe(visit.id);
  });

  test.each([
    { tickDate: "2026-11-20", expected: "Tolerated well." },
    { tickDate: "2026-11-21", expected: "Scaling" },
  ])(
    "after a note of 2026-11-20 and a tick of $tickDate, the last visit is $expected",
    async ({ tickDate, expected }) => {
      const dentist = await createAccount(server, { profession: "dentist" });
      const { id } = await createPatient(dentist);
      await createNote(dentist, id, { date: "2026-11-20", text: "Tolerated well." });
      const plan = await issuePlan(dentist, id, [{ procedure: "Scaling" }]);
      addHours(1);
      await tickRow(dentist, plan, 0, { date: tickDate });

      const page = await dentist.get<HistoryPage>(`/patients/${id}/history?includeOverview=true`);

      expect(page.overview?.lastVisit?.summary).toBe(expected);
      expect(findLastVisit(page.items)?.summary).toBe(expected);
    },
  );

  test("overlapping leave counts once", async () => {
    await issueDocument(account, patient.id, buildCertificate("2027-01-10", 5));
    await issueDocument(account, patient.id, buildCertificate("2027-01-13", 5));

    expect((await getOverview()).leaveDayCount).toBe(8);
  });

  test("draft and cancelled certificates grant no leave", async () => {
    await createDraft(account, patient.id, buildCertificate("2027-01-10", 5));
    const { id } = await issueDocument(account, patient.id, buildCertificate("2027-01-20", 5));

    await account.post(`/documents/${id}/cancel`, { reason: "Wrong dates" });

    expect((await getOverview()).leaveDayCount).toBe(0);
  });

  test("leave that began before the window counts from the window's first day", async () => {
    await issueDocument(account, patient.id, buildCertificate("2027-01-31", 3));

    server.setTime("2027-04-02T12:00:00-03:00");

    expect((await getOverview()).leaveDayCount).toBe(1);
  });
});
