import { formatShortDate, MAX_LIST_LENGTH, type CalendarDate, type Localized } from "../common";

export const MESSAGES = {
  futureDate: {
    en: "This date cannot be in the future.",
    "pt-BR": "Esta data não pode estar no futuro.",
  },
  pastDate: { en: "This date has already passed.", "pt-BR": "Esta data já passou." },
  formatEarlyDate: (earliest: CalendarDate): Localized => ({
    en: `Choose ${formatShortDate(earliest, "en")} or later.`,
    "pt-BR": `Escolha uma data a partir de ${formatShortDate(earliest, "pt-BR")}.`,
  }),
  invalidTime: {
    en: "Write the time as hours and minutes, such as 09:15.",
    "pt-BR": "Escreva o horário com horas e minutos, como 09:15.",
  },
  formatEarlyTime: (label: Localized, earlierTime: string): Localized => ({
    en: `${label.en} must be after ${earlierTime}.`,
    "pt-BR": `Escolha um horário posterior a ${earlierTime}.`,
  }),
  formatUnknownChoice: (value: string, key: string, choices: string[]): Localized => ({
    en: `“${value}” is not a choice for ${key}. Use ${choices.join(", ")}.`,
    "pt-BR": `“${value}” não é uma opção de “${key}”. Use “${choices.join("”, “")}”.`,
  }),
  formatConflict: (label: Localized): Localized => ({
    en: `Clear this, or change “${label.en}”.`,
    "pt-BR": `Limpe este campo ou altere “${label["pt-BR"]}”.`,
  }),
  missingDiagnosisConsent: {
    en: "Tick that the patient agreed, or remove the diagnosis.",
    "pt-BR": "Marque que o paciente autorizou ou remova o diagnóstico.",
  },
  tooManyBlanks: {
    en: `Use at most ${MAX_LIST_LENGTH} different blanks.`,
    "pt-BR": `Use no máximo ${MAX_LIST_LENGTH} lacunas diferentes.`,
  },
  unexpectedSignature: {
    en: "Only an informed consent or a dental plan takes the patient's signature.",
    "pt-BR": "Só o termo de consentimento e o plano de tratamento levam a assinatura do paciente.",
  },
};
