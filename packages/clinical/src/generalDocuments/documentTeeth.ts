import { toothSchema } from "../common";
import type { GeneralContent } from "./content";
import { readText } from "./fieldValues";
import { createPlaceholderResolver, formatBlank, replacePlaceholders } from "./mergeFields";
import { readPlanRows } from "./rows";
import { listBlankNames } from "./typedTexts";

const TOOTH_BLANK_PATTERN = /^(tooth|teeth|dentes?)( \d+)?$/i;
const TOKEN_SEPARATOR = /[\s,;/#:&]+|\.$/;
const LIST_WORD = /^(tooth|teeth|dentes?|elementos?|and|e|)$/i;
/** "36", "36, 37 and 38", or "36, 37" where no word follows that could be a unit, as in "12 mm". */
const NUMBER_LIST = String.raw`\d\d(?:(?:, ?\d\d)*(?:,? (?:and|e) \d\d|(?=$|[,.;)]| \()))?`;
const ONLY_NUMBERS_AFTER_TOOTH_WORD = new RegExp(
  String.raw`^\D*\b(?:tooth|teeth|dentes?|elementos?):? #?(${NUMBER_LIST})\D*$`,
  "i",
);

export function isToothBlankName(name: string): boolean {
  return TOOTH_BLANK_PATTERN.test(name);
}

/** The teeth of "36, 37", "Exodontia dos dentes 38 e 48" or "Tooth 36, distal root". */
function parseToothList(text: string): string[] {
  const listText = ONLY_NUMBERS_AFTER_TOOTH_WORD.exec(text)?.[1] ?? text;
  const tokens = listText.split(TOKEN_SEPARATOR).filter((token) => !LIST_WORD.test(token));
  return tokens.every((token) => toothSchema.safeParse(token).success) ? tokens : [];
}

/** The sorted teeth of those `texts` that are a list of teeth, or plainly name one. */
export function listNamedTeeth(texts: string[]): string[] {
  return [...new Set(texts.flatMap(parseToothList))].sort();
}

/** The sorted teeth of the plan's rows, the procedure, the site and the tooth blanks, never prose. */
export function listDocumentTeeth(content: GeneralContent): string[] {
  const resolve = createPlaceholderResolver(content.blankValues, null);
  const blankNames = listBlankNames(content).filter(isToothBlankName);
  return listNamedTeeth([
    ...readPlanRows(content.fields.rows).map(({ teeth }) => teeth),
    replacePlaceholders(readText(content.fields.procedure), resolve),
    replacePlaceholders(readText(content.fields.site), resolve),
    ...blankNames.map((name) => resolve(formatBlank(name)) ?? ""),
  ]);
}
