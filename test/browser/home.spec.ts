import { createDraft, createPatient, issueDocument, LETTER_BODY } from "../support/records";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getRecentDocuments, goBack } from "./support/wizard";

test("Home lists the 10 most recent documents with their statuses", async ({ page, account }) => {
  const patient = await createPatient(account);
  for (let index = 0; index < 10; index += 1) {
    await createDraft(account, patient.id, { ...LETTER_BODY, title: `Letter ${index}` });
  }
  await issueDocument(account, patient.id);
  await signIn(page, account);

  const rows = getRecentDocuments(page);
  await expect(rows).toHaveCount(10);
  await expect(rows.first()).toHaveAccessibleName(/Ana Teste.*Follow-up letter.*Issued/);
  await expect(rows.last()).toHaveAccessibleName(/Letter 1.*Draft/);
  await expectAccessible(page);
});

test("Home's search opens the matching patient", async ({ page, account }) => {
  await createPatient(account, { name: "João Conceição" });
  await signIn(page, account);

  await page.getByRole("textbox", { name: "Search patients" }).fill("conceicao");
  await page.getByRole("button", { name: "João Conceição" }).click();

  await expect(page.getByRole("heading", { name: "João Conceição" })).toBeVisible();
});

test("Home leads to templates, protocols, decision support and settings", async ({
  page,
  account,
}) => {
  await signIn(page, account);

  for (const name of ["Templates", "Protocols", "Decision support", "Settings"]) {
    await page.getByRole("button", { name, exact: true }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
    await goBack(page);
  }
});
