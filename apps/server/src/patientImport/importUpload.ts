import type { PatientImportQuery, SheetRefusal } from "@rubrica/clinical/patientImport";
import { ApiError } from "../common/errors";
import { hashToken } from "../common/tokens";
import type { ServerContext } from "../context";
import { runAsSession, type SessionCaller } from "../db/tenantScope";
import { readWholeFile } from "../files/downloads";
import type { Upload } from "../files/uploads";
import { importPatients, previewImport, type ImportRequest } from "./importPatients";
import { serializeImportReport } from "./importReport";
import { createPacer, type Pacer } from "./pacer";
import { readPatientSheet, type PackedSheet } from "./readPatientSheet";

/** Includes the wait for a slot. One more statement then ends before a silent connection's 45 s. */
export const IMPORT_TIMEOUT_MS = 34_000;

const REFUSAL_STATUS_CODES: Record<SheetRefusal["code"], number> = {
  unsupported_file: 422,
  unreadable_file: 422,
  empty_file: 422,
  too_large: 413,
  too_many_rows: 413,
};

type ImportJob = {
  caller: SessionCaller;
  upload: Upload;
  query: PatientImportQuery;
  idempotencyKey: string | undefined;
};

function getRetryKeys({
  query,
  ...job
}: ImportJob): Pick<ImportRequest, "requestHash" | "hasIdempotencyKey"> {
  // With an `id`, a retry is the same import whatever key it carries.
  const key = query.id ? undefined : job.idempotencyKey;
  const parts = [job.upload.hash, query.dateOrder, query.columns, query.addAllergies, key];
  return { requestHash: hashToken(JSON.stringify(parts)), hasIdempotencyKey: Boolean(key) };
}

/** Throws a 413 or a 422 for a file that cannot be imported at all. */
async function readUploadedSheet(
  context: ServerContext,
  { caller, upload, query }: ImportJob,
  pacer: Pacer,
): Promise<PackedSheet> {
  const options = {
    dateOrder: query.dateOrder,
    columnFields: query.columns,
    today: await runAsSession(context, caller, async (tenant) => tenant.today),
    phoneRegion: context.settings.phoneRegion,
  };
  const bytes = await readWholeFile(context, upload);
  const { sheet, refusal } = await readPatientSheet(bytes, options, pacer);
  if (refusal) throw new ApiError(REFUSAL_STATUS_CODES[refusal.code], refusal);
  return sheet;
}

async function runImportJob(context: ServerContext, job: ImportJob, pacer: Pacer): Promise<Buffer> {
  const { caller, query } = job;
  const sheet = await readUploadedSheet(context, job, pacer);
  if (sheet.question && !query.dryRun) {
    throw new ApiError(422, { code: sheet.question.code, message: sheet.question.message });
  }

  const { id, addAllergies } = query;
  const request = { id, addAllergies, rows: sheet.rows, pacer, ...getRetryKeys(job) };
  const result = await runAsSession(context, caller, (tenant) =>
    query.dryRun ? previewImport(tenant, request) : importPatients(tenant, request),
  );
  return serializeImportReport(sheet, result, { rows: query.rows, language: caller.language });
}

/** Waits for the server's one slot for large jobs, and resolves to the report's JSON. */
export function importUpload(context: ServerContext, job: ImportJob): Promise<Buffer> {
  const pacer = createPacer(IMPORT_TIMEOUT_MS);
  return context.capacity.largeJobs.runInSlot(job.upload.professionalId, () =>
    runImportJob(context, job, pacer),
  );
}
