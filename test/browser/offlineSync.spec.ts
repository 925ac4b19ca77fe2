import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createNote } from "../support/historyRecords";
import { createDraft, createPatient, issueDocument, issueDraft } from "../support/records";
import { signIn, signOut, signUpAccount, submitSignIn } from "./support/accounts";
import { expectAccessible } from "./support/accessibility";
import {
  disconnectApi,
  loseNextResponse,
  reconnectApi,
  restartApp,
  restartAppOffline,
  waitUntilTypingIsStored,
} from "./support/appLock";
import { expect, test } from "./support/fixtures";
import {
  choosePatientOption,
  getPatientRow,
  openPatient,
  pressButton,
  startNewPatient,
} from "./support/patients";
import {
  chooseDocumentType,
  getLetterText,
  getRecentDocuments,
  listStoredDocuments,
  signInAndStartDocument,
} from "./support/wizard";

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByRole("status").getByText("You are offline")).toBeVisible();
}

async function addAllergyAndSave(page: Page, allergy: string) {
  await page.getByRole("textbox", { name: "Allergy" }).fill(allergy);
  await pressButton(page, "Save patient");
  await expect(page.getByRole("button", { name: "Add note" })).toBeVisible();
}

/** `details` holds the text for each optional field, by the start of its label. */
async function addPatient(page: Page, name: string, details: Record<string, string> = {}) {
  await startNewPatient(page, name);
  for (const [label, text] of Object.entries(details))
    await page.getByRole("textbox", { name: label }).fill(text);
  await addAllergyAndSave(page, "latex");
}

async function reconnectAndOpenRefusedWork(page: Page) {
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.context().setOffline(false);
  await pressButton(page, /Some work could not sync/);
}

function getNoteText(page: Page) {
  return page.getByRole("textbox", { name: "Note" });
}

async function addNote(page: Page, text: string) {
  await pressButton(page, "Add note");
  await getNoteText(page).fill(text);
  await pressButton(page, "Save note");
  await expect(getNoteText(page)).toBeHidden();
}

async function startAddendum(page: Page, account: TestAccount) {
  await createNote(account, (await createPatient(account)).id);
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, /^Visit/);
  await pressButton(page, "Add addendum");
}

async function typeLetterText(page: Page, text: string) {
  await getLetterText(page).fill(text);
}

async function addDraft(page: Page, text: string) {
  await pressButton(page, "New document");
  await chooseDocumentType(page, "Letter");
  await typeLetterText(page, text);
  await expect(
    page.getByText("Saved on this phone", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await waitUntilTypingIsStored(page);
}

async function listDocumentTexts(account) {
  return (await listStoredDocuments(account)).map(({ bodyText }) => bodyText).sort();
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
    await pressButton(page, "Back");
    await expect(getRecentDocuments(page).first()).toHaveAccessibleName(/Copy from .+, \d\d:\d\d/);
  });
}

test("typing on after a lost save response makes no copy", async ({ page, account }) => {
  await signInAndStartDocument(page, account, "Letter");
  await typeLetterText(page, "One");
  await expect.poll(() => listDocumentTexts(account)).toEqual(["One"]);
  await loseNextResponse(page, "**/documents/*");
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
  await choosePatientOption(page, "Edit patient");
  await addAllergyAndSave(page, "latex");
  await account.patch(`/patients/${id}`, { revision, allergies: ["penicillin"] });

  await page.context().setOffline(false);

  await expect
    .poll(() => account.get(`/patients/${id}`))
    .toMatchObject({ allergies: ["penicillin", "latex"] });
});

test("an offline patient is compared with the existing record before the move", async ({
  page,
  account,
}) => {
  await createPatient(account, { email: "old@example.test", allergies: ["penicillin"] });
  await signIn(page, account);
  await goOffline(page);
  await addPatient(page, "Ana Teste", { "E-mail": "new@example.test", Phone: "(11) 98765-4321" });
  await addNote(page, "First visit");
  await reconnectAndOpenRefusedWork(page);

  await pressButton(page, "Move to the existing record");
  await expect(page.getByRole("button", { name: "Continue" })).toBeDisabled();
  await page.getByRole("radio", { name: "On this phone: new@example.test" }).click();
  await expectAccessible(page);
  await pressButton(page, "Continue");
  await pressButton(page, "Move");

  await expect.poll(() => listHistorySummaries(account)).toContain("First visit");
  expect((await account.get("/patients")).items).toMatchObject([
    { email: "new@example.test", phone: "+5511987654321", allergies: ["penicillin", "latex"] },
  ]);
});

test("a record that shares only the tax ID is shown as possibly another person", async ({
  page,
  account,
}) => {
  const taxId = "111.444.777-35";
  await createPatient(account, { name: "José Dias", birthDate: "1941-05-02", sex: "male", taxId });
  await signIn(page, account);
  await goOffline(page);
  await addPatient(page, "Zélia Dias", { "Tax ID": "11144477735" });
  await reconnectAndOpenRefusedWork(page);

  await pressButton(page, "Move to the existing record");

  await expect(page.getByText("These may be two people")).toBeVisible();
  await expect(page.getByText("Still to choose: Name, Birth date, Sex")).toBeVisible();
});

