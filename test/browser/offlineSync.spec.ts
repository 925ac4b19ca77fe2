import type { Page } from "@playwright/test";
import { createDraft, createPatient, issueDocument, issueDraft } from "../support/records";
import { signIn, signOut, signUpAccount, submitSignIn } from "./support/accounts";
import { expectAccessible } from "./support/accessibility";
import { disconnectApi, reconnectApi, restartAppOffline } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { getPatientRow, openPatient, pressButton } from "./support/patients";
import { chooseDocumentType, startDocument } from "./support/wizard";

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByRole("status").getByText("You are offline")).toBeVisible();
}

async function addAllergyAndSave(page: Page, allergy: string) {
  await page.getByRole("textbox", { name: "Allergy" }).fill(allergy);
  await pressButton(page, "Save patient");
  await expect(page.getByRole("button", { name: "Add note" })).toBeVisible();
}

async function addPatient(page: Page, name: string, taxId = "") {
  await page.getByRole("tab", { name: "Patients" }).click();
  await page.getByRole("button", { name: "Add patient" }).first().click();
  await page.getByRole("textbox", { name: "Full name" }).fill(name);
  await page.getByLabel("Birth date").fill("1990-01-01");
  await page.getByRole("radio", { name: "Female" }).click();
  await page.getByRole("textbox", { name: "Tax ID (optional)" }).fill(taxId);
  await addAllergyAndSave(page, "latex");
}

