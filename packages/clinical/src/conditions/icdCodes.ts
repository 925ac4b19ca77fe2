const ICD_LABEL = /^(?:CID|ICD)(?:[\s-]*10)?[\s:-]*/;
/** National editions add up to three characters to the subcategory's digit. */
const ICD_CODE = /^([A-Z])[\s-]?(\d\d)[\s.,-]*(\d[A-Z\d]{0,3})?\.?$/;
/** The Portuguese "a" of a range of teeth or a duration: "14 a 16" and "a 16 anos" are not A16. */
const PREPOSITION_BEFORE_NUMBER = /(?<=\b[1-8][1-8] )a |\ba (?=\d+ (?:anos|meses|semanas|dias))/gi;

/** Reads one ICD-10 code, such as `i10`, `E119`, `e11,9` or `CID E11.9`. Null for other text. */
export function parseIcdCode(text: string): string | null {
  const match = ICD_CODE.exec(text.trim().toUpperCase().replace(ICD_LABEL, ""));
  if (!match) return null;
  const [, letter, category, subcategory] = match;
  return subcategory ? `${letter}${category}.${subcategory}` : `${letter}${category}`;
}

/** The codes within other text, such as "B24 em TARV". */
export function listIcdCodes(text: string): string[] {
  const codeText = text.replace(PREPOSITION_BEFORE_NUMBER, "");
  const matches = codeText.match(/(?<![\p{L}\d])[A-Z][ -]?\d\d(?:[.,]?\d)?(?![\p{L}\d])/giu) ?? [];
  return matches.flatMap((match) => parseIcdCode(match) ?? []);
}

/** Splits a list that is being typed, such as "J11.1, hipert", after its last finished code. */
export function splitIcdCodeList(text: string): { finishedText: string; lastText: string } {
  const finishedText = /^\s*(?:[A-Z]\d\d(?:\.?\d[A-Z\d]*)?[\s,;/+]+)*/i.exec(text)?.[0] ?? "";
  return { finishedText, lastText: text.slice(finishedText.length) };
}

/** "E11,9" is one code, and "I10,E11" two. */
export function replaceIcdCommas(text: string): string {
  return text.replace(/\b([A-Z]\d\d),(?=\d\b)/gi, "$1.");
}

/** Prints "e119, i10" as "E11.9, I10". Text with any other word stays as typed: "b12 deficiency". */
export function formatIcdCodeList(text: string): string {
  const listText = replaceIcdCommas(text);
  if (splitIcdCodeList(`${listText} `).lastText) return text;
  return listText.replace(/[A-Z\d.]+/gi, (code) => parseIcdCode(code) ?? code);
}
