import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays, getLastDay } from "../common";
import { countRecentLeaveDays } from "./leave";

const TODAY = "2027-03-01";

const periodsArbitrary = fc.array(
  fc.record({
    start: fc.integer({ min: -120, max: 20 }).map((offset) => addCalendarDays(TODAY, offset)),
    dayCount: fc.integer({ min: 1, max: 70 }),
  }),
  { maxLength: 5 },
);

test("overlapping certificates count each day once", () => {
  const periods = [
    { start: "2027-02-01", dayCount: 5 },
    { start: "2027-02-04", dayCount: 5 },
  ];

  expect(countRecentLeaveDays(periods, TODAY)).toBe(8);
});

test.each([
  ["the first day of the window", "2027-01-01", 1, 1],
  ["the day before the window", "2026-12-31", 1, 0],
  ["leave that runs past today", "2027-02-28", 10, 2],
  ["leave that starts tomorrow", "2027-03-02", 10, 0],
  ["leave that spans the window", "2026-10-01", 365, 60],
])("%s", (_name, start, dayCount, expectedCount) => {
  expect(countRecentLeaveDays([{ start, dayCount }], TODAY)).toBe(expectedCount);
});

test("the count equals the number of window days that some period contains", () => {
  const windowDays = Array.from({ length: 60 }, (_value, index) => addCalendarDays(TODAY, -index));

  fc.assert(
    fc.property(periodsArbitrary, (periods) => {
      const coveredDays = windowDays.filter((day) =>
        periods.some(({ start, dayCount }) => start <= day && day <= getLastDay(start, dayCount)),
      );
      expect(countRecentLeaveDays(periods, TODAY)).toBe(coveredDays.length);
    }),
  );
});
