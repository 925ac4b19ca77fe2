import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { formatNumber } from "@rubrica/clinical/common";
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import {
  createTooMuchContentError,
  createUnsupportedFileError,
  HEADER_SEARCH_ROW_COUNT,
  SheetRefusalError,
} from "@rubrica/clinical/patientSheets";
import yauzl from "yauzl";
import { generateZip, type ZipEntry } from "../common/generateZip";

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
/** The parser allocates every cell up to each sheet's last row and column, however few hold a value. */
const MAX_GRID_CELL_COUNT =
  (MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) * MAX_IMPORT_COLUMN_COUNT;
/** In cells. A sheet may format its last row, number 1,048,576. */
const EMPTY_ROW_COST = 3;
const MAX_TAG_LENGTH = 1024 * 1024;

const WORKBOOK_PART = "xl/workbook.xml";
/** Leaves out images, charts, pivot caches and the like, which may be large. */
const NEEDED_PART = /^xl\/(?:_rels\/workbook\.xml\.rels|(?:worksheets\/)?(?!calcChain)[^/]+\.xml)$/;

const ROW_TAG = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r=["'](\d+)/g;
// A cell with only a style closes its own tag.
const VALUE_CELL_TAG = /<(?:\w+:)?c\s(?:[^<>]*?\s)?r=["']([A-Z]+)(\d+)[^<>]*(?<!\/)>/g;
// The parser reads an error cell as empty, and an ISO date cell in the server's time zone.
const ERROR_OR_DATE_TYPE = /(<(?:\w+:)?c\s(?:[^<>]*?\s)?t=["'])[ed](?=["'])/g;
/** Replacing that type adds two bytes to at least eight. */
const MAX_GROWTH_RATIO = 1.25;

type Extent = { lastTagRow: number; lastRow: number; lastColumn: number };

function toColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + Number.parseInt(letter, 36) - 9;
  return columnNumber;
}

function growExtent(extent: Extent, xml: string): void {
  for (const [, row] of xml.matchAll(ROW_TAG)) {
    extent.lastTagRow = Math.max(extent.lastTagRow, Number(row));
  }
  for (const [, letters = "", row] of xml.matchAll(VALUE_CELL_TAG)) {
    extent.lastRow = Math.max(extent.lastRow, Number(row));
    extent.lastColumn = Math.max(extent.lastColumn, toColumnNumber(letters));
  }
}

function createExtentError({ lastTagRow, lastRow, lastColumn }: Extent): SheetRefusalError {
  const rowCount = Math.max(lastTagRow, lastRow);
  return new SheetRefusalError("too_large", {
    en: `A sheet in this file reaches row ${formatNumber(rowCount, "en")} and column ${formatNumber(lastColumn, "en")}. Copy up to ${formatNumber(MAX_IMPORT_ROW_COUNT, "en")} patients into a new file.`,
    "pt-BR": `Uma aba deste arquivo vai até a linha ${formatNumber(rowCount, "pt-BR")} e a coluna ${formatNumber(lastColumn, "pt-BR")}. Copie até ${formatNumber(MAX_IMPORT_ROW_COUNT, "pt-BR")} pacientes para um novo arquivo.`,
  });
}

/** One character a byte, in pieces that never end inside a tag. */
async function* readXmlPieces(stream: Readable): AsyncGenerator<string> {
  let openTag = "";
  for await (const chunk of stream) {
    const xml = openTag + (chunk as Buffer).toString("latin1");
    const tagStart = xml.lastIndexOf("<");
    const end = tagStart > xml.lastIndexOf(">") ? tagStart : xml.length;
    openTag = xml.slice(end);
    if (openTag.length > MAX_TAG_LENGTH) throw createTooMuchContentError();
    yield xml.slice(0, end);
  }
  yield openTag;
}

async function readPart(
  stream: Readable,
  byteCount: number,
): Promise<{ content: Buffer; extent: Extent }> {
  const extent = { lastTagRow: 0, lastRow: 0, lastColumn: 0 };
  const content = Buffer.alloc(Math.ceil(byteCount * MAX_GROWTH_RATIO));
  let length = 0;
  for await (const xml of readXmlPieces(stream)) {
    growExtent(extent, xml);
    length += content.write(xml.replace(ERROR_OR_DATE_TYPE, "$1str"), length, "latin1");
  }
  return { content: content.subarray(0, length), extent };
}

async function listNeededEntries(zipFile: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw createTooMuchContentError();
  const entries: yauzl.Entry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    if (NEEDED_PART.test(entry.fileName)) entries.push(entry);
  }
  if (!entries.some(({ fileName }) => fileName === WORKBOOK_PART))
    throw createUnsupportedFileError();
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw createTooMuchContentError();
  return entries;
}

/** yauzl fails an entry that is larger than it declares. */
async function* generateMeasuredParts(bytes: Buffer): AsyncGenerator<ZipEntry> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  let gridCellCount = 0;
  for (const entry of await listNeededEntries(zipFile)) {
    const stream = await zipFile.openReadStreamPromise(entry);
    const { content, extent } = await readPart(stream, entry.uncompressedSize);
    gridCellCount += Math.max(
      extent.lastRow * extent.lastColumn,
      extent.lastTagRow * EMPTY_ROW_COST,
    );
    if (gridCellCount > MAX_GRID_CELL_COUNT) throw createExtentError(extent);
    yield { path: entry.fileName, chunks: [content] };
  }
}

/**
 * A new archive of the parts that hold cells. The XLSX parser has no limits of its own, so it gets
 * only what was measured here.
 */
export async function readWorkbookParts(bytes: Buffer): Promise<Readable> {
  return Readable.from(await buffer(generateZip(generateMeasuredParts(bytes), new Date())));
}
