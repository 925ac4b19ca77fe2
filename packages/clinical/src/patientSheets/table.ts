import { looksLikeDate } from "./dateCells";
import { MAX_IMPORT_COLUMN_COUNT } from "../patientImport";
import { getCellText, isBlankCell, type Cell } from "./cells";
import { countHeadings, matchHeading } from "./headings";
import { createTooManyColumnsError } from "./refusals";
import type { Steps } from "./steps";

export type WorksheetRow = {
  rowNumber: number;
  /** Without the empty cells at the row's end. */
  cells: Cell[];
  /** With those empty cells. */
  cellCount: number;
};

export type Worksheet = {
  /** Empty for a CSV file. */
  name: string;
  /** Those that are not blank. They are iterated several times, and never held at once. */
  rows: Iterable<WorksheetRow>;
  /** The reader stopped at its limit on rows. */
  isTruncated?: boolean;
};

export type Table = {
  worksheet: Worksheet;
  /** Empty when the worksheet has no header. */
  headings: string[];
  /** Infinite when the worksheet has no header. */
  headerCellCount: number;
  isPatientRow(row: WorksheetRow): boolean;
};

/** The header is among this many first rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** A title or a value can match one heading by chance. */
const MIN_HEADING_COUNT = 2;
const TOTAL_LABEL = /^(?:sub|grand )?total\b/i;

/** Null for a blank row. Throws a `SheetRefusalError` for one with too many columns. */
export function toWorksheetRow(rowNumber: number, cells: Cell[]): WorksheetRow | null {
  if (cells.every(isBlankCell)) return null;
  let length = cells.length;
  while (getCellText(cells[length - 1]) === "") length -= 1;
  if (length > MAX_IMPORT_COLUMN_COUNT) throw createTooManyColumnsError();
  return { rowNumber, cells: cells.slice(0, length), cellCount: cells.length };
}

function countValues({ cells }: WorksheetRow): number {
  return cells.filter((cell) => !isBlankCell(cell)).length;
}

/** The row with the most known headings, or else the first that is about as wide as the table. */
function findFirstRowIndex(firstRows: WorksheetRow[]): number {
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

function takeRows({ rows }: Worksheet, count: number): WorksheetRow[] {
  const firstRows: WorksheetRow[] = [];
  for (const row of rows) {
    if (firstRows.push(row) === count) break;
  }
  return firstRows;
}

/** Separates the header and the patients' rows from any title above them. */
export function findTable(worksheet: Worksheet): Table {
  const rows = takeRows(worksheet, HEADER_SEARCH_ROW_COUNT + 1);
  const firstRowIndex = findFirstRowIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const header = rows[firstRowIndex];
  if (!header || !isHeader(header)) {
    // With no header to mark the table's start, a short first row may be a patient too.
    return { worksheet, headings: [], headerCellCount: Infinity, isPatientRow: () => true };
  }

  let headings = header.cells.map(getCellText);
  let lastHeaderRowNumber = header.rowNumber;
  const isPatientRow = (row: WorksheetRow): boolean =>
    row.rowNumber > lastHeaderRowNumber && !isRepeatedHeader(row, header) && !isTotalRow(row);

  const rowAbove = rows[firstRowIndex - 1];
  if (rowAbove?.rowNumber === header.rowNumber - 1 && countValues(rowAbove) > 1) {
    headings = headings.map((heading, index) => heading || getCellText(rowAbove.cells[index]));
  }
  const rowBelow = rows.find(isPatientRow);
  if (rowBelow && isSecondHeaderRow(rowBelow, headings)) {
    headings = mergeHeadings(headings, rowBelow);
    lastHeaderRowNumber = rowBelow.rowNumber;
  }
  return { worksheet, headings, headerCellCount: header.cellCount, isPatientRow };
}

/** Calls `visitRow` for each patient's row. */
export function* visitRows(table: Table, visitRow: (row: WorksheetRow) => void): Steps<void> {
  for (const row of table.worksheet.rows) {
    if (table.isPatientRow(row)) visitRow(row);
    yield;
  }
}
