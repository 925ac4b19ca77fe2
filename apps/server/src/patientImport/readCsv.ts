import { isUtf8 } from "node:buffer";
import { MAX_IMPORT_ROW_LENGTH } from "@rubrica/clinical/patientImport";
import {
  countHeadings,
  createTooManyRowsError,
  createTooMuchContentError,
  createUnsupportedFileError,
  hasMisreadCodePage,
  HEADER_SEARCH_ROW_COUNT,
  SheetRefusalError,
  type Steps,
  type Worksheet,
} from "@rubrica/clinical/patientSheets";
import Papa from "papaparse";
import { decodeCsv } from "./decodeCsv";
import { createPackedWorksheet } from "./packedWorksheet";

const DELIMITERS = [",", ";", "\t", "|"];

const UTF16_WITHOUT_BOM = /(?:[^\0]\0){8}/;
// Binary data, or markup such as HTML saved as ".xls".
const NON_CSV_CONTENT = /(?![\t\n\v\f])\p{Cc}|^\s*[<{]/u;

/** `end` is the index in the parsed text after the row's line end. */
type ParsedRow = { cells: string[]; hasQuoteError: boolean; end: number };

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

function countHeaderFields(preview: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(preview, { delimiter, skipEmptyLines: "greedy" });
  return Math.max(0, ...data.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeadings));
}

/** A title above the table misleads the parser's own guess, so the headings decide first. */
function chooseDelimiter(preview: string): string {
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

function parseRows(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }) {
      rows.push({ cells: data, hasQuoteError: errors.length > 0, end: meta.cursor });
    },
  });
  return rows;
}

/** Yields the rows that end in each piece. A row that may go on is parsed again with the next. */
function* parsePieces(pieces: Iterable<string>, delimiter: string): Generator<ParsedRow[]> {
  let openRowText = "";
  for (const piece of pieces) {
    // The parser would drop a byte order mark, and count its indexes from after it.
    const text = removeSpacesBeforeQuotes((openRowText + piece).replace(/^\uFEFF+/, ""), delimiter);
    const rows = parseRows(text, delimiter);
    const openRow = rows.pop();
    yield rows;
    openRowText = text.slice(rows.at(-1)?.end);
    if (openRowText.length < MAX_IMPORT_ROW_LENGTH) continue;
    // An unclosed quote takes in the rows after it.
    if (openRow?.hasQuoteError && openRowText.includes("\n")) return yield [openRow];
    throw createTooMuchContentError();
  }
  yield parseRows(openRowText, delimiter);
}

function* checkCodePage(bytes: Buffer): Steps<void> {
  if (isUtf8(bytes)) return;
  for (const piece of decodeCsv(bytes)) {
    if (hasMisreadCodePage(piece)) throw createEncodingError();
    yield;
  }
}

export function* readCsv(bytes: Buffer): Steps<Worksheet> {
  const [preview = ""] = decodeCsv(bytes);
  const delimiter = chooseDelimiter(preview);
  yield* checkCodePage(bytes);

  const worksheet = createPackedWorksheet("");
  let rowNumber = 0;
  for (const rows of parsePieces(decodeCsv(bytes), delimiter)) {
    yield;
    for (const { cells, hasQuoteError } of rows) {
      rowNumber += 1;
      if (hasQuoteError) throw createQuoteError(rowNumber);
      worksheet.addRow(rowNumber, cells, cells.length);
      if (worksheet.isTruncated) throw createTooManyRowsError();
      yield;
    }
  }
  return worksheet;
}
