import { idParamsSchema, revisionSchema } from "@rubrica/clinical/common";
import {
  createDocumentSchema,
  documentBatchSchema,
  documentSchema,
  duplicateDocumentSchema,
  updateDocumentSchema,
} from "@rubrica/clinical/documents";
import { applyProtocolSchema } from "@rubrica/clinical/protocols";
import { z } from "zod";
import type { Routes } from "../context";
import { applyProtocol } from "./applyProtocol";
import { createDraft, deleteDraft, duplicateDocument, updateDraft } from "./drafts";
import { rewordDocuments } from "./storedReplies";

const deleteQuerySchema = z.object({
  revision: z.coerce.number<number>().pipe(revisionSchema).optional(),
});

export const draftRoutes: Routes = async (app) => {
  const response = { 200: documentSchema };

  app.post(
    "/documents",
    { schema: { summary: "Create a draft", body: createDocumentSchema, response } },
    (request) => request.runAsTenant((tenant) => createDraft(tenant, request.body)),
  );

  app.patch(
    "/documents/:id",
    {
      config: { isSingleTransaction: true },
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

  app.post(
    "/protocols/:id/apply",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Create one draft for each part of a protocol, all or none",
        params: idParamsSchema,
        body: applyProtocolSchema,
        response: { 200: documentBatchSchema },
      },
    },
    (request) =>
      request.runOnceAsTenant(
        (tenant) => applyProtocol(tenant, request.params.id, request.body),
        async (tenant, batch) => ({ documents: await rewordDocuments(tenant, batch.documents) }),
      ),
  );
};
