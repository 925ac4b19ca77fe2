import type { Bundle } from "@medplum/fhirtypes";
import { createTemplateReview } from "@rubrica/clinical/templates";
import { expect, test } from "vitest";
import { createPatient } from "../support/records";
import { setUpAccount } from "../support/setUpRecords";
import { parseBody, REVIEW_CONTEXT } from "../support/templateReviews";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);

const GUARDIAN = { guardianName: "Rita Albuquerque", guardianRelationship: "Mother" };

async function patchGuardedPatient(changes: object) {
  const { id, revision } = await createPatient(account, GUARDIAN);
  return account.patch(`/patients/${id}`, { revision, ...changes });
}

test("an edit of another field keeps the guardian", async () => {
  expect(await patchGuardedPatient({ notes: "Shy" })).toMatchObject(GUARDIAN);
});

test("the relationship can be edited alone", async () => {
  expect(await patchGuardedPatient({ guardianRelationship: "Aunt" })).toMatchObject({
    guardianName: GUARDIAN.guardianName,
    guardianRelationship: "Aunt",
  });
});

test("clearing the guardian's name clears the relationship", async () => {
  expect(await patchGuardedPatient({ guardianName: " " })).toMatchObject({
    guardianName: null,
    guardianRelationship: null,
  });
});

test("a relationship with no name is refused", async () => {
  const { id, revision } = await createPatient(account);

  const changes = { revision, guardianRelationship: "Mother" };
  const { status, body } = await account.request("PATCH", `/patients/${id}`, changes);

  expect(status).toBe(422);
  expect(body.fields).toHaveProperty("guardianName");
});

test("the FHIR Patient has the guardian as a contact", async () => {
  const { id } = await createPatient(account, GUARDIAN);

  const { entry } = await account.get<Bundle>(`/patients/${id}/fhir`);

  expect(entry!.find(({ resource }) => resource!.id === id)!.resource).toMatchObject({
    contact: [
      {
        name: { text: "Rita Albuquerque" },
        relationship: [{ text: "Guardian" }, { text: "Mother" }],
      },
    ],
  });
});

test("the record PDF names the guardian", async () => {
  const { id } = await createPatient(account, GUARDIAN);

  const { html } = await account.get(`/patients/${id}/export`);

  expect(html).toMatch(/Guardian.*Rita Albuquerque \(Mother\)/);
});

test("a template's review finds the recorded guardian in a text", () => {
  const context = { ...REVIEW_CONTEXT, patient: { ...REVIEW_CONTEXT.patient, ...GUARDIAN } };

  const review = createTemplateReview(
    parseBody({ bodyText: "Explained to Rita Albuquerque." }),
    context,
    "en",
  );

  expect(review.values.flatMap(({ details }) => details)).toMatchObject([
    { text: "Rita Albuquerque" },
  ]);
});
