import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import {
  createTooMuchContentError,
  HEADER_SEARCH_ROW_COUNT,
  SheetRefusalError,
  type Cell,
  type Worksheet,
} from "@rubrica/clinical/patientSheets";
import { ApiError } from "../common/errors";
import type { Pacer } from "./pacer";
import { createPackedWorksheet } from "./packedWorksheet";
import { readDateStyles } from "./xlsx/dateStyles";
import { readSharedStrings } from "./xlsx/sharedStrings";
import { createSheetHandlers } from "./xlsx/sheetHandlers";
import { openWorkbookArchive } from "./xlsx/workbookArchive";
import { readWorkbookLayout } from "./xlsx/workbookLayout";

// Cells can share one stored string, and empty cells are not stored, so the unpacked size bounds neither.
const MAX_TEXT_LENGTH = 16_000_000;
const MAX_CELL_COUNT = (MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) * MAX_IMPORT_COLUMN_COUNT;

async function readSheets(bytes: Buffer, pacer: Pacer): Promise<Worksheet[]> {
  const archive = await openWorkbookArchive(bytes, pacer);
  const layout = await readWorkbookLayout(archive);
  const context = {
    getSharedString: await readSharedStrings(archive, layout.sharedStringsPath),
    dateStyles: await readDateStyles(archive, layout.stylesPath),
    uses1904Dates: layout.uses1904Dates,
  };

  let textLength = 0;
  let cellCount = 0;
  function measureRow(cells: Cell[]): void {
    for (const cell of cells) textLength += typeof cell === "string" ? cell.length : 0;
    cellCount += cells.length;
    if (textLength > MAX_TEXT_LENGTH || cellCount > MAX_CELL_COUNT) {
      throw createTooMuchContentError();
    }
  }

  const worksheets: Worksheet[] = [];
  for (const { name, path } of layout.sheets) {
    const worksheet = createPackedWorksheet(name);
    const handlers = createSheetHandlers(context, (rowNumber, cells) => {
      measureRow(cells);
      // A workbook's cells cannot shift, so every row counts as equally long.
      worksheet.addRow(rowNumber, cells, MAX_IMPORT_COLUMN_COUNT);
    });
    await archive.parsePart(path, { ...handlers, isDone: () => worksheet.isTruncated });
    worksheets.push(worksheet);
  }
  return worksheets;
}

export async function readWorkbook(bytes: Buffer, pacer: Pacer): Promise<Worksheet[]> {
  try {
    return await readSheets(bytes, pacer);
  } catch (error) {
    if (error instanceof SheetRefusalError || error instanceof ApiError) throw error;
    // The ZIP and XML parsers throw plain errors for most kinds of damage.
    throw new SheetRefusalError("unreadable_file", {
      en: "This file is damaged or incomplete. Open it and save it again as XLSX.",
      "pt-BR": "Este arquivo está danificado ou incompleto. Abra-o e salve de novo como XLSX.",
    });
  }
}
