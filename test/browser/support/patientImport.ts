import type { Page } from "@playwright/test";
import { chooseFiles } from "./attachments";

/** Presses the button that opens the picker, and answers it with a CSV file. */
export function chooseSpreadsheet(page: Page, content: string | Buffer): Promise<void> {
  const file = { name: "Pacientes", mimeType: "text/csv", buffer: Buffer.from(content) };
  return chooseFiles(page, /^(Choose (another )?file|Escolher (outro )?arquivo)$/, [file]);
}
