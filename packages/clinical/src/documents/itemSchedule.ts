import { addCalendarDays, countDaysBetween, getLastDay, type CalendarDate } from "../common";
import { isSingleDose } from "./itemFrequency";
import { prescriptionItemSchema, type PrescriptionItem } from "./items";
import { MAX_DURATION_DAYS } from "./limits";

export const MAX_START_DELAY_DAYS = 366;

/** `endDate` is null for continuous use and for an unstated duration. */
export type ItemDates = { startDate: CalendarDate; endDate: CalendarDate | null };

export type Steps<Item> = [Item, ...Item[]];

/** One array for each medicine: a taper's steps in order, or a single item. */
export function groupSteps<Item extends Pick<PrescriptionItem, "followsPrevious">>(
  items: Item[],
): Steps<Item>[] {
  const groups: Steps<Item>[] = [];
  for (const item of items) {
    const previousGroup = groups.at(-1);
    if (item.followsPrevious && previousGroup) previousGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

export function createNextStep(item: PrescriptionItem): PrescriptionItem {
  const { drugName, strength, form, route, instructions } = item;
  const { dose, frequency, asNeeded, durationDays } = item;
  const emptyStep = prescriptionItemSchema.parse({ followsPrevious: true });
  const dosage = { dose, frequency, asNeeded, durationDays };
  return { ...emptyStep, drugName, strength, form, route, instructions, ...dosage };
}

// A draft may hold any integer, and a date far enough away makes `Date` throw.
function clampDayCount(dayCount: number, min: number, max: number): number {
  return Math.min(Math.max(dayCount, min), max);
}

/** The last day of the stated duration, which for continuous use is that of the supply. */
export function getLastCoveredDay(
  item: PrescriptionItem,
  startDate: CalendarDate,
): CalendarDate | null {
  if (item.durationDays === null)
    return !item.continuousUse && isSingleDose(item) ? startDate : null;
  return getLastDay(startDate, clampDayCount(item.durationDays, 1, MAX_DURATION_DAYS));
}

function getStartDelay(item: PrescriptionItem, issueDate: CalendarDate): number {
  if (item.startDate) return Math.max(countDaysBetween(issueDate, item.startDate), 0);
  return clampDayCount(item.startDelayDays ?? 0, 0, MAX_START_DELAY_DAYS);
}

/** The first day of an item that is not a later step. */
export function getStartDate(item: PrescriptionItem, issueDate: CalendarDate): CalendarDate {
  if (item.startDate) return item.startDate;
  const delay = getStartDelay(item, issueDate);
  return delay > 0 ? addCalendarDays(issueDate, delay) : issueDate;
}

/** The dates of each of `items`, by index, if they are issued on `issueDate`. */
export function scheduleItems(items: PrescriptionItem[], issueDate: CalendarDate): ItemDates[] {
  const schedule: ItemDates[] = [];
  for (const item of items) {
    const previousEndDate = item.followsPrevious && schedule.at(-1)?.endDate;
    const startDate = previousEndDate
      ? addCalendarDays(previousEndDate, 1)
      : getStartDate(item, issueDate);
    const endDate = item.continuousUse ? null : getLastCoveredDay(item, startDate);
    schedule.push({ startDate, endDate });
  }
  return schedule;
}

/** For a template or protocol: a later start becomes a delay, counted from `sourceDate`. */
export function convertStartToDelay(
  item: PrescriptionItem,
  sourceDate: CalendarDate,
): PrescriptionItem {
  return { ...item, startDate: null, startDelayDays: getStartDelay(item, sourceDate) || null };
}

/** For a copy made `today` of an item from `sourceDate`: a later start keeps its delay in days. */
export function shiftStartDate(
  item: PrescriptionItem,
  sourceDate: CalendarDate,
  today: CalendarDate,
): PrescriptionItem {
  const delay = getStartDelay(item, sourceDate);
  const startDate = delay > 0 ? addCalendarDays(today, delay) : null;
  return { ...item, startDate, startDelayDays: null };
}
