// UTF-8 that was once read as Windows-1252, as in "JoÃ£o", and the replacement character.
const MISREAD_UTF8 = /Ã[\u0080-\u009F¡-¿ƒ‡‰Š•š]|Ã[“”]\p{L}|[ÂÄÅ][¡-¿]|â€|\uFFFD/u;

// Mac OS Roman ("Jo‹o"), code page 850 ("Jos‚") or a non-Latin code page, read as Windows-1252.
const MISREAD_CODE_PAGE = /[A-Za-z][\u0080-\u009F‚ƒ‡ˆ‹]|[a-z][ŽÆ]|[À-ÖØ-öø-ÿ]{4}/;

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
  return hasMisreadUtf8(name) || hasMisreadCodePage(name) || REPLACED_LETTER.test(name);
}
