import {
  addCalendarDays,
  countDaysBetween,
  formatShortDate,
  joinParts,
  type CalendarDate,
} from "../common";
import { formatFrequency } from "../documents";
import { splitIntoSteps } from "./courseSteps";
import { listActiveMedicines, type Medicine, type MedicineList } from "./medicine";
import { formatCourseOutcome } from "./medicineLines";
import {
  findGaps,
  listTreatmentPeriods,
  type DateRange,
  type TreatmentPeriod,
} from "./treatmentPeriods";

/** The axis spans at least this many days, so that a first course does not fill it. */
const MIN_AXIS_DAY_COUNT = 14;

export type SegmentKind = "current" | "past" | "unstated" | "gap";

export type ChartSegment = {
  kind: SegmentKind;
  /** Fractions of the axis, from 0 to 1. */
  start: number;
  end: number;
  isStopped: boolean;
  /** The text equivalent. */
  description: string;
};

export type ChartRow = { key: string; name: string; doses: string; segments: ChartSegment[] };

type ChartLayout = { axis: DateRange; rows: ChartRow[] };

type DatedSegment = DateRange & Omit<ChartSegment, "start" | "end"> & { strength: string };

function formatRange({ startDate, endDate }: DateRange): string {
  const start = formatShortDate(startDate);
  return startDate === endDate ? start : `${start} to ${formatShortDate(endDate)}`;
}

function getPeriodKind({ status }: TreatmentPeriod): SegmentKind {
  if (status === "unstated" || status === "finished") return "unstated";
  return status === "current" ? "current" : "past";
}

function toPeriodSegment(period: TreatmentPeriod, today: CalendarDate): DatedSegment {
  const kind = getPeriodKind(period);
  const range = { startDate: period.startDate, endDate: period.endDate ?? today };
  const hasKnownEnd = period.endDate !== null && kind !== "unstated";
  const dates = hasKnownEnd ? formatRange(range) : `From ${formatShortDate(period.startDate)}`;
  const regimen = joinParts([period.strength, period.dose, formatFrequency(period, "en")], ", ");
  return {
    ...range,
    kind,
    strength: period.strength,
    isStopped: period.status === "stopped",
    description: joinParts(
      [dates, joinParts([regimen, formatCourseOutcome(period, "en")], "; ")],
      ": ",
    ),
  };
}

function toGapSegment(gap: DateRange): DatedSegment {
  const description = `${formatRange(gap)}: gap, not prescribed`;
  return { ...gap, kind: "gap", strength: "", isStopped: false, description };
}

function listSegments(medicine: Medicine, today: CalendarDate): DatedSegment[] {
  const periods = listTreatmentPeriods(medicine);
  return [
    ...periods
      .flatMap((period) => splitIntoSteps(period, today))
      .filter(({ status }) => status !== "upcoming" && status !== "not-started")
      .map((period) => toPeriodSegment(period, today)),
    ...findGaps(periods).map(toGapSegment),
  ].sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}

/** "50 mg → 100 mg" */
function formatStrengthChanges(segments: DatedSegment[]): string {
  return segments
    .map((segment) => segment.strength)
    .filter(Boolean)
    .filter((strength, index, strengths) => strength !== strengths[index - 1])
    .join(" → ");
}

function positionSegment(segment: DatedSegment, axis: DateRange): ChartSegment {
  const axisDayCount = countDaysBetween(axis.startDate, axis.endDate) + 1;
  return {
    kind: segment.kind,
    isStopped: segment.isStopped,
    description: segment.description,
    start: Math.max(countDaysBetween(axis.startDate, segment.startDate) / axisDayCount, 0),
    end: Math.min((countDaysBetween(axis.startDate, segment.endDate) + 1) / axisDayCount, 1),
  };
}

/** Lays out the last `dayCount` days up to today, or the whole history when it is null. */
export function layOutChart(list: MedicineList, dayCount: number | null): ChartLayout {
  const { today } = list;
  const histories = [...listActiveMedicines(list), ...list.past].map((medicine) => ({
    medicine,
    segments: listSegments(medicine, today),
  }));
  const historyDayCounts = histories.map(
    ({ segments }) => countDaysBetween(segments[0]?.startDate ?? today, today) + 1,
  );
  const axisDayCount = dayCount ?? Math.max(MIN_AXIS_DAY_COUNT, ...historyDayCounts);
  const axis = { startDate: addCalendarDays(today, 1 - axisDayCount), endDate: today };

  const rows = histories.map(({ medicine, segments }) => {
    const visibleSegments = segments.filter((segment) => segment.endDate >= axis.startDate);
    return {
      key: medicine.key,
      name: medicine.drugName,
      doses: formatStrengthChanges(visibleSegments),
      segments: visibleSegments.map((segment) => positionSegment(segment, axis)),
    };
  });
  return { axis, rows: rows.filter((row) => row.segments.length > 0) };
}
