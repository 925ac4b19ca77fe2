import { randomUUID } from "node:crypto";
import type { Bundle } from "@medplum/fhirtypes";
import type { ClinicalDocument, DocumentBatch } from "@rubrica/clinical/documents";
import type { Template } from "@rubrica/clinical/templates";
import { Fhir } from "fhir";
import { beforeEach, describe, expect, test } from "vitest";
import { requestIssue } from "../support/documentRequests";
import { setUpMedicinePatient } from "../support/medicineRequests";

const FIRST_STEP = { drugName: "Prednisone", strength: "40 mg", form: "Tablet", durationDays: 5 };
const SECOND_STEP = { ...FIRST_STEP, strength: "20 mg", followsPrevious: true };
const TAPER = [FIRST_STEP, SECOND_STEP, { ...SECOND_STEP, strength: "10 mg" }];
const LOSARTAN_50 = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const LATER_DOSE = { ...LOSARTAN_50, strength: "100 mg", startDate: "2027-03-15" };

const patient = setUpMedicinePatient();

function getBundle(): Promise<Bundle> {
  return patient.account.get(`/patients/${patient.id}/fhir`);
}

async function listResources(resourceType: string): Promise<unknown[]> {
  const { entry = [] } = await getBundle();
  return entry.flatMap(({ resource }) => (resource?.resourceType === resourceType ? resource : []));
}

function getExportHtml(): Promise<string> {
  return patient.account
    .get(`/patients/${patient.id}/export?sections=medicines`)
    .then((body) => JSON.stringify(body));
}

describe("prednisone 40, 20 and 10 mg for 5 days each", () => {
  let prescription: ClinicalDocument;

  beforeEach(async () => {
    prescription = await patient.prescribeItems(TAPER);
    patient.setDate("2027-03-07");
  });

  test.each([
    ["2027-03-05", "40 mg"],
    ["2027-03-06", "20 mg"],
    ["2027-03-15", "10 mg"],
  ])("is one 15-day course, which on %s shows %s", async (today, strength) => {
    patient.setDate(today);
    const course = { strength, startDate: "2027-03-01", endDate: "2027-03-15" };
    expect((await patient.getMedicines()).current).toMatchObject([
      { ...course, courses: [course] },
    ]);
  });

  test("prints as one medicine", () => {
    const details = [
      "First: 40 mg, Tablet · 1 tablet · Once a day · For 5 days",
      "Then: 20 mg, Tablet · 1 tablet · Once a day · For 5 days",
      "Then: 10 mg, Tablet · 1 tablet · Once a day · For 5 days",
      "Route: Oral",
    ];
    expect(prescription.printout?.blocks).toMatchObject([
      { items: [{ text: "Prednisone", details }] },
    ]);
  });

  test("has every step in the PDF export", async () => {
    expect(await getExportHtml()).toMatch(/40 mg tablet.*for 5 days; then 20 mg.*; then 10 mg/);
  });

  test("has a FHIR statement for each step", async () => {
    expect(await listResources("MedicationStatement")).toMatchObject([
      { status: "completed", effectivePeriod: { start: "2027-03-01", end: "2027-03-05" } },
      { status: "active", effectivePeriod: { start: "2027-03-06", end: "2027-03-10" } },
      { status: "intended", effectivePeriod: { start: "2027-03-11", end: "2027-03-15" } },
    ]);
  });

  test("loses its remaining steps when any step is stopped", async () => {
    await patient.postAction(prescription, { courseId: prescription.prescriptionItems[1]?.id });
    expect(await listResources("MedicationStatement")).toMatchObject([
      { status: "completed" },
      { status: "stopped", effectivePeriod: { end: "2027-03-07" } },
      { status: "not-taken" },
    ]);
  });

  test("gives a valid bundle with a reaction", async () => {
    await patient.postAction(prescription, {
      reason: "adverse-reaction",
      reactionGrade: "serious",
    });
    const { messages } = new Fhir().validate(await getBundle(), { errorOnUnexpected: true });
    expect(messages.filter((message) => message.severity !== "info")).toEqual([]);
  });
});

test.each([
  ["0.followsPrevious", [SECOND_STEP]],
  ["1.followsPrevious", [{ ...FIRST_STEP, drugName: "Amoxicillin" }, SECOND_STEP]],
  ["0.durationDays", [{ ...FIRST_STEP, durationDays: null }, SECOND_STEP]],
  ["0.durationDays", [{ ...FIRST_STEP, continuousUse: true }, SECOND_STEP]],
  ["0.durationDays", [{ ...FIRST_STEP, durationDays: 2_000_000_000 }, SECOND_STEP]],
  ["1.startDate", [FIRST_STEP, { ...SECOND_STEP, startDate: "2027-03-20" }]],
  ["0.startDate", [{ ...FIRST_STEP, startDate: "2027-02-28" }]],
  ["0.startDate", [{ ...FIRST_STEP, startDate: "2028-03-02" }]],
])("issue refuses an impossible schedule at %s (case %#)", async (path, items) => {
  const { body } = await requestIssue(patient.account, (await patient.draftItems(items)).id);
  expect(Object.keys(body.fields ?? {})).toEqual([`prescriptionItems.${path}`]);
});

