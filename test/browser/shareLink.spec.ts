import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
  LETTER_BODY,
} from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";
import { previewAndIssue, sendDocument, signDocument } from "./support/wizard";

const LINK_PATTERN = /https?:\/\/\S+\/d\/[\w-]+/;

/** Presses Share link, accepts the stand-in's prompt, and returns the message's first link. */
async function shareLink(page: Page): Promise<string> {
  const message = page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.accept();
    return dialog.defaultValue();
  });
  await pressButton(page, "Share link");
  return LINK_PATTERN.exec(await message)![0];
}

async function openLink(page: Page, url: string): Promise<Page> {
  const patientPage = await page.context().newPage();
  await patientPage.goto(url);
  return patientPage;
}

/** Ends on the send step, and returns the patient's e-mail address. */
async function issueThreeDocuments(page: Page, account: TestAccount): Promise<string> {
  const { id, email } = await createPatient(account);
  await createDraft(account, id, buildPrescriptionBody({ drugName: "Losartan" }));
  await createDraft(account, id, { type: "exam", examItems: [{ examName: "Creatinine" }] });
  await createDraft(account, id);
  await signIn(page, account);
  await openPatient(page);
  await page.getByRole("button", { name: /Sign.*together/ }).click();
  await signDocument(page, account.pin);
  return email!;
}

async function openIssuedLetter(page: Page, account: TestAccount): Promise<void> {
  await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  await page.getByRole("button", { name: LETTER_BODY.title }).click();
}

function getDeliveryRows(page: Page) {
  return page.getByRole("list", { name: "Delivery log" }).getByRole("listitem");
}

test("three documents reach the share sheet in 1 tap", async ({ page, account }) => {
  await issueThreeDocuments(page, account);
  await expect(page.getByRole("button", { name: "Share link" })).toBeInViewport({ ratio: 1 });
  const getTapCount = await startTapCounter(page);

  const url = await shareLink(page);

  expect(await getTapCount()).toBe(1);
  const patientPage = await openLink(page, url);
  await answerIdentityQuestion(patientPage, "1990");
  await expect(patientPage.getByRole("article")).toHaveCount(3);
});

test("three documents that are sent together open from one link", async ({ page, account }) => {
  const email = await issueThreeDocuments(page, account);
  await sendDocument(page);

  const patientPage = await openPatientLink(page, email);
  await answerIdentityQuestion(patientPage, "1990");
  await expect(patientPage.getByRole("article")).toHaveCount(3);
});

test("after a share, Done replaces Don't send", async ({ page, account }) => {
  await issueThreeDocuments(page, account);
  await shareLink(page);

  await expect(page.getByRole("button", { name: "Don't send" })).toBeHidden();
  await pressButton(page, "Done");
  await expect(page.getByRole("heading", { name: "Ana Teste" })).toBeVisible();
});

test("a shared link is logged as shared, and the document is not sent", async ({
  page,
  account,
}) => {
  await openIssuedLetter(page, account);
  await shareLink(page);

  await expect(getDeliveryRows(page)).toContainText(["Shared"]);
  await expect(page.getByRole("group", { name: "Status" })).toHaveText("Issued");
  await expect(page.getByRole("button", { name: "Send", exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("a revoked link no longer opens", async ({ page, account }) => {
  await openIssuedLetter(page, account);
  const url = await shareLink(page);

  await pressButton(page, "Revoke");
  await pressButton(page, "Revoke link");

  await expect(getDeliveryRows(page)).toContainText(["Link revoked."]);
  await expect((await openLink(page, url)).getByRole("textbox")).toHaveCount(0);
});

test("not sending the correction of a shared document warns of the dead link", async ({
  page,
  account,
}) => {
  await openIssuedLetter(page, account);
  await shareLink(page);
  await pressButton(page, "Correct and replace");
  await previewAndIssue(page, account.pin);

  await pressButton(page, "Don't send");

  await expect(page.getByRole("dialog")).toContainText("The patient holds a dead link");
});
