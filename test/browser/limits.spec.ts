import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { buildPrescriptionBody, createDraft, createPatient, LETTER_BODY } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getPatientRow } from "./support/patients";

async function openSignTogether(page: Page, account: TestAccount, bodies: object[]) {
  const patient = await createPatient(account);
  for (const body of bodies) await createDraft(account, patient.id, body);
  await signIn(page, account);
  await page.getByRole("textbox", { name: "Search patients" }).fill("Ana");
  await getPatientRow(page, "Ana Teste").click();
  await page.getByRole("button", { name: /Sign.*together/ }).click();
}

test("a batch of too many medicines shows its limit without scrolling", async ({
  page,
  account,
}) => {
  const items = [..."ABCDEFGH"].map((letter) => ({ drugName: `Formula${letter}` }));

  await openSignTogether(page, account, Array(8).fill(buildPrescriptionBody(...items)));

  await expect(page.getByText("At most 60 can be signed together.")).toBeInViewport();
});

test("a preview that a busy server refused can be retried", async ({ page, account }) => {
  const json = { code: "busy", message: "Too many large requests are waiting." };
  await page.route("**/documents/preview*", (route) => route.fulfill({ status: 429, json }));
  await openSignTogether(page, account, [LETTER_BODY, LETTER_BODY]);
  await expect(page.getByText(json.message)).toBeVisible();
  await page.unroute("**/documents/preview*");

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("button", { name: "Issue 2 documents" })).toBeEnabled();
});
