import { mergeDatedRows } from "./mergeRows";

const ISSUED_LETTER = { id: "letter", date: "2025-05-20", status: "issued", summary: "Signed" };
const DRAFT = { id: "draft", date: "2025-05-18", status: "draft", summary: "Started" };

function toChange(row) {
  return { id: row.id, row };
}

test("new rows lead their day, newest first", () => {
  const notes = ["first", "second"].map((id) => ({ id, date: ISSUED_LETTER.date }));

  const rows = mergeDatedRows([ISSUED_LETTER], notes.map(toChange));

  expect(rows.map(({ id }) => id)).toEqual(["second", "first", "letter"]);
});

test("a backdated note sorts under its own date", () => {
  const note = { id: "note", date: "2025-05-19" };

  expect(mergeDatedRows([ISSUED_LETTER, DRAFT], [toChange(note)])).toEqual([
    ISSUED_LETTER,
    note,
    DRAFT,
  ]);
});

test("an edited draft keeps its date", () => {
  const editedDraft = { ...DRAFT, date: "2025-06-01", summary: "Edited" };

  expect(mergeDatedRows([DRAFT], [toChange(editedDraft)])).toEqual([
    { ...DRAFT, summary: "Edited" },
  ]);
});

test("an issued draft moves to its day of issue", () => {
  const issuedDraft = { ...DRAFT, date: "2025-06-01", status: "issued" };

  expect(mergeDatedRows([ISSUED_LETTER, DRAFT], [toChange(issuedDraft)])).toEqual([
    issuedDraft,
    ISSUED_LETTER,
  ]);
});

test("a discarded draft leaves the list", () => {
  expect(mergeDatedRows([DRAFT], [{ id: DRAFT.id, row: null }])).toEqual([]);
});

test.each([
  ["edit", { ...ISSUED_LETTER, status: "draft", summary: "Edited" }],
  ["discard", null],
])("a stale %s never hides a document issued on another device", (_name, row) => {
  expect(mergeDatedRows([ISSUED_LETTER], [{ id: ISSUED_LETTER.id, row }])).toEqual([ISSUED_LETTER]);
});
