import type { Page } from "@playwright/test";
import { createCondition } from "../support/conditionRecords";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";
import { startDocument } from "./support/wizard";

function getSuggestions(page: Page) {
  return page.getByRole("group", { name: "Suggested conditions" }).getByRole("button");
}

test("a condition is added within 4 taps and resolved offline, and then syncs", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await signIn(page, account);
  const historyResponse = page.waitForResponse(/includeOverview/);
  await openPatient(page);
  await (await historyResponse).finished();
  await page.context().setOffline(true);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, "Add condition");
  await page.getByRole("textbox", { name: "Condition or past procedure" }).fill("HAS");
  await getSuggestions(page).first().click();
  await page.getByRole("textbox", { name: "Since" }).fill("2012");
  await pressButton(page, "Save condition");
  expect(await getTapCount()).toBeLessThanOrEqual(4);

  await pressButton(page, "Conditions, Hypertension");
  await pressButton(page, "Hypertension, I10 · since 2012, On this phone");
  await page.getByRole("radio", { name: "Resolved" }).click();
  await pressButton(page, "Save condition");
  await expect(page.getByRole("heading", { name: "Resolved" })).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => account.get(`/patients/${patient.id}/conditions`))
    .toMatchObject({ items: [{ icdCode: "I10", since: "2012", status: "resolved" }] });
});

test("a removed condition leaves the summary, and is marked on the timeline", async ({
  page,
  account,
}) => {
  await createCondition(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);

  await pressButton(page, "Conditions, Hypertension");
  await pressButton(page, "Hypertension");
  await pressButton(page, "Remove as entered by mistake");
  await pressButton(page, "Remove");
  await expect(page.getByText("No conditions recorded")).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: /Hypertension, Entered by mistake/ })).toHaveCount(
    2,
  );
  await expect(page.getByRole("button", { name: /^Conditions/ })).toBeHidden();
});

test("a certificate's ICD field takes the code of an own condition, and of a name", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account);
  await createCondition(account, id, { name: "Depression", icdCode: "F32", isPrivate: true });
  await signIn(page, account);
  await startDocument(page, "Certificate");
  const codeField = page.getByRole("textbox", { name: "ICD code" });

  await codeField.click();
  await pressButton(page, "Depression, F32, In this record, Private");
  await codeField.fill(`${await codeField.inputValue()}, flu`);
  await getSuggestions(page).first().click();

  await expect(codeField).toHaveValue("F32, J11.1");
  await expect(page.getByRole("checkbox", { name: "The patient agreed" })).not.toBeChecked();
});
