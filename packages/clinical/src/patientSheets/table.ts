import { looksLikeDate } from "./dateCells";
import { getCellText, isBlankCell, type Cell } from "./cells";
import { countHeadings, matchHeading } from "./headings";

export type WorksheetRow = {
  rowNumber: number;
  /** Without the empty cells at the row's end. */
  cells: Cell[];
  /** With those empty cells. */
  cellCount: number;
};

/** `rows` are those that are not blank. A CSV file is one worksheet, with an empty `name`. */
export type Worksheet = { name: string; rows: WorksheetRow[] };

export type Table = {
  /** Empty when the worksheet has no header. */
  headings: string[];
  rows: WorksheetRow[];
  /** A longer row has a separator inside a value, which has shifted its cells. */
  maxCellCount: number;
};

/** The header is among this many first rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** A title or a value can match one heading by chance. */
const MIN_HEADING_COUNT = 2;
const TOTAL_LABEL = /^(?:sub|grand )?total\b/i;

/** Null for a blank row. */
export function toWorksheetRow(rowNumber: number, cells: Cell[]): WorksheetRow | null {
  if (cells.every(isBlankCell)) return null;
  let length = cells.length;
  while (getCellText(cells[length - 1]) === "") length -= 1;
  return { rowNumber, cells: cells.slice(0, length), cellCount: cells.length };
}

function countValues({ cells }: WorksheetRow): number {
  return cells.filter((cell) => !isBlankCell(cell)).length;
}

/** The row with the most known headings, or else the first that is about as wide as the table. */
function findFirstRowIndex(rows: WorksheetRow[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headingCounts = firstRows.map(({ cells }) => countHeadings(cells));
  const maxHeadingCount = Math.max(...headingCounts);
  if (maxHeadingCount >= MIN_HEADING_COUNT) return headingCounts.indexOf(maxHeadingCount);
  const maxValueCount = Math.max(...firstRows.map(countValues));
  return firstRows.findIndex((row) => countValues(row) > maxValueCount / 2);
}

/** A patient's row has a date, and at most a note and an allergy that read as headings. */
function isHeader({ cells }: WorksheetRow): boolean {
  return countHeadings(cells) > MIN_HEADING_COUNT || !cells.some(looksLikeDate);
}

/** In a header of two rows, a merged cell's text is in only one of them. */
function mergeHeadings(headings: string[], otherRow: WorksheetRow): string[] {
  const length = Math.max(headings.length, otherRow.cells.length);
  return Array.from({ length }, (_, index) => {
    const heading = headings[index] ?? "";
    const otherHeading = getCellText(otherRow.cells[index]);
    return !matchHeading(heading) && matchHeading(otherHeading) ? otherHeading : heading;
  });
}

function isSecondHeaderRow({ cells }: WorksheetRow, headings: string[]): boolean {
  const nameIndex = headings.findIndex((heading) => matchHeading(heading)?.field === "name");
  return isBlankCell(cells[nameIndex]) && !cells.some(looksLikeDate) && countHeadings(cells) > 0;
}

function isRepeatedHeader({ cells }: WorksheetRow, header: WorksheetRow): boolean {
  return header.cells.every((cell, index) => getCellText(cell) === getCellText(cells[index]));
}

function isTotalRow({ cells }: WorksheetRow): boolean {
  const firstText = getCellText(cells.find((cell) => cell !== ""));
  return TOTAL_LABEL.test(firstText) && !cells.some(looksLikeDate);
}

function findMaxCellCount(header: WorksheetRow, rows: WorksheetRow[]): number {
  const shortestCount = rows.reduce((count, row) => Math.min(count, row.cellCount), Infinity);
  // Some exports end every row but the header with a separator. One row cannot show that.
  const hasTrailingSeparators =
    rows.length > 1 && rows.some(({ cells }) => cells.length <= header.cellCount);
  return hasTrailingSeparators ? Math.max(header.cellCount, shortestCount) : header.cellCount;
}

/** Separates the header and the patients' rows from any title above them. */
export function findTable({ rows }: Worksheet): Table {
  const firstRowIndex = findFirstRowIndex(rows);
  const header = rows[firstRowIndex];
  if (!header || !isHeader(header)) {
    // With no header to mark the table's start, a short first row may be a patient too.
    return { headings: [], rows, maxCellCount: Infinity };
  }

  let headings = header.cells.map(getCellText);
  let dataRows = rows
    .slice(firstRowIndex + 1)
    .filter((row) => !isRepeatedHeader(row, header) && !isTotalRow(row));
  const rowAbove = rows[firstRowIndex - 1];
  if (rowAbove?.rowNumber === header.rowNumber - 1 && countValues(rowAbove) > 1) {
    headings = headings.map((heading, index) => heading || getCellText(rowAbove.cells[index]));
  }
  const [rowBelow] = dataRows;
  if (rowBelow && isSecondHeaderRow(rowBelow, headings)) {
    headings = mergeHeadings(headings, rowBelow);
    dataRows = dataRows.slice(1);
  }
  return { headings, rows: dataRows, maxCellCount: findMaxCellCount(header, dataRows) };
}
