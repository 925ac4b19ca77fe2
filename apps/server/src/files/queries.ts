import { randomUUID } from "node:crypto";
import type { Insertable } from "kysely";
import type { FileTables } from "../db/tables/files";
import type { Tenant } from "../db/tenantScope";

export const CHUNK_BYTES = 128 * 1024;

export type StoredFile = {
  professionalId: string;
  id: string;
  mediaType: string;
  byteCount: number;
};

export type FileContent = { mediaType: string; content: Buffer };

type FileColumns = Omit<Insertable<FileTables["files"]>, "professional_id" | "id">;

/** Returns the new file's id. */
export async function insertFileRow(tenant: Tenant, columns: FileColumns): Promise<string> {
  const id = randomUUID();
  await tenant.db
    .insertInto("files")
    .values({ professional_id: tenant.professionalId, id, ...columns })
    .execute();
  return id;
}

export async function insertChunk(
  tenant: Tenant,
  fileId: string,
  byteOffset: number,
  content: Buffer,
): Promise<void> {
  await tenant.db
    .insertInto("file_chunks")
    .values({
      professional_id: tenant.professionalId,
      file_id: fileId,
      byte_offset: byteOffset,
      content,
    })
    .execute();
}

export async function getChunk(
  tenant: Tenant,
  fileId: string,
  byteOffset: number,
): Promise<Buffer> {
  const { content } = await tenant.db
    .selectFrom("file_chunks")
    .select("content")
    .where("professional_id", "=", tenant.professionalId)
    .where("file_id", "=", fileId)
    .where("byte_offset", "=", byteOffset)
    .executeTakeFirstOrThrow();
  return content;
}

/** For a file that the server made in memory, such as a scaled image. Returns its id. */
export async function insertSmallFile(
  tenant: Tenant,
  { mediaType, content }: FileContent,
): Promise<string> {
  const id = await insertFileRow(tenant, { media_type: mediaType, byte_count: content.length });
  for (let byteOffset = 0; byteOffset < content.length; byteOffset += CHUNK_BYTES) {
    await insertChunk(
      tenant,
      id,
      byteOffset,
      content.subarray(byteOffset, byteOffset + CHUNK_BYTES),
    );
  }
  return id;
}

/** Reads a whole file in one query. Null unless it exists and has one of `mediaTypes`. */
export async function findSmallFile(
  tenant: Tenant,
  id: string,
  mediaTypes: string[],
): Promise<FileContent | null> {
  const chunks = await tenant.db
    .selectFrom("files")
    .innerJoin("file_chunks", "file_id", "id")
    .select(["media_type", "content"])
    .where("files.professional_id", "=", tenant.professionalId)
    .where("file_chunks.professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .where("media_type", "in", mediaTypes)
    .orderBy("byte_offset")
    .execute();
  if (!chunks[0]) return null;
  const content = Buffer.concat(chunks.map((chunk) => chunk.content));
  return { mediaType: chunks[0].media_type, content };
}
