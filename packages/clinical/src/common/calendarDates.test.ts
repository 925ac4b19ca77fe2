import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays, calendarDateSchema, countDaysBetween, getLastDay } from "./calendarDates";
import { formatAge, formatLongDate } from "./dateFormatting";

test("the start counts as the first day of a period", () => {
  expect(getLastDay("2028-02-27", 3)).toBe("2028-02-29");
});

test("counting days inverts adding them", () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween("2027-03-01", addCalendarDays("2027-03-01", dayCount))).toBe(
        dayCount,
      );
    }),
  );
});

test.each(["2027-02-29", "01/02/2027", "0027-01-01"])("%s is not a calendar date", (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});

test("a printed date has its month in letters", () => {
  expect(formatLongDate("2027-03-01", "en")).toBe("1 March 2027");
  expect(formatLongDate("2027-03-01", "pt-BR")).toBe("1 de março de 2027");
});

test.each([
  ["2026-10-20", "2027-01-07", "2 months 18 days"],
  ["2027-01-06", "2027-01-07", "1 day"],
  ["2027-01-31", "2027-02-28", "1 month"],
  ["2025-01-08", "2027-01-07", "23 months 30 days"],
  ["2025-01-07", "2027-01-07", "2 years"],
  ["1990-01-01", "2026-12-31", "36 years"],
])("born %s, the age on %s is %s", (birthDate, today, expectedAge) => {
  expect(formatAge(birthDate, today, "en")).toBe(expectedAge);
});
