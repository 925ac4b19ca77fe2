import { foldText, toothSchema } from "../common";

/** Folded text matches when it contains every word and matches every pattern. */
export type TextSearch = {
  words: string[];
  /**
   * Valid in both JavaScript and PostgreSQL. They keep tooth "36" from matching "360 mg" or a code,
   * and match a decimal number with either separator.
   */
  numberPatterns: string[];
};

const WORD_SEPARATOR = /[\s,#-]+/;
/** Takes the letters before the number too, so that the code "E11.9" stays one term. */
const SEPARATED_NUMBER = /[a-z]*\d+(?:[.,]\d+)+/g;

function isTooth(word: string): boolean {
  return toothSchema.safeParse(word).success;
}

/** "12,5" is a decimal number, and "36,37" is a list of teeth. */
function isDecimalNumber(numberText: string): boolean {
  return !numberText.split(",").every(isTooth);
}

export function parseTextSearch(searchText: string): TextSearch {
  const foldedText = foldText(searchText);
  const decimalNumbers = (foldedText.match(SEPARATED_NUMBER) ?? []).filter(isDecimalNumber);
  const words = foldedText
    .replace(SEPARATED_NUMBER, (numberText) => (isDecimalNumber(numberText) ? " " : numberText))
    .split(WORD_SEPARATOR)
    .filter(Boolean);
  return {
    words,
    numberPatterns: [
      ...words.filter(isTooth).map((tooth) => `(^|[^a-z0-9])${tooth}(?![0-9]|[a-z0-9]{6})`),
      ...decimalNumbers.map((numberText) => `(^|[^0-9])${numberText.replace(/[.,]/g, "[.,]")}`),
    ],
  };
}

/** In-memory equivalent of the server's search. */
export function matchesTextSearch(text: string, { words, numberPatterns }: TextSearch): boolean {
  const foldedText = foldText(text);
  return (
    words.every((word) => foldedText.includes(word)) &&
    numberPatterns.every((pattern) => new RegExp(pattern).test(foldedText))
  );
}

/** One predicate for each term of `search`, which tells whether a folded word is a hit. */
export function createTermMatchers(search: TextSearch): ((foldedWord: string) => boolean)[] {
  const numberExpressions = search.numberPatterns.map((pattern) => new RegExp(pattern));
  return [
    ...numberExpressions.map((expression) => (word: string) => expression.test(word)),
    ...search.words
      .filter((term) => !isTooth(term))
      .map((term) => (word: string) => word.includes(term)),
  ];
}
