import type { DocumentKind, FieldValues, Suggestions } from "@rubrica/clinical/generalDocuments";
import { expect, test } from "vitest";
import { createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const NO_SUGGESTIONS: Suggestions = {
  kinds: [],
  values: { specialties: [], colleagues: [], insurers: [], procedures: [] },
  examNames: [],
};
const REFERRAL_FIELDS = {
  specialty: "Cardiology",
  recipient: "Dr Paulo Nunes",
  question: "Please see.",
};

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

function issueKind(kind: DocumentKind, fields: FieldValues) {
  return issueDocument(account, patient.id, { type: "other", kind, fields });
}

test("lists the most used kind first", async () => {
  await issueKind("referral", REFERRAL_FIELDS);
  await issueKind("referral", REFERRAL_FIELDS);
  await issueDocument(account, patient.id);
  expect((await account.get<Suggestions>("/suggestions")).kinds).toEqual(["referral", "letter"]);
});

test("offers an earlier recipient once, however it was spaced", async () => {
  await issueKind("referral", REFERRAL_FIELDS);
  await issueKind("referral-reply", { recipient: " Dr  Paulo Nunes", findings: "Normal." });
  const { values } = await account.get<Suggestions>("/suggestions");
  expect(values).toMatchObject({ specialties: ["Cardiology"], colleagues: ["Dr Paulo Nunes"] });
});

test("offers no procedure that names a tooth or the patient", async () => {
  const procedures = ["Scaling", "Crown on 36", "Ana's splint", "Splint for {{patient.name}}"];
  await issueKind("dental-plan", {
    rows: procedures.map((procedure) => ({ procedure, fee: "100" })),
  });
  expect((await account.get<Suggestions>("/suggestions")).values.procedures).toEqual(["Scaling"]);
});

test("ignores drafts and cancelled documents", async () => {
  await createDraft(account, patient.id);
  const { id } = await issueKind("referral", REFERRAL_FIELDS);
  await account.post(`/documents/${id}/cancel`, { reason: "Wrong colleague" });
  expect(await account.get("/suggestions")).toEqual(NO_SUGGESTIONS);
});

test("offers nothing from another professional's documents", async () => {
  await issueKind("referral", REFERRAL_FIELDS);
  const otherAccount = await createAccount(server);
  expect(await otherAccount.get("/suggestions")).toEqual(NO_SUGGESTIONS);
});
