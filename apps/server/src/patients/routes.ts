import { signingCredentialSchema } from "@rubrica/clinical/accounts";
import { createPageSchema, idParamsSchema } from "@rubrica/clinical/common";
import {
  createPatientSchema,
  deletedPatientsSchema,
  deletionCountsSchema,
  patientListQuerySchema,
  patientMatchQuerySchema,
  patientSchema,
  updatePatientSchema,
} from "@rubrica/clinical/patients";
import { z } from "zod";
import { getCurrentSession } from "../account/currentSession";
import { verifySigningCredential } from "../auth/signingCredentials";
import type { Routes } from "../context";
import { countErasedRecords, deletePatient } from "./deletePatient";
import { getPatient, listMatchingPatients, listPatients } from "./queries";
import { createPatient, updatePatient } from "./savePatient";

const patientPageSchema = createPageSchema(patientSchema);

export const patientRoutes: Routes = async (app, { context }) => {
  const { phoneRegion } = context.settings;

  app.get(
    "/patients",
    {
      schema: {
        summary: "List patients by name, or search them by name or tax ID",
        querystring: patientListQuerySchema,
        response: { 200: patientPageSchema },
      },
    },
    (request) => request.readAsTenant((tenant) => listPatients(tenant, request.query)),
  );

  app.get(
    "/patients/matches",
    {
      schema: {
        summary: "Find patients, archived or not, with the same birth date and a matching name",
        querystring: patientMatchQuerySchema,
        response: { 200: patientPageSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => listMatchingPatients(tenant, request.query)),
  );

  app.get(
    "/patients/deleted",
    {
      schema: {
        summary: "List the ids of the patients deleted since this sign-in",
        response: { 200: deletedPatientsSchema },
      },
    },
    async (request) => {
      const session = await request.runAsTenant(getCurrentSession);
      return { ids: session.deleted_patient_ids };
    },
  );

  app.post(
    "/patients",
    {
      schema: {
        summary: "Add a patient",
        body: createPatientSchema,
        response: { 200: patientSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => createPatient(tenant, request.body, phoneRegion)),
  );

  app.get(
    "/patients/:id",
    {
      schema: {
        summary: "Read a patient",
        params: idParamsSchema,
        response: { 200: patientSchema },
      },
    },
    (request) => request.readAsTenant((tenant) => getPatient(tenant, request.params.id)),
  );

  app.patch(
    "/patients/:id",
    {
      schema: {
        summary: "Change, archive or restore a patient",
        params: idParamsSchema,
        body: updatePatientSchema,
        response: { 200: patientSchema },
      },
    },
    (request) =>
      request.runAsTenant((tenant) =>
        updatePatient(tenant, request.params.id, request.body, phoneRegion),
      ),
  );

  app.get(
    "/patients/:id/deletion",
    {
      config: { ignoresMerges: true },
      schema: {
        summary: "Count what deleting a patient would erase",
        params: idParamsSchema,
        response: { 200: deletionCountsSchema },
      },
    },
    (request) => request.runAsTenant((tenant) => countErasedRecords(tenant, request.params.id)),
  );

  app.delete(
    "/patients/:id",
    {
      config: { ignoresMerges: true },
      schema: {
        summary: "Delete a patient who has no issued document, with their drafts and notes",
        params: idParamsSchema,
        body: signingCredentialSchema.nullish(),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const credential = request.body ?? {};
      const hasCredential = Boolean(credential.pin ?? credential.signingSecret);
      if (hasCredential) await verifySigningCredential(request, context, credential);
      await request.runAsTenant((tenant) =>
        deletePatient(tenant, request.params.id, { isPinConfirmed: hasCredential }),
      );
      return reply.status(204).send();
    },
  );
};
