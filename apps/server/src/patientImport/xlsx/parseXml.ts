import { createTooMuchContentError } from "@rubrica/clinical/patientSheets";
import { Parser } from "saxen";
import type { Pacer } from "../pacer";

/** The parser buffers a tag or a text until it ends, and keeps a stack of the open tags. */
const MAX_TOKEN_LENGTH = 1024 * 1024;
const MAX_DEPTH = 100;

const ENTITY = /&(?:#(\d+|x[\da-f]+)|(amp|lt|gt|quot|apos));/gi;
const NAMED_ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };

export type XmlAttributes = Partial<Record<string, string>>;

/** Tag names have no namespace prefix. Texts are decoded, and attribute values are not. */
export type XmlHandlers = {
  onOpenTag?(name: string, getAttributes: () => XmlAttributes): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
  /** True ends the parsing early. */
  isDone?(): boolean;
};

/** saxen's own decoder corrupts a character above U+FFFF. */
export function decodeEntities(text = ""): string {
  if (!text.includes("&")) return text;
  return text.replace(ENTITY, (entity, code: string | undefined, name: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (NAMED_ENTITIES[name] ?? entity),
  );
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

export async function parseXml(
  pieces: AsyncIterable<string>,
  { onOpenTag, onCloseTag, onText, isDone }: XmlHandlers,
  pacer: Pacer,
): Promise<void> {
  let depth = 0;
  let lengthSinceTag = 0;
  const parser = new Parser()
    .on("openTag", (name, getAttributes) => {
      depth += 1;
      lengthSinceTag = 0;
      if (depth > MAX_DEPTH) throw createTooMuchContentError();
      onOpenTag?.(removePrefix(name), getAttributes);
    })
    .on("closeTag", (name) => {
      depth -= 1;
      onCloseTag?.(removePrefix(name));
    })
    .on("text", (text) => onText?.(decodeEntities(text)))
    .on("cdata", (text) => onText?.(text));

  for await (const xml of pieces) {
    lengthSinceTag += xml.length;
    if (lengthSinceTag > MAX_TOKEN_LENGTH) throw createTooMuchContentError();
    parser.write(xml);
    if (isDone?.()) return;
    await pacer.pause();
  }
  parser.end();
}
