import { createPageSchema, idParamsSchema, pageQuerySchema } from "@rubrica/clinical/common";
import {
  createProtocolSchema,
  protocolSchema,
  updateProtocolSchema,
} from "@rubrica/clinical/protocols";
import { z } from "zod";
import type { Routes } from "../context";
import {
  createProtocol,
  deleteProtocol,
  getProtocol,
  listProtocols,
  updateProtocol,
} from "./queries";

export const protocolRoutes: Routes = async (app) => {
  const response = { 200: protocolSchema };

  app.get(
    "/protocols",
    {
      schema: {
        summary: "List protocols by name",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(protocolSchema) },
      },
    },
    (request) => request.runAsTenant((tenant) => listProtocols(tenant, request.query)),
  );

  app.post(
    "/protocols",
    { schema: { summary: "Create a protocol", body: createProtocolSchema, response } },
    (request) => request.runAsTenant((tenant) => createProtocol(tenant, request.body)),
  );

  app.get(
    "/protocols/:id",
    { schema: { summary: "Read a protocol", params: idParamsSchema, response } },
    (request) => request.runAsTenant((tenant) => getProtocol(tenant, request.params.id)),
  );

  app.patch(
    "/protocols/:id",
    {
      schema: {
        summary: "Change a protocol",
        params: idParamsSchema,
        body: updateProtocolSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) => updateProtocol(tenant, request.params.id, request.body)),
  );

  app.delete(
    "/protocols/:id",
    {
      schema: {
        summary: "Delete a protocol",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) => deleteProtocol(tenant, request.params.id));
      return reply.status(204).send();
    },
  );
};
