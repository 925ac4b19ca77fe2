import { createPageSchema, idParamsSchema, pageQuerySchema } from "@rubrica/clinical/common";
import {
  createTemplateSchema,
  templateSchema,
  updateTemplateSchema,
} from "@rubrica/clinical/templates";
import { z } from "zod";
import type { Routes } from "../context";
import {
  createTemplate,
  deleteTemplate,
  getTemplate,
  listTemplates,
  updateTemplate,
} from "./queries";

export const templateRoutes: Routes = async (app) => {
  const response = { 200: templateSchema };

  app.get(
    "/templates",
    {
      schema: {
        summary: "List templates by name",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(templateSchema) },
      },
    },
    (request) => request.runAsTenant((tenant) => listTemplates(tenant, request.query)),
  );

  app.post(
    "/templates",
    { schema: { summary: "Create a template", body: createTemplateSchema, response } },
    (request) => request.runAsTenant((tenant) => createTemplate(tenant, request.body)),
  );

  app.get(
    "/templates/:id",
    { schema: { summary: "Read a template", params: idParamsSchema, response } },
    (request) => request.runAsTenant((tenant) => getTemplate(tenant, request.params.id)),
  );

  app.patch(
    "/templates/:id",
    {
      schema: {
        summary: "Change a template",
        params: idParamsSchema,
        body: updateTemplateSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) => updateTemplate(tenant, request.params.id, request.body)),
  );

  app.delete(
    "/templates/:id",
    {
      schema: {
        summary: "Delete a template",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) => deleteTemplate(tenant, request.params.id));
      return reply.status(204).send();
    },
  );
};
