import type { Localized } from "../../common";
import type { FieldDefinition, FormCard } from "../definition";
import { MISSING_PROCEDURE_MESSAGE } from "../rows";

export const ALLERGIES_LABEL: Localized = { en: "Allergies", "pt-BR": "Alergias" };
export const MEDICINES_LABEL: Localized = {
  en: "Current medicines",
  "pt-BR": "Medicamentos em uso",
};
export const LATEST_VALUES_LABEL: Localized = {
  en: "Latest values",
  "pt-BR": "Últimas medidas e resultados",
};
export const RELATIONSHIP_LABEL: Localized = {
  en: "Relationship to the patient",
  "pt-BR": "Parentesco ou vínculo",
};

export const DIAGNOSIS_FIELD: FieldDefinition<"diagnosis"> = {
  key: "diagnosis",
  type: "diagnosis",
  label: { en: "Diagnosis or ICD code", "pt-BR": "Diagnóstico ou CID" },
  hint: {
    en: "Optional. It prints only with the patient's agreement.",
    "pt-BR": "Opcional. Só é impresso com a autorização do paciente.",
  },
  scope: "patient",
};

export const PROCEDURE_FIELD: FieldDefinition<"procedure"> = {
  key: "procedure",
  type: "line",
  label: { en: "Procedure", "pt-BR": "Procedimento" },
  scope: "reusable",
  suggestionGroup: "procedures",
  requiredMessage: MISSING_PROCEDURE_MESSAGE,
};

export const SITE_FIELD: FieldDefinition<"site"> = {
  key: "site",
  type: "line",
  label: { en: "Site", "pt-BR": "Local" },
  placeholder: { en: "Tooth, side or part of the body", "pt-BR": "Dente, lado ou região" },
  scope: "narrative",
};

export const RECIPIENT_FIELD: FieldDefinition<"recipient"> = {
  key: "recipient",
  type: "line",
  label: { en: "Colleague or service", "pt-BR": "Colega ou serviço" },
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
  label: { en: "Specialty", "pt-BR": "Especialidade" },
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

export const SUMMARY_FIELD: FieldDefinition<"summary"> = {
  key: "summary",
  type: "prose",
  label: { en: "Clinical summary", "pt-BR": "Resumo clínico" },
  scope: "narrative",
};

export const TREATMENTS_FIELD: FieldDefinition<"treatments"> = {
  key: "treatments",
  type: "list",
  label: { en: "What was tried", "pt-BR": "Tratamentos realizados" },
  placeholder: {
    en: "Treatment, dose, dates and why it stopped",
    "pt-BR": "Tratamento, dose, datas e motivo da suspensão",
  },
  scope: "patient",
  offersTreatments: true,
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
      label: MEDICINES_LABEL,
      scope: "document",
      isTickedByDefault,
      hasAmounts,
    },
    {
      key: "allergies",
      type: "allergies",
      label: ALLERGIES_LABEL,
      scope: "document",
      isTickedByDefault,
      isAlwaysPrinted: isForColleague,
    },
  ];
}

export function createHistoryCard(
  options: HistoryOptions,
): FormCard<"conditions" | "medicines" | "allergies" | "latestValues"> {
  return {
    title: { en: "From the history", "pt-BR": "Do histórico" },
    fields: [
      {
        key: "conditions",
        type: "conditions",
        label: {
          en: "Conditions and past procedures",
          "pt-BR": "Condições e procedimentos anteriores",
        },
        scope: "document",
        isForColleague: options.isForColleague ?? false,
      },
      ...createHistoryFields(options),
      { key: "latestValues", type: "latestValues", label: LATEST_VALUES_LABEL, scope: "document" },
    ],
  };
}
