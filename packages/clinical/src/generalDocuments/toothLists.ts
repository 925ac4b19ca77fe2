import { toothSchema } from "../common";

const TOKEN_SEPARATOR = /[\s,;/#:&]+|\.$/;
const LIST_WORD = /^(tooth|teeth|dentes?|elementos?|and|e|)$/i;
/** "36", "36, 37 and 38", or "36, 37" where no word follows that could be a unit, as in "12 mm". */
const NUMBER_LIST = String.raw`\d\d(?:(?:, ?\d\d)*(?:,? (?:and|e) \d\d|(?=$|[,.;)]| \()))?`;
const ONLY_NUMBERS_AFTER_TOOTH_WORD = new RegExp(
  String.raw`^\D*\b(?:tooth|teeth|dentes?|elementos?):? #?(${NUMBER_LIST})\D*$`,
  "i",
);

function splitListItems(text: string): string[] {
  return text.split(TOKEN_SEPARATOR).filter((token) => !LIST_WORD.test(token));
}

function isTooth(item: string): boolean {
  return toothSchema.safeParse(item).success;
}

/** The teeth of "36, 37" or "dentes 38 e 48". Empty when `text` holds anything else. */
export function parseBareToothList(text: string): string[] {
  const items = splitListItems(text);
  return items.every(isTooth) ? items : [];
}

/** The "78" of "37, 78". Undefined when `text` holds anything but a list of numbers. */
export function findInvalidTooth(text: string): string | undefined {
  const items = splitListItems(text);
  return items.every((item) => /^\d+$/.test(item))
    ? items.find((item) => !isTooth(item))
    : undefined;
}

/** The teeth of "36, 37", "Exodontia dos dentes 38 e 48" or "Tooth 36, distal root". */
function parseToothList(text: string): string[] {
  return parseBareToothList(ONLY_NUMBERS_AFTER_TOOTH_WORD.exec(text)?.[1] ?? text);
}

/** The sorted teeth of those `texts` that are a list of teeth, or plainly name one. */
export function listNamedTeeth(texts: string[]): string[] {
  return [...new Set(texts.flatMap(parseToothList))].sort();
}
