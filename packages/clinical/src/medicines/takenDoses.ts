import type { CalendarDate } from "../common";
import type { PrescriptionItem } from "../documents";
import { getStepIndex } from "./courseSteps";
import { listAllMedicines, type MedicineList } from "./medicine";
import { listTreatmentPeriods, type TreatmentPeriod } from "./treatmentPeriods";

type TakenDose = {
  courseId: string;
  /** Of a taper, the step of that day. */
  item: PrescriptionItem;
  /** Whether it started or ended on that day, or else has no duration to say that it was still taken. */
  remark: "started" | "ended" | "unstated" | null;
};

export function listAllTreatmentPeriods(list: MedicineList): TreatmentPeriod[] {
  return listAllMedicines(list).flatMap(listTreatmentPeriods);
}

function isWithdrawnOn(period: TreatmentPeriod, date: CalendarDate): boolean {
  return period.status === "stopped"
    ? period.stopDate === date
    : period.supersededBy?.date === date;
}

function isTakenOn(period: TreatmentPeriod, date: CalendarDate): boolean {
  if (period.startDate > date) return false;
  return period.endDate === null || period.endDate >= date || isWithdrawnOn(period, date);
}

function getRemark(period: TreatmentPeriod, date: CalendarDate): TakenDose["remark"] {
  if (isWithdrawnOn(period, date)) return "ended";
  if (period.startDate === date) return "started";
  return period.status === "unstated" || period.status === "finished" ? "unstated" : null;
}

/**
 * On the day of a dose change both doses are listed, because a value from that day is usually
 * the response to the earlier one.
 */
export function listTakenDoses(periods: TreatmentPeriod[], date: CalendarDate): TakenDose[] {
  return periods
    .filter((period) => isTakenOn(period, date))
    .map((period) => ({
      courseId: period.id,
      item: period.steps[getStepIndex(period, date)] ?? period,
      remark: getRemark(period, date),
    }));
}
