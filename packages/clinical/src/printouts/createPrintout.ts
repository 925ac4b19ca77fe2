import type { Profession, Professional } from "../accounts";
import {
  formatAge,
  formatLongDate,
  formatPhone,
  type CalendarDate,
  type Localized,
} from "../common";
import type { Condition } from "../conditions";
import type { LatestValue } from "../measurements";
import {
  getAgeDate,
  getDisplayName,
  getSecondaryName,
  type OptionalDeathDate,
  type PatientFields,
} from "../patients";
import { formatTaxId } from "./formatTaxId";
import type { LetterMedicine } from "./letterMedicine";
import type { Printout, PrintoutBlock } from "./printout";

export type Issuer = Pick<
  Professional,
  | "name"
  | "profession"
  | "councilNumber"
  | "councilState"
  | "specialty"
  | "phone"
  | "documentLanguage"
  | "letterheadName"
  | "letterheadLine"
  | "logoUrl"
  | "signatureImageUrl"
>;

export type PrintoutContext = {
  patient: PatientFields & OptionalDeathDate;
  professional: Issuer;
  today: CalendarDate;
};

/** Input of every document validator and printout builder. */
export type DocumentContext = PrintoutContext & {
  /** `YYYY-MM-DDTHH:mm` in the professional's time zone. A function, since an editor stays open. */
  getCurrentDateTime: () => string;
  /** What the patient takes now, or is due to start. */
  medicines: LetterMedicine[];
  /** With the resolved and the private ones. Undefined, like `latestValues`, unless it is loaded. */
  conditions?: Condition[];
  latestValues?: LatestValue[];
};

const COUNCIL_NAMES: Record<Profession, string> = { doctor: "CRM", dentist: "CRO" };

const PATIENT_LABELS: Localized<Record<"birthDate" | "deathDate" | "age" | "taxId", string>> = {
  en: { birthDate: "Date of birth", deathDate: "Date of death", age: "Age", taxId: "Tax ID" },
  "pt-BR": { birthDate: "Nascimento", deathDate: "Óbito", age: "Idade", taxId: "CPF" },
};

export function formatRegistration(
  professional: Pick<Issuer, "profession" | "councilState" | "councilNumber">,
): string {
  const { profession, councilState, councilNumber } = professional;
  return `${COUNCIL_NAMES[profession]}-${councilState} ${councilNumber}`;
}

/** Adds the letterhead, patient and issuer to `blocks`. */
export function createPrintout(
  title: string,
  blocks: PrintoutBlock[],
  { patient, professional, today }: PrintoutContext,
): Printout {
  const language = professional.documentLanguage;
  const labels = PATIENT_LABELS[language];
  const civilName = getSecondaryName(patient);
  const details = [
    { label: labels.birthDate, value: formatLongDate(patient.birthDate, language) },
    {
      label: labels.age,
      value: formatAge(patient.birthDate, getAgeDate(patient, today), language),
    },
  ];
  if (patient.deathDate)
    details.push({ label: labels.deathDate, value: formatLongDate(patient.deathDate, language) });
  if (patient.taxId)
    details.push({ label: labels.taxId, value: formatTaxId(patient.taxId, language) });

  return {
    formatVersion: 1,
    language,
    letterhead: {
      name: professional.letterheadName,
      line: professional.letterheadLine,
      logoUrl: professional.logoUrl,
    },
    title,
    patient: { name: getDisplayName(patient), ...(civilName && { civilName }), details },
    blocks,
    issuer: {
      name: professional.name,
      registration: formatRegistration(professional),
      specialty: professional.specialty,
      phone: professional.phone && formatPhone(professional.phone),
      signatureImageUrl: professional.signatureImageUrl,
    },
    issuance: null,
    cancellationNotice: null,
  };
}
