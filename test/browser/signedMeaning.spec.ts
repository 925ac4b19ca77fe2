import type { Page } from "@playwright/test";
import { addCalendarDays, toCalendarDate } from "@rubrica/clinical/common";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { createProtocol } from "../support/templateRecords";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { drawSignature } from "./support/kindExamples";
import { openPatient, pressButton } from "./support/patients";
import {
  getLetterText,
  getPreview,
  getRecentDocuments,
  goBack,
  openPreview,
  signDocument,
  signInAndStartDocument,
  startDocument,
} from "./support/wizard";

const TODAY = toCalendarDate(new Date());

const CONSENT_BODY = {
  type: "other",
  kind: "consent",
  fields: { procedure: "Extraction", risks: "Pain", signer: "patient" },
  bodyText: "Allergies: {{patient.allergies}}",
};

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

async function signOnScreen(page: Page) {
  await getButton(page, "Sign on the screen").click();
  await drawSignature(page);
  await getButton(page, "Accept signature").click();
}

test("an unreadable duration blocks the preview and stays in sight", async ({ page, account }) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id, buildPrescriptionBody({ drugName: "Amoxicillin" }));
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await getButton(page, "Edit medicine 1").click();
  await page.getByRole("textbox", { name: "Duration" }).fill("7-10");
  await getButton(page, "Done with medicine 1").click();

  await getButton(page, "Preview").click();

  await expect(page.getByText("“7-10” is not a whole number of days")).toBeInViewport();
  await expect(getPreview(page)).toBeHidden();
});

test("an edited consent says in the editor and the preview that it must be signed again", async ({
  page,
  account,
}) => {
  await createDraft(account, (await createPatient(account)).id, CONSENT_BODY);
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await signOnScreen(page);

  await page.getByRole("textbox", { name: "Risks" }).fill("Pain\nNumbness");

  await expect(page.getByText("This document must be signed again")).toBeVisible();
  await openPreview(page);
  await expect(getPreview(page)).toContainText("This document must be signed again");
});

test("a consent whose allergies changed elsewhere is issued only after a new signature", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await createDraft(account, patient.id, CONSENT_BODY);
  await signIn(page, account);
  await getRecentDocuments(page).click();
  await signOnScreen(page);
  await account.patch(`/patients/${patient.id}`, { revision: 1, allergies: ["latex"] });

  await openPreview(page);
  await expect(getPreview(page)).toContainText("This document must be signed again");
  await expect(getButton(page, "Issue")).toBeDisabled();

  await goBack(page);
  await expect(getButton(page, "Leave it for ink")).toBeVisible();
  await signOnScreen(page);
  await openPreview(page);
  await signDocument(page, account.pin);
});

test("overlapping leave is noted before signing", async ({ page, account }) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id, {
    type: "certificate",
    certificateDays: 7,
    certificateStart: addCalendarDays(TODAY, -3),
  });
  await signIn(page, account);
  await startDocument(page, "Certificate");
  await page.getByRole("textbox", { name: "Days of leave" }).fill("2");

  await openPreview(page);

  await expect(getPreview(page)).toContainText("This leave overlaps an earlier certificate");
});

test("pasted bullets, breaks and hyphens show as plain ones", async ({ page, account }) => {
  await signInAndStartDocument(page, account, "Letter");

  await getLetterText(page).fill("\uF0B7 Rest\u000B\uF0B7 1\u001E2 tablets");

  await expect(getLetterText(page)).toHaveValue("• Rest\n• 1-2 tablets");
});

test.describe("a child's tooth chart opens on the child's teeth", () => {
  test.beforeEach(async ({ page }) => {
    const dentist = await signUpAccount({ profession: "dentist" });
    await createPatient(dentist, { birthDate: addCalendarDays(TODAY, -5 * 365) });
    await createProtocol(dentist, { name: "Extraction", templateIds: ["extraction-aftercare"] });
    await signIn(page, dentist);
  });

  test("in a document", async ({ page }) => {
    await startDocument(page, "Dental treatment plan");
    await pressButton(page, /^Teeth/);
    await expect(page.getByRole("checkbox", { name: "Tooth 55" })).toBeVisible();
  });

  test("in a note", async ({ page }) => {
    await openPatient(page);
    await pressButton(page, "Add note");
    await page.getByRole("tab", { name: "Procedure" }).click();
    await pressButton(page, /^Teeth/);
    await expect(page.getByRole("checkbox", { name: "Tooth 55" })).toBeVisible();
  });

  test("in a protocol", async ({ page }) => {
    await openPatient(page);
    await pressButton(page, "Apply protocol");
    await pressButton(page, /Extraction/);
    await pressButton(page, "Chart");
    await expect(page.getByRole("checkbox", { name: "Tooth 55" })).toBeVisible();
  });
});