async function addNote(page: Page, text: string) {
  await pressButton(page, "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill(text);
  await pressButton(page, "Save note");
}

async function typeLetterText(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Text", exact: true }).fill(text);
}

async function addDraft(page: Page, text: string) {
  await pressButton(page, "New document");
  await chooseDocumentType(page, "Letter");
  await typeLetterText(page, text);
  await expect(
    page.getByText("Saved on this phone", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

async function listDocumentTexts(account) {
  const { items } = await account.get("/documents");
  const documents = await Promise.all(items.map(({ id }) => account.get(`/documents/${id}`)));
  return documents.map(({ bodyText }) => bodyText).sort();
}

async function listHistorySummaries(account) {
  const [patient] = (await account.get("/patients")).items;
  const { items } = patient ? await account.get(`/patients/${patient.id}/history`) : { items: [] };
  return items.map(({ summary }) => summary);
}

test("a patient, note and draft made offline survive a restart and sync", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await disconnectApi(page);
  await addPatient(page, "Zélia Dias");
  await addNote(page, "First visit");
  await addDraft(page, "Written offline");

  await restartAppOffline(page);
  await reconnectApi(page);

  await expect
    .poll(() => listHistorySummaries(account))
    .toEqual(expect.arrayContaining(["First visit", "Written offline"]));
});

test("an opened history and document show offline after a restart", async ({ page, account }) => {
  const { verificationCode } = await issueDocument(account, (await createPatient(account)).id);
  async function openDocument() {
    await openPatient(page);
    await page.getByRole("button", { name: /^Follow-up letter/ }).click();
    await expect(page.getByText(verificationCode).first()).toBeVisible();
  }
  await signIn(page, account);
  await openDocument();

  await disconnectApi(page);
  await restartAppOffline(page);

  await openDocument();
  await expect(page.getByRole("status").getByText("You are offline")).toBeVisible();
});

const REMOTE_CHANGES = {
  edited: {
    applyChange: (account, { id, revision }) =>
      account.patch(`/documents/${id}`, { revision, bodyText: "Other phone" }),
    expectedTexts: ["Other phone", "This phone"],
  },
  issued: {
    applyChange: (account, { id }) => issueDraft(account, id),
    expectedTexts: ["Original", "This phone"],
  },
  deleted: {
    applyChange: (account, { id }) => account.delete(`/documents/${id}`),
    expectedTexts: ["This phone"],
  },
};

for (const [changeName, { applyChange, expectedTexts }] of Object.entries(REMOTE_CHANGES)) {
  test(`an edit to a draft that another device ${changeName} becomes a copy`, async ({
    page,
    account,
  }) => {
    const patient = await createPatient(account);
    const draft = await createDraft(account, patient.id, {
      type: "other",
      title: "Shared",
      bodyText: "Original",
    });
    await signIn(page, account);
    await page.getByRole("button", { name: /Shared/ }).click();
    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Shared");

    await applyChange(account, draft);
    await typeLetterText(page, "This phone");

    await expect(page.getByText("Your version was kept as a copy")).toBeVisible();
    await expect.poll(() => listDocumentTexts(account)).toEqual(expectedTexts);
  });
}

test("typing on after a lost save response makes no copy", async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  await startDocument(page, "Letter");
  await typeLetterText(page, "One");
  await expect.poll(() => listDocumentTexts(account)).toEqual(["One"]);
  await page.route("**/documents/*", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await typeLetterText(page, "One two");
  await expect.poll(() => listDocumentTexts(account)).toEqual(["One two"]);

  await typeLetterText(page, "One two three");

  await expect.poll(() => listDocumentTexts(account)).toEqual(["One two three"]);
});

test("a stale patient edit keeps an allergy that another device added", async ({
  page,
  account,
}) => {
  const { id, revision } = await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  await goOffline(page);
  await pressButton(page, "Patient options");
  await pressButton(page, /^Edit/);
  await addAllergyAndSave(page, "latex");
  await account.patch(`/patients/${id}`, { revision, allergies: ["penicillin"] });

  await page.context().setOffline(false);

  await expect
    .poll(() => account.get(`/patients/${id}`))
    .toMatchObject({ allergies: ["penicillin", "latex"] });
});

for (const [match, name, taxId] of [
  ["tax ID", "Ana T. Silva", "11144477735"],
  ["name and birth date", "ana teste", ""],
]) {
  test(`work for an offline patient moves to the record with the same ${match}`, async ({
    page,
    account,
  }) => {
    await createPatient(account, { taxId: "111.444.777-35", allergies: ["penicillin"] });
    await signIn(page, account);
    await goOffline(page);
    await addPatient(page, name, taxId);
    await addNote(page, "First visit");
    await pressButton(page, "Back");
    await page.getByRole("tab", { name: "Home" }).click();

    await page.context().setOffline(false);
    await pressButton(page, /Some work could not sync/);
    await expectAccessible(page);
    await pressButton(page, "Move to the existing record");

    await expect.poll(() => listHistorySummaries(account)).toContain("First visit");
    expect((await account.get("/patients")).items).toMatchObject([
      { name: "Ana Teste", allergies: ["penicillin", "latex"] },
    ]);
  });
}

test("a second account on the phone sees and uploads nothing of the first", async ({
  page,
  account,
}) => {
  const secondAccount = await signUpAccount();
  await createPatient(account);
  await createPatient(secondAccount, { name: "Bruno Costa" });
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, "Back");
  await goOffline(page);
  await addPatient(page, "Zélia Dias");
  await pressButton(page, "Back");
  await signOut(page);

  await page.context().setOffline(false);
  await submitSignIn(page, secondAccount);
  await page.getByRole("tab", { name: "Patients" }).click();

  await expect(getPatientRow(page, "Bruno Costa")).toBeVisible();
  await expect(page.getByText(/Ana Teste|Zélia Dias/)).toHaveCount(0);
  expect((await secondAccount.get("/patients")).items).toMatchObject([{ name: "Bruno Costa" }]);
});

test("the phone's storage holds no patient's name in clear text", async ({ page, account }) => {
  await issueDocument(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);
  await goOffline(page);
  await addDraft(page, "About Ana Teste");

  const entries = await page.evaluate(() => Object.entries(localStorage));

  const storedText = entries
    .flatMap(([key, value]) => [key, value, Buffer.from(value, "base64")])
    .join();
  expect(storedText).toMatch(/\/cache\//);
  expect(storedText).toMatch(/\/outbox\//);
  expect(storedText).not.toContain("Ana Teste");
});
