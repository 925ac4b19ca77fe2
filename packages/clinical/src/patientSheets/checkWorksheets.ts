import type { CalendarDate, Localized } from "../common";
import {
  MAX_IMPORT_ROW_COUNT,
  REPEATABLE_IMPORT_FIELDS,
  type ImportField,
  type SheetColumn,
  type SheetOptions,
  type SheetQuestion,
  type SheetRow,
  type SheetSummary,
} from "../patientImport";
import { describeAllergyMention } from "./allergyMentions";
import { readBirthDateColumn, type DateCell } from "./birthDates";
import { getCellText, isBlankCell, toExcerpt } from "./cells";
import { checkRow, type RowContext } from "./checkRow";
import { createMissingColumnsQuestion, listColumns, listMissingFields } from "./columns";
import { NOT_A_DATE } from "./dateCells";
import { listGuardianIndexes } from "./guardianTaxIds";
import { MAX_HEADING_LENGTH } from "./headings";
import type { Reading } from "./readings";
import {
  createEmptyFileError,
  createTooManyRowsError,
  createTooMuchContentError,
} from "./refusals";
import { readLetterM } from "./sexCells";
import type { Steps } from "./steps";
import { findTable, visitRows, type Table, type Worksheet } from "./table";
import { surveyTable, type TableSurvey } from "./tableSurvey";
import { isCpfColumn } from "./taxIdCells";

/** Conditions, allergies and warnings of one file. Each costs far more than its text. */
const MAX_LIST_ITEM_COUNT = 150_000;
/** Bounds the time, as a repeated part costs as much as any other and adds no item. */
const MAX_LIST_PART_COUNT = 300_000;
const LIST_SEPARATOR = /[,;|/\n]/;

type Candidate = { table: Table; survey: TableSurvey; missingFields: ImportField[] };

/** The columns in which the meaning of a cell depends on the other cells. */
type WholeColumns = { dateCells: DateCell[]; sexTexts: string[]; taxIdTexts: string[] };

type RowPreparation =
  | { question: SheetQuestion }
  | { question: null; context: RowContext; birthDates: Reading<CalendarDate>[] };

/** Those with the fewest missing columns come first. */
function* listCandidates(worksheets: Worksheet[]): Steps<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const worksheet of worksheets) {
    const table = findTable(worksheet);
    const survey = yield* surveyTable(table);
    const missingFields = listMissingFields(listColumns(table.headings, survey));
    if (survey.rowCount > 0) candidates.push({ table, survey, missingFields });
  }
  return candidates.sort(
    (first, second) => first.missingFields.length - second.missingFields.length,
  );
}

/** Names the other worksheets that may list patients too. */
function listNotices(chosen: Candidate, others: Candidate[]): Localized[] {
  const otherNames = others
    .filter(({ missingFields }) => missingFields.length <= Math.max(chosen.missingFields.length, 1))
    .map(({ table }) => `“${toExcerpt(table.worksheet.name)}”`)
    .join(", ");
  if (otherNames === "") return [];
  const name = toExcerpt(chosen.table.worksheet.name);
  const notice = {
    en: `Only the sheet “${name}” is read, not ${otherNames}. To import another sheet, save it as a file of its own.`,
    "pt-BR": `Só a aba “${name}” é lida, e não ${otherNames}. Para importar outra aba, salve-a em um arquivo próprio.`,
  };
  return [notice];
}

function listAllergyNotices(survey: TableSurvey, columns: SheetColumn[]): Localized[] {
  return columns
    .filter(({ field }) => field !== "allergies")
    .flatMap(({ index }) => survey.columns[index]?.allergyMention ?? [])
    .map(describeAllergyMention);
}

function findColumn(columns: SheetColumn[], field: ImportField): SheetColumn | undefined {
  return columns.find((column) => column.field === field);
}

function countListParts(text: string): number {
  return isBlankCell(text) ? 0 : text.split(LIST_SEPARATOR).length;
}

