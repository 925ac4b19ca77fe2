import { foldText, type Language } from "../common";
import { listBlanks } from "./blanks";
import { formatBlankValue, indexBlankValues } from "./blankValues";
import type { GeneralContent } from "./content";
import { removeEmptyOptionalLines } from "./optionalLines";

/** `content` without its empty optional lines, and with each blank's value as it prints. */
export function toPrintedContent(
  content: GeneralContent,
  language: Language | null,
): GeneralContent {
  const values = indexBlankValues(content.blankValues);
  const blanks = values.size > 0 ? listBlanks(content) : [];
  const entries = blanks.flatMap((blank) => {
    const value = values.get(foldText(blank.name));
    return value === undefined
      ? []
      : [[blank.name, formatBlankValue(blank, value, language)] as const];
  });
  return { ...removeEmptyOptionalLines(content), blankValues: Object.fromEntries(entries) };
}
