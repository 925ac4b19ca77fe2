import type { Page } from "@playwright/test";
import type { Patient } from "@rubrica/clinical/patients";
import { listAllItems } from "../support/pages";
import {
  buildCsv,
  buildNumberedRows,
  DEFAULT_CELLS,
  getRowPatientId,
  importRows,
  listPatientNames,
} from "../support/patientImports";
import { createDraft, createPatient, LETTER_BODY } from "../support/records";
import { signIn } from "./support/accounts";
import { loseNextResponse } from "./support/appLock";
import { expect as baseExpect, test } from "./support/fixtures";
import { chooseSpreadsheet } from "./support/patientImport";
import { getPatientRow, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";

// The dev server compiles the worker that reads a file, for each request.
const expect = baseExpect.configure({ timeout: 30_000 });
test.slow();

/** The tap on the file in the system's picker, which the page does not see. */
const PICKER_TAP_COUNT = 1;

async function openImport(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
  await pressButton(page, "Import patients");
}

async function checkFile(page: Page, content: string | Buffer): Promise<void> {
  await openImport(page);
  await chooseSpreadsheet(page, content);
}

async function expectCounts(page: Page, ...labels: string[]): Promise<void> {
  for (const name of labels)
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
}

async function submitImport(page: Page, patientCount = "1 patient"): Promise<void> {
  await pressButton(page, `Import ${patientCount}`);
  await expect(page.getByText(`${patientCount} imported`)).toBeVisible();
}

test.beforeEach(({ page, account }) => signIn(page, account));

test("800 patients take 5 taps", async ({ page, account }) => {
  await expect(page.getByRole("tab", { name: "Patients" })).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await checkFile(page, buildCsv(buildNumberedRows(800)));
  await submitImport(page, "800 patients");

  expect((await getTapCount()) + PICKER_TAP_COUNT).toBe(5);
  expect(await listAllItems(account, "/patients?archived=false")).toHaveLength(800);
});

test("the empty list offers the import, and then shows its patients", async ({ page }) => {
  await page.getByRole("tab", { name: "Patients" }).click();
  await pressButton(page, "Import a spreadsheet");
  await chooseSpreadsheet(page, buildCsv([{}]));
  await submitImport(page);
  await pressButton(page, "Done");

  await expect(getPatientRow(page, DEFAULT_CELLS.name)).toBeVisible();
});

test("a column that was not recognised can be given its field", async ({ page, account }) => {
  await checkFile(page, "Who,Birth date,Sex\nRui Lopes,1970-02-20,male");
  await expect(page.getByRole("alert")).toContainText(/name/i);
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();

  await pressButton(page, /^Who, /);
  await page.getByRole("radio", { name: "Full name" }).click();
  await submitImport(page);

  expect(await listPatientNames(account)).toEqual(["Rui Lopes"]);
});

test("the last answer about day and month decides the birth date", async ({ page, account }) => {
  await checkFile(page, buildCsv([{ birthDate: "03/04/1980" }]));
  await page.getByRole("radio", { name: "3 April 1980" }).click();
  await page.getByRole("radio", { name: "4 March 1980" }).click();
  await submitImport(page);

  expect(await listAllItems(account, "/patients?archived=false")).toMatchObject([
    { birthDate: "1980-03-04" },
  ]);
});

test("invalid and warned rows are listed by number", async ({ page }) => {
  const rows = [{ name: "Rui Lopes", birthDate: "soon" }, { email: "not an address" }];
  await checkFile(page, buildCsv(rows));
  await expectCounts(page, "New, 1", "Existing, 0", "Invalid, 1");

  await page.getByRole("tab", { name: "Invalid (1)" }).click();
  await expect(page.getByText("Row 2", { exact: true })).toBeVisible();
  await page.getByRole("tab", { name: "Warnings (1)" }).click();
  await expect(page.getByText("Row 3", { exact: true })).toBeVisible();
});

test("20,000 invalid rows scroll to the last one", async ({ page }) => {
  const rows = buildNumberedRows(20_000).map((row) => ({ ...row, sex: "?" }));
  await checkFile(page, buildCsv(rows));
  await page.getByRole("tab", { name: "Invalid (20,000)" }).click();
  await page.getByText("Row 2", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000_000);
    await baseExpect(page.getByText("Row 20001", { exact: true })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test("an existing patient gains an allergy once the offer is ticked", async ({ page, account }) => {
  const { id } = await createPatient(account, { ...DEFAULT_CELLS, allergies: ["latex"] });
  await checkFile(page, buildCsv([{ allergies: "penicillin" }]));
  await expect(page.getByRole("button", { name: "No new patients to import" })).toBeDisabled();

  await page.getByRole("checkbox", { name: "Add new allergies to 1 existing patient" }).click();
  await pressButton(page, "Add allergies");

  await expect(page.getByText("Allergies were added to 1 existing patient.")).toBeVisible();
  expect((await account.get<Patient>(`/patients/${id}`)).allergies).toEqual([
    "latex",
    "penicillin",
  ]);
});

test("a retry after a lost response reports the first try's patients", async ({ page }) => {
  await checkFile(page, buildCsv([{}]));
  await expectCounts(page, "New, 1");
  await loseNextResponse(page, "**/patients/import?*");
  await pressButton(page, "Import 1 patient");
  await pressButton(page, "Retry");

  await expect(page.getByText("1 patient imported")).toBeVisible();
});

test("Undo removes the patients that were just imported", async ({ page, account }) => {
  await checkFile(page, buildCsv([{}]));
  await submitImport(page);
  await pressButton(page, "Undo");
  await pressButton(page, "Undo import");

  await expect(page.getByText("1 patient removed.")).toBeVisible();
  expect(await listPatientNames(account)).toEqual([]);
});

test("an earlier import can be undone, except for a changed patient", async ({ page, account }) => {
  const report = await importRows(account, [{}, { name: "Rui Lopes" }]);
  await createDraft(account, getRowPatientId(report), LETTER_BODY);
  await openImport(page);
  await pressButton(page, /^Undo the import of /);
  await pressButton(page, "Undo import");

  await expect(page.getByText("1 patient removed. 1 stayed")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getPatientRow(page, DEFAULT_CELLS.name)).toBeVisible();
  await expect(getPatientRow(page, "Rui Lopes")).toBeHidden();
});

test("a refused file can be replaced with another", async ({ page }) => {
  await checkFile(page, "%PDF-1.7\n");
  await expect(page.getByRole("alert")).toContainText("PDF");

  await chooseSpreadsheet(page, buildCsv([{}]));

  await expectCounts(page, "New, 1");
});
