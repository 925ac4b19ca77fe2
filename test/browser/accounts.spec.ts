import type { Page } from "@playwright/test";
import { generateCredentials } from "../support/credentials";
import { changeDigits } from "../support/changeDigits";
import { expectAccessible } from "./support/accessibility";
import { signIn, signOut, submitCredentials } from "./support/accounts";
import { disconnectApi, loseNextResponse, reconnectApi } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { takeEmailedCode } from "./support/inbox";
import { openSetting } from "./support/settings";
import { signInAndStartDocument } from "./support/wizard";

function listStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

test("acceptance check 1: New account", async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto("/");
  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Full name" }).fill("Rui Costa");
  await page.getByRole("radio", { name: "Dentist" }).click();
  await page.getByRole("textbox", { name: "Council number" }).fill("45678");
  await page.getByRole("textbox", { name: "Council state" }).fill("mg");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Continue" }).click();
  await submitCredentials(page, { email, password }, "Create account");
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Code" }).pressSequentially(await takeEmailedCode(email));

  await expect(page.getByText("No documents yet — add a patient to start")).toBeVisible();
  await page.getByRole("tab", { name: "Patients" }).click();
  await expect(page.getByText("No patients yet")).toBeVisible();
});

test("a wrong password shows inline", async ({ page, account }) => {
  await page.goto("/");

  await submitCredentials(page, { ...account, password: "not the password" });

  await expect(page.getByRole("alert")).toContainText("Wrong e-mail or password.");
  await expectAccessible(page);
});

test("after a wrong code, a new code signs in", async ({ page, account }) => {
  await page.goto("/");
  await submitCredentials(page, account);
  const codeField = page.getByRole("textbox", { name: "Code" });
  await codeField.fill(changeDigits(await takeEmailedCode(account.email)));
  await expect(page.getByRole("alert")).toContainText("Wrong code.");

  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(codeField).toBeEmpty();
  await codeField.fill(await takeEmailedCode(account.email));

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a code whose response was lost signs in on Retry", async ({ page, account }) => {
  await page.goto("/");
  await loseNextResponse(page, "**/auth/verify");
  await submitCredentials(page, account);
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(account.email));

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a slow sign-in shows a spinner, times out and can be retried", async ({ page, account }) => {
  await page.goto("/");
  let requestCount = 0;
  await page.route("**/auth/signin", async (route) => {
    requestCount += 1;
    if (requestCount > 1) await route.fallback();
  });

  await submitCredentials(page, account);
  await expect(page.getByRole("progressbar", { name: "Working" })).toBeVisible();
  // The browser times XMLHttpRequest itself, so Playwright's clock cannot shorten this.
  await expect(page.getByRole("alert")).toContainText("took too long", { timeout: 25_000 });
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
});

test("a forgotten password is replaced with the code and the PIN", async ({ page, account }) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail" }).fill(account.email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(account.email));
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await expect(page.getByRole("alert")).toContainText("This account has a PIN.");
  await expectAccessible(page);

  await page.getByRole("textbox", { name: "Signing PIN" }).fill(account.pin);
  await page.getByRole("button", { name: "Save and sign in" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("sign-out revokes the token", async ({ page, account }) => {
  await signIn(page, account);
  const signOutResponse = page.waitForResponse("**/auth/signout");

  await signOut(page);

  expect((await signOutResponse).status()).toBe(204);
});

test("an offline sign-out clears the phone, and is sent after a restart", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await disconnectApi(page);
  await signOut(page);
  await expect
    .poll(() => listStorageKeys(page))
    .toEqual([expect.stringContaining("pendingSignOuts")]);
  await page.reload();

  await reconnectApi(page);

  await expect.poll(() => listStorageKeys(page)).toEqual([]);
  expect(await account.get("/me/sessions")).toMatchObject({ items: [{ isCurrent: true }] });
});

test("a sign-in that finds the account locked erases its unsynced work", async ({
  page,
  account,
}) => {
  await signInAndStartDocument(page, account, "Letter");
  await disconnectApi(page);
  await page.getByRole("textbox", { name: "Title" }).fill("Unsynced letter");
  await account.post("/me/deletion", { password: account.password });
  await reconnectApi(page);
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  expect(await listStorageKeys(page)).toContainEqual(expect.stringContaining("/outbox/"));

  await submitCredentials(page, account);

  await expect(page.getByRole("alert")).toContainText("This account is locked");
  expect(await listStorageKeys(page)).toEqual([]);
});

test("acceptance check 12: Deletion request", async ({ page, account }) => {
  await signIn(page, account);
  await openSetting(page, "Request data deletion");
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Request deletion" }).click();
  await page.getByRole("button", { name: "Delete my data" }).click();

  await submitCredentials(page, account);

  await expect(page.getByRole("alert")).toContainText("This account is locked");
  expect(await listStorageKeys(page)).toEqual([]);
});
