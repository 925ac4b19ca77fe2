import { expect, test } from "vitest";
import { formatIcdCodeList, parseIcdCode, replaceIcdCommas, splitIcdCodeList } from "./icdCodes";

test.each([
  ["i10", "I10"],
  ["I10.", "I10"],
  ["E119", "E11.9"],
  ["e11,9", "E11.9"],
  [" E 11.9 ", "E11.9"],
  ["CID-10: j45", "J45"],
  ["S72.001A", "S72.001A"],
  ["110", null],
  ["I1", null],
  ["I10 E11", null],
  ["hypertension", null],
])("%j is read as the code %s", (text, expected) => {
  expect(parseIcdCode(text)).toBe(expected);
});

test.each([
  ["high blood", "", "high blood"],
  ["J11.1", "", "J11.1"],
  ["J11.1, hipert", "J11.1, ", "hipert"],
  ["j111 + I10 ", "j111 + I10 ", ""],
])("the list %j is %j, and then %j is being typed", (text, finishedText, lastText) => {
  expect(splitIcdCodeList(text)).toEqual({ finishedText, lastText });
});

test("a comma becomes a dot only inside a code", () => {
  expect(replaceIcdCommas("e11,9,I10,J45")).toBe("e11.9,I10,J45");
});

test.each([
  ["E119", "E11.9"],
  ["e11.9", "E11.9"],
  ["e11,9; i10 / j450", "E11.9; I10 / J45.0"],
  ["CA40.0, 1E32", "CA40.0, 1E32"],
  ["b12 deficiency", "b12 deficiency"],
  ["", ""],
])("formatIcdCodeList prints %j as %j", (text, expected) => {
  expect(formatIcdCodeList(text)).toBe(expected);
});
