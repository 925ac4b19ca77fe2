import { idParamsSchema, idSchema } from "@rubrica/clinical/common";
import {
  amendNoteSchema,
  createNoteSchema,
  historyPageSchema,
  historyQuerySchema,
  noteEntrySchema,
} from "@rubrica/clinical/history";
import type { Routes } from "../context";
import { amendNote, createNote, getNote } from "./notes";
import { getPatientOverview } from "./overview";
import { listHistory } from "./timeline";

const noteParamsSchema = idParamsSchema.extend({ noteId: idSchema });

export const historyRoutes: Routes = async (app) => {
  app.get(
    "/patients/:id/history",
    {
      schema: {
        summary: "List a patient's documents, notes, allergy changes and medicine events",
        params: idParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) => {
      const { params, query } = request;
      if (!query.includeOverview) {
        return request.readAsTenant((tenant) => listHistory(tenant, params.id, query));
      }
      return request.runAsTenant(async (tenant) => {
        const [page, overview] = await Promise.all([
          listHistory(tenant, params.id, query),
          getPatientOverview(tenant, params.id),
        ]);
        return { overview, ...page };
      });
    },
  );

  app.post(
    "/patients/:id/notes",
    {
      schema: {
        summary: "Add a dated note to a patient's history",
        params: idParamsSchema,
        body: createNoteSchema,
        response: { 200: noteEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => createNote(tenant, request.params.id, request.body)),
  );

  app.get(
    "/patients/:id/notes/:noteId",
    {
      schema: {
        summary: "Read a note with its amendments",
        params: noteParamsSchema,
        response: { 200: noteEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => getNote(tenant, request.params.id, request.params.noteId)),
  );

  app.post(
    "/patients/:id/notes/:noteId/amendments",
    {
      schema: {
        summary: "Add an addendum to a note, or mark it as entered in error",
        params: noteParamsSchema,
        body: amendNoteSchema,
        response: { 200: noteEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        amendNote(tenant, request.params.id, request.params.noteId, request.body),
      ),
  );
};