test("a note for a patient deleted elsewhere can be read, copied and moved", async ({
  page,
  context,
  account,
}) => {
  const deletedPatient = await createPatient(account);
  await createPatient(account, { name: "Bruno Costa" });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(page, account);
  await openPatient(page);
  await goOffline(page);
  await addNote(page, "Home visit");
  await account.request("DELETE", `/patients/${deletedPatient.id}`, { pin: account.pin });
  await reconnectAndOpenRefusedWork(page);
  await expectAccessible(page);

  await pressButton(page, "Copy");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Home visit");
  await pressButton(page, "Move to a patient");
  await getPatientRow(page, "Bruno Costa").click();
  await pressButton(page, "Move");

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect(await listHistorySummaries(account)).toEqual(["Home visit"]);
});

test("a note reopens as typed after leaving it and after a restart", async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  await pressButton(page, "Add note");
  await getNoteText(page).fill("Chest is");
  await pressButton(page, "Back");
  await pressButton(page, "Unfinished note, Chest is");
  await getNoteText(page).press("End");
  await getNoteText(page).pressSequentially(" clear");
  await expectAccessible(page);
  await waitUntilTypingIsStored(page);

  await restartApp(page, account.pin);
  await openPatient(page);
  await pressButton(page, "Add note");
  await pressButton(page, "Save note");

  await expect(
    page.getByRole("button", { name: /^Visit, .+, \d\d:\d\d, Chest is clear/ }),
  ).toBeVisible();
  expect(await listHistorySummaries(account)).toEqual(["Chest is clear"]);
});

test("an addendum reopens as typed after a restart, until it is saved", async ({
  page,
  account,
}) => {
  await startAddendum(page, account);
  await page.getByRole("textbox", { name: "Addendum" }).fill("Culture was negative");
  await expectAccessible(page);
  await waitUntilTypingIsStored(page);

  await restartApp(page, account.pin);
  await openPatient(page);
  await pressButton(page, /^Visit/);
  await pressButton(page, "Unfinished addendum, Culture was negative");
  await pressButton(page, "Save addendum");

  await expect(page.getByRole("button", { name: "Add addendum" })).toBeVisible();
  await expect(page.getByText("Culture was negative", { exact: true })).toBeVisible();
  await expect(page.getByText("Unfinished addendum")).toHaveCount(0);
});

test("a draft saved online stays listed after the signal drops", async ({ page, account }) => {
  await signInAndStartDocument(page, account, "Letter");
  await typeLetterText(page, "Saved online");
  await expect(page.getByText(/^(Draft )?saved$/i)).toBeVisible();

  await disconnectApi(page);
  await restartAppOffline(page);

  await getRecentDocuments(page).click();
  await expect(getLetterText(page)).toHaveValue("Saved online");
});

test("a route that answers 500 shows its error over the cached rows", async ({ page, account }) => {
  await createNote(account, (await createPatient(account)).id, { text: "Sore throat" });
  await signIn(page, account);
  await openPatient(page);
  const noteRow = page.getByRole("button", { name: /^Visit, .*Sore throat/ });
  await expect(noteRow).toBeVisible();
  const json = { code: "internal", message: "Something went wrong." };
  await page.route("**/history?*", (route) => route.fulfill({ status: 500, json }), { times: 1 });

  await restartApp(page, account.pin);
  await openPatient(page);

  await expect(page.getByText("Could not refresh the history")).toBeVisible();
  await expect(noteRow).toBeVisible();
  await expect(page.getByText("You are offline")).toHaveCount(0);
  await pressButton(page, "Retry");
  await expect(page.getByText("Could not refresh the history")).toBeHidden();
});

test("the editor says when its medicines are cached after a 500", async ({ page, account }) => {
  await createPatient(account);
  await signIn(page, account);
  await Promise.all([page.waitForResponse("**/medications"), openPatient(page)]);
  await page.route("**/medications", (route) =>
    route.fulfill({ status: 500, body: "Proxy error" }),
  );

  await pressButton(page, "New document");
  await chooseDocumentType(page, "Letter");

  await expect(
    page.getByText("Could not refresh the medicines").filter({ visible: true }),
  ).toBeVisible();
});

test("the patient form says when its details are cached after a 500", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await signIn(page, account);
  await openPatient(page);
  await page.route(`**/patients/${id}`, (route) => route.fulfill({ status: 500, body: "Error" }));

  await choosePatientOption(page, "Edit patient");

  await expect(page.getByText("Could not refresh the patient")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("Ana Teste");
});

test("an addendum corrected after a lost response says what was stored", async ({
  page,
  account,
}) => {
  await startAddendum(page, account);
  await loseNextResponse(page, "**/amendments");
  await page.getByRole("textbox", { name: "Addendum" }).fill("Takes 50 mg");
  await pressButton(page, "Save addendum");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.getByRole("textbox", { name: "Addendum" }).fill("Takes 5 mg");
  await pressButton(page, "Save addendum");

  await expect(page.getByText("Already saved as: “Takes 50 mg”")).toBeVisible();
  await pressButton(page, "Add this text too");
  await expect(page.getByRole("button", { name: "Add addendum" })).toBeVisible();
  await expect(page.getByText("Takes 5 mg", { exact: true })).toBeVisible();
});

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
