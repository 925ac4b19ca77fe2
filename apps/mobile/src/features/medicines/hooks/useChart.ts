import type { CalendarDate } from "@rubrica/clinical/common";
import {
  chooseChartDayCount,
  isTruncatedList,
  layOutChart,
  type ChartLayout,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { useState } from "react";
import { useLanguage } from "../../../i18n/language";

export type Chart = {
  layout: ChartLayout;
  /** Null for the whole history. */
  dayCount: number | null;
  setDayCount: (dayCount: number | null) => void;
  isTruncated: boolean;
};

/** Until a period is chosen, the axis holds every value from `firstValueDate` on. */
export function useChart(list: MedicineList, firstValueDate?: CalendarDate): Chart {
  const language = useLanguage();
  const defaultDayCount = firstValueDate ? chooseChartDayCount(list, firstValueDate) : null;
  const [chosenDayCount, setDayCount] = useState<number | null>();
  const dayCount = chosenDayCount === undefined ? defaultDayCount : chosenDayCount;
  const layout = layOutChart(list, dayCount, language, firstValueDate);
  return { layout, dayCount, setDayCount, isTruncated: isTruncatedList(list) };
}
