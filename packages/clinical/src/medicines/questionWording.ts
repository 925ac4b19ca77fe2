import type { Localized } from "../common";
import type { Course } from "./medicine";
import { formatStrengthAndDose } from "./medicineLines";

export const QUESTION_PROMPTS = {
  relation: { en: "Does this replace it or add to it?", "pt-BR": "Substituir ou somar as doses?" },
  continuity: {
    en: "Still continuous, or ends then?",
    "pt-BR": "Manter o uso contínuo ou encerrar?",
  },
  sequence: { en: "One after the other, or together?", "pt-BR": "Em sequência ou ao mesmo tempo?" },
} satisfies Record<string, Localized>;

export const ANSWER_LABELS = {
  replacesOne: { en: "Replaces it", "pt-BR": "Substituir" },
  replacesSeveral: { en: "Replaces them all", "pt-BR": "Substituir todas" },
  replacesUpcoming: {
    en: "Replaces the upcoming course too",
    "pt-BR": "Substituir também a que vai iniciar",
  },
  addsToOne: { en: "Adds to it", "pt-BR": "Somar" },
  addsToSeveral: { en: "Adds to them", "pt-BR": "Somar a todas" },
  staysContinuous: { en: "Still continuous", "pt-BR": "Manter o uso contínuo" },
  endsWithDuration: { en: "Ends then", "pt-BR": "Encerrar ao fim do prazo" },
  noLongerContinuous: { en: "No longer continuous", "pt-BR": "Encerrar o uso contínuo" },
  after: { en: "One after the other", "pt-BR": "Em sequência" },
  together: { en: "Together", "pt-BR": "Ao mesmo tempo" },
} satisfies Record<string, Localized>;

/** The answer that replaces one of several running doses. */
export function formatReplacesLabel(course: Course): Localized {
  return {
    en: `Replaces ${formatStrengthAndDose(course, "en")}`,
    "pt-BR": `Substituir ${formatStrengthAndDose(course, "pt-BR")}`,
  };
}