describe("a dose that starts in 14 days", () => {
  let prescription: ClinicalDocument;

  beforeEach(async () => {
    await patient.prescribeItems([LOSARTAN_50]);
    prescription = await patient.prescribeItems([{ ...LATER_DOSE, relationToCurrent: "replaces" }]);
  });

  test("is upcoming, and what it replaces runs until then", async () => {
    expect(await patient.getMedicines()).toMatchObject({
      current: [{ strength: "50 mg", endDate: "2027-03-14" }],
      upcoming: [LATER_DOSE],
    });
  });

  test("takes over on its day", async () => {
    patient.setDate("2027-03-15");
    expect(await patient.getMedicines()).toMatchObject({
      current: [{ courses: [LATER_DOSE] }],
      upcoming: [],
    });
  });

  test("prints its start", () => {
    expect(JSON.stringify(prescription.printout)).toContain("Start on 15 March 2027");
  });

  test("is upcoming in the PDF export", async () => {
    expect(await getExportHtml()).toMatch(
      /Upcoming medicines.*Losartan 100 mg.*From 15 March 2027/,
    );
  });

  test("keeps its delay in a duplicate", async () => {
    patient.setDate("2027-06-01");
    expect(
      await patient.account.post(`/documents/${prescription.id}/duplicate`, { id: randomUUID() }),
    ).toMatchObject({
      prescriptionItems: [{ startDate: "2027-06-15" }],
    });
  });

  test("prints its start in a correction made after it began", async () => {
    patient.setDate("2027-03-20");
    const { printout } = await patient.prescribeItems([LATER_DOSE], {
      replacesId: prescription.id,
    });
    expect(JSON.stringify(printout)).toContain("Start on 15 March 2027");
  });

  test("keeps its start in a correction made after it began", async () => {
    patient.setDate("2027-03-20");
    await patient.prescribeItems([{ ...LATER_DOSE, quantity: "30" }], {
      replacesId: prescription.id,
    });
    expect((await patient.getMedicines()).current).toMatchObject([
      { ...LATER_DOSE, quantity: "30" },
    ]);
  });
});

test("a template keeps a later start as a delay", async () => {
  const template = await patient.account.post<Template>("/templates", {
    id: randomUUID(),
    type: "prescription",
    name: "Step up",
    body: { prescriptionItems: [LATER_DOSE] },
  });
  expect(template.body.prescriptionItems).toMatchObject([{ startDate: null, startDelayDays: 14 }]);
});

test("a protocol counts the delay from the day that it is applied", async () => {
  const id = randomUUID();
  await patient.account.post("/protocols", {
    id,
    name: "Step up",
    indication: "Hypertension",
    prescriptionItems: [LATER_DOSE],
  });
  patient.setDate("2027-06-01");
  const { documents } = await patient.account.post<DocumentBatch>(`/protocols/${id}/apply`, {
    patientId: patient.id,
  });
  expect(documents).toMatchObject([{ prescriptionItems: [{ startDate: "2027-06-15" }] }]);
});

test.each([
  ["Every 6 hours", "1 tablet · Every 6 hours, as needed"],
  ["As needed", "1 tablet · As needed"],
])("as needed beside the frequency %s prints once", async (frequency, line) => {
  const { printout } = await patient.prescribeItems([
    { drugName: "Paracetamol", frequency, asNeeded: true },
  ]);
  expect(printout?.blocks).toMatchObject([{ items: [{ details: [line, "Route: Oral"] }] }]);
});

test("a cancelled prescription is a stopped request in FHIR", async () => {
  const { id } = await patient.prescribeItems([LOSARTAN_50]);
  await patient.account.post(`/documents/${id}/cancel`, { reason: "No longer needed" });
  expect(await listResources("MedicationRequest")).toMatchObject([{ status: "stopped" }]);
});

test("a corrected prescription is a request entered in error in FHIR", async () => {
  const { id } = await patient.prescribeItems([LOSARTAN_50]);
  await patient.prescribeItems([{ ...LOSARTAN_50, strength: "25 mg" }], { replacesId: id });
  expect(await listResources("MedicationRequest")).toMatchObject([
    { status: "active" },
    { status: "entered-in-error" },
  ]);
});
