import {
  addCalendarDays,
  countDaysBetween,
  formatShortDate,
  joinParts,
  type CalendarDate,
  type Language,
} from "../common";
import { splitIntoSteps } from "./courseSteps";
import { listAllMedicines, type Medicine, type MedicineList } from "./medicine";
import { formatCourseOutcome, formatStrengthAndDose } from "./medicineLines";
import {
  findGaps,
  listTreatmentPeriods,
  type DateRange,
  type TreatmentPeriod,
} from "./treatmentPeriods";
import { COURSE_WORDING } from "./wording";

/** The axis spans at least this many days, so that a first course does not fill it. */
const MIN_AXIS_DAY_COUNT = 14;

/** The axis reaches this many days into the last upcoming course. */
const UPCOMING_DAY_COUNT = 7;
/** A chosen period looks ahead by at most this share of its length. */
const MAX_FUTURE_SHARE = 1 / 3;
const OPEN_END_DATE = "9999-12-31";

export type SegmentKind = "current" | "upcoming" | "past" | "unstated" | "gap";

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

export type ChartLayout = {
  axis: DateRange;
  /** The end of today as a fraction of the axis. It is 1 unless something is upcoming. */
  todayPosition: number;
  rows: ChartRow[];
};

type DatedSegment = DateRange & Omit<ChartSegment, "start" | "end"> & { strength: string };

function formatRange({ startDate, endDate }: DateRange, language: Language): string {
  const start = formatShortDate(startDate, language);
  if (startDate === endDate) return start;
  return COURSE_WORDING[language].formatPeriod(start, formatShortDate(endDate, language));
}

function getPeriodKind({ status }: TreatmentPeriod): SegmentKind {
  if (status === "unstated" || status === "finished") return "unstated";
  return status === "current" || status === "upcoming" ? status : "past";
}

function toPeriodSegment(period: TreatmentPeriod, language: Language): DatedSegment {
  const kind = getPeriodKind(period);
  const range = { startDate: period.startDate, endDate: period.endDate ?? OPEN_END_DATE };
  const hasKnownEnd = period.endDate !== null && kind !== "unstated";
  const dates = hasKnownEnd
    ? formatRange(range, language)
    : COURSE_WORDING[language].formatFrom(formatShortDate(period.startDate, language));
  const regimen = formatStrengthAndDose(period, language);
  return {
    ...range,
    kind,
    strength: period.strength,
    isStopped: period.status === "stopped",
    description: joinParts(
      [dates, joinParts([regimen, formatCourseOutcome(period, language)], "; ")],
      ": ",
    ),
  };
}

function toGapSegment(gap: DateRange, language: Language): DatedSegment {
  const description = `${formatRange(gap, language)}: ${COURSE_WORDING[language].gap}`;
  return { ...gap, kind: "gap", strength: "", isStopped: false, description };
}

function listSegments(medicine: Medicine, today: CalendarDate, language: Language): DatedSegment[] {
  const periods = listTreatmentPeriods(medicine);
  return [
    ...periods
      .flatMap((period) => splitIntoSteps(period, today))
      .filter(({ status }) => status !== "not-started")
      .map((period) => toPeriodSegment(period, language)),
    ...findGaps(periods).map((gap) => toGapSegment(gap, language)),
  ];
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

type MedicineSegments = { medicine: Medicine; segments: DatedSegment[] };

/** A medicine's upcoming courses share the row of its other ones. */
function groupSegmentsByMedicine(list: MedicineList, language: Language): MedicineSegments[] {
  const groupsByKey = new Map<string, MedicineSegments>();
  for (const medicine of listAllMedicines(list)) {
    const group = groupsByKey.get(medicine.key) ?? { medicine, segments: [] };
    group.segments = [...group.segments, ...listSegments(medicine, list.today, language)].sort(
      (first, second) => countDaysBetween(second.startDate, first.startDate),
    );
    groupsByKey.set(medicine.key, group);
  }
  return [...groupsByKey.values()];
}

/** Lays out the last `dayCount` days, or the whole history when it is null, and what is upcoming. */
export function layOutChart(
  list: MedicineList,
  dayCount: number | null,
  language: Language,
): ChartLayout {
  const { today } = list;
  const histories = groupSegmentsByMedicine(list, language);
  const historyDayCounts = histories.map(
    ({ segments }) => countDaysBetween(segments[0]?.startDate ?? today, today) + 1,
  );
  const pastDayCount = dayCount ?? Math.max(MIN_AXIS_DAY_COUNT, ...historyDayCounts);
  const futureDayCount = Math.min(
    countFutureDays(
      histories.flatMap(({ segments }) => segments),
      today,
    ),
    dayCount === null ? Infinity : Math.round(dayCount * MAX_FUTURE_SHARE),
  );
  const axis = {
    startDate: addCalendarDays(today, 1 - pastDayCount),
    endDate: addCalendarDays(today, futureDayCount),
  };

  const rows = histories.map(({ medicine, segments }) => {
    const visibleSegments = segments.filter(
      (segment) => segment.endDate >= axis.startDate && segment.startDate <= axis.endDate,
    );
    return {
      key: medicine.key,
      name: medicine.drugName,
      doses: formatStrengthChanges(visibleSegments),
      segments: visibleSegments.map((segment) => positionSegment(segment, axis)),
    };
  });
  return {
    axis,
    todayPosition: pastDayCount / (pastDayCount + futureDayCount),
    rows: rows.filter((row) => row.segments.length > 0),
  };
}
