import type { ClinicalDocument } from "@rubrica/clinical/documents";

/** Why `batch` cannot replace `original`, or null. A document has one replacement at most. */
export function findReplacementConflict(
  original: ClinicalDocument,
  batch: ClinicalDocument[],
): string | null {
  const correctionCount = batch.filter(({ replacesId }) => replacesId === original.id).length;
  return original.replacedById || correctionCount > 1
    ? "Another correction already replaces this document. Correct that one instead."
    : null;
}
