import { suggestionsSchema } from "@rubrica/clinical/generalDocuments";
import type { Routes } from "../context";
import { getSuggestions } from "./suggestions";

export const suggestionRoutes: Routes = async (app) => {
  app.get(
    "/suggestions",
    {
      schema: {
        summary: "List the kinds, recipients and procedures of the professional's recent documents",
        response: { 200: suggestionsSchema },
      },
    },
    (request) => request.runAsTenant(getSuggestions),
  );
};
