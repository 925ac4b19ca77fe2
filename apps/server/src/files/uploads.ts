import { createHash } from "node:crypto";
import type { Readable } from "node:stream";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { addHours } from "date-fns/addHours";
import { errorCodes, type FastifyInstance, type FastifyReply } from "fastify";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import type { Tenant } from "../db/tenantScope";
import { CHUNK_BYTES, insertChunk, insertFileRow, type StoredFile } from "./queries";
import { holdTransferSlot, runChunkTransaction } from "./transfers";

const UPLOAD_LIFETIME_HOURS = 1;
const EDGE_BYTES = 1024;

/** A request body in the file store. Its first and last kilobyte serve to check the format. */
export type Upload = Omit<StoredFile, "mediaType"> & {
  firstBytes: Buffer;
  lastBytes: Buffer;
  /** SHA-256 of the whole body. */
  hash: Buffer;
};

/** The options of a route that calls `receiveUpload`. */
export const UPLOAD_ROUTE_OPTIONS = { bodyLimit: MAX_FILE_BYTES, config: { streamsBody: true } };

/** Leaves the body of each route of `app` unread, whatever its declared content type. */
export function acceptUploads(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", (request, _payload, done) => {
    const isTooLarge = Number(request.headers["content-length"]) > MAX_FILE_BYTES;
    done(isTooLarge ? new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE() : null);
  });
}

/** Each chunk is a view of one buffer, and is valid only until the next is requested. */
async function* splitIntoChunks(body: Readable): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(CHUNK_BYTES);
  let chunkLength = 0;
  try {
    for await (const data of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      for (let dataOffset = 0; dataOffset < data.length;) {
        const copiedCount = data.copy(chunk, chunkLength, dataOffset);
        dataOffset += copiedCount;
        chunkLength = (chunkLength + copiedCount) % CHUNK_BYTES;
        if (chunkLength === 0) yield chunk;
      }
    }
  } catch {
    const message = {
      en: "The upload was interrupted. Try again.",
      "pt-BR": "O envio do arquivo foi interrompido. Tente de novo.",
    };
    throw new ApiError(400, { code: "malformed_request", message });
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

async function storeBody(
  context: ServerContext,
  { professionalId, id }: Pick<Upload, "professionalId" | "id">,
  body: Readable,
): Promise<Upload> {
  let byteCount = 0;
  let firstBytes = Buffer.alloc(0);
  let lastBytes = Buffer.alloc(0);
  const hash = createHash("sha256");
  for await (const chunk of splitIntoChunks(body)) {
    if (byteCount + chunk.length > MAX_FILE_BYTES)
      throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    await runChunkTransaction(context, professionalId, (tenant) =>
      insertChunk(tenant, id, byteCount, chunk),
    );
    if (byteCount === 0) firstBytes = Buffer.from(chunk.subarray(0, EDGE_BYTES));
    lastBytes = Buffer.concat([lastBytes, chunk.subarray(-EDGE_BYTES)]).subarray(-EDGE_BYTES);
    hash.update(chunk);
    byteCount += chunk.length;
  }
  return { professionalId, id, byteCount, firstBytes, lastBytes, hash: hash.digest() };
}

/** Deletes an upload, unless `keepUpload` kept it. */
export async function discardUpload(
  context: ServerContext,
  { professionalId, id }: Pick<Upload, "professionalId" | "id">,
): Promise<void> {
  await runChunkTransaction(context, professionalId, ({ db }) =>
    db
      .deleteFrom("files")
      .where("professional_id", "=", professionalId)
      .where("id", "=", id)
      .where("expires_at", "is not", null)
      .execute(),
  );
}

/** Streams `body` into the store. The caller holds a slot, and calls `discardUpload` when done. */
export async function storeUpload(
  context: ServerContext,
  professionalId: string,
  body: Readable,
): Promise<Upload> {
  const id = await runChunkTransaction(context, professionalId, (tenant) =>
    insertFileRow(tenant, {
      media_type: "application/octet-stream",
      byte_count: 0,
      expires_at: addHours(tenant.now, UPLOAD_LIFETIME_HOURS),
    }),
  );
  try {
    return await storeBody(context, { professionalId, id }, body);
  } catch (error) {
    await discardUpload(context, { professionalId, id });
    throw error;
  }
}

/** Streams the request's body into the store, and deletes it unless `handleUpload` keeps it. */
export async function receiveUpload<Result>(
  context: ServerContext,
  reply: FastifyReply,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const professionalId = await reply.request.getProfessionalId();
  await holdTransferSlot(context, reply, professionalId);
  const upload = await storeUpload(context, professionalId, reply.request.raw);
  try {
    return await handleUpload(upload);
  } finally {
    await discardUpload(context, upload);
  }
}

export function isCompletePdf({ firstBytes, lastBytes }: Upload): boolean {
  return firstBytes.toString("latin1", 0, 5) === "%PDF-" && lastBytes.includes("%%EOF");
}

/** Call this in the transaction that stores the reference to `upload.id`. */
export async function keepUpload(tenant: Tenant, upload: Upload, mediaType: string): Promise<void> {
  await tenant.db
    .updateTable("files")
    .set({ media_type: mediaType, byte_count: upload.byteCount, expires_at: null })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", upload.id)
    .execute();
}
