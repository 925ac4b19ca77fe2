import { createPatient } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import {
  disconnectApi,
  reconnectApi,
  restartAppOffline,
  waitUntilTypingIsStored,
} from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { addMedicine } from "./support/prescriptions";
import {
  chooseDocumentType,
  getLetterText,
  getPreview,
  getRecentDocuments,
  goBack,
  listStoredDocuments,
  openPreview,
  signDocument,
  startDocument,
} from "./support/wizard";

const UNCHECKED_NOTICE = "Alerts have not been checked";

test.beforeEach(async ({ page, account }) => {
  await createPatient(account, { allergies: ["penicillin"] });
  await signIn(page, account);
  // This button appears once the patient list has loaded, and so is cached.
  await expect(page.getByRole("button", { name: "Write your first document" })).toBeVisible();
});

test("acceptance check 9: Offline draft", async ({ page, context, account }) => {
  await context.setOffline(true);
  await startDocument(page, "Exam request");
  await page.getByRole("button", { name: "Add exam" }).click();
  await page.getByRole("textbox", { name: "Exam name" }).fill("Blood count");
  await openPreview(page);
  await expect(getPreview(page)).toContainText("Blood count");
  await expect(page.getByText(UNCHECKED_NOTICE)).toBeVisible();

  await page.getByRole("button", { name: "Issue" }).click();
  await expect(page.getByText("Connect to issue and send")).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect.poll(() => listStoredDocuments(account)).toMatchObject([{ status: "draft" }]);
  await expect(page.getByText(UNCHECKED_NOTICE)).toBeHidden();
  await signDocument(page, account.pin);
  expect(await listStoredDocuments(account)).toMatchObject([
    { status: "issued", examItems: [{ examName: "Blood count" }] },
  ]);
});

test("a prescription previewed offline gets its alerts on reconnecting", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await startDocument(page, "Prescription");
  await addMedicine(page, "Amoxicillin");
  await openPreview(page);

  await context.setOffline(false);

  await expect(page.getByRole("checkbox", { name: "I have reviewed this alert" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Issue" })).toBeDisabled();
});

test("a sentence typed offline survives a restart, in one draft", async ({ page, account }) => {
  const sentence = "Please return in two weeks with the results.";
  await disconnectApi(page);
  await startDocument(page, "Letter");
  await getLetterText(page).pressSequentially(sentence);
  await goBack(page);
  await waitUntilTypingIsStored(page);

  await restartAppOffline(page);
  await getRecentDocuments(page).click();
  await expect(getLetterText(page)).toHaveValue(sentence);
  await expect(page.getByText("Saved on this phone")).toBeVisible();

  await reconnectApi(page);
  await expect.poll(() => listStoredDocuments(account)).toMatchObject([{ bodyText: sentence }]);
});

test("a document for a patient added offline is issued after reconnecting", async ({
  page,
  context,
  account,
}) => {
  await context.setOffline(true);
  await page.getByRole("button", { name: "New document" }).click();
  await chooseDocumentType(page, "Attendance declaration");
  await page.getByRole("button", { name: "Add patient" }).click();
  await page.getByRole("textbox", { name: "Full name" }).fill("Bruno Costa");
  await page.getByLabel("Birth date").fill("1968-05-04");
  await page.getByRole("radio", { name: "Male", exact: true }).click();
  await page.getByRole("button", { name: "Save patient" }).click();
  await openPreview(page);

  await context.setOffline(false);
  await expect(page.getByText(UNCHECKED_NOTICE)).toBeHidden();
  await signDocument(page, account.pin);

  expect(await listStoredDocuments(account)).toMatchObject([
    { patientName: "Bruno Costa", status: "issued" },
  ]);
});
