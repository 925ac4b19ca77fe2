import { foldText } from "../common";
import { AS_NEEDED_PATTERN, ITEM_CHOICES, type ChoiceFieldName } from "../documents";
import { splitCommaList } from "../drugs";

/** Singular forms only: a plural is looked up without its ending. */
const WORD_SYNONYMS = {
  "0.5": "half, meio, meia",
  "1": "one, um, uma",
  "2": "two, dois, duas",
  "3": "three, tres",
  "4": "four, quatro",
  mcg: "μg, ug, microgram, micrograma",
  iu: "ui",
  unit: "unidade",
  tablet: "tab, comp, cp, cpr",
  capsule: "cap",
  drops: "drop, gota, gt",
  puff: "jato",
};

/** Applied in order to words that `WORD_SYNONYMS` has already normalised. */
const FREQUENCY_PHRASES: [pattern: RegExp, replacement: string][] = [
  [/\bonce\b/, "1 x"],
  [/\btwice\b/, "2 x"],
  [/\b(times?|vez|vezes)\b/, "x"],
  [/\bx (daily|(a|per|\/) day|(ao|por|\/) dia)\b/, "x day"],
  [/\bx (weekly|(a|per|\/) week|(na|por|\/) semana)\b/, "x week"],
  [/\b(hours?|horas?|hrs?|hs)\b/g, "h"],
  [/\b(?:de )?(\d+)(?: h)? (?:\/|em) \1 h\b/, "every $1 h"],
  [/\ba cada\b/, "every"],
];

const WORD_OR_NUMBER = /\d+(?:\.\d+)*|[a-zμ]+|[^\s.,]/g;

/** Pairs each Portuguese one-tap value with the English one. */
function listChoiceTranslations(fieldName: ChoiceFieldName): [string, string][] {
  return ITEM_CHOICES.en[fieldName].map((choice, index) => [
    foldText(ITEM_CHOICES["pt-BR"][fieldName][index] ?? choice),
    foldText(choice),
  ]);
}

const ENGLISH_FREQUENCIES = new Map(listChoiceTranslations("frequency"));

const CANONICAL_WORDS = new Map([
  ...listChoiceTranslations("form"),
  ...Object.entries(WORD_SYNONYMS).flatMap(([word, synonyms]) =>
    [word, ...splitCommaList(synonyms)].map((synonym): [string, string] => [synonym, word]),
  ),
]);

function normalizeNumber(text: string): string {
  if (/^[1-9]\d{0,2}([.,]\d{3})*[.,]000$/.test(text)) return text.replace(/[.,]/g, "");
  const decimalText = text.replace(/,/g, ".");
  // "1.250" may mean 1250, so it must not equal "1.25".
  const isAmbiguous = /^[1-9]\d{0,2}\.\d{3}$/.test(decimalText);
  return isAmbiguous || Number.isNaN(Number(decimalText))
    ? decimalText
    : String(Number(decimalText));
}

function normalizeNumbers(text: string): string {
  // The space keeps "1½" from folding to "11/2". Other ratios, as in "875/125 mg", are no fractions.
  return foldText(text.replace(/[¼½¾]/g, " $&"))
    .replace(/ ?[/\u2044] ?/g, "/")
    .replace(/\d+(?:[.,]\d+)*|\B[.,]\d+/g, normalizeNumber)
    .replace(
      /(^| )(?:(\d+) (?:e |and )?)?(1\/2|1\/4|3\/4)(?![\d./])/g,
      (_match, prefix: string, whole: string | undefined, fraction: string) =>
        `${prefix}${Number(whole ?? 0) + Number(fraction[0]) / Number(fraction[2])}`,
    );
}

function normalizeWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? CANONICAL_WORDS.get(word.replace(/s$/, "")) ?? word;
}

/** Comparison key of a strength, form or dose: "½ comprimido" and "0,5 tablet" give the same. */
export function normalizeSpelling(text: string): string {
  const words = normalizeNumbers(text).replace(/\(s\)/g, "").match(WORD_OR_NUMBER) ?? [];
  return words.map(normalizeWord).join(" ").replace("0.5 a ", "0.5 ");
}

/** Comparison key of instructions: "Take ½ at night." and "take 0,5 at night" give the same. */
export function normalizeInstructions(text: string): string {
  return normalizeNumbers(text).replace(/μg/g, "mcg").replace(/\.$/, "");
}

/** Comparison key of a frequency, without "as needed": "8/8h" and "Every 8 hours" give the same. */
export function normalizeFrequency(text: string): string {
  const foldedText = foldText(text)
    .replace(AS_NEEDED_PATTERN, "")
    .replace(/^[ ,]+|[ ,.]+$/g, "");
  return FREQUENCY_PHRASES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeSpelling(ENGLISH_FREQUENCIES.get(foldedText) ?? foldedText),
  );
}
