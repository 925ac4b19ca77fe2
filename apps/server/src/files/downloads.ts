import { Readable } from "node:stream";
import type { FastifyReply } from "fastify";
import type { ServerContext } from "../context";
import { getChunk, type StoredFile } from "./queries";
import { runChunkTransaction } from "./transfers";

type FileLocation = Omit<StoredFile, "mediaType">;

export type Download = StoredFile & { fileName: string };

export async function* generateChunks(
  context: ServerContext,
  { professionalId, id, byteCount }: FileLocation,
): AsyncGenerator<Buffer> {
  let byteOffset = 0;
  while (byteOffset < byteCount) {
    const chunk = await runChunkTransaction(context, professionalId, (tenant) =>
      getChunk(tenant, id, byteOffset),
    );
    byteOffset += chunk.length;
    yield chunk;
  }
}

/** For a decoder that cannot stream. The caller limits how many files are in memory at once. */
export async function readWholeFile(context: ServerContext, file: FileLocation): Promise<Buffer> {
  const content = Buffer.alloc(file.byteCount);
  let byteOffset = 0;
  for await (const chunk of generateChunks(context, file)) {
    byteOffset += chunk.copy(content, byteOffset);
  }
  return content;
}

/** Streams at the client's pace. The caller has authorised it and holds a transfer slot. */
export function sendDownload(
  context: ServerContext,
  reply: FastifyReply,
  download: Download,
): FastifyReply {
  // Fastify would answer HEAD by reading the whole stream.
  const chunks = reply.request.method === "HEAD" ? [] : generateChunks(context, download);
  return reply
    .type(download.mediaType)
    .header("content-length", download.byteCount)
    .header("content-disposition", `attachment; filename="${download.fileName}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}
