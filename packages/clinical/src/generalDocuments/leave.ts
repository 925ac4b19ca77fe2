import { countDaysBetween, type CalendarDate, type Localized } from "../common";
import { findAfterDeathError } from "../patients";
import type { PrintoutContext } from "../printouts";

// The limits of a period of leave, on a certificate or in a document's blanks.

export const MAX_CERTIFICATE_DAYS = 365;
const MAX_BACKDATE_DAYS = 30;
const MAX_ADVANCE_DAYS = 365;

export type Leave = { firstDay: CalendarDate; lastDay: CalendarDate };

export const INVALID_LEAVE_DAYS_MESSAGE: Localized = {
  en: `Days of leave must be between 1 and ${MAX_CERTIFICATE_DAYS}.`,
  "pt-BR": `O afastamento deve ter de 1 a ${MAX_CERTIFICATE_DAYS} dias.`,
};

const MESSAGES = {
  startTooEarly: {
    en: `Leave cannot start more than ${MAX_BACKDATE_DAYS} days in the past.`,
    "pt-BR": `O afastamento não pode ter começado há mais de ${MAX_BACKDATE_DAYS} dias.`,
  },
  startTooLate: {
    en: "Leave must start within a year. Check the year of this date.",
    "pt-BR": "O afastamento deve começar em até um ano. Confira o ano desta data.",
  },
};

export function isValidLeaveDayCount(dayCount: number | null): dayCount is number {
  return dayCount !== null && dayCount >= 1 && dayCount <= MAX_CERTIFICATE_DAYS;
}

/** A correction may keep `originalStart`, however long ago that is. */
export function findLeaveStartProblem(
  start: CalendarDate,
  { patient, today }: PrintoutContext,
  originalStart: CalendarDate | null,
): Localized | null {
  const afterDeathError = findAfterDeathError(start, patient);
  if (afterDeathError) return afterDeathError;
  if (countDaysBetween(start, today) > MAX_BACKDATE_DAYS && start !== originalStart)
    return MESSAGES.startTooEarly;
  return countDaysBetween(today, start) > MAX_ADVANCE_DAYS ? MESSAGES.startTooLate : null;
}
