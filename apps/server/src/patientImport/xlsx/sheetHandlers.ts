import { formatNumber } from "@rubrica/clinical/common";
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_ROW_LENGTH,
} from "@rubrica/clinical/patientImport";
import {
  createTooMuchContentError,
  SheetRefusalError,
  type Cell,
} from "@rubrica/clinical/patientSheets";
import { createTextCollector } from "./cellText";
import { readCellValue, type CellContext } from "./cellValues";
import type { XmlAttributes, XmlHandlers } from "./parseXml";

/** Excel's limit. */
const MAX_ROW_NUMBER = 1_048_576;
/** Up to here, a cell past the limit on columns may still be blank, such as a "-". */
const MAX_COLUMN_NUMBER = 2 * MAX_IMPORT_COLUMN_COUNT;
const CODE_BEFORE_A = "A".charCodeAt(0) - 1;

function createExtentError(rowNumber: number, columnNumber: number): SheetRefusalError {
  return new SheetRefusalError("too_large", {
    en: `A sheet in this file reaches row ${formatNumber(rowNumber, "en")} and column ${formatNumber(columnNumber, "en")}. Copy up to ${formatNumber(MAX_IMPORT_ROW_COUNT, "en")} patients into a new file.`,
    "pt-BR": `Uma aba deste arquivo vai até a linha ${formatNumber(rowNumber, "pt-BR")} e a coluna ${formatNumber(columnNumber, "pt-BR")}. Copie até ${formatNumber(MAX_IMPORT_ROW_COUNT, "pt-BR")} pacientes para um novo arquivo.`,
  });
}

/** 28 for "AB7". */
function parseColumnNumber(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) > CODE_BEFORE_A; index += 1) {
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - CODE_BEFORE_A;
  }
  if (columnNumber === 0) throw new Error(`Cell reference ${reference} has no column`);
  return columnNumber;
}

/** Passes on each row that has a value. A row or cell with no reference follows the one before. */
export function createSheetHandlers(
  context: CellContext,
  addRow: (rowNumber: number, cells: Cell[]) => void,
): XmlHandlers {
  const collector = createTextCollector();
  let rowNumber = 0;
  let columnNumber = 0;
  let rowTextLength = 0;
  let cells: Cell[] = [];
  let cellAttributes: XmlAttributes = {};

  function startRow({ r: reference }: XmlAttributes): void {
    const nextRowNumber = reference ? Number(reference) : rowNumber + 1;
    // Also false for a reference that is not a number.
    const isInOrder = nextRowNumber > rowNumber;
    if (!isInOrder) throw new Error(`Row ${reference} follows row ${rowNumber}`);
    rowNumber = nextRowNumber;
    if (rowNumber > MAX_ROW_NUMBER) throw createExtentError(rowNumber, Math.max(columnNumber, 1));
    columnNumber = 0;
    rowTextLength = 0;
    cells = [];
  }

  function startCell(attributes: XmlAttributes): void {
    cellAttributes = attributes;
    columnNumber = attributes.r ? parseColumnNumber(attributes.r) : columnNumber + 1;
  }

  function endCell(): void {
    const text = collector.takeText();
    const cell = text && readCellValue(text, cellAttributes, context);
    if (cell === "") return;
    if (columnNumber > MAX_COLUMN_NUMBER) throw createExtentError(rowNumber, columnNumber);
    rowTextLength += typeof cell === "string" ? cell.length : 0;
    if (rowTextLength > MAX_IMPORT_ROW_LENGTH) throw createTooMuchContentError();
    while (cells.length < columnNumber - 1) cells.push("");
    cells[columnNumber - 1] = cell;
  }

  return {
    onOpenTag(name, getAttributes) {
      if (name === "c") startCell(getAttributes());
      else if (name === "row") startRow(getAttributes());
      else collector.onOpenTag(name);
    },
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === "c") endCell();
      else if (name === "row" && cells.length > 0) addRow(rowNumber, cells);
    },
    onText: collector.onText,
  };
}
