import { attachmentMediaTypeSchema, attachmentQuerySchema } from "@rubrica/clinical/attachments";
import { idParamsSchema, idSchema } from "@rubrica/clinical/common";
import { attachmentEntrySchema } from "@rubrica/clinical/history";
import { z } from "zod";
import type { Routes } from "../context";
import { sendDownload } from "../files/downloads";
import { binarySchema, holdTransferSlot } from "../files/transfers";
import { acceptUploads, receiveUpload, UPLOAD_ROUTE_OPTIONS } from "../files/uploads";
import { prepareContent } from "./content";
import {
  getAttachmentDownload,
  getThumbnail,
  withdrawAttachment,
  type AttachmentKey,
} from "./queries";
import {
  storeAttachment,
  validateAttachmentRequest,
  type AttachmentRequest,
} from "./storeAttachment";

const ATTACHMENT_URL = "/patients/:id/attachments/:attachmentId";

const paramsSchema = idParamsSchema.extend({ attachmentId: idSchema });

function toAttachmentKey({ id, attachmentId }: z.output<typeof paramsSchema>): AttachmentKey {
  return { patientId: id, id: attachmentId };
}

export const attachmentRoutes: Routes = async (app, { context }) => {
  const { fileAllowanceMegabytes } = context.settings;
  acceptUploads(app);

  app.put(
    ATTACHMENT_URL,
    {
      ...UPLOAD_ROUTE_OPTIONS,
      schema: {
        summary: "Add a photo or a PDF to a patient's history",
        description: "The request body is a JPEG, PNG, WebP or PDF file.",
        consumes: ["application/octet-stream"],
        params: paramsSchema,
        querystring: attachmentQuerySchema,
        body: binarySchema,
        response: { 200: attachmentEntrySchema },
      },
    },
    async (request, reply) => {
      const getAttachment = (): AttachmentRequest => ({
        ...toAttachmentKey(request.params),
        ...request.query,
      });
      await request.runAsTenant((tenant) => validateAttachmentRequest(tenant, getAttachment()));
      return receiveUpload(context, reply, async (upload) => {
        const content = await prepareContent(context, upload);
        return request.runAsTenant((tenant) =>
          storeAttachment(tenant, getAttachment(), { upload, content }, fileAllowanceMegabytes),
        );
      });
    },
  );

  app.get(
    ATTACHMENT_URL,
    {
      schema: {
        summary: "Download a patient's file, or a photo's thumbnail",
        produces: attachmentMediaTypeSchema.options,
        params: paramsSchema,
        querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      if (request.query.size === "thumbnail") {
        // One chunk, sent without a transfer slot, so that a screen of them delays no upload.
        const { mediaType, content } = await request.runAsTenant((tenant) =>
          getThumbnail(tenant, toAttachmentKey(request.params)),
        );
        return reply.type(mediaType).send(content);
      }

      const download = await request.runAsTenant((tenant) =>
        getAttachmentDownload(tenant, toAttachmentKey(request.params)),
      );
      await holdTransferSlot(context, reply, download.professionalId);
      return sendDownload(context, reply, download);
    },
  );

  app.delete(
    ATTACHMENT_URL,
    {
      schema: {
        summary: "Withdraw a file, which deletes it and its history entry",
        params: paramsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) =>
        withdrawAttachment(tenant, toAttachmentKey(request.params)),
      );
      return reply.status(204).send();
    },
  );
};
