import type { CalendarDate, Localized } from "../common";
import type { SheetOptions, SheetPatient } from "../patientImport";
import { findLifetimeDateError } from "../patients";
import { readDateInOrder } from "./birthDates";
import { isYesValue } from "./cells";
import { readOptional, type OptionalReading, type Reading } from "./readings";

// Databases fill an empty date with zeros, or with the first day of their calendar.
const NO_DEATH = /^[0\s/.:-]*$|\b(?:0001|1753|1899|1900|9999|viv[oa]|alive)\b/i;

const NOT_YES_OR_NO_CAUSE: Localized = { en: "Write yes or no.", "pt-BR": "Escreva sim ou não." };

function readDeathDate(
  text: string,
  birthDate: CalendarDate,
  { dateOrder, today }: SheetOptions,
): Reading<CalendarDate> {
  const reading = readDateInOrder(text, dateOrder, today);
  const cause = reading.cause ?? findLifetimeDateError(reading.value, { birthDate, today });
  if (!cause) return reading;
  return {
    cause: {
      en: `${cause.en} The record is archived, with no death recorded.`,
      "pt-BR": `${cause["pt-BR"]} O cadastro fica arquivado, sem registro de óbito.`,
    },
  };
}

/** Each text is empty for "no". Any mention of a death archives the record, even without a date. */
export function readRecordState(
  { archivedText, deathText }: Record<"archivedText" | "deathText", string>,
  birthDate: CalendarDate,
  options: SheetOptions,
): OptionalReading<Pick<SheetPatient, "archived" | "deathDate">> {
  const archived = readOptional("archived", archivedText, (text) =>
    isYesValue(text) ? { value: true } : { cause: NOT_YES_OR_NO_CAUSE },
  );
  const hasDied = !NO_DEATH.test(deathText);
  const death = readOptional("deathDate", hasDied ? deathText : "", (text) =>
    readDeathDate(text, birthDate, options),
  );
  return {
    value: { archived: archived.value === true || hasDied, deathDate: death.value },
    warnings: [...archived.warnings, ...death.warnings],
  };
}
