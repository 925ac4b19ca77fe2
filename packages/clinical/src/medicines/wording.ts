import type { Localized } from "../common";
import type { ReactionGrade, StopReason } from "./medicine";

export const STOP_REASON_LABELS: Localized<Record<StopReason, string>> = {
  en: {
    "adverse-reaction": "Adverse reaction",
    ineffective: "Not effective",
    "no-longer-needed": "No longer needed",
    switched: "Switched drug",
    "patient-choice": "Patient's choice",
    other: "Other reason",
  },
  "pt-BR": {
    "adverse-reaction": "Reação adversa",
    ineffective: "Sem eficácia",
    "no-longer-needed": "Não é mais necessário",
    switched: "Troca de medicamento",
    "patient-choice": "Decisão do paciente",
    other: "Outro motivo",
  },
};

export const REACTION_GRADE_LABELS: Localized<Record<ReactionGrade, string>> = {
  en: { serious: "Serious or allergic", "side-effect": "Side effect" },
  "pt-BR": { serious: "Grave ou alérgica", "side-effect": "Efeito colateral" },
};

const ENGLISH_WORDING = {
  continuousUse: "continuous use",
  unstatedDuration: "duration not stated",
  outside: "prescribed elsewhere",
  needsReview: "dose to be confirmed",
  ended: "course ended",
  endedByDeath: "ended at death",
  renewed: "renewed",
  changed: "dose changed",
  stopped: "stopped",
  notStarted: "not started",
  nextStep: "then",
  gap: "gap, not prescribed",
  formatFrom: (date: string) => `From ${date}`,
  formatSince: (date: string) => `Since ${date}`,
  formatUntil: (date: string) => `until ${date}`,
  formatRecalledEnd: (date: string) => `Until ${date}`,
  formatPeriod: (start: string, end: string) => `${start} to ${end}`,
  formatFinished: (date: string) => `marked as finished on ${date}`,
};

export const COURSE_WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    continuousUse: "uso contínuo",
    unstatedDuration: "duração não informada",
    outside: "prescrito por outro profissional",
    needsReview: "dose a confirmar",
    ended: "período encerrado",
    endedByDeath: "encerrado por óbito",
    renewed: "renovado",
    changed: "dose alterada",
    stopped: "suspenso",
    notStarted: "não iniciado",
    nextStep: "depois",
    gap: "intervalo sem prescrição",
    formatFrom: (date) => `A partir de ${date}`,
    formatSince: (date) => `Desde ${date}`,
    formatUntil: (date) => `até ${date}`,
    formatRecalledEnd: (date) => `Até ${date}`,
    formatPeriod: (start, end) => `${start} a ${end}`,
    formatFinished: (date) => `marcado como concluído em ${date}`,
  },
};
