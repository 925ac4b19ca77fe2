import type { Page } from "@playwright/test";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { submitSignIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openSetting } from "./support/settings";

async function changePhoneLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
    dispatchEvent(new Event("languagechange"));
  }, languageTag);
}

test("the app follows the phone's language until Settings has a choice", async ({
  page,
  account,
}) => {
  const patient = await createPatient(account);
  await issueDocument(account, patient.id, buildPrescriptionBody({ drugName: "Losartana" }));

  await test.step("a change on the phone applies at once, and keeps typed text", async () => {
    await page.goto("/");
    await page.getByRole("textbox", { name: "Password" }).fill(account.password);
    await changePhoneLanguage(page, "pt-PT");
    await expect(page.getByRole("textbox", { name: "Senha" })).toHaveValue(account.password);
    await changePhoneLanguage(page, "en-US");
  });

  await test.step("a choice rewords the loaded rows, and leaves the document language", async () => {
    await submitSignIn(page, account);
    await expect(page.getByRole("button", { name: /Ana Teste.*Prescription/ })).toBeVisible();
    await openSetting(page, "App language");
    await page.getByRole("radio", { name: "Português" }).click();
    await expect(
      page.getByRole("button", { name: "Idioma dos documentos, English" }),
    ).toBeVisible();
    await page.getByRole("button", { name: "Voltar" }).click();
    await expect(page.getByRole("button", { name: /Ana Teste.*Receita/ })).toBeVisible();
  });

  await test.step("the choice outlives a restart and a sign-out", async () => {
    await page.reload();
    await page.getByRole("button", { name: "Sair" }).click();
    await page
      .getByRole("dialog", { name: "Sair da conta?" })
      .getByRole("button", { name: "Sair", exact: true })
      .click();
    const signInButton = page.getByRole("button", { name: "Entrar", exact: true });
    await expect(signInButton).toBeVisible();
    await page.reload();
    await expect(signInButton).toBeVisible();
  });
});
