import { setTimeout as sleep } from "node:timers/promises";
import {
  alertReportSchema,
  drugListCheckSchema,
  drugLookupSchema,
  drugRulesSchema,
  localizeAlertReport,
} from "@rubrica/clinical/alerts";
import { idSchema } from "@rubrica/clinical/common";
import { documentBodySchema } from "@rubrica/clinical/documents";
import { drugFactsReportSchema } from "@rubrica/clinical/drugs";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { Routes } from "../context";
import { getRequestLanguage } from "../http/language";
import { loadAffectedMedicines, summarizeAfterCancelling } from "../medicines/affectedMedicines";
import { getPatient } from "../patients/queries";
import { checkDrugList } from "./checkDrugList";
import { checkDrugs, checkPrescription } from "./checkPrescription";
import { listCachedCompounds, refreshCompounds } from "./drugFacts";
import { getDrugRules } from "./drugRules";
import { loadBundledRules } from "./interactionRules";
import { assertReplacedDocumentExists } from "./replacedDocument";
import { cacheSynonyms, listDistinctLookupNames, listUncachedNames } from "./synonyms";

/** Past this, the editor gets its alerts, and the look-up fills the cache for the next check. */
const EDITOR_LOOKUP_TIMEOUT_MS = 700;

const prescriptionCheckSchema = z.object({
  /** Null checks the items only against each other. */
  patientId: idSchema.nullable(),
  items: documentBodySchema.shape.prescriptionItems,
  replacesId: idSchema.nullable().default(null),
});

export const decisionSupportRoutes: Routes = async (app, { context }) => {
  app.addHook("onReady", () => loadBundledRules(context.ownerDb));

  async function lookUpUnlistedNames(request: FastifyRequest, drugNames: string[]): Promise<void> {
    const lookupNames = listDistinctLookupNames(drugNames);
    if (lookupNames.length === 0) return;
    // This authenticates the request before any outside call is made.
    const uncachedNames = await request.runAsTenant(({ db }) => listUncachedNames(db, lookupNames));
    await cacheSynonyms(context, uncachedNames);
  }

  app.post(
    "/decision-support/check",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Check drugs against each other and against allergies",
        body: drugListCheckSchema,
        response: { 200: alertReportSchema },
      },
    },
    async (request) => {
      await lookUpUnlistedNames(request, request.body.drugs);
      const report = await request.runAsTenant(({ db }) => checkDrugList(db, request.body));
      return localizeAlertReport(report, getRequestLanguage(request));
    },
  );

  app.post(
    "/decision-support/check-prescription",
    {
      config: { isExpensive: true },
      schema: {
        summary: "Check unsaved prescription items against a patient's allergies and medicines",
        body: prescriptionCheckSchema,
        response: { 200: alertReportSchema },
      },
    },
    async (request) => {
      const { items, replacesId } = request.body;
      const drugNames = items.map((item) => item.drugName);
      await Promise.race([
        lookUpUnlistedNames(request, drugNames),
        sleep(EDITOR_LOOKUP_TIMEOUT_MS),
      ]);
      const report = await request.runAsTenant(async (tenant) => {
        const { patientId } = request.body;
        if (replacesId) await assertReplacedDocumentExists(tenant, replacesId);
        if (!patientId) return checkDrugs(tenant.db, { items, allergyTags: [] });
        const patient = await getPatient(tenant, patientId);
        const change = { items: [], cancelledIds: replacesId ? [replacesId] : [] };
        const medicines = await summarizeAfterCancelling(
          await loadAffectedMedicines(tenant, patientId, change),
        );
        return checkPrescription(tenant, { patient, medicines, items });
      });
      return localizeAlertReport(report, getRequestLanguage(request));
    },
  );

  app.get(
    "/decision-support/rules",
    {
      schema: {
        summary: "List a drug's ingredients with their allergy and interaction rules",
        querystring: drugLookupSchema,
        response: { 200: drugRulesSchema },
      },
    },
    async (request) => {
      await lookUpUnlistedNames(request, [request.query.name]);
      return request.runAsTenant((tenant) => getDrugRules(tenant, request.query.name));
    },
  );

  app.get(
    "/decision-support/facts",
    {
      schema: {
        summary: "Get PubChem's facts about a drug's ingredients",
        querystring: drugLookupSchema,
        response: { 200: drugFactsReportSchema },
      },
    },
    async (request) => {
      const cachedCompounds = await request.runAsTenant((tenant) =>
        listCachedCompounds(tenant, request.query.name),
      );
      return refreshCompounds(context, cachedCompounds, getRequestLanguage(request));
    },
  );
};
