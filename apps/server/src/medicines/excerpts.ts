import type { Localized, LocalizedFieldErrors } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";

/**
 * Ends an excerpt of an instruction, in the document language. It is set in double brackets, with
 * which an item cannot be issued, so a renewal never signs the excerpt unnoticed.
 */
export const EXCERPT_MARKS: Localized = {
  en: "continued on prescription",
  "pt-BR": "continua na receita",
};

/** A letter must not print the excerpt that the medicine list holds of a very long instruction. */
export function findExcerptErrors(
  draft: ClinicalDocument,
  printoutJson: string,
): LocalizedFieldErrors {
  if (draft.type !== "other") return {};
  // The document language can change between the queries for the history and for the issuer.
  const mark = Object.values(EXCERPT_MARKS).find((text) => printoutJson.includes(`[[${text}`));
  if (!mark) return {};
  return {
    "fields.medicines": {
      en: `One medicine's instructions are too long for a letter. Leave out the one marked “${mark}”.`,
      "pt-BR": `As instruções de um medicamento são longas demais para uma carta. Deixe de fora o que está marcado com “${mark}”.`,
    },
  };
}
