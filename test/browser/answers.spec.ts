import type { Page } from "@playwright/test";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { EXAM_REQUEST_BODY, getAnswers, REFERRAL_BODY } from "../support/answerRecords";
import type { TestAccount } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import { createPatient, issueDocument } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { chooseFiles, createPhotoFile } from "./support/attachments";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";

async function issueRequest(account: TestAccount, body: object): Promise<ClinicalDocument> {
  return issueDocument(account, (await createPatient(account)).id, body);
}

async function openRequest(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account);
  await openPatient(page);
  await page.getByRole("button", { name: /^(Referral|Exam request)/ }).click();
}

function getStatus(page: Page, label: string) {
  return page.getByText(label, { exact: true }).filter({ visible: true });
}

async function typeAnswer(page: Page): Promise<void> {
  await pressButton(page, "Record answer");
  await page.getByRole("textbox", { name: "Answer" }).fill("The murmur is innocent.");
}

test("a request takes text, a value of its exams and a photo as its answer", async ({
  page,
  account,
}) => {
  const request = await issueRequest(account, EXAM_REQUEST_BODY);
  await openRequest(page, account);
  await expect(getStatus(page, "Awaited")).toBeVisible();

  await typeAnswer(page);
  await page.getByRole("textbox", { name: /^HbA1c/ }).fill("7,1");
  await chooseFiles(page, "Camera", [await createPhotoFile()]);
  await expectAccessible(page);
  await pressButton(page, "Save answer");

  await expect(page.getByText("Answer saved")).toBeVisible();
  await expect(getStatus(page, "Answered")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Answer|Results|Photo),/ })).toHaveCount(3);
  const { answers } = await getAnswers(account, request.id);
  expect(answers.map(({ type }) => type).sort()).toEqual(["attachment", "measurement", "note"]);
  await expectAccessible(page);
});

test("an answer on the timeline leads to its request", async ({ page, account }) => {
  const { id, patientId } = await issueRequest(account, REFERRAL_BODY);
  await createNote(account, patientId, { category: "answer", answersId: id });
  await signIn(page, account);
  await openPatient(page);

  await page.getByRole("button", { name: /In answer to “Referral: Cardiology”/ }).click();
  await page.getByRole("button", { name: /^Open the request/ }).click();

  await expect(getStatus(page, "Answered")).toBeVisible();
});

test("an answer that is marked as an error reopens its request", async ({ page, account }) => {
  const { id, patientId } = await issueRequest(account, REFERRAL_BODY);
  await createNote(account, patientId, { category: "answer", answersId: id });
  await openRequest(page, account);

  await page.getByRole("button", { name: /^Answer,/ }).click();
  await pressButton(page, "Mark as error");
  await page.getByRole("textbox").fill("Another patient's");
  await pressButton(page, "Mark as entered in error");
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await pressButton(page, "Back");

  await expect(getStatus(page, "Awaited")).toBeVisible();
});

test("No answer expected can be undone", async ({ page, account }) => {
  await issueRequest(account, REFERRAL_BODY);
  await openRequest(page, account);

  await pressButton(page, "No answer expected");
  await expect(getStatus(page, "Not expected")).toBeVisible();
  await pressButton(page, "Await an answer");

  await expect(getStatus(page, "Awaited")).toBeVisible();
});

test("an answer that was left unsaved reopens from its request", async ({ page, account }) => {
  await issueRequest(account, REFERRAL_BODY);
  await openRequest(page, account);
  await typeAnswer(page);

  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Unfinished answer/ }).click();

  await expect(page.getByRole("textbox", { name: "Answer" })).toHaveValue(
    "The murmur is innocent.",
  );
});

test("an answer that is saved offline shows at once, and syncs", async ({ page, account }) => {
  const request = await issueRequest(account, REFERRAL_BODY);
  await openRequest(page, account);
  await typeAnswer(page);
  await page.context().setOffline(true);

  await pressButton(page, "Save answer");
  await expect(page.getByText("Answer saved on this phone")).toBeVisible();
  await expect(getStatus(page, "Answered")).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await getAnswers(account, request.id)).answers, { timeout: 20_000 })
    .toHaveLength(1);
});
