import { ApiError } from "../common/errors";
import { hashToken } from "../common/tokens";
import type { ImportJob } from "../context";
import { createPool } from "../db/pool";
import { runAsSession, type ScopeContext } from "../db/tenantScope";
import { importPatients, previewImport, type ImportRequest } from "./importPatients";
import { serializeImportReport } from "./importReport";
import { readUploadedSheet } from "./uploadedSheet";

function getRetryKeys({
  query,
  ...job
}: ImportJob): Pick<ImportRequest, "requestHash" | "hasIdempotencyKey"> {
  // With an `id`, a retry is the same import whatever key it carries.
  const key = query.id ? undefined : job.idempotencyKey;
  const parts = [job.upload.hash, query.dateOrder, query.columns, query.addAllergies, key];
  return { requestHash: hashToken(JSON.stringify(parts)), hasIdempotencyKey: Boolean(key) };
}

async function importUpload(context: ScopeContext, job: ImportJob): Promise<Iterable<string>> {
  const { caller, query } = job;
  const sheet = await readUploadedSheet(context, job);
  if (sheet.question && !query.dryRun) {
    throw new ApiError(422, { code: sheet.question.code, message: sheet.question.message });
  }

  const { id, addAllergies } = query;
  const request = { id, addAllergies, rows: sheet.rows, ...getRetryKeys(job) };
  const result = await runAsSession(context, caller, (tenant) =>
    query.dryRun ? previewImport(tenant, sheet.rows) : importPatients(tenant, request),
  );
  return serializeImportReport(sheet, result, { rows: query.rows, language: caller.language });
}

/** Resolves to the pieces of the report's JSON. It blocks its thread for seconds on a large file. */
export async function runImportJob(job: ImportJob): Promise<Iterable<string>> {
  const pool = createPool(job.databaseUrl, { max: 1 });
  try {
    return await importUpload({ pool, clock: { now: () => job.now } }, job);
  } finally {
    await pool.end();
  }
}
