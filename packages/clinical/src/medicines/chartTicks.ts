import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ptBR } from "date-fns/locale/pt-BR";
import { parseISO } from "date-fns/parseISO";
import { toCalendarDate, type Language } from "../common";
import { getAxisPosition } from "./chartLayout";
import type { DateRange } from "./treatmentPeriods";

const DATE_LOCALES = { en: enUS, "pt-BR": ptBR };

/** As many labels as fit side by side on a 320-point screen. */
const MAX_TICK_COUNT = 4;
const MONTHS_PER_YEAR = 12;
/** A label nearer than this fraction to an end of the axis would leave the card. */
const EDGE_MARGIN = 0.02;

type AxisTick = { label: string; position: number };

function getMonthStep(monthCount: number): number {
  const minStep = monthCount / MAX_TICK_COUNT;
  const wholeYearStep = Math.ceil(minStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;
  return [1, 3, 6].find((step) => step >= minStep) ?? wholeYearStep;
}

/** Ticks on the first day of evenly spaced months. January is labelled with its year. */
export function listAxisTicks(axis: DateRange, language: Language): AxisTick[] {
  const { startDate, endDate } = axis;
  const months = eachMonthOfInterval({ start: parseISO(startDate), end: parseISO(endDate) });
  const step = getMonthStep(months.length - 1);
  return months
    .filter((month) => (month.getFullYear() * MONTHS_PER_YEAR + month.getMonth()) % step === 0)
    .map((month) => ({
      label: format(month, month.getMonth() === 0 ? "yyyy" : "MMM", {
        locale: DATE_LOCALES[language],
      }),
      position: getAxisPosition(axis, toCalendarDate(month), 0),
    }))
    .filter(({ position }) => position >= EDGE_MARGIN && position <= 1 - EDGE_MARGIN);
}
