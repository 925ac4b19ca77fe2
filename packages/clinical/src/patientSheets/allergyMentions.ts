import type { Localized } from "../common";
import type { SheetColumn } from "../patientImport";
import { getCellText, toExcerpt } from "./cells";
import type { Table } from "./table";

// Not "nega alergia a dipirona", nor "rinite alérgica".
const ALLERGY_MENTION =
  /(?<!\b(?:nega|sem|n[aã]o|denies|no|not) (?:\S{1,10} )?)\b(?:al[eé]rgi(?:as?|c[oa])(?::| [aà]o?s? )|allergic to |allerg(?:y\b|ies:))/i;

export function hasAllergyMention(text: string): boolean {
  return ALLERGY_MENTION.test(text);
}

/** One notice for each other column that tells of an allergy, as no alert will use that text. */
export function listAllergyNotices({ rows }: Table, columns: SheetColumn[]): Localized[] {
  return columns
    .filter(({ field }) => field !== "allergies")
    .flatMap(({ index }) => {
      const row = rows.find(({ cells }) => hasAllergyMention(getCellText(cells[index])));
      if (!row) return [];
      const text = toExcerpt(getCellText(row.cells[index]));
      const notice = {
        en: `Row ${row.rowNumber} mentions an allergy outside the allergy columns: “${text}”. Prescriptions are checked only against Allergies, so move such text there.`,
        "pt-BR": `A linha ${row.rowNumber} cita uma alergia fora das colunas de alergias: “${text}”. As receitas são conferidas só com Alergias, então passe textos assim para lá.`,
      };
      return [notice];
    });
}
