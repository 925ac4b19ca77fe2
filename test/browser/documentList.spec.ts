import type { Locator, Page } from "@playwright/test";
import { addCalendarDays } from "@rubrica/clinical/common";
import { createDraft, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getRecentDocuments, goBack, signInAndStartDocument } from "./support/wizard";

const EXAM_BODY = { type: "exam", examItems: [{ examName: "TSH" }] };

function getRows(page: Page): Locator {
  return page.getByRole("button", { name: /^Ana Teste,/ });
}

test("the status and type filters narrow the list", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id);
  await issueDocument(account, patient.id, EXAM_BODY);
  await createDraft(account, patient.id, EXAM_BODY);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Documents" }).click();
  await expect(getRows(page)).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("radio", { name: "Issued" }).click();
  await page.getByRole("radio", { name: "Exam request" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Apply filters" }).click();
  await expect(getRows(page)).toHaveText([/Exam request.*Issued/]);

  await page.getByRole("button", { name: "Remove filter Issued" }).click();
  await expect(getRows(page)).toHaveCount(2);
});

test("a date range without documents offers to clear the filters", async ({ page, account }) => {
  const patient = await createPatient(account);
  const { date } = await issueDocument(account, patient.id);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Documents" }).click();

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByLabel("To", { exact: true }).fill(addCalendarDays(date, -1));
  await page.getByRole("button", { name: "Apply filters" }).click();
  await expect(page.getByText("No documents match")).toBeVisible();

  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(getRows(page)).toHaveCount(1);
});

test("scrolling reaches the oldest document, on the second page", async ({ page, account }) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id, EXAM_BODY);
  await Promise.all(Array.from({ length: 35 }, () => createDraft(account, patient.id)));
  await signIn(page, account);
  await page.getByRole("tab", { name: "Documents" }).click();
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole("button", { name: "Exam request" })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test("a draft written offline is listed before it syncs", async ({ page, account }) => {
  await signInAndStartDocument(page, account, "Letter");
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Title" }).fill("Written offline");
  await goBack(page, 3);

  await page.getByRole("tab", { name: "Documents" }).click();

  await expect(getRows(page)).toHaveText([/Written offline.*Draft/]);
});

test("a failed load offers Retry, which shows the empty state", async ({ page, account }) => {
  const errorResponse = { status: 500, json: { code: "server_error", message: "Try again." } };
  await page.route("**/documents", (route) => route.fulfill(errorResponse));
  await signIn(page, account);
  await page.getByRole("tab", { name: "Documents" }).click();
  await expect(page.getByText("Could not load documents")).toBeVisible();
  await page.unrouteAll();

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("Nothing issued yet")).toBeVisible();
});

test("offline, the filters apply to the saved documents", async ({ page, context, account }) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id);
  await issueDocument(account, patient.id);
  await signIn(page, account);
  await expect(getRecentDocuments(page)).toHaveCount(2);
  await context.setOffline(true);

  await page.getByRole("tab", { name: "Documents" }).click();
  await page.getByRole("button", { name: "Filters", exact: true }).click();
  await page.getByRole("radio", { name: "Issued" }).click();
  await page.getByRole("button", { name: "Apply filters" }).click();

  await expect(getRows(page)).toHaveText([/Issued/]);
});
