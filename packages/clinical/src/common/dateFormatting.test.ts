import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ptBR } from "date-fns/locale/pt-BR";
import { parseISO } from "date-fns/parseISO";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays } from "./calendarDates";
import { formatLongDate, formatMonth, formatShortDate } from "./dateFormatting";

const dateArbitrary = fc.nat(109_000).map((dayCount) => addCalendarDays("1900-01-01", dayCount));

test.each([
  ["en", "d MMMM yyyy", formatLongDate],
  ["en", "d MMM yyyy", formatShortDate],
  ["en", "MMMM yyyy", formatMonth],
  ["pt-BR", "d 'de' MMMM 'de' yyyy", formatLongDate],
  ["pt-BR", "dd/MM/yyyy", formatShortDate],
  ["pt-BR", "MMMM 'de' yyyy", formatMonth],
] as const)("in %s, a date reads as date-fns writes %j", (language, pattern, formatDate) => {
  const locale = language === "en" ? enUS : ptBR;

  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(formatDate(date, language)).toBe(format(parseISO(date), pattern, { locale }));
    }),
  );
});
