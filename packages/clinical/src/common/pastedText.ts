// Word's list bullets: private-use code points of the Symbol and Wingdings fonts.
const FONT_BULLET = /[\uF0B7\uF0A7]/g;
// Its diamond, box, arrow and tick. Anywhere but before a list item, they may be Symbol-font signs.
const LEADING_FONT_BULLET = /^([ \t]*)[\uF076\uF0A8\uF0D8\uF0FC](?=\s)/gm;
const LINE_OR_PAGE_BREAK = /[\v\f\u2028\u2029]/g;
const SPECIAL_HYPHEN = /[\u001E\u2010\u2011]/g;

// Between two digits, an optional hyphen is a range whose hyphen would not be drawn.
const OPTIONAL_HYPHEN_IN_RANGE = /(\d)[\u001F\u00AD](?=\d)/g;
const OPTIONAL_HYPHEN = /[\u001F\u00AD]/g;

// A phone's contact list copies a number inside an invisible left-to-right override.
const COPIED_PHONE_NUMBER = /\u202D([\d\s()+.-]{1,40})\u202C/g;

// Also the direction overrides, which can reverse digits, and the two replacement characters.
const UNPRINTABLE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Co}\u202D\u202E\uFFFC\uFFFD]/gu;

const EXCERPT_RADIUS = 20;

/** Replaces the bullets, breaks and hyphens that a word processor pastes with plain ones. */
export function replacePastedCharacters(text: string): string {
  return text
    .replace(FONT_BULLET, "•")
    .replace(LINE_OR_PAGE_BREAK, "\n")
    .replace(LEADING_FONT_BULLET, "$1•")
    .replace(SPECIAL_HYPHEN, "-")
    .replace(OPTIONAL_HYPHEN_IN_RANGE, "$1-")
    .replace(OPTIONAL_HYPHEN, "")
    .replace(COPIED_PHONE_NUMBER, "$1");
}

/** The text around the first unprintable character, which shows as a box. Null when there is none. */
export function findUnprintableExcerpt(text: string): string | null {
  const index = text.search(UNPRINTABLE_CHARACTER);
  if (index === -1) return null;
  const before = [...text.slice(0, index)];
  const after = [...text.slice(index)];
  const excerpt = [...before.slice(-EXCERPT_RADIUS), ...after.slice(0, EXCERPT_RADIUS)]
    .join("")
    .replace(UNPRINTABLE_CHARACTER, "▯")
    .replace(/\s+/g, " ");
  const prefix = before.length > EXCERPT_RADIUS ? "…" : "";
  const suffix = after.length > EXCERPT_RADIUS ? "…" : "";
  return `${prefix}${excerpt}${suffix}`;
}
