import type { Profession } from "../../accounts";
import { joinParts, type LocalizedFieldErrors, type Language, type Localized } from "../../common";
import type { DocumentContext } from "../../printouts";
import type { FieldValues, GeneralContent } from "../content";
import type { FieldDefinition, FormCard } from "../definition";
import { hasValue, readText, timeSchema } from "../fieldValues";

// The date and hours of a visit, shared by the attendance and companion declarations.

export const VISIT_KEYS = ["date", "partOfDay", "arrival", "departure"] as const;
type VisitKey = (typeof VISIT_KEYS)[number];

/** The patient may still be on the way out when the declaration is signed. */
const MAX_MINUTES_AHEAD = 30;

/** The earliest time at which a visit in each part of the day can have ended. */
const EARLIEST_END_TIMES = new Map([
  ["afternoon", "12:00"],
  ["evening", "17:00"],
  ["all-day", "15:00"],
]);

const MESSAGES = {
  departureTooLate: {
    en: `Departure cannot be more than ${MAX_MINUTES_AHEAD} minutes from now.`,
    "pt-BR": `A saída deve ser, no máximo, daqui a ${MAX_MINUTES_AHEAD} minutos.`,
  },
  partOfDayTooLate: {
    en: "It is too early today to declare this. Give the exact times instead.",
    "pt-BR": "Ainda é cedo para declarar este período. Informe os horários.",
  },
  missingArrival: { en: "Add the time of arrival.", "pt-BR": "Informe o horário de chegada." },
  missingDeparture: { en: "Add the time of departure.", "pt-BR": "Informe o horário de saída." },
};

export const APPOINTMENT_NAMES: Localized<Record<Profession, string>> = {
  en: { doctor: "a medical appointment", dentist: "a dental appointment" },
  "pt-BR": { doctor: "atendimento médico", dentist: "atendimento odontológico" },
};

const VISIT_FIELDS: FieldDefinition<VisitKey>[] = [
  {
    key: "date",
    type: "date",
    label: { en: "Date", "pt-BR": "Data" },
    scope: "document",
    limit: "notFuture",
    requiredMessage: {
      en: "Choose the date of the visit.",
      "pt-BR": "Escolha a data do atendimento.",
    },
    getInitialValue: ({ today }) => today,
  },
  {
    key: "partOfDay",
    type: "choice",
    label: { en: "Part of the day", "pt-BR": "Período" },
    hint: { en: "Or give the exact times below.", "pt-BR": "Ou informe os horários abaixo." },
    scope: "document",
    excludedKeys: ["arrival", "departure"],
    options: [
      {
        value: "morning",
        label: { en: "Morning", "pt-BR": "Manhã" },
        wording: { en: "in the morning", "pt-BR": "no período da manhã" },
      },
      {
        value: "afternoon",
        label: { en: "Afternoon", "pt-BR": "Tarde" },
        wording: { en: "in the afternoon", "pt-BR": "no período da tarde" },
      },
      {
        value: "evening",
        label: { en: "Evening", "pt-BR": "Noite" },
        wording: { en: "in the evening", "pt-BR": "no período da noite" },
      },
      {
        value: "all-day",
        label: { en: "All day", "pt-BR": "Dia todo" },
        wording: { en: "for the whole day", "pt-BR": "em período integral" },
      },
    ],
  },
  {
    key: "arrival",
    type: "time",
    label: { en: "Arrival", "pt-BR": "Chegada" },
    scope: "document",
    excludedKeys: ["partOfDay"],
  },
  {
    key: "departure",
    type: "time",
    label: { en: "Departure", "pt-BR": "Saída" },
    scope: "document",
    excludedKeys: ["partOfDay"],
    afterKey: "arrival",
  },
];

export const VISIT_CARD: FormCard<VisitKey> = {
  title: { en: "Visit", "pt-BR": "Atendimento" },
  fields: VISIT_FIELDS,
};

function validateVisitEnd(fields: FieldValues, context: DocumentContext): LocalizedFieldErrors {
  const now = context.getCurrentDateTime();
  const date = readText(fields.date).trim();
  if (!now.startsWith(`${date}T`)) return {};

  function isTooFarAhead(time: string | undefined): boolean {
    if (!time) return false;
    // Both are wall-clock times in one zone, so both are read as UTC.
    const end = Date.parse(`${date}T${time}Z`);
    return end - Date.parse(`${now}Z`) > MAX_MINUTES_AHEAD * 60_000;
  }

  if (isTooFarAhead(timeSchema.safeParse(fields.departure).data))
    return { "fields.departure": MESSAGES.departureTooLate };
  return isTooFarAhead(EARLIEST_END_TIMES.get(readText(fields.partOfDay)))
    ? { "fields.partOfDay": MESSAGES.partOfDayTooLate }
    : {};
}

export function validateVisit(
  { fields }: GeneralContent,
  context: DocumentContext,
): LocalizedFieldErrors {
  if (hasValue(fields.arrival) === hasValue(fields.departure))
    return validateVisitEnd(fields, context);
  return hasValue(fields.arrival)
    ? { "fields.departure": MESSAGES.missingDeparture }
    : { "fields.arrival": MESSAGES.missingArrival };
}

/** "9 January 2027, from 09:15 to 10:30" */
export function formatVisit(printed: Record<VisitKey, string>, language: Language): string {
  const { date, partOfDay, arrival, departure } = printed;
  const hours: Localized = {
    en: `from ${arrival} to ${departure}`,
    "pt-BR": `das ${arrival} às ${departure}`,
  };
  return joinParts([date, arrival && departure ? hours[language] : partOfDay], ", ");
}
