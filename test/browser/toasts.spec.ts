import type { Locator, Page } from "@playwright/test";
import { createPatient } from "../support/records";
import { signIn, signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getPatientRow, pressButton } from "./support/patients";

const PATIENT_NAME = "Maria Auxiliadora de Albuquerque Figueiredo";

test.use({ locale: "pt-BR", viewport: { width: 320, height: 568 } });

/** Waits until the toast with `text` has slid in, and saves a picture. */
async function expectToastToClear(page: Page, text: RegExp, control: Locator): Promise<void> {
  const toast = page.getByRole("status").filter({ hasText: text });
  await expect(toast).toBeInViewport({ ratio: 1 });
  const toastBox = (await toast.boundingBox())!;
  const controlBox = (await control.boundingBox())!;
  await page.screenshot({ path: test.info().outputPath("toast.png") });
  const gap = Math.max(
    controlBox.y - (toastBox.y + toastBox.height),
    toastBox.y - (controlBox.y + controlBox.height),
  );
  expect(gap).toBeGreaterThanOrEqual(0);
}

test.describe("with a patient", () => {
  test.beforeEach(async ({ page }) => {
    const account = await signUpAccount();
    await createPatient(account, { name: PATIENT_NAME });
    await signIn(page, account);
  });

  async function writeLetter(page: Page): Promise<void> {
    await pressButton(page, "Novo documento");
    await pressButton(page, "Carta");
    await page.getByRole("button", { name: PATIENT_NAME }).click();
    await page.getByRole("textbox", { name: "Texto", exact: true }).fill("Prezado colega");
  }

  test("a toast that outlives its screen stays above the tab bar", async ({ page }) => {
    await writeLetter(page);
    await page.getByRole("button", { name: /^Opções/ }).click();
    await page.getByRole("button", { name: /^Descartar rascunho/ }).click();

    await pressButton(page, "Descartar");

    await expectToastToClear(page, /descartado/, page.getByRole("tab").nth(2));
  });

  test("a toast stays above a footer that large text has made tall", async ({ page }) => {
    await page.getByRole("tab", { name: "Pacientes" }).click();
    await getPatientRow(page, PATIENT_NAME).click();
    await pressButton(page, "Anotar");
    await page.locator("textarea:visible").fill("Sem queixas");
    await page.addStyleTag({
      content: "[role=button] [dir=auto], [role=status] [dir=auto] { zoom: 1.6 }",
    });

    await pressButton(page, /^Salvar/);

    await expectToastToClear(page, /salva/, page.getByRole("button", { name: "Novo documento" }));
  });
});

test("the toast of an expired session leaves the sign-in button clear", async ({ page }) => {
  await signIn(page, await signUpAccount());
  const json = { code: "signed_out", message: "You are signed out." };
  await page.route("**/patients?*", (route) => route.fulfill({ status: 401, json }));

  await page.getByRole("tab", { name: "Pacientes" }).click();

  const signInButton = page.getByRole("button", { name: "Entrar", exact: true });
  await signInButton.scrollIntoViewIfNeeded();
  await expectToastToClear(page, /sessão/i, signInButton);
});
