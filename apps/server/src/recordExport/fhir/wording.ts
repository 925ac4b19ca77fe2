import type { Localized } from "@rubrica/clinical/common";

const ENGLISH_WORDING = {
  patientNotes: "Patient notes",
  guardian: "Guardian",
  continuousUse: "continuous use",
  quantity: "Quantity",
  days: "days",
  professions: { doctor: "doctor", dentist: "dentist" },
};

export const FHIR_WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    patientNotes: "Observações sobre o paciente",
    guardian: "Responsável",
    continuousUse: "uso contínuo",
    quantity: "Quantidade",
    days: "dias",
    professions: { doctor: "médico(a)", dentist: "dentista" },
  },
};
