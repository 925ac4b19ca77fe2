import { expect, test } from "vitest";
import { buildCertificateBody } from "../support/documentRequests";
import { issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const TODAY = "2027-02-05";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

test.each([
  ["certificate", buildCertificateBody(TODAY, { icdCode: "e119" })],
  ["report", { type: "other", kind: "report", fields: { history: "Stable.", diagnosis: "e119" } }],
])("a %s prints a loosely typed ICD code in its standard form", async (_name, body) => {
  server.setTime(`${TODAY}T12:00:00-03:00`);

  const { printout } = await issueDocument(account, patient.id, {
    ...body,
    diagnosisConsent: true,
  });

  expect(JSON.stringify(printout)).toContain("E11.9");
});
