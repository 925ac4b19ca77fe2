import { idParamsSchema } from "@rubrica/clinical/common";
import {
  deliveryActivitySchema,
  pushTokenSchema,
  sendDocumentSchema,
} from "@rubrica/clinical/deliveries";
import { documentSchema } from "@rubrica/clinical/documents";
import { z } from "zod";
import type { Routes } from "../context";
import { printRoutes } from "../print/routes";
import { getDeliveryActivity, savePushToken } from "./notifications";
import { sendDocument } from "./sendDocument";

export const deliveryRoutes: Routes = async (app, { context }) => {
  await app.register(printRoutes, { context });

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
      const document = await request.runOnceAsTenant((tenant) =>
        sendDocument(tenant, context, request.params.id, request.body.channels),
      );
      context.events.emit("deliveryQueued");
      return document;
    },
  );

  app.get(
    "/deliveries/activity",
    {
      schema: {
        summary: "List the latest event of each recent delivery",
        response: { 200: deliveryActivitySchema },
      },
    },
    (request) => request.runAsTenant(getDeliveryActivity),
  );

  app.put(
    "/me/push-token",
    {
      schema: {
        summary: "Store this session's push token",
        body: pushTokenSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await request.runAsTenant((tenant) => savePushToken(tenant, request.body));
      return reply.status(204).send();
    },
  );
};
