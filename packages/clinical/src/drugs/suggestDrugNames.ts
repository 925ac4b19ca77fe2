import { getDrugList, type DrugName } from "./drugList";
import { toNameKey } from "./nameParser";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

/** Listed names that start with `text`, generic names before brands. Omits `text` itself. */
export function suggestDrugNames(text: string): string[] {
  const queryKey = toNameKey(text);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];

  const matches: DrugName[] = [];
  for (const [key, drugName] of getDrugList().namesByKey) {
    if (key.startsWith(queryKey) && key !== queryKey) matches.push(drugName);
  }
  return [...matches.filter((match) => !match.isBrand), ...matches.filter((match) => match.isBrand)]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((match) => match.name);
}
