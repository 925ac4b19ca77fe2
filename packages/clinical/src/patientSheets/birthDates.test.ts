import fc from "fast-check";
import { expect, test } from "vitest";
import {
  checkRecords,
  listRowErrors,
  type PatientSheet,
} from "../../../../test/support/worksheets";
import { addCalendarDays, formatLongDate, formatShortDate } from "../common";
import type { DateOrder } from "../patientImport";
import type { Cell } from "./cells";

function checkDates(cells: Cell[], dateOrder?: DateOrder): PatientSheet {
  return checkRecords(
    cells.map((cell) => ({ "Birth date": cell })),
    { dateOrder },
  );
}

function listDates(cells: Cell[], dateOrder?: DateOrder): (string | undefined)[] {
  return checkDates(cells, dateOrder).rows.map(({ patient }) => patient?.birthDate);
}

test.each([
  "1985-03-25",
  "1985/3/25",
  "25/03/1985",
  "3/25/1985",
  "25.03.1985",
  "25-3-85",
  "25 / 03 / 1985",
  "25-Mar-85",
  "25MAR1985",
  "March 25th, 1985",
  "25 de março de 1985",
  "segunda-feira, 25 de março de 1985",
  "25/03/1985 00:00:00",
  "3/25/1985 12:00:00 AM",
  "1985-03-25T03:00:00.000Z",
  "25/03/1985 (41 anos)",
  "25/03/1.985",
  "19850325",
  "25031985",
  "31131",
  "31131,5",
  "'25/03/1985",
  new Date("1985-03-25T13:00:00Z"),
])("%j is 25 March 1985", (cell) => {
  expect(listDates([cell])).toEqual(["1985-03-25"]);
});

test.each([
  "1985",
  "42",
  "03/1985",
  "25/03",
  "31/02/1985",
  "25/03/985",
  "250385",
  "00/00/0000",
  "1899-12-30",
  "01/01/1900",
  "07/06/1905",
  "1985-03-24T23:00:00.000Z",
  "ontem",
  "#VALUE!",
  new Date("1905-06-07"),
  new Date(Number.NaN),
])("%j is not a birth date", (cell) => {
  expect(listRowErrors(checkDates([cell]))).toEqual([expect.stringMatching(/^Birth date: “/)]);
});

test("a future date is refused in the form's words", () => {
  expect(listRowErrors(checkDates(["2027-01-12"]))[0]).toContain("cannot be in the future");
});

test("a year of two digits that fits a child and a centenarian is not guessed", () => {
  expect(listRowErrors(checkDates(["25/03/24"]))[0]).toContain("could be 1924 or 2024");
});

test("a year of two digits takes the only plausible century", () => {
  expect(listDates(["25/03/09", "25/03/28"])).toEqual(["2009-03-25", "1928-03-25"]);
});

test("five digits beside six are not a serial number", () => {
  expect(listDates(["250385", "10385"])).toEqual([undefined, undefined]);
});

test.each([
  ["25/12/1990", "1985-04-03"],
  ["12/25/1990", "1985-03-04"],
])("a later %s settles the column's order", (laterText, expectedDate) => {
  expect(listDates(["03/04/1985", laterText])).toEqual([expectedDate, "1990-12-25"]);
});

test("a column that never shows its order asks, with an example", () => {
  expect(checkDates(["05/05/1970", "03/04/1985"])).toMatchObject({
    rows: [],
    question: {
      code: "ambiguous_dates",
      example: { rowNumber: 3, text: "03/04/1985", dmy: "1985-04-03", mdy: "1985-03-04" },
    },
  });
});

test("a column that shows both orders asks", () => {
  const { question } = checkDates(["25/12/1990", "12/25/1990", "03/04/1985"]);
  expect(question?.code).toBe("ambiguous_dates");
});

test("a date that contradicts the chosen order is invalid", () => {
  expect(listDates(["03/04/1985", "12/25/1990"], "dmy")).toEqual(["1985-04-03", undefined]);
});

const SWAPPED_CELLS = [
  "25/12/1990",
  ...["1985-03-04", "1970-01-02", "1960-11-12", "1999-07-09"].map((date) => new Date(date)),
];

test("date cells that a spreadsheet may have swapped raise the question", () => {
  expect(checkDates(SWAPPED_CELLS).question).toMatchObject({ example: { text: "03/04/1985" } });
});

test("one date cell among texts on later days raises the question", () => {
  const cells = ["25/12/1990", "17/05/1960", "30/01/1972", new Date("1985-03-04")];
  expect(checkDates(cells).question?.code).toBe("ambiguous_dates");
});

test.each([
  ["dmy", "1985-04-03"],
  ["mdy", "1985-03-04"],
] as const)("the answer %s applies to swapped date cells alone", (dateOrder, expectedDate) => {
  expect(listDates(SWAPPED_CELLS, dateOrder).slice(0, 2)).toEqual(["1990-12-25", expectedDate]);
});

test("a column in any one spelling is read exactly, or asks", () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 35_000 })
    .map((day) => addCalendarDays("1930-01-01", day));
  const spellingArbitrary = fc.constantFrom<(date: string) => string>(
    (date) => formatShortDate(date, "en"),
    (date) => formatShortDate(date, "pt-BR"),
    (date) => formatLongDate(date, "pt-BR"),
    (date) => date.replace(/(\d+)-0?(\d+)-0?(\d+)/, "$2/$3/$1"),
    (date) => date.replace(/(\d+)-0?(\d+)-(\d+)/, "$2$3$1"),
    (date) => date.replaceAll("-", ""),
  );
  fc.assert(
    fc.property(
      fc.array(dateArbitrary, { minLength: 1, maxLength: 4 }),
      spellingArbitrary,
      (dates, spell) => {
        const cells = dates.map(spell);
        expect(listDates(cells)).toEqual(checkDates(cells).question ? [] : dates);
      },
    ),
  );
});
