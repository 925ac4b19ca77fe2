import { idParamsSchema } from "@rubrica/clinical/common";
import { sendDocumentSchema } from "@rubrica/clinical/deliveries";
import {
  documentBatchSchema,
  documentSchema,
  sendBatchSchema,
  sharedLinkSchema,
  shareLinkSchema,
} from "@rubrica/clinical/documents";
import type { Routes } from "../context";
import { sendDocuments } from "./send";
import { revokeSharedLink, shareLink } from "./shareLink";
import { rewordDocument, rewordDocuments } from "./storedReplies";

export const sendRoutes: Routes = async (app, { context }) => {
  app.post(
    "/documents/:id/send",
    {
      schema: {
        summary: "Send or resend a document's link to its patient",
        params: idParamsSchema,
        body: sendDocumentSchema,
        response: { 200: documentSchema },
      },
    },
    async (request) => {
      const batch = { documentIds: [request.params.id], channels: request.body.channels };
      const sentDocument = await request.runOnceAsTenant(async (tenant) => {
        const [document] = await sendDocuments(tenant, context, batch);
        if (!document) throw new Error("Expected sendDocuments to return one document");
        return document;
      }, rewordDocument);
      context.events.emit("deliveryQueued");
      return sentDocument;
    },
  );

  app.post(
    "/documents/send",
    {
      schema: {
        summary: "Send several documents of one patient in one message, all or none",
        body: sendBatchSchema,
        response: { 200: documentBatchSchema },
      },
    },
    async (request) => {
      const documents = await request.runOnceAsTenant(
        (tenant) => sendDocuments(tenant, context, request.body),
        rewordDocuments,
      );
      context.events.emit("deliveryQueued");
      return { documents };
    },
  );

  app.post(
    "/documents/link",
    {
      schema: {
        summary: "Make a link to documents of one patient, with a message to share",
        body: shareLinkSchema,
        response: { 200: sharedLinkSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => shareLink(tenant, context, request.body.documentIds)),
  );

  app.post(
    "/deliveries/:id/revoke",
    {
      schema: {
        summary: "Turn off a shared link, for all of its documents",
        params: idParamsSchema,
        response: { 200: documentBatchSchema },
      },
    },
    async (request) => ({
      documents: await request.runAsTenant((tenant) => revokeSharedLink(tenant, request.params.id)),
    }),
  );
};
