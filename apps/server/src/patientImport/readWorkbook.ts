import {
  createTooMuchContentError,
  SheetRefusalError,
  toWorksheetRow,
  type Cell,
  type Worksheet,
} from "@rubrica/clinical/patientSheets";
import readXlsxFile, { type Sheet } from "read-excel-file/node";
import { readWorkbookParts } from "./readWorkbookParts";

/** Many cells can share one stored string, so the unpacked size does not bound their text. */
const MAX_TEXT_LENGTH = 16_000_000;

function toCell(value: unknown): Cell {
  return value instanceof Date ? value : String(value ?? "");
}

function toWorksheet({ sheet, data }: Sheet): Worksheet {
  const rows = data.flatMap((values, index) => toWorksheetRow(index + 1, values.map(toCell)) ?? []);
  return { name: sheet, rows };
}

function measureText(sheets: Sheet[]): number {
  let length = 0;
  for (const values of sheets.flatMap(({ data }) => data)) {
    for (const value of values) length += typeof value === "string" ? value.length : 0;
  }
  return length;
}

async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readXlsxFile(await readWorkbookParts(bytes), { trim: false });
  } catch (error) {
    if (error instanceof SheetRefusalError) throw error;
    // The ZIP and XML parsers throw plain errors for most kinds of damage.
    throw new SheetRefusalError("unreadable_file", {
      en: "This file is damaged or incomplete. Open it and save it again as XLSX.",
      "pt-BR": "Este arquivo está danificado ou incompleto. Abra-o e salve de novo como XLSX.",
    });
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const sheets = await parseWorkbook(bytes);
  if (measureText(sheets) > MAX_TEXT_LENGTH) throw createTooMuchContentError();
  return sheets.map(toWorksheet);
}
