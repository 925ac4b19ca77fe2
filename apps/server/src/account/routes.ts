import {
  createOptionalPhoneSchema,
  professionalSchema,
  profileChangesSchema,
} from "@rubrica/clinical/accounts";
import { z } from "zod";
import type { Routes } from "../context";
import { updateCurrentSession } from "./currentSession";
import { imageRoutes } from "./imageRoutes";
import { getProfessionalRow, toProfessional, updateProfile } from "./professionals";
import { timeZoneSchema } from "./timeZoneSchema";

export const accountRoutes: Routes = async (app, { context }) => {
  await app.register(imageRoutes, { context });

  app.get(
    "/me",
    { schema: { summary: "Read the profile", response: { 200: professionalSchema } } },
    (request) =>
      request.runAsTenant(async (tenant) => {
        await updateCurrentSession(tenant, { last_opened_at: tenant.now });
        return toProfessional(await getProfessionalRow(tenant), context);
      }),
  );

  app.patch(
    "/me",
    {
      schema: {
        summary: "Change the profile",
        body: profileChangesSchema.extend({
          phone: createOptionalPhoneSchema(context.settings.phoneRegion).optional(),
          timeZone: timeZoneSchema.optional(),
        }),
        response: { 200: professionalSchema },
      },
    },
    async (request) => {
      const row = await request.runAsTenant((tenant) => updateProfile(tenant, request.body));
      return toProfessional(row, context);
    },
  );

  app.get(
    "/time-zones",
    {
      schema: {
        summary: "List the IANA time zones",
        response: { 200: z.object({ timeZones: z.array(z.string()) }) },
      },
    },
    (request) =>
      request.runAsTenant(async () => ({ timeZones: Intl.supportedValuesOf("timeZone") })),
  );
};
