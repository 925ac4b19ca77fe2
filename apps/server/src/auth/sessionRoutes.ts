import { sessionSummarySchema } from "@rubrica/clinical/accounts";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "@rubrica/clinical/common";
import { z } from "zod";
import type { Routes } from "../context";
import { listSessions } from "./listSessions";
import { revokeCurrentSession, revokeSession } from "./sessions";

export const sessionRoutes: Routes = async (app) => {
  app.post(
    "/auth/signout",
    { schema: { summary: "Revoke this token", response: { 204: z.undefined() } } },
    async (request, reply) => {
      await request.runAsTenant(revokeCurrentSession);
      return reply.status(204).send();
    },
  );

  app.get(
    "/me/sessions",
    {
      schema: {
        summary: "List the signed-in phones, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(sessionSummarySchema) },
      },
    },
    (request) => request.runAsTenant((tenant) => listSessions(tenant, request.query)),
  );

  app.delete(
    "/me/sessions/:id",
    {
      schema: {
        summary: "Sign out a phone",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) => revokeSession(tenant, request.params.id));
      return reply.status(204).send();
    },
  );
};