/** Also refuses a table whose list cells have too many parts, repeats included. */
function* collectWholeColumns(table: Table, columns: SheetColumn[]): Steps<WholeColumns> {
  const dateIndex = findColumn(columns, "birthDate")?.index ?? -1;
  const sexIndex = findColumn(columns, "sex")?.index ?? -1;
  const taxIdIndex = findColumn(columns, "taxId")?.index ?? -1;
  const listIndexes = columns
    .filter(({ field }) => field && field !== "notes" && REPEATABLE_IMPORT_FIELDS.includes(field))
    .map(({ index }) => index);

  const wholeColumns: WholeColumns = { dateCells: [], sexTexts: [], taxIdTexts: [] };
  let partCount = 0;
  yield* visitRows(table, ({ rowNumber, cells }) => {
    wholeColumns.dateCells.push({ rowNumber, cell: cells[dateIndex] ?? "" });
    wholeColumns.sexTexts.push(getCellText(cells[sexIndex]));
    wholeColumns.taxIdTexts.push(getCellText(cells[taxIdIndex]));
    for (const index of listIndexes) partCount += countListParts(getCellText(cells[index]));
    if (partCount > MAX_LIST_PART_COUNT) throw createTooMuchContentError();
  });
  return wholeColumns;
}

function countListItems(row: SheetRow): number {
  if (!row.patient) return 0;
  return row.patient.conditions.length + row.patient.allergies.length + row.warnings.length;
}

/** Settles what depends on whole columns, which the result does not keep in memory. */
function* prepareRows(
  { table, survey }: Candidate,
  columns: SheetColumn[],
  options: SheetOptions,
): Steps<RowPreparation> {
  const { dateCells, sexTexts, taxIdTexts } = yield* collectWholeColumns(table, columns);
  const missingFields = listMissingFields(columns);
  if (missingFields.length > 0) return { question: createMissingColumnsQuestion(missingFields) };
  const birthDates = yield* readBirthDateColumn(dateCells, options);
  if (birthDates.question) return { question: birthDates.question };

  const headings = table.headings.map((heading) => toExcerpt(heading, MAX_HEADING_LENGTH));
  const taxIdColumn = findColumn(columns, "taxId");
  const context = {
    columns,
    headings,
    guardianIndexes: listGuardianIndexes(headings).filter((index) => index !== taxIdColumn?.index),
    options: { ...options, dateOrder: birthDates.order },
    maxCellCount: survey.maxCellCount,
    letterM: readLetterM(sexTexts),
    isCpfExpected: yield* isCpfColumn(taxIdColumn?.heading ?? "", taxIdTexts),
  };
  return { question: null, context, birthDates: birthDates.readings };
}

/**
 * Reads the first worksheet with the most required columns, and passes each checked row to `addRow`,
 * unless the result has a question. Throws a `SheetRefusalError`.
 */
export function* checkWorksheets(
  worksheets: Worksheet[],
  options: SheetOptions,
  addRow: (row: SheetRow) => void,
): Steps<SheetSummary> {
  const [chosen, ...others] = yield* listCandidates(worksheets);
  if (!chosen) throw createEmptyFileError();
  const { table, survey } = chosen;
  if (table.worksheet.isTruncated || survey.rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createTooManyRowsError();
  }

  const columns = listColumns(table.headings, survey, options.columnFields);
  const notices = [...listNotices(chosen, others), ...listAllergyNotices(survey, columns)];
  const preparation = yield* prepareRows(chosen, columns, options);
  if (preparation.question) return { columns, notices, question: preparation.question };

  const birthDates = preparation.birthDates.values();
  let listItemCount = 0;
  yield* visitRows(table, (row) => {
    const checkedRow = checkRow(row, birthDates.next().value ?? NOT_A_DATE, preparation.context);
    listItemCount += countListItems(checkedRow);
    if (listItemCount > MAX_LIST_ITEM_COUNT) throw createTooMuchContentError();
    addRow(checkedRow);
  });
  return { columns, notices, question: null };
}
