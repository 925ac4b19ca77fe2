import type { Profession } from "../accounts";
import { NO_UNIT_AFTER } from "./datePatterns";
import { createWordPattern, foldCharacters, OPTIONAL_SPACE, SPACE } from "./textPatterns";

const FDI_NUMBER = "(?:[1-4][1-8]|[5-8][1-5])";
const LIST_SEPARATOR = `(?:[,;/–-]${OPTIONAL_SPACE}|,?${SPACE}(?:and|e|&|to|ao?)${SPACE})#?`;

const TOOTH_WORD = createWordPattern(
  `tooth teeth dentes? molar(?:es|s)? sisos? elementos?(?:${SPACE}(?:dentarios?|denta(?:l|is)))?`,
);
const NUMBER_SIGN = `(?:(?:#|n[o°]s?\\.?|numbers?|numeros?)${OPTIONAL_SPACE})?`;

const ENGLISH_POSITION = createWordPattern("upper lower left right maxillary mandibular");
const ENGLISH_NAME = `(?:${ENGLISH_POSITION}[\\s-]){1,2}(?:(?:first|second|third|central|lateral|primary|permanent)${SPACE}){0,2}(?:(?:pre)?molars?|incisors?|canines?|wisdom${SPACE}t(?:oo|ee)th)`;

const PORTUGUESE_POSITION = createWordPattern(
  "superior(?:es)? inferior(?:es)? direitos? esquerdos? central lateral",
);
const PORTUGUESE_NAME = `(?:(?:primeiros?|segundos?|terceiros?|[123][o°])${SPACE})?(?:(?:pre[\\s-]?)?molar(?:es)?|incisivos?|caninos?|sisos?)(?:${SPACE}${PORTUGUESE_POSITION}){1,3}`;

/** Such as UR6 or LL8. */
const PALMER_CODE = "[ul][lr][1-8]";

function createListPattern(tooth: string): string {
  const item = `${tooth}(?!\\d)(?:(?=[,/]${tooth}\\b)|${NO_UNIT_AFTER})`;
  return `${item}(?:${LIST_SEPARATOR}${item}){0,51}(?![,/]\\d)`;
}

/** Only a dentist writes a tooth as a bare number, as in "exodontia do 38". */
export function createToothPattern(profession: Profession): string {
  const patterns = [
    `(?<=\\b${TOOTH_WORD}:?${SPACE}${NUMBER_SIGN})${createListPattern("\\d(?:\\.?\\d)?")}`,
    `(?<=#)${createListPattern("\\d\\d")}`,
    createListPattern(PALMER_CODE),
    ENGLISH_NAME,
    PORTUGUESE_NAME,
  ];
  if (profession === "dentist")
    patterns.push(`(?<![$£€]${OPTIONAL_SPACE}|\\d[.,:/])${createListPattern(FDI_NUMBER)}`);
  return patterns.join("|");
}

/** The `texts` that name no tooth. */
export function excludeToothTexts(texts: string[], profession: Profession): string[] {
  const expression = new RegExp(`\\b(?:${createToothPattern(profession)})\\b`);
  return texts.filter((text) => !expression.test(foldCharacters(text)));
}
