import { addCalendarDays } from "@rubrica/clinical/common";
import { buildPrescriptionBody, createDraft, createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  getLetterText,
  getPreview,
  getRecentDocuments,
  goBack,
  listStoredDocuments,
  openPreview,
  signInAndStartDocument,
  writeLetter,
} from "./support/wizard";

test.describe("a certificate", () => {
  const DAY_COUNT_ERROR = "Days of leave must be between 1 and 365.";

  test.beforeEach(async ({ page, account }) => {
    await signInAndStartDocument(page, account, "Certificate");
  });

  test("acceptance check 5: Certificate limit", async ({ page, account }) => {
    await expect(page.getByRole("alert")).toHaveCount(0);

    await page.getByRole("textbox", { name: "Days of leave" }).fill("400");
    await expect(page.getByRole("alert")).toHaveText(DAY_COUNT_ERROR);
    await page.getByRole("button", { name: "Preview" }).click();

    await expect
      .poll(() => listStoredDocuments(account))
      .toMatchObject([{ status: "draft", certificateDays: 400 }]);
    await expect(page.getByRole("button", { name: "Issue" })).toBeHidden();
    await expectAccessible(page);
  });

  test("shows the last day of leave for days typed with their unit", async ({ page }) => {
    await page.getByLabel("Start date").fill("2025-02-27");
    await page.getByRole("textbox", { name: "Days of leave" }).fill(" 03 dias");

    await expect(page.getByText("Last day of leave: 1 March 2025")).toBeVisible();
  });

  test("does not keep the earlier number when the days become unreadable", async ({
    page,
    account,
  }) => {
    await page.getByRole("textbox", { name: "Days of leave" }).pressSequentially("2,5");

    await expect(page.getByRole("alert")).toHaveText(/whole number of days/);
    await expect
      .poll(() => listStoredDocuments(account))
      .toMatchObject([{ certificateDays: null }]);
  });

  test("starts at most 30 days back", async ({ page }) => {
    const startField = page.getByLabel("Start date");
    const today = await startField.inputValue();

    await startField.fill(addCalendarDays(today, -31));
    await expect(page.getByRole("alert")).toHaveText(/more than 30 days in the past/);
    await startField.fill(addCalendarDays(today, -30));
    await expect(page.getByRole("alert")).toHaveCount(0);
  });

  test("prints an ICD code only with the patient's agreement", async ({ page }) => {
    await page.getByRole("textbox", { name: "Days of leave" }).fill("365");
    await page.getByRole("textbox", { name: "ICD code" }).fill("j11.1");
    await page.getByRole("button", { name: "Preview" }).click();
    await expect(page.getByRole("alert")).toHaveText(/Confirm that the patient agreed/);

    await page.getByRole("checkbox", { name: "The patient agreed" }).click();
    await openPreview(page);
    await expect(getPreview(page)).toContainText("J11.1");
  });
});

test("Preview brings the first error into view", async ({ page, account }) => {
  const examItems = [
    "TSH",
    "Glucose",
    "Ferritin",
    "Urea",
    "",
    "Sodium",
    "Potassium",
    "Calcium",
    "",
  ].map((examName) => ({ examName }));
  await createDraft(account, (await createPatient(account)).id, { type: "exam", examItems });
  await signIn(page, account);
  await getRecentDocuments(page).click();

  await page.getByRole("button", { name: "Preview" }).click();

  await expect(page.getByRole("group", { name: "Exam 5" }).getByRole("alert")).toBeInViewport();
  await expectAccessible(page);
});

const OVERSIZED_LISTS = [
  {
    name: "an exam request",
    limit: 30,
    buildBody: (names: string[]) => ({
      type: "exam",
      examItems: names.map((examName) => ({ examName })),
    }),
  },
  {
    name: "a prescription",
    limit: 20,
    buildBody: (names: string[]) =>
      buildPrescriptionBody(...names.map((drugName) => ({ drugName }))),
  },
];

for (const { name, limit, buildBody } of OVERSIZED_LISTS) {
  test(`${name} reaches the preview with ${limit} items, and not with one more`, async ({
    page,
    account,
  }) => {
    const itemNames = Array.from({ length: limit }, (_, index) => `Item ${index + 1}`);
    await createDraft(account, (await createPatient(account)).id, buildBody([...itemNames, ""]));
    await signIn(page, account);
    await getRecentDocuments(page).click();

    await page.getByRole("button", { name: "Preview" }).click();
    await expect(page.getByRole("alert").filter({ hasText: `at most ${limit}` })).toBeVisible();

    await page
      .getByRole("button", { name: /^Remove/ })
      .last()
      .click();
    await openPreview(page);
    await expect(getPreview(page)).toContainText(`Item ${limit}`);
  });
}

test("a letter past 20,000 characters shows the limit and is kept uncut", async ({
  page,
  account,
}) => {
  const text = "word ".repeat(4000) + "x";
  await signInAndStartDocument(page, account, "Letter");

  await writeLetter(page, "Report", text);
  await expect(page.getByText("This draft is only on this phone")).toBeVisible();
  await goBack(page, 3);
  await getRecentDocuments(page).click();

  await expect(getLetterText(page)).toHaveValue(text);
  await expect(page.getByRole("alert").first()).toHaveText("Use at most 20,000 characters.");
});
