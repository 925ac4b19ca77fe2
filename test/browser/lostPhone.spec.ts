import { changeDigits } from "../support/changeDigits";
import { generateEmail } from "../support/credentials";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { restartApp, restartAppOffline } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { takeEmailedCode } from "./support/inbox";
import { fillNewPin, openSetting } from "./support/settings";

test.beforeEach(({ page, account }) => signIn(page, account));

test("another phone is signed out from Settings", async ({ page, account }) => {
  await openSetting(page, "Signed-in phones");
  const signOutButton = page.getByRole("button", { name: "Sign out Unknown model" });
  await expect(signOutButton).toBeVisible();
  await expectAccessible(page);

  await signOutButton.click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText("Phone signed out.")).toBeVisible();
  await expect(signOutButton).toBeHidden();
  expect((await account.request("GET", "/me")).status).toBe(401);
});

test("changing the password signs out the other phones", async ({ page, account }) => {
  await openSetting(page, "Change password");
  await page.getByRole("textbox", { name: "Current password" }).fill(account.password);
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save password" }).click();

  await expect(page.getByText("Password changed.")).toBeVisible();
  expect((await account.request("GET", "/me")).status).toBe(401);
});

test("the e-mail is changed with the password and a code", async ({ page, account }) => {
  const email = generateEmail();
  await openSetting(page, "Change e-mail");
  await page.getByRole("textbox", { name: "New e-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(email));
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save e-mail" }).click();

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test("Forgot PIN on the lock screen ends with a new PIN", async ({ page, account }) => {
  const pin = changeDigits(account.pin);
  await page.reload();
  await page.getByRole("button", { name: "Forgot PIN?" }).click();
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(account.email));
  await fillNewPin(page, pin);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save PIN" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await restartApp(page, pin);
});

test("on a hanging network, the phone's passcode unlocks before the request times out", async ({
  page,
}) => {
  await page.route("**/*", (route) =>
    route.request().resourceType() === "xhr" ? undefined : route.fallback(),
  );

  await restartAppOffline(page);

  await expect(page.getByText("You are offline")).toBeHidden();
});
