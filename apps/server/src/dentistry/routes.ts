import { createPageSchema, idParamsSchema } from "@rubrica/clinical/common";
import { dentalChartSchema, procedureFeeSchema } from "@rubrica/clinical/dentistry";
import type { Routes } from "../context";
import { getDentalChart } from "./dentalChart";
import { listProcedureFees } from "./treatmentPlans";

export const dentistryRoutes: Routes = async (app) => {
  app.get(
    "/patients/:id/teeth",
    {
      config: { isExpensive: true },
      schema: {
        summary: "List a patient's planned, treated and missing teeth",
        params: idParamsSchema,
        response: { 200: dentalChartSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => getDentalChart(tenant, request.params.id)),
  );

  app.get(
    "/procedure-fees",
    {
      schema: {
        summary: "List the last fee of each procedure in the professional's recent treatment plans",
        response: { 200: createPageSchema(procedureFeeSchema) },
      },
    },
    async (request) => ({ items: await request.runAsTenant(listProcedureFees), nextCursor: null }),
  );
};
