// UTF-8 that was once read as Windows-1252, as in "JoÃ£o", and the replacement character.
const MISREAD_UTF8 = /Ã[\u0080-\u009F¡-¿ƒ‡‰Š•š]|Ã[“”]\p{L}|[ÂÄÅ][¡-¿]|â€|\uFFFD/u;

// Mac OS Roman ("Jo‹o") or code page 850 ("Jos‚"), read as Windows-1252.
const MISREAD_CODE_PAGE = /[A-Za-z][\u0080-\u009F‚ƒ‡ˆ‹]|[a-z][ŽÆ]/;
// A Cyrillic or Greek code page read as Windows-1252 has only accented letters: "Âåðà".
const MISREAD_ALPHABET = /^[À-ÿ\s-]{4,}$/;

// A program writes "?" for each letter that its encoding lacks.
const REPLACED_LETTER = /\p{L}\?+\p{L}|\?\?/u;

export function hasMisreadCodePage(text: string): boolean {
  return MISREAD_CODE_PAGE.test(text);
}

export function hasMisreadUtf8(text: string): boolean {
  return MISREAD_UTF8.test(text);
}

/** Stricter than the test for other text, as a name has no symbols. */
export function isDamagedName(name: string): boolean {
  const patterns = [MISREAD_UTF8, MISREAD_CODE_PAGE, MISREAD_ALPHABET, REPLACED_LETTER];
  return patterns.some((pattern) => pattern.test(name));
}
