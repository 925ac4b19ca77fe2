import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { MeasurementPoint } from "../measurements";
import { findNearestPoint, layOutValueLine } from "./valueLine";
import { buildValueScale } from "./valueScale";

const AXIS = { startDate: "2027-01-01", endDate: "2027-01-10" };
const SIZE = { width: 200, height: 100 };

function buildPoint(date: string, value: number, secondValue?: number): MeasurementPoint {
  return { date, value, secondValue, entryId: date, valueIndex: 0 };
}

describe("the scale", () => {
  test.each([
    [
      [8.9, 7.2],
      [7, 7.5, 8, 8.5, 9],
    ],
    [
      [152, 78],
      [60, 80, 100, 120, 140, 160],
    ],
    [
      [0.3, 0.6],
      [0.3, 0.4, 0.5, 0.6],
    ],
    [
      [72, 72.1],
      [70, 71, 72, 73, 74],
    ],
    [
      [5, 5],
      [4, 5, 6],
    ],
    [[0], [0, 1]],
    [
      [-2.5, -1.1],
      [-2.5, -2, -1.5, -1],
    ],
  ])("for %j has the ticks %j", (values, expectedTicks) => {
    expect(buildValueScale(values).ticks).toEqual(expectedTicks);
  });

  const valueArbitrary = fc
    .tuple(fc.integer({ min: -100_000, max: 15_000_000 }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, decimalCount]) => digits / 10 ** decimalCount);
  const valuesArbitrary = fc.array(valueArbitrary, { minLength: 1 });

  test("encloses any values", () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const { min, max } = buildValueScale(values);
        expect(values.filter((value) => value < min || value > max)).toEqual([]);
      }),
    );
  });

  test("has two to six distinct ticks for any values", () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        expect([2, 3, 4, 5, 6]).toContain(new Set(buildValueScale(values).ticks).size);
      }),
    );
  });
});

describe("the line", () => {
  test("has each point at the middle of its day, and a higher value nearer the top", () => {
    const points = [buildPoint("2027-01-01", 9), buildPoint("2027-01-10", 7)];
    expect(layOutValueLine(points, AXIS, SIZE).points).toMatchObject([
      { x: 10, ys: [0] },
      { x: 190, ys: [100] },
    ]);
  });

  test("has both numbers of a pressure on one scale", () => {
    const points = [buildPoint("2027-01-01", 140, 80)];
    expect(layOutValueLine(points, AXIS, SIZE).points).toMatchObject([{ ys: [0, 100] }]);
  });
});

describe("a tap", () => {
  const first = buildPoint("2027-01-01", 9);
  const morning = buildPoint("2027-01-10", 9);
  const evening = buildPoint("2027-01-10", 7);
  const line = layOutValueLine([first, morning, evening], AXIS, SIZE);

  test("far below a point still chooses it", () => {
    expect(findNearestPoint(line, { x: 60, y: 100 })).toBe(first);
  });

  test("tells two values of one day apart by its height", () => {
    const points = [20, 80].map((y) => findNearestPoint(line, { x: 180, y }));
    expect(points).toEqual([morning, evening]);
  });
});
