import { createEmptyBody } from "@rubrica/clinical/documents";
import { collectTouchedPaths } from "./draftValidation";

const NAME_PATH = "examItems.0.examName";

/** Each argument holds the exam names after one edit. */
function collectPathsAfterEdits(...edits: string[][]) {
  let touchedPaths = new Set<string>();
  for (const examNames of edits) {
    const examItems = examNames.map((examName) => ({ examName, indication: "" }));
    touchedPaths = collectTouchedPaths({ ...createEmptyBody("exam"), examItems }, touchedPaths);
  }
  return touchedPaths;
}

test("a new item's field is untouched", () => {
  expect(collectPathsAfterEdits([""])).not.toContain(NAME_PATH);
});

test("a field stays touched after it is cleared", () => {
  expect(collectPathsAfterEdits(["TSH"], [""])).toContain(NAME_PATH);
});

test("an item added at a removed item's index is untouched", () => {
  expect(collectPathsAfterEdits(["TSH"], [], [""])).not.toContain(NAME_PATH);
});

test("zero counts as a typed value", () => {
  const body = { ...createEmptyBody("certificate"), certificateDays: 0 };

  expect(collectTouchedPaths(body, new Set())).toContain("certificateDays");
});
