import { buffer } from "node:stream/consumers";
import { expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { readSheetFile } from "../../../../test/support/sheetFiles";
import { listRowErrors } from "../../../../test/support/worksheets";
import { generateZip } from "../common/generateZip";

const HEADER = ["Nome", "Nascimento", "Sexo", "Alergias"];
const ANA = ["Ana Conceição", "25/03/1985", "F"];
const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function createZip(parts: Record<string, string | Buffer>): Promise<Buffer> {
  const entries = Object.entries(parts).map(([path, content]) => ({ path, chunks: [content] }));
  return buffer(generateZip(entries, new Date()));
}

function formatRow(rowNumber: number, texts: string[], extraXml = ""): string {
  const cells = texts.map(
    (text, index) =>
      `<c r="${"ABCD"[index]}${rowNumber}" t="inlineStr"><is><t>${text}</t></is></c>`,
  );
  return `<row r="${rowNumber}">${cells.join("")}${extraXml}</row>`;
}

/** For what the XLSX writer cannot make. `rowsXml` follows the header. */
function createWorkbook(
  rowsXml: string,
  otherParts: Record<string, string | Buffer> = {},
  propertiesXml = "",
): Promise<Buffer> {
  const relationships = [
    `<Relationship Id="r1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>`,
    `<Relationship Id="r2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>`,
    `<Relationship Id="r3" Type="${RELATIONSHIPS}/sharedStrings" Target="/xl/strings.xml"/>`,
  ];
  return createZip({
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}">${propertiesXml}<sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationships.join("")}</Relationships>`,
    "xl/worksheets/sheet1.xml": `<worksheet><sheetData>${formatRow(1, HEADER)}${rowsXml}</sheetData></worksheet>`,
    ...otherParts,
  });
}

async function readFile(bytes: Buffer | Promise<Buffer>) {
  return readSheetFile(await bytes);
}

/** The text of a cell that holds 31131. */
async function readStyledNumber(formatId: number, formatXml = "", propertiesXml = "") {
  const styles = `<styleSheet><numFmts>${formatXml}</numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs></styleSheet>`;
  const row = formatRow(2, ANA, '<c r="D2" s="1"><v>31131</v></c>');
  const { sheet } = await readFile(createWorkbook(row, { "xl/styles.xml": styles }, propertiesXml));
  return sheet?.columns[3]?.samples[0];
}

async function readCellText(cellXml: string, stringsXml = "") {
  const strings = { "xl/strings.xml": `<sst>${stringsXml}</sst>` };
  const { sheet } = await readFile(createWorkbook(formatRow(2, ANA, cellXml), strings));
  return sheet?.columns[3]?.samples[0];
}

test.each([
  [14, "1985-03-25"],
  [22, "1985-03-25"],
  [0, "31131"],
  [49, "31131"],
])("a number in the built-in format %i is %s", async (formatId, expectedText) => {
  expect(await readStyledNumber(formatId)).toBe(expectedText);
});

test.each([
  ["dd/mm/yyyy;@", "1985-03-25"],
  ["DD/MM/YYYY\\ HH:MM:SS.000", "1985-03-25"],
  ["[$-416]d &quot;de&quot; mmmm &quot;de&quot; yyyy", "1985-03-25"],
  ["yyyymmdd", "1985-03-25"],
  ["General", "31131"],
  ["000\\.000\\.000\\-00", "31131"],
  ["0 &quot;dias&quot;", "31131"],
  ["#,##0.00;[Red]-#,##0.00;_(&quot;sem&quot;_)", "31131"],
])("a number in the format %j is %s", async (formatCode, expectedText) => {
  const formatXml = `<numFmt numFmtId="164" formatCode="${formatCode}"/>`;
  expect(await readStyledNumber(164, formatXml)).toBe(expectedText);
});

test.each([
  ["1", "1989-03-26"],
  ["true", "1989-03-26"],
  ["false", "1985-03-25"],
])("a date cell under date1904=%s is %s", async (value, expectedText) => {
  expect(await readStyledNumber(14, "", `<workbookPr date1904="${value}"/>`)).toBe(expectedText);
});

const RICH_TEXT =
  '<r><rPr><b/></rPr><t xml:space="preserve">látex </t></r>\n<r><t>natural</t></r><rPh><t>x</t></rPh>';

