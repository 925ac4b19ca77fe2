import {
  compareText,
  formatShortDate,
  joinParts,
  type CalendarDate,
  type Language,
} from "../common";
import { formatShortPartialDate } from "../conditions";
import { isBridgingSupply } from "./bridgingSupply";
import { splitIntoSteps } from "./courseSteps";
import { listDoseLabels } from "./doseLabels";
import { isOutsideCourse, listAllMedicines, type Medicine, type MedicineList } from "./medicine";
import { getNameVariantKey } from "./medicineKeys";
import {
  formatCourseOutcome,
  formatMedicineName,
  formatRecalledPeriod,
  formatStrengthAndDose,
} from "./medicineLines";
import {
  findGaps,
  listTreatmentPeriods,
  type DateRange,
  type TreatmentPeriod,
} from "./treatmentPeriods";
import { COURSE_WORDING } from "./wording";

const OPEN_END_DATE = "9999-12-31";

export type SegmentKind = "current" | "upcoming" | "past" | "unstated" | "gap";

export type DatedSegment = DateRange & {
  kind: SegmentKind;
  /** Empty for a gap. */
  doseLabel: string;
  /** True when another dose took over from it. */
  isChanged: boolean;
  isStopped: boolean;
  /** The text equivalent. */
  description: string;
};

/** `segments` are oldest first. */
export type MedicineSegments = { key: string; name: string; segments: DatedSegment[] };

function formatRange({ startDate, endDate }: DateRange, language: Language): string {
  const start = formatShortDate(startDate, language);
  if (startDate === endDate) return start;
  return COURSE_WORDING[language].formatPeriod(start, formatShortDate(endDate, language));
}

function formatPeriodDates(period: TreatmentPeriod, language: Language): string {
  const { startDate, endDate, recalledPeriod } = period;
  if (recalledPeriod) return formatRecalledPeriod(recalledPeriod, language, formatShortPartialDate);
  return endDate !== null && getPeriodKind(period) !== "unstated"
    ? formatRange({ startDate, endDate }, language)
    : COURSE_WORDING[language].formatFrom(formatShortDate(startDate, language));
}

function getPeriodKind({ status, recalledPeriod }: TreatmentPeriod): SegmentKind {
  if (recalledPeriod) return "past";
  if (status === "unstated" || status === "finished") return "unstated";
  return status === "current" || status === "upcoming" ? status : "past";
}

function toPeriodSegment(
  period: TreatmentPeriod,
  doseLabel: string,
  language: Language,
): DatedSegment {
  const kind = getPeriodKind(period);
  const range = { startDate: period.startDate, endDate: period.endDate ?? OPEN_END_DATE };
  const dates = formatPeriodDates(period, language);
  const regimen = formatStrengthAndDose(period, language);
  return {
    ...range,
    kind,
    doseLabel,
    isChanged: period.status === "changed",
    isStopped: period.status === "stopped",
    description: joinParts(
      [dates, joinParts([regimen, formatCourseOutcome(period, language)], "; ")],
      ": ",
    ),
  };
}

function toGapSegment(gap: DateRange, language: Language): DatedSegment {
  const description = `${formatRange(gap, language)}: ${COURSE_WORDING[language].gap}`;
  return { ...gap, kind: "gap", doseLabel: "", isChanged: false, isStopped: false, description };
}

/** A supply in a lane of its own would read as a second dose. */
function dropBridgingSupplies(periods: TreatmentPeriod[]): TreatmentPeriod[] {
  const bridgedPeriods = periods.filter(
    (period) => !period.recalledPeriod && (isOutsideCourse(period) || !period.endDate),
  );
  return periods.filter(
    (period) =>
      !bridgedPeriods.some(
        (other) => other.startDate <= period.startDate && isBridgingSupply(period, other),
      ),
  );
}

/** A row has one name, so each dose carries its own where the names state different products. */
function addProductNames(steps: TreatmentPeriod[]): TreatmentPeriod[] {
  const drugNames = [...new Set(steps.map((step) => step.drugName))];
  if (new Set(drugNames.map(getNameVariantKey)).size <= 1) return steps;
  return steps.map((step) => ({ ...step, strength: formatMedicineName(step) }));
}

function listSegments(
  medicines: Medicine[],
  today: CalendarDate,
  language: Language,
): DatedSegment[] {
  const periodLists = medicines.map(listTreatmentPeriods);
  const steps = addProductNames(
    periodLists
      .flatMap(dropBridgingSupplies)
      .flatMap((period) => splitIntoSteps(period, today))
      .filter(({ status }) => status !== "not-started"),
  );
  const doseLabels = listDoseLabels(steps, language);
  return [
    ...steps.map((step, index) => toPeriodSegment(step, doseLabels[index] ?? "", language)),
    ...periodLists.flatMap(findGaps).map((gap) => toGapSegment(gap, language)),
  ].sort((first, second) => compareText(first.startDate, second.startDate));
}

/** A medicine's upcoming courses share the row of its other ones. */
export function groupSegmentsByMedicine(
  list: MedicineList,
  language: Language,
): MedicineSegments[] {
  const medicinesByKey = new Map<string, [Medicine, ...Medicine[]]>();
  for (const medicine of listAllMedicines(list)) {
    const group = medicinesByKey.get(medicine.key);
    medicinesByKey.set(medicine.key, group ? [...group, medicine] : [medicine]);
  }
  return [...medicinesByKey].map(([key, medicines]) => ({
    key,
    name: medicines[0].drugName,
    segments: listSegments(medicines, list.today, language),
  }));
}
