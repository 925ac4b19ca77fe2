import type { Localized } from "../common";

/** Ordinary nested brackets, such as `[see [1]]` and `[[18F]FDG]`. */
const NESTED_BRACKETS = /\[(?: ?[^[\]\s][^[\]\n]*|(?=\[\d))(?:\[[^[\]\n]*\][^[\]\n]*)+\]/g;

/** `[[Weeks]`, `[[Weeks`, `[[ ]]`, `[Weeks]]` or `Weeks]]`. */
const DAMAGED_BLANK =
  /\[ ?\[(?:[^[\]\n]{0,40}\](?: ?\])?|[^[\s,;]{0,40})|(?:\[[^[\]\n]{0,40}|[^[\]\s]{0,40})\]\]/g;

/** The same with braces, or a known field in single braces, such as `{today}`. */
const DAMAGED_MERGE_FIELD =
  /\{ ?\{(?:[^{}\n]{0,40}\}(?: ?\})?|[^{\s,;]{0,40})|(?:\{[^{}\n]{0,40}|[^{}\s]{0,40})\}\}|\{(?:(?:patient|professional|leave)\.\w{1,40}|latest\.[\w-]{1,40}|today\b)\}?/gi;

/** One message for each damaged blank or merge field. `text` must hold no whole one. */
export function listDamageMessages(text: string): Localized[] {
  // Most text has none of these, and this test is much faster than the patterns.
  if (!/\[ ?\[|\]\]|[{}]/.test(text)) return [];
  const blanks = text.replace(NESTED_BRACKETS, " ").match(DAMAGED_BLANK) ?? [];
  const mergeFields = text.match(DAMAGED_MERGE_FIELD) ?? [];
  return [
    ...blanks.map((blank) => ({
      en: `${blank} needs a name and two brackets on each side.`,
      "pt-BR": `${blank} precisa de um nome e de dois colchetes de cada lado.`,
    })),
    ...mergeFields.map((mergeField) => ({
      en: `${mergeField} needs two braces on each side.`,
      "pt-BR": `${mergeField} precisa de duas chaves de cada lado.`,
    })),
  ];
}
