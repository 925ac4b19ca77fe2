import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { HistoryPage } from "@rubrica/clinical/history";
import type { TestAccount } from "../support/apiClient";
import { createAttachment, createPlainImage } from "../support/attachments";
import { buildPdf } from "../support/files";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { chooseFiles, createPhotoFile } from "./support/attachments";
import { expect, test } from "./support/fixtures";
import { openPatient, pressButton } from "./support/patients";
import { startTapCounter } from "./support/tapCounter";

const PDF_FILE = { name: "Blood_count.pdf", mimeType: "application/pdf", buffer: buildPdf(2000) };

async function listLabels(account: TestAccount, patientId: string): Promise<string[]> {
  const { items } = await account.get<HistoryPage>(`/patients/${patientId}/history`);
  return items.map(({ label }) => label).sort();
}

async function openRecord(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account);
  await openPatient(page);
}

test("a photo is added within 4 taps, zoomed at its stored size, and withdrawn", async ({
  page,
  account,
}) => {
  const { id } = await createPatient(account);
  await openRecord(page, account);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, "Add photo or PDF");
  await chooseFiles(page, "Camera", [await createPhotoFile(createPlainImage(3024, 4032))]);
  await page.getByRole("textbox", { name: "Title of file 1" }).fill("Lipid panel");
  await pressButton(page, "Save");
  await expect.poll(() => listLabels(account, id)).toEqual(["Lipid panel"]);
  expect(await getTapCount()).toBeLessThanOrEqual(4);

  const row = page.getByRole("button", { name: /^Lipid panel/ });
  await expect(row.locator("img")).toHaveJSProperty("naturalHeight", 320);
  await row.click();
  const photo = page.getByAltText("Lipid panel");
  await expect(photo).toHaveJSProperty("naturalHeight", 3000);
  await pressButton(page, "Zoom in");
  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(2 * 390);

  await pressButton(page, "Withdraw");
  await pressButton(page, "Withdraw file");
  await expect(page.getByText("File withdrawn")).toBeVisible();
  await expect(row).toBeHidden();
  expect(await listLabels(account, id)).toEqual([]);
});

test("Retry after a lost response stores each file once", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await openRecord(page, account);
  await pressButton(page, "Add photo or PDF");
  await chooseFiles(page, "Library", [await createPhotoFile(), await createPhotoFile()]);
  await chooseFiles(page, "PDF", [PDF_FILE]);
  await page.route(
    "**/attachments/**",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, "Save");
  await pressButton(page, "Retry");

  await expect(page.getByText("3 files saved")).toBeVisible();
  expect(await listLabels(account, id)).toEqual(["Blood count", "Photo", "Photo"]);
});

test("a PDF opens through the share sheet", async ({ page, account }) => {
  const { id } = await createPatient(account);
  await createAttachment(account, id, { title: "Blood count", content: PDF_FILE.buffer });
  await openRecord(page, account);
  await pressButton(page, /^Blood count/);

  const download = page.waitForEvent("download");
  await pressButton(page, "Open PDF");

  expect(await readFile(await (await download).path())).toEqual(PDF_FILE.buffer);
});
