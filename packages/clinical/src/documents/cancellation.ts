import { joinParts, type CalendarDate, type Language, type Localized } from "../common";
import { formatCancellationNotice } from "../printouts";
import type { ClinicalDocument } from "./document";

const REPLACEMENT_LABELS: Localized = {
  en: "Corrected and replaced",
  "pt-BR": "Corrigido e substituído",
};
const REPLACEMENT_REASON_PREFIX = "Corrected and replaced by document ";

/** The cancel reason that issuing a correction stores on its original. */
export function formatReplacementReason(replacement: ClinicalDocument): string {
  return `${REPLACEMENT_REASON_PREFIX}${replacement.verificationCode}`;
}

/** For an export. It omits a replacement's code, with which its record copy would verify as valid. */
export function formatExportedCancellation(
  date: CalendarDate,
  reason: string | null,
  language: Language,
): string {
  const isReplacement = reason?.startsWith(REPLACEMENT_REASON_PREFIX);
  const exportedReason = isReplacement ? REPLACEMENT_LABELS[language] : reason;
  return joinParts([formatCancellationNotice(date, language), exportedReason], ": ");
}
