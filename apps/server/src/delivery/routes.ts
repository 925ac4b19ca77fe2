import { deliveryActivitySchema, pushTokenSchema } from "@rubrica/clinical/deliveries";
import { z } from "zod";
import type { Routes } from "../context";
import { getDeliveryActivity, savePushToken } from "./notifications";

export const deliveryRoutes: Routes = async (app) => {
  app.get(
    "/deliveries/activity",
    {
      schema: {
        summary: "List the latest event of each recent message",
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
