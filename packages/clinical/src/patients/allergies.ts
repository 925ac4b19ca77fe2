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
const NONE_KNOWN_PHRASE =
  /^(none( known)?|no( known)?( allergies)?|nkd?a|nenhuma|(nega|sem) alergias?|nega|nao)\.?$/;

/** One of three states: the listed tags, none known, or not recorded. */
export function formatAllergies(record: AllergyRecord, language: Language = "en"): string {
  if (record.allergies.length > 0) return record.allergies.join(", ");
  const labels = EMPTY_RECORD_LABELS[language];
  return record.noKnownAllergies ? labels.noneKnown : labels.notRecorded;
}

/** Drops blank and repeated tags, keeping the first spelling. Any tag clears `noKnownAllergies`. */
export function normalizeAllergies(record: AllergyRecord): AllergyRecord {
  const keys = record.allergies.map(foldText);
  const allergies = record.allergies.filter(
    (tag, index) => keys[index] !== "" && keys.indexOf(foldText(tag)) === index,
  );
  return { allergies, noKnownAllergies: record.noKnownAllergies && allergies.length === 0 };
}

/** Adds the tags in `typedText`. A phrase such as "none" or "NKDA" sets `noKnownAllergies`. */
export function addTypedAllergies(record: AllergyRecord, typedText: string): AllergyRecord {
  if (NONE_KNOWN_PHRASE.test(foldText(typedText))) {
    return normalizeAllergies({ allergies: record.allergies, noKnownAllergies: true });
  }
  const typedTags = typedText.split(TAG_SEPARATOR).map((tag) => tag.trim());
  return normalizeAllergies({ ...record, allergies: [...record.allergies, ...typedTags] });
}

function subtractTags(tags: string[], excludedTags: string[]): string[] {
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
