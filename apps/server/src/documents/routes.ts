import { createPageSchema, idParamsSchema, revisionSchema } from "@rubrica/clinical/common";
import {
  batchPreviewQuerySchema,
  batchPreviewSchema,
  cancelDocumentSchema,
  createDocumentSchema,
  documentBatchSchema,
  documentListItemSchema,
  documentListQuerySchema,
  documentPreviewSchema,
  documentSchema,
  duplicateDocumentSchema,
  issueBatchSchema,
  issueDocumentSchema,
  previewQuerySchema,
  updateDocumentSchema,
} from "@rubrica/clinical/documents";
import { z } from "zod";
import { verifySigningCredential } from "../auth/signingCredentials";
import type { Routes } from "../context";
import { cancelDocument } from "./cancel";
import { createDraft, deleteDraft, duplicateDocument, updateDraft } from "./drafts";
import { issueDocuments } from "./issue";
import { listDocuments } from "./listDocuments";
import { previewDocuments } from "./preview";
import { getDocument } from "./queries";

const deleteQuerySchema = z.object({
  revision: z.coerce.number<number>().pipe(revisionSchema).optional(),
});

export const documentRoutes: Routes = async (app, { context }) => {
  const { publicUrl } = context.settings;
  const response = { 200: documentSchema };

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

  app.post(
    "/documents",
    { schema: { summary: "Create a draft", body: createDocumentSchema, response } },
    (request) => request.runAsTenant((tenant) => createDraft(tenant, request.body)),
  );

  app.get(
    "/documents/:id",
    {
      schema: { summary: "Read a document with its deliveries", params: idParamsSchema, response },
    },
    (request) => request.readAsTenant((tenant) => getDocument(tenant, request.params.id)),
  );

  app.patch(
    "/documents/:id",
    {
      schema: {
        summary: "Change a draft",
        params: idParamsSchema,
        body: updateDocumentSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) => updateDraft(tenant, request.params.id, request.body)),
  );

  app.delete(
    "/documents/:id",
    {
      schema: {
        summary: "Discard a draft",
        params: idParamsSchema,
        querystring: deleteQuerySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) =>
        deleteDraft(tenant, request.params.id, request.query.revision),
      );
      return reply.status(204).send();
    },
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
      const [document] = await request.runOnceAsTenant((tenant) =>
        issueDocuments(tenant, [review], publicUrl),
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
        documents: await request.runOnceAsTenant((tenant) =>
          issueDocuments(tenant, reviews, publicUrl),
        ),
      };
    },
  );

  app.post(
    "/documents/:id/cancel",
    {
      schema: {
        summary: "Cancel an issued document",
        params: idParamsSchema,
        body: cancelDocumentSchema,
        response,
      },
    },
    (request) =>
      request.runOnceAsTenant((tenant) =>
        cancelDocument(tenant, request.params.id, request.body.reason),
      ),
  );

  app.post(
    "/documents/:id/duplicate",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Copy a document into a new draft",
        params: idParamsSchema,
        body: duplicateDocumentSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        duplicateDocument(tenant, request.params.id, request.body.id),
      ),
  );
};
