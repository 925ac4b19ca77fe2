import type { CalendarDate, Localized } from "../common";
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  REPEATABLE_IMPORT_FIELDS,
  type ImportField,
  type PatientSheet,
  type SheetColumn,
  type SheetOptions,
  type SheetRow,
} from "../patientImport";
import { listAllergyNotices } from "./allergyMentions";
import { readBirthDateColumn } from "./birthDates";
import { getCellText, isBlankCell, toExcerpt, type Cell } from "./cells";
import { checkRow } from "./checkRow";
import { createMissingColumnsQuestion, listColumns, listMissingFields } from "./columns";
import { NOT_A_DATE } from "./dateCells";
import { MAX_HEADING_LENGTH } from "./headings";
import type { Reading } from "./readings";
import {
  createEmptyFileError,
  createTooManyColumnsError,
  createTooManyRowsError,
  createTooMuchContentError,
} from "./refusals";
import { readLetterM } from "./sexCells";
import { findTable, type Table, type Worksheet } from "./table";
import { isCpfColumn } from "./taxIdCells";

/** Conditions, allergies and warnings of one file. Each costs far more memory than its text. */
const MAX_LIST_ITEM_COUNT = 150_000;
/** Bounds the time, as a repeated part costs as much as any other and adds no item. */
const MAX_LIST_PART_COUNT = 300_000;
const LIST_SEPARATOR = /[,;|/\n]/;

type Candidate = { name: string; table: Table; missingFields: ImportField[] };

function toCandidate(worksheet: Worksheet): Candidate {
  if (worksheet.rows.some(({ cells }) => cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw createTooManyColumnsError();
  }
  const table = findTable(worksheet);
  return { name: worksheet.name, table, missingFields: listMissingFields(listColumns(table)) };
}

/** Names the other worksheets that may list patients too. */
function listNotices(chosen: Candidate, others: Candidate[]): Localized[] {
  const otherNames = others
    .filter(({ missingFields }) => missingFields.length <= Math.max(chosen.missingFields.length, 1))
    .map(({ name }) => `“${toExcerpt(name)}”`)
    .join(", ");
  if (otherNames === "") return [];
  const name = toExcerpt(chosen.name);
  const notice = {
    en: `Only the sheet “${name}” is read, not ${otherNames}. To import another sheet, save it as a file of its own.`,
    "pt-BR": `Só a aba “${name}” é lida, e não ${otherNames}. Para importar outra aba, salve-a em um arquivo próprio.`,
  };
  return [notice];
}

function listCells(table: Table, columns: SheetColumn[], field: ImportField): Cell[] {
  const column = columns.find((candidate) => candidate.field === field);
  return column ? table.rows.map(({ cells }) => cells[column.index] ?? "") : [];
}

/** The separated parts of the cells that hold lists, repeats included. */
function countListParts({ rows }: Table, columns: SheetColumn[]): number {
  const listColumnIndexes = columns
    .filter(({ field }) => field && field !== "notes" && REPEATABLE_IMPORT_FIELDS.includes(field))
    .map(({ index }) => index);
  let partCount = 0;
  for (const { cells } of rows) {
    for (const index of listColumnIndexes) {
      const text = getCellText(cells[index]);
      if (!isBlankCell(text)) partCount += text.split(LIST_SEPARATOR).length;
    }
  }
  return partCount;
}

function countListItems(row: SheetRow): number {
  if (!row.patient) return 0;
  return row.patient.conditions.length + row.patient.allergies.length + row.warnings.length;
}

function checkRows(
  table: Table,
  columns: SheetColumn[],
  birthDates: Reading<CalendarDate>[],
  options: SheetOptions,
): SheetRow[] {
  const taxIdHeading = columns.find(({ field }) => field === "taxId")?.heading ?? "";
  const context = {
    columns,
    headings: table.headings.map((heading) => toExcerpt(heading, MAX_HEADING_LENGTH)),
    options,
    maxCellCount: table.maxCellCount,
    letterM: readLetterM(listCells(table, columns, "sex").map(getCellText)),
    isCpfExpected: isCpfColumn(taxIdHeading, listCells(table, columns, "taxId").map(getCellText)),
  };
  let listItemCount = 0;
  return table.rows.map((row, index) => {
    const checkedRow = checkRow(row, birthDates[index] ?? NOT_A_DATE, context);
    listItemCount += countListItems(checkedRow);
    if (listItemCount > MAX_LIST_ITEM_COUNT) throw createTooMuchContentError();
    return checkedRow;
  });
}

/** Reads the first worksheet with the most required columns. Throws a `SheetRefusalError`. */
export function checkWorksheets(worksheets: Worksheet[], options: SheetOptions): PatientSheet {
  const [chosen, ...others] = worksheets
    .map(toCandidate)
    .filter(({ table }) => table.rows.length > 0)
    .sort((first, second) => first.missingFields.length - second.missingFields.length);
  if (!chosen) throw createEmptyFileError();
  const { table } = chosen;
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();

  const columns = listColumns(table, options.columnFields);
  if (countListParts(table, columns) > MAX_LIST_PART_COUNT) throw createTooMuchContentError();
  const notices = [...listNotices(chosen, others), ...listAllergyNotices(table, columns)];
  const sheet = { columns, notices, question: null, rows: [] };
  const missingFields = listMissingFields(columns);
  if (missingFields.length > 0) {
    return { ...sheet, question: createMissingColumnsQuestion(missingFields) };
  }

  const cells = listCells(table, columns, "birthDate");
  const dateCells = table.rows.map(({ rowNumber }, index) => ({
    rowNumber,
    cell: cells[index] ?? "",
  }));
  const birthDates = readBirthDateColumn(dateCells, options);
  if (birthDates.question) return { ...sheet, question: birthDates.question };
  return {
    ...sheet,
    rows: checkRows(table, columns, birthDates.readings, {
      ...options,
      dateOrder: birthDates.order,
    }),
  };
}
