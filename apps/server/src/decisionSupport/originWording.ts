import type { Localized } from "@rubrica/clinical/common";

const ENGLISH_WORDING = {
  outside: "prescribed elsewhere",
  continuousUse: "continuous use",
  unstatedDuration: "duration not stated",
  formatPrescribed: (date: string) => `prescribed on ${date}`,
  formatUpcoming: (date: string) => `due to start on ${date}`,
  formatUntil: (date: string) => `until ${date}`,
  formatStopped: (date: string) => `stopped on ${date}`,
  formatRecalled: (date: string) => `past medicine, taken until ${date}`,
  formatEnded: (date: string) => `ended on ${date}`,
};

/** What follows an earlier medicine's name in an alert. No phrase agrees with that name's gender. */
export const ORIGIN_WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    outside: "prescrição externa",
    continuousUse: "uso contínuo",
    unstatedDuration: "duração não informada",
    formatPrescribed: (date) => `prescrição de ${date}`,
    formatUpcoming: (date) => `início previsto em ${date}`,
    formatUntil: (date) => `até ${date}`,
    formatStopped: (date) => `uso suspenso em ${date}`,
    formatRecalled: (date) => `medicamento anterior, usado até ${date}`,
    formatEnded: (date) => `uso encerrado em ${date}`,
  },
};
