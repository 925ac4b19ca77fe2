import { languageSchema } from "@rubrica/clinical/common";
import { archiveContentsSchema, ZIP_TYPE } from "@rubrica/clinical/recordExport";
import { z } from "zod";
import type { Routes } from "../../context";
import { binarySchema } from "../../files/transfers";
import { describeErrorForLog } from "../../http/logging";
import { startExport } from "../exportQueue";
import { openArchive } from "./openArchive";
import { getArchiveContents } from "./queries";

/** Lets the default allowance of 5,000 MB through at 1 Mbit/s. */
const ARCHIVE_TIMEOUT_MS = 12 * 60 * 60_000;

export const archiveRoutes: Routes = async (app, { context }) => {
  app.get(
    "/me/archive",
    {
      // Fastify would answer HEAD by reading the whole stream.
      exposeHeadRoute: false,
      schema: {
        summary: "Export every record, file, draft, template and protocol as one ZIP file",
        querystring: z.object({ language: languageSchema.optional() }),
        produces: [ZIP_TYPE],
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      const session = await startExport(context, reply, ARCHIVE_TIMEOUT_MS);
      const { fileName, stream } = await openArchive(context, session, request.query.language);
      // Once the headers are sent, the error handler sees no error.
      stream.once("error", (error) =>
        request.log.error({ error: describeErrorForLog(error) }, "Archive download failed"),
      );
      return reply
        .type(ZIP_TYPE)
        .header("content-disposition", `attachment; filename="${fileName}"`)
        .send(stream);
    },
  );

  app.get(
    "/me/archive/contents",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Count what the ZIP file would hold",
        response: { 200: archiveContentsSchema },
      },
    },
    (request) => request.runAsTenant(getArchiveContents),
  );
};
