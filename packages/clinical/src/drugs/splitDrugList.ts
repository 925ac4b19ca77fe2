import { resolveIngredients } from "./resolveDrug";

// A comma before a digit belongs to a strength, as in "2,5 mg" or "1:100,000".
const LIST_SEPARATOR = /;|,(?!\d)/g;

/**
 * The medicines of an entry such as "clopidogrel, omeprazole", as typed. A part that names no
 * ingredient, as in "Amoxicillin, 500 mg", stays with the part before it.
 */
export function splitDrugList(text: string): string[] {
  const separatorIndexes = [...text.matchAll(LIST_SEPARATOR)].map((match) => match.index);
  const drugNames: string[] = [];
  let startIndex = 0;
  for (const [partIndex, separatorIndex] of separatorIndexes.entries()) {
    const precedingText = text.slice(startIndex, separatorIndex);
    const nextPart = text.slice(separatorIndex + 1, separatorIndexes[partIndex + 1]);
    if ([precedingText, nextPart].some((part) => resolveIngredients(part).length === 0)) continue;
    drugNames.push(precedingText.trim());
    startIndex = separatorIndex + 1;
  }
  return [...drugNames, text.slice(startIndex).trim()];
}
