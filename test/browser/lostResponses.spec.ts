import type { Page } from "@playwright/test";
import { loseNextResponse } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { getStoredMedicines, openMedicines, signInWithPrescription } from "./support/medicines";
import { pressButton } from "./support/patients";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };

let patientId: string;

test.beforeEach(async ({ page, account }) => {
  patientId = await signInWithPrescription(page, account, [LOSARTAN]);
  await openMedicines(page);
});

async function saveAndLoseResponse(page: Page, buttonName: string) {
  await loseNextResponse(page, "**/medications/*");
  await pressButton(page, buttonName);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
}

test("an outside medicine corrected after a lost response is stored as corrected", async ({
  page,
  account,
}) => {
  const strengthField = page.getByRole("textbox", { name: "Strength" });
  await pressButton(page, "Add a medicine prescribed elsewhere");
  await page.getByLabel("Drug name", { exact: true }).fill("Warfarin");
  await page.getByRole("checkbox", { name: "Continuous use" }).click();
  await strengthField.fill("50 mg");
  await saveAndLoseResponse(page, "Save medicine");

  await strengthField.fill("5 mg");
  await pressButton(page, "Save medicine");
  await expect(page.getByText("Already recorded as: Warfarin 50 mg")).toBeVisible();
  await pressButton(page, "Replace it with this");

  await expect
    .poll(async () => (await getStoredMedicines(account, patientId)).current)
    .toMatchObject([LOSARTAN, { drugName: "Warfarin", strength: "5 mg", earlierCourses: [] }]);
});

test("a stop's reason corrected after a lost response is stored as corrected", async ({
  page,
  account,
}) => {
  await pressButton(page, /^Stop Losartan/);
  await page.getByRole("radio", { name: "Not effective" }).click();
  await saveAndLoseResponse(page, "Stop medicine");

  await page.getByRole("radio", { name: "No longer needed" }).click();
  await pressButton(page, "Stop medicine");
  await expect(page.getByText(/^Already stopped.*Not effective/)).toBeVisible();
  await pressButton(page, "Replace it with this");

  await expect
    .poll(async () => (await getStoredMedicines(account, patientId)).past)
    .toMatchObject([{ stopReason: "no-longer-needed" }]);
});
