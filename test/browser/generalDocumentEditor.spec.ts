import type { Page } from "@playwright/test";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { drawSignature } from "./support/kindExamples";
import { openPreview, startDocument } from "./support/wizard";

function getTextBox(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

function getPreview(page: Page) {
  return page.getByRole("region", { name: "Preview" });
}

async function startAsNewAccount(page: Page, choiceLabel: string, profession = "doctor") {
  const account = await signUpAccount({ profession });
  await createPatient(account);
  await signIn(page, account);
  await startDocument(page, choiceLabel);
}

async function signExtractionConsent(page: Page) {
  await startAsNewAccount(page, "Informed consent", "dentist");
  await page.getByRole("button", { name: "Start from Extraction consent" }).click();
  await expect(page.getByRole("button", { name: "Sign on the screen" })).toBeDisabled();
  await getTextBox(page, "Tooth").fill("36");
  await page.getByRole("button", { name: "Sign on the screen" }).click();
  await drawSignature(page);
  await page.getByRole("button", { name: "Accept signature" }).click();
  await expect(page.getByRole("heading", { name: "Signed on the screen" })).toBeVisible();
}

test("a merge field goes in at the caret, and typing continues after it", async ({ page }) => {
  await startAsNewAccount(page, "Letter");
  await getTextBox(page, "Text").fill("Dear ,");
  await page.keyboard.press("ArrowLeft");
  await page.getByRole("button", { name: "Insert Patient's name" }).click();
  await page.keyboard.type(" and family");
  await expect(getTextBox(page, "Text")).toHaveValue("Dear {{patient.name}} and family,");
});

test("an unknown merge field and an unfilled blank block the preview, by name", async ({
  page,
}) => {
  await startAsNewAccount(page, "Letter");
  await getTextBox(page, "Title").fill("Review");
  await getTextBox(page, "Text").fill("{{patient.nmae}} returns on [[Day]].");
  await page.getByRole("button", { name: "Preview", exact: true }).click();
  await expect(page.getByRole("alert")).toContainText([
    "Fill in the blank “Day”.",
    "{{patient.nmae}} is not a merge field.",
  ]);
  await expect(getPreview(page)).toBeHidden();
});

test("sections print in the order that they were moved to", async ({ page }) => {
  await startAsNewAccount(page, "Letter");
  await getTextBox(page, "Title").fill("Review");
  await page.getByRole("button", { name: "Add section" }).click();
  await getTextBox(page, "Content").fill("Written first");
  await page.getByRole("button", { name: "Add list" }).click();
  await getTextBox(page, "Items, one on each line").fill("Written second");
  await page.getByRole("button", { name: "Move section 2 up" }).click();
  await openPreview(page);
  await expect(getPreview(page)).toContainText(/Written second.*Written first/);
});

test("impossible hours and a future date are refused beside their fields", async ({ page }) => {
  await startAsNewAccount(page, "Attendance declaration");
  await page.getByLabel("Date", { exact: true }).fill("2099-01-01");
  await page.getByLabel("Arrival", { exact: true }).fill("10:30");
  await page.getByLabel("Departure", { exact: true }).fill("09:15");
  await expect(page.getByRole("alert")).toHaveText([
    "This date cannot be in the future.",
    "Departure must be after 10:30.",
  ]);
});

test("an unticked medicine stays out of a referral", async ({ page, account }) => {
  const patient = await createPatient(account);
  const items = ["Losartan", "Sertraline"].map((drugName) => ({ drugName, continuousUse: true }));
  await issueDocument(account, patient.id, buildPrescriptionBody(...items));
  await signIn(page, account);
  await startDocument(page, "Referral");
  await page.getByRole("button", { name: "Cardiology", exact: true }).click();
  await getTextBox(page, "Question").fill("Please assess.");
  await page.getByRole("checkbox", { name: "Sertraline", checked: true }).click();
  await openPreview(page);
  await expect(getPreview(page)).toContainText("Losartan");
  await expect(getPreview(page)).not.toContainText("Sertraline");
});

test("medicines that fail to load are not shown as none", async ({ page }) => {
  await page.route("**/medications", (route) => route.fulfill({ status: 500, json: {} }));
  await startAsNewAccount(page, "Referral");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByText("No current medicines")).toBeHidden();
});

test("a draft with an unknown field can be repaired", async ({ page, account }) => {
  const patient = await createPatient(account);
  const fields = { specialty: "Cardiology", question: "Please assess.", sumary: "Palpitations" };
  await createDraft(account, patient.id, { type: "other", kind: "referral", fields });
  await signIn(page, account);
  await page.getByRole("button", { name: "Referral: Cardiology" }).click();
  await expect(page.getByText("sumary: Palpitations")).toBeVisible();
  await page.getByRole("button", { name: "Remove from the draft" }).click();
  await openPreview(page);
  await expect(page.getByRole("button", { name: "Issue" })).toBeEnabled();
});

test("removing a filled plan row asks first", async ({ page }) => {
  await startAsNewAccount(page, "Dental treatment plan", "dentist");
  await getTextBox(page, "Procedure").fill("Crown");
  await page.getByRole("button", { name: "Remove item 1" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
  await expect(getTextBox(page, "Procedure")).toBeHidden();
});

test("an earlier recipient is filled in with a tap", async ({ page, account }) => {
  const patient = await createPatient(account);
  const fields = { recipient: "Dr Paulo Nunes", question: "Please assess." };
  await issueDocument(account, patient.id, { type: "other", kind: "referral", fields });
  await signIn(page, account);
  await startDocument(page, "Consultation request");
  await page.getByRole("button", { name: "Dr Paulo Nunes", exact: true }).click();
  await expect(getTextBox(page, "Colleague or service")).toHaveValue("Dr Paulo Nunes");
});

test("the picker lists used kinds, then the profession's, then the rest", async ({ page }) => {
  const dentist = await signUpAccount({ profession: "dentist" });
  const patient = await createPatient(dentist);
  await issueDocument(dentist, patient.id, {
    type: "other",
    kind: "travel-letter",
    fields: { destination: "Portugal" },
  });
  await signIn(page, dentist);
  await page.getByRole("button", { name: "New document", exact: true }).click();
  const choices = page.getByRole("button", {
    name: /^(Report|Dental treatment plan|Travel letter)$/,
  });
  await expect(choices).toContainText(["Travel letter", "Dental treatment plan", "Report"]);
});

test("a signature drawn on the screen shows in the consent's preview", async ({ page }) => {
  await signExtractionConsent(page);
  await openPreview(page);
  await expect(getPreview(page).locator("path")).toHaveAttribute("d", /^M\d+,\d+(L\d+,\d+){8,}$/);
});

test("an edit after signing clears the patient's signature", async ({ page }) => {
  await signExtractionConsent(page);
  await getTextBox(page, "Tooth").fill("37");
  await expect(page.getByRole("button", { name: "Sign on the screen" })).toBeVisible();
});

test("the tooth chart has 32 full-size targets on a 320-point screen", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await startAsNewAccount(page, "Dental treatment plan", "dentist");
  await page.getByRole("button", { name: "Teeth" }).click();
  const teeth = page.getByRole("checkbox", { name: /^Tooth/ });
  await expect(teeth).toHaveCount(32);
  await expectAccessible(page);
  const boxes = await teeth.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON() as DOMRect),
  );
  const badBoxes = boxes.filter(
    ({ width, height, left, right }) =>
      Math.round(Math.min(width, height)) < 44 || left < 0 || right > 320,
  );
  expect(badBoxes).toEqual([]);
});
