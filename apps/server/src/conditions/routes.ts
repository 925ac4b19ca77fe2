import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from "@rubrica/clinical/common";
import {
  conditionSchema,
  createConditionSchema,
  updateConditionSchema,
} from "@rubrica/clinical/conditions";
import { z } from "zod";
import type { Routes } from "../context";
import { getConditionPage } from "./queries";
import { createCondition, removeCondition, updateCondition } from "./saveCondition";

const conditionParamsSchema = idParamsSchema.extend({ conditionId: idSchema });

export const conditionRoutes: Routes = async (app) => {
  app.get(
    "/patients/:id/conditions",
    {
      schema: {
        summary: "List a patient's conditions and past procedures, in order of entry",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(conditionSchema) },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => getConditionPage(tenant, request.params.id, request.query)),
  );

  app.post(
    "/patients/:id/conditions",
    {
      schema: {
        summary: "Add a condition or a past procedure",
        params: idParamsSchema,
        body: createConditionSchema,
        response: { 200: conditionSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => createCondition(tenant, request.params.id, request.body)),
  );

  app.patch(
    "/patients/:id/conditions/:conditionId",
    {
      schema: {
        summary: "Edit, resolve or reactivate a condition, or change whether it is private",
        params: conditionParamsSchema,
        body: updateConditionSchema,
        response: { 200: conditionSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        updateCondition(tenant, request.params.id, request.params.conditionId, request.body),
      ),
  );

  app.delete(
    "/patients/:id/conditions/:conditionId",
    {
      schema: {
        summary: "Remove a condition that was entered by mistake",
        params: conditionParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) =>
        removeCondition(tenant, request.params.id, request.params.conditionId),
      );
      return reply.status(204).send();
    },
  );
};
