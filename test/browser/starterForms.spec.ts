import type { Locator, Page } from "@playwright/test";
import { addCalendarDays, toCalendarDate } from "@rubrica/clinical/common";
import type { TestAccount } from "../support/apiClient";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { downloadFile, extractPageTexts } from "./support/pdf";
import { goBack, previewAndIssue, skipSending, startDocument } from "./support/wizard";

function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

function getDateFromToday(dayCount: number): string {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

async function fillBlanks(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await page.getByLabel(name, { exact: true }).fill(value);
}

async function chooseOption(page: Page, blankName: string, option: string): Promise<void> {
  const options = page.getByRole("radiogroup", { name: blankName, exact: true });
  await options.getByRole("radio", { name: option, exact: true }).click();
}

/** Pins a copy of the starter, and starts a document from it. */
async function startPinnedStarter(page: Page, starterName: string): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Templates" }).last().click();
  await page.getByRole("button", { name: starterName }).click();
  await page.getByRole("switch", { name: "Pin to My documents" }).click();
  await getButton(page, "Save template").click();
  await expect(page.getByRole("button", { name: "In My documents" })).toBeVisible();
  await goBack(page);
  await page.getByRole("tab", { name: "Home" }).click();
  await startDocument(page, starterName);
}

/** The text of the PDF's pages, with single spaces. */
async function issueAndReadPdf(page: Page, account: TestAccount): Promise<string> {
  await previewAndIssue(page, account.pin);
  await skipSending(page);
  const pdf = await downloadFile(getButton(page, "Share PDF"));
  return (await extractPageTexts(pdf)).join(" ").replace(/\s+/g, " ");
}

test.beforeEach(async ({ page, account }) => {
  await createPatient(account, { allergies: ["penicillin"] });
  await signIn(page, account);
});

test("a surgical risk prints its choices, and no empty optional line", async ({
  page,
  account,
}) => {
  await startPinnedStarter(page, "Surgical risk");
  await fillBlanks(page, {
    "Planned operation": "Laparoscopic cholecystectomy",
    "History and tests": "Controlled hypertension.\nECG in sinus rhythm.",
    "Lee index points": "1",
  });
  for (const options of await page.getByRole("radiogroup").filter({ hasNotText: "Bullets" }).all())
    await options.getByRole("radio").first().click();
  await chooseOption(page, "ASA class", "II");

  const text = await issueAndReadPdf(page, account);

  expect(text).toContain("ASA class: II Points on the Lee index: 1");
  expect(text).not.toMatch(/Planned date|Recommendations/i);
});

test("medicine at school prints its last day in words", async ({ page, account }) => {
  await startPinnedStarter(page, "Medicine at school");
  await chooseOption(page, "How it is given", "By mouth");
  await fillBlanks(page, {
    "Medicine and dose": "Azithromycin 200 mg/5 mL, 5 mL",
    "Time of day": "14:00",
    "Last day": "2031-03-07",
  });

  expect(await issueAndReadPdf(page, account)).toContain("Time: 14:00 Last day: 7 March 2031");
});

test.describe("a social-security report", () => {
  test.beforeEach(async ({ page }) => {
    await startPinnedStarter(page, "Social-security report");
    await chooseOption(page, "Expected recovery", "Full");
    await fillBlanks(page, {
      Occupation: "Bricklayer",
      "Course of the illness": "Low back pain for two months, despite physiotherapy.",
      "Limitations at work": "Cannot lift loads or bend.",
      "Days of leave": "60",
      "First day of leave": getDateFromToday(0),
    });
  });

  test("prints the last day that its form showed", async ({ page, account }) => {
    const hint = await page.getByText(/^Last day of leave: /).innerText();

    expect(await issueAndReadPdf(page, account)).toContain(hint.replace(" of leave", ""));
  });

  test("refuses a leave that a certificate would refuse", async ({ page }) => {
    await fillBlanks(page, { "Days of leave": "400", "First day of leave": getDateFromToday(-45) });
    await getButton(page, "Preview").click();

    await expect(page.getByRole("alert")).toHaveText([
      "Days of leave must be between 1 and 365.",
      "Leave cannot start more than 30 days in the past.",
    ]);
  });
});
