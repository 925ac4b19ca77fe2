import type { Page } from "@playwright/test";
import { issuePlan, tickRow } from "../support/dentalRecords";
import { createNote } from "../support/historyRecords";
import { createPatient } from "../support/records";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";
import { getPreview, getRecentDocuments, openPreview } from "./support/wizard";

const PLAN_ROWS = [
  { procedure: "Scaling", fee: "220" },
  { procedure: "Root canal", teeth: "36", fee: "1.150,50" },
  { procedure: "Surgical extraction", teeth: "38", fee: "650" },
  { procedure: "Crown", teeth: "36", fee: "1900" },
];

async function createDentalPatient(rows = PLAN_ROWS) {
  const account = await signUpAccount({ profession: "dentist" });
  const patient = await createPatient(account);
  return { account, patient, plan: await issuePlan(account, patient.id, rows) };
}

function getPlanCard(page: Page) {
  return page.getByRole("button", { name: /^Plan of / });
}

async function pressRow(page: Page, procedure: string) {
  await page.getByRole("checkbox", { name: new RegExp(`^${procedure},`) }).click();
}

async function startPlan(page: Page) {
  await openPatient(page);
  await pressButton(page, "New document");
  await page
    .getByRole("button", { name: /^Dental treatment plan/ })
    .first()
    .click();
}

test("three rows of a plan are done in 7 taps", async ({ page }) => {
  const { account, patient } = await createDentalPatient();
  await signIn(page, account);
  await openPatient(page);
  const getTapCount = await startTapCounter(page);

  await getPlanCard(page).click();
  for (const { procedure } of PLAN_ROWS.slice(0, 3)) {
    await pressRow(page, procedure);
    await pressButton(page, "Mark as done");
  }

  expect(await getTapCount()).toBe(7);
  await expect
    .poll(() => account.get(`/patients/${patient.id}/history?type=note`))
    .toMatchObject({
      items: [
        { summary: "Surgical extraction", teeth: ["38"] },
        { summary: "Root canal", teeth: ["36"] },
        { summary: "Scaling", teeth: [] },
      ],
    });
  await pressButton(page, "Back");
  await expect(getPlanCard(page)).toHaveAccessibleName(
    /3 of 4 done, Done R\$ 2,020\.50, Remaining R\$ 1,900\.00$/,
  );
});

test("a double tap ticks one row, and does not open the row beneath the button", async ({
  page,
}) => {
  await signIn(
    page,
    (await createDentalPatient([...PLAN_ROWS, ...PLAN_ROWS, ...PLAN_ROWS])).account,
  );
  await openPatient(page);
  await getPlanCard(page).click();
  await page.getByRole("checkbox").first().click();

  await page.getByRole("button", { name: "Mark as done" }).dblclick();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
});

test("a finished plan leaves the summary, and returns when a tick is undone", async ({ page }) => {
  const { account, plan } = await createDentalPatient();
  for (const rowIndex of PLAN_ROWS.keys()) await tickRow(account, plan, rowIndex);
  await signIn(page, account);
  await openPatient(page);
  await expect(page.getByRole("article").first()).toBeVisible();
  await expect(getPlanCard(page)).toBeHidden();

  await page.getByRole("tab", { name: "Teeth" }).click();
  await getPlanCard(page).click();
  await pressRow(page, "Crown");
  await pressButton(page, "Undo");
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Timeline" }).click();

  await expect(getPlanCard(page)).toHaveAccessibleName(/3 of 4 done/);
});

test("a correction's preview names the done row that it renames, and not the one it reprices", async ({
  page,
}) => {
  const { account, plan } = await createDentalPatient();
  await tickRow(account, plan, 0);
  await tickRow(account, plan, 1);
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await pressButton(page, "Correct and replace");

  await page.getByRole("textbox", { name: "Fee" }).nth(0).fill("250");
  await page.getByRole("textbox", { name: "Procedure" }).nth(1).fill("Root canal retreatment");
  await openPreview(page);

  await expect(getPreview(page).getByRole("alert")).toContainText(
    /1 procedure will no longer count as done.*Root canal · Tooth 36.*Done on 10 Mar 2025/,
  );
});

test("an archived plan leaves the summary, and is restored from the timeline", async ({ page }) => {
  await signIn(page, (await createDentalPatient()).account);
  await openPatient(page);
  await getPlanCard(page).click();
  await pressButton(page, "Archive plan");
  await pressButton(page, "Archive");
  await pressButton(page, "Back");
  const archivingRow = page.getByRole("button", { name: /^Treatment plan archived/ });
  await expect(archivingRow).toBeVisible();
  await expect(getPlanCard(page)).toBeHidden();

  await archivingRow.click();
  await pressButton(page, "Restore plan");
  await pressButton(page, "Restore");
  await pressButton(page, "Back");

  await expect(getPlanCard(page)).toBeVisible();
});

test("a tick that is undone offline gives way to the visit before it", async ({
  page,
  context,
}) => {
  const { account, patient, plan } = await createDentalPatient();
  await createNote(account, patient.id, { text: "First assessment" });
  await tickRow(account, plan, 0);
  await signIn(page, account);
  await openPatient(page);
  await getPlanCard(page).click();
  await pressRow(page, "Scaling");
  await context.setOffline(true);

  await pressButton(page, "Undo");
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: /^Last visit.*First assessment/ })).toBeVisible();
});

test("a row that is ticked on its tooth stays there", async ({ page }) => {
  await signIn(page, (await createDentalPatient()).account);
  await openPatient(page);
  await page.getByRole("tab", { name: "Teeth" }).click();
  await pressButton(page, "Tooth 38, Planned");
  await pressRow(page, "Surgical extraction");

  await page.getByRole("button", { name: "Mark as done" }).dblclick();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("checkbox")).toBeChecked();
});

test("a tooth on the chart opens its own entries", async ({ page }) => {
  const { account, patient, plan } = await createDentalPatient();
  await tickRow(account, plan, 1);
  await createNote(account, patient.id, { text: "Temp 36.5" });
  await signIn(page, account);
  await openPatient(page);

  await page.getByRole("tab", { name: "Teeth" }).click();
  await pressButton(page, "Tooth 36, Treated, Planned");

  await expect(page.getByRole("article")).toHaveText([
    /Dental treatment plan/,
    /Procedure: tooth 36.*Root canal/,
  ]);
});

test("a procedure's last fee is offered, and is filled in only by a tap", async ({ page }) => {
  await signIn(page, (await createDentalPatient()).account);
  await startPlan(page);
  const feeField = page.getByRole("textbox", { name: "Fee" });
  const lastFee = page.getByRole("button", { name: "Last fee: R$ 1,150.50" });

  await page.getByRole("textbox", { name: "Procedure" }).fill("root canal");
  await expect(lastFee).toBeVisible();
  await expect(feeField).toHaveValue("");
  await lastFee.click();

  await expect(feeField).toHaveValue("1,150.50");
});

test("a procedure that is typed in full, with the keyboard's space, is not suggested", async ({
  page,
}) => {
  await signIn(page, (await createDentalPatient()).account);
  await startPlan(page);
  const procedureField = page.getByRole("textbox", { name: "Procedure" });
  const suggestion = page.getByRole("button", { name: "Root canal", exact: true });
  await procedureField.fill("Root ");
  await expect(suggestion).toBeVisible();

  await procedureField.fill("Root canal ");

  await expect(suggestion).toBeHidden();
});
