import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/patients";
import {
  getPreview,
  goBack,
  openPreview,
  signDocument,
  startDocument,
  writeLetter,
} from "./support/wizard";

test.beforeEach(async ({ page, account }) => {
  const { id } = await createPatient(account);
  const records: [path: string, body: object][] = [
    ["conditions", { name: "Mitral prosthesis", kind: "procedure" }],
    ["conditions", { name: "Depression", isPrivate: true }],
    ["measurements", { date: "2025-08-03", values: [{ code: "hba1c", value: "8,9" }] }],
    ["measurements", { date: "2026-01-05", values: [{ code: "hba1c", value: "7,2" }] }],
    ["notes", { category: "procedure", date: "2025-09-01", text: "Knee injection" }],
  ];
  for (const [path, body] of records)
    await account.post(`/patients/${id}/${path}`, { id: randomUUID(), ...body });
  await issueDocument(
    account,
    id,
    buildPrescriptionBody({ drugName: "Losartan", continuousUse: true }),
  );
  await signIn(page, account);
});

function toggleCheckbox(page: Page, name: string): Promise<void> {
  return page.getByRole("checkbox", { name }).click();
}

test("a referral takes the history, and waits for its medicines to be confirmed", async ({
  page,
  account,
}) => {
  await startDocument(page, "Referral");
  await pressButton(page, "Cardiology");
  await page.getByRole("textbox", { name: "Question", exact: true }).fill("Please assess.");
  await toggleCheckbox(page, "HbA1c");
  await pressButton(page, "Pick from the history");
  await toggleCheckbox(page, "Knee injection");
  await pressButton(page, "Done");

  await pressButton(page, "Preview");
  await expect(page.getByText("Confirm or leave out: Losartan.").first()).toBeVisible();
  await expectAccessible(page);
  await toggleCheckbox(page, "This medicine can be listed");
  await openPreview(page);

  const previewText = await getPreview(page).innerText();
  expect(
    previewText.match(/Mitral prosthesis|Depression|Knee injection|\d\.\d%|Losartan/g),
  ).toEqual(["Mitral prosthesis", "Knee injection", "7.2%", "8.9%", "Losartan"]);
  await signDocument(page, account.pin);
});

test("a medicine picked for a report brings a reminder of the private condition", async ({
  page,
}) => {
  await startDocument(page, "Report");
  await pressButton(page, "Pick from the history");
  await page.getByRole("dialog").getByRole("checkbox", { name: "Losartan" }).click();
  await pressButton(page, "Done");

  await expect(page.getByText("This patient has a private condition")).toBeVisible();
});

test("the form offers the confirmation that its preview asked for", async ({ page, account }) => {
  const { id } = await createPatient(account, { name: "Rui Prado" });
  await issueDocument(
    account,
    id,
    buildPrescriptionBody({ drugName: "Sertraline", continuousUse: true }),
  );
  await startDocument(page, "Letter", "Rui Prado");
  await Promise.all([
    page.waitForResponse("**/history?*"),
    writeLetter(page, "To the gym", "Takes {{patient.medicines}}."),
  ]);
  const condition = { id: randomUUID(), name: "Depression", isPrivate: true };
  await account.post(`/patients/${id}/conditions`, condition);
  await openPreview(page);
  await expect(page.getByText("Confirm or leave out")).toBeVisible();

  await goBack(page);

  await expect(page.getByRole("checkbox", { name: "This medicine can be listed" })).toBeVisible();
});

test("a letter whose conditions failed to load offers Retry", async ({ page }) => {
  await page.route("**/history?*", (route) => route.fulfill({ status: 500, body: "Proxy error" }));
  await startDocument(page, "Letter");
  await writeLetter(page, "To the gym", "Has {{patient.conditions}}.");
  await expect(page.getByText("Could not load the conditions and values")).toBeVisible();

  await page.unroute("**/history?*");
  await pressButton(page, "Retry");

  await expect(page.getByRole("checkbox", { name: "The patient agreed" })).toBeVisible();
});

test("a letter's merge fields and the patient's agreement print in the offline preview", async ({
  page,
  context,
}) => {
  await startDocument(page, "Letter");
  await writeLetter(page, "To the gym", "Has {{patient.conditions}}. HbA1c: ");
  await pressButton(page, "Insert Latest value");
  await pressButton(page, /^HbA1c/);
  await toggleCheckbox(page, "The patient agreed to this condition");

  await context.setOffline(true);
  await openPreview(page);

  await expect(getPreview(page)).toContainText(
    /Has Mitral prosthesis\. HbA1c: 7\.2% \(5 January 2026\)\s*The patient agreed/,
  );
});
