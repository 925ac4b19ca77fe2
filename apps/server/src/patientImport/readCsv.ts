import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import {
  countHeadings,
  createTooManyColumnsError,
  createTooManyRowsError,
  createTooMuchContentError,
  createUnsupportedFileError,
  hasMisreadCodePage,
  HEADER_SEARCH_ROW_COUNT,
  SheetRefusalError,
  toWorksheetRow,
  type Worksheet,
  type WorksheetRow,
} from "@rubrica/clinical/patientSheets";
import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t", "|"];
const PREVIEW_LENGTH = 64 * 1024;
/** Leaves room for a title, and for a header that each printed page repeats. */
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT * 1.1;

// Some exports end a line with CR CR LF.
const LINE_END = /\r\r\n|\r\n?/g;
// Excel does not show this line, so it has no row number.
const SEPARATOR_LINE = /^"?sep=.?"?[,;\t]*\n/i;
// The parser would hold every cell of such a line at once.
const OVERLONG_LINE = /^.{1000000}/m;
const UTF16_WITHOUT_BOM = /(?:[^\0]\0){8}/;
// Binary data, or markup such as HTML saved as ".xls".
const NON_CSV_CONTENT = /(?![\t\n\v\f])\p{Cc}|^\s*[<{]/u;

function createEncodingError(): SheetRefusalError {
  return new SheetRefusalError("unreadable_file", {
    en: "The accented letters in this file cannot be read. Save it as XLSX or CSV UTF-8.",
    "pt-BR":
      "Não é possível ler as letras acentuadas deste arquivo. Salve-o como XLSX ou CSV UTF-8.",
  });
}

function createQuoteError(rowNumber: number): SheetRefusalError {
  return new SheetRefusalError("unreadable_file", {
    en: `Row ${rowNumber} has a quotation mark (") that is not closed at the end of its cell. Correct it, or save the file as XLSX.`,
    "pt-BR": `A linha ${rowNumber} tem aspas (") que não se fecham no fim da célula. Corrija-as ou salve o arquivo como XLSX.`,
  });
}

function decodeText(bytes: Buffer): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").replace(LINE_END, "\n");
}

function countHeaderFields(preview: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(preview, { delimiter, skipEmptyLines: "greedy" });
  return Math.max(0, ...data.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeadings));
}

/** A title above the table misleads the parser's own guess, so the headings decide first. */
function chooseDelimiter(text: string): string {
  const preview = text.slice(0, PREVIEW_LENGTH);
  if (UTF16_WITHOUT_BOM.test(preview)) throw createUnsupportedFileError();
  const headingCounts = DELIMITERS.map((delimiter) => countHeaderFields(preview, delimiter));
  const maxHeadingCount = Math.max(...headingCounts);
  if (maxHeadingCount > 1) return DELIMITERS[headingCounts.indexOf(maxHeadingCount)] ?? ",";
  if (NON_CSV_CONTENT.test(preview)) throw createUnsupportedFileError();
  const config = { delimitersToGuess: DELIMITERS, skipEmptyLines: "greedy" } as const;
  return Papa.parse(preview, config).meta.delimiter;
}

/** The parser takes a quote as text unless it is the first character of its cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, "gm"), "$1$2");
}

function parseRows(text: string, delimiter: string): WorksheetRow[] {
  const rows: WorksheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text into lines first.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) throw createQuoteError(rowNumber);
      const row = toWorksheetRow(rowNumber, data);
      if (!row) return;
      if (row.cells.length > MAX_IMPORT_COLUMN_COUNT) throw createTooManyColumnsError();
      if (rows.push(row) > MAX_PARSED_ROW_COUNT) throw createTooManyRowsError();
    },
  });
  return rows;
}

export function readCsv(bytes: Buffer): Worksheet {
  const text = decodeText(bytes).replace(SEPARATOR_LINE, "");
  const delimiter = chooseDelimiter(text);
  if (OVERLONG_LINE.test(text)) throw createTooMuchContentError();
  if (!isUtf8(bytes) && hasMisreadCodePage(text)) throw createEncodingError();
  return { name: "", rows: parseRows(removeSpacesBeforeQuotes(text, delimiter), delimiter) };
}
