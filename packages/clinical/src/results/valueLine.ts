import type { MeasurementPoint } from "../measurements";
import { getAxisPosition, type DateRange } from "../medicines";
import { buildValueScale } from "./valueScale";

const MIDDAY = 0.5;
/** A tap chooses mostly by date. Its height tells apart points that are close in time. */
const VERTICAL_DISTANCE_WEIGHT = 0.25;

type PlotSize = { width: number; height: number };
export type PlotLocation = { x: number; y: number };

export type PlottedPoint = {
  point: MeasurementPoint;
  x: number;
  /** One for each line, from the plot's top: a pressure has two. */
  ys: number[];
};

export type ValueLine = { ticks: { value: number; y: number }[]; points: PlottedPoint[] };

function listNumbers({ value, secondValue }: MeasurementPoint): number[] {
  return secondValue === undefined ? [value] : [value, secondValue];
}

/** Unique within a series, and unchanged by a reload. */
export function getPointId({ entryId, valueIndex }: MeasurementPoint): string {
  return `${entryId}/${valueIndex}`;
}

export function listPointsInRange(
  points: MeasurementPoint[],
  range: DateRange,
): MeasurementPoint[] {
  return points.filter(({ date }) => date >= range.startDate && date <= range.endDate);
}

/** A fraction of the axis. */
export function getPointPosition(point: MeasurementPoint, axis: DateRange): number {
  return getAxisPosition(axis, point.date, MIDDAY);
}

/** `points` are those of one series within `axis`, and must not be empty. */
export function layOutValueLine(
  points: MeasurementPoint[],
  axis: DateRange,
  size: PlotSize,
): ValueLine {
  const { min, max, ticks } = buildValueScale(points.flatMap(listNumbers));
  const getY = (value: number): number => (size.height * (max - value)) / (max - min);
  return {
    ticks: ticks.map((value) => ({ value, y: getY(value) })),
    points: points.map((point) => ({
      point,
      x: size.width * getPointPosition(point, axis),
      ys: listNumbers(point).map(getY),
    })),
  };
}

function measureDistance({ x, ys }: PlottedPoint, location: PlotLocation): number {
  const verticalDistance = Math.min(...ys.map((y) => Math.abs(y - location.y)));
  return Math.hypot(x - location.x, verticalDistance * VERTICAL_DISTANCE_WEIGHT);
}

/** Makes the whole plot a target. Of points that coincide, it gives the latest. */
export function findNearestPoint({ points }: ValueLine, location: PlotLocation): MeasurementPoint {
  return points.reduceRight((nearest, other) =>
    measureDistance(other, location) < measureDistance(nearest, location) ? other : nearest,
  ).point;
}
