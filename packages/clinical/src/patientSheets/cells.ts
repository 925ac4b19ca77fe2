import { toPlaceholderKey } from "../common";

/** A `Date` is a workbook's date cell, in UTC. Any other value is its text. */
export type Cell = string | Date;

/** A cell that holds a value, with its column's heading. */
export type HeadedText = { heading: string; text: string };

const MAX_EXCERPT_LENGTH = 40;

// MS-DOS programs end a file with U+001A.
const EDGE_CHARACTER = /[\s\0\x1A\u200B\u200E\u200F\u2060]/;
// Exports write ="0123" or '0123 to stop Excel from reading a number.
const PROTECTED_NUMBER = /^(?:="([+(\d][\d\s()./-]*)"|'([+(\d][\d\s()./-]*))$/;

const EMPTY_VALUE = /^(?:[\s\p{Pd}−_.,;:/()?*`]*|NULL|NaN|\\N|#?[nN]\/[aAdD])$/u;
const YES_VALUE_KEY = /^(?:sim|s|yes|y|true|verdadeiro|x|1)$/;

const FORMULA_ERROR = /^#(?:#{2,}|(?:REF|VALUE|VALOR|DIV\/0|N[UÚ]M|NULL|NULO)!|N[AO]ME\?)$/;
const SCIENTIFIC_NOTATION = /^[+-]?\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
// What 1.19877E+10 becomes when it is saved as a number again, and a number beyond 15 digits.
const ROUNDED_NUMBER = /^(?:\d{6}0{5,}|\d{15}0+)$/;

function trimCellText(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && EDGE_CHARACTER.test(text.charAt(start))) start += 1;
  while (end > start && EDGE_CHARACTER.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Trimmed. A date cell gives `YYYY-MM-DD`, and a cell beyond the row's end gives "". */
export function getCellText(cell: Cell | undefined): string {
  // `toJSON` is null for a number that is too large to be a date.
  if (cell instanceof Date) return (cell.toJSON() ?? "###").slice(0, 10);
  return trimCellText(cell ?? "").replace(PROTECTED_NUMBER, "$1$2");
}

/** True for no text, and for a mark such as "-", "__/__/____" or "N/A". */
export function isBlankCell(cell: Cell | undefined): boolean {
  if (cell instanceof Date) return false;
  return cell === "" || EMPTY_VALUE.test(getCellText(cell));
}

export function isYesValue(text: string): boolean {
  return YES_VALUE_KEY.test(toPlaceholderKey(text));
}

export function isFormulaError(text: string): boolean {
  return FORMULA_ERROR.test(text);
}

/** True when a spreadsheet has replaced the last digits of a long number. */
export function isRoundedNumber(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text) || ROUNDED_NUMBER.test(text);
}

/** "11987654321.0" is how some exports write an integer. */
export function removeZeroDecimals(text: string): string {
  return text.replace(/^(\d{4,8}|\d{10,})[.,]00?$|^(\d{9})[.,]0$/, "$1$2");
}

/** One short line of `text`, for a message or a sample. */
export function toExcerpt(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  const line = text.slice(0, maxLength * 4).replace(/[\s\p{Cc}\p{Cs}]+/gu, " ");
  const characters = [...line];
  if (characters.length <= maxLength) return line;
  return `${characters.slice(0, maxLength).join("")}…`;
}
