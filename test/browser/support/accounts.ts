import { expect, type Page } from "@playwright/test";
import { createFetchTransport, type TestAccount } from "../../support/apiClient";
import { generateClientAddress } from "../../support/credentials";
import { setAccountPin, signUpThroughApi } from "../../support/signUp";
import { takeEmailedCode } from "./inbox";

type Credentials = Pick<TestAccount, "email" | "password">;

export function signUpAccountWithoutPin(signUpFields: object = {}): Promise<TestAccount> {
  const transport = createFetchTransport(process.env.APP_URL!, {
    "x-forwarded-for": generateClientAddress(),
  });
  return signUpThroughApi(transport, takeEmailedCode, signUpFields);
}

export async function signUpAccount(signUpFields: object = {}): Promise<TestAccount> {
  return setAccountPin(await signUpAccountWithoutPin(signUpFields));
}

/** Opens the app and signs in through its screens, ending on Home. */
export async function signIn(page: Page, account: Credentials): Promise<void> {
  await page.goto("/");
  await submitSignIn(page, account);
}

/** Fills the sign-in or sign-up form, and presses its button. */
export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
  buttonName: string | RegExp = /^(Sign in|Entrar)$/,
): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: /^(Password|Senha)/ }).fill(password);
  await page.getByRole("button", { name: buttonName, exact: true }).click();
}

/** From the sign-in screen of a running app to Home. */
export async function submitSignIn(page: Page, account: Credentials): Promise<void> {
  await submitCredentials(page, account);
  await page
    .getByRole("textbox", { name: /^(Code|Código)$/ })
    .fill(await takeEmailedCode(account.email));
  await expect(page.getByRole("tab", { name: /^(Home|Início)$/ })).toBeVisible();
}

/** From any tab to the sign-in screen. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
}

/** Presses the digits on the PIN pad, which submits on the sixth. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  const pinPad = page.getByRole("group", { name: /^(PIN pad|Teclado do PIN)$/ });
  for (const digit of pin) await pinPad.getByRole("button", { name: digit, exact: true }).click();
}
