import {
  createLocalized,
  foldText,
  languageSchema,
  type Language,
  type Localized,
} from "../common";
import type { ConditionFields } from "./condition";
import { BLOOD_AND_CANCER } from "./data/bloodAndCancer";
import { CARDIOMETABOLIC } from "./data/cardiometabolic";
import type { CatalogRow } from "./data/catalogRow";
import { DENTAL } from "./data/dental";
import { DIGESTIVE_AND_URINARY } from "./data/digestiveAndUrinary";
import { INFECTIONS } from "./data/infections";
import { MUSCULOSKELETAL_AND_SKIN } from "./data/musculoskeletalAndSkin";
import { NERVOUS_AND_MENTAL } from "./data/nervousAndMental";
import { PROCEDURES } from "./data/procedures";
import { REPRODUCTIVE } from "./data/reproductive";
import { RESPIRATORY_AND_SENSES } from "./data/respiratoryAndSenses";
import { SYMPTOMS_AND_VISITS } from "./data/symptomsAndVisits";

type CatalogTerm = { text: string; key: string; language: Language };

export type CatalogEntry = Pick<ConditionFields, "kind" | "icdCode"> & {
  names: Localized;
  /** The names, their synonyms and their abbreviations. */
  terms: CatalogTerm[];
  isFrequent: boolean;
};

const CONDITION_TABLES = [
  CARDIOMETABOLIC,
  BLOOD_AND_CANCER,
  RESPIRATORY_AND_SENSES,
  DIGESTIVE_AND_URINARY,
  REPRODUCTIVE,
  INFECTIONS,
  NERVOUS_AND_MENTAL,
  MUSCULOSKELETAL_AND_SKIN,
  SYMPTOMS_AND_VISITS,
  DENTAL,
];

/** Folded words, separated by one space. "Pré-eclâmpsia" and "pre eclampsia" have the same key. */
export function toTermKey(text: string): string {
  return foldText(text)
    .replaceAll("'", "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

function toEntry(row: CatalogRow, kind: CatalogEntry["kind"]): CatalogEntry {
  const [icdCode, terms, frequency] = row;
  const texts = createLocalized((language) => terms[language].split(", "));
  return {
    kind,
    icdCode,
    names: createLocalized((language) => texts[language][0] ?? ""),
    terms: languageSchema.options.flatMap((language) =>
      texts[language].map((text) => ({ text, key: toTermKey(text), language })),
    ),
    isFrequent: frequency === "frequent",
  };
}

let catalog: CatalogEntry[] | undefined;

/** Built on first use, so that the app's start does not pay for it. */
export function getConditionCatalog(): CatalogEntry[] {
  catalog ??= [
    ...CONDITION_TABLES.flat().map((row) => toEntry(row, "condition")),
    ...PROCEDURES.map((row) => toEntry(row, "procedure")),
  ];
  return catalog;
}

function indexCatalog(): Map<string, CatalogEntry[]> {
  const index = new Map<string, CatalogEntry[]>();
  for (const entry of getConditionCatalog()) {
    for (const termKey of new Set(entry.terms.map(({ key }) => key))) {
      index.set(termKey, [...(index.get(termKey) ?? []), entry]);
    }
  }
  return index;
}

let entriesByTermKey: Map<string, CatalogEntry[]> | undefined;

/** The entries of which `name` is a whole term, in either language. */
export function findCatalogEntries(name: string): readonly CatalogEntry[] {
  entriesByTermKey ??= indexCatalog();
  return entriesByTermKey.get(toTermKey(name)) ?? [];
}
