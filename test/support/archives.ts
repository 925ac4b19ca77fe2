import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import { fromBufferPromise } from "yauzl";
import type { ApiClient } from "./apiClient";

/** Each file's content by its path. */
export type Archive = Map<string, Buffer>;

/** Rejects for a truncated file, a wrong checksum, an unsafe path or a repeated one. */
export async function unzip(content: Buffer): Promise<Archive> {
  const zipFile = await fromBufferPromise(content);
  const archive: Archive = new Map();
  for await (const entry of zipFile.eachEntry()) {
    if (archive.has(entry.fileName)) throw new Error(`Repeated path: ${entry.fileName}`);
    const file = await buffer(await zipFile.openReadStreamPromise(entry));
    if (crc32(file) !== entry.crc32) throw new Error(`Wrong checksum: ${entry.fileName}`);
    archive.set(entry.fileName, file);
  }
  return archive;
}

export async function downloadArchive(client: ApiClient, query = ""): Promise<Archive> {
  return unzip(await client.get<Buffer>(`/me/archive${query}`));
}

export function listPaths(archive: Archive, pattern: RegExp): string[] {
  return [...archive.keys()].filter((path) => pattern.test(path));
}

/** Throws unless exactly one path ends with `pathEnd`. */
export function getFile(archive: Archive, pathEnd: string): Buffer {
  const paths = [...archive.keys()].filter((path) => path.endsWith(pathEnd));
  if (paths.length !== 1) throw new Error(`${paths.length} paths end with ${pathEnd}`);
  return archive.get(paths[0]!)!;
}

export function getText(archive: Archive, pathEnd: string): string {
  return getFile(archive, pathEnd).toString();
}
