import type { Page, Route } from "@playwright/test";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { getSmsInboxAddress } from "../../dev/inboxSmsSender";
import type { TestAccount } from "../support/apiClient";
import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { takeDocumentLink } from "./support/inbox";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { downloadFile, extractPageTexts } from "./support/pdf";
import { openPreview, previewAndIssue, sendDocument, skipSending } from "./support/wizard";

async function openIssuedLetter(page: Page, account: TestAccount, patientFields = {}) {
  const patient = await createPatient(account, patientFields);
  const document = await issueDocument(account, patient.id);
  await signIn(page, account);
  await page.getByRole("button", { name: LETTER_BODY.title }).click();
  await expect(getStatus(page)).toHaveText("Issued");
  const getDocument = () => account.get<ClinicalDocument>(`/documents/${document.id}`);
  return { patient, document, getDocument };
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getStatus(page: Page) {
  return page.getByRole("group", { name: "Status" });
}

function getDeliveryLog(page: Page) {
  return page.getByRole("list", { name: "Delivery log" });
}

async function openSendScreen(page: Page) {
  await getButton(page, /^(Send|Resend)$/).click();
  await expect(page.getByRole("heading", { name: "Send to Ana Teste" })).toBeVisible();
}

async function sendByDefaultChannel(page: Page) {
  await openSendScreen(page);
  await getButton(page, "Send").click();
}

async function chooseAction(page: Page, name: string) {
  await getButton(page, "More actions").click();
  await page.getByRole("button", { name }).click();
}

test("acceptance check 8: Cancel", async ({ page, account }) => {
  const { patient } = await openIssuedLetter(page, account);
  await sendByDefaultChannel(page);
  await expect(getStatus(page)).toContainText("Sent");

  await chooseAction(page, "Cancel document");
  await getButton(page, "Cancel document").click();
  await expect(page.getByText("Give a reason for cancelling.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Reason" }).fill("Wrong dose");
  await getButton(page, "Cancel document").click();
  await expect(getStatus(page)).toHaveText("Cancelled");

  await getButton(page, /^Patient history/).click();
  await expect(getButton(page, /Follow-up letter.*Cancelled/)).toBeVisible();

  const patientPage = await openPatientLink(page, patient.email!);
  await expect(patientPage.getByRole("heading")).toHaveText(/^Cancelled on \d+ \w+ \d{4}$/);
  await expectAccessible(patientPage);
});

test("acceptance check 10: Public view", async ({ page, account }) => {
  const { patient } = await openIssuedLetter(page, account);
  await sendByDefaultChannel(page);
  await expect(getDeliveryLog(page)).toContainText("Accepted by the mail server.");

  const patientPage = await openPatientLink(page, patient.email!);
  await answerIdentityQuestion(patientPage, "1989");
  await expect(patientPage.getByRole("alert")).toContainText("does not match");
  await expect(patientPage.getByRole("article")).toHaveCount(0);
  await expectAccessible(patientPage);

  await answerIdentityQuestion(patientPage, "1990");
  await expect(patientPage.getByRole("article")).toContainText(LETTER_BODY.bodyText);
  await expectAccessible(patientPage);
  await expect(getStatus(page)).toContainText("Viewed");
});

test("acceptance check 11: Immutability", async ({ page, account }) => {
  const { getDocument } = await openIssuedLetter(page, account);
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(getButton(page, /^Edit/)).toHaveCount(0);
  await expectAccessible(page);

  await chooseAction(page, "Duplicate");
  const titleField = page.getByRole("textbox", { name: "Title" });
  await expect(titleField).toHaveValue(LETTER_BODY.title);
  await titleField.fill("Second letter");
  await openPreview(page);
  await expect(page.getByRole("article")).toContainText("Second letter");
  expect(await getDocument()).toMatchObject({ status: "issued", title: LETTER_BODY.title });
});

test("a phone number added while sending receives the SMS", async ({ page, account }) => {
  await openIssuedLetter(page, account, { email: null });
  await openSendScreen(page);
  await expect(page.getByRole("checkbox", { name: "SMS" })).toBeDisabled();
  await expectAccessible(page);

  await getButton(page, "Add phone number").click();
  await page.getByRole("textbox", { name: "Phone" }).fill("(11) 98765-7001");
  await getButton(page, /^Save/).click();
  await expect(page.getByRole("checkbox", { name: "SMS, +55 11 98765 7001" })).toBeChecked();
  await getButton(page, "Send").click();
  await expect(getDeliveryLog(page)).toContainText("Accepted by the SMS gateway.");

  const patientPage = await openPatientLink(page, getSmsInboxAddress("+5511987657001"));
  await expect(patientPage.getByRole("textbox")).toHaveAccessibleName(
    "The patient's year of birth",
  );
});

test("the last choice of channels is preselected", async ({ page, account }) => {
  await openIssuedLetter(page, account, { phone: "(11) 98765-7002" });
  await openSendScreen(page);
  await page.getByRole("checkbox", { name: "SMS" }).check();
  await getButton(page, "Send").click();
  await expect(getStatus(page)).toContainText("Sent");

  await openSendScreen(page);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
});

test("after Don't send it is the main action, and a channel stays ticked", async ({
  page,
  account,
}) => {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await page.getByRole("button", { name: LETTER_BODY.title }).click();
  await previewAndIssue(page, account.pin);
  const mainActionColor = await getButton(page, "Send").evaluate(
    (button) => getComputedStyle(button).backgroundColor,
  );
  await skipSending(page);

  await chooseAction(page, "Duplicate");
  await previewAndIssue(page, account.pin);
  await expect(getButton(page, "Don't send")).toHaveCSS("background-color", mainActionColor);
  await expect(page.getByRole("checkbox", { name: "E-mail" })).toBeChecked();
});

test("a failure shows a toast, the provider's error and Resend, with notifications off", async ({
  page,
  account,
}) => {
  await account.patch("/me", { notificationsEnabled: false });
  await openIssuedLetter(page, account, { email: null, phone: "(11) 98765-0000" });
  await sendByDefaultChannel(page);
  await expect(
    page.getByRole("status").filter({ hasText: "SMS to Ana Teste failed" }),
  ).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("The SMS gateway refused this message.");
  await expect(getDeliveryLog(page)).toContainText("refuses numbers that end in 0000");

  await getButton(page, "Resend").click();
  await getButton(page, "Send").click();
  await expect(getDeliveryLog(page).getByRole("listitem")).toHaveCount(2);
});

test("sending waits for a connection", async ({ page, account, context }) => {
  await openIssuedLetter(page, account);
  await openSendScreen(page);
  await context.setOffline(true);
  await expect(page.getByText("Connect to issue and send")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, "Send").click();
  await expect(getStatus(page)).toContainText("Sent");
});

async function loseNextSendResponse(page: Page) {
  await page.route(
    "**/send",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test("sending again after a lost response makes one delivery", async ({ page, account }) => {
  const { getDocument } = await openIssuedLetter(page, account);
  await loseNextSendResponse(page);
  await sendByDefaultChannel(page);
  await getButton(page, "Retry").click();
  await expect(getStatus(page)).toContainText("Sent");
  expect((await getDocument()).deliveries).toHaveLength(1);
});

test("an address that is corrected after a lost response gets the message", async ({
  page,
  account,
}) => {
  const { patient, getDocument } = await openIssuedLetter(page, account);
  const correctedEmail = `corrected.${patient.email}`;
  await loseNextSendResponse(page);
  await sendByDefaultChannel(page);
  await expect(getButton(page, "Retry")).toBeVisible();

  await getButton(page, "Change contacts").click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(correctedEmail);
  await getButton(page, /^Save/).click();
  await expect(page.getByRole("checkbox", { name: correctedEmail })).toBeChecked();
  await getButton(page, "Send").click();

  await expect
    .poll(async () => (await getDocument()).deliveries.map(({ destination }) => destination))
    .toEqual([patient.email, correctedEmail]);
});

test("a replacement and its original link to each other", async ({ page, account }) => {
  await openIssuedLetter(page, account);
  await getButton(page, "Correct and replace").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Corrected letter");
  await previewAndIssue(page, account.pin);
  await skipSending(page);

  await getButton(page, /^Open the original/).click();
  await expect(getStatus(page)).toHaveText("Cancelled");
  await getButton(page, "Open the replacement").click();
  await expect(page.getByRole("article")).toContainText("Corrected letter");
});

test("Save as template opens the wording once the medicines have loaded", async ({
  page,
  account,
}) => {
  await openIssuedLetter(page, account);
  const pendingRoutes: Route[] = [];
  await page.route(/medications\?complete=true/, (route) => void pendingRoutes.push(route));
  await chooseAction(page, "Save as template");
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  const wording = page.getByRole("region", { name: "Your template" });
  await expect(wording).toBeHidden();

  await pendingRoutes[0]!.continue();
  await expect(wording).toContainText(LETTER_BODY.title);
});

test("Share PDF works straight after Send, while the upload is pending", async ({
  page,
  account,
}) => {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
  await page.route("**/dev/pdf", () => {}, { times: 1 });
  await page.getByRole("button", { name: LETTER_BODY.title }).click();
  await Promise.all([page.waitForRequest("**/dev/pdf"), previewAndIssue(page, account.pin)]);
  await sendDocument(page);

  const [pageText] = await extractPageTexts(await downloadFile(getButton(page, "Share PDF")));
  expect(pageText).toContain(LETTER_BODY.bodyText);
});

test("Share PDF hands over the signed document", async ({ page, account }) => {
  const { document } = await openIssuedLetter(page, account);
  const [pageText] = await extractPageTexts(await downloadFile(getButton(page, "Share PDF")));
  expect(pageText).toContain(LETTER_BODY.bodyText);
  expect(pageText).toContain(document.verificationCode);
});

test("a failed PDF upload is retried in the background", async ({ page, account }) => {
  await page.route("**/dev/pdf", (route) => route.abort(), { times: 1 });
  const failedRequest = page.waitForEvent("requestfailed", { timeout: 0 });
  const { getDocument } = await openIssuedLetter(page, account);
  await failedRequest;

  await expect.poll(getDocument, { timeout: 60_000 }).toMatchObject({ pdfUrl: expect.any(String) });
});

test("the patient downloads the PDF without JavaScript", async ({ page, account, browser }) => {
  const { patient, getDocument } = await openIssuedLetter(page, account);
  await sendByDefaultChannel(page);
  await expect.poll(getDocument, { timeout: 60_000 }).toMatchObject({ pdfUrl: expect.any(String) });

  const patientPage = await browser.newPage({ javaScriptEnabled: false });
  await patientPage.goto(await takeDocumentLink(patient.email!));
  await answerIdentityQuestion(patientPage, "1990");
  const [pageText] = await extractPageTexts(
    await downloadFile(getButton(patientPage, "Download PDF")),
  );
  expect(pageText).toContain(LETTER_BODY.bodyText);
  await patientPage.close();
});

test("a pharmacist checks a printed code", async ({ page, account }) => {
  const patient = await createPatient(account);
  const { verificationCode } = await issueDocument(account, patient.id);
  await page.goto("/verify");
  await expectAccessible(page);
  await page
    .getByRole("textbox", { name: "Verification code" })
    .fill(verificationCode!.toLowerCase());
  await getButton(page, "Check").click();
  await expect(page.getByRole("heading")).toHaveText("This document was issued in Rubrica");
  await expectAccessible(page);
});
