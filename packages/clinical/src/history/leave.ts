import { countDaysBetween, type CalendarDate } from "../common";

export const LEAVE_WINDOW_DAYS = 60;

export type LeavePeriod = { start: CalendarDate; dayCount: number };

/** Distinct days that `periods` cover among the 60 days that end on `today`. */
export function countRecentLeaveDays(periods: LeavePeriod[], today: CalendarDate): number {
  const coveredDaysAgo = new Set<number>();
  for (const { start, dayCount } of periods) {
    const startDaysAgo = countDaysBetween(start, today);
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      const daysAgo = startDaysAgo - dayIndex;
      if (daysAgo >= 0 && daysAgo < LEAVE_WINDOW_DAYS) coveredDaysAgo.add(daysAgo);
    }
  }
  return coveredDaysAgo.size;
}
