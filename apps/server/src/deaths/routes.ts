import { idParamsSchema } from "@rubrica/clinical/common";
import { patientSchema, recordDeathSchema } from "@rubrica/clinical/patients";
import type { Routes } from "../context";
import { recordDeath, undoDeath } from "./recordDeath";

export const deathRoutes: Routes = async (app) => {
  app.put(
    "/patients/:id/death",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Record a patient's death, or correct its date",
        params: idParamsSchema,
        body: recordDeathSchema,
        response: { 200: patientSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => recordDeath(tenant, request.params.id, request.body.date)),
  );

  app.delete(
    "/patients/:id/death",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Undo the recording of a patient's death",
        params: idParamsSchema,
        response: { 200: patientSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => undoDeath(tenant, request.params.id)),
  );
};
