import { professionalSchema, PROFILE_IMAGE_KINDS } from "@rubrica/clinical/accounts";
import { idParamsSchema } from "@rubrica/clinical/common";
import { z } from "zod";
import type { Routes } from "../context";
import { acceptUploads, receiveUpload, UPLOAD_ROUTE_OPTIONS } from "../files/uploads";
import { getImageDataUriById } from "./images";
import { normalizeImage } from "./normalizeImage";
import { toProfessional } from "./professionals";
import { replaceProfileImage } from "./profileImages";

export const imageRoutes: Routes = async (app, { context }) => {
  acceptUploads(app);

  app.get(
    "/images/:id",
    {
      schema: {
        summary: "Read a logo or signature image",
        params: idParamsSchema,
        response: { 200: z.object({ dataUri: z.string() }) },
      },
    },
    (request) =>
      request.runAsTenant(async (tenant) => ({
        dataUri: await getImageDataUriById(tenant, request.params.id),
      })),
  );

  for (const kind of PROFILE_IMAGE_KINDS) {
    app.put(
      `/me/${kind}`,
      {
        ...UPLOAD_ROUTE_OPTIONS,
        schema: {
          summary: `Replace the ${kind} image`,
          description: "The request body is a JPEG, PNG or WebP file.",
          response: { 200: professionalSchema },
        },
      },
      async (request, reply) => {
        const image = await receiveUpload(context, reply, (upload) =>
          normalizeImage(context, upload),
        );
        const row = await request.runAsTenant((tenant) => replaceProfileImage(tenant, kind, image));
        return toProfessional(row, context);
      },
    );

    app.delete(
      `/me/${kind}`,
      { schema: { summary: `Remove the ${kind} image`, response: { 200: professionalSchema } } },
      async (request) => {
        const row = await request.runAsTenant((tenant) => replaceProfileImage(tenant, kind, null));
        return toProfessional(row, context);
      },
    );
  }
};
