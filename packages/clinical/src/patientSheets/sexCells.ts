import { toPlaceholderKey, type Localized } from "../common";
import type { Sex } from "../patients";
import type { Reading } from "./readings";

const SEX_PATTERNS: [Sex, RegExp][] = [
  ["female", /^(?:f|(?:f ?- ?)?(?:fem|feminin[oa]|femenino|female)|woman|mulher|menina|girl)$/],
  ["male", /^(?:h|(?:m ?- ?)?(?:masc|masculin[oa]|male)|man|homem|menino|boy)$/],
  ["other", /^(?:o|x|other|outr[oa]s?|intersexo?|non[ -]?binary|nao[ -]binari[oae])$/],
];

const UNKNOWN_SEX_CAUSE: Localized = {
  en: "Write female, male or other.",
  "pt-BR": "Escreva feminino, masculino ou outro.",
};
const AMBIGUOUS_LETTER_CAUSE: Localized = {
  en: "In this column, M could stand for male or for “mulher”. Write the whole word.",
  "pt-BR": "Nesta coluna, M pode ser masculino ou mulher. Escreva a palavra inteira.",
};

/** "M" is "masculino" beside "F", and "mulher" beside "H". */
export function readLetterM(columnTexts: string[]): Reading<Sex> {
  const keys = new Set([...new Set(columnTexts)].map(toPlaceholderKey));
  if (keys.has("h")) return keys.has("f") ? { cause: AMBIGUOUS_LETTER_CAUSE } : { value: "female" };
  const isAmbiguous = !keys.has("f") && (keys.has("mulher") || keys.has("homem"));
  return isAmbiguous ? { cause: AMBIGUOUS_LETTER_CAUSE } : { value: "male" };
}

/** `letterM` is the column's result of `readLetterM`. */
export function readSex(text: string, letterM: Reading<Sex>): Reading<Sex> {
  // A code may come with its meaning: "2 - Feminino".
  const key = toPlaceholderKey(text).replace(/^\d ?- ?(?=[a-z]{3})/, "");
  if (key === "m") return letterM;
  const match = SEX_PATTERNS.find(([, pattern]) => pattern.test(key));
  return match ? { value: match[0] } : { cause: UNKNOWN_SEX_CAUSE };
}
