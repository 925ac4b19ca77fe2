import type { Localized } from "../common";

export type AllergyMention = { rowNumber: number; excerpt: string };

const ALLERGY_STEM = /l[eé]rg/i;
// Not "nega alergia a dipirona", nor "rinite alérgica".
const ALLERGY_MENTION =
  /(?<!\b(?:nega|sem|n[aã]o|denies|no|not) (?:\S{1,10} )?)\b(?:al[eé]rgi(?:as?|c[oa])(?::| [aà]o?s? )|allergic to |allerg(?:y\b|ies:))/i;

export function hasAllergyMention(text: string): boolean {
  // Every cell of a file is tested, and the stem alone is far quicker to rule out.
  return ALLERGY_STEM.test(text) && ALLERGY_MENTION.test(text);
}

/** For a column other than the allergies', as no alert will use its text. */
export function describeAllergyMention({ rowNumber, excerpt }: AllergyMention): Localized {
  return {
    en: `Row ${rowNumber} mentions an allergy outside the allergy columns: “${excerpt}”. Prescriptions are checked only against Allergies, so move such text there.`,
    "pt-BR": `A linha ${rowNumber} cita uma alergia fora das colunas de alergias: “${excerpt}”. As receitas são conferidas só com Alergias, então passe textos assim para lá.`,
  };
}
