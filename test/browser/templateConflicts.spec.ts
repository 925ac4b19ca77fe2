import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/apiClient";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const DAILY = { prescriptionItems: [{ drugName: "Methotrexate", frequency: "Once a day" }] };
const WEEKLY = { prescriptionItems: [{ drugName: "Methotrexate", frequency: "Once a week" }] };

/** Returns the path of the template, which is open in the editor. */
async function openTemplate(page: Page, account: TestAccount): Promise<string> {
  const { id } = await createTemplate(account, { type: "prescription", body: DAILY });
  await signIn(page, account);
  await page.getByRole("button", { name: "Templates" }).click();
  await page.getByRole("button", { name: /^Follow-up/ }).click();
  return `/templates/${id}`;
}

async function saveWithName(page: Page, recordName: string, name: string): Promise<void> {
  await page.getByRole("textbox", { name: `${recordName} name` }).fill(name);
  await page.getByRole("button", { name: `Save ${recordName}` }).click();
}

test("a stale template shows the conflict, and the saved version can be edited", async ({
  page,
  account,
}) => {
  const path = await openTemplate(page, account);
  await account.patch(path, { body: WEEKLY });

  await saveWithName(page, "template", "Arthritis");
  await expect(page.getByText("Saved: Once a week")).toBeVisible();
  await expect(page.getByText("Yours: Once a day")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Discard mine and open the saved one" }).click();
  await expect(page.getByRole("textbox", { name: "Template name" })).toHaveValue("Follow-up");
  await saveWithName(page, "template", "Arthritis");

  await expect(page.getByText("Template saved")).toBeVisible();
  expect(await account.get(path)).toMatchObject({ name: "Arthritis", body: WEEKLY });
});

test("a stale protocol replaces the saved one only when that is chosen", async ({
  page,
  account,
}) => {
  const path = `/protocols/${(await createProtocol(account, DAILY)).id}`;
  await signIn(page, account);
  await page.getByRole("button", { name: "Protocols" }).click();
  await page.getByRole("button", { name: /^Cystitis/ }).click();
  await account.patch(path, WEEKLY);

  await saveWithName(page, "protocol", "Arthritis");
  await expect(page.getByText("Saved: Once a week")).toBeVisible();
  expect(await account.get(path)).toMatchObject(WEEKLY);
  await page.getByRole("button", { name: "Replace it with mine" }).click();

  await expect(page.getByText("Protocol saved")).toBeVisible();
  expect(await account.get(path)).toMatchObject({ name: "Arthritis", ...DAILY });
});

test("a template that was deleted elsewhere can be saved again", async ({ page, account }) => {
  const path = await openTemplate(page, account);
  await account.delete(path);

  await saveWithName(page, "template", "Arthritis");
  await page.getByRole("button", { name: "Save it again" }).click();

  await expect(page.getByText("Template saved")).toBeVisible();
  expect(await account.get(path)).toMatchObject({ name: "Arthritis", body: DAILY });
});
