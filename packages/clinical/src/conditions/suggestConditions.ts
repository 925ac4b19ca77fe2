import type { Language } from "../common";
import { findCatalogEntries, getConditionCatalog, toTermKey, type CatalogEntry } from "./catalog";
import type { Condition, ConditionFields } from "./condition";
import { parseIcdCode } from "./icdCodes";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;
/** Ignored after a query's first word, so that "artrose no joelho" finds "Artrose de joelho". */
const STOP_WORD_PATTERN = /^(?:de|em|[dn][ao]s?|of|in|the)$/;

/** A lower rank comes first. */
const RANKS = { whole: 0, start: 1, phrase: 2, words: 3, none: Infinity };
/** Puts a term of the other language behind the equal matches of the document's. */
const OTHER_LANGUAGE_PENALTY = 0.5;

export type ConditionSuggestion = Pick<ConditionFields, "name" | "kind" | "icdCode"> & {
  /** The synonym or abbreviation that matched, unless the name did. */
  matchedTerm?: string;
  /** Set when the suggestion comes from the patient's record. */
  ownCondition?: Condition;
};

type SuggestionOptions = {
  /** The language of the suggested names. The terms of both languages match. */
  language: Language;
  ownConditions?: Condition[];
  /** Leaves out what has no ICD code. */
  requiresCode?: boolean;
};

type Query = { key: string; words: string[]; icdCode: string | null };
type Match = { suggestion: ConditionSuggestion; rank: number; isFrequent: boolean };

function rankTerm(termKey: string, { key, words }: Query): number {
  if (termKey === key) return RANKS.whole;
  if (termKey.startsWith(key)) return RANKS.start;
  if (termKey.includes(` ${key}`)) return RANKS.phrase;
  return words.every((word) => ` ${termKey}`.includes(` ${word}`)) ? RANKS.words : RANKS.none;
}

function rankCode(icdCode: string | null, query: Query): number {
  if (!icdCode || !query.icdCode) return RANKS.none;
  if (icdCode === query.icdCode) return RANKS.whole;
  const isRelated = icdCode.startsWith(query.icdCode) || query.icdCode.startsWith(icdCode);
  return isRelated ? RANKS.start : RANKS.none;
}

function matchEntry(entry: CatalogEntry, query: Query, language: Language): Match {
  const { kind, icdCode, isFrequent } = entry;
  const suggestion: ConditionSuggestion = { name: entry.names[language], kind, icdCode };
  // A subcategory that was typed, such as E11.9, is kept under its category's name.
  if (icdCode && query.icdCode?.startsWith(icdCode)) suggestion.icdCode = query.icdCode;

  let rank = rankCode(icdCode, query);
  for (const term of entry.terms) {
    const penalty = term.language === language ? 0 : OTHER_LANGUAGE_PENALTY;
    const termRank = rankTerm(term.key, query) + penalty;
    if (termRank >= rank) continue;
    rank = termRank;
    suggestion.matchedTerm = term.text;
  }
  return { suggestion, rank, isFrequent };
}

function isNameMatch({ suggestion }: Match): boolean {
  return suggestion.matchedTerm === suggestion.name;
}

/** Within a rank, a frequent condition leads, and then a name before a synonym. */
function compareMatches(first: Match, second: Match): number {
  return (
    first.rank - second.rank ||
    Number(second.isFrequent) - Number(first.isFrequent) ||
    Number(isNameMatch(second)) - Number(isNameMatch(first))
  );
}

function searchCatalog(query: Query, language: Language): ConditionSuggestion[] {
  if (query.key.length < MIN_QUERY_LENGTH) return [];
  return getConditionCatalog()
    .map((entry) => matchEntry(entry, query, language))
    .filter(({ rank }) => rank !== RANKS.none)
    .sort(compareMatches)
    .map(({ suggestion }) => suggestion);
}

/** "HAS" finds the patient's "Hipertensão arterial" through the catalogue's terms. */
function matchesOwnCondition({ name, icdCode }: Condition, query: Query): boolean {
  const synonymKeys = findCatalogEntries(name).flatMap(({ terms }) => terms.map(({ key }) => key));
  const termRanks = [toTermKey(name), ...synonymKeys].map((key) => rankTerm(key, query));
  return Math.min(rankCode(icdCode, query), ...termRanks) !== RANKS.none;
}

/** A resolved condition is offered only once something is typed. */
function searchOwnConditions(conditions: Condition[], query: Query): ConditionSuggestion[] {
  const active = conditions.filter(({ status }) => status === "active");
  const resolved = conditions.filter(({ status }) => status === "resolved" && query.key !== "");
  return [...active, ...resolved]
    .filter((condition) => matchesOwnCondition(condition, query))
    .map((condition) => {
      const { name, kind, icdCode } = condition;
      return { name, kind, icdCode, ownCondition: condition };
    });
}

/** Splits a list that is being typed, such as "Asthma (J45), hipert", after its last separator. */
export function splitDiagnosisList(text: string): { finishedText: string; lastText: string } {
  // The comma of "e11,9" is part of a code.
  const finishedText = /^.*(?:,(?!\d)|[;+]|\) (?:e|and) )\s*/.exec(text)?.[0] ?? "";
  return { finishedText, lastText: text.slice(finishedText.length) };
}

/** The patient's own matching conditions, then the catalogue's. `text` is a name or a code. */
export function suggestConditions(
  text: string,
  { language, ownConditions = [], requiresCode = false }: SuggestionOptions,
): ConditionSuggestion[] {
  const key = toTermKey(text);
  const words = key
    .split(" ")
    .filter((word, index) => index === 0 || !STOP_WORD_PATTERN.test(word));
  const query = { key, words, icdCode: parseIcdCode(text) };
  const ownSuggestions = searchOwnConditions(ownConditions, query);
  const otherSuggestions = searchCatalog(query, language).filter(
    ({ name, icdCode }) =>
      !ownSuggestions.some((own) => own.name === name && own.icdCode === icdCode),
  );
  return [...ownSuggestions, ...otherSuggestions]
    .filter(({ icdCode }) => !requiresCode || icdCode !== null)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((suggestion) => {
      const isTermRedundant = rankTerm(toTermKey(suggestion.name), query) !== RANKS.none;
      return isTermRedundant ? { ...suggestion, matchedTerm: undefined } : suggestion;
    });
}
