import {
  filterHistoryEntries,
  type HistoryFilters,
  type HistoryPage,
} from "@rubrica/clinical/history";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
let account: TestAccount;
let patientId: string;
let records: Awaited<ReturnType<typeof createRecords>>;

async function createRecords() {
  const prescriptionBody = buildPrescriptionBody({
    drugName: "Ácido micofenólico",
    strength: "360 mg",
  });
  const examBody = { type: "exam", examItems: [{ examName: "Panoramic X-ray" }] };
  const noteFields = {
    category: "procedure",
    date: "2025-03-10",
    text: "Lidocaine 2%, 1,8 mL, with Dr Øster.",
    teeth: ["36"],
  };
  return {
    prescription: await issueDocument(account, patientId, prescriptionBody),
    exam: await issueDocument(account, patientId, examBody),
    draft: await createDraft(account, patientId),
    note: await createNote(account, patientId, noteFields),
  };
}

beforeAll(async () => {
  account = await createAccount(server);
  patientId = (await createPatient(account)).id;
  records = await createRecords();
});

async function listEntries(filters: HistoryFilters) {
  const url = `/patients/${patientId}/history?${new URLSearchParams(filters)}`;
  return (await account.get<HistoryPage>(url)).items;
}

const FILTER_CASES: [HistoryFilters, keyof typeof records][] = [
  [{ q: "MICOFENOLICO acido" }, "prescription"],
  [{ q: "x-ray" }, "exam"],
  [{ q: "follow-up letter" }, "draft"],
  [{ q: "#36" }, "note"],
  [{ q: "1.8" }, "note"],
  [{ q: "oster" }, "note"],
  [{ q: "%" }, "note"],
  [{ type: "exam" }, "exam"],
  [{ type: "note" }, "note"],
  [{ status: "draft" }, "draft"],
  [{ from: "2025-03-10", to: "2025-03-10" }, "note"],
];

test.each(FILTER_CASES)("%j finds only the %s", async (filters, recordName) => {
  expect(await listEntries(filters)).toMatchObject([{ id: records[recordName].id }]);
});

test.each(FILTER_CASES)("offline, %j finds only the %s", async (filters, recordName) => {
  const cachedEntries = await listEntries({});

  expect(filterHistoryEntries(cachedEntries, filters)).toMatchObject([
    { id: records[recordName].id },
  ]);
});

test("a document is found by its text", async () => {
  expect(await listEntries({ q: "two weeks" })).toMatchObject([{ id: records.draft.id }]);
});

test("a document is found by its code, in lower case and with a hyphen", async () => {
  const code = records.exam.verificationCode!.toLowerCase();

  expect(await listEntries({ q: `${code.slice(0, 4)}-${code.slice(4)}` })).toMatchObject([
    { id: records.exam.id },
  ]);
});
