import type { Localized, LocalizedFieldErrors } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { MedicineHistory } from "@rubrica/clinical/medicines";

/**
 * Ends an excerpt of an instruction, in the document language. It is set in double brackets, with
 * which an item cannot be issued, so a renewal never signs the excerpt unnoticed.
 */
export const EXCERPT_MARKS: Localized = {
  en: "continued on prescription",
  "pt-BR": "continua na receita",
};

function findExcerptMark(text: string): string | undefined {
  // The document language can change between the queries for the history and for the issuer.
  return Object.values(EXCERPT_MARKS).find((mark) => text.includes(`[[${mark}`));
}

export function hasExcerpts({ records }: MedicineHistory): boolean {
  return records.some(({ items }) => items.some((item) => findExcerptMark(item.instructions)));
}

/** A letter must not print the excerpt that the medicine list holds of a very long instruction. */
export function findExcerptErrors(
  draft: ClinicalDocument,
  printoutJson: string,
): LocalizedFieldErrors {
  if (draft.type !== "other") return {};
  const mark = findExcerptMark(printoutJson);
  if (!mark) return {};
  return {
    "fields.medicines": {
      en: `One medicine's instructions are too long for a letter. Leave out the one marked “${mark}”.`,
      "pt-BR": `As instruções de um medicamento são longas demais para uma carta. Deixe de fora o que está marcado com “${mark}”.`,
    },
  };
}
