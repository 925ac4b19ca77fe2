import { readFile } from "node:fs/promises";
import type { Locator } from "@playwright/test";
import { extractText } from "unpdf";

/** The text of each page, with a line feed between lines. */
export async function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}

/** Clicks `button` and returns the content of the download that it starts. */
export async function downloadFile(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([
    button.page().waitForEvent("download", { timeout: 60_000 }),
    button.click(),
  ]);
  return readFile(await download.path());
}
