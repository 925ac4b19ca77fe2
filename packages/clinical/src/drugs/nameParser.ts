import { foldText, memoizeByText } from "../common";

export type Vocabulary<Value> = {
  /** Keyed by `toNameKey`. */
  valuesByName: ReadonlyMap<string, Value>;
  ignoredWords: ReadonlySet<string>;
};

/** One component of a combination or a list. */
export type NamePart<Value> = {
  values: Value[];
  /** Runs of consecutive words that are neither names nor ignored words, folded. */
  unknownNames: string[];
  /** The words of a part that has only ignored words and no number, such as "silver nitrate". */
  orphanWords: string[];
};

const MAX_NAME_TOKEN_COUNT = 5;
const SEPARATORS = new Set(["+", "/", ",", ";", "&", "and", "com", "e", "or", "ou", "with"]);

/** Splits into folded words, digit runs and separators, so "Amoxil500mg" is three tokens. */
export function tokenizeName(text: string): string[] {
  // NFKD would turn the trade mark sign into letters of the preceding word.
  const foldedText = foldText(text.replace(/[™\u00ad]/g, ""));
  const normalizedText = foldedText
    // A comma between digits, as in "2,5" or "1:100,000", is not a separator.
    .replace(/(\d),(?=\d)/g, "$1.")
    // "h" is a unit in "mcg/h" and "mg/24 h", but names an ingredient in "Aradois H".
    .replace(/(g ?\/ ?|\/ ?\d+ )h\b/g, "$1hour");
  return normalizedText.match(/\p{L}+|\d+(?:h\b)?|[+/,;&#]/gu) ?? [];
}

/** A digit run, or an interval such as "12h". */
function isNumber(token: string): boolean {
  return /^\d+h?$/.test(token);
}

export const toNameKey = memoizeByText((text) => tokenizeName(text).join(" "));

function findLongestName<Value>(
  tokens: string[],
  startIndex: number,
  { valuesByName }: Vocabulary<Value>,
): { value: Value; tokenCount: number } | undefined {
  const maxTokenCount = Math.min(MAX_NAME_TOKEN_COUNT, tokens.length - startIndex);
  for (let tokenCount = maxTokenCount; tokenCount > 0; tokenCount -= 1) {
    const value = valuesByName.get(tokens.slice(startIndex, startIndex + tokenCount).join(" "));
    if (value !== undefined) return { value, tokenCount };
  }
  return undefined;
}

/** A whole name or a single other token. */
type Term<Value> = { text: string; value: Value | undefined; isIgnored: boolean };

function splitIntoTerms<Value>(text: string, vocabulary: Vocabulary<Value>): Term<Value>[] {
  const tokens = tokenizeName(text);
  const terms: Term<Value>[] = [];
  let index = 0;
  while (index < tokens.length) {
    const { value, tokenCount = 1 } = findLongestName(tokens, index, vocabulary) ?? {};
    const termText = tokens.slice(index, index + tokenCount).join(" ");
    const isIgnored = vocabulary.ignoredWords.has(termText) || isNumber(termText);
    terms.push({ text: termText, value, isIgnored });
    index += tokenCount;
  }
  return terms;
}

/** The non-empty runs of `items` between delimiters. */
function splitList<Item>(items: Item[], isDelimiter: (item: Item) => boolean): Item[][] {
  let run: Item[] = [];
  const runs = [run];
  for (const item of items) {
    if (isDelimiter(item)) {
      run = [];
      runs.push(run);
    } else {
      run.push(item);
    }
  }
  return runs.filter(({ length }) => length > 0);
}

function buildPart<Value>(terms: Term<Value>[]): NamePart<Value> {
  const significantTerms = terms.filter((term) => !term.isIgnored);
  // "Potassium" is a name on its own, and only a salt in "losartan potassium".
  const namingTerms = significantTerms.length > 0 ? significantTerms : terms;
  const unknownRuns = splitList(terms, (term) => term.isIgnored || term.value !== undefined);
  const isOrphan = terms.every(
    (term) => term.isIgnored && term.value === undefined && !isNumber(term.text),
  );
  return {
    orphanWords: isOrphan ? terms.map((term) => term.text) : [],
    values: namingTerms.map((term) => term.value).filter((value) => value !== undefined),
    unknownNames: unknownRuns.map((run) => run.map((term) => term.text).join(" ")),
  };
}

/** Matches whole words only, longest name first, so a look-alike or a misspelling never matches. */
export function parseNames<Value>(text: string, vocabulary: Vocabulary<Value>): NamePart<Value>[] {
  const terms = splitIntoTerms(text, vocabulary);
  return splitList(terms, (term) => SEPARATORS.has(term.text)).map(buildPart);
}
