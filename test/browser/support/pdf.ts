import { readFile } from "node:fs/promises";
import type { Locator } from "@playwright/test";
import { extractText, getDocumentProxy, renderPageAsImage } from "unpdf";
import { decodeImageQr } from "./qrCode";

/** 144 dots an inch, which is coarser than any printer. */
const QR_RENDER_SCALE = 2;

// PDF.js calls this to draw a font, and Node has it only from version 21.
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteLength) {
  return this.slice(0, byteLength);
};

/** The text of each page, with a line feed between lines. */
export async function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}

/** For each of `texts`, its baseline's distance from the bottom of the first page, in points. */
export async function findBaselines(pdf: Uint8Array, texts: string[]): Promise<number[]> {
  const firstPage = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);
  const items = (await firstPage.getTextContent()).items.filter((item) => "str" in item);
  return texts.map((text) => Number(items.find((item) => item.str.includes(text))?.transform[5]));
}

/** The text of the first QR code in `pdf`, read from its pages' pixels. */
export async function decodePdfQr(pdf: Uint8Array): Promise<string> {
  const { numPages } = await getDocumentProxy(new Uint8Array(pdf));
  for (let pageNumber = 1; pageNumber <= numPages; pageNumber += 1) {
    const png = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import("@napi-rs/canvas"),
      scale: QR_RENDER_SCALE,
    });
    const text = await decodeImageQr(png);
    if (text) return text;
  }
  throw new Error(`No QR code was decoded from the PDF's ${numPages} pages`);
}

/** Clicks `button` and returns the content of the download that it starts. */
export async function downloadFile(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([
    button.page().waitForEvent("download", { timeout: 60_000 }),
    button.click(),
  ]);
  return readFile(await download.path());
}
