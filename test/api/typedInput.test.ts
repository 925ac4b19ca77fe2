import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createPatient } from "../support/records";
import { setUpAccount } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);

test("a draft takes null for each optional field", async () => {
  const patient = await createPatient(account);

  const draft = await account.post("/documents", {
    id: randomUUID(),
    patientId: patient.id,
    type: "other",
    kind: null,
    fields: null,
    blankValues: null,
    replacesId: null,
    prescriptionItems: null,
    examItems: null,
    icdCode: null,
    diagnosisConsent: null,
  });

  expect(draft).toMatchObject({ kind: "letter", fields: {}, diagnosisConsent: false });
});

test('the allergy tag "no known allergies" is stored as none known', async () => {
  const patient = await createPatient(account, { allergies: ["no known allergies"] });

  expect(patient).toMatchObject({ allergies: [], noKnownAllergies: true });
});

test("a tax ID typed with its label is found as a duplicate", async () => {
  await createPatient(account, { taxId: "CPF 529.982.247-25" });

  await expect(createPatient(account, { taxId: "52998224725" })).rejects.toThrow("returned 409");
});

test("a pasted e-mail address loses its invisible characters", async () => {
  const patient = await createPatient(account, { email: "\u202aana@example.test\u202c" });

  expect(patient.email).toBe("ana@example.test");
});

test("a name of only invisible characters is refused", async () => {
  await expect(createPatient(account, { name: "\u200b" })).rejects.toThrow("patient's name");
});

test("empty query values are omitted filters", async () => {
  const { id } = await createPatient(account);

  const page = await account.get(`/patients/${id}/history?q=&type=&status=&from=&to=&limit=`);

  expect(page).toMatchObject({ items: [], nextCursor: null });
});

test("a call that takes no body accepts a JSON content type without one", async () => {
  const otherAccount = await createAccount(server);
  const headers = { "content-type": "application/json" };

  const response = await otherAccount.request("POST", "/auth/signout", undefined, headers);

  expect(response.status).toBe(204);
});
