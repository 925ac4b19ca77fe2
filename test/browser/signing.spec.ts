import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import { createDraft, createPatient, LETTER_BODY } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { enterPin, signIn, signUpAccountWithoutPin } from "./support/accounts";
import {
  disconnectApi,
  passNextDevicePrompt,
  restartAppOffline,
  setDeviceLock,
  waitUntilTypingIsStored,
} from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { fillNewPin } from "./support/settings";
import { openPreview, signDocument, startDocument } from "./support/wizard";

async function signInWithDraft(page: Page, account: TestAccount) {
  await createDraft(account, (await createPatient(account)).id);
  await signIn(page, account);
}

async function previewDraft(page: Page) {
  await page.getByRole("button", { name: LETTER_BODY.title }).click();
  await openPreview(page);
}

async function enableBiometricsInSettings(page: Page, pin: string) {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByText("Biometrics", { exact: true }).click();
  await enterPin(page, pin);
  await expect(page.getByRole("switch", { name: "Biometrics" })).toBeChecked();
  await page.getByRole("button", { name: "Back" }).click();
}

test("the first signing sets the PIN and issues the draft", async ({ page }) => {
  const account = await signUpAccountWithoutPin();
  await signInWithDraft(page, account);
  await previewDraft(page);
  await page.getByRole("button", { name: "Issue" }).click();

  await fillNewPin(page, account.pin);
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Set PIN and sign" }).click();

  await expect(page.getByRole("heading", { name: "Signed and issued" })).toBeVisible();
});

test("five wrong PINs sign out, and an unsynced draft is there on return", async ({
  page,
  account,
}) => {
  await createPatient(account);
  await signIn(page, account);
  await page.route("**/documents", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 500, json: { code: "server_error", message: "Try again." } })
      : route.fallback(),
  );
  await startDocument(page, "Letter");
  await page.getByRole("textbox", { name: "Title" }).fill("Unsynced letter");
  await waitUntilTypingIsStored(page);
  await page.getByRole("button", { name: "Preview", exact: true }).click();
  await page.reload();

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(page, changeDigits(account.pin));
  await expect(page.getByText("The PIN was wrong five times.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await signIn(page, account);

  await expect(page.getByRole("button", { name: "Unsynced letter" })).toBeVisible();
});

test.describe("the app lock", () => {
  test("a cold start hides patients until the right PIN", async ({ page, account }) => {
    await signInWithDraft(page, account);
    await page.reload();

    await enterPin(page, changeDigits(account.pin));
    await expect(page.getByRole("alert")).toContainText("Wrong PIN. 4 tries left.");
    await expect(page.getByText("Ana Teste")).toBeHidden();
    await expectAccessible(page);
    await enterPin(page, account.pin);

    await expect(page.getByText("Ana Teste")).toBeVisible();
  });

  test("offline, the phone's passcode unlocks", async ({ page, account }) => {
    await signIn(page, account);
    await disconnectApi(page);

    await restartAppOffline(page);

    await expect(page.getByText("You are offline. Showing saved data.")).toBeVisible();
  });

  test("offline on a phone with no lock, the screen says why it stays locked", async ({
    page,
    account,
  }) => {
    await setDeviceLock(page, "none");
    await signIn(page, account);
    await disconnectApi(page);

    await page.reload();

    await expect(page.getByRole("alert")).toContainText("cannot be checked offline");
  });
});

test.describe("with biometrics enabled", () => {
  test.beforeEach(async ({ page, account }) => {
    await setDeviceLock(page, "biometrics");
    await signInWithDraft(page, account);
    await enableBiometricsInSettings(page, account.pin);
  });

  test("they unlock a cold start", async ({ page }) => {
    passNextDevicePrompt(page);

    await page.reload();

    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  });

  test("they sign without the PIN", async ({ page }) => {
    await previewDraft(page);
    passNextDevicePrompt(page);

    await page.getByRole("button", { name: "Issue" }).click();

    await expect(page.getByRole("heading", { name: "Signed and issued" })).toBeVisible();
  });

  test("a refusal falls back to the PIN", async ({ page, account }) => {
    await previewDraft(page);
    const issueRequest = page.waitForRequest("**/issue");

    await signDocument(page, account.pin);

    expect((await issueRequest).postDataJSON()).toMatchObject({ pin: account.pin });
  });
});
