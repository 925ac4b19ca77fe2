import { randomUUID } from "node:crypto";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { startTapCounter } from "./support/tapCounter";
import {
  getLetterText,
  getPreview,
  getRecentDocuments,
  listStoredDocuments,
  openPreview,
  previewAndIssue,
  sendDocument,
  signDocument,
  startDocument,
} from "./support/wizard";

test("an attendance declaration is sent within 7 taps from Home", async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  const getTapCount = await startTapCounter(page);

  await startDocument(page, "Attendance declaration");
  await page.getByRole("radio", { name: "Morning" }).click();
  await previewAndIssue(page, account.pin);
  await sendDocument(page);

  await expect.poll(() => listStoredDocuments(account)).toMatchObject([{ status: "sent" }]);
  expect(await getTapCount()).toBeLessThanOrEqual(7);
});

test("a referral with medicines and allergies is sent within 9 taps from Home", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account, { allergies: ["penicillin"] });
  await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Losartan", continuousUse: true }),
  );
  await signIn(page, account);
  const getTapCount = await startTapCounter(page);

  await startDocument(page, "Referral");
  await page.getByRole("button", { name: "Cardiology", exact: true }).click();
  await page.getByRole("radio", { name: "Soon" }).click();
  await page.getByRole("textbox", { name: "Question" }).fill("Please assess her blood pressure.");
  await openPreview(page);
  await expect(getPreview(page)).toContainText(/Losartan.*penicillin/s);
  await signDocument(page, account.pin);
  await sendDocument(page);

  await expect
    .poll(() => listStoredDocuments(account))
    .toMatchObject([{ kind: "referral", status: "sent" }, { type: "prescription" }]);
  expect(await getTapCount()).toBeLessThanOrEqual(9);
});

test("a letter is corrected, replaced and sent within 7 taps from Home", async ({
  page,
  account,
}) => {
  const original = await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  const getTapCount = await startTapCounter(page);

  await getRecentDocuments(page).click();
  await page.getByRole("button", { name: "Correct and replace" }).click();
  await getLetterText(page).fill("Please return in three weeks.");
  await openPreview(page);
  await expect(getPreview(page)).toContainText("Issuing this cancels the original");
  await signDocument(page, account.pin);
  await sendDocument(page);

  await expect
    .poll(() => listStoredDocuments(account))
    .toMatchObject([
      { replacesId: original.id, status: "sent" },
      { id: original.id, status: "cancelled" },
    ]);
  expect(await getTapCount()).toBeLessThanOrEqual(7);
});

test("an extraction's three documents are sent from one protocol within 12 taps from Home", async ({
  page,
}) => {
  const dentist = await signUpAccount({ profession: "dentist" });
  await createPatient(dentist);
  await dentist.post("/protocols", {
    id: randomUUID(),
    name: "Simple extraction",
    indication: "Tooth extraction",
    prescriptionItems: [{ drugName: "Ibuprofen", dose: "1 tablet", frequency: "Every 8 hours" }],
    templateIds: ["extraction-aftercare", "attendance"],
  });
  await signIn(page, dentist);
  const getTapCount = await startTapCounter(page);

  await page.getByRole("tab", { name: "Patients" }).click();
  await page.getByRole("button", { name: "Ana Teste" }).click();
  await page.getByRole("button", { name: "Apply protocol" }).click();
  await page.getByRole("button", { name: "Simple extraction" }).click();
  await page.getByRole("textbox", { name: "Tooth" }).fill("36");
  await page.getByRole("button", { name: /^Create/ }).click();
  await page.getByRole("button", { name: "Edit Attendance declaration" }).click();
  await page.getByRole("radio", { name: "Morning" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await signDocument(page, dentist.pin);
  await sendDocument(page);

  await expect
    .poll(() => listStoredDocuments(dentist))
    .toMatchObject([{ status: "sent" }, { status: "sent" }, { status: "sent" }]);
  expect(await getTapCount()).toBeLessThanOrEqual(12);
});
