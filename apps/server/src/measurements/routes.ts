import { createPageSchema, idParamsSchema, idSchema } from "@rubrica/clinical/common";
import { measurementEntrySchema } from "@rubrica/clinical/history";
import {
  createMeasurementsSchema,
  measurementSeriesSchema,
  seriesQuerySchema,
  strikeValueSchema,
} from "@rubrica/clinical/measurements";
import type { Routes } from "../context";
import { getMeasurementEntry, getSeriesPage } from "./queries";
import { createMeasurements, strikeValue } from "./saveMeasurements";

const entryParamsSchema = idParamsSchema.extend({ entryId: idSchema });

export const measurementRoutes: Routes = async (app) => {
  app.get(
    "/patients/:id/measurements",
    {
      config: { isExpensive: true },
      schema: {
        summary: "List a patient's measurements and results as series, with BMI and eGFR",
        params: idParamsSchema,
        querystring: seriesQuerySchema,
        response: { 200: createPageSchema(measurementSeriesSchema) },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => getSeriesPage(tenant, request.params.id, request.query)),
  );

  app.post(
    "/patients/:id/measurements",
    {
      schema: {
        summary: "Record one day's values, as they were typed",
        params: idParamsSchema,
        body: createMeasurementsSchema,
        response: { 200: measurementEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => createMeasurements(tenant, request.params.id, request.body)),
  );

  app.get(
    "/patients/:id/measurements/:entryId",
    {
      schema: {
        summary: "Read the values that were recorded together",
        params: entryParamsSchema,
        response: { 200: measurementEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        getMeasurementEntry(tenant, request.params.id, request.params.entryId),
      ),
  );

  app.post(
    "/patients/:id/measurements/:entryId/strikes",
    {
      schema: {
        summary: "Strike out one wrong value",
        params: entryParamsSchema,
        body: strikeValueSchema,
        response: { 200: measurementEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        strikeValue(tenant, request.params.id, request.params.entryId, request.body.valueIndex),
      ),
  );
};
