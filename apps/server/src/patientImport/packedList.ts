import { constants, deflateRawSync, inflateRawSync } from "node:zlib";

/** In characters of JSON. A block's items are garbage before the collector would promote them. */
const BLOCK_LENGTH = 32 * 1024;

/** Append-only. Each iteration gives new copies of the items, as `JSON.parse` returns them. */
export type PackedList<Item> = Iterable<Item> & {
  /** Returns the new length. */
  push(item: Item): number;
};

function parseBlock<Item>(json: string): Item[] {
  return JSON.parse(`[${json}]`) as Item[];
}

/** Keeps its items as compressed JSON, in about a twentieth of the memory of their objects. */
export function createPackedList<Item>(): PackedList<Item> {
  const blocks: Uint8Array[] = [];
  let openBlock = "";
  let itemCount = 0;

  return {
    push(item) {
      openBlock += (openBlock && ",") + JSON.stringify(item);
      if (openBlock.length >= BLOCK_LENGTH) {
        // The copy lets go of zlib's larger output buffer.
        blocks.push(new Uint8Array(deflateRawSync(openBlock, { level: constants.Z_BEST_SPEED })));
        openBlock = "";
      }
      itemCount += 1;
      return itemCount;
    },
    *[Symbol.iterator]() {
      for (const block of blocks) yield* parseBlock<Item>(inflateRawSync(block).toString());
      yield* parseBlock<Item>(openBlock);
    },
  };
}
