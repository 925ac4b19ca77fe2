import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { randomUUID } from "expo-crypto";
import type { DeviceServices } from "../../services/deviceServices";

/** `id` tells one pick from the next, which may have the same name. */
export type Spreadsheet = { id: string; name: string; content: ArrayBuffer };

export type SpreadsheetProblem = "tooLarge" | "unreadable";

type PickingResult = { spreadsheet?: Spreadsheet; problem?: SpreadsheetProblem };

/**
 * Empty when the user cancels. The file lists every patient unencrypted, so the picker's copy is
 * deleted at once, and the content is held in memory only.
 */
export async function pickSpreadsheet(services: DeviceServices): Promise<PickingResult> {
  const file = await services.filePicker.pickSpreadsheet();
  if (!file) return {};
  try {
    if (file.byteCount > MAX_FILE_BYTES) return { problem: "tooLarge" };
    const content = await services.filePicker.readFile(file.uri);
    return { spreadsheet: { id: randomUUID(), name: file.name, content } };
  } finally {
    services.deletePickedFile(file.uri);
  }
}