test("a shared string joins its runs, without the phonetic one", async () => {
  const strings = `<si><t/></si><si>${RICH_TEXT}</si>`;
  expect(await readCellText('<c r="D2" t="s"><v>1</v></c>', strings)).toBe("látex natural");
});

test.each([
  ["rich text", `<c r="D2" t="inlineStr"><is>${RICH_TEXT}</is></c>`, "látex natural"],
  ["a formula", '<c r="D2" t="str"><f>LOWER(E2)</f><v>iodo</v></c>', "iodo"],
  ["a boolean", '<c r="D2" t="b"><v>0</v></c>', "false"],
  ["an exponent", '<c r="D2"><v>1.1987654321E10</v></c>', "11987654321"],
  ["entities", '<c r="D2" t="str"><v>&lt;&#225;&amp;lt;&#x1F95C;</v></c>', "<á&lt;🥜"],
  ["escapes", '<c r="D2" t="str"><v>a_x000D_b_x005F_x0041_</v></c>', "a b_x0041_"],
  ["CDATA", '<c r="D2" t="str"><v><![CDATA[a&amp;b]]></v></c>', "a&amp;b"],
  ["no reference", '<c t="str"><v>iodo</v></c>', "iodo"],
  ["a namespace prefix", '<x:c r="D2" t="str"><x:v>iodo</x:v></x:c>', "iodo"],
])("a cell with %s gives its text", async (_, cellXml, expectedText) => {
  expect(await readCellText(cellXml)).toBe(expectedText);
});

test("a sheet of 23,000 patients is refused", async () => {
  const rows = Array.from({ length: 23_000 }, (_, index) => formatRow(index + 2, ANA));
  expect((await readFile(createWorkbook(rows.join("")))).refusal?.code).toBe("too_many_rows");
});

test("a longer sheet of something else does not refuse the patients", async () => {
  const workbook = writeXlsxFile([
    { sheet: "Agenda", data: Array.from({ length: 23_000 }, () => ["Consulta"]) },
    { sheet: "Pacientes", data: [HEADER, ANA] },
  ]);
  expect((await readFile(workbook.toBuffer())).sheet?.rows).toHaveLength(1);
});

test("date and number cells give the values that they show", async () => {
  const birthDate = { value: new Date("1985-03-04"), format: "dd/mm/yyyy" };
  const workbook = writeXlsxFile([
    ["Pacientes"],
    [null],
    ["Nome", "Nascimento", "Sexo", "CPF", "Celular"],
    ["Ana Conceição", birthDate, "F", 1234567890, 11987654321],
  ]);

  const { sheet } = await readFile(workbook.toBuffer());

  expect(sheet?.rows).toMatchObject([
    {
      rowNumber: 4,
      patient: {
        name: "Ana Conceição",
        birthDate: "1985-03-04",
        taxId: "01234567890",
        phone: "+5511987654321",
      },
    },
  ]);
});

test("the patients are found behind a cover sheet", async () => {
  const workbook = writeXlsxFile([
    { sheet: "Capa", data: [["Clínica"], ["Exportação"]] },
    { sheet: "Pacientes", data: [HEADER, ANA] },
  ]);
  expect((await readFile(workbook.toBuffer())).sheet).toMatchObject({
    notices: [],
    rows: [{ rowNumber: 2 }],
  });
});

test("a second sheet of patients is named as not read", async () => {
  const workbook = writeXlsxFile(
    ["Ativos", "Inativos"].map((sheet) => ({ sheet, data: [HEADER, ANA] })),
  );
  const { sheet } = await readFile(workbook.toBuffer());
  expect(sheet?.notices[0]?.en).toContain("Only the sheet “Ativos” is read, not “Inativos”");
});

test("an error in an allergy cell makes the row invalid", async () => {
  const { sheet } = await readFile(
    createWorkbook(formatRow(2, ANA, '<c r="D2" t="e"><v>#NAME?</v></c>')),
  );
  expect(listRowErrors(sheet!)[0]).toContain("Allergies: “#NAME?”");
});

test("an ISO date cell is read as written", async () => {
  const cells =
    '<c r="B2" t="d"><v>1985-03-04T00:00:00+09:00</v></c><c r="C2" t="str"><v>F</v></c>';
  const { sheet } = await readFile(createWorkbook(formatRow(2, ["Ana"], cells)));
  expect(sheet?.rows[0]?.patient?.birthDate).toBe("1985-03-04");
});

