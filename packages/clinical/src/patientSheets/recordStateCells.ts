import type { CalendarDate, Localized } from "../common";
import type { SheetOptions, SheetPatient } from "../patientImport";
import { findLifetimeDateError } from "../patients";
import { readDateInOrder } from "./birthDates";
import { isYesValue } from "./cells";
import { readOptional, type OptionalReading, type Reading } from "./readings";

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
  const death = readOptional("deathDate", deathText, (text) =>
    readDeathDate(text, birthDate, options),
  );
  return {
    value: { archived: archived.value === true || deathText !== "", deathDate: death.value },
    warnings: [...archived.warnings, ...death.warnings],
  };
}
