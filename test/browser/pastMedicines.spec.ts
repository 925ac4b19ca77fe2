import type { Page } from "@playwright/test";
import type { Patient } from "@rubrica/clinical/patients";
import { loseNextResponse } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import {
  getRegion,
  getStoredMedicines,
  openMedicines,
  signInWithPrescription,
} from "./support/medicines";
import { pressButton } from "./support/patients";

const LOSARTAN = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const SERIOUS_REACTION = ["Adverse reaction", "Serious or allergic"];

let patientId: string;

async function fillForm(page: Page, end: string, optionNames: string[]): Promise<void> {
  await page.getByLabel("Drug name", { exact: true }).fill("Enalapril");
  await page.getByRole("textbox", { name: "Started (optional)" }).fill("2019");
  await page.getByRole("textbox", { name: "Stopped" }).fill(end);
  for (const name of optionNames) await page.getByRole("radio", { name }).click();
}

test.beforeEach(async ({ page, account }) => {
  patientId = await signInWithPrescription(page, account, [LOSARTAN]);
  await openMedicines(page);
  await pressButton(page, "Add a past medicine");
});

test("one form lists a past medicine with its dates and why it stopped", async ({ page }) => {
  await fillForm(page, "3/2021", ["Not effective"]);
  await pressButton(page, "Save medicine");

  await expect(getRegion(page, "Past medicines")).toContainText("2019 to Mar 2021 · Not effective");
});

test("a stop before the start is refused beside its field", async ({ page }) => {
  await fillForm(page, "2018", ["Not effective"]);
  await pressButton(page, "Save medicine");

  await expect(page.getByText("It cannot stop before it started.")).toBeVisible();
});

test("a reaction can add the drug to the allergies", async ({ page, account }) => {
  await fillForm(page, "2021", SERIOUS_REACTION);
  await page.getByRole("checkbox", { name: "Add to allergies" }).click();
  await pressButton(page, "Save medicine");

  await expect(getRegion(page, "Adverse reactions")).toContainText("Enalapril2021");
  await expect
    .poll(async () => (await account.get<Patient>(`/patients/${patientId}`)).allergies)
    .toEqual(["Enalapril"]);
});

test("a date corrected after a lost response leaves one reaction", async ({ page, account }) => {
  await fillForm(page, "2021", SERIOUS_REACTION);
  await loseNextResponse(page, "**/medications/past");
  await pressButton(page, "Save medicine");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.getByRole("textbox", { name: "Stopped" }).fill("2022");
  await pressButton(page, "Save medicine");
  await pressButton(page, "Replace it with this");

  await expect
    .poll(() => getStoredMedicines(account, patientId))
    .toMatchObject({ past: [{ earlierCourses: [] }], reactions: [{ recalledDate: "2022" }] });
});

test("a past medicine can be removed", async ({ page }) => {
  await fillForm(page, "2021", ["Not effective"]);
  await pressButton(page, "Save medicine");
  await pressButton(page, "Options for Enalapril");
  await pressButton(page, "Remove Enalapril");
  await pressButton(page, "Remove");

  await expect(page.getByText("Enalapril removed")).toBeVisible();
  await expect(getRegion(page, "Past medicines")).toBeHidden();
});
