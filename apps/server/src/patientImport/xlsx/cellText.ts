import { createTooMuchContentError } from "@rubrica/clinical/patientSheets";

/** Far above Excel's 32,767 characters. */
const MAX_TEXT_LENGTH = 1024 * 1024;
// How XLSX writes a character that XML cannot hold: "_x000D_".
const ESCAPED_CHARACTER = /_x([\dA-Fa-f]{4})_/g;
const LINE_END = /\r\n?/g;

/** Gathers the text of one cell or shared string from the events inside it. */
export type TextCollector = {
  onOpenTag(name: string): void;
  onCloseTag(name: string): void;
  onText(text: string): void;
  /** Also starts the next text. */
  takeText(): string;
};

function unescapeText(text: string): string {
  if (!text.includes("_x") && !text.includes("\r")) return text;
  return text
    .replace(ESCAPED_CHARACTER, (_match, code: string) => String.fromCharCode(Number(`0x${code}`)))
    .replace(LINE_END, "\n");
}

/** Joins the runs of rich text. A formula and a phonetic reading are not part of the text. */
export function createTextCollector(): TextCollector {
  let collectedText = "";
  let isInText = false;
  let isInPhoneticRun = false;
  let isInValue = false;
  let value = "";
  return {
    onOpenTag(name) {
      if (name === "rPh") isInPhoneticRun = true;
      isInText = name === "t" && !isInPhoneticRun;
      isInValue = name === "v";
    },
    onCloseTag(name) {
      if (name === "rPh") isInPhoneticRun = false;
      isInText = false;
      isInValue = false;
    },
    onText(text) {
      if (isInText) collectedText += text;
      if (isInValue) value += text;
      if (collectedText.length + value.length > MAX_TEXT_LENGTH) throw createTooMuchContentError();
    },
    takeText() {
      const text = unescapeText(collectedText || value);
      collectedText = "";
      value = "";
      return text;
    },
  };
}
