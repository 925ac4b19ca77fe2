// Hebrew, Arabic and the other right-to-left scripts, and the controls that change direction.
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/**
 * Keeps right-to-left `text` from reordering the words and numbers around it. Each line is isolated
 * by itself, because a line break ends an isolate. Other text is returned unchanged.
 */
export function isolateDirection(text: string): string {
  return text.replace(/.+/g, (line) =>
    RIGHT_TO_LEFT_CHARACTER.test(line)
      ? `${FIRST_STRONG_ISOLATE}${line}${POP_DIRECTIONAL_ISOLATE}`
      : line,
  );
}

export function removeDirectionIsolates(text: string): string {
  return text.replaceAll(FIRST_STRONG_ISOLATE, "").replaceAll(POP_DIRECTIONAL_ISOLATE, "");
}
