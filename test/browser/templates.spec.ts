import type { Page } from "@playwright/test";
import { createPatient } from "../support/records";
import { createTemplate } from "../support/templateRecords";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { loseNextResponse } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { addMedicine, getMedicineCard } from "./support/prescriptions";
import { goBack, signInAndStartDocument, startDocument } from "./support/wizard";

async function saveTemplate(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Template name" }).fill(name);
  await page.getByRole("button", { name: "Save template" }).click();
}

test("acceptance check 6: Template reuse", async ({ page, account }) => {
  const drugNames = ["Paracetamol", "Amoxicillin", "Loratadine"];
  await createPatient(account);
  await signIn(page, account);

  await page.getByRole("button", { name: "Templates" }).click();
  await expect(page.getByText("No templates of your own yet")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "New template" }).click();
  await page.getByRole("button", { name: "Prescription", exact: true }).click();
  for (const drugName of drugNames) await addMedicine(page, drugName);
  await expectAccessible(page);
  await saveTemplate(page, "Sinusitis");
  await expect(page.getByRole("button", { name: /^Sinusitis/ })).toBeVisible();
  await goBack(page);

  await startDocument(page, "Prescription");
  await page.getByRole("button", { name: "Start from Sinusitis" }).click();

  for (const [index, drugName] of drugNames.entries()) {
    await expect(getMedicineCard(page, index + 1)).toContainText(drugName);
  }
});

test("starting from a template asks before it replaces typed text", async ({ page, account }) => {
  await Promise.all([createPatient(account), createTemplate(account)]);
  await signIn(page, account);
  await startDocument(page, "Letter");
  const titleField = page.getByRole("textbox", { name: "Title" });
  await titleField.fill("My own title");

  await page.getByRole("button", { name: "Start from Follow-up" }).click();
  await page.getByRole("button", { name: "Keep mine" }).click();
  await expect(titleField).toHaveValue("My own title");

  await page.getByRole("button", { name: "Start from Follow-up" }).click();
  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await expect(titleField).toHaveValue("Follow-up letter");
});

test("a draft saved as a template holds a merge field in place of the patient's name", async ({
  page,
  account,
}) => {
  await signInAndStartDocument(page, account, "Letter");
  await page.getByRole("textbox", { name: "Title" }).fill("Results for Ana Teste");

  await page.getByRole("button", { name: "Draft options" }).click();
  await page.getByRole("button", { name: "Save as template" }).click();
  await saveTemplate(page, "Results");

  await expect(page.getByText("Template saved")).toBeVisible();
  expect(await account.get("/templates")).toMatchObject({
    items: [{ body: { title: "Results for {{patient.name}}" } }],
  });
});

test("a save repeated after a lost response leaves one template, with the latest name", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await page.getByRole("button", { name: "Templates" }).click();
  await expect(page.getByText("No templates of your own yet")).toBeVisible();
  await page.getByRole("button", { name: "Patient under my care" }).click();
  await loseNextResponse(page, "**/templates");
  await saveTemplate(page, "First name");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await saveTemplate(page, "Second name");

  await expect(page.getByText("Template saved")).toBeVisible();
  expect(await account.get("/templates")).toMatchObject({ items: [{ name: "Second name" }] });
});

test("a deleted template leaves the list", async ({ page, account }) => {
  await createTemplate(account);
  await signIn(page, account);
  await page.getByRole("button", { name: "Templates" }).click();
  await page.getByRole("button", { name: /^Follow-up/ }).click();

  await page.getByRole("button", { name: "Delete template" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("No templates of your own yet")).toBeVisible();
});
