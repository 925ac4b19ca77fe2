import type { Page } from "@playwright/test";
import { buildPrescriptionBody, createDraft, createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { enterPin, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  getRecentDocuments,
  listStoredDocuments,
  openPreview,
  signDocument,
  signInAndStartDocument,
  startDocument,
  writeLetter,
} from "./support/wizard";

const SENT_ONCE = [{ status: "sent", deliveries: [{ channel: "email" }] }];

/** The server handles the next POST to `urlPattern`, but its response never arrives. */
async function dropNextResponse(page: Page, urlPattern: string) {
  let hasDropped = false;
  await page.route(urlPattern, async (route) => {
    if (hasDropped || route.request().method() !== "POST") return route.fallback();
    hasDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test("dropped responses to create, issue and send give one document and one delivery", async ({
  page,
  account,
}) => {
  await createPatient(account);
  await signIn(page, account);
  for (const urlPattern of ["**/documents", "**/issue", "**/send"])
    await dropNextResponse(page, urlPattern);

  await startDocument(page, "Letter");
  const droppedCreate = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("/documents"),
  );
  await writeLetter(page, "Follow-up", "Please return in two weeks.");
  await droppedCreate;
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();

  await openPreview(page);
  await page.getByRole("button", { name: "Issue" }).click();
  await enterPin(page, account.pin);
  await expect(page.getByText("Connect to issue and send")).toBeVisible();
  const [firstAttempt] = await listStoredDocuments(account);
  await page.getByRole("button", { name: "Retry" }).click();

  await page.getByRole("button", { name: "Send", exact: true }).click();
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("article")).toContainText(firstAttempt!.verificationCode!);
  await expect.poll(() => listStoredDocuments(account)).toMatchObject(SENT_ONCE);
});

test("double taps on the last PIN digit and on Send give one document and one delivery", async ({
  page,
  account,
}) => {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await openPreview(page);

  await page.getByRole("button", { name: "Issue" }).click();
  await enterPin(page, account.pin.slice(0, -1));
  await page.getByRole("button", { name: account.pin.slice(-1), exact: true }).dblclick();
  await page.getByRole("button", { name: "Send", exact: true }).dblclick();

  await expect.poll(() => listStoredDocuments(account)).toMatchObject(SENT_ONCE);
});

test("an allergy added after the preview stops the signing and clears the review ticks", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account, { allergies: ["penicillin"] });
  await createDraft(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Amoxicillin" }, { drugName: "Ibuprofen" }),
  );
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await openPreview(page);
  await page.getByRole("checkbox", { name: "I have reviewed this alert" }).click();
  await expectAccessible(page);

  await account.patch(`/patients/${patient.id}`, {
    revision: patient.revision,
    allergies: ["penicillin", "ibuprofen"],
  });
  await page.getByRole("button", { name: "Issue" }).click();
  await enterPin(page, account.pin);

  await expect(page.getByText("Nothing was issued")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: false })).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Issue" })).toBeDisabled();
  expect(await listStoredDocuments(account)).toMatchObject([{ status: "draft" }]);
});

test("an archived patient's draft is issued only after restoring the patient", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id);
  await account.patch(`/patients/${patient.id}`, { revision: patient.revision, archived: true });
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await openPreview(page);
  await expect(page.getByRole("button", { name: "Issue" })).toBeDisabled();

  await page.getByRole("button", { name: "Restore" }).click();
  await signDocument(page, account.pin);

  expect(await listStoredDocuments(account)).toMatchObject([{ status: "issued" }]);
});

test("Issue stays disabled for a moment after the preview appears", async ({ page, account }) => {
  await page.clock.install();
  await signInAndStartDocument(page, account, "Attendance declaration");
  await page.clock.pauseAt(Date.now() + 5000);

  await openPreview(page);
  await expect(page.getByRole("button", { name: "Issue" })).toBeDisabled();
  await page.clock.resume();
  await expect(page.getByRole("button", { name: "Issue" })).toBeEnabled();
});
