import { idParamsSchema } from "@rubrica/clinical/common";
import {
  mergedPatientsSchema,
  mergeParamsSchema,
  mergePatientsSchema,
  mergePreviewQuerySchema,
  mergePreviewSchema,
  mergeUndoSchema,
  patientMergeListSchema,
  undoMergeSchema,
} from "@rubrica/clinical/patientMerge";
import { patientSchema } from "@rubrica/clinical/patients";
import { verifySigningCredential } from "../auth/signingCredentials";
import type { Routes } from "../context";
import { mergePatients } from "./mergePatients";
import { previewMerge } from "./previewMerge";
import { listMergedPatients, listMerges } from "./queries";
import { previewUndo, undoMerge } from "./undoMerge";

const MERGE_URL = "/patients/:id/merge";
const UNDO_URL = "/patients/:id/merges/:mergeId/undo";
const config = { isExpensive: true, ignoresMerges: true };

export const patientMergeRoutes: Routes = async (app, { context }) => {
  app.get(
    "/patients/merged",
    {
      schema: {
        summary: "List the ids of merged duplicates, each with the record that was kept",
        response: { 200: mergedPatientsSchema },
      },
    },
    (request) => request.runAsTenant(listMergedPatients),
  );

  app.get(
    MERGE_URL,
    {
      config,
      schema: {
        summary: "Compare a patient with a duplicate, and show what merging them changes",
        params: idParamsSchema,
        querystring: mergePreviewQuerySchema,
        response: { 200: mergePreviewSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        previewMerge(tenant, { kept: request.params.id, duplicate: request.query.duplicateId }),
      ),
  );

  app.post(
    MERGE_URL,
    {
      config,
      schema: {
        summary: "Merge a duplicate into a patient",
        params: idParamsSchema,
        body: mergePatientsSchema,
        response: { 200: patientSchema },
      },
    },
    async (request) => {
      await verifySigningCredential(request, context, request.body);
      return request.runAsTenant((tenant) =>
        mergePatients(tenant, request.params.id, request.body),
      );
    },
  );

  app.get(
    "/patients/:id/merges",
    {
      schema: {
        summary: "List the records that were merged into a patient",
        params: idParamsSchema,
        response: { 200: patientMergeListSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => listMerges(tenant, request.params.id)),
  );

  app.get(
    UNDO_URL,
    {
      config,
      schema: {
        summary: "Show what undoing a merge changes, with the entries made since",
        params: mergeParamsSchema,
        response: { 200: mergeUndoSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => previewUndo(tenant, request.params)),
  );

  app.post(
    UNDO_URL,
    {
      config,
      schema: {
        summary: "Undo a patient's latest merge",
        params: mergeParamsSchema,
        body: undoMergeSchema,
        response: { 200: mergeUndoSchema },
      },
    },
    async (request) => {
      await verifySigningCredential(request, context, request.body);
      return request.runAsTenant((tenant) => undoMerge(tenant, request.params));
    },
  );
};
