import type { PrescriptionItem } from "../documents";
import { listGenericNames } from "../drugs";
import { normalizeSpelling } from "./regimenSpelling";

const CONNECTIVES = ["and", "with", "com", "de", "e"];

function splitIntoWords(texts: string[]): string[] {
  return texts.flatMap((text) => normalizeSpelling(text).match(/[a-z\d.]+/g) ?? []);
}

/** What `drugName` says beyond its ingredients: a brand, salt, strength, form or release. */
export function listProductWords(drugName: string): string[] {
  const ignoredWords = [...CONNECTIVES, ...splitIntoWords(listGenericNames(drugName))];
  return splitIntoWords([drugName]).filter((word) => !ignoredWords.includes(word));
}

export function hasProductWords(item: PrescriptionItem, productWords: string[]): boolean {
  const itemWords = splitIntoWords([item.drugName, item.strength, item.form, item.route]);
  return productWords.every((word) => itemWords.includes(word));
}
