import type { Language } from "../common";
import { getDrugList, type DrugName } from "./drugList";
import { toNameKey } from "./nameParser";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

/**
 * Listed names that start with `text`: the generic names of `language`, those of the other language,
 * then brands. Omits `text` itself.
 */
export function suggestDrugNames(text: string, language: Language): string[] {
  const queryKey = toNameKey(text);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];

  const { namesByKey } = getDrugList();
  // After a complete name, only names with a further word are of use.
  const prefix = namesByKey.has(queryKey) ? `${queryKey} ` : queryKey;
  const matches: DrugName[] = [];
  for (const [key, drugName] of namesByKey) {
    if (key.startsWith(prefix)) matches.push(drugName);
  }
  const generics = matches.filter((match) => match.kind === "generic");
  const preferredGenerics = generics.filter((match) => match.languages.includes(language));
  const otherGenerics = generics.filter((match) => !match.languages.includes(language));
  const brands = matches.filter((match) => match.kind === "brand");
  return [...preferredGenerics, ...otherGenerics, ...brands]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((match) => match.name);
}
