import { buffer } from "node:stream/consumers";
import fc from "fast-check";
import { readSheet } from "read-excel-file/node";
import { expect, test } from "vitest";
import { generateWorkbook } from "./generateWorkbook";

async function writeAndRead(rows: string[][]): Promise<unknown[][]> {
  const sheet = { name: "Patients", headings: ["A", "B"], rows };
  const content = await buffer(generateWorkbook(sheet, new Date()));
  return (await readSheet(content, { trim: false })).slice(1);
}

test.each(["=1+1", "+5511987654321", "00123456797", "1e5", "2027-01-02", "@A1", "TRUE", "_x0041_"])(
  "%s stays text",
  async (text) => {
    expect(await writeAndRead([[text, "b"]])).toEqual([[text, "b"]]);
  },
);

test("any printable text is read back", async () => {
  const unit = fc.oneof(
    fc.constantFrom(...`<>&"'_\n\t `, "]]>"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  );
  const textArbitrary = fc.string({ unit, minLength: 1 });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(textArbitrary, textArbitrary)), async (rows) => {
      expect(await writeAndRead(rows)).toEqual(rows);
    }),
    { numRuns: 30 },
  );
});

test("a character that XML cannot hold is left out", async () => {
  expect(await writeAndRead([["a\u0001\uFFFFb", "c"]])).toEqual([["ab", "c"]]);
});

test("an empty cell does not shift the next one", async () => {
  expect(await writeAndRead([["", "b"]])).toEqual([[null, "b"]]);
});

test("rows of several batches keep their order", async () => {
  const rows = Array.from({ length: 450 }, (_value, index) => [`${index}`, "b"]);

  expect(await writeAndRead(rows)).toEqual(rows);
});
