import sharp from "sharp";
import { changeDigits } from "../support/changeDigits";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { restartApp } from "./support/appLock";
import { expect, test } from "./support/fixtures";
import { takeEmailedCode } from "./support/inbox";
import { fillNewPin, openSetting } from "./support/settings";

test.beforeEach(({ page, account }) => signIn(page, account));

test("a saved profile shows in Settings", async ({ page, account }) => {
  await openSetting(page, "Profile");
  await page.getByRole("textbox", { name: "Council state" }).fill("rj");
  await page.getByRole("textbox", { name: "Phone" }).fill("(11) 98765-4321");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: "Profile" })).toContainText("CRM-RJ 123456");
  await expectAccessible(page);
  expect(await account.get("/me")).toMatchObject({ phone: "+5511987654321" });
});

test("saving the profile keeps a change made on another phone", async ({ page, account }) => {
  await openSetting(page, "Profile");
  await page.getByRole("textbox", { name: "Specialty" }).fill("");
  await account.patch("/me", { councilNumber: "777777" });

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Profile saved.")).toBeVisible();
  expect(await account.get("/me")).toMatchObject({ councilNumber: "777777", specialty: null });
});

test("the time zone is found by city", async ({ page }) => {
  await openSetting(page, "Time zone");
  await page.getByRole("textbox", { name: "Search by city" }).fill("Cuiabá");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Cuiaba" }).click();

  await expect(page.getByRole("button", { name: "Time zone, Cuiaba" })).toBeVisible();
});

test("the document language can be changed", async ({ page }) => {
  await openSetting(page, "Document language");

  await page.getByRole("radio", { name: "Português" }).click();

  await expect(page.getByRole("button", { name: "Document language, Português" })).toBeVisible();
});

test("the letterhead's preview follows the fields before they are saved", async ({ page }) => {
  await openSetting(page, "Letterhead and signature");

  await page.getByRole("textbox", { name: "Clinic name" }).fill("Clínica Aurora");

  await expect(page.getByText("Clínica Aurora")).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Letterhead" })).toContainText("Clínica Aurora");
});

test("a signature image can be added and removed", async ({ page, account }) => {
  const image = sharp({ create: { width: 300, height: 100, channels: 4, background: "navy" } });
  const file = {
    name: "signature.png",
    mimeType: "image/png",
    buffer: await image.png().toBuffer(),
  };
  page.once("filechooser", (fileChooser) => void fileChooser.setFiles(file));
  await openSetting(page, "Letterhead and signature");

  await page.getByRole("button", { name: "Choose signature" }).click();
  await expect(page.getByRole("img", { name: "Your signature" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Remove signature" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(page.getByRole("button", { name: "Choose signature" })).toBeVisible();
  expect(await account.get("/me")).toMatchObject({ signatureImageUrl: null });
});

test("the PIN is changed with the current one and the password", async ({ page, account }) => {
  const pin = changeDigits(account.pin);
  await openSetting(page, "Change PIN");
  await page.getByRole("textbox", { name: "Current PIN" }).fill(account.pin);
  await fillNewPin(page, pin);
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save PIN" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  expect((await account.request("POST", "/me/unlock", { pin })).status).toBe(204);
});

test("a forgotten PIN is replaced with the password and a code", async ({ page, account }) => {
  const pin = changeDigits(account.pin);
  await openSetting(page, "Change PIN");
  await page.getByRole("button", { name: "Forgot PIN?" }).click();
  await expect(page.getByRole("heading", { name: "Reset PIN" })).toBeVisible();
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(account.email));
  await fillNewPin(page, pin);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save PIN" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await restartApp(page, pin);
});
