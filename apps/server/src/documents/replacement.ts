import type { Localized } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";

/** Why `batch` cannot replace `original`, or null. A document has one replacement at most. */
export function findReplacementConflict(
  original: ClinicalDocument,
  batch: ClinicalDocument[],
): Localized | null {
  const correctionCount = batch.filter(({ replacesId }) => replacesId === original.id).length;
  return original.replacedById || correctionCount > 1
    ? {
        en: "Another correction already replaces this document. Correct that one instead.",
        "pt-BR": "Outra correção já substitui este documento. Corrija a versão mais recente.",
      }
    : null;
}
