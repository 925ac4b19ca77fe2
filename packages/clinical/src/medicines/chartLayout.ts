import {
  addCalendarDays,
  countDaysBetween,
  joinParts,
  type CalendarDate,
  type Language,
} from "../common";
import { groupSegmentsByMedicine, type DatedSegment, type MedicineSegments } from "./chartSegments";
import { formatDoseSequence } from "./doseLabels";
import { listCourses, type MedicineList } from "./medicine";
import type { DateRange } from "./treatmentPeriods";

export const CHART_DAY_COUNTS = { quarter: 90, year: 365, threeYears: 1096 };

/** The axis spans at least this many days, so that a first course does not fill it. */
const MIN_AXIS_DAY_COUNT = 14;
/** The share of the axis before the first value, which keeps that point clear of the scale's labels. */
const VALUE_MARGIN_SHARE = 0.15;

/** The axis reaches this many days into the last upcoming course. */
const UPCOMING_DAY_COUNT = 7;
/** A chosen period looks ahead by at most this share of its length. */
const MAX_FUTURE_SHARE = 1 / 3;

export type ChartSegment = DatedSegment & {
  /** Fractions of the axis, from 0 to 1. */
  start: number;
  end: number;
  /** Doses that are taken on the same days have separate lanes. */
  laneIndex: number;
};

export type ChartRow = {
  key: string;
  name: string;
  /** "50 mg → 100 mg" */
  doses: string;
  segments: ChartSegment[];
};

export type ChartLayout = {
  axis: DateRange;
  /** The end of today as a fraction of the axis. It is 1 unless something is upcoming. */
  todayPosition: number;
  /** Medicines whose dose changed come first, nearest to a value's line. */
  rows: ChartRow[];
};

/** A moment of `date` as a fraction of the axis. `dayFraction` is 0 at its start and 1 at its end. */
export function getAxisPosition(axis: DateRange, date: CalendarDate, dayFraction: number): number {
  const axisDayCount = countDaysBetween(axis.startDate, axis.endDate) + 1;
  return (countDaysBetween(axis.startDate, date) + dayFraction) / axisDayCount;
}

export function splitIntoLanes(segments: ChartSegment[]): ChartSegment[][] {
  const laneIndexes = new Set(segments.map((segment) => segment.laneIndex));
  return [...laneIndexes].map((index) => segments.filter(({ laneIndex }) => laneIndex === index));
}

function positionSegments(segments: DatedSegment[], axis: DateRange): ChartSegment[] {
  const laneEndDates: CalendarDate[] = [];
  return segments.map((segment) => {
    // A dose that is stopped shares its last day with the one that follows it.
    const freeIndex = laneEndDates.findIndex((endDate) => endDate <= segment.startDate);
    const laneIndex = freeIndex < 0 ? laneEndDates.length : freeIndex;
    laneEndDates[laneIndex] = segment.endDate;
    return {
      ...segment,
      start: Math.max(getAxisPosition(axis, segment.startDate, 0), 0),
      end: Math.min(getAxisPosition(axis, segment.endDate, 1), 1),
      laneIndex,
    };
  });
}

function layOutRow(medicine: MedicineSegments, axis: DateRange): ChartRow {
  const visibleSegments = medicine.segments.filter(
    (segment) => segment.endDate >= axis.startDate && segment.startDate <= axis.endDate,
  );
  const segments = positionSegments(visibleSegments, axis);
  const laneDoses = splitIntoLanes(segments).map((lane) =>
    formatDoseSequence(lane.map((segment) => segment.doseLabel)),
  );
  return { ...medicine, doses: joinParts(laneDoses, " + "), segments };
}

function hasDoseChange({ segments }: ChartRow): boolean {
  return segments.some((segment) => segment.isChanged);
}

function countFutureDays(segments: DatedSegment[], today: CalendarDate): number {
  const dayCounts = segments
    .filter(({ kind }) => kind === "upcoming")
    .map(({ startDate, endDate }) =>
      Math.min(
        countDaysBetween(today, endDate),
        countDaysBetween(today, startDate) + UPCOMING_DAY_COUNT - 1,
      ),
    );
  return Math.max(0, ...dayCounts);
}

function countValueDays(firstValueDate: CalendarDate, today: CalendarDate): number {
  return Math.ceil((countDaysBetween(firstValueDate, today) + 1) / (1 - VALUE_MARGIN_SHARE));
}

function countHistoryDays(list: MedicineList, firstValueDate: CalendarDate): number {
  const minDayCount = Math.max(MIN_AXIS_DAY_COUNT, countValueDays(firstValueDate, list.today));
  return listCourses(list)
    .filter(({ status }) => status !== "not-started")
    .map(({ startDate }) => countDaysBetween(startDate, list.today) + 1)
    .reduce((maxCount, dayCount) => Math.max(maxCount, dayCount), minDayCount);
}

/** The whole history (null), unless one or three years hold every value and give the line more room. */
export function chooseChartDayCount(
  list: MedicineList,
  firstValueDate: CalendarDate,
): number | null {
  const valueDayCount = countValueDays(firstValueDate, list.today);
  const historyDayCount = countHistoryDays(list, firstValueDate);
  const dayCounts = [CHART_DAY_COUNTS.year, CHART_DAY_COUNTS.threeYears];
  return dayCounts.find((count) => count >= valueDayCount && count < historyDayCount) ?? null;
}

/** Lays out the last `dayCount` days, or the whole history when it is null, and what is upcoming. */
export function layOutChart(
  list: MedicineList,
  dayCount: number | null,
  language: Language,
  firstValueDate = list.today,
): ChartLayout {
  const { today } = list;
  const medicines = groupSegmentsByMedicine(list, language);
  const pastDayCount = dayCount ?? countHistoryDays(list, firstValueDate);
  const futureDayCount = Math.min(
    countFutureDays(
      medicines.flatMap(({ segments }) => segments),
      today,
    ),
    dayCount === null ? Infinity : Math.round(dayCount * MAX_FUTURE_SHARE),
  );
  const axis = {
    startDate: addCalendarDays(today, 1 - pastDayCount),
    endDate: addCalendarDays(today, futureDayCount),
  };

  const rows = medicines
    .map((medicine) => layOutRow(medicine, axis))
    .filter((row) => row.segments.length > 0)
    .sort((first, second) => Number(hasDoseChange(second)) - Number(hasDoseChange(first)));
  return { axis, todayPosition: pastDayCount / (pastDayCount + futureDayCount), rows };
}
