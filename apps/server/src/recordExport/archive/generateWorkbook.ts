import { generateZip } from "../../common/generateZip";

/** Excel refuses a workbook with a longer cell. */
const MAX_CELL_LENGTH = 32_767;
const ROW_BATCH_SIZE = 200;

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const SHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const SHEET_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${SHEET_MEDIA_TYPE}.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${SHEET_MEDIA_TYPE}.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${SHEET_MEDIA_TYPE}.styles+xml"/>
</Types>`;

/** Indexes of `cellXfs`. Both have the number format 49, "Text", so a cell stays text when edited. */
const TEXT_STYLE = 1;
const HEADING_STYLE = 2;

const STYLES = `<styleSheet xmlns="${SHEET_NAMESPACE}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="3"><xf numFmtId="0" xfId="0"/><xf numFmtId="49" xfId="0" applyNumberFormat="1"/><xf numFmtId="49" fontId="1" xfId="0" applyNumberFormat="1" applyFont="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** At most 26 columns. */
type TextSheet = { name: string; headings: string[]; rows: string[][] };

function escapeText(text: string): string {
  return (
    text
      // XML cannot hold these characters.
      .replace(/(?![\t\n])\p{Cc}|[\uFFFE\uFFFF]/gu, "")
      // Excel would read "_x0041_" as "A".
      .replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")
      .replaceAll("&", "&amp;")
      .replaceAll("<", "&lt;")
      .replaceAll(">", "&gt;")
  );
}

function formatRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join("")}</Relationships>`;
}

function formatRow(texts: string[], rowNumber: number, style: number): string {
  const cells = texts.map((text, index) => {
    const address = `${String.fromCharCode("A".charCodeAt(0) + index)}${rowNumber}`;
    const content = `<is><t xml:space="preserve">${escapeText(text.slice(0, MAX_CELL_LENGTH))}</t></is>`;
    return text && `<c r="${address}" s="${style}" t="inlineStr">${content}</c>`;
  });
  return `<row r="${rowNumber}">${cells.join("")}</row>`;
}

async function* generateWorksheet({ headings, rows }: TextSheet): AsyncGenerator<string> {
  const columns = `<cols><col min="1" max="${headings.length}" width="26" customWidth="1" style="${TEXT_STYLE}"/></cols>`;
  yield `${DECLARATION}<worksheet xmlns="${SHEET_NAMESPACE}">${FROZEN_HEADER}${columns}<sheetData>`;
  yield formatRow(headings, 1, HEADING_STYLE);
  for (let start = 0; start < rows.length; start += ROW_BATCH_SIZE) {
    const batch = rows.slice(start, start + ROW_BATCH_SIZE);
    yield batch.map((texts, index) => formatRow(texts, start + index + 2, TEXT_STYLE)).join("");
  }
  yield "</sheetData></worksheet>";
}

/**
 * An XLSX file whose every cell is text, so that none becomes a formula, a number or a date.
 * write-excel-file builds the whole file at once, which takes 200 MB for 20,000 rows.
 */
export function generateWorkbook(sheet: TextSheet, modifiedAt: Date): AsyncGenerator<Buffer> {
  const parts = {
    "[Content_Types].xml": CONTENT_TYPES,
    "_rels/.rels": formatRelationships({ officeDocument: "xl/workbook.xml" }),
    "xl/workbook.xml": `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets><sheet name="${sheet.name}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": formatRelationships({
      worksheet: "worksheets/sheet1.xml",
      styles: "styles.xml",
    }),
    "xl/styles.xml": STYLES,
  };
  const entries = Object.entries(parts).map(([path, xml]) => ({
    path,
    chunks: [DECLARATION + xml],
  }));
  const worksheet = { path: "xl/worksheets/sheet1.xml", chunks: generateWorksheet(sheet) };
  return generateZip([...entries, worksheet], modifiedAt);
}
