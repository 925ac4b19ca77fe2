import { expect, test } from "vitest";
import { matchesTextSearch, parseTextSearch } from "./textSearch";

test.each([
  ["12.5", "Carvedilol 12,5 mg"],
  ["12,5", "Carvedilol 12.5 mg"],
  ["12,5mg", "Carvedilol 12.5 mg"],
  ["36,37", "Teeth 36, 37"],
  ["j06.9", "ICD J06.9"],
])("%j finds %j", (searchText, text) => {
  expect(matchesTextSearch(text, parseTextSearch(searchText))).toBe(true);
});

test.each([
  ["12,5", "5 mg every 12 hours"],
  ["2.5", "Carvedilol 12.5 mg"],
  ["E11.9", "Haemoglobin 11.9"],
  ["M17.1", "ICD N17.1, acute kidney damage"],
  ["1.5", "Levothyroxine 125 mcg"],
])("%j does not find %j", (searchText, text) => {
  expect(matchesTextSearch(text, parseTextSearch(searchText))).toBe(false);
});
