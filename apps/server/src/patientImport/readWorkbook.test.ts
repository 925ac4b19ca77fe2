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
): Promise<Buffer> {
  return createZip({
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="r1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    "xl/worksheets/sheet1.xml": `<worksheet><sheetData>${formatRow(1, HEADER)}${rowsXml}</sheetData></worksheet>`,
    ...otherParts,
  });
}

async function readFile(bytes: Buffer | Promise<Buffer>) {
  return readSheetFile(await bytes);
}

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
  ["broken XML", "<row><c", "damaged"],
])("a workbook with %s is refused", async (_, rowsXml, expectedText) => {
  const { refusal } = await readFile(createWorkbook(formatRow(2, ANA) + rowsXml));
  expect(refusal?.message.en).toContain(expectedText);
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
