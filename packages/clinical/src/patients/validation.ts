import {
  INVALID_PHONE_MESSAGE,
  normalizePhone,
  type CalendarDate,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import type { PatientFields } from "./patient";

const MESSAGES = {
  futureDate: { en: "This date is in the future.", "pt-BR": "Esta data está no futuro." },
  dateBeforeBirth: {
    en: "This date is before the patient was born.",
    "pt-BR": "Esta data é anterior ao nascimento do paciente.",
  },
} satisfies Record<string, Localized>;

export type PatientValidationContext = { today: CalendarDate; phoneRegion: string };

/** The rules that `patientFieldsSchema` cannot express, because they depend on `context`. */
export function validatePatientFields(
  { birthDate, phone }: Partial<PatientFields>,
  context: PatientValidationContext,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  if (birthDate && birthDate > context.today) {
    errors.birthDate = {
      en: "The birth date cannot be in the future.",
      "pt-BR": "A data de nascimento não pode estar no futuro.",
    };
  }
  if (phone && !normalizePhone(phone, context.phoneRegion)) errors.phone = INVALID_PHONE_MESSAGE;
  return errors;
}

/** Null from birth to today. A `date` that is a year or a month is compared at that precision. */
export function findLifetimeDateError(
  date: string,
  { birthDate, today }: { birthDate: CalendarDate; today: CalendarDate },
  futureMessage: Localized = MESSAGES.futureDate,
): Localized | null {
  if (date > today.slice(0, date.length)) return futureMessage;
  return date < birthDate.slice(0, date.length) ? MESSAGES.dateBeforeBirth : null;
}
