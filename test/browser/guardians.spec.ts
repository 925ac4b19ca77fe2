import type { Page } from "@playwright/test";
import { createDraft, createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { drawSignature } from "./support/kindExamples";
import { pressButton, startNewPatient } from "./support/patients";
import {
  getPreview,
  getRecentDocuments,
  openPreview,
  signDocument,
  startDocument,
} from "./support/wizard";

const GUARDIAN = { guardianName: "Rita Albuquerque", guardianRelationship: "Mother" };
const GUARDIAN_CHIP = "Use Rita Albuquerque (Mother)";

function getTextbox(page: Page, name: string) {
  return page.getByRole("textbox", { name });
}

test("the patient form asks for the name that a relationship lacks, and saves both", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await startNewPatient(page, "Téo Teste");
  await getTextbox(page, "Relationship to the patient").fill("Mother");
  await pressButton(page, "Save patient");
  await expect(page.getByText("Enter the guardian's name, or clear")).toBeVisible();

  await getTextbox(page, "Guardian's name").fill("Rita Albuquerque");
  await pressButton(page, "Save patient");

  await expect.poll(() => account.get("/patients")).toMatchObject({ items: [GUARDIAN] });
});

for (const [kindLabel, nameLabel] of [
  ["Informed consent", "Guardian's name"],
  ["Companion declaration", "Companion's name"],
]) {
  test(`${kindLabel} takes the guardian in one tap`, async ({ page, account }) => {
    await createPatient(account, GUARDIAN);
    await signIn(page, account);
    await startDocument(page, kindLabel);

    await pressButton(page, GUARDIAN_CHIP);

    await expect(getTextbox(page, nameLabel)).toHaveValue("Rita Albuquerque");
    await expect(getTextbox(page, "Relationship to the patient")).toHaveValue("Mother");
  });
}

test("a child's guardian accepts a dental plan on the screen", async ({ page, account }) => {
  const patient = await createPatient(account, { ...GUARDIAN, birthDate: "2020-03-01" });
  const rows = [{ teeth: "75", procedure: "Composite restoration", fee: "280" }];
  await createDraft(account, patient.id, { type: "other", kind: "dental-plan", fields: { rows } });
  await signIn(page, account);
  await getRecentDocuments(page).click();

  await getTextbox(page, "Payment terms").fill("Two instalments by Pix");
  await pressButton(page, GUARDIAN_CHIP);
  await pressButton(page, "Sign on the screen");
  await drawSignature(page);
  await pressButton(page, "Accept signature");
  await openPreview(page);
  await expect(getPreview(page)).toContainText(/Two instalments by Pix.*Rita Albuquerque/s);
  await signDocument(page, account.pin);

  expect(await account.get("/documents")).toMatchObject({
    items: [{ summary: expect.stringContaining("Accepted on the screen") }],
  });
});
