import type { Page } from "@playwright/test";
import { REFERRAL_BODY } from "../support/answerRecords";
import type { TestAccount } from "../support/apiClient";
import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { disconnectApi, restartAppOffline, waitUntilTypingIsStored } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { fillStopForm, signInWithPrescription } from "./support/medicines";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";
import {
  getLetterText,
  getPreview,
  goBack,
  listStoredDocuments,
  openPreview,
  startDocument,
  writeLetter,
} from "./support/wizard";
import {
  DUE_COURSE,
  failSend,
  getCountTiles,
  openWorklist,
  REFUSED_PHONE,
  submitReply,
} from "./support/worklist";

function getRows(page: Page) {
  return page.getByRole("article");
}

/** Ends on Home, and returns the patient's e-mail address. */
async function signInWithFailedSend(page: Page, account: TestAccount, documentCount = 1) {
  const patient = await createPatient(account, { phone: REFUSED_PHONE });
  const documentIds: string[] = [];
  while (documentIds.length < documentCount)
    documentIds.push((await issueDocument(account, patient.id)).id);
  await failSend(account, documentIds);
  await signIn(page, account);
  return patient.email!;
}

async function signInWithReferral(page: Page, account: TestAccount, replyText?: string) {
  const referral = await issueDocument(account, (await createPatient(account)).id, REFERRAL_BODY);
  if (replyText) await submitReply(referral, replyText);
  await signIn(page, account);
}

async function signInWithDraft(page: Page, account: TestAccount) {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
}

test("Home shows only the counts that are not zero", async ({ page, account }) => {
  await signInWithDraft(page, account);

  await expect(getCountTiles(page)).toHaveCount(1);
  await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 1");
  await expectAccessible(page);
});

test("counts that fail to load say so, and Retry shows them", async ({ page, account }) => {
  await page.route("**/worklist?*", (route) => route.fulfill({ status: 500, body: "Error" }));
  await signInWithDraft(page, account);
  await expect(page.getByText("Could not load what needs attention")).toBeVisible();

  await page.unroute("**/worklist?*");
  await pressButton(page, "Retry");

  await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 1");
});

test.describe("refreshing the counts", () => {
  test("stops while another tab is open", async ({ page, account }) => {
    await page.clock.install();
    await signInWithDraft(page, account);
    await expect(getCountTiles(page)).toHaveCount(1);
    await page.getByRole("tab", { name: "More" }).click();
    const requestUrls: string[] = [];
    page.on("request", (request) => requestUrls.push(request.url()));

    const deliveryPoll = page.waitForResponse("**/deliveries/activity");
    await page.clock.fastForward("02:00");
    await deliveryPoll;

    expect(requestUrls.filter((url) => url.includes("/worklist?"))).toEqual([]);
  });

  test("happens on returning to Home", async ({ page, account }) => {
    await signInWithDraft(page, account);
    await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 1");
    await page.getByRole("tab", { name: "More" }).click();
    await createDraft(account, (await createPatient(account)).id);

    await page.getByRole("tab", { name: "Home" }).click();

    await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 2");
  });

  test("loads another phone's draft for the offline list", async ({ page, account }) => {
    await page.clock.install();
    await signInWithDraft(page, account);
    await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 1");
    await createDraft(account, (await createPatient(account)).id);

    const listResponse = page.waitForResponse("**/worklist/drafts");
    await page.clock.fastForward("00:21");
    await (await listResponse).finished();
    await disconnectApi(page);
    await openWorklist(page, "Unsigned drafts");

    await expect(getRows(page)).toHaveCount(2);
  });
});

