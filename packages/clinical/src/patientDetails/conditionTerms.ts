import { findCatalogEntries, type Condition } from "../conditions";

/** "HAS" and "AFib", which in lower case may be ordinary words. */
const ABBREVIATION_PATTERN = /^\p{Lu}{2}\p{L}{0,3}$/u;

/** The recorded names, the catalogue's other names for them, and the ICD codes with and without a dot. */
export function listConditionTerms(conditions: readonly Condition[]): {
  words: string[];
  abbreviations: string[];
} {
  const terms = conditions.flatMap(({ name, icdCode }) => [
    name,
    ...findCatalogEntries(name).flatMap((entry) => entry.terms.map(({ text }) => text)),
    ...(icdCode ? [icdCode, icdCode.replace(".", "")] : []),
  ]);
  return {
    words: terms.filter((term) => !ABBREVIATION_PATTERN.test(term)),
    abbreviations: terms.filter((term) => ABBREVIATION_PATTERN.test(term)),
  };
}

export function requireAbbreviation(typedText: string): string {
  return ABBREVIATION_PATTERN.test(typedText) ? typedText : "";
}
