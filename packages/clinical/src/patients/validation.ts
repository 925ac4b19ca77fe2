import {
  INVALID_PHONE_MESSAGE,
  normalizePhone,
  type CalendarDate,
  type LocalizedFieldErrors,
} from "../common";
import type { PatientFields } from "./patient";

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
