import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createPatient } from "../support/records";
import { createProtocol } from "../support/templateRecords";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { loseNextResponse } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { addMedicine } from "./support/prescriptions";
import { goBack, openPreview } from "./support/wizard";

async function applyProtocol(page: Page, protocolName: string): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
  await page.getByRole("button", { name: "Ana Teste" }).click();
  await page.getByRole("button", { name: "Apply protocol" }).click();
  await page.getByRole("button", { name: protocolName }).click();
}

test("acceptance check 7: Protocol", async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  await page.getByRole("button", { name: "Protocols" }).click();
  await page.getByRole("button", { name: "New protocol" }).click();
  await page.getByRole("textbox", { name: "Protocol name" }).fill("Cystitis");
  await page.getByRole("textbox", { name: "Indication" }).fill("Uncomplicated UTI");
  await addMedicine(page, "Nitrofurantoin");
  for (const examName of ["Urinalysis", "Urine culture"]) {
    await page.getByRole("button", { name: "Add exam" }).click();
    await page.getByRole("textbox", { name: "Exam name" }).last().fill(examName);
  }
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save protocol" }).click();
  await expect(page.getByRole("button", { name: /Cystitis.*1 medicine, 2 exams/ })).toBeVisible();
  await expectAccessible(page);
  await goBack(page);

  await applyProtocol(page, "Cystitis");

  await expect(page.getByRole("heading", { name: "Sign together" })).toBeVisible();
  expect(await account.get("/documents?status=draft&type=prescription")).toMatchObject({
    items: [{ summary: "Nitrofurantoin" }],
  });
  expect(await account.get("/documents?status=draft&type=exam")).toMatchObject({
    items: [{ summary: "Urinalysis, Urine culture" }],
  });
});

async function openToothBlank(page: Page, account: TestAccount): Promise<void> {
  await createPatient(account);
  await createProtocol(account, {
    name: "Extraction",
    prescriptionItems: [],
    examItems: [],
    templateIds: ["extraction-aftercare"],
  });
  await signIn(page, account);

  await applyProtocol(page, "Extraction");
}

test("a protocol of one document asks for its blank, then opens the draft", async ({
  page,
  account,
}) => {
  await openToothBlank(page, account);
  await page.getByRole("textbox", { name: "Tooth" }).fill("48");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Create draft" }).click();
  await openPreview(page);

  await expect(page.getByRole("region", { name: "Preview" })).toContainText(/tooth 48/i);
});

test("a blank corrected after a lost response reaches the draft", async ({ page, account }) => {
  await openToothBlank(page, account);
  await loseNextResponse(page, "**/apply");
  await page.getByRole("textbox", { name: "Tooth" }).fill("48");
  await page.getByRole("button", { name: "Create draft" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.getByRole("textbox", { name: "Tooth" }).fill("38");
  await page.getByRole("button", { name: "Retry" }).click();
  await openPreview(page);

  await expect(page.getByRole("region", { name: "Preview" })).toContainText(/tooth 38/i);
});
