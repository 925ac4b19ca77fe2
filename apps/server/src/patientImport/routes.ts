import { createPageSchema, idParamsSchema } from "@rubrica/clinical/common";
import {
  importUndoResultSchema,
  patientImportQuerySchema,
  patientImportReportSchema,
  patientImportSchema,
} from "@rubrica/clinical/patientImport";
import type { Routes } from "../context";
import { binarySchema } from "../files/transfers";
import { acceptUploads, receiveUpload, UPLOAD_ROUTE_OPTIONS } from "../files/uploads";
import { getSessionCaller } from "../http/authentication";
import { sendJson } from "../http/sendJson";
import { importUpload } from "./importUpload";
import { listUndoableImports } from "./queries";
import { undoImport } from "./undoImport";

export const patientImportRoutes: Routes = async (app, { context }) => {
  acceptUploads(app);

  app.post(
    "/patients/import",
    {
      ...UPLOAD_ROUTE_OPTIONS,
      schema: {
        summary: "Import patients from a CSV or XLSX file",
        consumes: ["application/octet-stream"],
        body: binarySchema,
        querystring: patientImportQuerySchema,
        response: { 200: patientImportReportSchema },
      },
    },
    async (request, reply) => {
      const report = await receiveUpload(context, reply, (upload) =>
        importUpload(context, {
          caller: getSessionCaller(request),
          upload,
          query: request.query,
          idempotencyKey: request.headers["idempotency-key"]?.toString(),
        }),
      );
      return sendJson(reply, report);
    },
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
