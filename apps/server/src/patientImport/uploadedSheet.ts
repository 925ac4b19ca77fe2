import type { PatientSheet, SheetRefusal } from "@rubrica/clinical/patientImport";
import { ApiError } from "../common/errors";
import type { ImportJob } from "../context";
import { runAsSession, type ScopeContext, type Tenant } from "../db/tenantScope";
import { CHUNK_BYTES, getChunk } from "../files/queries";
import { readPatientSheet } from "./readPatientSheet";

const REFUSAL_STATUS_CODES: Record<SheetRefusal["code"], number> = {
  unsupported_file: 422,
  unreadable_file: 422,
  empty_file: 422,
  too_large: 413,
  too_many_rows: 413,
};

async function readUploadBytes(tenant: Tenant, upload: ImportJob["upload"]): Promise<Buffer> {
  const bytes = Buffer.alloc(upload.byteCount);
  for (let byteOffset = 0; byteOffset < upload.byteCount; byteOffset += CHUNK_BYTES) {
    bytes.set(await getChunk(tenant, upload.id, byteOffset), byteOffset);
  }
  return bytes;
}

/** Throws a 413 or a 422 for a file that cannot be imported at all. */
export async function readUploadedSheet(
  context: ScopeContext,
  { caller, upload, query, phoneRegion }: ImportJob,
): Promise<PatientSheet> {
  const { bytes, today } = await runAsSession(context, caller, async (tenant) => ({
    bytes: await readUploadBytes(tenant, upload),
    today: tenant.today,
  }));
  const options = { dateOrder: query.dateOrder, columnFields: query.columns, today, phoneRegion };
  const { sheet, refusal } = await readPatientSheet(bytes, options);
  if (refusal) throw new ApiError(REFUSAL_STATUS_CODES[refusal.code], refusal);
  return sheet;
}