test("accents survive in a sheet of many chunks", async () => {
  const name = "Conceição Assunção Araújo";
  const rows = Array.from({ length: 2000 }, (_, index) =>
    formatRow(index + 2, [name, ...ANA.slice(1)]),
  );
  const { sheet } = await readFile(createWorkbook(rows.join("")));
  expect(new Set(sheet?.rows.map(({ patient }) => patient?.name))).toEqual(new Set([name]));
});

test("a formatted but empty last cell is not content", async () => {
  const lastRow = '<row r="1048576"><c r="XFD1048576" s="0"/></row>';
  const { sheet } = await readFile(createWorkbook(formatRow(2, ANA) + lastRow));
  expect(sheet?.rows).toHaveLength(1);
});

test("a large image does not count as content", async () => {
  const image = { "xl/media/image1.bmp": Buffer.alloc(50 * 1024 * 1024) };
  const { sheet } = await readFile(createWorkbook(formatRow(2, ANA), image));
  expect(sheet?.rows).toHaveLength(1);
});

test.each([
  [
    "a value in the last cell",
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    "row 1,048,576 and column 16,384",
  ],
  ["a row beyond the last", '<row r="999999999"/>', "row 999,999,999"],
  ["50 MB of padding", " ".repeat(50 * 1024 * 1024), "too much"],
  ["a tag of 2 MB", `<row a="${"a".repeat(2_000_000)}"/>`, "too much"],
  ["a row of 250,000 characters", formatRow(3, ["a".repeat(250_000)]), "too much"],
  ["endless nesting", "<a>".repeat(1000), "too much"],
  ["a value in column 201", '<row r="3"><c r="GS3"><v>1</v></c></row>', "more than 200 columns"],
  ["a shared string that it lacks", '<row r="3"><c r="A3" t="s"><v>0</v></c></row>', "damaged"],
  ["rows out of order", formatRow(1, ANA), "damaged"],
  ["broken XML", "<row><c", "damaged"],
])("a workbook with %s is refused", async (_, rowsXml, expectedText) => {
  const { refusal } = await readFile(createWorkbook(formatRow(2, ANA) + rowsXml));
  expect(refusal?.message.en).toContain(expectedText);
});

/** `sheetsXml` follows the sheet of patients. */
function createWorkbookWithSheets(sheetsXml: string): Promise<Buffer> {
  const workbookXml = `<workbook><sheets><sheet name="A" r:id="r1"/>${sheetsXml}</sheets></workbook>`;
  return createWorkbook(formatRow(2, ANA), { "xl/workbook.xml": workbookXml });
}

test("a macro module that is listed as a sheet is skipped", async () => {
  const moduleXml = '<sheet name="Module1" state="veryHidden" r:id=""/>';
  expect((await readFile(createWorkbookWithSheets(moduleXml))).sheet?.rows).toHaveLength(1);
});

test.each([
  ["256 sheets", '<sheet name="B" r:id="r1"/>'.repeat(255)],
  [
    "a sheet of 1,000 attributes",
    `<sheet r:id="r1" ${Array.from({ length: 1000 }, (_, index) => `a${index}=""`).join(" ")}/>`,
  ],
])("a workbook that lists %s is refused", async (_, sheetsXml) => {
  expect((await readFile(createWorkbookWithSheets(sheetsXml))).refusal?.code).toBe("too_large");
});

test("one long string that many cells share is refused", async () => {
  const rows = Array.from({ length: 1000 }, () => [...ANA, "a".repeat(20_000)]);
  const { refusal } = await readFile(writeXlsxFile([HEADER, ...rows]).toBuffer());
  expect(refusal?.code).toBe("too_large");
});

test("a part that is larger than it declares is refused", async () => {
  const bytes = await createWorkbook(formatRow(2, ANA));
  const uncompressedSizeOffset = bytes.lastIndexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(10, uncompressedSizeOffset);
  expect((await readFile(bytes)).refusal?.code).toBe("unreadable_file");
});

test("an incomplete download is refused", async () => {
  const bytes = await createWorkbook(formatRow(2, ANA));
  expect((await readFile(bytes.subarray(0, 300))).refusal?.code).toBe("unreadable_file");
});

test("an OpenDocument spreadsheet is refused", async () => {
  const { refusal } = await readFile(createZip({ "content.xml": "<document/>" }));
  expect(refusal?.code).toBe("unsupported_file");
});
