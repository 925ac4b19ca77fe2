import { toothSchema } from "../common";
import type { GeneralContent } from "./content";
import { readText } from "./fieldValues";
import { createPlaceholderResolver, formatBlank } from "./mergeFields";
import { readPlanRows } from "./rows";
import { listBlankNames } from "./typedTexts";

const TOOTH_BLANK_PATTERN = /^(tooth|teeth|dentes?)( \d+)?$/i;
const TOKEN_SEPARATOR = /[\s,;/#:&]+|\.$/;
const LIST_WORD = /^(tooth|teeth|dentes?|elementos?|and|e|)$/i;
const ONLY_NUMBER_AFTER_TOOTH_WORD = /^\D*\b(?:tooth|dente|elemento):? #?(\d\d)\D*$/i;

export function isToothBlankName(name: string): boolean {
  return TOOTH_BLANK_PATTERN.test(name);
}

/** The teeth of "36, 37", "Dentes 36 e 37" or "Tooth 36, distal root". Any other text gives none. */
function parseToothList(text: string): string[] {
  const listText = ONLY_NUMBER_AFTER_TOOTH_WORD.exec(text)?.[1] ?? text;
  const tokens = listText.split(TOKEN_SEPARATOR).filter((token) => !LIST_WORD.test(token));
  return tokens.every((token) => toothSchema.safeParse(token).success) ? tokens : [];
}

/** The sorted teeth of the plan's rows, the site and the tooth blanks. Prose is never read. */
export function listDocumentTeeth(content: GeneralContent): string[] {
  const resolve = createPlaceholderResolver(content.blankValues, null);
  const blankNames = listBlankNames(content).filter(isToothBlankName);
  const texts = [
    ...readPlanRows(content.fields.rows).map(({ teeth }) => teeth),
    readText(content.fields.site),
    ...blankNames.map((name) => resolve(formatBlank(name)) ?? ""),
  ];
  return [...new Set(texts.flatMap(parseToothList))].sort();
}
