import { isUtf8 } from "node:buffer";
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

export const PIECE_BYTES = 64 * 1024;

// Some exports end a line with CR CR LF.
const LINE_END = /\r\r\n|\r\n?/g;
// Excel does not show this line, so it has no row number.
const SEPARATOR_LINE = /^"?sep=.?"?[,;\t]*\n/i;

function countTrailingReturns(text: string): number {
  if (text.endsWith("\r\r")) return 2;
  return text.endsWith("\r") ? 1 : 0;
}

/** The file's text in at least one piece, with "\n" for each line end. */
export function* decodeCsv(bytes: Buffer): Generator<string> {
  const decoder = new TextDecoder(
    getBOMEncoding(bytes) ?? (isUtf8(bytes) ? "utf-8" : "windows-1252"),
  );
  // They may begin a line end that the next piece completes.
  let heldReturns = "";
  for (let offset = 0; offset <= bytes.length; offset += PIECE_BYTES) {
    const end = offset + PIECE_BYTES;
    const hasMore = end <= bytes.length;
    const text = heldReturns + decoder.decode(bytes.subarray(offset, end), { stream: hasMore });
    const length = text.length - (hasMore ? countTrailingReturns(text) : 0);
    heldReturns = text.slice(length);
    const piece = text.slice(0, length).replace(LINE_END, "\n");
    yield offset === 0 ? piece.replace(SEPARATOR_LINE, "") : piece;
  }
}
