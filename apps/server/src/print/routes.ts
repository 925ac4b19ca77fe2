import { idParamsSchema, MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { documentSchema } from "@rubrica/clinical/documents";
import { pdfSourceSchema } from "@rubrica/clinical/printouts";
import { z } from "zod";
import type { Routes } from "../context";
import { getDocument } from "../documents/queries";
import { getDocumentPdf, getIssuedPrintout, storeDocumentPdf } from "./documentPdfs";
import { renderPdfSource } from "./renderPrintoutHtml";
import { sendPdf } from "./sendPdf";

const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

export const printRoutes: Routes = async (app) => {
  app.addContentTypeParser("application/pdf", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  app.get(
    "/documents/:id/html",
    {
      schema: {
        summary: "Render an issued document as the HTML from which the app makes its PDF",
        params: idParamsSchema,
        response: { 200: pdfSourceSchema },
      },
    },
    (request) =>
      request.runAsTenant(async (tenant) => {
        const document = await getDocument(tenant, request.params.id);
        return renderPdfSource(tenant, getIssuedPrintout(document));
      }),
  );

  app.put(
    "/documents/:id/pdf",
    {
      bodyLimit: MAX_FILE_BYTES,
      schema: {
        summary: "Store an issued document's PDF, once",
        consumes: ["application/pdf"],
        params: idParamsSchema,
        body: binarySchema,
        response: { 200: documentSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => storeDocumentPdf(tenant, request.params.id, request.body)),
  );

  app.get(
    "/documents/:id/pdf",
    {
      schema: {
        summary: "Download a document's stored PDF",
        produces: ["application/pdf"],
        params: idParamsSchema,
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      const pdf = await request.runAsTenant(async (tenant) =>
        getDocumentPdf(tenant, await getDocument(tenant, request.params.id)),
      );
      return sendPdf(reply, pdf);
    },
  );
};
