import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { readSheetFile } from "../../../../test/support/sheetFiles";
import { listRowErrors } from "../../../../test/support/worksheets";
import { PIECE_BYTES } from "./decodeCsv";

const GRID = [
  ["Nome", "Data de nascimento", "Sexo", "Alergias", "Observações"],
  ["João D’Ávila", "25/03/1985", "M", "penicilina, látex; iodo", 'Diz "oi"\nsempre'],
  ["Conceição Müller", "03/11/1952", "F", "nega", ""],
];
const CSV = Papa.unparse(GRID, { newline: "\n" });
const HEADER = "Nome,Nascimento,Sexo,Alergias,Obs\n";
const ROW = "Ana,25/03/1985,F,,\n";

function readFile(content: string | Buffer) {
  return readSheetFile(Buffer.from(content));
}

async function listPatients(content: string | Buffer) {
  const { sheet } = await readFile(content);
  return sheet?.rows.map(({ patient }) => patient);
}

test("a clean file gives its patients", async () => {
  expect(await listPatients(CSV)).toMatchObject([
    { name: "João D’Ávila", allergies: ["penicilina", "látex", "iodo"], notes: 'Diz "oi"\nsempre' },
    { name: "Conceição Müller", birthDate: "1952-11-03", noKnownAllergies: true },
  ]);
});

test.each<[string, string | Buffer]>([
  ["semicolons", Papa.unparse(GRID, { delimiter: ";" })],
  ["tabs", Papa.unparse(GRID, { delimiter: "\t" })],
  ["a space after each separator", Papa.unparse(GRID, { delimiter: ", ", quotes: true })],
  [
    "a title with commas",
    `Clínica, Rua A, 12, Centro\n\n${Papa.unparse(GRID, { delimiter: ";" })}`,
  ],
  ["a sep= line", `sep=,\r\n${CSV}`],
  ["CR line ends", CSV.replaceAll("\n", "\r")],
  ["mixed line ends", CSV.replace("\n", "\r\n")],
  ["rows of bare separators", `${CSV}\n,,,,\n,,,,\n`],
  [
    "a separator after each patient",
    Papa.unparse(GRID.map((row, index) => (index ? [...row, ""] : row))),
  ],
  ["an MS-DOS end-of-file mark", `${CSV}\n\x1A`],
  ["decomposed accents", CSV.normalize("NFD")],
  ["a UTF-8 byte order mark", `\uFEFF${CSV}`],
  ["Windows-1252", Buffer.from(CSV.replace("’", "\x92"), "latin1")],
  ["UTF-16LE", Buffer.from(`\uFEFF${CSV}`, "utf16le")],
  ["UTF-16BE", Buffer.from(`\uFEFF${CSV}`, "utf16le").swap16()],
])("a file with %s gives the same patients", async (_, content) => {
  expect(await listPatients(content)).toEqual(await listPatients(CSV));
});

test("a note survives any separator and quoting", async () => {
  const noteArbitrary = fc
    .string({ unit: fc.constantFrom(...'a ,;|\t"\n') })
    .map((text) => `a${text}a`);
  await fc.assert(
    fc.asyncProperty(
      noteArbitrary,
      fc.constantFrom(",", ";", "\t", "|"),
      fc.boolean(),
      async (notes, delimiter, quotes) => {
        const csv = Papa.unparse([GRID[0]!, ["Ana", "25/03/1985", "F", "", notes]], {
          delimiter,
          quotes,
        });
        expect(await listPatients(csv)).toMatchObject([{ notes }]);
      },
    ),
  );
});

test("a row reads the same wherever a piece of the file ends in it", async () => {
  const header = "Nome,Nascimento,Sexo,Obs,Outro\r\n";
  const row = 'João, "25/03/1985",M,"a, ""b""\r\n😀",\r\r\n';
  const fillerStart = "Ana,25/03/1985,F,,";
  for (let offset = 0; offset <= Buffer.byteLength(row); offset += 1) {
    const filler = fillerStart.padEnd(PIECE_BYTES - header.length - offset - 1, "x");
    const { sheet } = await readFile(`${header}${filler}\n${row}${ROW}`);
    expect(sheet?.rows.slice(1)).toMatchObject([
      { rowNumber: 3, patient: { name: "João", birthDate: "1985-03-25", notes: 'a, "b"\n😀' } },
      { rowNumber: 4, patient: { name: "Ana" } },
    ]);
  }
});

test("an unclosed quote is refused with its row, however much follows it", async () => {
  const { refusal } = await readFile(`${HEADER}"Bia,25/03/1985,F,,\n${ROW.repeat(100_000)}`);
  expect(refusal?.message.en).toMatch(/^Row 2 has a quotation mark/);
});

test("row numbers count blank rows, but not a sep= line or a line break in a cell", async () => {
  const { sheet } = await readFile(`sep=,\n${HEADER}\nBia,25/03/1985,F,,"a\nb"\n${ROW}`);
  expect(sheet?.rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 4]);
});

test.each([
  ["alone", ""],
  ["beside a regular row", ROW],
])("an unquoted comma makes its row invalid, %s", async (_, otherRow) => {
  const { sheet } = await readFile(`${HEADER}Bia,25/03/1985,F,penicilina, látex,\n${otherRow}`);
  expect(listRowErrors(sheet!)[0]).toContain("more cells than the header");
});

test("an unclosed quote is refused with its row", async () => {
  const { refusal } = await readFile(`${HEADER}${ROW}"Bia,25/03/1985,F,,\n${ROW}`);
  expect(refusal?.message.en).toMatch(/^Row 3 has a quotation mark/);
});

test("20,000 rows are read", async () => {
  expect(await listPatients(HEADER + ROW.repeat(20_000))).toHaveLength(20_000);
});

const COMPOUND_FILE = Buffer.from("d0cf11e0a1b11ae1", "hex");

test.each<[string, string | Buffer, string]>([
  ["no bytes", "", "no rows of patients"],
  ["only a header", HEADER, "no rows of patients"],
  ["20,001 rows", HEADER + ROW.repeat(20_001), "more than 20,000 rows"],
  ["over 10 MB", Buffer.alloc(10 * 1024 * 1024 + 1, "a"), "larger than 10 MB"],
  ["201 columns", HEADER + "a,".repeat(201), "more than 200 columns"],
  ["a line of a million separators", HEADER + ",".repeat(1_000_000), "too much"],
  [
    "400,000 repeated allergies",
    HEADER + `Ana,25/03/1985,F,${"a;".repeat(200)},\n`.repeat(2000),
    "too much",
  ],
  ["Mac OS Roman text", Buffer.from(`${HEADER}Jo\x8Bo,25/03/1985,M`, "latin1"), "accented letters"],
  ["UTF-16 without a byte order mark", Buffer.from(CSV, "utf16le"), "Save it as XLSX or CSV UTF-8"],
  ["HTML", "<html><table><tr><td>Nome</td></tr></table></html>", "Save it as XLSX or CSV UTF-8"],
  [
    "a photo",
    Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"),
    "Save it as XLSX or CSV UTF-8",
  ],
  ["a PDF", "%PDF-1.7\n", "A PDF cannot be imported"],
  ["an .xls workbook", COMPOUND_FILE, "old format"],
  [
    "a password",
    Buffer.concat([COMPOUND_FILE, Buffer.from("EncryptedPackage", "utf16le")]),
    "password",
  ],
])("a file with %s is refused", async (_, content, expectedText) => {
  expect((await readFile(content)).refusal?.message.en).toContain(expectedText);
});
