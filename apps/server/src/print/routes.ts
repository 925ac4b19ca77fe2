import { idParamsSchema } from "@rubrica/clinical/common";
import { documentSchema } from "@rubrica/clinical/documents";
import { pdfSourceSchema } from "@rubrica/clinical/printouts";
import type { Routes } from "../context";
import { getDocument } from "../documents/queries";
import { sendDownload } from "../files/downloads";
import { binarySchema, holdTransferSlot } from "../files/transfers";
import { acceptUploads, receiveUpload, UPLOAD_ROUTE_OPTIONS } from "../files/uploads";
import {
  assertAcceptsPdf,
  getDocumentPdf,
  getIssuedPrintout,
  storeDocumentPdf,
} from "./documentPdfs";
import { renderPdfSource } from "./renderPrintoutHtml";

export const printRoutes: Routes = async (app, { context }) => {
  acceptUploads(app);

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
      ...UPLOAD_ROUTE_OPTIONS,
      schema: {
        summary: "Store an issued document's PDF, once",
        consumes: ["application/pdf"],
        params: idParamsSchema,
        body: binarySchema,
        response: { 200: documentSchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      assertAcceptsPdf(await request.readAsTenant((tenant) => getDocument(tenant, id)));
      return receiveUpload(context, reply, (upload) =>
        request.runAsTenant((tenant) => storeDocumentPdf(tenant, id, upload)),
      );
    },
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
      await holdTransferSlot(context, reply, pdf.professionalId);
      return sendDownload(context, reply, pdf);
    },
  );
};
