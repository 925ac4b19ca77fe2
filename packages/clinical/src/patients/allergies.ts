import { foldText, type Language, type Localized } from "../common";
import type { PatientFields } from "./patient";

export type AllergyRecord = Pick<PatientFields, "allergies" | "noKnownAllergies">;

export type AllergyChange = { added: string[]; removed: string[]; noKnownAllergies: boolean };

const EMPTY_RECORD_LABELS: Localized<{ noneKnown: string; notRecorded: string }> = {
  en: { noneKnown: "No known allergies", notRecorded: "Not recorded" },
  "pt-BR": { noneKnown: "Sem alergias conhecidas", notRecorded: "Não registradas" },
};

// A separator inside parentheses or between digits is part of the tag: "latex (rash, hives)".
const TAG_SEPARATOR = /(?:;|,(?!\d))(?![^(]*\))/;

// A tag states "none known" when it is a negation followed by only neutral words.
const NEGATION_WORDS = new Set(
  "denies desconhece nao nega nenhum nenhuma nil nka nkda no none sem".split(" "),
);
const NEUTRAL_WORDS = new Set(
  `a alergia alergias allergies allergy any conhecida conhecidas drug known medicamentos
  medicamentosa medicamentosas medication possui refere relata reported tem`.split(/\s+/),
);

function isNoneKnownPhrase(tag: string): boolean {
  const [firstWord = "", ...otherWords] = foldText(tag.replaceAll(".", "")).split(" ");
  return NEGATION_WORDS.has(firstWord) && otherWords.every((word) => NEUTRAL_WORDS.has(word));
}

/** One of three states: the listed tags, none known, or not recorded. */
export function formatAllergies(record: AllergyRecord, language: Language): string {
  if (record.allergies.length > 0) return record.allergies.join(", ");
  const labels = EMPTY_RECORD_LABELS[language];
  return record.noKnownAllergies ? labels.noneKnown : labels.notRecorded;
}

/**
 * Drops blank and repeated tags, keeping the first spelling. A phrase such as "none" or "NKDA" sets
 * `noKnownAllergies`, and any other tag clears it.
 */
export function normalizeAllergies(record: AllergyRecord): AllergyRecord {
  const keys = record.allergies.map(foldText);
  const allergies = record.allergies.filter(
    (tag, index) =>
      keys[index] !== "" && keys.indexOf(foldText(tag)) === index && !isNoneKnownPhrase(tag),
  );
  const isNoneKnown = record.noKnownAllergies || record.allergies.some(isNoneKnownPhrase);
  return { allergies, noKnownAllergies: isNoneKnown && allergies.length === 0 };
}

/** Adds the comma- or semicolon-separated tags in `typedText`. */
export function addTypedAllergies(record: AllergyRecord, typedText: string): AllergyRecord {
  const typedTags = typedText.split(TAG_SEPARATOR).map((tag) => tag.trim());
  return normalizeAllergies({ ...record, allergies: [...record.allergies, ...typedTags] });
}

/** Ignores letter case and accents. */
export function subtractTags(tags: string[], excludedTags: string[]): string[] {
  const excludedKeys = new Set(excludedTags.map(foldText));
  return tags.filter((tag) => !excludedKeys.has(foldText(tag)));
}

/** Null when only the order, letter case or accents of the tags differ. */
export function findAllergyChange(
  before: AllergyRecord,
  after: AllergyRecord,
): AllergyChange | null {
  const added = subtractTags(after.allergies, before.allergies);
  const removed = subtractTags(before.allergies, after.allergies);
  const hasChanged =
    added.length > 0 || removed.length > 0 || before.noKnownAllergies !== after.noKnownAllergies;
  return hasChanged ? { added, removed, noKnownAllergies: after.noKnownAllergies } : null;
}
