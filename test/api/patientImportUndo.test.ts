import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";
import { LATER_ENTRY_TABLES } from "../../apps/server/src/patientImport/queries";
import type { TestAccount } from "../support/apiClient";
import { createAttachment } from "../support/attachments";
import { createCondition } from "../support/conditionRecords";
import { createNote } from "../support/historyRecords";
import { recordValues } from "../support/measurementRecords";
import {
  DEFAULT_CELLS,
  getRowPatientId,
  importRows,
  listPatientNames,
  undoImport,
} from "../support/patientImports";
import { mergePatients } from "../support/patientMerges";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const ROWS = [{ conditions: "Gout; Asthma" }, { name: "Bruno Lima", conditions: "Gout" }];

const server = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

async function getFirstConditionUrl(patientId: string): Promise<string> {
  const url = `/patients/${patientId}/conditions`;
  return `${url}/${(await account.get<Page<Condition>>(url)).items[0]!.id}`;
}

async function mergeTwin(keptId: string): Promise<unknown> {
  return mergePatients(account, keptId, (await createPatient(account, DEFAULT_CELLS)).id);
}

async function importInThePast(dayCount: number): Promise<{ id: string | null }> {
  server.setTime(subDays(new Date(), dayCount));
  const report = await importRows(account, ROWS);
  server.setTime(new Date());
  return report;
}

const CHANGES: Record<string, (id: string) => Promise<unknown>> = {
  "an edit": (id) => account.patch(`/patients/${id}`, { revision: 1, notes: "Seen" }),
  archiving: (id) => account.patch(`/patients/${id}`, { revision: 1, archived: true }),
  "a draft": (id) => createDraft(account, id),
  "an issued document": (id) => issueDocument(account, id),
  "a note": (id) => createNote(account, id),
  "a value": (id) => recordValues(account, id, { weight: "72" }),
  "a file": (id) => createAttachment(account, id),
  "a new condition": (id) => createCondition(account, id),
  "a resolved condition": async (id) =>
    account.patch(await getFirstConditionUrl(id), { revision: 1, status: "resolved" }),
  "a removed condition": async (id) => account.delete(await getFirstConditionUrl(id)),
  "a medicine": (id) =>
    account.post(`/patients/${id}/medications/outside`, { id: randomUUID(), drugName: "Aspirin" }),
  "a merge into it": mergeTwin,
  "an allergy from a later import": () =>
    importRows(account, [{ allergies: "Latex" }], { addAllergies: "true" }),
};

describe("an undo", () => {
  test("removes the imported patients, a deceased one too, and no other", async () => {
    await createPatient(account, { name: "Bruno Lima", birthDate: DEFAULT_CELLS.birthDate });
    const report = await importRows(account, [...ROWS, { name: "Eva", deathDate: "2020-03-25" }]);

    expect(await undoImport(account, report)).toEqual({ removedCount: 2, keptCount: 0 });
    expect(await listPatientNames(account)).toEqual(["Bruno Lima"]);
  });

  test.each(Object.keys(CHANGES))("keeps a patient after %s", async (change) => {
    const report = await importRows(account, ROWS);
    const id = getRowPatientId(report);
    await CHANGES[change]!(id);

    expect(await undoImport(account, report)).toEqual({ removedCount: 1, keptCount: 1 });
    expect(await account.get(`/patients/${id}`)).toMatchObject({ id });
  });

  test("removes a patient who was only read", async () => {
    const report = await importRows(account, [{}]);
    await account.get(`/patients/${getRowPatientId(report)}/history?includeOverview=true`);
    await account.get(`/patients/${getRowPatientId(report)}/medications`);

    expect((await undoImport(account, report)).removedCount).toBe(1);
  });

  test("leaves the record into which an imported patient was merged", async () => {
    const report = await importRows(account, [{}]);
    const kept = await createPatient(account, DEFAULT_CELLS);
    await mergePatients(account, kept.id, getRowPatientId(report));

    expect(await undoImport(account, report)).toEqual({ removedCount: 0, keptCount: 0 });
    expect(await listPatientNames(account)).toEqual(["Clara Nunes"]);
  });

  test("gives the same result when repeated", async () => {
    const report = await importRows(account, ROWS);

    const results = await Promise.all([undoImport(account, report), undoImport(account, report)]);

    expect(results).toEqual([0, 1].map(() => ({ removedCount: 2, keptCount: 0 })));
  });

  test("tells the account's phones who was removed", async () => {
    const report = await importRows(account, [{}]);

    await undoImport(account, report);

    expect(await account.get("/patients/deleted")).toEqual({ ids: [getRowPatientId(report)] });
  });

  test("lets the file be imported again", async () => {
    await undoImport(account, await importRows(account, ROWS));

    expect((await importRows(account, ROWS)).newCount).toBe(2);
  });

  test("is refused after 30 days", async () => {
    const { id } = await importInThePast(31);

    expect(await account.request("POST", `/patients/imports/${id}/undo`)).toMatchObject({
      status: 409,
      body: { code: "import_expired" },
    });
  });

  test("checks every table that refers to a patient", async () => {
    const { rows } = await sql<{ name: string }>`
      SELECT conrelid::regclass::text AS name FROM pg_constraint
      WHERE confrelid = 'patients'::regclass`.execute(server.context.ownerDb);

    // A row in `stale_patients` is a migration's, and a read can leave one in `medicine_lists`.
    const otherTables = ["conditions", "history_events", "medicine_lists", "stale_patients"];
    expect(new Set(rows.map(({ name }) => name))).toEqual(
      new Set([...LATER_ENTRY_TABLES, ...otherTables]),
    );
  });
});

describe("the list of imports", () => {
  test("has the newest first, with the patients that an undo would remove", async () => {
    const olderReport = await importRows(account, ROWS);
    await createNote(account, getRowPatientId(olderReport));
    server.setTime(addDays(new Date(), 1));
    const newerReport = await importRows(account, [{ name: "Davi Rocha" }]);

    expect(await account.get("/patients/imports")).toMatchObject({
      items: [
        { id: newerReport.id, patientCount: 1, untouchedCount: 1 },
        { id: olderReport.id, patientCount: 2, untouchedCount: 1 },
      ],
    });
  });

  test.each<[string, () => Promise<unknown>]>([
    ["was undone", async () => undoImport(account, await importRows(account, ROWS))],
    ["is over 30 days old", () => importInThePast(31)],
    [
      "has no untouched patient",
      async () => createNote(account, getRowPatientId(await importRows(account, [{}]))),
    ],
  ])("leaves out one that %s", async (_description, prepareImport) => {
    await prepareImport();

    expect(await account.get("/patients/imports")).toMatchObject({ items: [] });
  });
});
