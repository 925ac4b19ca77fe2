import { idParamsSchema, idSchema } from "@rubrica/clinical/common";
import {
  createMedicineActionSchema,
  createOutsideMedicineSchema,
  createPastMedicineSchema,
  medicineListSchema,
  updateReactionSchema,
} from "@rubrica/clinical/medicines";
import { z } from "zod";
import type { Routes } from "../context";
import { sendJson } from "../http/sendJson";
import { getPatient } from "../patients/queries";
import { gradeReaction, recordMedicineAction, undoMedicineAction } from "./actions";
import { getListReplyJson } from "./listReply";
import { recordOutsideMedicine, removeOutsideMedicine } from "./outsideMedicines";
import { recordPastMedicine } from "./pastMedicines";
import { getPatientMedicines } from "./patientMedicines";

const response = { 200: medicineListSchema };

export const medicineRoutes: Routes = async (app) => {
  // Every route here may replay all of the patient's medicines.
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, isExpensive: true };
  });

  app.get(
    "/patients/:id/medications",
    {
      schema: {
        summary: "List a patient's current, upcoming and past medicines, and adverse reactions",
        params: idParamsSchema,
        querystring: z.object({ complete: z.stringbool().optional() }),
        response,
      },
    },
    async (request, reply) => {
      const list = await request.runAsTenant(async (tenant) => {
        const patient = await getPatient(tenant, request.params.id);
        return request.query.complete
          ? getPatientMedicines(tenant, patient)
          : getListReplyJson(tenant, patient);
      });
      return typeof list === "string" ? sendJson(reply, list) : list;
    },
  );

  app.post(
    "/patients/:id/medications/actions",
    {
      schema: {
        summary: "Stop a medicine, or mark it as finished, continuous or still taken",
        params: idParamsSchema,
        body: createMedicineActionSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        recordMedicineAction(tenant, request.params.id, request.body),
      ),
  );

  app.patch(
    "/patients/:id/medications/actions/:actionId",
    {
      schema: {
        summary: "Change the grade of an adverse reaction",
        params: idParamsSchema.extend({ actionId: idSchema }),
        body: updateReactionSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        gradeReaction(
          tenant,
          request.params.id,
          request.params.actionId,
          request.body.reactionGrade,
        ),
      ),
  );

  app.delete(
    "/patients/:id/medications/actions/:actionId",
    {
      schema: {
        summary: "Undo a stop, or a mark as finished, continuous or still taken",
        params: idParamsSchema.extend({ actionId: idSchema }),
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        undoMedicineAction(tenant, request.params.id, request.params.actionId),
      ),
  );

  app.post(
    "/patients/:id/medications/outside",
    {
      schema: {
        summary: "Record a medicine prescribed elsewhere",
        params: idParamsSchema,
        body: createOutsideMedicineSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        recordOutsideMedicine(tenant, request.params.id, request.body),
      ),
  );

  app.post(
    "/patients/:id/medications/past",
    {
      schema: {
        summary: "Record a past medicine, with its dates and why it stopped",
        params: idParamsSchema,
        body: createPastMedicineSchema,
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) => recordPastMedicine(tenant, request.params.id, request.body)),
  );

  app.delete(
    "/patients/:id/medications/outside/:medicineId",
    {
      schema: {
        summary: "Remove an outside or past medicine that was recorded by mistake",
        params: idParamsSchema.extend({ medicineId: idSchema }),
        response,
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        removeOutsideMedicine(tenant, request.params.id, request.params.medicineId),
      ),
  );
};
