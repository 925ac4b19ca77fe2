import { once } from "node:events";
import { PassThrough } from "node:stream";
import { promisify } from "node:util";
import ZipStream from "zip-stream";

const MAX_PIECE_COUNT = 2000;

type Items<Item> = AsyncIterable<Item> | Item[];

/** `isCompressed` marks content, such as a JPEG, that deflating would not shrink. */
export type ZipEntry = { path: string; chunks: Items<string | Buffer>; isCompressed?: boolean };

/**
 * Returns a function that takes what `zip` has written so far. `zip` must never pause: it writes
 * its whole central directory at once, field by field, and those pieces would queue at 5 KB an entry.
 */
function collectOutput(zip: ZipStream): () => Buffer {
  const blocks: Buffer[] = [];
  const pieces: Buffer[] = [];
  zip.on("data", (piece: Buffer) => {
    pieces.push(piece);
    if (pieces.length === MAX_PIECE_COUNT) blocks.push(Buffer.concat(pieces.splice(0)));
  });
  return () => Buffer.concat([...blocks.splice(0), ...pieces.splice(0)]);
}

/**
 * Reads `entries` and their chunks only as fast as its own are read. An error ends it before the
 * central directory, without which no ZIP file opens.
 */
export async function* generateZip(
  entries: Items<ZipEntry>,
  modifiedAt: Date,
): AsyncGenerator<Buffer> {
  const zip = new ZipStream({ forceLocalTime: true });
  const takeOutput = collectOutput(zip);
  const addEntry = promisify(zip.entry.bind(zip));

  for await (const { path, chunks, isCompressed } of entries) {
    const content = new PassThrough();
    const entryAdded = addEntry(content, { name: path, date: modifiedAt, store: isCompressed });
    for await (const chunk of chunks) {
      if (!content.write(chunk)) await once(content, "drain");
      yield takeOutput();
    }
    content.end();
    await entryAdded;
  }

  zip.finalize();
  await once(zip, "end");
  yield takeOutput();
}
