import { expect, test } from "vitest";
import {
  buildPrescriptionBody,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

test.each([
  ["its text", { bodyText: "Takes {{ Patient.Medicines }}." }],
  [
    "a section",
    {
      fields: { sections: [{ heading: "Takes", style: "bullets", text: "{{patient.medicines}}" }] },
    },
  ],
])("a letter prints the current medicines for a merge field in %s", async (_location, content) => {
  const account = await createAccount(server);
  const patient = await createPatient(account);
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Losartan", continuousUse: true }),
  );

  const letter = await issueDocument(account, patient.id, { ...LETTER_BODY, ...content });

  expect(JSON.stringify(letter.printout)).toContain("Losartan");
});