test.describe("drafts", () => {
  test("a row opens its editor", async ({ page, account }) => {
    await signInWithDraft(page, account);
    await openWorklist(page, "Unsigned drafts");

    await pressButton(page, /^Continue/);

    await expect(getLetterText(page)).toHaveValue(LETTER_BODY.bodyText);
  });

  test("Discard deletes the draft", async ({ page, account }) => {
    await signInWithDraft(page, account);
    await openWorklist(page, "Unsigned drafts");

    await pressButton(page, /^Discard, /);
    await pressButton(page, "Discard");

    await expect(page.getByText("No draft is waiting to be signed")).toBeVisible();
    await expect.poll(() => listStoredDocuments(account)).toEqual([]);
  });

  test("the Discard sheet ends at its buttons when focus enters it as it opens", async ({
    page,
    account,
  }) => {
    await signInWithDraft(page, account);
    await openWorklist(page, "Unsigned drafts");

    await pressButton(page, /^Discard, /);
    await page.keyboard.press("Tab");

    const button = page.getByRole("button", { name: "Not now" });
    await expect
      .poll(() => button.evaluate((node) => innerHeight - node.getBoundingClientRect().bottom))
      .toBeCloseTo(20, 0);
  });

  test("one that is only on this phone is counted and listed, after a restart too", async ({
    page,
    account,
  }) => {
    await signInWithDraft(page, account);
    await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 1");
    await startDocument(page, "Letter");
    await disconnectApi(page);
    await writeLetter(page, "Home visit", "Seen at home.");
    await expect(page.getByText("Saved on this phone")).toBeVisible();
    await waitUntilTypingIsStored(page);

    await restartAppOffline(page);

    await expect(getCountTiles(page)).toHaveAccessibleName("Unsigned drafts, 2");
    await openWorklist(page, "Unsigned drafts");
    await expect(getRows(page).filter({ hasText: "Home visit" })).toBeVisible();
  });
});

test.describe("failed sends", () => {
  test("are marked on Home, in Documents and in the timeline", async ({ page, account }) => {
    await signInWithFailedSend(page, account);
    const markedRow = page.getByRole("button", { name: /Follow-up letter.*Send failed/ });
    await expect(markedRow).toBeVisible();

    await page.getByRole("tab", { name: "Documents" }).click();
    await expect(markedRow).toBeVisible();

    await openPatient(page);
    await expect(markedRow).toBeVisible();
  });

  test("are marked in Answers awaited", async ({ page, account }) => {
    const patient = await createPatient(account, { phone: REFUSED_PHONE });
    await failSend(account, [(await issueDocument(account, patient.id, REFERRAL_BODY)).id]);
    await signIn(page, account);

    await openWorklist(page, "Answers awaited");

    await expect(getRows(page)).toContainText("Send failed");
  });

  test("the documents of one message are resent in one message", async ({ page, account }) => {
    const email = await signInWithFailedSend(page, account, 2);
    await openWorklist(page, "Failed sends");

    await page.getByRole("button", { name: "Resend 2 together" }).first().click();
    await page.getByRole("checkbox", { name: "SMS" }).uncheck();
    await page.getByRole("checkbox", { name: "E-mail" }).check();
    await pressButton(page, "Send");

    await expect(page.getByText("No send needs attention")).toBeVisible();
    const patientPage = await openPatientLink(page, email);
    await answerIdentityQuestion(patientPage, "1990");
    await expect(patientPage.getByRole("article")).toHaveCount(2);
  });

  test("a wrong number is corrected from the send screen", async ({ page, account }) => {
    await signInWithFailedSend(page, account);
    await openWorklist(page, "Failed sends");
    await pressButton(page, /^Resend/);

    await pressButton(page, "Change contacts");
    await page.getByRole("textbox", { name: "Phone" }).fill("(11) 98765-7101");
    await pressButton(page, /^Save/);

    await expect(page.getByRole("checkbox", { name: "SMS, +55 11 98765 7101" })).toBeChecked();
  });

  test("Dismiss clears the count", async ({ page, account }) => {
    await signInWithFailedSend(page, account);
    await openWorklist(page, "Failed sends");

    await pressButton(page, /^Dismiss/);
    await expect(getRows(page)).toContainText("Dismissed");
    await goBack(page);

    await expect(getCountTiles(page)).toHaveCount(0);
  });

  test("a dismissal that fails says so, and keeps the row", async ({ page, account }) => {
    await signInWithFailedSend(page, account);
    await openWorklist(page, "Failed sends");
    await disconnectApi(page);

    await pressButton(page, /^Dismiss/);

    await expect(page.getByText("Rubrica cannot be reached.")).toBeVisible();
    await expect(page.getByRole("button", { name: /^Resend/ })).toBeEnabled();
  });
});

