import fc from "fast-check";
import { expect, test } from "vitest";
import { languageSchema } from "../common";
import { findSinceError } from "./condition";
import { formatLongPartialDate, formatShortPartialDate, parsePartialDate } from "./partialDates";

test.each([
  ["2012", "2012"],
  [" desde 2012 ", "2012"],
  ["03/2012", "2012-03"],
  ["3/2012", "2012-03"],
  ["2012-03", "2012-03"],
  ["fev/2012", "2012-02"],
  ["Março de 2012", "2012-03"],
  ["3/12/2012", "2012-12-03"],
  ["3.12.2012", "2012-12-03"],
  ["2012-12-03", "2012-12-03"],
  ["29 Feb 2012", "2012-02-29"],
])("%j is read as %s", (text, expected) => {
  expect(parsePartialDate(text)).toBe(expected);
});

test.each([
  "",
  "12",
  "03/12",
  "3/12/12",
  "13/2012",
  "0/2012",
  "29/2/2013",
  "1/1/1/2012",
  "2012-2013",
  "1850",
  "ma 2012",
  "childhood",
])("%j is not a date", (text) => {
  expect(parsePartialDate(text)).toBeNull();
});

test("a formatted date is read back at its own precision", () => {
  const dateArbitrary = fc.date({
    min: new Date("1900-01-01"),
    max: new Date("2100-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom(4, 7, 10),
      fc.constantFrom(...languageSchema.options),
      fc.constantFrom(formatShortPartialDate, formatLongPartialDate),
      (instant, length, language, formatDate) => {
        const date = instant.toISOString().slice(0, length);
        expect(parsePartialDate(formatDate(date, language))).toBe(date);
      },
    ),
  );
});

test.each([
  ["1990", undefined],
  ["1990-06", undefined],
  ["2027", undefined],
  ["2027-01-09", undefined],
  ["1989", "This date is before the patient was born."],
  ["1990-06-14", "This date is before the patient was born."],
  ["2027-02", "This date is in the future."],
  ["2027-01-10", "This date is in the future."],
])("since %s has the error %s", (since, expected) => {
  expect(findSinceError(since, { birthDate: "1990-06-15", today: "2027-01-09" })?.en).toBe(
    expected,
  );
});
