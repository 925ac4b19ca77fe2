import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import {
  groupSteps,
  scheduleItems,
  type ItemDates,
  type PrescriptionItem,
} from "@rubrica/clinical/documents";
import { isSameMedicine } from "@rubrica/clinical/medicines";

/** `period` runs from the item's first day to the last day of its last step. */
export type ScheduledItem = PrescriptionItem & { period: ItemDates };

/** `period`, ending no later than the day before `date`. */
export function endBefore(
  { startDate, endDate }: ItemDates,
  date: CalendarDate | undefined,
): ItemDates {
  const isCut = date !== undefined && (endDate === null || endDate >= date);
  return { startDate, endDate: isCut ? addCalendarDays(date, -1) : endDate };
}

function findReplacementDate(
  item: ScheduledItem,
  items: ScheduledItem[],
): CalendarDate | undefined {
  return items
    .filter(({ relationToCurrent }) => relationToCurrent !== null && relationToCurrent !== "adds")
    .filter(
      (other) => other.period.startDate > item.period.startDate && isSameMedicine(item, other),
    )
    .map(({ period }) => period.startDate)
    .sort()[0];
}

/** `items` with the days on which each is taken, if they are issued `today`. */
export function addPeriods(items: PrescriptionItem[], today: CalendarDate): ScheduledItem[] {
  const scheduledItems = groupSteps(items).flatMap((steps) => {
    const schedule = scheduleItems(steps, today);
    const endDate = schedule.at(-1)?.endDate ?? null;
    return steps.map((step, index) => ({
      ...step,
      period: { startDate: schedule[index]?.startDate ?? today, endDate },
    }));
  });
  return scheduledItems.map((item) => ({
    ...item,
    period: endBefore(item.period, findReplacementDate(item, scheduledItems)),
  }));
}
