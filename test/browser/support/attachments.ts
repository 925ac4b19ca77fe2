import type { Page } from "@playwright/test";
import { createPlainImage } from "../../support/attachments";
import { pressButton } from "./patients";

type ChosenFile = { name: string; mimeType: string; buffer: Buffer };

export async function createPhotoFile(image = createPlainImage()): Promise<ChosenFile> {
  return { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer: await image.jpeg().toBuffer() };
}

/** Presses a source's button, and answers the file chooser that stands in for its picker. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: ChosenFile[],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
