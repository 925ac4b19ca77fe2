import type {
  CancellationPreview,
  ClinicalDocument,
  MedicineChange,
} from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { getPreview, requestIssue } from "../support/documentRequests";
import { setUpMedicinePatient } from "../support/medicineRequests";
import { createDraft, issueDocument } from "../support/records";

const LOSARTAN_50 = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const LOSARTAN_100 = { ...LOSARTAN_50, strength: "100 mg" };
const TIMED_RENEWAL = { ...LOSARTAN_50, continuousUse: false, durationDays: 14 };

const patient = setUpMedicinePatient();
let losartanPrescription: ClinicalDocument;

beforeEach(async () => {
  losartanPrescription = await patient.prescribeItems([LOSARTAN_50]);
  patient.setDate("2027-04-01");
});

async function previewChanges(items: object[], fields?: object): Promise<MedicineChange[]> {
  const draft = await patient.draftItems(items, fields);
  return (await getPreview(patient.account, draft.id)).medicineChanges;
}

function formatChange({ label, medicineName, detail }: MedicineChange): string {
  return `${label}: ${medicineName} · ${detail}`.replaceAll("1 tablet, oral, once a day", "daily");
}

async function signTogether(...ids: string[]): Promise<void> {
  const documents = [];
  for (const id of ids) {
    const { fingerprint, alerts } = await getPreview(patient.account, id, ids);
    documents.push({ id, fingerprint, reviewedAlertIds: alerts.map((alert) => alert.id) });
  }
  await patient.account.post("/documents/issue", { pin: patient.account.pin, documents });
}

test.each([
  [{ drugName: "Amoxicillin", durationDays: 7 }, ["New: Amoxicillin · daily · ends on 7 Apr 2027"]],
  [LOSARTAN_50, ["Renewed: Losartan 50 mg · daily · continuous use"]],
  [LOSARTAN_100, ["Dose changed: Losartan 100 mg · 50 mg → 100 mg · daily · continuous use"]],
  [
    { ...LOSARTAN_100, relationToCurrent: "adds" },
    ["Added: Losartan 100 mg · daily · continuous use · beside 50 mg, daily"],
  ],
  [
    { ...TIMED_RENEWAL, relationToCurrent: "replaces" },
    ["Renewed: Losartan 50 mg · daily · ends on 14 Apr 2027"],
  ],
  [
    TIMED_RENEWAL,
    [
      "Added: Losartan 50 mg · daily · ends on 14 Apr 2027 · beside 50 mg, daily",
      "Awaits review: Losartan 50 mg · daily · continuous use",
    ],
  ],
  [
    { ...LOSARTAN_100, startDate: "2027-04-15" },
    [
      "Ends: Losartan 50 mg · daily · ends on 14 Apr 2027",
      "Dose changed: Losartan 100 mg · 50 mg → 100 mg · daily · starts on 15 Apr 2027 · continuous use",
    ],
  ],
  [
    { ...LOSARTAN_50, startDate: "2027-04-15" },
    ["Renewed: Losartan 50 mg · daily · starts on 15 Apr 2027 · continuous use"],
  ],
])("beside continuous losartan 50 mg, the preview of %o says %j", async (item, expected) => {
  expect((await previewChanges([item])).map(formatChange)).toEqual(expected);
});

test("a change to a taper names each step", async () => {
  const steps = [
    { ...TIMED_RENEWAL, strength: "25 mg", relationToCurrent: "replaces" },
    { ...TIMED_RENEWAL, strength: "12.5 mg", followsPrevious: true },
  ];
  expect(await previewChanges(steps)).toMatchObject([
    { regimenChange: "50 mg → 25 mg × 14 d / 12.5 mg × 14 d", endDate: "2027-04-28" },
  ]);
});

test("a correction shows what it corrects", async () => {
  expect(
    await previewChanges([LOSARTAN_100], { replacesId: losartanPrescription.id }),
  ).toMatchObject([
    { type: "corrected", regimenChange: "50 mg → 100 mg", startDate: "2027-03-01" },
  ]);
});

test("a correction shows what it leaves out", async () => {
  expect(
    await previewChanges([{ drugName: "Amlodipine" }], { replacesId: losartanPrescription.id }),
  ).toMatchObject([{ type: "new" }, { type: "removed", medicineName: "Losartan 50 mg" }]);
});

test("a preview is stale once the list would change in another way", async () => {
  const draft = await patient.draftItems([LOSARTAN_50]);
  const { fingerprint } = await getPreview(patient.account, draft.id);
  await patient.account.post(`/documents/${losartanPrescription.id}/cancel`, { reason: "Mistake" });
  const { body } = await requestIssue(patient.account, draft.id, { fingerprint });
  expect(body.code).toBe("stale_preview");
});

test("an issued prescription keeps the changes that it was signed with", async () => {
  const { id } = await patient.prescribeItems([LOSARTAN_100]);
  expect((await getPreview(patient.account, id)).medicineChanges).toMatchObject([
    { type: "changed" },
  ]);
});

test("a prescription's row shows a change of regimen", async () => {
  await patient.prescribeItems([{ ...LOSARTAN_50, dose: "2 tablets" }, { drugName: "Amlodipine" }]);
  expect((await patient.listEntries())[0]?.summary).toBe(
    "Losartan 50 mg (1 tablet → 2 tablets), Amlodipine",
  );
});

describe("of two prescriptions signed together", () => {
  let first: ClinicalDocument;
  let second: ClinicalDocument;

  beforeEach(async () => {
    first = await patient.draftItems([LOSARTAN_100]);
    second = await patient.draftItems([{ ...LOSARTAN_50, strength: "25 mg" }]);
  });

  test("the later draft is previewed after the earlier one", async () => {
    const { medicineChanges } = await getPreview(patient.account, second.id, [first.id]);
    expect(medicineChanges).toMatchObject([{ regimenChange: "100 mg → 25 mg" }]);
  });

  test("the later draft is replayed last, in whatever order they are sent", async () => {
    await signTogether(second.id, first.id);
    expect((await patient.getMedicines()).current).toMatchObject([
      { courses: [{ strength: "25 mg" }] },
    ]);
  });
});

describe("the preview of a cancellation", () => {
  function getCancellation(id: string): Promise<CancellationPreview> {
    return patient.account.get(`/documents/${id}/cancellation`);
  }

  test("shows that the earlier dose comes back", async () => {
    const { id } = await patient.prescribeItems([LOSARTAN_100]);
    expect((await getCancellation(id)).medicineChanges.map(formatChange)).toEqual([
      "Continues: Losartan 50 mg · daily · continuous use",
      "Removed: Losartan 100 mg · daily · continuous use",
    ]);
  });

  test("names only the letters that were signed with the prescription", async () => {
    await issueDocument(patient.account, patient.id);
    const prescription = await patient.draftItems([LOSARTAN_100]);
    const letter = await createDraft(patient.account, patient.id);
    await signTogether(prescription.id, letter.id);
    expect((await getCancellation(prescription.id)).letters).toEqual([
      { id: letter.id, label: letter.label },
    ]);
  });
});
