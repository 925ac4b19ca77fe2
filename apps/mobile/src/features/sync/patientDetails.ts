import { formatPhone, formatShortDate } from "@rubrica/clinical/common";
import { formatAllergies, type PatientFields } from "@rubrica/clinical/patients";
import { t } from "i18next";

export type PatientDetailLine = {
  name: Exclude<keyof PatientFields, "archived" | "noKnownAllergies">;
  label: string;
  /** Empty when the detail is not recorded. */
  text: string;
};

/** A patient's details as text, in the order of the form. */
export function listPatientDetails(patient: PatientFields): PatientDetailLine[] {
  const hasAllergyRecord = patient.allergies.length > 0 || patient.noKnownAllergies;
  return [
    { name: "name", label: "Name", text: patient.name },
    { name: "birthDate", label: "Birth date", text: formatShortDate(patient.birthDate) },
    { name: "sex", label: "Sex", text: t(`sex.${patient.sex}`) },
    { name: "taxId", label: "Tax ID", text: patient.taxId ?? "" },
    { name: "email", label: "E-mail", text: patient.email ?? "" },
    { name: "phone", label: "Phone", text: patient.phone ? formatPhone(patient.phone) : "" },
    {
      name: "allergies",
      label: "Allergies",
      text: hasAllergyRecord ? formatAllergies(patient) : "",
    },
    { name: "notes", label: "Notes", text: patient.notes ?? "" },
  ];
}
