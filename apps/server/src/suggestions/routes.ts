import { idParamsSchema } from "@rubrica/clinical/common";
import { lastExamRequestSchema } from "@rubrica/clinical/documents";
import { suggestionsSchema } from "@rubrica/clinical/generalDocuments";
import type { Routes } from "../context";
import { getLastExamRequest } from "./examRequests";
import { getSuggestions } from "./suggestions";

export const suggestionRoutes: Routes = async (app) => {
  app.get(
    "/suggestions",
    {
      schema: {
        summary: "List the kinds, recipients, procedures and exams of the recent documents",
        response: { 200: suggestionsSchema },
      },
    },
    (request) => request.runAsTenant(getSuggestions),
  );

  app.get(
    "/patients/:id/last-exam-request",
    {
      schema: {
        summary: "Read the exams of the last day on which any were requested for a patient",
        params: idParamsSchema,
        response: { 200: lastExamRequestSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => getLastExamRequest(tenant, request.params.id)),
  );
};
