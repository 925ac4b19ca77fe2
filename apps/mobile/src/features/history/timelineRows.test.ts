import { buildUnknownEntry } from "@rubrica/clinical/history";
import { buildTimelineRows } from "./timelineRows";

const ENTRIES = ["2027-02-03", "2027-02-03", "2027-02-03", "2027-02-01", "2027-01-03"].map(
  (date, index) => buildUnknownEntry(String(index), date, "en"),
);

test("the entries of one day share a card, and each keeps its own row", () => {
  const edges = buildTimelineRows(ENTRIES, "en").rows.flatMap((row) =>
    row.type === "entry" ? [[row.isFirstOfDay, row.isLastOfDay]] : [],
  );

  expect(edges).toEqual([
    [true, false],
    [false, false],
    [false, true],
    [true, true],
    [true, true],
  ]);
});

test("each month starts with a heading", () => {
  const { rows, headingIndices } = buildTimelineRows(ENTRIES, "en");

  expect(headingIndices.map((index) => rows[index]?.id)).toEqual(["2027-02", "2027-01"]);
});
