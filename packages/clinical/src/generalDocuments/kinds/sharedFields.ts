import type { FieldDefinition } from "../definition";

export const DIAGNOSIS_FIELD: FieldDefinition<"diagnosis"> = {
  key: "diagnosis",
  type: "diagnosis",
  label: "Diagnosis or ICD code",
  hint: "Optional. It prints only with the patient's agreement.",
  scope: "patient",
};

export const PROCEDURE_FIELD: FieldDefinition<"procedure"> = {
  key: "procedure",
  type: "line",
  label: "Procedure",
  scope: "reusable",
  suggestionGroup: "procedures",
  requiredMessage: "Name the procedure.",
};

export const SITE_FIELD: FieldDefinition<"site"> = {
  key: "site",
  type: "line",
  label: "Site",
  placeholder: "Tooth, side or part of the body",
  scope: "narrative",
};

export const RECIPIENT_FIELD: FieldDefinition<"recipient"> = {
  key: "recipient",
  type: "line",
  label: "Colleague or service",
  scope: "reusable",
  suggestionGroup: "colleagues",
  inputKind: "name",
};

/** A recipient who already treats this patient, and so must not get the next patient's letter. */
export const PATIENT_CLINICIAN_FIELD: FieldDefinition<"recipient"> = {
  ...RECIPIENT_FIELD,
  scope: "narrative",
};

export const SPECIALTY_FIELD: FieldDefinition<"specialty"> = {
  key: "specialty",
  type: "line",
  label: "Specialty",
  scope: "reusable",
  suggestionGroup: "specialties",
  presets: {
    doctor: [
      { en: "Cardiology", "pt-BR": "Cardiologia" },
      { en: "Dermatology", "pt-BR": "Dermatologia" },
      { en: "Endocrinology", "pt-BR": "Endocrinologia" },
      { en: "Gynaecology", "pt-BR": "Ginecologia" },
      { en: "Neurology", "pt-BR": "Neurologia" },
      { en: "Ophthalmology", "pt-BR": "Oftalmologia" },
      { en: "Orthopaedics", "pt-BR": "Ortopedia" },
      { en: "Physiotherapy", "pt-BR": "Fisioterapia" },
      { en: "Psychiatry", "pt-BR": "Psiquiatria" },
    ],
    dentist: [
      { en: "Endodontics", "pt-BR": "Endodontia" },
      { en: "Oral surgery", "pt-BR": "Cirurgia bucomaxilofacial" },
      { en: "Orthodontics", "pt-BR": "Ortodontia" },
      { en: "Periodontics", "pt-BR": "Periodontia" },
      { en: "Oral medicine", "pt-BR": "Estomatologia" },
      { en: "Cardiology", "pt-BR": "Cardiologia" },
    ],
  },
};

export const TREATMENTS_FIELD: FieldDefinition<"treatments"> = {
  key: "treatments",
  type: "list",
  label: "What was tried",
  placeholder: "Treatment, dose, dates and why it stopped",
  scope: "patient",
};

type HistoryOptions = {
  isTickedByDefault: boolean;
  isForColleague?: boolean;
  hasAmounts?: boolean;
};

export function createHistoryFields({
  isTickedByDefault,
  isForColleague,
  hasAmounts,
}: HistoryOptions): FieldDefinition<"medicines" | "allergies">[] {
  return [
    {
      key: "medicines",
      type: "medicines",
      label: "Current medicines",
      scope: "document",
      isTickedByDefault,
      hasAmounts,
    },
    {
      key: "allergies",
      type: "allergies",
      label: "Allergies",
      scope: "document",
      isTickedByDefault,
      isAlwaysPrinted: isForColleague,
    },
  ];
}
