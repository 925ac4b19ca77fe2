import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";
import { addMedicine, getMedicineCard } from "./support/prescriptions";
import {
  chooseDocumentType,
  getPreview,
  goBack,
  openPreview,
  signDocument,
  skipSending,
} from "./support/wizard";

test("a rash reaches the summary, a referral and the next prescription", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  const amoxicillin = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };
  await issueDocument(account, patient.id, buildPrescriptionBody(amoxicillin));
  await signIn(page, account);
  await openPatient(page);

  await test.step("stop the medicine", async () => {
    await page.getByRole("tab", { name: "Medicines" }).click();
    await pressButton(page, "Stop Amoxicillin 500 mg");
    await page.getByRole("radio", { name: "Adverse reaction" }).click();
    await page.getByRole("radio", { name: "Serious or allergic" }).click();
    await page.getByRole("textbox", { name: "Details" }).fill("rash");
    await pressButton(page, "Stop medicine");

    await expect(page.getByRole("group", { name: "Tried and stopped" })).toContainText(
      "Amoxicillin · Serious or allergic (rash)",
    );
  });

  await test.step("refer from the history", async () => {
    await page.getByRole("tab", { name: "Timeline" }).click();
    await pressButton(page, "Select entries");
    await page.getByRole("checkbox", { name: /^Stopped: Amoxicillin/ }).click();
    await pressButton(page, "Refer");
    await page.getByRole("textbox", { name: "Specialty" }).fill("Allergy");
    await page.getByRole("textbox", { name: "Question" }).fill("Is this a penicillin allergy?");
    await openPreview(page);

    await expect(getPreview(page)).toContainText(/Amoxicillin 500 mg.*Adverse reaction \(rash\)/);
    await signDocument(page, account.pin);
    await skipSending(page);
    await goBack(page);
    await expectAccessible(page);
  });

  await test.step("prescribe a brand with the same ingredient", async () => {
    await pressButton(page, "New document");
    await chooseDocumentType(page, "Prescription");
    await addMedicine(page, "Clavulin");

    await expect(getMedicineCard(page, 1)).toContainText(/Major alert: adverse reaction.*rash/);
  });
});
