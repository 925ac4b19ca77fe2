import type { Page } from "@playwright/test";
import { getSeriesValues, recordValues } from "../support/measurementRecords";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name });
}

function getLatestValues(page: Page) {
  return page.getByRole("group", { name: "Latest values" });
}

test("values typed offline count at once, and then sync", async ({ page, account }) => {
  const patient = await createPatient(account);
  await recordValues(account, patient.id, { height: "172", hba1c: "9,1" });
  await signIn(page, account);
  await openPatient(page);
  const seriesResponse = page.waitForResponse(/\/measurements$/);
  await page.getByRole("tab", { name: "Results" }).click();
  await (await seriesResponse).finished();
  await page.getByRole("tab", { name: "Timeline" }).click();
  await page.context().setOffline(true);

  await pressButton(page, "Add values");
  await expect(page.getByText("9.1 on 10 Mar 2025")).toBeVisible();
  await expect(getField(page, "HbA1c")).toBeEmpty();
  await getField(page, "HbA1c").fill("7,2");
  await getField(page, "Weight").fill("72 kg");
  await pressButton(page, "Other value");
  await getField(page, "Find a value").fill("ferr");
  await pressButton(page, "Ferritin");
  await expect(getField(page, "Ferritin")).toBeFocused();
  await page.keyboard.type("3.250");
  await pressButton(page, "3 250 ng/mL");
  await pressButton(page, "Other value");
  await getField(page, "Find a value").fill("Waist");
  await pressButton(page, "Not listed");
  await getField(page, "Unit").fill("cm");
  await pressButton(page, "Add");
  await getField(page, "Waist").fill("88,5");
  await pressButton(page, "Save values");

  await expect(getLatestValues(page)).toContainText("7.2");
  await pressButton(page, /^Measurements and results, .*On this phone/);
  await expect(page.getByText("24.3 kg/m²")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => getSeriesValues(account, patient.id))
    .toMatchObject({ hba1c: [9.1, 7.2], bmi: [24.3], ferritin: [3250], "waist [cm]": [88.5] });
});

test("a struck value leaves the latest values, and stays on the timeline", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await recordValues(account, patient.id, { "blood-pressure": "13x8", weight: "27" });
  await signIn(page, account);
  await openPatient(page);

  await pressButton(page, /^Measurements, 10 Mar 2025/);
  await pressButton(page, "Strike out Weight 27 kg");
  await pressButton(page, "Strike out");
  await expect(page.getByText(/^Struck out on/)).toBeVisible();
  await pressButton(page, "Back");

  await expect(getLatestValues(page).getByRole("button")).toHaveText([/130\/80/]);
  await expect(page.getByRole("article")).toContainText("Weight 27 kg (struck out)");
});
