import { idParamsSchema, idSchema } from "@rubrica/clinical/common";
import { markPlanSchema, markTeethSchema, tickPlanRowSchema } from "@rubrica/clinical/dentistry";
import { noteEntrySchema, planEntrySchema, toothEntrySchema } from "@rubrica/clinical/history";
import type { Routes } from "../context";
import { markPlan, markTeeth } from "./dentalMarks";
import { tickPlanRow, undoPlanTick } from "./planTicks";

export const dentalEntryRoutes: Routes = async (app) => {
  app.post(
    "/patients/:id/plan-ticks",
    {
      schema: {
        summary: "Mark a row of a treatment plan as done, which writes its procedure note",
        params: idParamsSchema,
        body: tickPlanRowSchema,
        response: { 200: noteEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => tickPlanRow(tenant, request.params.id, request.body)),
  );

  app.delete(
    "/patients/:id/plan-ticks/:noteId",
    {
      schema: {
        summary: "Undo a tick, which withdraws its procedure note",
        params: idParamsSchema.extend({ noteId: idSchema }),
        response: { 200: noteEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        undoPlanTick(tenant, request.params.id, request.params.noteId),
      ),
  );

  app.post(
    "/patients/:id/plan-marks",
    {
      schema: {
        summary: "Archive a treatment plan, or restore it",
        params: idParamsSchema,
        body: markPlanSchema,
        response: { 200: planEntrySchema },
      },
    },
    (request) => request.runAsTenant((tenant) => markPlan(tenant, request.params.id, request.body)),
  );

  app.post(
    "/patients/:id/tooth-marks",
    {
      schema: {
        summary: "Mark teeth as missing, or as not missing",
        params: idParamsSchema,
        body: markTeethSchema,
        response: { 200: toothEntrySchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) => markTeeth(tenant, request.params.id, request.body)),
  );
};
