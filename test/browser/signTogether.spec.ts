import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createDraft, createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { enterPin, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getPatientRow } from "./support/patients";
import { getPreview, listStoredDocuments, sendDocument, signDocument } from "./support/wizard";

let warfarinDraft: ClinicalDocument;

async function listStatuses(account: TestAccount) {
  const documents = await listStoredDocuments(account);
  return documents.map(({ type, status }) => `${type} ${status}`).sort();
}

test.beforeEach(async ({ page, account }) => {
  const patient = await createPatient(account);
  warfarinDraft = await createDraft(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Warfarin" }),
  );
  await createDraft(account, patient.id);
  await createDraft(account, patient.id, { type: "exam", examItems: [{ examName: "" }] });
  await signIn(page, account);
  await page.getByRole("textbox", { name: "Search patients" }).fill("Ana");
  await getPatientRow(page, "Ana Teste").click();
});

test("an incomplete draft is finished in place, and all are signed and sent once", async ({
  page,
  account,
}) => {
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await expect(page.getByText("Finish or untick each incomplete draft.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Issue 3 documents" })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Edit Exam request" }).click();
  await page.getByRole("textbox", { name: "Exam name" }).fill("INR");
  await page.getByRole("button", { name: "Done" }).click();
  await signDocument(page, account.pin);
  await expectAccessible(page);
  await sendDocument(page);

  await expect
    .poll(() => listStatuses(account))
    .toEqual(["exam sent", "other sent", "prescription sent"]);
});

test("an unticked draft stays a draft", async ({ page, account }) => {
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await page.getByRole("checkbox", { name: "Exam request" }).click();
  await signDocument(page, account.pin);

  expect(await listStatuses(account)).toEqual([
    "exam draft",
    "other issued",
    "prescription issued",
  ]);
});

test("the phone's own previews cannot be signed", async ({ page }) => {
  await page.route("**/documents/preview?*", (route) => route.abort());
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await page.getByRole("checkbox", { name: "Exam request" }).click();
  await expect(page.getByText("This preview was made on this phone")).toBeVisible();

  await page.getByRole("button", { name: "Issue 2 documents" }).click();

  await expect(page.getByText("Connect to issue and send")).toBeVisible();
  await expect(page.getByText("Sign and issue")).toBeHidden();
});

test("none is issued when one draft changed on another device", async ({ page, account }) => {
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await page.getByRole("checkbox", { name: "Exam request" }).click();
  await page.getByRole("button", { name: "Issue 2 documents" }).click();

  await account.patch(`/documents/${warfarinDraft.id}`, {
    revision: warfarinDraft.revision,
    ...buildPrescriptionBody({ drugName: "Apixaban" }),
  });
  await enterPin(page, account.pin);

  await expect(page.getByText("Nothing was issued")).toBeVisible();
  await expect(getPreview(page).filter({ hasText: "Apixaban" })).toBeVisible();
  expect(await listStatuses(account)).toEqual(["exam draft", "other draft", "prescription draft"]);
});

test("an interaction between two drafts needs a review", async ({ page, account }) => {
  await createDraft(
    account,
    warfarinDraft.patientId,
    buildPrescriptionBody({ drugName: "Ibuprofen" }),
  );
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await page.getByRole("checkbox", { name: "Exam request" }).click();

  await expect(page.getByRole("checkbox", { name: "I have reviewed this alert" })).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Issue 3 documents" })).toBeDisabled();
});
