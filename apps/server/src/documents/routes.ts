import { createPageSchema, idParamsSchema } from "@rubrica/clinical/common";
import {
  batchPreviewQuerySchema,
  batchPreviewSchema,
  cancelDocumentSchema,
  cancellationPreviewSchema,
  documentBatchSchema,
  documentListItemSchema,
  documentListQuerySchema,
  documentPreviewSchema,
  documentSchema,
  issueBatchSchema,
  issueDocumentSchema,
  previewQuerySchema,
} from "@rubrica/clinical/documents";
import { verifySigningCredential } from "../auth/signingCredentials";
import type { Routes } from "../context";
import { previewCancellation } from "../medicines/medicineChanges";
import { cancelDocument } from "./cancel";
import { issueDocuments } from "./issue";
import { listDocuments } from "./listDocuments";
import { previewDocuments } from "./preview";
import { getDocument } from "./queries";
import { sendRoutes } from "./sendRoutes";
import { rewordDocument, rewordDocuments } from "./storedReplies";

export const documentRoutes: Routes = async (app, { context }) => {
  const { publicUrl } = context.settings;
  const response = { 200: documentSchema };
  await app.register(sendRoutes, { context });

  app.get(
    "/documents",
    {
      schema: {
        summary: "List documents, newest first",
        querystring: documentListQuerySchema,
        response: { 200: createPageSchema(documentListItemSchema) },
      },
    },
    (request) => request.readAsTenant((tenant) => listDocuments(tenant, request.query)),
  );

  app.get(
    "/documents/:id",
    {
      schema: { summary: "Read a document with its deliveries", params: idParamsSchema, response },
    },
    (request) => request.readAsTenant((tenant) => getDocument(tenant, request.params.id)),
  );

  app.get(
    "/documents/:id/preview",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Read the printout, alerts and fingerprint to sign",
        params: idParamsSchema,
        querystring: previewQuerySchema,
        response: { 200: documentPreviewSchema },
      },
    },
    async (request) => {
      const ids = [request.params.id, ...(request.query.signedWith ?? [])];
      const [preview] = await request.runAsTenant((tenant) => previewDocuments(tenant, ids));
      return preview;
    },
  );

  app.get(
    "/documents/preview",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Read the previews of several drafts that will be signed together",
        querystring: batchPreviewQuerySchema,
        response: { 200: batchPreviewSchema },
      },
    },
    async (request) => ({
      previews: await request.runAsTenant((tenant) => previewDocuments(tenant, request.query.ids)),
    }),
  );

  app.post(
    "/documents/:id/issue",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Sign and issue a draft",
        params: idParamsSchema,
        body: issueDocumentSchema,
        response,
      },
    },
    async (request) => {
      const { fingerprint, reviewedAlertIds, ...credential } = request.body;
      await verifySigningCredential(request, context, credential);
      const review = { id: request.params.id, fingerprint, reviewedAlertIds };
      const [document] = await request.runOnceAsTenant(
        (tenant) => issueDocuments(tenant, [review], publicUrl),
        rewordDocuments,
      );
      return document;
    },
  );

  app.post(
    "/documents/issue",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Sign and issue several drafts of one patient, all or none",
        body: issueBatchSchema,
        response: { 200: documentBatchSchema },
      },
    },
    async (request) => {
      const { documents: reviews, ...credential } = request.body;
      await verifySigningCredential(request, context, credential);
      return {
        documents: await request.runOnceAsTenant(
          (tenant) => issueDocuments(tenant, reviews, publicUrl),
          rewordDocuments,
        ),
      };
    },
  );

  app.get(
    "/documents/:id/cancellation",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Preview what cancelling a prescription changes",
        params: idParamsSchema,
        response: { 200: cancellationPreviewSchema },
      },
    },
    (request) =>
      request.runAsTenant(async (tenant) =>
        previewCancellation(tenant, await getDocument(tenant, request.params.id)),
      ),
  );

  app.post(
    "/documents/:id/cancel",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Cancel an issued document",
        params: idParamsSchema,
        body: cancelDocumentSchema,
        response,
      },
    },
    (request) =>
      request.runOnceAsTenant(
        (tenant) => cancelDocument(tenant, request.params.id, request.body.reason),
        rewordDocument,
      ),
  );
};
