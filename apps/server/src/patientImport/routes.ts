import { createPageSchema, idParamsSchema } from "@rubrica/clinical/common";
import {
  importUndoResultSchema,
  patientImportQuerySchema,
  patientImportReportSchema,
  patientImportSchema,
  type PatientImportQuery,
  type PatientImportReport,
} from "@rubrica/clinical/patientImport";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../common/errors";
import { hashToken } from "../common/tokens";
import type { Routes, ServerContext } from "../context";
import { acceptUploads, receiveUpload, UPLOAD_ROUTE_OPTIONS, type Upload } from "../files/uploads";
import { getRequestLanguage } from "../http/language";
import { importPatients, previewImport } from "./importPatients";
import { buildImportReport } from "./importReport";
import { listUndoableImports } from "./queries";
import { undoImport } from "./undoImport";
import { readUploadedSheet } from "./uploadedSheet";

async function handleUpload(
  context: ServerContext,
  request: FastifyRequest,
  query: PatientImportQuery,
  upload: Upload,
): Promise<PatientImportReport> {
  const { id, dryRun, dateOrder, columns, addAllergies } = query;
  const sheet = await readUploadedSheet(context, upload, {
    dateOrder,
    columnFields: columns,
    today: await request.runAsTenant(async (tenant) => tenant.today),
    phoneRegion: context.settings.phoneRegion,
  });
  if (sheet.question && !dryRun) {
    throw new ApiError(422, { code: sheet.question.code, message: sheet.question.message });
  }

  // With an `id`, a retry is the same import whatever key it carries.
  const idempotencyKey = id ? undefined : request.headers["idempotency-key"];
  const requestParts = [upload.hash, dateOrder, columns, addAllergies, idempotencyKey];
  const importRequest = {
    id,
    addAllergies,
    rows: sheet.rows,
    requestHash: hashToken(JSON.stringify(requestParts)),
    hasIdempotencyKey: Boolean(idempotencyKey),
  };
  const result = await request.runAsTenant((tenant) =>
    dryRun ? previewImport(tenant, sheet.rows) : importPatients(tenant, importRequest),
  );
  return buildImportReport(sheet, result, { ...query, language: getRequestLanguage(request) });
}

export const patientImportRoutes: Routes = async (app, { context }) => {
  acceptUploads(app);

  app.post(
    "/patients/import",
    {
      ...UPLOAD_ROUTE_OPTIONS,
      schema: {
        summary: "Import patients from a CSV or XLSX file; the body is the file's bytes",
        querystring: patientImportQuerySchema,
        response: { 200: patientImportReportSchema },
      },
    },
    (request, reply) =>
      receiveUpload(context, reply, (upload) =>
        context.capacity.patientImports.runInSlot(upload.professionalId, () =>
          handleUpload(context, request, request.query, upload),
        ),
      ),
  );

  app.get(
    "/patients/imports",
    {
      schema: {
        summary: "List the latest imports that can still be undone",
        response: { 200: createPageSchema(patientImportSchema) },
      },
    },
    (request) => request.runAsTenant(listUndoableImports),
  );

  app.post(
    "/patients/imports/:id/undo",
    {
      schema: {
        summary: "Delete the patients of an import whose records have not changed since",
        params: idParamsSchema,
        response: { 200: importUndoResultSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => undoImport(tenant, request.params.id)),
  );
};
