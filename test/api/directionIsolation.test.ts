import type { Patient } from "@rubrica/clinical/patients";
import type { PdfSource } from "@rubrica/clinical/printouts";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const DRUG_NAME = "أموكسيسيلين";
const DOSE = "2 حبة";
const ALLERGY = "بنسلين";

const server = setUpTestServer();

let account: TestAccount;
let patient: Patient;

beforeAll(async () => {
  const patientFields = { name: "محمد علي", allergies: [ALLERGY, "latex"] };
  account = await createAccount(server);
  patient = await createPatient(account, patientFields);
  const item = { drugName: DRUG_NAME, strength: "500 mg", dose: DOSE, continuousUse: true };
  await issueDocument(account, patient.id, buildPrescriptionBody(item));
  await issueDocument(account, patient.id, {
    type: "other",
    title: "For {{patient.name}}",
    bodyText: `A line from the history: \u2068${DRUG_NAME}\u2069 500 mg`,
  });
});

test("a letter isolates a medicine's name and its dose", async () => {
  const body = { type: "other", title: "Medicines", bodyText: "{{patient.medicines}}" };
  const { printout } = await issueDocument(account, patient.id, body);
  expect(printout?.blocks).toMatchObject([
    { text: expect.stringContaining(`\u2068${DRUG_NAME}\u2069 500 mg: \u2068${DOSE}\u2069, oral`) },
  ]);
});

test("the record PDF isolates each allergy", async () => {
  const { html } = await account.get<PdfSource>(`/patients/${patient.id}/export`);
  expect(html).toContain(`\u2068${ALLERGY}\u2069, latex`);
});

test.each(["history", "medications", "fhir"])("the %s reply has no isolates", async (resource) => {
  const replyText = JSON.stringify(await account.get(`/patients/${patient.id}/${resource}`));
  expect(replyText).toContain(DRUG_NAME);
  expect(replyText).not.toMatch(/[\u2068\u2069]/);
});
