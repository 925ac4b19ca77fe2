import type { Bundle, DocumentReference } from "@medplum/fhirtypes";
import type { Browser, Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { generateClientAddress } from "../support/credentials";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import {
  CONSULTATION_BODY,
  getReplyPath,
  listReplies,
  REFERRAL_BODY,
  REPLY_FIELDS,
} from "../support/replies";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { createPhotoFile } from "./support/attachments";
import { expect, test } from "./support/fixtures";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { choosePatientOption, pressButton } from "./support/patients";
import { decodePdfQr, downloadFile, extractPageTexts } from "./support/pdf";
import { submitReplyWithFiles } from "./support/replies";
import { startTapCounter } from "./support/tapCounter";
import {
  listStoredDocuments,
  previewAndIssue,
  sendDocument,
  startDocument,
} from "./support/wizard";

const DOCX_FILE = {
  name: "letter.docx",
  mimeType: "application/msword",
  buffer: Buffer.from("PK"),
};

function openColleaguePhone(browser: Browser): Promise<Page> {
  return browser.newPage({
    javaScriptEnabled: false,
    extraHTTPHeaders: { "x-forwarded-for": generateClientAddress() },
  });
}

async function fillReplyForm(page: Page): Promise<void> {
  await page.getByLabel("Your name").fill(REPLY_FIELDS.name);
  await page.getByLabel("Your council number").fill(REPLY_FIELDS.registration);
  await page.getByLabel("Your reply").fill(REPLY_FIELDS.text);
}

async function openFirstReply(page: Page): Promise<void> {
  await pressButton(page, /^New replies/);
  await pressButton(page, /^Read/);
}

/** The patient takes losartan, and a reply to their referral is open on the screen. */
async function signInAndOpenReply(page: Page, account: TestAccount): Promise<void> {
  const { id } = await createPatient(account);
  await issueDocument(
    account,
    id,
    buildPrescriptionBody({ drugName: "Losartan", continuousUse: true }),
  );
  await submitReplyWithFiles(await issueDocument(account, id, REFERRAL_BODY));
  await signIn(page, account);
  await openFirstReply(page);
}

test("a referral goes the whole way, and its reply is accepted from Home in 3 taps", async ({
  page,
  browser,
  account,
}) => {
  test.slow();
  const patient = await createPatient(account);
  await signIn(page, account);

  await test.step("the doctor refers and sends", async () => {
    await startDocument(page, "Referral");
    await pressButton(page, "Cardiology");
    await page.getByRole("textbox", { name: "Question" }).fill("Please assess her palpitations.");
    await previewAndIssue(page, account.pin);
    await sendDocument(page);
    await expect
      .poll(async () => (await listStoredDocuments(account))[0].pdfUrl, { timeout: 60_000 })
      .not.toBeNull();
  });

  const letterPdf = await test.step("the patient downloads the letter", async () => {
    const patientPage = await openPatientLink(page, patient.email!);
    await answerIdentityQuestion(patientPage, "1990");
    const pdf = await downloadFile(patientPage.getByRole("button", { name: "Download PDF" }));
    await patientPage.close();
    return pdf;
  });

  await test.step("the colleague scans it and replies with a file", async () => {
    const colleaguePage = await openColleaguePhone(browser);
    await colleaguePage.goto(await decodePdfQr(letterPdf));
    await colleaguePage.getByRole("link", { name: /Reply/ }).click();
    await fillReplyForm(colleaguePage);
    await colleaguePage.getByLabel("File 1").setInputFiles(await createPhotoFile());
    await pressButton(colleaguePage, "Send reply");
    await expect(colleaguePage.getByRole("heading")).toHaveText("Your reply was received");
    await colleaguePage.close();
  });

  await test.step("the doctor accepts it", async () => {
    await pressButton(page, "Back");
    await expect(page.getByRole("button", { name: /^New replies/ })).toBeVisible({
      timeout: 45_000,
    });
    const getTapCount = await startTapCounter(page);
    await openFirstReply(page);
    await expect(page.getByRole("alert")).toContainText("Unconfirmed sender");
    await pressButton(page, "Accept");
    await expect(page.getByText("In the history", { exact: true })).toBeVisible();
    expect(await getTapCount()).toBe(3);
  });

  await test.step("it is in the timeline", async () => {
    await pressButton(page, /^Patient history/);
    await expect(
      page.getByRole("button", { name: /Reply from Dr. Lia Campos.*fibrillation/ }),
    ).toBeVisible();
    await expect(page.getByRole("button", { name: /Dr. Lia Campos.*Photo/ })).toBeVisible();
  });

  await test.step("it is in both exports", async () => {
    await choosePatientOption(page, "Export record");
    const recordPdf = await downloadFile(page.getByRole("button", { name: "Share PDF" }));
    expect((await extractPageTexts(recordPdf)).join("\n")).toContain(REPLY_FIELDS.text);

    const fhirFile = await downloadFile(page.getByRole("button", { name: "Share FHIR file" }));
    const texts = (JSON.parse(fhirFile.toString()) as Bundle<DocumentReference>).entry!.map(
      ({ resource }) =>
        Buffer.from(resource!.content?.[0].attachment.data ?? "", "base64").toString(),
    );
    expect(texts).toContainEqual(expect.stringContaining(REPLY_FIELDS.text));
  });
});

test("with no JavaScript, a refused file leaves the typed answers in the form", async ({
  browser,
  account,
}) => {
  const letter = await issueDocument(account, (await createPatient(account)).id, CONSULTATION_BODY);
  const page = await openColleaguePhone(browser);
  await page.goto(getReplyPath(letter));
  await fillReplyForm(page);
  await page.getByLabel("Anticoagulants").fill("Keep the warfarin.\nINR on the day.");
  await page.getByLabel("File 2").setInputFiles(DOCX_FILE);

  await pressButton(page, "Send reply");

  await expect(page.getByRole("alert")).toContainText("“letter.docx”: This file is not");
  await expect(page.getByLabel("Anticoagulants")).toHaveValue(
    "Keep the warfarin.\nINR on the day.",
  );
  await pressButton(page, "Send reply");
  expect(await listReplies(account, letter.id)).toHaveLength(1);
  await page.close();
});

test("a browser that is still sending a file of 30 MB gets its text back", async ({
  page,
  account,
}) => {
  const letter = await issueDocument(account, (await createPatient(account)).id, REFERRAL_BODY);
  await page.goto(getReplyPath(letter));
  await fillReplyForm(page);
  await page.getByLabel("File 1").setInputFiles({ ...DOCX_FILE, buffer: Buffer.alloc(30_000_000) });

  await pressButton(page, "Send reply");

  await expect(page.getByRole("alert")).toContainText("over 10 MB");
  await expect(page.getByLabel("Your reply")).toHaveValue(REPLY_FIELDS.text);
});

test("reloading sends the text of a reply that was refused unread", async ({ page, account }) => {
  const letter = await issueDocument(account, (await createPatient(account)).id, REFERRAL_BODY);
  await page.goto(getReplyPath(letter));
  await fillReplyForm(page);
  for (let index = 0; index < 60; index += 1) await page.request.get(getReplyPath(letter));
  await pressButton(page, "Send reply");
  await expect(page.getByText(/reload this page/)).toBeVisible();
  await expectAccessible(page);

  // Another address stands in for the minute's wait.
  await page.context().setExtraHTTPHeaders({ "x-forwarded-for": generateClientAddress() });
  await page.reload();

  const [{ id }] = await listReplies(account, letter.id);
  expect(await account.get(`/replies/${id}`)).toMatchObject({ text: REPLY_FIELDS.text });
});

test("every page of the reply form passes axe, and fits 320 points", async ({ page, account }) => {
  const letter = await issueDocument(account, (await createPatient(account)).id, CONSULTATION_BODY);
  await page.setViewportSize({ width: 320, height: 640 });

  async function checkPage(heading: string, name: string): Promise<void> {
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    await expectAccessible(page);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    await page.screenshot({ path: test.info().outputPath(`${name}.png`), fullPage: true });
  }

  await page.goto(getReplyPath(letter));
  await checkPage("Reply to this letter", "form");
  await fillReplyForm(page);
  await page.getByLabel("Anticoagulants").fill("x".repeat(200));
  await page.getByLabel("File 1").setInputFiles(DOCX_FILE);
  await pressButton(page, "Send reply");
  await checkPage("Your reply was not sent", "refusal");
  await page.getByLabel("File 1").setInputFiles(await createPhotoFile());
  await pressButton(page, "Send reply");
  await checkPage("Your reply was received", "receipt");
  await account.post(`/documents/${letter.id}/cancel`, { reason: "Not needed" });
  await page.reload();
  await checkPage("This letter takes no replies online", "closed");
  await page.goto(`/verify/${letter.verificationCode}/WRONG/reply`);
  await checkPage("This address does not work", "unknown");
});

test("a reply's files open before it is accepted", async ({ page, account }) => {
  await signInAndOpenReply(page, account);

  const pdf = await downloadFile(page.getByRole("button", { name: "PDF 2" }));
  await pressButton(page, "Photo 1");

  expect(pdf).toHaveLength(1000);
  await expect(page.getByRole("img", { name: "Photo 1" }).first()).toBeVisible();
});

test("an accepted reply offers Stop for a current medicine", async ({ page, account }) => {
  await signInAndOpenReply(page, account);
  await pressButton(page, "Accept");

  await pressButton(page, /^Stop Losartan/);

  await expect(page.getByRole("button", { name: "Stop medicine" })).toBeVisible();
});

test("an accepted reply offers Prescribed elsewhere", async ({ page, account }) => {
  await signInAndOpenReply(page, account);
  await pressButton(page, "Accept");

  await pressButton(page, "Prescribed elsewhere");

  await expect(page.getByLabel("Drug name")).toBeVisible();
});

test("a dismissed reply is restored from its letter", async ({ page, account }) => {
  await signInAndOpenReply(page, account);
  await pressButton(page, "Dismiss");
  await expect(page.getByText("No reply is waiting to be read")).toBeVisible();

  await pressButton(page, "Back");
  await pressButton(page, /Referral: Cardiology/);
  await pressButton(page, /^Dr. Lia Campos.*Dismissed/);
  await pressButton(page, "Restore");

  await expect(page.getByRole("button", { name: "Dismiss", exact: true })).toBeVisible();
});

test("a reply says that its letter was cancelled", async ({ page, account }) => {
  const letter = await issueDocument(account, (await createPatient(account)).id, REFERRAL_BODY);
  await submitReplyWithFiles(letter);
  await account.post(`/documents/${letter.id}/cancel`, { reason: "Wrong patient" });
  await signIn(page, account);

  await openFirstReply(page);

  await expect(page.getByText("The letter was cancelled")).toBeVisible();
});

test("an accept that fails says so, and can be retried", async ({ page, account }) => {
  await signInAndOpenReply(page, account);
  await page.route("**/accept", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Accept");

  await pressButton(page, "Retry");

  await expect(page.getByText("In the history", { exact: true })).toBeVisible();
});

test("a reply that is entered in error loses its files and its offers", async ({
  page,
  account,
}) => {
  await signInAndOpenReply(page, account);
  await pressButton(page, "Accept");

  await pressButton(page, "Entered in error");
  await pressButton(page, "Mark as error");

  await expect(page.getByText(/Letters and exports leave its content out/)).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Photo 1|Prescribed elsewhere)$/ })).toHaveCount(
    0,
  );
});
