import { Readable } from "node:stream";
import { idParamsSchema } from "@rubrica/clinical/common";
import { pdfSourceSchema } from "@rubrica/clinical/printouts";
import {
  exportQuerySchema,
  FHIR_JSON_TYPE,
  FHIR_NDJSON_TYPE,
  fhirQuerySchema,
} from "@rubrica/clinical/recordExport";
import { z } from "zod";
import type { Routes } from "../context";
import { getRequestLanguage } from "../http/language";
import { getPatient } from "../patients/queries";
import { startExport } from "./exportQueue";
import { openAccountBundles, openPatientBundle } from "./fhirStreams";
import { getHistoryPdfSource } from "./historyPdf";

/** In byte mode the stream reads ahead by bytes, not by 16 chunks of any size. */
function toByteStream(chunks: AsyncIterable<string>): Readable {
  return Readable.from(chunks, { objectMode: false });
}

export const recordExportRoutes: Routes = async (app, { context }) => {
  const { publicUrl } = context.settings;

  app.get(
    "/patients/:id/export",
    {
      schema: {
        summary: "Render a period of a patient's history, for the app to print as a PDF",
        params: idParamsSchema,
        querystring: exportQuerySchema,
        response: { 200: pdfSourceSchema },
      },
    },
    async (request, reply) => {
      const session = await startExport(context, reply);
      return session.runAsTenant((tenant) =>
        getHistoryPdfSource(tenant, request.params.id, request.query),
      );
    },
  );

  app.get(
    "/patients/:id/fhir",
    {
      // Fastify would answer HEAD by reading the whole stream.
      exposeHeadRoute: false,
      schema: {
        summary: "Export a patient's whole record as a FHIR R4 Bundle",
        params: idParamsSchema,
        querystring: fhirQuerySchema,
        produces: [FHIR_JSON_TYPE],
        response: { 200: z.unknown() },
      },
    },
    async (request, reply) => {
      const session = await startExport(context, reply);
      const language = request.query.language ?? getRequestLanguage(request);
      const patient = await session.runAsTenant((tenant) => getPatient(tenant, request.params.id));
      const chunks = await openPatientBundle({ session, publicUrl, language }, patient.id);
      return reply.type(`${FHIR_JSON_TYPE}; charset=utf-8`).send(toByteStream(chunks));
    },
  );

  app.get(
    "/me/export",
    {
      exposeHeadRoute: false,
      schema: {
        summary: "Export every patient's record, as one FHIR R4 Bundle on each line",
        querystring: fhirQuerySchema,
        produces: [FHIR_NDJSON_TYPE],
        response: { 200: z.unknown() },
      },
    },
    async (request, reply) => {
      const session = await startExport(context, reply);
      const language = request.query.language ?? getRequestLanguage(request);
      const chunks = await openAccountBundles({ session, publicUrl, language });
      return reply.type(`${FHIR_NDJSON_TYPE}; charset=utf-8`).send(toByteStream(chunks));
    },
  );
};
