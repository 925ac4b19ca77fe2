import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import type { CancellationPreview, ClinicalDocument } from "@rubrica/clinical/documents";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, expect, test } from "vitest";
import { addAcceptLanguage, type TestAccount } from "../support/apiClient";
import { getPreview, requestIssue } from "../support/documentRequests";
import { setUpMedicinePatient } from "../support/medicineRequests";
import { createPatient } from "../support/records";

const LOSARTAN = {
  drugName: "Losartana",
  strength: "50 mg",
  dose: "1 comprimido",
  frequency: "Uma vez ao dia",
  continuousUse: true,
};
const AS_NEEDED_LOSARTAN = {
  ...LOSARTAN,
  asNeeded: true,
  continuousUse: false,
  durationDays: 7,
  relationToCurrent: "replaces",
};

const patient = setUpMedicinePatient();
let portugueseAccount: TestAccount;
let prescription: ClinicalDocument;

beforeEach(async () => {
  portugueseAccount = addAcceptLanguage(patient.account, "pt-BR");
  prescription = await patient.prescribeItems([LOSARTAN]);
  patient.setDate("2027-04-01");
});

async function postInPortuguese(path: string, fields: object): Promise<ErrorBody> {
  const url = `/patients/${patient.id}/medications/${path}`;
  return (await portugueseAccount.request<ErrorBody>("POST", url, fields)).body;
}

function buildStop(fields: object): object {
  const courseId = prescription.prescriptionItems[0]?.id;
  return { id: randomUUID(), type: "stop", reason: "switched", courseId, ...fields };
}

test("a change that is previewed in Portuguese can be signed in English", async () => {
  const { id } = await patient.draftItems([AS_NEEDED_LOSARTAN]);
  const { fingerprint } = await getPreview(portugueseAccount, id);

  expect((await requestIssue(patient.account, id, { fingerprint })).body.status).toBe("issued");
});

test.each([
  [
    "en",
    "Dose changed",
    "Uma vez ao dia → Uma vez ao dia, as needed · 1 comprimido, oral, uma vez ao dia, as needed · ends on 7 Apr 2027",
  ],
  [
    "pt-BR",
    "Dose alterada",
    "Uma vez ao dia → Uma vez ao dia, se necessário · 1 comprimido, oral, uma vez ao dia, se necessário · termina em 07/04/2027",
  ],
])("a change that was signed in Portuguese reads in %s", async (language, label, detail) => {
  const { id } = await patient.draftItems([AS_NEEDED_LOSARTAN]);
  await requestIssue(portugueseAccount, id);
  patient.setDate("2027-04-20");

  const { medicineChanges } = await getPreview(addAcceptLanguage(patient.account, language), id);

  expect(medicineChanges).toMatchObject([{ label, detail }]);
});

test("a draft's changes are worded in Portuguese", async () => {
  const { id } = await patient.draftItems([LOSARTAN]);

  expect((await getPreview(portugueseAccount, id)).medicineChanges).toMatchObject([
    { label: "Renovação" },
  ]);
});

test("a cancellation's changes are worded in Portuguese", async () => {
  const url = `/documents/${prescription.id}/cancellation`;

  expect((await portugueseAccount.get<CancellationPreview>(url)).medicineChanges).toMatchObject([
    { label: "Sai da lista", detail: "1 comprimido, oral, uma vez ao dia · uso contínuo" },
  ]);
});

test("the list's allergy flags are worded in Portuguese", async () => {
  const { id } = await createPatient(patient.account, { allergies: ["losartana"] });

  const { current } = await portugueseAccount.post<MedicineList>(
    `/patients/${id}/medications/outside`,
    { ...LOSARTAN, id: randomUUID() },
  );

  expect(current[0]?.allergyAlerts).toEqual([
    { severity: "major", message: expect.stringContaining("Alergia registrada") },
  ]);
});

test("a refused stop date is explained in Portuguese", async () => {
  const { fields } = await postInPortuguese("actions", buildStop({ date: "2027-02-01" }));

  expect(fields).toEqual({
    date: "Este tratamento começou em 01/03/2027. Escolha esse dia ou um posterior.",
  });
});

test("a reused stop id names the stored stop in Portuguese", async () => {
  const id = randomUUID();
  await patient.postAction(prescription, { id });

  const { message } = await postInPortuguese("actions", buildStop({ id }));

  expect(message).toBe("Uso já suspenso em 01/04/2027: Sem eficácia.");
});

test("a reused outside medicine's id names the stored medicine in Portuguese", async () => {
  const medicine = { ...AS_NEEDED_LOSARTAN, id: randomUUID() };
  await patient.recordOutside(medicine);

  const { message } = await postInPortuguese("outside", { ...medicine, strength: "25 mg" });

  expect(message).toBe(
    "Medicamento já registrado como: Losartana 50 mg, 1 comprimido, Uma vez ao dia, se necessário.",
  );
});
