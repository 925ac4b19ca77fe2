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
  birthAfterDeath: {
    en: "The birth date cannot be after the date of death.",
    "pt-BR": "A data de nascimento não pode ser posterior à do óbito.",
  },
  missingGuardianName: {
    en: "Enter the guardian's name, or clear the relationship.",
    "pt-BR": "Informe o nome do responsável ou apague o parentesco.",
  },
} satisfies Record<string, Localized>;

export type PatientValidationContext = {
  today: CalendarDate;
  phoneRegion: string;
  deathDate?: CalendarDate | null;
};

/** The rules that `patientFieldsSchema` cannot express, as they need `context` or two fields. */
export function validatePatientFields(
  { birthDate, phone, guardianName, guardianRelationship }: Partial<PatientFields>,
  context: PatientValidationContext,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  if (birthDate && birthDate > context.today) {
    errors.birthDate = {
      en: "The birth date cannot be in the future.",
      "pt-BR": "A data de nascimento não pode estar no futuro.",
    };
  } else if (birthDate && context.deathDate && birthDate > context.deathDate) {
    errors.birthDate = MESSAGES.birthAfterDeath;
  }
  if (phone && !normalizePhone(phone, context.phoneRegion)) errors.phone = INVALID_PHONE_MESSAGE;
  if (guardianRelationship && !guardianName) errors.guardianName = MESSAGES.missingGuardianName;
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
