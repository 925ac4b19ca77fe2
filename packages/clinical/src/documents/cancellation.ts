import { joinParts, type CalendarDate, type Language, type Localized } from "../common";
import { formatCancellationNotice } from "../printouts";

const REPLACEMENT_LABELS: Localized = {
  en: "Corrected and replaced",
  "pt-BR": "Corrigido e substituído",
};

/** The cancel reason of a document that the correction with `replacementCode` cancelled. */
export function createReplacementReason(replacementCode: string): Localized {
  return {
    en: `Corrected and replaced by document ${replacementCode}`,
    "pt-BR": `Corrigido e substituído pelo documento ${replacementCode}`,
  };
}

/**
 * For an export. `typedReason` is null after a correction, whose code is omitted: with it, the
 * correction's record copy would verify as valid.
 */
export function formatExportedCancellation(
  date: CalendarDate,
  typedReason: string | null,
  language: Language,
): string {
  const reason = typedReason ?? REPLACEMENT_LABELS[language];
  return joinParts([formatCancellationNotice(date, language), reason], ": ");
}
