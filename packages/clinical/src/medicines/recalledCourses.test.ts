import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildAction,
  buildPrescription,
  deriveList,
  recordOn,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { addCalendarDays } from "../common";
import { groupSegmentsByMedicine } from "./chartSegments";
import { listCourses, type RecalledPeriod } from "./medicine";
import { getPeriodBounds } from "./recalledCourses";
import { listTakenDoses } from "./takenDoses";

const TODAY = "2027-06-15";
const LOSARTAN = { drugName: "Losartan", strength: "50 mg" };

function buildPastMedicine(period: RecalledPeriod, route = ""): MedicineEvent[] {
  const { startDate, endDate } = getPeriodBounds(period, TODAY);
  const prescription = buildPrescription(startDate, { ...LOSARTAN, route });
  const record = { ...prescription, source: "outside" as const, recalledPeriod: period };
  const stop = buildAction(endDate, record, { reason: "ineffective" });
  return [recordOn(TODAY, record), recordOn(TODAY, stop)];
}

const dateArbitrary = fc.nat(500).map((dayCount) => addCalendarDays(TODAY, -dayCount));
const routeArbitrary = fc.constantFrom("", "Oral", "Topical");

const periodArbitrary = fc
  .tuple(dateArbitrary, dateArbitrary, fc.constantFrom(4, 7, 10), fc.boolean())
  .map(([first, second, length, hasStart]): RecalledPeriod => {
    const [start = "", end = ""] = [first, second].sort().map((date) => date.slice(0, length));
    return { start: hasStart ? start : null, end };
  });

const eventsArbitrary = fc
  .array(
    fc.record({
      date: dateArbitrary,
      isStopped: fc.boolean(),
      item: fc.record({
        route: routeArbitrary,
        strength: fc.constantFrom("50 mg", "100 mg"),
        continuousUse: fc.boolean(),
        durationDays: fc.constantFrom(null, 30, 365),
      }),
    }),
    { maxLength: 4 },
  )
  .map((entries) =>
    entries.flatMap(({ date, isStopped, item }) => {
      const prescription = buildPrescription(date, { ...LOSARTAN, ...item });
      return isStopped ? [prescription, buildAction(TODAY, prescription)] : [prescription];
    }),
  );

test("a past medicine changes no other course", () => {
  fc.assert(
    fc.property(eventsArbitrary, periodArbitrary, routeArbitrary, (events, period, route) => {
      const before = listCourses(deriveList(TODAY, events));
      const after = listCourses(
        deriveList(TODAY, [...events, ...buildPastMedicine(period, route)]),
      );
      expect(new Set(after.filter(({ recalledPeriod }) => !recalledPeriod))).toEqual(
        new Set(before),
      );
    }),
  );
});

test("no other entry changes a past medicine", () => {
  fc.assert(
    fc.property(eventsArbitrary, periodArbitrary, (events, period) => {
      const courses = listCourses(deriveList(TODAY, [...buildPastMedicine(period), ...events]));
      expect(courses.filter(({ recalledPeriod }) => recalledPeriod)).toMatchObject([
        { status: "stopped", stopReason: "ineffective", ...getPeriodBounds(period, TODAY) },
      ]);
    }),
  );
});

test.each([
  ["2024-02", "2024-02-01", "2024-02-29"],
  ["2025-12", "2025-12-01", "2025-12-31"],
  ["2025", "2025-01-01", "2025-12-31"],
  ["2027", "2027-01-01", TODAY],
  ["2025-03-04", "2025-03-04", "2025-03-04"],
])("%s can mean %s to %s", (end, startDate, endDate) => {
  expect(getPeriodBounds({ start: null, end }, TODAY)).toEqual({ startDate, endDate });
});

test.each([
  ["2019-06-01", 0],
  ["2020-06-01", 1],
  ["2021-06-01", 0],
])("from 2019 to 2021, a value of %s lists %i doses as taken", (date, doseCount) => {
  const list = deriveList(TODAY, buildPastMedicine({ start: "2019", end: "2021" }));
  expect(listTakenDoses(list, date)).toHaveLength(doseCount);
});

test("the chart describes no gap whose days are unknown", () => {
  const list = deriveList(TODAY, [
    ...buildPastMedicine({ start: "2019", end: "2021-03" }),
    buildPrescription("2027-01-01", { ...LOSARTAN, continuousUse: true }),
  ]);
  expect(groupSegmentsByMedicine(list, "en")[0]?.segments).toMatchObject([
    { kind: "past", description: expect.stringMatching(/^2019 to Mar 2021: /) },
    { kind: "current" },
  ]);
});
