import { professionalSchema, PROFILE_IMAGE_KINDS } from "@rubrica/clinical/accounts";
import { idParamsSchema, MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { z } from "zod";
import type { Routes } from "../context";
import { getImageDataUriById } from "./images";
import { normalizeImage } from "./normalizeImage";
import { toProfessional } from "./professionals";
import { replaceProfileImage } from "./profileImages";

export const imageRoutes: Routes = async (app, { context }) => {
  // The format is detected from the bytes, whatever the declared content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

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
        bodyLimit: MAX_FILE_BYTES,
        // Rejects an invalid token before the body is buffered and decoded.
        onRequest: (request) => request.runAsTenant(async () => {}),
        schema: {
          summary: `Replace the ${kind} image`,
          description: "The request body is a JPEG, PNG or WebP file.",
          response: { 200: professionalSchema },
        },
      },
      async (request) => {
        const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
        const image = await normalizeImage(upload);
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
