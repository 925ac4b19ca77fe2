import { randomBytes } from "node:crypto";

/** Incompressible content between a PDF's header and its end-of-file marker. */
export function buildPdf(byteCount: number): Buffer {
  const content = randomBytes(byteCount);
  content.write("%PDF-1.4\n");
  content.write("%%EOF\n", byteCount - 6);
  return content;
}
