import type { SheetColumn } from "@rubrica/clinical/patientImport";
import { assignColumnField, formatColumnLetter } from "./columnChoices";

const COLUMNS = (["name", "phone", null] as const).map((field, index): SheetColumn => ({
  index,
  field,
  heading: "",
  samples: [],
}));

test.each([
  [0, "A"],
  [25, "Z"],
  [26, "AA"],
  [199, "GR"],
])("column %i is %s", (index, expected) => {
  expect(formatColumnLetter(index)).toBe(expected);
});

test("a field of one column leaves the column that had it", () => {
  expect(assignColumnField(COLUMNS, 2, "name")).toEqual({ 0: null, 2: "name" });
});

test("a repeatable field stays in the column that had it", () => {
  expect(assignColumnField(COLUMNS, 2, "phone")).toEqual({ 2: "phone" });
});
