import type { Bundle, Observation } from "@medplum/fhirtypes";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { beforeAll, expect, test } from "vitest";
import { recordValues, strikeValue } from "../support/measurementRecords";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const UCUM_SYSTEM = "http://unitsofmeasure.org";

const server = setUpTestServer();
let bundle: Bundle;
let html: string;

beforeAll(async () => {
  const account = await createAccount(server);
  const { id } = await createPatient(account);
  const entry = await recordValues(account, id, {
    ferritin: "987,65",
    "blood-pressure": "13x8",
    weight: "72",
    height: "1,72",
    tsh: "<0,01",
  });
  await strikeValue(account, id, entry.id, 0);
  const wrongEntry = await recordValues(account, id, { psa: "876,54" });
  await strikeValue(account, id, wrongEntry.id, 0);
  await recordValues(account, id, {}, { values: [{ code: "Cintura", value: "88", unit: "cm" }] });

  bundle = await account.get(`/patients/${id}/fhir`);
  ({ html } = await account.get<PdfSource>(`/patients/${id}/export`));
});

function findObservation(name: string): Observation | undefined {
  return bundle.entry
    ?.map(({ resource }) => resource)
    .filter((resource) => resource?.resourceType === "Observation")
    .find(({ code }) => code.text === name);
}

test("a weight is an Observation with LOINC and UCUM codes", () => {
  expect(findObservation("Weight")).toMatchObject({
    status: "final",
    category: [{ coding: [{ code: "vital-signs" }] }],
    code: { coding: [{ system: "http://loinc.org", code: "29463-7" }] },
    effectiveDateTime: "2025-03-10",
    valueQuantity: { value: 72, system: UCUM_SYSTEM, code: "kg" },
  });
});

test("a blood pressure has a systolic and a diastolic component", () => {
  expect(findObservation("Blood pressure")).toMatchObject({
    code: { coding: [{ code: "85354-9" }] },
    component: [
      { code: { coding: [{ code: "8480-6" }] }, valueQuantity: { value: 130, code: "mm[Hg]" } },
      { code: { coding: [{ code: "8462-4" }] }, valueQuantity: { value: 80, code: "mm[Hg]" } },
    ],
  });
});

test("a result keeps its comparator", () => {
  expect(findObservation("TSH")?.valueQuantity).toMatchObject({ comparator: "<", value: 0.01 });
});

test("a BMI refers to its weight and height", () => {
  expect(findObservation("BMI")).toMatchObject({
    valueQuantity: { value: 24.3, code: "kg/m2" },
    derivedFrom: ["Weight", "Height"].map((name) => ({
      reference: `Observation/${findObservation(name)?.id}`,
    })),
  });
});

test("a custom measurement claims no code", () => {
  const { code, valueQuantity } = findObservation("Cintura")!;
  expect([code, valueQuantity]).toEqual([{ text: "Cintura" }, { value: 88, unit: "cm" }]);
});

test("the PDF prints the values that stand", () => {
  expect(html).toContain("Blood pressure 130/80 mmHg; Weight 72 kg; Height 172 cm; TSH &lt;0.01");
});

test("neither export holds a struck value", () => {
  expect(html + JSON.stringify(bundle)).not.toMatch(/987\.65|876\.54|Ferritin|Total PSA/);
});
