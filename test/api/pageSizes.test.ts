import type { Page } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { NoteHistoryEntry } from "@rubrica/clinical/history";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, describe, expect, test } from "vitest";
import { MAX_PAGE_BYTES } from "../../apps/server/src/db/keyset";
import { requestIssue } from "../support/documentRequests";
import { createCompleteContent } from "../support/generalDocuments";
import { createNote } from "../support/historyRecords";
import {
  copyIssuedDocument,
  copyNoteWithAddenda,
  copyRow,
  generateLongText,
} from "../support/largeRecords";
import { listAllItems } from "../support/pages";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const LONG_TEXT = generateLongText();
const LONG_ITEM = {
  drugName: "Loratadine",
  dose: "10 mg",
  frequency: "Daily",
  instructions: LONG_TEXT,
};

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account, { notes: LONG_TEXT });

describe.each([
  { table: "patients", getPath: () => "/patients", createRow: async () => patient },
  {
    table: "history_events",
    getPath: () => `/patients/${patient.id}/history`,
    createRow: () => createNote(account, patient.id, { text: LONG_TEXT }),
  },
  {
    table: "documents",
    getPath: () => "/documents",
    createRow: () =>
      createDraft(account, patient.id, {
        type: "exam",
        examItems: Array(100).fill({ examName: "x".repeat(200) }),
      }),
  },
  {
    table: "templates",
    getPath: () => "/templates",
    createRow: () => createTemplate(account, { body: { title: "Long", bodyText: LONG_TEXT } }),
  },
  {
    table: "protocols",
    getPath: () => "/protocols",
    createRow: () => createProtocol(account, { prescriptionItems: [LONG_ITEM] }),
  },
])("a list of 120 $table of 20 KB", ({ table, getPath, createRow }) => {
  beforeEach(async () => {
    await copyRow(server.context.pool, { table, id: (await createRow()).id, copyCount: 119 });
  });

  test("ends its first page at 1 MB", async () => {
    const page = await account.get(`${getPath()}?limit=200`);

    expect(JSON.stringify(page).length / MAX_PAGE_BYTES).toBeCloseTo(1, 1);
  });

  test("returns each row once across its pages", async () => {
    const items = await listAllItems<{ id: string }>(account, `${getPath()}?limit=200`);

    expect(items).toHaveLength(120);
    expect(new Set(items.map(({ id }) => id)).size).toBe(120);
  });
});

test("a note that is larger than a page is returned whole", async () => {
  const { id } = await createNote(account, patient.id);
  await copyNoteWithAddenda(server.context.pool, id, { copyCount: 2, addendumCount: 100 });

  const { items } = await account.get<Page<NoteHistoryEntry>>(`/patients/${patient.id}/history`);

  expect(items.flatMap((note) => note.amendments)).toHaveLength(100);
});

test("the account export holds every document of patients that span several batches", async () => {
  for (const { id: patientId } of [
    patient,
    await createPatient(account),
    await createPatient(account),
  ]) {
    const { id } = await issueDocument(account, patientId, { ...LETTER_BODY, bodyText: LONG_TEXT });
    await copyIssuedDocument(server.context.pool, id, 19);
  }

  const bundles = (await account.get<string>("/me/export")).trim().split("\n");

  expect(bundles.map((bundle) => bundle.match(/"masterIdentifier"/g)?.length)).toEqual([
    20, 20, 20,
  ]);
});

describe("past 4 MB of very long prescriptions", () => {
  let oldestPrescription: ClinicalDocument;

  async function getListedInstructions(drugName: string) {
    const { current } = await account.get<MedicineList>(`/patients/${patient.id}/medications`);
    return current.find((medicine) => medicine.drugName === drugName)!.instructions;
  }

  beforeEach(async () => {
    const item = { ...LONG_ITEM, continuousUse: true };
    oldestPrescription = await issueDocument(
      account,
      patient.id,
      buildPrescriptionBody({ ...item, drugName: "Omeprazole" }),
    );
    const { id } = await issueDocument(account, patient.id, buildPrescriptionBody(item));
    await copyIssuedDocument(server.context.pool, id, 110);
  });

  test("the medicine list holds the latest instructions whole", async () => {
    expect(await getListedInstructions("Loratadine")).toBe(LONG_TEXT);
  });

  test.each([
    ["en", "continued on prescription"],
    ["pt-BR", "continua na receita"],
  ])(
    "with documents in %s, the oldest instructions are marked “%s”",
    async (documentLanguage, mark) => {
      await account.patch("/me", { documentLanguage });

      expect(await getListedInstructions("Omeprazole")).toBe(
        `${LONG_TEXT.slice(0, 200)}… [[${mark} ${oldestPrescription.verificationCode}]]`,
      );
    },
  );

  test("a renewal cannot be signed with the shortened instructions", async () => {
    const instructions = await getListedInstructions("Omeprazole");
    const draft = await createDraft(
      account,
      patient.id,
      buildPrescriptionBody({ drugName: "Omeprazole", instructions }),
    );

    const { body } = await requestIssue(account, draft.id);

    expect(Object.keys(body.fields!)).toEqual(["prescriptionItems.0.instructions"]);
  });

  test.each(["en", "pt-BR"])(
    "a letter in %s cannot be signed with the shortened instructions",
    async (documentLanguage) => {
      await account.patch("/me", { documentLanguage });
      const letter = { type: "other", ...createCompleteContent("referral") };
      const draft = await createDraft(account, patient.id, letter);

      const { body } = await requestIssue(account, draft.id);

      expect(Object.keys(body.fields!)).toEqual(["fields.medicines"]);
    },
  );

  test("the FHIR export holds every prescription's instructions whole", async () => {
    const { entry } = await account.get(`/patients/${patient.id}/fhir`);

    const wholeRequests = entry.filter(
      ({ resource }) =>
        resource.resourceType === "MedicationRequest" &&
        resource.dosageInstruction[0].patientInstruction === LONG_TEXT,
    );
    expect(wholeRequests.length).toBe(112);
  });
});
