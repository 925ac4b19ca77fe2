import { attachmentMediaTypeSchema } from "@rubrica/clinical/attachments";
import { createPageSchema, idParamsSchema, idSchema } from "@rubrica/clinical/common";
import { replySchema, replySummarySchema } from "@rubrica/clinical/replies";
import { z } from "zod";
import type { Routes } from "../context";
import { sendDownload } from "../files/downloads";
import { binarySchema, holdTransferSlot } from "../files/transfers";
import { acceptReply, setUnacceptedStatus, strikeReply } from "./decisions";
import {
  getReply,
  getReplyFileDownload,
  getReplyThumbnail,
  listUnacceptedReplies,
} from "./queries";

const REPLY_SCHEMAS = { params: idParamsSchema, response: { 200: replySchema } };

export const replyRoutes: Routes = async (app, { context }) => {
  const { fileAllowanceMegabytes } = context.settings;

  app.get(
    "/documents/:id/replies",
    {
      schema: {
        summary: "List a letter's new and dismissed replies",
        params: idParamsSchema,
        response: { 200: createPageSchema(replySummarySchema) },
      },
    },
    (request) =>
      request.runAsTenant(async (tenant) => ({
        items: await listUnacceptedReplies(tenant, request.params.id),
        nextCursor: null,
      })),
  );

  app.get(
    "/replies/:id",
    { schema: { ...REPLY_SCHEMAS, summary: "Read a colleague's reply" } },
    (request) => request.runAsTenant((tenant) => getReply(tenant, request.params.id)),
  );

  app.get(
    "/replies/:id/files/:fileId",
    {
      schema: {
        summary: "Download a reply's file, or a photo's thumbnail",
        produces: attachmentMediaTypeSchema.options,
        params: idParamsSchema.extend({ fileId: idSchema }),
        querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      const key = { replyId: request.params.id, fileId: request.params.fileId };
      if (request.query.size === "thumbnail") {
        const thumbnail = await request.runAsTenant((tenant) => getReplyThumbnail(tenant, key));
        return reply.type(thumbnail.mediaType).send(thumbnail.content);
      }

      const download = await request.runAsTenant((tenant) => getReplyFileDownload(tenant, key));
      await holdTransferSlot(context, reply, download.professionalId);
      return sendDownload(context, reply, download);
    },
  );

  app.post(
    "/replies/:id/accept",
    { schema: { ...REPLY_SCHEMAS, summary: "Add a reply and its files to the patient's history" } },
    (request) =>
      request.runAsTenant((tenant) =>
        acceptReply(tenant, request.params.id, fileAllowanceMegabytes),
      ),
  );

  app.post(
    "/replies/:id/dismiss",
    { schema: { ...REPLY_SCHEMAS, summary: "Dismiss a reply, which is deleted 30 days later" } },
    (request) =>
      request.runAsTenant((tenant) => setUnacceptedStatus(tenant, request.params.id, "dismissed")),
  );

  app.post(
    "/replies/:id/restore",
    { schema: { ...REPLY_SCHEMAS, summary: "Make a dismissed reply new again" } },
    (request) =>
      request.runAsTenant((tenant) => setUnacceptedStatus(tenant, request.params.id, "new")),
  );

  app.post(
    "/replies/:id/strike",
    {
      schema: {
        ...REPLY_SCHEMAS,
        summary: "Mark an accepted reply as entered in error, and withdraw its files",
      },
    },
    (request) => request.runAsTenant((tenant) => strikeReply(tenant, request.params.id)),
  );
};
