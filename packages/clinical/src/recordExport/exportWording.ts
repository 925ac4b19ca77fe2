import type { Localized } from "../common";

const ENGLISH_WORDING = {
  title: "Treatment history",
  period: "Period",
  wholeRecord: "Whole record",
  formatPeriodStart: (from: string) => `From ${from}`,
  formatPeriodEnd: (to: string) => `Until ${to}`,
  formatPeriod: (from: string, to: string) => `${from} to ${to}`,
  includedSections: "Includes",
  sections: {
    allergies: "Allergies",
    medicines: "Medicines",
    documents: "Documents",
    notes: "Notes",
  },
  exportDate: "Exported on",
  currentMedicines: "Current medicines",
  unstatedMedicines: "Medicines with no stated duration",
  pastMedicines: "Past medicines and doses",
  timeline: "Timeline",
  noMedicines: "None recorded.",
  noEntries: "No entries in this period.",
};

export const EXPORT_WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    title: "Histórico de tratamento",
    period: "Período",
    wholeRecord: "Todo o prontuário",
    formatPeriodStart: (from) => `Desde ${from}`,
    formatPeriodEnd: (to) => `Até ${to}`,
    formatPeriod: (from, to) => `${from} a ${to}`,
    includedSections: "Inclui",
    sections: {
      allergies: "Alergias",
      medicines: "Medicamentos",
      documents: "Documentos",
      notes: "Anotações",
    },
    exportDate: "Exportado em",
    currentMedicines: "Medicamentos em uso",
    unstatedMedicines: "Medicamentos sem duração informada",
    pastMedicines: "Medicamentos e doses anteriores",
    timeline: "Linha do tempo",
    noMedicines: "Nenhum registrado.",
    noEntries: "Nenhum registro neste período.",
  },
};
