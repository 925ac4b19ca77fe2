import { foldText, joinParts, type Language, type Localized } from "../common";
import type { PrescriptionItem } from "./items";

type Frequency = Pick<PrescriptionItem, "frequency" | "asNeeded">;

/** Matches folded text. */
export const AS_NEEDED_PATTERN = /\b((as|if|when) needed|(se|quando) necessario|prn|sos)\b/;

// Anchored, because "dose única diária" means once every day.
const SINGLE_DOSE_PATTERN =
  /^((as )?(a )?single[ -]dose|(one dose|once) only|(em )?dose unica|uma (unica (dose|vez)|so vez))\.?$/;

const AS_NEEDED_LABELS: Localized<string> = { en: "as needed", "pt-BR": "se necessário" };

export function isSingleDose({ frequency }: Pick<PrescriptionItem, "frequency">): boolean {
  return SINGLE_DOSE_PATTERN.test(foldText(frequency));
}

/** True for the `asNeeded` switch, and for a frequency that says so. */
export function isAsNeeded({ frequency, asNeeded }: Frequency): boolean {
  return asNeeded || AS_NEEDED_PATTERN.test(foldText(frequency));
}

/** "Every 6 hours, as needed" */
export function formatFrequency({ frequency, asNeeded }: Frequency, language: Language): string {
  const needsLabel = asNeeded && !AS_NEEDED_PATTERN.test(foldText(frequency));
  return joinParts([frequency, needsLabel && AS_NEEDED_LABELS[language]], ", ");
}