test("a reply is accepted from Home in 3 taps", async ({ page, account }) => {
  await signInWithReferral(page, account, "The murmur is innocent.");
  const getTapCount = await startTapCounter(page);

  await openWorklist(page, "New replies");
  await pressButton(page, /^Read/);
  await pressButton(page, /^Accept/);

  await expect.poll(() => account.get("/worklist")).toMatchObject({ replies: 0, awaiting: 0 });
  expect(await getTapCount()).toBe(3);
});

test("an answer that is recorded offline clears the count", async ({ page, account }) => {
  await signInWithReferral(page, account);
  await openWorklist(page, "Answers awaited");
  await disconnectApi(page);

  await pressButton(page, /^Record answer/);
  await page.getByRole("textbox", { name: "Answer" }).fill("The murmur is innocent.");
  await pressButton(page, "Save answer");
  await pressButton(page, "Back to Home");

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(getCountTiles(page)).toHaveCount(0);
});

test.describe("renewals", () => {
  test("Renew writes a prescription of the due medicines alone", async ({ page, account }) => {
    await signInWithPrescription(page, account, [
      { drugName: "Losartan", ...DUE_COURSE },
      { drugName: "Metformin", continuousUse: true, durationDays: 90 },
    ]);
    await openWorklist(page, "Renewals due");

    await pressButton(page, /^Renew, /);
    await openPreview(page);

    await expect(getPreview(page).getByRole("article")).toContainText("Losartan");
    await expect(getPreview(page).getByRole("article")).not.toContainText("Metformin");
  });

  test("stopping the medicine clears the count", async ({ page, account }) => {
    await signInWithPrescription(page, account, [{ drugName: "Losartan", ...DUE_COURSE }]);
    await expect(getCountTiles(page)).toHaveAccessibleName("Renewals due, 1");

    await fillStopForm(page, "Losartan", ["Not effective"]);
    await pressButton(page, "Stop medicine");
    await expect(page.getByRole("tab", { name: "Medicines" })).toBeVisible();
    await goBack(page);
    await page.getByRole("tab", { name: "Home" }).click();

    await expect(getCountTiles(page)).toHaveCount(0);
  });
});

const DISMISSIBLE_LISTS = [
  { name: "failedDeliveries", title: "Failed sends", signInWithRow: signInWithFailedSend },
  {
    name: "replies",
    title: "New replies",
    signInWithRow: (page: Page, account: TestAccount) => signInWithReferral(page, account, "Seen."),
  },
  { name: "awaiting", title: "Answers awaited", signInWithRow: signInWithReferral },
  {
    name: "renewals",
    title: "Renewals due",
    signInWithRow: (page: Page, account: TestAccount) =>
      signInWithPrescription(page, account, [{ drugName: "Losartan", ...DUE_COURSE }]),
  },
];

for (const { name, title, signInWithRow } of DISMISSIBLE_LISTS) {
  test(`Undo restores a dismissed row of ${title}`, async ({ page, account }) => {
    await signInWithRow(page, account);
    await openWorklist(page, title);
    const dismissButton = page.getByRole("button", { name: /^(Dismiss|No answer expected)/ });
    await dismissButton.click();
    await expect.poll(() => account.get("/worklist")).toMatchObject({ [name]: 0 });

    await pressButton(page, /^Undo/);

    await expect(dismissButton).toBeEnabled();
    expect(await account.get("/worklist")).toMatchObject({ [name]: 1 });
  });
}
