import type { PatientSheet, SheetOptions, SheetRefusal } from "@rubrica/clinical/patientImport";
import { ApiError } from "../common/errors";
import type { ServerContext } from "../context";
import { CHUNK_BYTES, getChunk } from "../files/queries";
import { runChunkTransaction } from "../files/transfers";
import type { Upload } from "../files/uploads";

const REFUSAL_STATUS_CODES: Record<SheetRefusal["code"], number> = {
  unsupported_file: 422,
  unreadable_file: 422,
  empty_file: 422,
  too_large: 413,
  too_many_rows: 413,
};

async function readUploadBytes(context: ServerContext, upload: Upload): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(upload.byteCount);
  for (let byteOffset = 0; byteOffset < upload.byteCount; byteOffset += CHUNK_BYTES) {
    const chunk = await runChunkTransaction(context, upload.professionalId, (tenant) =>
      getChunk(tenant, upload.id, byteOffset),
    );
    bytes.set(chunk, byteOffset);
  }
  return bytes.buffer;
}

/** Throws a 413 or a 422 for a file that cannot be imported at all. */
export async function readUploadedSheet(
  context: ServerContext,
  upload: Upload,
  options: SheetOptions,
): Promise<PatientSheet> {
  const result = await context.readSheet(await readUploadBytes(context, upload), options);
  if (result.refusal) throw new ApiError(REFUSAL_STATUS_CODES[result.refusal.code], result.refusal);
  return result.sheet;
}
